import type { ListedRound } from '@wardline/domain/rounds/repeats'
import type {
    Attempt,
    Round,
    RoundSummary,
} from '@wardline/domain/rounds/schemas'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { getSiteClock } from '@wardline/domain/time/zones'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import {
    epochMs,
    OCCURRENCE_JSON,
    timingFields,
    userJson,
} from '../db/sql/json.ts'
import { ROUND_PAUSES } from '../db/sql/pauses.ts'
import { anyActivePatroller } from '../db/sql/patrollers.ts'

const ITINERARY_CHECKPOINTS = sql`
    unnest(itineraries.revision_ids) with ordinality as stop (revision_id, seq)
    join checkpoint_revisions revision on revision.id = stop.revision_id`

const CHECKPOINT_JSON = sql`jsonb_build_object(
    'id', revision.checkpoint_id, 'name', revision.name, 'lat', revision.lat, 'lng', revision.lng,
    'nfcUid', revision.nfc_uid, 'refPhotoId', revision.ref_photo_id, 'radiusM', revision.radius_m,
    'methods', revision.methods)`

const NEW_TAG_JSON = sql`coalesce((
    select jsonb_build_object('newNfcUid', nfc_uid) from checkpoints
    where rounds.status = 'in_progress' and id = revision.checkpoint_id and nfc_uid <> revision.nfc_uid), '{}')`

const ATTEMPT_JSON = sql<Attempt>`jsonb_build_object(
    'id', attempts.id, 'checkpointId', attempts.checkpoint_id, 'by', ${userJson('attempts.user_id')},
    'outcome', outcome, 'shortfalls', shortfalls, 'methods', attempts.methods, 'tagUid', tag_uid,
    'photoId', photo_id, 'position', position, 'distanceM', attempts.distance_m, 'skipReason', skip_reason,
    ${timingFields('attempts')})`

function usersJson(column: string): RawBuilder<unknown> {
    return sql`to_jsonb(array(
        select ${userJson('listed.id')} from unnest(${sql.ref(column)}) with ordinality as listed (id, place) order by place))`
}

// A round that is still scheduled has no rows in `visits`.
const SUMMARY_COLUMNS = sql`
    rounds.id, rounds.version, itineraries.name, rounds.status, rounds.distance_m as "distanceM",
    jsonb_build_object('id', sites.id, 'name', sites.name) as site, rounds.time_zone as clock,
    ${epochMs('scheduled_start')} as "scheduledStart", ${epochMs('window_end')} as "windowEnd",
    ${epochMs('started_at')} as "startedAt", ${epochMs('ended_at')} as "endedAt",
    ${epochMs('next_due_at')} as "nextDueAt", ${epochMs('synced_late_at')} as "syncedLateAt",
    ${epochMs('withdrawn_at')} as "withdrawnAt", ${userJson('patroller_id')} as patroller,
    case when cancelled_at is not null then jsonb_build_object(
        'at', ${epochMs('cancelled_at')}, 'by', ${userJson('cancelled_by')}, 'cause', cancel_cause, 'reason', cancel_reason
    ) end as cancellation,
    ${usersJson('co_patroller_ids')} as "coPatrollers", case when same_as is null then ${usersJson('assignee_ids')} else '[]' end as assignees,
    case when requested_by is not null then jsonb_build_object(
        'by', ${userJson('requested_by')}, 'message', request_message,
        'delivered', exists (select from issued_rounds where round_id = rounds.id and user_id = any(assignee_ids))
    ) end as extra,
    (rounds.status <> 'scheduled' or ${anyActivePatroller(sql.ref('assignee_ids'))}) as staffed,
    case when same_as is null then coalesce(
        (select array_agg(status order by seq) from visits where round_id = rounds.id),
        array_fill('pending'::text, array[cardinality(revision_ids)])
    ) else '{}' end as progress`

const ROUND_COLUMNS = sql`
    ${SUMMARY_COLUMNS}, itinerary_id as "itineraryId", max_gap_min as "maxGapMin",
    to_jsonb(array(select jsonb_build_object('since', since, 'until', until) from ${ROUND_PAUSES} pause)) as pauses,
    case when same_as is null then to_jsonb(array(
        select jsonb_build_object(
            'seq', stop.seq, 'checkpoint', ${CHECKPOINT_JSON} || ${NEW_TAG_JSON},
            'status', coalesce(visits.status, 'pending'),
            'attempt', (select ${ATTEMPT_JSON} from attempts where attempts.id = visits.attempt_id))
        from ${ITINERARY_CHECKPOINTS} left join visits on visits.round_id = rounds.id and visits.seq = stop.seq
        order by stop.seq
    )) else '[]' end as visits,
    to_jsonb(array(
        select ${OCCURRENCE_JSON} from occurrences where round_id = rounds.id and occurrences.deleted_at is null
        order by at, received_at, occurrences.id
    )) as occurrences`

async function selectByIds<Shape extends RoundSummary>(
    db: Db,
    columns: RawBuilder<unknown>,
    ids: readonly string[],
    sameAs = sql`null::uuid`,
): Promise<Shape[]> {
    if (ids.length === 0) return []
    const { rows } = await sql<Omit<RoundSummary, 'clock'> & { clock: string }>`
        select ${columns}
        from (
            select id, place, ${sameAs} as same_as
            from unnest(${ids}::uuid[]) with ordinality as asked (id, place) left join rounds using (id)
        ) wanted
            join rounds on rounds.id = wanted.id
            join sites on sites.id = rounds.site_id
            join itineraries on itineraries.id = rounds.itinerary_id
        order by wanted.place
    `.execute(db)
    return rows.map(
        (row) =>
            ({
                ...row,
                clock: getSiteClock(row.clock, row.scheduledStart),
            }) as Shape,
    )
}

/** In the order of the ids. */
export function selectSummaries(
    db: Db,
    ids: readonly string[],
): Promise<RoundSummary[]> {
    return selectByIds(db, SUMMARY_COLUMNS, ids)
}

/** In the order of the ids. */
export function selectRounds(db: Db, ids: readonly string[]): Promise<Round[]> {
    return selectByIds(db, ROUND_COLUMNS, ids)
}

/** The same, with each itinerary read once for all the rounds on it that nobody has started. */
export function selectListedRounds(
    db: Db,
    ids: readonly string[],
): Promise<ListedRound[]> {
    const sameAs = sql`nullif(first_value(id) over (
        partition by itinerary_id, assignee_ids, status, case when started_at is not null then id end
        order by place), id)`
    return selectByIds(
        db,
        sql`${ROUND_COLUMNS}, same_as as "sameAs"`,
        ids,
        sameAs,
    )
}

export interface Itinerary {
    readonly name: string
    readonly windowMin: number
    readonly maxGapMin: number
    readonly checkpoints: Checkpoint[]
}

export function selectItinerary(
    db: Db,
    itineraryId: string,
): Promise<Itinerary> {
    return db
        .selectFrom('itineraries')
        .select([
            'name',
            'window_min as windowMin',
            'max_gap_min as maxGapMin',
            sql<
                Checkpoint[]
            >`to_jsonb(array(select ${CHECKPOINT_JSON} from ${ITINERARY_CHECKPOINTS} order by stop.seq))`.as(
                'checkpoints',
            ),
        ])
        .where('id', '=', itineraryId)
        .executeTakeFirstOrThrow()
}

export async function selectAttempts(
    db: Db,
    roundId: string,
): Promise<Attempt[]> {
    const rows = await db
        .selectFrom('attempts')
        .select(ATTEMPT_JSON.as('attempt'))
        .where('round_id', '=', roundId)
        .orderBy('at')
        .orderBy('received_at')
        .execute()
    return rows.map(({ attempt }) => attempt)
}
