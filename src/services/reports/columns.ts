import type { Point } from '@wardline/domain/geo/position'
import type { ReportRows, ReportTable } from '@wardline/domain/reports/schemas'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import {
    countVerified,
    listWalkers,
    roundDisplayStatus,
} from '@wardline/domain/rounds/status'
import type { SiteClock } from '@wardline/domain/time/siteClock'
import type { TFunction } from 'i18next'
import {
    formatAlertSentence,
    formatSelfResolution,
} from '../../i18n/formatAlert'
import { formatCancelReason } from '../../i18n/formatCancellation'

/** PDFs and spreadsheets each write times and lengths of time in their own way. */
export type Cell =
    | string
    | number
    | null
    | {
          readonly at: number
          readonly clock: SiteClock
          readonly dayIsKnown: boolean
      }
    | { readonly span: number }

export interface Column<Row> {
    readonly heading: string
    readonly cell: (row: Row) => Cell
    /** A page has no room for it. A `site` column is printed only in a report of several sites. */
    readonly omitted?: 'pdf' | 'site'
}

export function formatPatrollerNames(round: RoundSummary): string {
    return (round.patroller ? listWalkers(round) : round.assignees)
        .map(({ name }) => name)
        .join(', ')
}

function toTimeCell(
    at: number | null,
    clock: SiteClock,
    dayIsKnown = false,
): Cell {
    return at === null ? null : { at, clock, dayIsKnown }
}

function length(span: number | null): Cell {
    return span === null ? null : { span }
}

// With no minus sign or bare decimal, no spreadsheet takes it for a formula or for thousands.
function formatDegrees({ lat, lng }: Point): string {
    return `${Math.abs(lat).toFixed(5)}° ${lat < 0 ? 'S' : 'N'}, ${Math.abs(lng).toFixed(5)}° ${lng < 0 ? 'W' : 'E'}`
}

function getPlannedColumns(t: TFunction): Column<RoundSummary>[] {
    return [
        {
            heading: t('reports.columns.planned'),
            cell: (row) => toTimeCell(row.scheduledStart, row.clock),
        },
        {
            heading: t('reports.site'),
            cell: (row) => row.site.name,
            omitted: 'site',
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
            cell: (row) => t(`common.roundStatuses.${roundDisplayStatus(row)}`),
        },
        {
            heading: t('reports.columns.started'),
            cell: (row) => toTimeCell(row.startedAt, row.clock, true),
        },
        {
            heading: t('reports.columns.ended'),
            cell: (row) =>
                toTimeCell(
                    row.startedAt === null ? null : row.endedAt,
                    row.clock,
                    true,
                ),
        },
        {
            heading: t('reports.columns.verified'),
            cell: countVerified,
        },
        {
            heading: t('reports.columns.checkpoints'),
            cell: (row) => row.progress.length,
        },
        {
            heading: t('reports.columns.distance'),
            cell: (row) => row.distanceM,
            omitted: 'pdf',
        },
        {
            heading: t('common.syncedLate'),
            cell: (row) => toTimeCell(row.syncedLateAt, row.clock),
            omitted: 'pdf',
        },
        {
            heading: t('reports.columns.timeZone'),
            cell: (row) => row.clock.timeZone,
            omitted: 'pdf',
        },
    ],
    cancellations: (t) => [
        ...getPlannedColumns(t),
        {
            heading: t('common.roundStatuses.cancelled'),
            cell: (row) => toTimeCell(row.cancellation?.at ?? null, row.clock),
        },
        {
            heading: t('schedule.cancel.by'),
            cell: (row) => row.cancellation?.by.name ?? null,
        },
        {
            heading: t('reports.columns.reason'),
            cell: ({ cancellation }) =>
                cancellation && formatCancelReason(t, cancellation),
        },
        {
            heading: t('reports.columns.timeZone'),
            cell: (row) => row.clock.timeZone,
            omitted: 'pdf',
        },
    ],
    visits: (t) => [
        {
            heading: t('reports.columns.time'),
            cell: (row) => toTimeCell(row.at, row.clock),
        },
        {
            heading: t('reports.site'),
            cell: (row) => row.siteName,
            omitted: 'site',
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
            cell: (row) => t(`common.visits.${row.status}`),
        },
        { heading: t('reports.columns.reason'), cell: (row) => row.skipReason },
        {
            heading: t('reports.columns.timeZone'),
            cell: (row) => row.clock.timeZone,
            omitted: 'pdf',
        },
    ],
    occurrences: (t) => [
        {
            heading: t('reports.columns.time'),
            cell: (row) => toTimeCell(row.occurrence.at, row.clock),
        },
        {
            heading: t('reports.site'),
            cell: (row) => row.siteName,
            omitted: 'site',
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
            cell: (row) => t(`common.severities.${row.occurrence.severity}`),
        },
        {
            heading: t('reports.columns.description'),
            cell: (row) => row.occurrence.description,
            omitted: 'pdf',
        },
        {
            heading: t('reports.columns.position'),
            cell: ({ occurrence: { point } }) => point && formatDegrees(point),
            omitted: 'pdf',
        },
        {
            heading: t('reports.columns.received'),
            cell: (row) => toTimeCell(row.occurrence.receivedAt, row.clock),
            omitted: 'pdf',
        },
        {
            heading: t('reports.columns.timeZone'),
            cell: (row) => row.clock.timeZone,
            omitted: 'pdf',
        },
    ],
    alerts: (t) => [
        {
            heading: t('reports.columns.time'),
            cell: ({ alert }) => toTimeCell(alert.raisedAt, alert.clock),
        },
        {
            heading: t('reports.site'),
            cell: ({ alert }) => alert.site?.name ?? null,
            omitted: 'site',
        },
        {
            heading: t('reports.columns.type'),
            cell: ({ alert }) => t(`common.alertTypes.${alert.facts.type}`),
        },
        {
            heading: t('reports.columns.what'),
            cell: ({ alert }) => formatAlertSentence(t, alert),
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
            cell: ({ alert }) =>
                alert.resolved?.note ??
                formatSelfResolution(t, alert) ??
                t(`common.alertStatuses.${alert.status}`),
        },
        {
            heading: t('reports.columns.received'),
            cell: ({ alert }) => toTimeCell(alert.receivedAt, alert.clock),
            omitted: 'pdf',
        },
        {
            heading: t('reports.columns.timeZone'),
            cell: ({ alert }) => alert.clock.timeZone,
            omitted: 'pdf',
        },
    ],
}

export function getColumns<Table extends ReportTable>(
    table: Table,
    t: TFunction,
): Column<ReportRows[Table]>[] {
    return COLUMNS[table](t)
}
