import type { Round } from '@wardline/domain/rounds/schemas'
import type { Member } from '../auth/admit.ts'
import { announce } from '../live/announce.ts'
import type { Context } from '../platform/context.ts'
import { Refusal } from '../platform/httpError.ts'
import { requirePatrollers } from '../users/operations.ts'
import { lockedRound } from './access.ts'
import { updateRound } from './queries.ts'
import { announceRound, hold } from './saving.ts'

export function reassignRound(
    { db, clock }: Context,
    operator: Member,
    roundId: string,
    assigneeIds: string[],
): Promise<Round> {
    const { orgId } = operator
    return db.transaction().execute(async (trx) => {
        const before = await lockedRound(trx, operator, roundId)
        const isWaiting =
            before.status === 'scheduled' &&
            before.withdrawn_at === null &&
            before.window_end.getTime() > clock.now()
        if (!isWaiting) throw new Refusal(409, 'roundNotReassignable')
        await requirePatrollers(trx, orgId, assigneeIds)

        const addsSomeone = assigneeIds.some(
            (id) => !before.assignee_ids.includes(id),
        )
        const held = await hold(
            trx,
            await updateRound(trx, roundId, {
                assignee_ids: assigneeIds,
                reassigned: true,
                ...(addsSomeone && {
                    assignee_added_at: new Date(clock.now()),
                }),
            }),
        )
        await announceRound(trx, held)
        const userIds = [...new Set([...before.assignee_ids, ...assigneeIds])]
        await announce(
            trx,
            { orgId, desks: true, userIds },
            { type: 'rounds.changed' },
        )
        return held.round
    })
}
