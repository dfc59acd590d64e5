import type { Context } from '../platform/context.ts'
import { type DeskSignIn, replacePresence } from './queries.ts'

export {
    anyDeskPresent as deskIsConnected,
    upsertPollingDesk as notePollingDesk,
    PRESENCE_TTL as PRESENCE_LIFE,
    presentSignIns,
} from './queries.ts'

/**
 * Gives the function that records whose desks have a socket on this process.
 * Writes go one at a time, so an older list never lands on a newer one, and waiting callers share the next.
 */
export function createPresenceRecorder(
    { db, database, clock }: Context,
    getDeskSockets: () => DeskSignIn[],
): () => Promise<void> {
    let running: Promise<unknown> = Promise.resolve()
    let next: Promise<void> | null = null
    let mayHaveOpenRows = false

    async function write(): Promise<void> {
        next = null
        const sockets = getDeskSockets()
        mayHaveOpenRows ||= sockets.length > 0
        if (!mayHaveOpenRows) return
        await replacePresence(
            db,
            database.processId,
            sockets,
            new Date(clock.now()),
        )
        mayHaveOpenRows = sockets.length > 0
    }

    return () => {
        next ??= running.then(write)
        running = next.catch(() => undefined)
        return next
    }
}
