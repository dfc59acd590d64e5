import { isDeepStrictEqual } from 'node:util'
import type { Edit } from '@wardline/domain/api/edits'
import type { ParsedCallOf, ReplyOf } from '@wardline/domain/api/endpoint'
import type { Named } from '@wardline/domain/api/fields'
import type { plansApi } from '@wardline/domain/plans/api'
import {
    type Plan,
    type PlanDraft,
    planDraft,
    planOverview,
    type PlanOverview,
} from '@wardline/domain/plans/schemas'
import { getNextStart, getNextWindows } from '@wardline/domain/plans/timetable'
import { getSiteClock } from '@wardline/domain/time/zones'
import {
    claimTargetId,
    requireWritable,
    type SaveTarget,
} from '../access/saveOperations.ts'
import type { Db } from '../db/database.ts'
import type { Member } from '../db/tables/users.ts'
import { applyEdit } from '../platform/applyEdit.ts'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { listCheckpoints } from '../sites/checkpointOperations.ts'
import { listAllClosures } from '../sites/closureOperations.ts'
import { getSite } from '../sites/operations.ts'
import { requirePatrollers } from '../users/operations.ts'
import { issuePlan, makesRounds } from './generationOperations.ts'
import {
    lockPlan,
    selectPlanOwner,
    selectPlans,
    selectPlansRelyingOn,
    selectRoundsAt,
} from './queries.ts'

const PREVIEW_ROUND_COUNT = 5

export async function listPlans(
    { db, clock }: Context,
    orgId: string,
): Promise<PlanOverview[]> {
    const now = clock.now()
    return (await selectPlans(db, orgId)).map((plan) => {
        const next = makesRounds(plan) ? getNextStart(plan, now) : null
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
    {
        siteId,
        planId,
        ...timetable
    }: ParsedCallOf<typeof plansApi.preview>['body'],
): Promise<ReplyOf<typeof plansApi.preview>> {
    const { timeZone } = await getSite(db, orgId, siteId)
    if (planId && (await selectPlanOwner(db, planId))?.orgId !== orgId)
        throw new HttpError(404, 'notFound')
    const windows = getNextWindows(
        { ...timetable, timeZone, closures: await listAllClosures(db, siteId) },
        clock.now(),
        PREVIEW_ROUND_COUNT,
    )
    const starts = windows.map(({ scheduledStart }) => new Date(scheduledStart))
    const existing = planId ? await selectRoundsAt(db, planId, starts) : []
    return {
        rounds: windows.map((window) => ({
            ...window,
            clock: getSiteClock(timeZone, window.scheduledStart),
            roundId:
                existing.find(
                    ({ start }) => start.getTime() === window.scheduledStart,
                )?.id ?? null,
        })),
    }
}

/** The plans that name this user and no other active patroller. */
export async function listPlansRelyingOn(
    db: Db,
    orgId: string,
    userId: string,
): Promise<Named[]> {
    const plans = await selectPlansRelyingOn(db, orgId, userId)
    return plans.map(({ id, name }) => ({ id, name }))
}

async function requireCheckpoints(
    db: Db,
    orgId: string,
    { siteId, checkpointIds }: PlanDraft,
): Promise<void> {
    const existing = new Set(
        (await listCheckpoints(db, orgId, siteId)).map(({ id }) => id),
    )
    if (!checkpointIds.every((id) => existing.has(id)))
        throw new HttpError(404, 'checkpointGone', {}, 'checkpointIds')
}

export async function storePlan(
    db: Db,
    admin: Member,
    target: SaveTarget,
    edit: Edit<PlanDraft>,
    now: number,
): Promise<Plan> {
    const { orgId } = admin
    const id = await claimTargetId(db, admin, 'plans', target)
    requireWritable(admin, target, await selectPlanOwner(db, id))
    const stored = await lockPlan(db, orgId, id)
    const draft = planDraft.parse(applyEdit(stored ?? {}, edit))
    const { timeZone } = await getSite(db, orgId, draft.siteId)
    await requireCheckpoints(db, orgId, draft)
    // Someone who was deactivated since must not hold up an edit to another field.
    await requirePatrollers(db, orgId, edit.assigneeIds ?? [])
    // A round's id is stable, so moving its plan would file work done offline under the wrong site.
    if (stored && stored.siteId !== draft.siteId)
        throw new HttpError(409, 'planStaysAtSite', {}, 'siteId')
    const recurrenceChanged = !isDeepStrictEqual(
        stored?.recurrence,
        draft.recurrence,
    )
    if (
        recurrenceChanged &&
        getNextWindows({ ...draft, timeZone }, now, 1).length === 0
    )
        throw new HttpError(400, 'timesPassed', {}, 'recurrence.date')

    const plan = { ...draft, id }
    await issuePlan(db, { ...plan, orgId }, now)
    return plan
}
