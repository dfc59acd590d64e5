import type { Landmark } from '@wardline/domain/alerts/place'
import type { Position } from '@wardline/domain/geo/position'
import type {
    ClientOccurrence,
    ClientRound,
    Tally,
} from '@wardline/domain/reports/clientSchemas'
import { sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { epochMs } from '../db/sql/json.ts'
import { IS_REPORTED_ELSEWHERE } from '../db/sql/reportedElsewhere.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import type { WithTimeZone } from './rowQueries.ts'
import {
    andIfDefined,
    inRange,
    type Scope,
    scopedOccurrences,
    scopedRounds,
    scopedRoundsWithDays,
} from './scopeQueries.ts'
import { ROUND_COUNTS } from './summaryQueries.ts'

const MAX_NAMED_LAPSES = 5
/** A press may carry an old position or none, which the first follow-ups correct. */
const FIRST_FOLLOW_UPS = 10

export interface DayTally extends Tally {
    /** From 1, or null for the whole range. */
    readonly day: number | null
    readonly notOver: number
    readonly timeZones: string[]
}

/** The whole range, and then each of its days. */
export async function selectTallies(db: Db, scope: Scope): Promise<DayTally[]> {
    const { rows } = await sql<DayTally>`
        with counted as materialized (
            select width_bucket(scheduled_start, day_starts) as day, status, time_zone, seen.*
            from ${scopedRoundsWithDays(scope)}, lateral (
                select count(*) filter (where status = 'verified') as verified,
                    count(*) filter (where status = 'skipped') as skipped, count(*) filter (where status = 'missed') as missed
                from visits where round_id = scoped.id and scoped.status in ('completed', 'incomplete', 'missed')
            ) seen
        )
        select day, ${ROUND_COUNTS} as rounds,
            jsonb_build_object('verified', coalesce(sum(verified), 0), 'skipped', coalesce(sum(skipped), 0),
                'missed', coalesce(sum(missed), 0)) as visits,
            count(*) filter (where status in ('scheduled', 'in_progress')) as "notOver",
            array_remove(array_agg(distinct time_zone), null) as "timeZones"
        from generate_series(1, ${scope.zones[0].day_starts.length}::int) as day left join counted using (day)
        group by rollup (day) order by day nulls first
    `.execute(db)
    return rows
}

/** For a grid, every round with every visit. Otherwise those that fell short or were cancelled, with their first lapses. */
export async function selectClientRounds(
    db: Db,
    scope: Scope,
    { forGrid, limit }: { forGrid: boolean; limit: number },
): Promise<WithTimeZone<ClientRound>[]> {
    const isListed = sql`case when status = 'scheduled' then cancelled_at is not null else withdrawn_at is null end`
    const { rows } = await sql<WithTimeZone<ClientRound>>`
        select id, plan_id as "planId", (select name from itineraries where id = itinerary_id), time_zone as "timeZone",
            ${epochMs('scheduled_start')} as "scheduledStart", ${epochMs('synced_late_at')} as "syncedLateAt",
            requested_by is not null as "isExtra", lapses,
            case
                when status = 'scheduled' then 'cancelled'
                when status = 'completed' and lapses > 0 then 'completed_with_skips'
                else status::text end as status,
            array(
                select display_name from users where id = any(patroller_id || co_patroller_ids)
                order by id <> patroller_id, display_name
            ) as "patrollerNames",
            to_json(array(
                select json_build_object(
                    'checkpointId', visits.checkpoint_id, 'name', (select name from checkpoint_revisions where id = revision_id),
                    'status', visits.status, 'at', ${epochMs('attempts.at')},
                    'timeUnverified', coalesce(time_unverified, false), 'skipReason', skip_reason)
                from visits left join attempts on attempts.id = attempt_id and attempts.round_id = scoped.id
                where visits.round_id = scoped.id and (${forGrid} or (started_at is not null and visits.status <> 'verified'))
                order by seq limit ${forGrid ? null : MAX_NAMED_LAPSES}
            )) as visits
        from ${scopedRounds(scope, isListed)}, lateral (
            select count(*) as lapses from visits where round_id = scoped.id and status in ('skipped', 'missed')
        ) seen
        where ${forGrid} or status = 'scheduled' or (status <> 'in_progress' and lapses > 0)
        order by scheduled_start, id limit ${limit}
    `.execute(db)
    return rows
}

export async function selectClientOccurrences(
    db: Db,
    scope: Scope,
    limit: number,
): Promise<WithTimeZone<ClientOccurrence>[]> {
    const { rows } = await sql<WithTimeZone<ClientOccurrence>>`
        select ${epochMs('at')} as at, time_zone as "timeZone", near_checkpoint as near, category, severity, description,
            photo_ids as "photoIds"
        from ${scopedOccurrences(scope)}
        where not ${IS_REPORTED_ELSEWHERE}
        order by occurrences.at, occurrences.id limit ${limit}
    `.execute(db)
    return rows
}

export type SiteEmergency = AlertRow & {
    /** Those of its presses and its first follow-ups, oldest first. */
    readonly call_positions: Position[]
    readonly help_arrived_at: Date | null
}

/**
 * Those that may be the site's: begun on its rounds, placed there now, or begun on no round, since the site of such an
 * emergency follows the patroller.
 */
export async function selectSiteEmergencies(
    db: Db,
    scope: Scope,
): Promise<SiteEmergency[]> {
    const { orgId, siteId, patrollerId, zones } = scope
    const anyRound = scopedRounds(
        { ...scope, patrollerId: undefined },
        sql`true`,
    )
    const isReceivedInRange = inRange(
        scope,
        'received_at',
        sql`${zones[0].time_zone}::text`,
    )
    const isOwn = sql`patroller_id = ${patrollerId}`
    const { rows } = await sql<SiteEmergency>`
        select *,
            to_jsonb(array(
                select position from (
                    select position from sos_presses where alert_id = alerts.id and position is not null
                    union all
                    (select position from sos_positions where alert_id = alerts.id order by position -> 'at' limit ${FIRST_FOLLOW_UPS})
                ) fixes order by position -> 'at'
            )) as call_positions,
            (select min(arrived_at) from help_requests where alert_id = alerts.id) as help_arrived_at
        from (
            select alerts.* from ${anyRound} join alerts on round_id = scoped.id and type = 'emergency'
            union all
            select * from alerts
            where org_id = ${orgId} and type = 'emergency' and ${isReceivedInRange} and (site_id = ${siteId} or round_id is null)
                and not exists (select from rounds where id = round_id and site_id = ${siteId})
        ) alerts
        where true ${andIfDefined(patrollerId, isOwn)}
        order by raised_at, id
    `.execute(db)
    return rows
}

export interface ClientSite {
    readonly name: string
    readonly timeZone: string
    /** Deleted ones too, since a report may be of a time when they stood. */
    readonly checkpoints: Landmark[]
}

export function selectClientSite(db: Db, siteId: string): Promise<ClientSite> {
    const checkpoints = sql<Landmark[]>`to_json(array(
        select json_build_object('name', name, 'lat', lat, 'lng', lng)
        from checkpoints join checkpoint_revisions on checkpoint_revisions.id = revision_id
        where site_id = ${siteId} order by deleted_at desc))`
    return db
        .selectFrom('sites')
        .select([
            'name',
            'time_zone as timeZone',
            checkpoints.as('checkpoints'),
        ])
        .where('id', '=', siteId)
        .executeTakeFirstOrThrow()
}
