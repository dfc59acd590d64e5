import type { Member } from '../auth/admit.ts'
import { recordIdOf } from '../platform/clientIds.ts'
import type { Db } from '../db/database.ts'
import { orNotFound } from '../platform/httpError.ts'
import { roundIfReachable } from '../rounds/access.ts'
import { selectThreadShowing, selectThreadOfPress } from './accessQueries.ts'

export interface ReachedThread {
    /** The id of the round, or of an emergency outside a round. */
    readonly id: string
    readonly roundId: string | null
}

/**
 * A patroller reaches the thread of their round, any in which they have a message, and that of their emergency.
 * The last is also named by any of its presses, since a phone knows that id before any reply.
 */
export async function reachableThread(
    db: Db,
    member: Member,
    threadId: string,
): Promise<ReachedThread> {
    if (await roundIfReachable(db, member, threadId))
        return { id: threadId, roundId: threadId }
    const shown = await selectThreadShowing(db, member, { thread_id: threadId })
    if (shown) return shown
    const pressId = await recordIdOf(db, member.id, 'sos_presses', threadId)
    return orNotFound(await selectThreadOfPress(db, member, pressId))
}

export async function wasSentPhoto(
    db: Db,
    member: Member,
    threadId: string,
    photoId: string,
): Promise<boolean> {
    const which = { thread_id: threadId, photo_id: photoId }
    return (await selectThreadShowing(db, member, which)) !== undefined
}
