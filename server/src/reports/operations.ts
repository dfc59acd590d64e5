import { findDisproof, selfResolution } from '@wardline/domain/alerts/disproof'
import { id, instantInQuery, type Page } from '@wardline/domain/api/fields'
import type { RowsQuery } from '@wardline/domain/reports/api'
import type {
    AlertRow,
    OccurrenceRow,
    ReportFilter,
    ReportSummary,
    VisitRow,
} from '@wardline/domain/reports/schemas'
import type { Round, RoundSummary } from '@wardline/domain/rounds/schemas'
import { getSiteClock } from '@wardline/domain/time/zones'
import { z } from 'zod'
import { toAlert } from '../alerts/mappers.ts'
import type { Db } from '../db/database.ts'
import { formatCursor, parseCursor } from '../platform/cursor.ts'
import { listSummaries, loadRounds } from '../rounds/readOperations.ts'
import {
    type PageRequest,
    type RoundKey,
    selectAlertRows,
    selectCancellationRows,
    selectOccurrenceRows,
    selectRoundRows,
    selectVisitRows,
    type SortKey,
} from './rowQueries.ts'
import { getScope } from './scopeOperations.ts'
import { selectSummary } from './summaryQueries.ts'

const rowCursor = z
    .tuple([instantInQuery, id, z.coerce.number().pipe(z.int32())])
    .transform(([at, sort_id, sort_seq]): SortKey => ({
        sort_at: new Date(at),
        sort_id,
        sort_seq,
    }))

async function readPage<Row extends SortKey>(
    db: Db,
    orgId: string,
    { cursor, size, ...filter }: RowsQuery,
    select: (db: Db, wanted: PageRequest) => Promise<Row[]>,
): Promise<Page<Omit<Row, keyof SortKey>>> {
    const scope = await getScope(db, orgId, filter)
    const rows = await select(db, {
        ...filter,
        scope,
        after: parseCursor(rowCursor, cursor),
        limit: size + 1,
    })
    const last = rows.length > size ? rows[size - 1] : undefined
    return {
        items: rows
            .slice(0, size)
            .map(({ sort_at, sort_id, sort_seq, ...row }) => row),
        next: last
            ? formatCursor(last.sort_at.getTime(), last.sort_id, last.sort_seq)
            : null,
    }
}

export async function getSummary(
    db: Db,
    orgId: string,
    filter: ReportFilter,
): Promise<ReportSummary> {
    const scope = await getScope(db, orgId, filter)
    const summary = await selectSummary(db, scope)
    return {
        ...summary,
        timeZones: [...new Set([...scope.siteZones, ...summary.timeZones])],
    }
}

async function toSummaryPage(
    db: Db,
    { items, next }: Page<Pick<RoundKey, 'id'>>,
): Promise<Page<RoundSummary>> {
    return {
        next,
        items: await listSummaries(
            db,
            items.map((row) => row.id),
        ),
    }
}

export async function listRounds(
    db: Db,
    orgId: string,
    query: RowsQuery,
): Promise<Page<RoundSummary>> {
    return toSummaryPage(db, await readPage(db, orgId, query, selectRoundRows))
}

export async function listCancellations(
    db: Db,
    orgId: string,
    query: RowsQuery,
): Promise<Page<RoundSummary>> {
    return toSummaryPage(
        db,
        await readPage(db, orgId, query, selectCancellationRows),
    )
}

export async function listVisits(
    db: Db,
    orgId: string,
    query: RowsQuery,
): Promise<Page<VisitRow>> {
    const { items, next } = await readPage(db, orgId, query, selectVisitRows)
    return {
        next,
        items: items.map(({ timeZone, ...row }) => ({
            ...row,
            clock: getSiteClock(timeZone, row.at),
        })),
    }
}

export async function listOccurrences(
    db: Db,
    orgId: string,
    query: RowsQuery,
): Promise<Page<OccurrenceRow>> {
    const { items, next } = await readPage(
        db,
        orgId,
        query,
        selectOccurrenceRows,
    )
    return {
        next,
        items: items.map(({ timeZone, ...row }) => ({
            ...row,
            clock: getSiteClock(timeZone, row.occurrence.at),
        })),
    }
}

export async function listAlerts(
    db: Db,
    orgId: string,
    query: RowsQuery,
): Promise<Page<AlertRow>> {
    const { items, next } = await readPage(db, orgId, query, selectAlertRows)
    const roundIds = items
        .filter(({ type }) => type in selfResolution.enum)
        .flatMap((row) => row.round_id ?? [])
    const rounds = new Map<string | null, Round>(
        (await loadRounds(db, [...new Set(roundIds)])).map((round) => [
            round.id,
            round,
        ]),
    )
    return {
        next,
        items: items.map((row) => {
            const until = (at: Date | null): number | null =>
                at && at.getTime() - row.received_at.getTime()
            // A wrong tag may be another site's, and one client's report must not name another's checkpoints.
            const facts =
                query.siteId && row.facts.type === 'nfc_mismatch'
                    ? { ...row.facts, tagBelongsTo: null }
                    : row.facts
            const round = rounds.get(row.round_id)
            return {
                alert: toAlert({ ...row, facts }),
                disproof: round ? findDisproof(row, round) : null,
                toAcknowledge: until(row.first_acknowledged_at),
                toResolve: until(row.resolved_at),
            }
        }),
    }
}
