import type { Closure, ClosureDates } from '@wardline/domain/plans/closures'
import type { Cover, CoverDraft } from '@wardline/domain/rounds/cover'
import type { ExtraRoundDraft } from '@wardline/domain/rounds/scheduleApi'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Db } from '../../db/database.ts'
import type { Member } from '../../db/tables/users.ts'
import { storeExtraRound } from '../../plans/extraOperations.ts'
import {
    applyClosures,
    holdGeneration,
    storePaused,
} from '../../plans/generationOperations.ts'
import type { Context } from '../../platform/context.ts'
import {
    assignRounds,
    storeReassignment,
} from '../../rounds/assignOperations.ts'
import {
    listAffectedUsers,
    removeCover,
    storeCover,
} from '../../rounds/coverOperations.ts'
import { publishRoundsChanged } from '../../rounds/operations.ts'
import { removeClosure, storeClosure } from '../../sites/closureOperations.ts'
import { getSite } from '../../sites/operations.ts'
import { withPlanningLock } from './operations.ts'

export function setPaused(
    context: Context,
    admin: Member,
    planId: string,
    paused: boolean,
): Promise<void> {
    return withPlanningLock(context, admin, (db, now) =>
        storePaused(db, admin, planId, paused, now),
    )
}

export function addClosure(
    context: Context,
    admin: Member,
    siteId: string,
    dates: ClosureDates,
): Promise<Closure> {
    return withPlanningLock(context, admin, async (db, now) => {
        const site = await getSite(db, admin.orgId, siteId)
        const closure = await storeClosure(db, site, dates, now)
        await applyClosures(db, admin, siteId, now)
        return closure
    })
}

export function deleteClosure(
    context: Context,
    admin: Member,
    siteId: string,
    closureId: string,
): Promise<void> {
    return withPlanningLock(context, admin, async (db, now) => {
        const site = await getSite(db, admin.orgId, siteId)
        await removeClosure(db, site, closureId)
        await applyClosures(db, admin, siteId, now)
    })
}

export function runNow(
    context: Context,
    operator: Member,
    draft: ExtraRoundDraft & { readonly clientId: string },
): Promise<Round> {
    return withPlanningLock(context, operator, (db, now) =>
        storeExtraRound(db, operator, draft, now),
    )
}

export function reassignRound(
    context: Context,
    operator: Member,
    roundId: string,
    assigneeIds: string[],
): Promise<Round> {
    return withPlanningLock(context, operator, (db, now) =>
        storeReassignment(db, operator, roundId, assigneeIds, now),
    )
}

/** `change` adds or removes one cover, and the rounds that have been made already then follow it. */
function changeCover(
    context: Context,
    operator: Member,
    change: (db: Db, now: number) => Promise<Cover>,
): Promise<Cover> {
    const { orgId } = operator
    return withPlanningLock(context, operator, async (db, now) => {
        const cover = await change(db, now)
        const userIds = await listAffectedUsers(db, orgId, cover, now)
        await holdGeneration(db, orgId, userIds)
        const assigned = await assignRounds(db, orgId, { userIds }, now)
        await publishRoundsChanged(db, orgId, assigned)
        return cover
    })
}

export function addCover(
    context: Context,
    operator: Member,
    draft: CoverDraft,
): Promise<Cover> {
    return changeCover(context, operator, (db, now) =>
        storeCover(db, operator.orgId, draft, now),
    )
}

export function endCover(
    context: Context,
    operator: Member,
    coverId: string,
): Promise<Cover> {
    return changeCover(context, operator, (db, now) =>
        removeCover(db, operator.orgId, coverId, now),
    )
}
