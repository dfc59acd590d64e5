import type { Named } from '@wardline/domain/api/fields'
import type { Recurrence } from '@wardline/domain/plans/schemas'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { epochMs } from '../db/sql/json.ts'
import { defaultTimeZone } from '../db/sql/organisations.ts'

/** The report's range as instants in one time zone. */
export interface ZoneSpan {
    readonly time_zone: string
    readonly starts: Date
    readonly ends: Date
    readonly day_starts: Date[]
}

export interface Scope {
    readonly orgId: string
    readonly siteId: string | undefined
    readonly patrollerId: string | undefined
    /** The zones that its sites are in now, the main one first. */
    readonly siteZones: readonly string[]
    /** Those, and any that its sites were in before. */
    readonly zones: readonly [main: ZoneSpan, ...others: ZoneSpan[]]
}

export const IS_OF_KIND = {
    emergencies: sql`type = 'emergency'`,
    routineAlerts: sql`type <> 'emergency'`,
}

/** `and` this condition, where there is a value to filter by. */
export function andIfDefined(
    value: unknown,
    condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
    return value === undefined ? sql`` : sql`and ${condition}`
}

function zoneTable({ zones }: Scope): RawBuilder<unknown> {
    return sql`jsonb_to_recordset(${JSON.stringify(zones)}::jsonb)
        as zone (time_zone text, starts timestamptz, ends timestamptz, day_starts timestamptz[])`
}

/** The bounds over all zones let an index do the work, and the zone's own then trim the edges. */
export function inRange(
    { zones }: Scope,
    column: string,
    timeZone: RawBuilder<unknown>,
): RawBuilder<unknown> {
    const at = sql.ref(column)
    const earliest = new Date(
        Math.min(...zones.map(({ starts }) => starts.getTime())),
    )
    const latest = new Date(
        Math.max(...zones.map(({ ends }) => ends.getTime())),
    )
    const byZone = zones.map(
        ({ time_zone, starts, ends }) =>
            sql`when ${time_zone} then ${at} >= ${starts} and ${at} < ${ends}`,
    )
    const cases = sql.join(byZone, sql` `)
    return sql`${at} >= ${earliest} and ${at} < ${latest} and case ${timeZone} ${cases} end`
}

/** The rounds planned in the range, withdrawn ones too, as a table named `scoped`. */
function plannedRounds(scope: Scope, condition = sql``): RawBuilder<unknown> {
    const { orgId, siteId } = scope
    return sql`(
        select rounds.*, sites.name as site_name
        from rounds join sites on sites.id = rounds.site_id
        where rounds.org_id = ${orgId}
            and ${inRange(scope, 'scheduled_start', sql`rounds.time_zone`)}
            ${andIfDefined(siteId, sql`site_id = ${siteId}`)}
            ${condition}
    ) scoped`
}

/** A round counts for whoever walked it, and one that nobody walked for each assignee. */
function countsFor(
    patrollerId: string | undefined,
    table: string,
): RawBuilder<unknown> {
    return sql`coalesce(
        ${sql.id(table, 'patroller_id')} = ${patrollerId} or ${patrollerId} = any(co_patroller_ids),
        ${patrollerId} = any(assignee_ids))`
}

/** The rounds that a report is about, as a table named `scoped`. */
export function scopedRounds(
    scope: Scope,
    condition = sql`withdrawn_at is null`,
): RawBuilder<unknown> {
    const { patrollerId } = scope
    return plannedRounds(
        scope,
        sql`and ${condition} ${andIfDefined(patrollerId, countsFor(patrollerId, 'rounds'))}`,
    )
}

export function scopedCancellations(scope: Scope): RawBuilder<unknown> {
    return scopedRounds(
        scope,
        sql`cancelled_at is not null and status = 'scheduled'`,
    )
}

/** `occurrences` beside their rounds as `scoped`. One counts for its author, whatever became of its round. */
export function scopedOccurrences(scope: Scope): RawBuilder<unknown> {
    const { patrollerId } = scope
    const isAuthor = sql`occurrences.user_id = ${patrollerId}`
    return sql`${plannedRounds(scope)} join occurrences on occurrences.round_id = scoped.id and deleted_at is null
        ${andIfDefined(patrollerId, isAuthor)}`
}

/** `scopedRounds`, with `zone.day_starts` beside each. */
export function scopedRoundsWithDays(scope: Scope): RawBuilder<unknown> {
    return sql`${scopedRounds(scope)} join ${zoneTable(scope)} using (time_zone)`
}

/**
 * The alerts of the rounds planned in the range, and the emergencies received outside any round, as a table named `alerts`.
 * Each counts for its own site and patroller, which need not be its round's.
 */
export function scopedAlerts(scope: Scope): RawBuilder<unknown> {
    const { orgId, siteId, patrollerId, zones } = scope
    return sql`(
        select alerts.* from ${plannedRounds({ ...scope, siteId: undefined })} join alerts on alerts.round_id = scoped.id
            ${andIfDefined(siteId, sql`alerts.site_id = ${siteId}`)}
            ${andIfDefined(patrollerId, sql`coalesce(alerts.patroller_id = ${patrollerId}, ${countsFor(patrollerId, 'scoped')})`)}
        union all
        select alerts.* from alerts
        where alerts.org_id = ${orgId} and type = 'emergency' and round_id is null
            and ${inRange(scope, 'received_at', sql`(case when site_id is null then ${zones[0].time_zone} else time_zone end)`)}
            ${andIfDefined(siteId, sql`site_id = ${siteId}`)}
            ${andIfDefined(patrollerId, sql`patroller_id = ${patrollerId}`)}
    ) alerts`
}

export function selectAllSites(
    db: Db,
    orgId: string,
): Promise<
    (Named & {
        timeZone: string
        formerZones: string[]
        deletedAt: number | null
    })[]
> {
    return db
        .selectFrom('sites')
        .select([
            'id',
            'name',
            'time_zone as timeZone',
            'former_time_zones as formerZones',
            epochMs<number | null>('deleted_at').as('deletedAt'),
        ])
        .where('org_id', '=', orgId)
        .orderBy(sql`deleted_at is not null`)
        .orderBy('name')
        .execute()
}

export function selectRecurrences(
    db: Db,
    orgId: string,
): Promise<{ siteId: string; recurrence: Recurrence }[]> {
    return db
        .selectFrom('plans')
        .select(['site_id as siteId', 'recurrence'])
        .where('org_id', '=', orgId)
        .where('deleted_at', 'is', null)
        .execute()
}

/** Those who patrolled before their role was changed are among them. */
export function selectAllPatrollers(db: Db, orgId: string): Promise<Named[]> {
    return db
        .selectFrom('users')
        .select(['id', 'display_name as name'])
        .where('org_id', '=', orgId)
        .where(
            sql<boolean>`(role = 'patroller' or exists (
                select from issued_rounds where user_id = users.id
                union all
                select from rounds where patroller_id is null and assignee_ids @> array[users.id]
                union all
                select from alerts where type = 'emergency' and patroller_id = users.id))`,
        )
        .orderBy('display_name')
        .execute()
}

export function selectColleague(
    db: Db,
    orgId: string,
    userId: string,
): Promise<{ id: string } | undefined> {
    return db
        .selectFrom('users')
        .select('id')
        .where('org_id', '=', orgId)
        .where('id', '=', userId)
        .executeTakeFirst()
}

export async function selectDefaultTimeZone(
    db: Db,
    orgId: string,
): Promise<string> {
    const { timeZone } = await db
        .selectNoFrom(defaultTimeZone(orgId).as('timeZone'))
        .executeTakeFirstOrThrow()
    return timeZone
}
