import type { RoundWindow } from '@wardline/domain/plans/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
import { isWithinWindow } from '@wardline/domain/rounds/status'
import { DAY, MINUTE } from '@wardline/domain/time/units'
import type { Db } from '../db/database.ts'
import { assignRounds } from './assignOperations.ts'
import {
    loadLockedRound,
    publishRound,
    publishRoundsChanged,
} from './operations.ts'
import { lockRound, updateRound } from './queries.ts'
import {
    type ExistingRound,
    insertRound,
    type OpenRound,
    type RoundTemplate,
    selectExistingRounds,
    selectOpenRoundsForUpdate,
    selectWaitingAssignees,
    toRoundColumns,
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
    const assigned = await assignRounds(
        db,
        plan.orgId,
        { planId: plan.id },
        now,
    )
    if (withdrawn + written + assigned.length === 0) return

    await publishRoundsChanged(db, plan.orgId, [
        ...assignedBefore,
        ...plan.assigneeIds,
        ...assigned,
    ])
}

export function lockOpenRounds(
    db: Db,
    planId: string,
    now: number,
): Promise<OpenRound[]> {
    return selectOpenRoundsForUpdate(db, planId, new Date(now))
}

export async function moveToItinerary(
    db: Db,
    roundId: string,
    itineraryId: string,
    windowEnd: number,
): Promise<void> {
    const row = await updateRound(db, roundId, {
        itinerary_id: itineraryId,
        window_end: new Date(windowEnd),
    })
    await publishRound(db, await loadLockedRound(db, row))
}

export async function addExtraRound(
    db: Db,
    plan: RoundTemplate,
    window: RoundWindow,
    request: {
        readonly id: string
        readonly byId: string
        readonly message: string
    },
): Promise<Round> {
    await insertRound(db, {
        ...toRoundColumns(plan, window),
        id: request.id,
        reassigned_ids: plan.assigneeIds,
        requested_by: request.byId,
        request_message: request.message,
    })
    const locked = await loadLockedRound(db, await lockRound(db, request.id))
    await publishRound(db, locked)
    return locked.round
}
