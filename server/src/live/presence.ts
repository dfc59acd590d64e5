import { HEARTBEAT_EVERY } from '@wardline/domain/live/frames'
import type { RawBuilder } from 'kysely'
import type { Context } from '../platform/context.ts'
import {
    type PresenceQuestion,
    presenceWithin,
    replacePresence,
} from './queries.ts'

/** A process that has not renewed its rows for this long is taken for dead, and its desks with it. */
export const PRESENCE_LIFE = 3 * HEARTBEAT_EVERY

/** Whether any process has a desk of that organisation connected, as a condition for a query. */
export function deskIsConnected(
    question: PresenceQuestion,
): RawBuilder<boolean> {
    return presenceWithin(PRESENCE_LIFE, question)
}

/**
 * Gives the function that records which organisations have a desk on this process.
 * Writes go one at a time, so an older list never lands on a newer one, and waiting callers share the next.
 */
export function presenceRecorder(
    { db, database, clock }: Context,
    orgsWithDesks: () => string[],
): () => Promise<void> {
    let running: Promise<unknown> = Promise.resolve()
    let next: Promise<void> | null = null
    let mayHaveRows = false

    async function write(): Promise<void> {
        next = null
        const orgIds = orgsWithDesks()
        mayHaveRows ||= orgIds.length > 0
        if (!mayHaveRows) return
        await replacePresence(
            db,
            database.processId,
            orgIds,
            new Date(clock.now()),
        )
        mayHaveRows = orgIds.length > 0
    }

    return () => {
        next ??= running.then(write)
        running = next.catch(() => undefined)
        return next
    }
}
