import type { ClientRound } from '@wardline/domain/reports/clientSchemas'
import {
    type AlertKind,
    type ReportFilter,
    type ReportRows,
    type ReportSummary,
    type ReportTable,
    roundResult,
} from '@wardline/domain/reports/schemas'
import { html, type Html } from '@wardline/domain/text/html'
import { type Cell, formatCell, getShownColumns } from './columns'
import {
    formatCaveats,
    buildChart,
    getFigures,
    getResponseFigures,
    RESULT_TONES,
    type ReportLocale,
} from './figures'
import {
    renderFacts,
    getToneColor,
    type PhotoSources,
    renderPhotos,
    renderTable,
    renderUserText,
} from './pdfTemplate'
import { formatRange } from './formatRange'
import { renderGrids } from './gridPdf'

const CHART_HEIGHT_MM = 26

/** A report as it stands on the screen. */
export interface ReportSubject {
    readonly filter: ReportFilter
    readonly siteName: string
    readonly patrollerName: string
    readonly isNight: boolean
}

export interface FullReport extends ReportSubject {
    readonly summary: ReportSummary
    readonly rows: { [Table in ReportTable]: ReportRows[Table][] }
    readonly photos: PhotoSources
    /** For one site's night. */
    readonly grid: ClientRound[] | null
}

function renderCell(cell: Cell, { formats }: ReportLocale): Html {
    return typeof cell === 'string'
        ? html`<td>${renderUserText(cell)}</td>`
        : html`<td class="whole">${formatCell(cell, formats)}</td>`
}

interface Section<Table extends ReportTable> {
    readonly table: Table
    readonly title?: string
    readonly rows?: ReportRows[Table][]
    readonly intro?: Html
    readonly under?: (row: ReportRows[Table]) => Html | false
}

function renderSection<Table extends ReportTable>(
    report: FullReport,
    reportLocale: ReportLocale,
    { table, title, rows = report.rows[table], intro, under }: Section<Table>,
): Html | false {
    const { t } = reportLocale
    const key: ReportTable = table
    const name = title ?? t(`reports.tables.${key}`)
    const columns = getShownColumns(table, report.filter, t).filter(
        ({ shown }) => shown !== 'underRow',
    )
    const lines = rows.map((row) => {
        const more = under?.(row)
        const secondLine =
            more &&
            html`<tr>
                <td></td>
                <td colspan="${columns.length - 1}" style="padding-top: 0">
                    ${more}
                </td>
            </tr>`
        return html`<tr>
                ${columns.map(({ cell }) => renderCell(cell(row), reportLocale))}
            </tr>
            ${secondLine}`
    })
    return (
        rows.length > 0 &&
        renderTable(
            `${name} (${rows.length})`,
            columns.map(({ heading }) => heading),
            lines,
            intro,
        )
    )
}

function renderAlerts(
    report: FullReport,
    reportLocale: ReportLocale,
    kind: AlertKind,
): Html | false {
    return renderSection(report, reportLocale, {
        table: 'alerts',
        title: reportLocale.t(`reports.${kind}`),
        rows: report.rows.alerts.filter(
            ({ alert }) =>
                (alert.facts.type === 'emergency') === (kind === 'emergencies'),
        ),
        intro: renderFacts(
            getResponseFigures(report.summary, kind, reportLocale),
            'facts',
        ),
    })
}

function renderChart(
    { summary, filter }: FullReport,
    reportLocale: ReportLocale,
): Html {
    const { title, bars, tallest } = buildChart(summary, filter, reportLocale)
    const columns = bars.map(({ rounds, label }) => {
        const parts = roundResult.options.map(
            (result) =>
                html`<div
                    style="width: 100%; height: ${(rounds[result] / tallest) * CHART_HEIGHT_MM}mm; background: ${getToneColor(RESULT_TONES[result])}"
                ></div>`,
        )
        return html`<div
            style="flex: 1; min-width: 0; max-width: 24mm; display: flex; flex-direction: column-reverse; align-items: center"
        >
            <small class="whole" style="height: 12pt">${label}</small>${parts}
        </div>`
    })
    const legend = roundResult.options.map((result) => {
        const label = reportLocale.t(`reports.chart.${result}`, {
            count: summary.rounds[result],
        })
        return html`<b
            style="color: ${getToneColor(RESULT_TONES[result])}; margin-right: 10pt"
            >■ ${label}</b
        >`
    })
    return html`<h2>${title}</h2>
        <div style="display: flex; gap: 2pt; margin-bottom: 4pt">
            ${columns}
        </div>
        <p>${legend}</p>`
}

export function renderReport(
    report: FullReport,
    reportLocale: ReportLocale,
): Html {
    const { t, formats } = reportLocale
    const facts = [
        { label: t('reports.site'), value: report.siteName },
        {
            label: t('reports.pdf.range'),
            value: formatRange(report.filter, formats.locale, true),
        },
        {
            label: t('reports.columns.timeZone'),
            value: report.summary.timeZones.join(', '),
        },
        { label: t('reports.patroller'), value: report.patrollerName },
    ]
    const missedIds = new Set(
        report.rows.rounds
            .filter(({ status }) => status === 'missed')
            .map(({ id }) => id),
    )
    const sections = [
        renderAlerts(report, reportLocale, 'emergencies'),
        renderSection(report, reportLocale, {
            table: 'occurrences',
            under: ({ occurrence: { description, photoIds } }) =>
                html`${renderUserText(description)}${renderPhotos(
                    photoIds.map((photoId) => ({ photoId })),
                    report.photos,
                )}`,
        }),
        report.grid
            ? renderGrids(report.grid, reportLocale)
            : renderChart(report, reportLocale),
        renderSection(report, reportLocale, {
            table: 'visits',
            title: t('reports.pdf.lapses'),
            rows: report.rows.visits.filter(
                ({ round }) => !missedIds.has(round.id),
            ),
        }),
        renderAlerts(report, reportLocale, 'routineAlerts'),
        renderSection(report, reportLocale, {
            table: 'rounds',
            under: ({ syncedLateAt, clock }) =>
                syncedLateAt !== null &&
                html`<small
                    >${t('reports.record.receivedLate', { moment: formats.datedMoment(syncedLateAt, clock) })}</small
                >`,
        }),
        renderSection(report, reportLocale, { table: 'cancellations' }),
    ]
    const figures = Object.values(getFigures(report.summary, reportLocale))
    return html`${renderFacts(facts, 'facts')}${figures.map((row) => renderFacts(row, 'figures'))}
        <p class="footnote">
            ${t('reports.pdf.method')} ${formatCaveats(report.summary, t)}
        </p>
        ${sections}`
}
