import type { Edit } from '@wardline/domain/api/edits'
import type { Plan, PlanDraft } from '@wardline/domain/plans/schemas'
import type {
    Checkpoint,
    CheckpointDraft,
    Site,
    SiteDraft,
} from '@wardline/domain/sites/schemas'
import type { SaveTarget } from '../../access/saveOperations.ts'
import type { Db } from '../../db/database.ts'
import type { Member } from '../../db/tables/users.ts'
import {
    reissuePlansAtSite,
    reissuePlansWithCheckpoint,
    removePlan,
    removePlansAtSite,
} from '../../plans/generationOperations.ts'
import { storePlan } from '../../plans/operations.ts'
import type { Context } from '../../platform/context.ts'
import {
    type CheckpointTarget,
    removeCheckpoint,
    storeCheckpoint,
} from '../../sites/checkpointOperations.ts'
import { getSite, removeSite, storeSite } from '../../sites/operations.ts'
import { lockPlanning } from './queries.ts'

/**
 * One transaction in which nobody else changes the organisation's sites, checkpoints, plans or cover.
 * A plan can then never be saved with a checkpoint that is being deleted, nor one tag be registered twice.
 */
export function withPlanningLock<Result>(
    { db, clock }: Context,
    admin: Member,
    work: (trx: Db, now: number) => Promise<Result>,
): Promise<Result> {
    return db.transaction().execute(async (trx) => {
        await lockPlanning(trx, admin.orgId)
        return work(trx, clock.now())
    })
}

export function saveSite(
    context: Context,
    admin: Member,
    target: SaveTarget,
    edit: Edit<SiteDraft>,
): Promise<Site> {
    return withPlanningLock(context, admin, async (db, now) => {
        const { site, timeZoneChanged } = await storeSite(
            db,
            admin,
            target,
            edit,
        )
        if (timeZoneChanged) await reissuePlansAtSite(db, site.id, now)
        return site
    })
}

export function deleteSite(
    context: Context,
    admin: Member,
    siteId: string,
): Promise<void> {
    return withPlanningLock(context, admin, async (db, now) => {
        await getSite(db, admin.orgId, siteId)
        await removePlansAtSite(db, admin, siteId, now)
        await removeSite(db, siteId, now)
    })
}

export function saveCheckpoint(
    context: Context,
    admin: Member,
    target: CheckpointTarget,
    edit: Edit<CheckpointDraft>,
): Promise<Checkpoint> {
    return withPlanningLock(context, admin, async (db, now) => {
        const { checkpoint, siteId, isNew } = await storeCheckpoint(
            db,
            admin,
            target,
            edit,
            now,
        )
        if (!isNew)
            await reissuePlansWithCheckpoint(
                db,
                admin,
                { id: checkpoint.id, siteId, deleted: false },
                now,
            )
        return checkpoint
    })
}

export function deleteCheckpoint(
    context: Context,
    admin: Member,
    id: string,
): Promise<void> {
    return withPlanningLock(context, admin, async (db, now) => {
        const { siteId } = await removeCheckpoint(db, admin.orgId, id, now)
        await reissuePlansWithCheckpoint(
            db,
            admin,
            { id, siteId, deleted: true },
            now,
        )
    })
}

export function savePlan(
    context: Context,
    admin: Member,
    target: SaveTarget,
    edit: Edit<PlanDraft>,
): Promise<Plan> {
    return withPlanningLock(context, admin, (db, now) =>
        storePlan(db, admin, target, edit, now),
    )
}

export function deletePlan(
    context: Context,
    admin: Member,
    planId: string,
): Promise<void> {
    return withPlanningLock(context, admin, (db, now) =>
        removePlan(db, admin, planId, now),
    )
}
