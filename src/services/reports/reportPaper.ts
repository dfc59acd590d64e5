import {
    type ReportFilter,
    type ReportRows,
    type ReportSummary,
    type ReportTable,
    roundResult,
} from '@wardline/domain/reports/schemas'
import { html, type Html } from '@wardline/domain/text/html'
import { type Cell, columnsOf } from './columns'
import {
    caveatsOf,
    chartOf,
    figuresOf,
    RESULT_TONES,
    type Voice,
} from './figures'
import {
    factList,
    inkOf,
    type PhotoSources,
    photoStrip,
    typedText,
} from './paper'
import { rangeWords } from './rangeWords'

const CHART_HEIGHT_MM = 26

/** A report as it stands on the screen. */
export interface ReportSubject {
    readonly filter: ReportFilter
    readonly siteName: string
    readonly patrollerName: string
}

export interface WholeReport extends ReportSubject {
    readonly summary: ReportSummary
    readonly rows: { [Table in ReportTable]: ReportRows[Table][] }
    readonly photos: PhotoSources
}

function cellOnPaper(cell: Cell, { formats }: Voice): Html {
    if (typeof cell === 'string') return html`<td>${typedText(cell)}</td>`
    if (cell === null || typeof cell === 'number')
        return html`<td>${cell ?? '–'}</td>`
    if ('span' in cell)
        return html`<td class="whole">${formats.span(cell.span)}</td>`
    return html`<td class="whole">
        ${(cell.dayIsKnown ? formats.time : formats.dayAndTime)(cell.at, cell.clock)}
    </td>`
}

function tableOnPaper<Table extends ReportTable>(
    table: Table,
    report: WholeReport,
    voice: Voice,
    under?: (row: ReportRows[Table]) => Html | false,
): Html {
    const name: ReportTable = table
    const rows: ReportRows[Table][] = report.rows[table]
    const title = html`<h2>
        ${voice.t(`reports.tables.${name}`)} (${rows.length})
    </h2>`
    if (rows.length === 0)
        return html`${title}
            <p>${voice.t('reports.pdf.none')}</p>`

    const columns = columnsOf(table, voice.t).filter(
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
                ${columns.map(({ cell }) => cellOnPaper(cell(row), voice))}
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

function chartOnPaper({ summary, filter }: WholeReport, voice: Voice): Html {
    const { title, bars, tallest } = chartOf(summary, filter, voice)
    const columns = bars.map(({ rounds, label }) => {
        const parts = roundResult.options.map(
            (result) =>
                html`<div
                    style="width: 100%; height: ${(rounds[result] / tallest) * CHART_HEIGHT_MM}mm; background: ${inkOf(RESULT_TONES[result])}"
                ></div>`,
        )
        return html`<div
            style="flex: 1; min-width: 0; max-width: 24mm; display: flex; flex-direction: column-reverse; align-items: center"
        >
            <small class="whole" style="height: 12pt">${label}</small>${parts}
        </div>`
    })
    const legend = roundResult.options.map((result) => {
        const words = voice.t(`reports.chart.${result}`, {
            count: summary.rounds[result],
        })
        return html`<b
            style="color: ${inkOf(RESULT_TONES[result])}; margin-right: 10pt"
            >■ ${words}</b
        >`
    })
    return html`<h2>${title}</h2>
        <div style="display: flex; gap: 2pt; margin-bottom: 4pt">
            ${columns}
        </div>
        <p>${legend}<small>${caveatsOf(summary, voice.t)}</small></p>`
}

export function reportOnPaper(report: WholeReport, voice: Voice): Html {
    const { t, formats } = voice
    const facts = [
        { label: t('reports.site'), value: report.siteName },
        {
            label: t('reports.pdf.range'),
            value: rangeWords(report.filter, formats.locale, true),
        },
        {
            label: t('reports.columns.timeZone'),
            value: report.summary.timeZones.join(', '),
        },
        { label: t('reports.patroller'), value: report.patrollerName },
    ]
    const tables = [
        tableOnPaper(
            'occurrences',
            report,
            voice,
            ({ occurrence: { description, photoIds } }) =>
                html`${typedText(description)}${photoStrip(
                    photoIds.map((photoId) => ({ photoId })),
                    report.photos,
                )}`,
        ),
        tableOnPaper('visits', report, voice),
        tableOnPaper('alerts', report, voice),
        tableOnPaper(
            'rounds',
            report,
            voice,
            ({ syncedLateAt, clock }) =>
                syncedLateAt !== null &&
                html`<small
                    >${t('reports.record.receivedLate', { moment: formats.dayAndTime(syncedLateAt, clock) })}</small
                >`,
        ),
    ]
    return html`${factList(facts, 'facts')}${factList(Object.values(figuresOf(report.summary, voice)).flat(), 'figures')}<small>${t('reports.pdf.method')}</small>${chartOnPaper(report, voice)}${tables}`
}
