import type { RowsQuery } from '@wardline/domain/reports/api'
import type { OccurrenceRow, VisitRow } from '@wardline/domain/reports/schemas'
import { type RawBuilder, sql } from 'kysely'
import type { AlertRow } from '../alerts/tables.ts'
import type { Db } from '../db/database.ts'
import { instantOf, OCCURRENCE } from '../rounds/fragments.ts'
import {
    narrowedBy,
    type Scope,
    scopedAlerts,
    scopedOccurrences,
    scopedRounds,
} from './scopeQueries.ts'

/** A row's place in its list: a time, then an id, then a number. */
export interface Placed {
    readonly sort_at: Date
    readonly sort_id: string
    readonly sort_seq: number
}

export interface Wanted extends Pick<
    RowsQuery,
    'result' | 'status' | 'checkpointId'
> {
    readonly scope: Scope
    readonly after: Placed | undefined
    readonly most: number
}

export type Zoned<Row> = Omit<Row, 'clock'> & { readonly timeZone: string }

const IS_OVER = sql`scoped.status in ('completed', 'incomplete', 'missed')`

const OF_ROUND = sql`site_name as "siteName", time_zone as "timeZone",
    (select jsonb_build_object('id', scoped.id, 'name', name) from itineraries where id = itinerary_id) as round`

async function selectPage<Row>(
    db: Db,
    { after, most }: Wanted,
    list: RawBuilder<unknown>,
): Promise<(Row & Placed)[]> {
    const onThisPage = sql`sort_at >= ${after?.sort_at} and (sort_at, sort_id, sort_seq) > (${after?.sort_at}, ${after?.sort_id}, ${after?.sort_seq})`
    const { rows } = await sql<Row & Placed>`
        select * from (${list}) list
        where true ${narrowedBy(after, onThisPage)}
        order by sort_at, sort_id, sort_seq limit ${most}
    `.execute(db)
    return rows
}

export function selectRoundRows(
    db: Db,
    wanted: Wanted,
): Promise<({ id: string } & Placed)[]> {
    const hasResult = sql`status = ${wanted.result}`
    return selectPage(
        db,
        wanted,
        sql`select id, scheduled_start as sort_at, id as sort_id, 0 as sort_seq from ${scopedRounds(wanted.scope)}
            where ${IS_OVER} ${narrowedBy(wanted.result, hasResult)}`,
    )
}

export function selectVisitRows(
    db: Db,
    wanted: Wanted,
): Promise<(Zoned<VisitRow> & Placed)[]> {
    const { scope, status, checkpointId } = wanted
    const isThere = sql`visits.checkpoint_id = ${checkpointId}`
    return selectPage(
        db,
        wanted,
        sql`select scheduled_start as sort_at, scoped.id as sort_id, seq as sort_seq, ${OF_ROUND}, seq, visits.status,
                (select name from checkpoint_revisions where id = revision_id) as "checkpointName",
                coalesce(${instantOf('attempts.at')}, ${instantOf('scheduled_start')}) as at, skip_reason as "skipReason",
                array(
                    select display_name from users
                    where id = any(case when patroller_id is null then assignee_ids else array[coalesce(user_id, patroller_id)] end)
                    order by display_name
                ) as "patrollerNames"
            from ${scopedRounds(scope)} join visits on visits.round_id = scoped.id
                left join attempts on attempts.id = attempt_id
            where ${IS_OVER} and visits.status = any(${status ? [status] : ['missed', 'skipped']})
                ${narrowedBy(checkpointId, isThere)}`,
    )
}

export function selectOccurrenceRows(
    db: Db,
    wanted: Wanted,
): Promise<(Zoned<OccurrenceRow> & Placed)[]> {
    return selectPage(
        db,
        wanted,
        sql`select at as sort_at, occurrences.id as sort_id, 0 as sort_seq, ${OF_ROUND}, ${OCCURRENCE} as occurrence
            from ${scopedOccurrences(wanted.scope)}`,
    )
}

export function selectAlertRows(
    db: Db,
    wanted: Wanted,
): Promise<(AlertRow & Placed)[]> {
    return selectPage(
        db,
        wanted,
        sql`select raised_at as sort_at, id as sort_id, 0 as sort_seq, * from ${scopedAlerts(wanted.scope)}`,
    )
}

export function selectAlertsOfRound(
    db: Db,
    roundId: string,
): Promise<AlertRow[]> {
    return db
        .selectFrom('alerts')
        .selectAll()
        .where('round_id', '=', roundId)
        .orderBy('raised_at')
        .execute()
}

export async function selectCheckpointNames(
    db: Db,
    ids: readonly string[],
): Promise<Map<string, string>> {
    const { rows } = await sql<{ id: string; name: string }>`
        select checkpoints.id, name from checkpoints join checkpoint_revisions on checkpoint_revisions.id = revision_id
        where checkpoints.id = any(${ids})
    `.execute(db)
    return new Map(rows.map(({ id, name }) => [id, name]))
}
