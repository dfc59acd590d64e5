import type { Fix, Position } from '@wardline/domain/geo/position'
import { MAX_LOOKBACK_FIXES } from '@wardline/domain/geo/positionFilter'
import type { Anchor } from '@wardline/domain/tracking/movement'
import { sql } from 'kysely'
import type { Database, Db } from '../db/database.ts'
import { isRoundAccessible } from '../db/sql/access.ts'
import { epochMs } from '../db/sql/json.ts'

export interface Batch {
    readonly clientId: string
    readonly roundId: string
    readonly userId: string
    /** Timed by the server's clock. */
    readonly points: readonly Fix[]
}

export interface Marker {
    readonly roundId: string
    readonly position: Position | null
    readonly anchor: Anchor | null
    /** The latest points that are newer than the position, and were not accepted. */
    readonly rejected: Position[]
}

/** What a batch makes of its round's marker. */
export interface MarkerChange {
    /** Null where the batch leaves the marker as it is. */
    readonly accepted: Position | null
    /** Null where it stays too. It counts only with an accepted position. */
    readonly anchor: Anchor | null
}

export interface BatchResult {
    /** The batch's index in its group. */
    readonly index: number
    readonly orgId: string
    readonly roundId: string
    readonly userId: string
    /** Where the live marker now is, if the group moved it. */
    readonly movedTo: Position | null
    /** The phone is marked as lost, or may have been before its round ended. */
    readonly wasSilent: boolean
    /** Another transaction has its round or marker. Nothing of it was stored, so that the group need not wait. */
    readonly busy: boolean
}

/** As PostgreSQL reads an array. pg would quote and escape each element, which none of these needs. */
function toArrayLiteral(values: readonly (number | boolean | null)[]): string {
    return `{${JSON.stringify(values).slice(1, -1)}}`
}

/** Not prepared: a plan that was made while there were few points would go on reading them all. */
export async function selectMarkers(
    db: Db,
    roundIds: readonly string[],
): Promise<Marker[]> {
    const { rows } = await sql<Marker>`
        select round_id as "roundId", position, anchor, array(
            select json_build_object('lat', lat, 'lng', lng, 'accuracyM', accuracy_m, 'at', ${epochMs('at')})
            from track_points
            where (round_id, user_id) = (live.round_id, live.user_id) and not mocked
                and at > to_timestamp((live.position -> 'at')::int8 / 1000.0)
            order by at desc limit ${sql.lit(MAX_LOOKBACK_FIXES)}
        ) as rejected
        from live_positions live where round_id = any(${roundIds}::uuid[])
    `.execute(db)
    return rows
}

/**
 * Checks access, drops repeated batches, stores the points and moves the markers, all in one prepared statement and so
 * in one commit. A batch for a round that its sender cannot access gets no result. Points from after the sender's
 * round ended are not kept. A marker moves only for a new batch, and never to an older position.
 */
export async function insertBatches(
    { db, pool }: Database,
    batches: readonly (Batch & MarkerChange)[],
    now: Date,
): Promise<BatchResult[]> {
    const points = batches.flatMap((batch) => batch.points)
    const batchNumbers = batches.flatMap((batch, index) =>
        batch.points.map(() => index + 1),
    )
    const batchColumn = (field: keyof (Batch & MarkerChange)): unknown[] =>
        batches.map((batch) => batch[field])
    const pointColumn = (field: keyof Fix): string =>
        toArrayLiteral(points.map((point) => point[field]))

    const ownMarker = sql`select from live_positions live where (live.round_id, live.user_id) = (sent.round_id, sent.user_id)`
    const statement = sql`
        with allowed as materialized (
            select sent.*, round.*
            from unnest(${batchColumn('clientId')}::uuid[], ${batchColumn('roundId')}::uuid[], ${batchColumn('userId')}::uuid[],
                ${batchColumn('accepted')}::jsonb[], ${batchColumn('anchor')}::jsonb[])
                with ordinality as sent (id, round_id, user_id, accepted, anchor, place),
            lateral (
                select org_id, ended_at is not null and patroller_id is not distinct from sent.user_id as late,
                    ended_at is not null and sent.user_id = any(co_patroller_ids) as late_from_other,
                    case when patroller_id = sent.user_id and co_patroller_ids = '{}' then coalesce(ended_at, window_end)
                        else 'infinity' end as until,
                    not exists (select from rounds own where own.id = rounds.id for key share skip locked)
                        or (exists (${ownMarker}) and not exists (${ownMarker} for no key update skip locked)) as busy
                from rounds where rounds.id = sent.round_id and ${isRoundAccessible(sql.ref('sent.user_id'))} limit 1
            ) round
        ), inserted as (
            insert into track_batches (user_id, id, round_id, received_at, unmeasured)
            select user_id, id, round_id, ${now}::timestamptz, late or late_from_other from allowed
            where not busy and place = any(${[...new Set(batchNumbers)]}::int[])
            order by user_id, id
            on conflict do nothing
            returning user_id, id
        ), fresh as (
            select distinct on (user_id, id) * from allowed join inserted using (user_id, id)
        ), stored as (
            insert into track_points (round_id, user_id, lat, lng, accuracy_m, mocked, at)
            select round_id, user_id, lat, lng, accuracy_m, mocked, to_timestamp(at / 1000.0)
            from fresh join unnest(
                ${toArrayLiteral(batchNumbers)}::int[], ${pointColumn('lat')}::float8[], ${pointColumn('lng')}::float8[],
                ${pointColumn('accuracyM')}::float8[], ${pointColumn('mocked')}::boolean[], ${pointColumn('at')}::int8[]
            ) as point (place, lat, lng, accuracy_m, mocked, at) using (place)
            where to_timestamp(at / 1000.0) <= until
        ), newest as (
            select distinct on (round_id, user_id) round_id, user_id, accepted as position, anchor
            from fresh where to_timestamp((accepted -> 'at')::int8 / 1000.0) <= until
            order by round_id, user_id, accepted -> 'at' desc, place desc
        ), locked as (
            select distinct round_id, user_id from allowed where not busy
        ), contacted as (
            update live_positions live
            set last_contact_at = greatest(last_contact_at, ${now}), position = case
                when live.position -> 'at' > newest.position -> 'at' then live.position
                else coalesce(newest.position, live.position) end,
                anchor = coalesce(newest.anchor, live.anchor),
                active_at = greatest(active_at, to_timestamp((newest.anchor ->> 'movedAt')::int8 / 1000.0))
            from locked left join newest using (round_id, user_id)
            where live.round_id = any(${batchColumn('roundId')}::uuid[])
                and (live.round_id, live.user_id) = (locked.round_id, locked.user_id)
            returning live.round_id, live.user_id, lost,
                case when live.position = newest.position then live.position end as moved_to
        )
        select place - 1 as index, org_id as "orgId", round_id as "roundId", user_id as "userId",
            moved_to as "movedTo", coalesce(lost, late) as "wasSilent", busy
        from allowed left join contacted using (round_id, user_id)
    `.compile(db)

    const { rows } = await pool.query<BatchResult>({
        name: 'track-batches',
        text: statement.sql,
        values: [...statement.parameters],
    })
    return rows
}
