import type { RoundWindow } from '@wardline/domain/plans/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import { isWithinWindow } from '@wardline/domain/rounds/status'
import { DAY, MINUTE } from '@wardline/domain/time/units'
import { lockAccessibleRound } from '../access/operations.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { publish } from '../platform/events.ts'
import { HttpError } from '../platform/httpError.ts'
import { requirePatrollers } from '../users/operations.ts'
import { loadLockedRound, publishRound } from './operations.ts'
import { updateRound } from './queries.ts'
import {
    type ExistingRound,
    type RoundTemplate,
    selectExistingRounds,
    selectWaitingAssignees,
    upsertRounds,
    withdrawRoundsExcept,
    withdrawRoundsOf,
} from './scheduleQueries.ts'

function hasSameStart(
    window: RoundWindow,
    others: readonly RoundWindow[],
): boolean {
    return others.some(
        (other) => other.scheduledStart === window.scheduledStart,
    )
}

/** A new start in the past, where a round was already walked, missed or cancelled, would ask for the same patrol twice. */
function overlapsPastRound(
    window: RoundWindow,
    existing: readonly ExistingRound[],
    now: number,
): boolean {
    return (
        // Times are whole minutes, so the present minute means "now".
        window.scheduledStart + MINUTE <= now &&
        !hasSameStart(window, existing) &&
        existing.some(
            ({ isSettled, scheduledStart, windowEnd }) =>
                isSettled &&
                scheduledStart < window.windowEnd &&
                window.scheduledStart < windowEnd,
        )
    )
}

/** A round whose start has passed is kept though the plan drops its time, unless a new open round replaces it. */
function getOpenRoundsToKeep(
    wanted: readonly RoundWindow[],
    existing: readonly ExistingRound[],
    now: number,
): RoundWindow[] {
    const replacements = wanted.filter(
        (window) =>
            isWithinWindow(window, now) && !hasSameStart(window, existing),
    )
    return existing
        .filter(
            (round) =>
                !round.isSettled &&
                round.scheduledStart < now &&
                round.windowEnd > now &&
                !hasSameStart(round, wanted),
        )
        .slice(replacements.length)
}

/** Makes the desks and these patrollers read their lists again. */
export function publishRoundsChanged(
    db: Db,
    orgId: string,
    userIds: readonly string[],
): Promise<void> {
    return publish(
        db,
        { orgId, desks: true, userIds: [...new Set(userIds)] },
        { type: 'rounds.changed' },
    )
}

/** For an organisation whose people can no longer sign in, so that it misses nothing meanwhile. */
export function withdrawWaitingRounds(
    db: Db,
    orgId: string,
    now: number,
): Promise<void> {
    return withdrawRoundsOf(db, orgId, new Date(now))
}

/**
 * Makes a plan's waiting rounds, those that nobody has started and whose window has not ended, match these windows.
 * A round that the desk reassigned keeps its people. A window that has already ended makes no round and changes none,
 * so shortening a plan's window cannot turn an open round into a missed one.
 */
export async function scheduleRounds(
    db: Db,
    plan: RoundTemplate,
    windows: readonly RoundWindow[],
    now: number,
): Promise<void> {
    const nowDate = new Date(now)
    const assignedBefore = await selectWaitingAssignees(db, plan.id, nowDate)
    const existing = await selectExistingRounds(
        db,
        plan.id,
        new Date(now - DAY),
        new Date(now + DAY),
    )
    const wanted = windows.filter(
        (window) => !overlapsPastRound(window, existing, now),
    )
    const kept = [...wanted, ...getOpenRoundsToKeep(wanted, existing, now)]
    const withdrawn = await withdrawRoundsExcept(db, plan.id, kept, nowDate)
    const unended = wanted.filter(({ windowEnd }) => windowEnd > now)
    const written = await upsertRounds(db, plan, unended, nowDate)
    if (withdrawn + written === 0) return

    await publishRoundsChanged(db, plan.orgId, [
        ...assignedBefore,
        ...plan.assigneeIds,
    ])
}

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
        await publishRoundsChanged(trx, orgId, [
            ...before.assignee_ids,
            ...assigneeIds,
        ])
        return locked.round
    })
}
