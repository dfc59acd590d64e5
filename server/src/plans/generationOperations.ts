import { randomUUID } from 'node:crypto'
import {
    getNextGenerationAt,
    getWeekWindows,
    isClosedAt,
} from '@wardline/domain/plans/timetable'
import { MINUTE } from '@wardline/domain/time/units'
import type { Db } from '../db/database.ts'
import type { SkippedIds } from '../db/sql/dueRows.ts'
import type { Member } from '../db/tables/users.ts'
import type { Context } from '../platform/context.ts'
import { orNotFound } from '../platform/httpError.ts'
import { type Fired, fireNext } from '../platform/sweeper.ts'
import { refreshRoundsInProgress } from '../rounds/operations.ts'
import {
    type CancelOrder,
    cancelOpenRounds,
} from '../rounds/cancelOperations.ts'
import {
    lockOpenRounds,
    moveToItinerary,
    scheduleRounds,
    withdrawWaitingRounds,
} from '../rounds/scheduleOperations.ts'
import {
    claimDuePlan,
    insertItinerary,
    type IssuedPlan,
    lockPlan,
    lockPlansAtSite,
    lockPlansNaming,
    makePlansDue,
    markPlanDeleted,
    setGenerationDue,
    type StoredPlan,
    updatePaused,
    upsertPlan,
} from './queries.ts'

/** A plan whose last checkpoint was deleted makes none until it is given another. */
export function makesRounds({ paused, checkpointIds }: StoredPlan): boolean {
    return !paused && checkpointIds.length > 0
}

async function generateRounds(
    db: Db,
    plan: StoredPlan,
    now: number,
): Promise<void> {
    const isIdle = !makesRounds(plan)
    const dueAt = isIdle ? null : getNextGenerationAt(plan, now)
    await scheduleRounds(db, plan, isIdle ? [] : getWeekWindows(plan, now), now)
    await setGenerationDue(db, plan.id, dueAt === null ? null : new Date(dueAt))
}

/**
 * Generation passes over an open round whose time the plan has dropped, one that a shorter window would end on the
 * spot, and an extra one. Each takes the plan's other changes on an itinerary of its own.
 */
async function reissueOpenRounds(
    db: Db,
    plan: StoredPlan,
    now: number,
): Promise<void> {
    for (const round of await lockOpenRounds(db, plan.id, now)) {
        if (round.itineraryId === plan.itineraryId) continue
        const plannedEnd = round.scheduledStart + plan.windowMin * MINUTE
        const windowEnd = plannedEnd > now ? plannedEnd : round.windowEnd
        const itineraryId = randomUUID()
        await insertItinerary(db, {
            ...plan,
            itineraryId,
            windowMin: (windowEnd - round.scheduledStart) / MINUTE,
            checkpointIds: (round.requestedBy ? round : plan).checkpointIds,
        })
        await moveToItinerary(db, round.id, itineraryId, windowEnd)
    }
}

/** Stores a plan with a new itinerary, and moves its waiting rounds to it. */
export async function issuePlan(
    db: Db,
    plan: Omit<IssuedPlan, 'itineraryId'>,
    now: number,
): Promise<void> {
    const issued = { ...plan, itineraryId: randomUUID() }
    await upsertPlan(db, issued)
    await insertItinerary(db, issued)
    const stored = orNotFound(await lockPlan(db, plan.orgId, plan.id))
    await generateRounds(db, stored, now)
    await reissueOpenRounds(db, stored, now)
}

/** An extra round was asked for whatever the plan's times, so it stays. */
export async function storePaused(
    db: Db,
    admin: Member,
    planId: string,
    paused: boolean,
    now: number,
): Promise<void> {
    const plan = orNotFound(await lockPlan(db, admin.orgId, planId))
    await updatePaused(db, planId, paused)
    await cancelOpenRounds(
        db,
        planId,
        { by: admin, cause: 'plan_paused' },
        now,
        ({ requestedBy }) => paused && !requestedBy,
    )
    await generateRounds(db, { ...plan, paused }, now)
}

/** Makes the site's planned rounds match its closures. */
export async function applyClosures(
    db: Db,
    admin: Member,
    siteId: string,
    now: number,
): Promise<void> {
    for (const plan of await lockPlansAtSite(db, siteId)) {
        await cancelOpenRounds(
            db,
            plan.id,
            { by: admin, cause: 'site_closed' },
            now,
            (round) =>
                !round.requestedBy && isClosedAt(plan, round.scheduledStart),
        )
        await generateRounds(db, plan, now)
    }
}

async function withdrawPlan(
    db: Db,
    plan: StoredPlan,
    order: CancelOrder,
    now: number,
): Promise<void> {
    await markPlanDeleted(db, plan.id, new Date(now))
    await cancelOpenRounds(db, plan.id, order, now)
    await scheduleRounds(db, plan, [], now)
}

export async function removePlan(
    db: Db,
    admin: Member,
    planId: string,
    now: number,
): Promise<void> {
    const plan = orNotFound(await lockPlan(db, admin.orgId, planId))
    await withdrawPlan(db, plan, { by: admin, cause: 'plan_deleted' }, now)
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
    admin: Member,
    siteId: string,
    now: number,
): Promise<void> {
    for (const plan of await lockPlansAtSite(db, siteId))
        await withdrawPlan(db, plan, { by: admin, cause: 'site_deleted' }, now)
}

/** Applies a checkpoint's new revision, or its deletion, to its site's plans. An extra or started round may have one that its plan has dropped. */
export async function reissuePlansWithCheckpoint(
    db: Db,
    admin: Member,
    checkpoint: {
        readonly id: string
        readonly siteId: string
        readonly deleted: boolean
    },
    now: number,
): Promise<void> {
    for (const plan of await lockPlansAtSite(db, checkpoint.siteId)) {
        await cancelOpenRounds(
            db,
            plan.id,
            { by: admin, cause: 'no_checkpoints' },
            now,
            (round) => round.checkpointIds.length === 0,
        )
        const checkpointIds = checkpoint.deleted
            ? plan.checkpointIds.filter((id) => id !== checkpoint.id)
            : plan.checkpointIds
        if (plan.checkpointIds.includes(checkpoint.id))
            await issuePlan(db, { ...plan, checkpointIds }, now)
        else await reissueOpenRounds(db, plan, now)
        await refreshRoundsInProgress(db, plan)
    }
}

/** Until the transaction ends, no rounds are generated for the plans that name these patrollers. */
export function holdGeneration(
    db: Db,
    orgId: string,
    userIds: string[],
): Promise<void> {
    return lockPlansNaming(db, orgId, userIds)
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
    skipped: SkippedIds,
): Promise<Fired> {
    return fireNext(
        db,
        (trx) => claimDuePlan(trx, new Date(now), skipped),
        (trx, plan) => generateRounds(trx, plan, now),
    )
}
