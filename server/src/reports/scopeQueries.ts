import type { Named } from '@wardline/domain/api/fields'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../platform/database.ts'

/** The report's range as one time zone lives it. */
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
    readonly zones: readonly [usual: ZoneSpan, ...others: ZoneSpan[]]
}

/** `and` this condition, where there is a value to filter by. */
export function narrowedBy(
    value: unknown,
    condition: RawBuilder<unknown>,
): RawBuilder<unknown> {
    return value === undefined ? sql`` : sql`and ${condition}`
}

function zonesOf({ zones }: Scope): RawBuilder<unknown> {
    return sql`jsonb_to_recordset(${JSON.stringify(zones)}::jsonb)
        as zone (time_zone text, starts timestamptz, ends timestamptz, day_starts timestamptz[])`
}

/** The bounds over all zones let an index do the work, and the zone's own then trim the edges. */
function inRange(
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
    return sql`${at} >= ${earliest} and ${at} < ${latest} and case ${timeZone} ${sql.join(byZone, sql` `)} end`
}

/** The rounds that a report is about, as a table named `scoped`. A round that nobody walked counts for each assignee. */
export function scopedRounds(scope: Scope): RawBuilder<unknown> {
    const { orgId, siteId, patrollerId } = scope
    return sql`(
        select rounds.*, sites.name as site_name, sites.time_zone
        from rounds join sites on sites.id = rounds.site_id
        where rounds.org_id = ${orgId} and withdrawn_at is null
            and ${inRange(scope, 'scheduled_start', sql`sites.time_zone`)}
            ${narrowedBy(siteId, sql`site_id = ${siteId}`)}
            ${narrowedBy(patrollerId, sql`coalesce(patroller_id = ${patrollerId}, ${patrollerId} = any(assignee_ids))`)}
    ) scoped`
}

/** `scopedRounds`, with `zone.day_starts` beside each. */
export function scopedRoundsWithDays(scope: Scope): RawBuilder<unknown> {
    return sql`${scopedRounds(scope)} join ${zonesOf(scope)} using (time_zone)`
}

/** The alerts of those rounds, and the emergencies received outside any round, as a table named `alerts`. */
export function scopedAlerts(scope: Scope): RawBuilder<unknown> {
    const { orgId, siteId, patrollerId, zones } = scope
    return sql`(
        select alerts.* from ${scopedRounds(scope)} join alerts on alerts.round_id = scoped.id
        union all
        select alerts.* from alerts left join sites on sites.id = alerts.site_id
        where alerts.org_id = ${orgId} and type = 'emergency' and round_id is null
            and ${inRange(scope, 'received_at', sql`coalesce(sites.time_zone, ${zones[0].time_zone})`)}
            ${narrowedBy(siteId, sql`site_id = ${siteId}`)}
            ${narrowedBy(patrollerId, sql`patroller_id = ${patrollerId}`)}
    ) alerts`
}

export function selectSitesEverKept(
    db: Db,
    orgId: string,
): Promise<(Named & { timeZone: string })[]> {
    return db
        .selectFrom('sites')
        .select(['id', 'name', 'time_zone as timeZone'])
        .where('org_id', '=', orgId)
        .orderBy('name')
        .execute()
}

export function selectPatrollersEverKept(
    db: Db,
    orgId: string,
): Promise<Named[]> {
    return db
        .selectFrom('users')
        .select(['id', 'display_name as name'])
        .where('org_id', '=', orgId)
        .where('role', '=', 'patroller')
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
