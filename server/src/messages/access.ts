import type { Member } from '../auth/admit.ts'
import { resolveRecordId } from '../platform/clientIds.ts'
import type { Db } from '../db/database.ts'
import { orNotFound } from '../platform/httpError.ts'
import { findAccessibleRound } from '../rounds/access.ts'
import {
    selectThreadWithMessage,
    selectThreadByPress,
} from './accessQueries.ts'

export interface ThreadRef {
    /** The id of the round, or of an emergency outside a round. */
    readonly id: string
    readonly roundId: string | null
}

/**
 * A patroller reaches the thread of their round, any in which they have a message, and that of their emergency.
 * The last is also named by any of its presses, since a phone knows that id before any reply.
 */
export async function getAccessibleThread(
    db: Db,
    member: Member,
    threadId: string,
): Promise<ThreadRef> {
    if (await findAccessibleRound(db, member, threadId))
        return { id: threadId, roundId: threadId }
    const withMessage = await selectThreadWithMessage(db, member, {
        thread_id: threadId,
    })
    if (withMessage) return withMessage
    const pressId = await resolveRecordId(
        db,
        member.id,
        'sos_presses',
        threadId,
    )
    return orNotFound(await selectThreadByPress(db, member, pressId))
}

export async function wasSentPhoto(
    db: Db,
    member: Member,
    threadId: string,
    photoId: string,
): Promise<boolean> {
    const filter = { thread_id: threadId, photo_id: photoId }
    return (await selectThreadWithMessage(db, member, filter)) !== undefined
}
