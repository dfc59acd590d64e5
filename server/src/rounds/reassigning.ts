import type { Round } from '@wardline/domain/rounds/schemas'
import type { Member } from '../auth/admit.ts'
import { publish } from '../live/announce.ts'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { requirePatrollers } from '../users/operations.ts'
import { lockAccessibleRound } from './access.ts'
import { updateRound } from './queries.ts'
import { publishRound, loadLockedRound } from './saving.ts'

export function reassignRound(
    { db, clock }: Context,
    operator: Member,
    roundId: string,
    assigneeIds: string[],
): Promise<Round> {
    const { orgId } = operator
    return db.transaction().execute(async (trx) => {
        const before = await lockAccessibleRound(trx, operator, roundId)
        const isWaiting =
            before.status === 'scheduled' &&
            before.withdrawn_at === null &&
            before.window_end.getTime() > clock.now()
        if (!isWaiting) throw new HttpError(409, 'roundNotReassignable')
        await requirePatrollers(trx, orgId, assigneeIds)

        const addsSomeone = assigneeIds.some(
            (id) => !before.assignee_ids.includes(id),
        )
        const locked = await loadLockedRound(
            trx,
            await updateRound(trx, roundId, {
                assignee_ids: assigneeIds,
                reassigned: true,
                ...(addsSomeone && {
                    assignee_added_at: new Date(clock.now()),
                }),
            }),
        )
        await publishRound(trx, locked)
        const userIds = [...new Set([...before.assignee_ids, ...assigneeIds])]
        await publish(
            trx,
            { orgId, desks: true, userIds },
            { type: 'rounds.changed' },
        )
        return locked.round
    })
}
