import type { RowsQuery } from '@wardline/domain/reports/api'
import type { OccurrenceRow, VisitRow } from '@wardline/domain/reports/schemas'
import { type RawBuilder, sql } from 'kysely'
import type { Db } from '../db/database.ts'
import { epochMs, OCCURRENCE_JSON } from '../db/sql/json.ts'
import type { AlertRow } from '../db/tables/alerts.ts'
import {
    andIfDefined,
    IS_OF_KIND,
    type Scope,
    scopedAlerts,
    scopedCancellations,
    scopedOccurrences,
    scopedRounds,
} from './scopeQueries.ts'

/** A row's position in its list: a time, then an id, then a number. */
export interface SortKey {
    readonly sort_at: Date
    readonly sort_id: string
    readonly sort_seq: number
}

export interface PageRequest extends Pick<
    RowsQuery,
    'result' | 'status' | 'checkpointId' | 'kind'
> {
    readonly scope: Scope
    readonly after: SortKey | undefined
    readonly limit: number
}

export type WithTimeZone<Row> = Omit<Row, 'clock'> & {
    readonly timeZone: string
}

const IS_OVER = sql`scoped.status in ('completed', 'incomplete', 'missed')`

const ROUND_KEY = sql`id, scheduled_start as sort_at, id as sort_id, 0 as sort_seq`

const ROUND_COLUMNS = sql`site_name as "siteName", time_zone as "timeZone",
    (select jsonb_build_object('id', scoped.id, 'name', name) from itineraries where id = itinerary_id) as round`

async function selectPage<Row>(
    db: Db,
    { after, limit }: PageRequest,
    list: RawBuilder<unknown>,
): Promise<(Row & SortKey)[]> {
    const onThisPage = sql`sort_at >= ${after?.sort_at} and (sort_at, sort_id, sort_seq) > (${after?.sort_at}, ${after?.sort_id}, ${after?.sort_seq})`
    const { rows } = await sql<Row & SortKey>`
        select * from (${list}) list
        where true ${andIfDefined(after, onThisPage)}
        order by sort_at, sort_id, sort_seq limit ${limit}
    `.execute(db)
    return rows
}

export type RoundKey = { id: string } & SortKey

export function selectRoundRows(
    db: Db,
    request: PageRequest,
): Promise<RoundKey[]> {
    const hasResult = sql`status = ${request.result}`
    return selectPage(
        db,
        request,
        sql`select ${ROUND_KEY} from ${scopedRounds(request.scope)}
            where ${IS_OVER} ${andIfDefined(request.result, hasResult)}`,
    )
}

export function selectCancellationRows(
    db: Db,
    request: PageRequest,
): Promise<RoundKey[]> {
    return selectPage(
        db,
        request,
        sql`select ${ROUND_KEY} from ${scopedCancellations(request.scope)}`,
    )
}

export function selectVisitRows(
    db: Db,
    request: PageRequest,
): Promise<(WithTimeZone<VisitRow> & SortKey)[]> {
    const { scope, status, checkpointId } = request
    const isAtCheckpoint = sql`visits.checkpoint_id = ${checkpointId}`
    return selectPage(
        db,
        request,
        sql`select scheduled_start as sort_at, scoped.id as sort_id, seq as sort_seq, ${ROUND_COLUMNS}, seq, visits.status,
                (select name from checkpoint_revisions where id = revision_id) as "checkpointName",
                coalesce(${epochMs('attempts.at')}, ${epochMs('scheduled_start')}) as at, skip_reason as "skipReason",
                array(
                    select display_name from users
                    where id = any(case
                        when user_id is not null then array[user_id]
                        when patroller_id is null then assignee_ids
                        else patroller_id || co_patroller_ids end)
                    order by display_name
                ) as "patrollerNames"
            from ${scopedRounds(scope)} join visits on visits.round_id = scoped.id
                left join attempts on attempts.id = attempt_id
            where ${IS_OVER} and visits.status = any(${status ? [status] : ['missed', 'skipped']})
                ${andIfDefined(checkpointId, isAtCheckpoint)}`,
    )
}

export function selectOccurrenceRows(
    db: Db,
    request: PageRequest,
): Promise<(WithTimeZone<OccurrenceRow> & SortKey)[]> {
    return selectPage(
        db,
        request,
        sql`select at as sort_at, occurrences.id as sort_id, 0 as sort_seq, ${ROUND_COLUMNS}, ${OCCURRENCE_JSON} as occurrence
            from ${scopedOccurrences(request.scope)}`,
    )
}

export function selectAlertRows(
    db: Db,
    request: PageRequest,
): Promise<(AlertRow & SortKey)[]> {
    return selectPage(
        db,
        request,
        sql`select raised_at as sort_at, id as sort_id, 0 as sort_seq, * from ${scopedAlerts(request.scope)}
            where ${request.kind ? IS_OF_KIND[request.kind] : true}`,
    )
}
