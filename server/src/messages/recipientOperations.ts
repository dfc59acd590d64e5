import type { Recipients } from '@wardline/domain/messages/schemas'
import { findAccessibleRound } from '../access/operations.ts'
import { hasDeskRole } from '../access/roles.ts'
import type { Db } from '../db/database.ts'
import type { ThreadRef } from '../db/tables/messages.ts'
import type { Member } from '../db/tables/users.ts'
import { HttpError } from '../platform/httpError.ts'
import { requirePatrollers } from '../users/operations.ts'
import { type Participant, selectParticipants } from './recipientQueries.ts'

/** The patrollers who would get a message that this member wrote now. */
export async function getRecipients(
    db: Db,
    sender: Member,
    thread: ThreadRef,
): Promise<Recipients> {
    const all = await selectParticipants(db, sender.orgId, thread)
    if (sender.role === 'patroller') {
        const onRound = all.filter(({ isOnRound }) => isOnRound)
        const others = onRound.filter(({ id }) => id !== sender.id)
        return {
            usual: others.length < onRound.length ? others : [],
            former: [],
        }
    }
    const isUsual = (participant: Participant): boolean =>
        participant.isOnRound || participant.hasEmergency
    return {
        usual: all.filter(isUsual),
        former: all.filter((participant) => !isUsual(participant)),
    }
}

/** The patrollers who may read a new message. They are stored with it, so no later change to the round affects them. */
export async function getReaderIds(
    db: Db,
    sender: Member,
    thread: ThreadRef,
    { at, recipientIds }: { at: number; recipientIds?: string[] },
): Promise<string[]> {
    const isDesk = hasDeskRole(sender)
    if (recipientIds) {
        if (!isDesk) throw new HttpError(403, 'notYourRole')
        await requirePatrollers(db, sender.orgId, recipientIds)
        return recipientIds
    }
    const usual = (await getRecipients(db, sender, thread)).usual.map(
        ({ id }) => id,
    )
    if (isDesk) return usual
    // What waited in an outbox while someone was added to the round was not written for them.
    const round = await findAccessibleRound(db, sender, thread.roundId)
    const isFromBefore = at < (round?.assignee_added_at?.getTime() ?? 0)
    return [sender.id, ...(isFromBefore ? [] : usual)]
}
