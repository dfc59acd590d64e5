import type { Named } from '@wardline/domain/api/fields'
import {
    type RoundWindow,
    WINDOW_MINUTES,
} from '@wardline/domain/plans/schemas'
import { EARLY_START } from '@wardline/domain/rounds/status'
import { MINUTE } from '@wardline/domain/time/units'
import {
    type Insertable,
    type RawBuilder,
    sql,
    type UpdateQueryBuilder,
    type UpdateResult,
} from 'kysely'
import type { Db } from '../db/database.ts'
import { epochMs, userJson } from '../db/sql/json.ts'
import type { Tables } from '../db/tables.ts'

/** What a plan gives each of its rounds. */
export interface RoundTemplate {
    readonly id: string
    readonly orgId: string
    readonly siteId: string
    readonly itineraryId: string
    readonly timeZone: string
    readonly assigneeIds: string[]
}

/** The bound on the start adds nothing, but lets the plan's own index skip its past. */
export function endsAfter(now: Date): RawBuilder<boolean> {
    const earliestStart = new Date(now.getTime() - WINDOW_MINUTES.max * MINUTE)
    return sql`window_end > ${now} and scheduled_start > ${earliestStart}`
}

export async function selectWaitingAssignees(
    db: Db,
    planId: string,
    now: Date,
): Promise<string[]> {
    const rows = await db
        .selectFrom('rounds')
        .select('assignee_ids')
        .distinct()
        .where('plan_id', '=', planId)
        .where('status', '=', 'scheduled')
        .where(endsAfter(now))
        .execute()
    return rows.flatMap((row) => row.assignee_ids)
}

export interface ExistingRound extends RoundWindow {
    /** It was started, missed or cancelled. */
    readonly isSettled: boolean
}

/** The plan's rounds, less extra ones and those that an edit withdrew, latest first. */
export function selectExistingRounds(
    db: Db,
    planId: string,
    from: Date,
    to: Date,
): Promise<ExistingRound[]> {
    return db
        .selectFrom('rounds')
        .select([
            sql<boolean>`status <> 'scheduled' or cancelled_at is not null`.as(
                'isSettled',
            ),
            epochMs('scheduled_start').as('scheduledStart'),
            epochMs('window_end').as('windowEnd'),
        ])
        .where('plan_id', '=', planId)
        .where('requested_by', 'is', null)
        .where((eb) =>
            eb('withdrawn_at', 'is', null).or('cancelled_at', 'is not', null),
        )
        .where((eb) => eb.between('scheduled_start', from, to))
        .orderBy('scheduled_start', 'desc')
        .execute()
}

function withdrawQuery(
    db: Db,
    now: Date,
): UpdateQueryBuilder<Tables, 'rounds', 'rounds', UpdateResult> {
    return db
        .updateTable('rounds')
        .set((eb) => ({ withdrawn_at: now, version: eb('version', '+', 1) }))
        .where('status', '=', 'scheduled')
        .where('withdrawn_at', 'is', null)
}

export async function withdrawRoundsOf(
    db: Db,
    orgId: string,
    now: Date,
): Promise<void> {
    await withdrawQuery(db, now).where('org_id', '=', orgId).execute()
}

/** Withdraws the plan's waiting rounds at any other start, and says how many. */
export async function withdrawRoundsExcept(
    db: Db,
    planId: string,
    windows: readonly RoundWindow[],
    now: Date,
): Promise<number> {
    const starts = windows.map(({ scheduledStart }) => new Date(scheduledStart))
    const { numUpdatedRows } = await withdrawQuery(db, now)
        .where('plan_id', '=', planId)
        .where('requested_by', 'is', null)
        .where(endsAfter(now))
        .where(sql<boolean>`scheduled_start <> all(${starts}::timestamptz[])`)
        .executeTakeFirstOrThrow()
    return Number(numUpdatedRows)
}

export function toRoundColumns(
    plan: RoundTemplate,
    { scheduledStart, windowEnd }: RoundWindow,
): Insertable<Tables['rounds']> {
    return {
        org_id: plan.orgId,
        site_id: plan.siteId,
        plan_id: plan.id,
        itinerary_id: plan.itineraryId,
        scheduled_start: new Date(scheduledStart),
        window_end: new Date(windowEnd),
        time_zone: plan.timeZone,
        assignee_ids: plan.assigneeIds,
    }
}

/** As in the unique index: a plan has one planned round for each start, and any number of extra ones. */
const ROUND_KEY = sql`plan_id, scheduled_start, (coalesce(case when requested_by is not null then id end, plan_id))`

/** Makes a round for each window, or brings the waiting or withdrawn one up to date, and says how many changed. */
export async function upsertRounds(
    db: Db,
    plan: RoundTemplate,
    windows: readonly RoundWindow[],
    now: Date,
): Promise<number> {
    if (windows.length === 0) return 0
    const { numInsertedOrUpdatedRows } = await db
        .insertInto('rounds')
        .values(windows.map((window) => toRoundColumns(plan, window)))
        .onConflict((conflict) =>
            conflict
                .expression(ROUND_KEY)
                .doUpdateSet((eb) => ({
                    itinerary_id: plan.itineraryId,
                    window_end: eb.ref('excluded.window_end'),
                    time_zone: plan.timeZone,
                    withdrawn_at: null,
                    cancelled_at: null,
                    cancelled_by: null,
                    cancel_cause: null,
                    version: eb('rounds.version', '+', 1),
                }))
                .where('rounds.status', '=', 'scheduled')
                // Only the desk's cancellation is final. One by a pause or a closure is undone with its cause.
                .where('rounds.cancel_cause', 'is distinct from', 'desk')
                .where((eb) =>
                    eb.or([
                        eb('rounds.withdrawn_at', 'is not', null),
                        eb('rounds.window_end', '>', now).and(
                            'rounds.itinerary_id',
                            '<>',
                            plan.itineraryId,
                        ),
                    ]),
                ),
        )
        .executeTakeFirstOrThrow()
    return Number(numInsertedOrUpdatedRows)
}

export async function insertRound(
    db: Db,
    round: Insertable<Tables['rounds']>,
): Promise<void> {
    await db.insertInto('rounds').values(round).execute()
}

/** A round that could be started now, and that nobody has. */
export interface OpenRound extends RoundWindow {
    readonly id: string
    readonly itineraryId: string
    readonly assigneeIds: string[]
    /** Who asked for it, where it is an extra round. */
    readonly requestedBy: Named | null
    /** Those of its checkpoints that have not been deleted. */
    readonly checkpointIds: string[]
}

export function selectOpenRoundsForUpdate(
    db: Db,
    planId: string,
    now: Date,
): Promise<OpenRound[]> {
    return db
        .selectFrom('rounds')
        .select([
            'id',
            'itinerary_id as itineraryId',
            'assignee_ids as assigneeIds',
            userJson('requested_by').as('requestedBy'),
            epochMs('scheduled_start').as('scheduledStart'),
            epochMs('window_end').as('windowEnd'),
            sql<string[]>`array(
                select checkpoint_id from itineraries, unnest(revision_ids) with ordinality as stop (id, seq)
                    join checkpoint_revisions revision on revision.id = stop.id
                    join checkpoints on checkpoints.id = checkpoint_id and deleted_at is null
                where itineraries.id = itinerary_id order by seq
            )`.as('checkpointIds'),
        ])
        .where('plan_id', '=', planId)
        .where('status', '=', 'scheduled')
        .where('withdrawn_at', 'is', null)
        .where(endsAfter(now))
        .where('scheduled_start', '<=', new Date(now.getTime() + EARLY_START))
        .orderBy('id')
        .forNoKeyUpdate()
        .execute()
}
