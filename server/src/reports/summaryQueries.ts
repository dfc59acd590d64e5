import type { AlertKind, ReportSummary } from '@wardline/domain/reports/schemas'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { orNotFound } from '../platform/httpError.ts'
import {
    IS_OF_KIND,
    type Scope,
    scopedAlerts,
    scopedCancellations,
    scopedOccurrences,
    scopedRoundsWithDays,
} from './scopeQueries.ts'

const MAX_MISSED_CHECKPOINTS = 5

export const ROUND_COUNTS = sql`jsonb_build_object(
    'completed', count(*) filter (where status = 'completed'),
    'incomplete', count(*) filter (where status = 'incomplete'),
    'missed', count(*) filter (where status = 'missed'))`

function medianUntil(column: string): RawBuilder<unknown> {
    return sql`percentile_cont(0.5) within group (order by extract(epoch from ${sql.ref(column)} - received_at) * 1000)`
}

function responseTimes(kind: AlertKind): RawBuilder<unknown> {
    const only = sql`filter (where ${IS_OF_KIND[kind]})`
    // An alert that resolved itself says nothing of how fast the desk is.
    const byDesk = sql`filter (where ${IS_OF_KIND[kind]} and resolved_by is not null)`
    return sql`jsonb_build_object('count', count(*) ${only},
        'toAcknowledge', ${medianUntil('first_acknowledged_at')} ${only}, 'toResolve', ${medianUntil('resolved_at')} ${byDesk})`
}

/** One statement, so that every figure comes from the same moment. The zones are those of its rounds. */
export async function selectSummary(
    db: Db,
    scope: Scope,
): Promise<ReportSummary> {
    const { rows } = await sql<ReportSummary>`
        with counted as (
            select id, status, site_name, synced_late_at, status in ('completed', 'incomplete', 'missed') as is_over,
                width_bucket(scheduled_start, day_starts) as day, time_zone
            from ${scopedRoundsWithDays(scope)}
        ), seen as (
            select visits.round_id, checkpoint_id, visits.status, counted.status as result, site_name
            from counted join visits on visits.round_id = counted.id where is_over
        ), by_checkpoint as (
            select checkpoint_id, site_name, count(*) filter (where status = 'verified') as verified,
                count(*) filter (where status = 'skipped') as skipped, count(*) filter (where status = 'missed') as missed
            from seen group by checkpoint_id, site_name
        )
        select *,
            array(select distinct time_zone from counted order by time_zone) as "timeZones",
            (select count(*) from ${scopedCancellations(scope)}) as cancellations,
            (select count(distinct round_id) from seen where result = 'completed' and status = 'skipped') as "completedWithSkips",
            (select jsonb_build_object('verified', coalesce(sum(verified), 0), 'skipped', coalesce(sum(skipped), 0),
                'missed', coalesce(sum(missed), 0)) from by_checkpoint) as visits,
            to_jsonb(array(
                select ${ROUND_COUNTS}
                from generate_series(1, ${scope.zones[0].day_starts.length}::int) as day left join counted using (day)
                group by day order by day
            )) as days,
            to_jsonb(array(
                select jsonb_build_object(
                    'checkpoint', (
                        select jsonb_build_object('id', checkpoints.id, 'name', revision.name)
                        from checkpoints join checkpoint_revisions revision on revision.id = revision_id
                        where checkpoints.id = by_checkpoint.checkpoint_id),
                    'siteName', site_name,
                    'visits', jsonb_build_object('verified', verified, 'skipped', skipped, 'missed', missed))
                from by_checkpoint where skipped + missed > 0
                order by skipped + missed desc, verified, checkpoint_id limit ${MAX_MISSED_CHECKPOINTS}
            )) as "mostMissed"
        from (
            select ${ROUND_COUNTS} as rounds, count(synced_late_at) as "syncedLate",
                count(*) filter (where not is_over) as "notOver"
            from counted
        ) of_rounds, (
            select count(*) as occurrences, coalesce(sum(cardinality(photo_ids)), 0) as photos
            from ${scopedOccurrences(scope)}
        ) of_occurrences, (
            select count(*) as alerts, ${medianUntil('first_acknowledged_at')} as "toAcknowledge",
                ${medianUntil('resolved_at')} as "toResolve",
                ${responseTimes('emergencies')} as emergencies, ${responseTimes('routineAlerts')} as "routineAlerts"
            from ${scopedAlerts(scope)}
        ) of_alerts
    `.execute(db)
    return orNotFound(rows[0])
}
