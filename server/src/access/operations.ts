import { resolveRecordId } from '../db/clientIds.ts'
import type { Db } from '../db/database.ts'
import type { ThreadRef } from '../db/tables/messages.ts'
import type { RoundRow } from '../db/tables/rounds.ts'
import type { Member } from '../db/tables/users.ts'
import { orNotFound } from '../platform/httpError.ts'
import {
    selectAccessibleRound,
    selectRoundInProgress,
    selectThreadByPress,
    selectThreadWithMessage,
} from './queries.ts'

/** Operators and admins can access every round of their organisation, and a patroller only their own. */
export async function getAccessibleRound(
    db: Db,
    member: Member,
    roundId: string,
): Promise<RoundRow> {
    return orNotFound(await findAccessibleRound(db, member, roundId))
}

export async function findAccessibleRound(
    db: Db,
    member: Member,
    roundId: string | null,
    { lock = false } = {},
): Promise<RoundRow | undefined> {
    return roundId === null
        ? undefined
        : selectAccessibleRound(db, member, roundId, { lock })
}

/** The latest that this patroller started, should there be several. */
export function findRoundInProgress(
    db: Db,
    patrollerId: string,
): Promise<RoundRow | undefined> {
    return selectRoundInProgress(db, patrollerId)
}

/** Its assignees, and whoever has started it. */
export function listUserIdsOnRound(round: RoundRow): string[] {
    return [
        ...new Set(
            round.assignee_ids.concat(
                round.patroller_id ?? [],
                round.co_patroller_ids,
            ),
        ),
    ]
}

/** False for a patroller who was taken off the round. They can still write to it, but read only their own records. */
export function isOnRound({ id, role }: Member, round: RoundRow): boolean {
    return role !== 'patroller' || listUserIdsOnRound(round).includes(id)
}

/** As `getAccessibleRound`, and nothing else changes the round until the transaction ends. */
export async function lockAccessibleRound(
    db: Db,
    member: Member,
    roundId: string,
): Promise<RoundRow> {
    return orNotFound(
        await findAccessibleRound(db, member, roundId, { lock: true }),
    )
}

/**
 * A patroller can access the thread of their round, any in which they have a message, and that of their emergency.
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
