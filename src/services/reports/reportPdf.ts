import {
    type ReportFilter,
    type ReportRows,
    type ReportSummary,
    type ReportTable,
    roundResult,
} from '@wardline/domain/reports/schemas'
import { html, type Html } from '@wardline/domain/text/html'
import { type Cell, getColumns } from './columns'
import {
    formatCaveats,
    buildChart,
    getFigures,
    RESULT_TONES,
    type ReportLocale,
} from './figures'
import {
    renderFacts,
    getToneColor,
    type PhotoSources,
    renderPhotos,
    renderUserText,
} from './pdfTemplate'
import { formatRange } from './formatRange'

const CHART_HEIGHT_MM = 26

/** A report as it stands on the screen. */
export interface ReportSubject {
    readonly filter: ReportFilter
    readonly siteName: string
    readonly patrollerName: string
}

export interface FullReport extends ReportSubject {
    readonly summary: ReportSummary
    readonly rows: { [Table in ReportTable]: ReportRows[Table][] }
    readonly photos: PhotoSources
}

function renderCell(cell: Cell, { formats }: ReportLocale): Html {
    if (typeof cell === 'string') return html`<td>${renderUserText(cell)}</td>`
    if (cell === null || typeof cell === 'number')
        return html`<td>${cell ?? '–'}</td>`
    if ('span' in cell)
        return html`<td class="whole">${formats.span(cell.span)}</td>`
    return html`<td class="whole">
        ${(cell.dayIsKnown ? formats.time : formats.dayAndTime)(cell.at, cell.clock)}
    </td>`
}

function renderTable<Table extends ReportTable>(
    table: Table,
    report: FullReport,
    reportLocale: ReportLocale,
    under?: (row: ReportRows[Table]) => Html | false,
): Html {
    const name: ReportTable = table
    const rows: ReportRows[Table][] = report.rows[table]
    const title = html`<h2>
        ${reportLocale.t(`reports.tables.${name}`)} (${rows.length})
    </h2>`
    if (rows.length === 0)
        return html`${title}
            <p>${reportLocale.t('reports.pdf.none')}</p>`

    const columns = getColumns(table, reportLocale.t).filter(
        ({ omitted }) =>
            !omitted || (omitted === 'site' && !report.filter.siteId),
    )
    const headings = columns.map(({ heading }) => html`<th>${heading}</th>`)
    const bodies = rows.map((row) => {
        const more = under?.(row)
        const secondLine =
            more &&
            html`<tr>
                <td></td>
                <td colspan="${columns.length - 1}" style="padding-top: 0">
                    ${more}
                </td>
            </tr>`
        return html`<tbody>
            <tr>
                ${columns.map(({ cell }) => renderCell(cell(row), reportLocale))}
            </tr>
            ${secondLine}
        </tbody>`
    })
    return html`${title}
        <table>
            <thead>
                <tr>
                    ${headings}
                </tr>
            </thead>
            ${bodies}
        </table>`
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
        <p>
            ${legend}<small>${formatCaveats(summary, reportLocale.t)}</small>
        </p>`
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
    const tables = [
        renderTable(
            'occurrences',
            report,
            reportLocale,
            ({ occurrence: { description, photoIds } }) =>
                html`${renderUserText(description)}${renderPhotos(
                    photoIds.map((photoId) => ({ photoId })),
                    report.photos,
                )}`,
        ),
        renderTable('visits', report, reportLocale),
        renderTable('alerts', report, reportLocale),
        renderTable(
            'rounds',
            report,
            reportLocale,
            ({ syncedLateAt, clock }) =>
                syncedLateAt !== null &&
                html`<small
                    >${t('reports.record.receivedLate', { moment: formats.dayAndTime(syncedLateAt, clock) })}</small
                >`,
        ),
    ]
    if (report.rows.cancellations.length > 0)
        tables.push(renderTable('cancellations', report, reportLocale))
    return html`${renderFacts(facts, 'facts')}${renderFacts(Object.values(getFigures(report.summary, reportLocale)).flat(), 'figures')}<small>${t('reports.pdf.method')}</small>${renderChart(report, reportLocale)}${tables}`
}
