import { isDeepStrictEqual } from 'node:util'
import type { ParsedCallOf, ReplyOf } from '@wardline/domain/api/endpoint'
import type { Named } from '@wardline/domain/api/fields'
import type { plansApi } from '@wardline/domain/plans/api'
import {
    type Plan,
    type PlanDraft,
    planOverview,
    type PlanOverview,
} from '@wardline/domain/plans/schemas'
import { getNextStart, getNextWindows } from '@wardline/domain/plans/timetable'
import { getSiteClock } from '@wardline/domain/time/zones'
import type { Member } from '../auth/admit.ts'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { orNotFound, Refusal } from '../platform/httpError.ts'
import { listCheckpoints, requireSite } from '../sites/operations.ts'
import {
    idToSave,
    inPlanningTurn,
    requireWritable,
    type SaveTarget,
} from '../sites/planningTurn.ts'
import { requirePatrollers } from '../users/operations.ts'
import { issuePlan, retirePlan } from './generation.ts'
import {
    lockPlan,
    selectPlanOwner,
    selectPlans,
    selectPlansRelyingOn,
} from './queries.ts'

const ROUNDS_PREVIEWED = 5

export async function listPlans(
    { db, clock }: Context,
    orgId: string,
): Promise<PlanOverview[]> {
    const now = clock.now()
    return (await selectPlans(db, orgId)).map((plan) => {
        const next =
            plan.checkpointIds.length > 0 ? getNextStart(plan, now) : null
        // Parsing leaves out the columns that only generation uses.
        return planOverview.parse({
            ...plan,
            nextStart: next,
            clock: getSiteClock(plan.timeZone, next ?? now),
        })
    })
}

export async function previewRounds(
    { db, clock }: Context,
    orgId: string,
    { siteId, ...timetable }: ParsedCallOf<typeof plansApi.preview>['body'],
): Promise<ReplyOf<typeof plansApi.preview>> {
    const { timeZone } = await requireSite(db, orgId, siteId)
    const windows = getNextWindows(
        { ...timetable, timeZone },
        clock.now(),
        ROUNDS_PREVIEWED,
    )
    return {
        rounds: windows.map((window) => ({
            ...window,
            clock: getSiteClock(timeZone, window.scheduledStart),
        })),
    }
}

/** The plans that name this user and no other active patroller. */
export async function plansLeftWithNobody(
    db: Db,
    orgId: string,
    userId: string,
): Promise<Named[]> {
    const plans = await selectPlansRelyingOn(db, orgId, userId)
    return plans.map(({ id, name }) => ({ id, name }))
}

async function requireStops(
    db: Db,
    orgId: string,
    { siteId, checkpointIds }: PlanDraft,
): Promise<void> {
    const live = new Set(
        (await listCheckpoints(db, orgId, siteId)).map(({ id }) => id),
    )
    if (!checkpointIds.every((id) => live.has(id)))
        throw new Refusal(404, 'checkpointGone', {}, 'checkpointIds')
}

export function savePlan(
    context: Context,
    admin: Member,
    target: SaveTarget,
    draft: PlanDraft,
): Promise<Plan> {
    const { orgId } = admin
    return inPlanningTurn(context, admin, async (db, now) => {
        const id = await idToSave(db, admin, 'plans', target)
        const stored = await selectPlanOwner(db, id)
        requireWritable(admin, target, stored)
        const { timeZone } = await requireSite(db, orgId, draft.siteId)
        await requireStops(db, orgId, draft)
        await requirePatrollers(db, orgId, draft.assigneeIds)
        // A round's id is stable, so moving its plan would file work done offline under the wrong site.
        if (stored && stored.siteId !== draft.siteId)
            throw new Refusal(409, 'planStaysAtSite', {}, 'siteId')
        const retimed = !isDeepStrictEqual(stored?.recurrence, draft.recurrence)
        if (
            retimed &&
            getNextWindows({ ...draft, timeZone }, now, 1).length === 0
        )
            throw new Refusal(400, 'timesPassed', {}, 'recurrence.date')

        const plan = { ...draft, id }
        await issuePlan(db, { ...plan, orgId, timeZone }, now)
        return plan
    })
}

export function deletePlan(
    context: Context,
    admin: Member,
    planId: string,
): Promise<void> {
    return inPlanningTurn(context, admin, async (db, now) => {
        await retirePlan(
            db,
            orNotFound(await lockPlan(db, admin.orgId, planId)),
            now,
        )
    })
}
