import type { Point } from '@wardline/domain/geo/position'
import type {
    AlertRow,
    ReportFilter,
    ReportRows,
    ReportTable,
} from '@wardline/domain/reports/schemas'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import {
    countVerified,
    roundDisplayStatus,
} from '@wardline/domain/rounds/status'
import type { SiteClock } from '@wardline/domain/time/siteClock'
import type { TFunction } from 'i18next'
import {
    formatAlertSentence,
    formatSelfResolution,
} from '../../i18n/formatAlert'
import { formatCancelReason } from '../../i18n/formatCancellation'
import { formatPatrollerNames } from '../../i18n/formatPatrollerNames'
import { formatRevision } from '../../i18n/formatRevision'
import type { Formats } from '../../i18n/formats'
import { NO_VALUE } from './figures'

export interface TimeCell {
    readonly at: number
    readonly clock: SiteClock
    /** A moment in the same row whose day is shown. */
    readonly beside?: number
}

/** Pages and spreadsheets each write times and lengths of time in their own way. */
export type Cell = string | number | null | TimeCell | { readonly span: number }

export interface Column<Row> {
    readonly heading: string
    readonly cell: (row: Row) => Cell
    /** What it holds, where that is not a short text. */
    readonly holds?: 'time' | 'number' | 'status' | 'prose'
    /** Only in a spreadsheet, only in a report of several sites, or in a PDF under its row. */
    readonly shown?: 'csv' | 'severalSites' | 'underRow'
}

function timeColumn<Row>(
    heading: string,
    read: (row: Row) => [at: number | null, clock: SiteClock, beside?: number],
    shown?: 'csv',
): Column<Row> {
    return {
        heading,
        shown,
        holds: 'time',
        cell: (row) => {
            const [at, clock, beside] = read(row)
            return at === null ? null : { at, clock, beside }
        },
    }
}

function length(span: number | null): Cell {
    return span === null ? null : { span }
}

// With no minus sign or bare decimal, no spreadsheet takes it for a formula or for thousands.
function formatDegrees({ lat, lng }: Point, t: TFunction): string {
    return `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng).toFixed(5)}° ${lng < 0 ? t('reports.columns.west') : 'E'}`
}

/** What an alert said, unless that is now known to be wrong. */
function formatAccount(t: TFunction, { alert, disproof }: AlertRow): string {
    const parts = disproof
        ? [
              t('reports.record.disproved'),
              t(`alerts.selfResolutions.${disproof}`),
          ]
        : [formatRevision(t, alert), formatAlertSentence(t, alert)]
    return parts.filter(Boolean).join(': ')
}

function formatResolution(t: TFunction, { alert, disproof }: AlertRow): string {
    const { outcome, note } = alert.resolved ?? {}
    return (
        [
            outcome && t(`workspace.outcomes.${outcome}`),
            note ?? (!disproof && formatSelfResolution(t, alert)),
        ]
            .filter(Boolean)
            .join(': ') || t(`common.alertStatuses.${alert.status}`)
    )
}

function getPlannedColumns(t: TFunction): Column<RoundSummary>[] {
    return [
        timeColumn(t('reports.columns.planned'), (row) => [
            row.scheduledStart,
            row.clock,
        ]),
        {
            heading: t('reports.site'),
            cell: (row) => row.site.name,
            shown: 'severalSites',
        },
        {
            heading: t('reports.columns.round'),
            cell: ({ name, extra }) =>
                extra ? `${name} · ${t('schedule.extra.label')}` : name,
        },
        { heading: t('reports.patroller'), cell: formatPatrollerNames },
    ]
}

const COLUMNS: {
    [Table in ReportTable]: (t: TFunction) => Column<ReportRows[Table]>[]
} = {
    rounds: (t) => [
        ...getPlannedColumns(t),
        {
            heading: t('reports.columns.result'),
            holds: 'status',
            cell: (row) => t(`common.roundStatuses.${roundDisplayStatus(row)}`),
        },
        timeColumn(t('reports.columns.started'), (row) => [
            row.startedAt,
            row.clock,
            row.scheduledStart,
        ]),
        timeColumn(t('reports.columns.ended'), (row) => [
            row.startedAt === null ? null : row.endedAt,
            row.clock,
            row.scheduledStart,
        ]),
        {
            heading: t('reports.columns.verified'),
            holds: 'number',
            cell: countVerified,
        },
        {
            heading: t('reports.columns.checkpoints'),
            holds: 'number',
            cell: (row) => row.progress.length,
        },
        {
            heading: t('reports.columns.distance'),
            cell: (row) => row.distanceM,
            shown: 'csv',
        },
        timeColumn(
            t('common.syncedLate'),
            (row) => [row.syncedLateAt, row.clock],
            'csv',
        ),
        {
            heading: t('reports.columns.timeZone'),
            cell: (row) => row.clock.timeZone,
            shown: 'csv',
        },
    ],
    cancellations: (t) => [
        ...getPlannedColumns(t),
        timeColumn(t('common.roundStatuses.cancelled'), (row) => [
            row.cancellation?.at ?? null,
            row.clock,
        ]),
        {
            heading: t('schedule.cancel.by'),
            cell: (row) => row.cancellation?.by.name ?? null,
        },
        {
            heading: t('reports.columns.reason'),
            holds: 'prose',
            cell: ({ cancellation }) =>
                cancellation && formatCancelReason(t, cancellation),
        },
        {
            heading: t('reports.columns.timeZone'),
            cell: (row) => row.clock.timeZone,
            shown: 'csv',
        },
    ],
    visits: (t) => [
        timeColumn(t('reports.columns.time'), (row) => [row.at, row.clock]),
        {
            heading: t('reports.site'),
            cell: (row) => row.siteName,
            shown: 'severalSites',
        },
        { heading: t('reports.columns.round'), cell: (row) => row.round.name },
        {
            heading: t('reports.columns.checkpoint'),
            cell: (row) => row.checkpointName,
        },
        {
            heading: t('reports.patroller'),
            cell: (row) => row.patrollerNames.join(', '),
        },
        {
            heading: t('reports.columns.result'),
            holds: 'status',
            cell: (row) => t(`common.visits.${row.status}`),
        },
        {
            heading: t('reports.columns.reason'),
            holds: 'prose',
            cell: (row) => row.skipReason,
        },
        {
            heading: t('reports.columns.timeZone'),
            cell: (row) => row.clock.timeZone,
            shown: 'csv',
        },
    ],
    occurrences: (t) => [
        timeColumn(t('reports.columns.time'), (row) => [
            row.occurrence.at,
            row.clock,
        ]),
        {
            heading: t('reports.site'),
            cell: (row) => row.siteName,
            shown: 'severalSites',
        },
        { heading: t('reports.columns.round'), cell: (row) => row.round.name },
        {
            heading: t('reports.columns.near'),
            cell: (row) => row.occurrence.nearCheckpoint,
        },
        {
            heading: t('reports.patroller'),
            cell: (row) => row.occurrence.by.name,
        },
        {
            heading: t('reports.columns.category'),
            cell: (row) => t(`common.categories.${row.occurrence.category}`),
        },
        {
            heading: t('reports.columns.severity'),
            holds: 'status',
            cell: (row) => t(`common.severities.${row.occurrence.severity}`),
        },
        {
            heading: t('reports.columns.description'),
            holds: 'prose',
            cell: (row) => row.occurrence.description,
            shown: 'underRow',
        },
        {
            heading: t('reports.columns.position'),
            cell: ({ occurrence: { point } }) =>
                point && formatDegrees(point, t),
            shown: 'csv',
        },
        timeColumn(
            t('reports.columns.received'),
            (row) => [row.occurrence.receivedAt, row.clock],
            'csv',
        ),
        {
            heading: t('reports.columns.timeZone'),
            cell: (row) => row.clock.timeZone,
            shown: 'csv',
        },
    ],
    alerts: (t) => [
        timeColumn(t('reports.columns.time'), ({ alert }) => [
            alert.raisedAt,
            alert.clock,
        ]),
        {
            heading: t('reports.site'),
            cell: ({ alert }) => alert.site?.name ?? null,
            shown: 'severalSites',
        },
        {
            heading: t('reports.columns.type'),
            holds: 'status',
            cell: ({ alert }) => t(`common.alertTypes.${alert.facts.type}`),
        },
        {
            heading: t('reports.columns.what'),
            holds: 'prose',
            cell: (row) => formatAccount(t, row),
        },
        {
            heading: t('reports.columns.toAcknowledge'),
            cell: (row) => length(row.toAcknowledge),
        },
        {
            heading: t('reports.columns.toResolve'),
            cell: (row) => length(row.toResolve),
        },
        {
            heading: t('reports.columns.resolution'),
            holds: 'prose',
            cell: (row) => formatResolution(t, row),
        },
        timeColumn(
            t('reports.columns.received'),
            ({ alert }) => [alert.receivedAt, alert.clock],
            'csv',
        ),
        {
            heading: t('reports.columns.timeZone'),
            cell: ({ alert }) => alert.clock.timeZone,
            shown: 'csv',
        },
    ],
}

export function getColumns<Table extends ReportTable>(
    table: Table,
    t: TFunction,
): Column<ReportRows[Table]>[] {
    return COLUMNS[table](t)
}

/** The columns that a screen or a page has room for. */
export function getShownColumns<Table extends ReportTable>(
    table: Table,
    { siteId }: ReportFilter,
    t: TFunction,
): Column<ReportRows[Table]>[] {
    return getColumns(table, t).filter(
        ({ shown }) => shown !== 'csv' && !(shown === 'severalSites' && siteId),
    )
}

/** A cell as it reads on a screen or a page. */
export function formatCell(cell: Cell, formats: Formats): string {
    if (cell === null || typeof cell !== 'object')
        return String(cell ?? NO_VALUE)
    if ('span' in cell) return formats.exactSpan(cell.span)
    return cell.beside === undefined
        ? formats.datedMoment(cell.at, cell.clock)
        : formats.moment(cell.at, cell.clock, cell.beside)
}
