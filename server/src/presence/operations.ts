import type { Db } from '../db/database.ts'
import type { PresenceParams } from '../db/sql/presence.ts'
import type { DeskSignIn } from '../db/tables/presence.ts'
import type { Context } from '../platform/context.ts'
import {
    replacePresence,
    selectAnyDeskPresent,
    selectPresentSignIns,
    upsertPollingDesk,
} from './queries.ts'

export function isDeskConnected(
    db: Db,
    params: PresenceParams,
): Promise<boolean> {
    return selectAnyDeskPresent(db, params)
}

/** The connected desks, without those that have signed out and whose sockets are about to close. */
export function listPresentSignIns(
    db: Db,
    params: PresenceParams,
): Promise<Omit<DeskSignIn, 'orgId'>[]> {
    return selectPresentSignIns(db, params)
}

/** A desk made a request over HTTP. Where it has no socket, that makes it present for a while. */
export function recordPollingDesk(
    db: Db,
    desk: DeskSignIn & PresenceParams,
): Promise<void> {
    return upsertPollingDesk(db, desk)
}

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
