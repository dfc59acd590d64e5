import type { Recipients } from '@wardline/domain/messages/schemas'
import type { Member } from '../auth/admit.ts'
import type { Db } from '../db/database.ts'
import { Refusal } from '../platform/httpError.ts'
import { roundIfReachable } from '../rounds/access.ts'
import { requirePatrollers } from '../users/operations.ts'
import type { ReachedThread } from './access.ts'
import { type Participant, selectParticipants } from './readerQueries.ts'

/** The patrollers who would get a message that this member wrote now. */
export async function recipientsOf(
    db: Db,
    sender: Member,
    thread: ReachedThread,
): Promise<Recipients> {
    const all = await selectParticipants(db, sender.orgId, thread)
    if (sender.role === 'patroller') {
        const onRound = all.filter(({ isOnRound }) => isOnRound)
        const fellows = onRound.filter(({ id }) => id !== sender.id)
        return {
            usual: fellows.length < onRound.length ? fellows : [],
            former: [],
        }
    }
    const isUsual = (one: Participant): boolean =>
        one.isOnRound || one.hasEmergency
    return {
        usual: all.filter(isUsual),
        former: all.filter((one) => !isUsual(one)),
    }
}

/** The patrollers who may read a new message. It is settled here once, so no later change to the round moves it. */
export async function readersOfNew(
    db: Db,
    sender: Member,
    thread: ReachedThread,
    { at, recipientIds }: { at: number; recipientIds?: string[] },
): Promise<string[]> {
    const isDesk = sender.role !== 'patroller'
    if (recipientIds) {
        if (!isDesk) throw new Refusal(403, 'notYourRole')
        await requirePatrollers(db, sender.orgId, recipientIds)
        return recipientIds
    }
    const usual = (await recipientsOf(db, sender, thread)).usual.map(
        ({ id }) => id,
    )
    if (isDesk) return usual
    // What waited in an outbox while someone was added to the round was not written for them.
    const round = await roundIfReachable(db, sender, thread.roundId)
    const isFromBefore = at < (round?.assignee_added_at?.getTime() ?? 0)
    return [sender.id, ...(isFromBefore ? [] : usual)]
}
