import type { RoundWindow } from '@wardline/domain/plans/schemas'
import { isWithinWindow } from '@wardline/domain/rounds/status'
import { DAY, MINUTE } from '@wardline/domain/time/units'
import { announce } from '../live/announce.ts'
import type { Db } from '../db/database.ts'
import {
    type RoundPattern,
    selectStandingRounds,
    selectWaitingAssignees,
    type StandingRound,
    upsertRounds,
    withdrawRoundsExcept,
    withdrawRoundsOf,
} from './schedulingQueries.ts'

// A NOTIFY payload has room for about 200 ids.
const MOST_TOLD_BY_ID = 150

function isAmong(window: RoundWindow, others: readonly RoundWindow[]): boolean {
    return others.some(
        (other) => other.scheduledStart === window.scheduledStart,
    )
}

/** A new start in the past, where a round was already walked or missed, would ask for the same patrol twice. */
function repeatsThePast(
    window: RoundWindow,
    standing: readonly StandingRound[],
    now: number,
): boolean {
    return (
        // Times are whole minutes, so the present minute means "now".
        window.scheduledStart + MINUTE <= now &&
        !isAmong(window, standing) &&
        standing.some(
            ({ status, scheduledStart, windowEnd }) =>
                status !== 'scheduled' &&
                scheduledStart < window.windowEnd &&
                window.scheduledStart < windowEnd,
        )
    )
}

/** A round whose start has passed is owed though the plan drops its time, unless a new open round takes its place. */
function stillOwed(
    wanted: readonly RoundWindow[],
    standing: readonly StandingRound[],
    now: number,
): RoundWindow[] {
    const replacements = wanted.filter(
        (window) => isWithinWindow(window, now) && !isAmong(window, standing),
    )
    return standing
        .filter(
            (round) =>
                round.status === 'scheduled' &&
                round.scheduledStart < now &&
                round.windowEnd > now &&
                !isAmong(round, wanted),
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
    plan: RoundPattern,
    windows: readonly RoundWindow[],
    now: number,
): Promise<void> {
    const moment = new Date(now)
    const assignedBefore = await selectWaitingAssignees(db, plan.id, moment)
    const standing = await selectStandingRounds(
        db,
        plan.id,
        new Date(now - DAY),
        new Date(now + DAY),
    )
    const wanted = windows.filter(
        (window) => !repeatsThePast(window, standing, now),
    )
    const kept = [...wanted, ...stillOwed(wanted, standing, now)]
    const withdrawn = await withdrawRoundsExcept(db, plan.id, kept, moment)
    const unended = wanted.filter(({ windowEnd }) => windowEnd > now)
    const written = await upsertRounds(db, plan, unended, moment)
    if (withdrawn + written === 0) return

    const told = [...new Set([...assignedBefore, ...plan.assigneeIds])]
    await announce(
        db,
        {
            orgId: plan.orgId,
            desks: true,
            userIds: told.length > MOST_TOLD_BY_ID ? 'everyone' : told,
        },
        { type: 'rounds.changed' },
    )
}
