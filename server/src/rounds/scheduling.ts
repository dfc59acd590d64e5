import type { RoundWindow } from '@wardline/domain/plans/schemas'
import { announce } from '../live/announce.ts'
import type { Db } from '../platform/database.ts'
import {
    type RoundPattern,
    selectWaitingAssignees,
    upsertRounds,
    withdrawRoundsExcept,
} from './schedulingQueries.ts'

// A NOTIFY payload has room for about 200 ids.
const MOST_TOLD_BY_ID = 150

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
    const withdrawn = await withdrawRoundsExcept(db, plan.id, windows, moment)
    const unended = windows.filter(({ windowEnd }) => windowEnd > now)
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
