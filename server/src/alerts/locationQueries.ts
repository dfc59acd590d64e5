import { MAX_LANDMARK_DISTANCE_M } from '@wardline/domain/alerts/place'
import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Position } from '@wardline/domain/geo/position'
import { type Expression, type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { defaultTimeZone } from '../db/sql/organisations.ts'
import type { AlertRow } from '../db/tables/alerts.ts'

export type AlertLocation = Pick<
    AlertRow,
    'round_name' | 'site_id' | 'site_name' | 'time_zone' | 'landmark'
>

interface LocationParams {
    readonly orgId: string | Expression<unknown>
    readonly roundId: string | null | Expression<unknown>
    readonly position: Position | null | Expression<unknown>
}

const maxDegrees = sql.lit(
    offsetPoint({ lat: 0, lng: 0 }, MAX_LANDMARK_DISTANCE_M, 0).lat,
)

function toPoint(position: Expression<unknown>): RawBuilder<unknown> {
    return sql`point((${position}::jsonb -> 'lng')::float8, (${position}::jsonb -> 'lat')::float8)`
}

/** The position, or null where there is a marker and it is further off than a landmark may be. */
export function positionIfNearMarker(
    marker: Expression<unknown>,
    position: Expression<unknown>,
): RawBuilder<Position | null> {
    return sql`case when (${toPoint(marker)} <-> ${toPoint(position)} > ${maxDegrees}) is not true then ${position}::jsonb end`
}

/**
 * Always one row. The site and the landmark come from the round, or else from the nearest undeleted checkpoint in range.
 * Flat degrees only rank the checkpoints: the distance that people read is worked out in the domain.
 */
export function alertLocation({
    orgId,
    roundId,
    position,
}: LocationParams): RawBuilder<AlertLocation> {
    return sql`(
        select itineraries.name as round_name, sites.id as site_id, sites.name as site_name, nearest.landmark,
            coalesce(sites.time_zone, ${defaultTimeZone(orgId)}) as time_zone
        from (select (${position}::jsonb -> 'lat')::float8 as lat, (${position}::jsonb -> 'lng')::float8 as lng) here
        left join rounds on rounds.id = ${roundId}
        left join itineraries on itineraries.id = rounds.itinerary_id
        left join lateral (
            select spot.site_id, jsonb_build_object('name', spot.name, 'lat', spot.lat, 'lng', spot.lng) as landmark
            from (
                select rounds.site_id, name, lat, lng from checkpoint_revisions
                where id = any(itineraries.revision_ids)
                union all
                select checkpoints.site_id, name, lat, lng from checkpoint_revisions revision
                join checkpoints on checkpoints.id = revision.checkpoint_id and checkpoints.revision_id = revision.id
                where rounds.id is null and checkpoints.org_id = ${orgId} and checkpoints.deleted_at is null
                    and revision.lat between here.lat - ${maxDegrees} and here.lat + ${maxDegrees}
            ) spot,
            lateral (select point(0, here.lat)
                <-> point((180 - abs(180 - abs(spot.lng - here.lng))) * cosd(here.lat), spot.lat) as degrees) away
            where away.degrees <= case when rounds.id is null then ${maxDegrees} else 360 end
            order by away.degrees
            limit 1
        ) nearest on true
        left join sites on sites.id = coalesce(rounds.site_id, nearest.site_id)
    )`
}

export function selectAlertLocation(
    db: Db,
    params: LocationParams,
): Promise<AlertLocation> {
    return db
        .selectFrom(alertLocation(params).as('location'))
        .selectAll()
        .executeTakeFirstOrThrow()
}
