import { randomUUID } from 'node:crypto'
import {
    getNextGenerationAt,
    getWeekWindows,
} from '@wardline/domain/plans/timetable'
import type { Db } from '../db/database.ts'
import type { FailedIds } from '../db/sql/dueRows.ts'
import type { Context } from '../platform/context.ts'
import { orNotFound } from '../platform/httpError.ts'
import { fireNext } from '../platform/sweeper.ts'
import { refreshRoundsInProgress } from '../rounds/operations.ts'
import {
    scheduleRounds,
    withdrawWaitingRounds,
} from '../rounds/scheduleOperations.ts'
import {
    claimDuePlan,
    insertItinerary,
    lockPlan,
    lockPlansAtSite,
    makePlansDue,
    markPlanDeleted,
    setGenerationDue,
    type StoredPlan,
    upsertPlan,
} from './queries.ts'

async function generateRounds(
    db: Db,
    plan: StoredPlan,
    now: number,
): Promise<void> {
    // A plan whose last checkpoint was deleted makes no rounds until it is given another.
    const isEmpty = plan.checkpointIds.length === 0
    const dueAt = isEmpty ? null : getNextGenerationAt(plan, now)
    await scheduleRounds(
        db,
        plan,
        isEmpty ? [] : getWeekWindows(plan, now),
        now,
    )
    await setGenerationDue(db, plan.id, dueAt === null ? null : new Date(dueAt))
}

/** Stores a plan with a new itinerary, and moves its waiting rounds to it. */
export async function issuePlan(
    db: Db,
    plan: Omit<StoredPlan, 'itineraryId'>,
    now: number,
): Promise<void> {
    const issued = { ...plan, itineraryId: randomUUID() }
    await upsertPlan(db, issued)
    await insertItinerary(db, issued)
    await generateRounds(db, issued, now)
}

async function withdrawPlan(
    db: Db,
    plan: StoredPlan,
    now: number,
): Promise<void> {
    await markPlanDeleted(db, plan.id, new Date(now))
    await scheduleRounds(db, plan, [], now)
}

export async function removePlan(
    db: Db,
    orgId: string,
    planId: string,
    now: number,
): Promise<void> {
    await withdrawPlan(db, orNotFound(await lockPlan(db, orgId, planId)), now)
}

export async function reissuePlansAtSite(
    db: Db,
    siteId: string,
    now: number,
): Promise<void> {
    for (const plan of await lockPlansAtSite(db, siteId))
        await issuePlan(db, plan, now)
}

export async function removePlansAtSite(
    db: Db,
    siteId: string,
    now: number,
): Promise<void> {
    for (const plan of await lockPlansAtSite(db, siteId))
        await withdrawPlan(db, plan, now)
}

/** Applies a checkpoint's new revision, or its deletion, to the plans that include it. */
export async function reissuePlansWithCheckpoint(
    db: Db,
    checkpoint: {
        readonly id: string
        readonly siteId: string
        readonly deleted: boolean
    },
    now: number,
): Promise<void> {
    for (const plan of await lockPlansAtSite(db, checkpoint.siteId)) {
        if (!plan.checkpointIds.includes(checkpoint.id)) continue
        const checkpointIds = checkpoint.deleted
            ? plan.checkpointIds.filter((id) => id !== checkpoint.id)
            : plan.checkpointIds
        await issuePlan(db, { ...plan, checkpointIds }, now)
        await refreshRoundsInProgress(db, plan)
    }
}

/** Withdraws a suspended organisation's rounds. The first sweep after it is resumed generates them again. */
export async function suspendPlans(
    db: Db,
    orgId: string,
    now: number,
): Promise<void> {
    await makePlansDue(db, orgId)
    await withdrawWaitingRounds(db, orgId, now)
}

/** A midnight that passed while no server ran is still due, so the first sweep after a start catches up. */
export function generateDueRounds(
    { db }: Context,
    now: number,
    failed: FailedIds,
): Promise<number> {
    return fireNext(
        db,
        (trx) => claimDuePlan(trx, new Date(now), failed),
        (trx, plan) => generateRounds(trx, plan, now),
    )
}
