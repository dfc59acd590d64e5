import type { ClosureDates } from '@wardline/domain/plans/closures'
import type { Plan } from '@wardline/domain/plans/schemas'
import type { RunnablePlan } from '@wardline/domain/rounds/scheduleApi'
import { type SelectQueryBuilder, sql } from 'kysely'
import type { Ownership } from '../access/saveOperations.ts'
import type { Db } from '../db/database.ts'
import { type SkippedIds, isNotIn } from '../db/sql/dueRows.ts'
import { isOrganisationActive } from '../db/sql/organisations.ts'
import { anyActivePatroller } from '../db/sql/patrollers.ts'
import type { Tables } from '../db/tables.ts'

export interface IssuedPlan extends Plan {
    readonly orgId: string
    readonly itineraryId: string
}

/** A plan with all that generation needs. */
export interface StoredPlan extends IssuedPlan {
    readonly paused: boolean
    readonly timeZone: string
    readonly closures: ClosureDates[]
}

function activePlans(
    db: Db,
): SelectQueryBuilder<Tables, 'plans' | 'sites', StoredPlan> {
    return db
        .selectFrom('plans')
        .innerJoin('sites', 'sites.id', 'plans.site_id')
        .select([
            'plans.id',
            'plans.org_id as orgId',
            'plans.site_id as siteId',
            'plans.name',
            'plans.checkpoint_ids as checkpointIds',
            'plans.recurrence',
            'plans.window_min as windowMin',
            'plans.max_gap_min as maxGapMin',
            'plans.assignee_ids as assigneeIds',
            'plans.itinerary_id as itineraryId',
            'sites.time_zone as timeZone',
            'plans.paused',
            sql<ClosureDates[]>`to_jsonb(array(
                select jsonb_build_object('from', from_date, 'to', to_date) from closures where closures.site_id = sites.id
            ))`.as('closures'),
        ])
        .where('plans.deleted_at', 'is', null)
}

export function selectPlans(
    db: Db,
    orgId: string,
): Promise<(StoredPlan & { siteName: string; staffed: boolean })[]> {
    return activePlans(db)
        .select([
            'sites.name as siteName',
            anyActivePatroller(sql.ref('plans.assignee_ids')).as('staffed'),
        ])
        .where('plans.org_id', '=', orgId)
        .orderBy(sql`lower(sites.name)`)
        .orderBy(sql`lower(plans.name)`)
        .orderBy('plans.id')
        .execute()
}

export function selectRunnablePlans(
    db: Db,
    orgId: string,
): Promise<RunnablePlan[]> {
    return activePlans(db)
        .clearSelect()
        .select([
            'plans.id',
            'plans.name',
            'plans.window_min as windowMin',
            sql<
                RunnablePlan['site']
            >`jsonb_build_object('id', sites.id, 'name', sites.name)`.as(
                'site',
            ),
            sql<RunnablePlan['checkpoints']>`to_jsonb(array(
                select jsonb_build_object('id', stop.id, 'name', revision.name)
                from unnest(checkpoint_ids) with ordinality as stop (id, seq)
                    join checkpoints on checkpoints.id = stop.id
                    join checkpoint_revisions revision on revision.id = revision_id
                order by seq
            ))`.as('checkpoints'),
        ])
        .where('plans.org_id', '=', orgId)
        .where(sql<boolean>`cardinality(checkpoint_ids) > 0`)
        .orderBy(sql`lower(sites.name), lower(plans.name), plans.id`)
        .execute()
}

export function selectPlansRelyingOn(
    db: Db,
    orgId: string,
    userId: string,
): Promise<StoredPlan[]> {
    return activePlans(db)
        .where('plans.org_id', '=', orgId)
        .where(sql<boolean>`${userId} = any(plans.assignee_ids)`)
        .where((eb) =>
            eb.not(
                anyActivePatroller(
                    sql`array_remove(plans.assignee_ids, ${userId})`,
                ),
            ),
        )
        .orderBy('plans.name')
        .execute()
}

export function selectPlanOwner(
    db: Db,
    planId: string,
): Promise<Ownership | undefined> {
    return db
        .selectFrom('plans')
        .select(['org_id as orgId', 'deleted_at as deletedAt'])
        .where('id', '=', planId)
        .executeTakeFirst()
}

export function lockPlan(
    db: Db,
    orgId: string,
    planId: string,
): Promise<StoredPlan | undefined> {
    return activePlans(db)
        .where('plans.org_id', '=', orgId)
        .where('plans.id', '=', planId)
        .forNoKeyUpdate('plans')
        .executeTakeFirst()
}

export function lockPlansAtSite(db: Db, siteId: string): Promise<StoredPlan[]> {
    return activePlans(db)
        .where('plans.site_id', '=', siteId)
        .forNoKeyUpdate('plans')
        .execute()
}

export async function lockPlansNaming(
    db: Db,
    orgId: string,
    userIds: string[],
): Promise<void> {
    await db
        .selectFrom('plans')
        .select('id')
        .where('org_id', '=', orgId)
        .where('assignee_ids', '&&', sql.val(userIds))
        .forNoKeyUpdate()
        .execute()
}

/** A suspended organisation's plans stay due, and catch up when it is resumed. */
export function claimDuePlan(
    db: Db,
    now: Date,
    skipped: SkippedIds,
): Promise<(StoredPlan & { org_id: string }) | undefined> {
    return activePlans(db)
        .select('plans.org_id')
        .where('plans.generate_due_at', '<=', now)
        .where(isOrganisationActive('plans.org_id'))
        .where(isNotIn(skipped, 'plans.id', 'plans.org_id'))
        .orderBy('plans.generate_due_at')
        .limit(1)
        .forNoKeyUpdate('plans')
        .skipLocked()
        .executeTakeFirst()
}

export async function makePlansDue(db: Db, orgId: string): Promise<void> {
    await db
        .updateTable('plans')
        .set({ generate_due_at: new Date(0) })
        .where('org_id', '=', orgId)
        .where('deleted_at', 'is', null)
        .execute()
}

export async function upsertPlan(db: Db, plan: IssuedPlan): Promise<void> {
    const columns = {
        name: plan.name,
        checkpoint_ids: plan.checkpointIds,
        recurrence: plan.recurrence,
        window_min: plan.windowMin,
        max_gap_min: plan.maxGapMin,
        assignee_ids: plan.assigneeIds,
        itinerary_id: plan.itineraryId,
    }
    await db
        .insertInto('plans')
        .values({
            ...columns,
            id: plan.id,
            org_id: plan.orgId,
            site_id: plan.siteId,
        })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(columns))
        .execute()
}

/** Stores the plan's limits and its checkpoints' present revisions under its `itineraryId`. */
export async function insertItinerary(db: Db, plan: IssuedPlan): Promise<void> {
    await db
        .insertInto('itineraries')
        .values({
            id: plan.itineraryId,
            plan_id: plan.id,
            name: plan.name,
            window_min: plan.windowMin,
            max_gap_min: plan.maxGapMin,
            revision_ids: sql`array(
                select revision_id
                from unnest(${plan.checkpointIds}::uuid[]) with ordinality as stops (id, seq)
                join checkpoints using (id)
                order by seq
            )`,
        })
        .execute()
}

export async function setGenerationDue(
    db: Db,
    planId: string,
    dueAt: Date | null,
): Promise<void> {
    await db
        .updateTable('plans')
        .set({ generate_due_at: dueAt })
        .where('id', '=', planId)
        .execute()
}

export async function updatePaused(
    db: Db,
    planId: string,
    paused: boolean,
): Promise<void> {
    await db
        .updateTable('plans')
        .set({ paused })
        .where('id', '=', planId)
        .execute()
}

export async function markPlanDeleted(
    db: Db,
    planId: string,
    now: Date,
): Promise<void> {
    await db
        .updateTable('plans')
        .set({ deleted_at: now, generate_due_at: null })
        .where('id', '=', planId)
        .execute()
}

export function selectRoundsAt(
    db: Db,
    planId: string,
    starts: readonly Date[],
): Promise<{ id: string; start: Date }[]> {
    return db
        .selectFrom('rounds')
        .select(['id', 'scheduled_start as start'])
        .where('plan_id', '=', planId)
        .where('requested_by', 'is', null)
        .where(sql<boolean>`scheduled_start = any(${starts})`)
        .execute()
}
