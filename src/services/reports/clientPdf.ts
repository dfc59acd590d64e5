import type {
    ClientReport,
    ClientRound,
} from '@wardline/domain/reports/clientSchemas'
import {
    getCompletionPercent,
    sumCounts,
} from '@wardline/domain/reports/percentages'
import {
    fitsGrid,
    parseWallTime,
    type Range,
    splitIntoDays,
} from '@wardline/domain/reports/range'
import { roundResult } from '@wardline/domain/reports/schemas'
import { html, type Html } from '@wardline/domain/text/html'
import {
    NO_VALUE,
    type ReportLocale,
    RESULT_TONES,
    toPercentFigure,
} from './figures'
import { formatWallDate } from './formatRange'
import { renderGrids } from './gridPdf'
import { describeOccurrence, getHighlights, ROUND_TONES } from './highlights'
import { renderHighlights } from './highlightsPdf'
import {
    type Fact,
    getToneColor,
    type PhotoSources,
    renderFacts,
    renderPhotos,
    renderTable,
    renderUserText,
} from './pdfTemplate'

function getClientFigures(report: ClientReport, { t }: ReportLocale): Fact[] {
    const { rounds, visits, occurrences, emergencies } = report
    return [
        {
            label: t('reports.figures.completion'),
            ...toPercentFigure(getCompletionPercent(report)),
            detail: t('clientReport.roundsCompleted', {
                part: rounds.completed,
                count: sumCounts(rounds),
            }),
        },
        {
            label: t('reports.figures.verified'),
            value: t('clientReport.fraction', {
                part: visits.verified,
                whole: sumCounts(visits),
            }),
        },
        { label: t('reports.figures.occurrences'), value: occurrences.length },
        {
            label: t('reports.emergencies'),
            value: emergencies.length,
            tone: emergencies.length > 0 ? 'bad' : undefined,
        },
    ]
}

function renderDays(
    report: ClientReport,
    range: Range,
    { t, formats }: ReportLocale,
): Html | false {
    const rows = splitIntoDays(range).flatMap(({ from }, index) => {
        const tally = report.days[index]
        if (!tally || sumCounts(tally.rounds) === 0) return []
        const { rounds, visits } = tally
        const day = formatWallDate(parseWallTime(from), formats.locale, {
            weekday: 'short',
            day: 'numeric',
            month: 'short',
        })
        const bar = roundResult.options.map(
            (result) =>
                html`<i
                    style="flex: ${rounds[result]}; background: ${getToneColor(RESULT_TONES[result])}"
                ></i>`,
        )
        return html`<tr>
            <td class="whole">${day}</td>
            <td><div class="bar">${bar}</div></td>
            <td>
                ${t('clientReport.fraction', { part: rounds.completed, whole: sumCounts(rounds) })}
            </td>
            <td>${rounds.missed || NO_VALUE}</td>
            <td>
                ${t('clientReport.fraction', { part: visits.verified, whole: sumCounts(visits) })}
            </td>
        </tr>`
    })
    const headings = [
        t('clientReport.days.day'),
        t('reports.figures.completion'),
        t('clientReport.days.completed'),
        t('clientReport.days.missed'),
        t('reports.figures.verified'),
    ]
    return (
        rows.length > 0 &&
        renderTable(t('clientReport.days.title'), headings, rows)
    )
}

function formatLapses(
    { visits, lapses }: ClientRound,
    t: ReportLocale['t'],
): string {
    const named = visits.map(({ name, status, skipReason }) =>
        [
            `${name}:`,
            t(`common.visits.${status}`),
            skipReason && t('alerts.details.quoted', { text: skipReason }),
        ]
            .filter(Boolean)
            .join(' '),
    )
    if (named.length > 0 && lapses > named.length)
        named.push(t('clientReport.more', { count: lapses - named.length }))
    return named.join(' · ')
}

function renderLapses(
    { listedRounds }: ClientReport,
    { t, formats }: ReportLocale,
): Html | false {
    const rows = listedRounds.map((round) => {
        const result = t(`common.roundStatuses.${round.status}`)
        return html`<tr>
            <td class="whole">
                ${formats.datedMoment(round.scheduledStart, round.clock)}
            </td>
            <td>${renderUserText(round.name)}</td>
            <td
                class="whole"
                style="color: ${getToneColor(ROUND_TONES[round.status])}"
            >
                <b>${result}</b>
            </td>
            <td style="width: 45%">
                ${renderUserText(formatLapses(round, t))}
            </td>
        </tr>`
    })
    const headings = (
        ['planned', 'round', 'result', 'checkpoints'] as const
    ).map((column) => t(`reports.columns.${column}`))
    return (
        rows.length > 0 && renderTable(t('clientReport.lapses'), headings, rows)
    )
}

function renderOccurrencePhotos(
    { occurrences }: ClientReport,
    sources: PhotoSources,
    reportLocale: ReportLocale,
): Html | false {
    const { t, formats } = reportLocale
    const cards = occurrences
        .filter(({ photoIds }) => photoIds.length > 0)
        .map(
            (occurrence) =>
                html`<div class="card gallery">
                    <p>
                        <b
                            >${describeOccurrence(occurrence, reportLocale).title}</b
                        >
                        ·
                        ${formats.datedMoment(occurrence.at, occurrence.clock)}
                    </p>
                    ${renderPhotos(
                        occurrence.photoIds.map((photoId) => ({ photoId })),
                        sources,
                    )}
                </div>`,
        )
    return (
        cards.length > 0 &&
        html`<h2>${t('clientReport.photos')}</h2>
            ${cards}`
    )
}

/** It is given only a `ClientReport`, which has no field for anything internal. */
export function renderClientReport(
    report: ClientReport,
    range: Range,
    photos: PhotoSources,
    reportLocale: ReportLocale,
): Html {
    const { t } = reportLocale
    const rounds = fitsGrid(range)
        ? renderGrids(report.listedRounds, reportLocale)
        : [
              renderDays(report, range, reportLocale),
              renderLapses(report, reportLocale),
          ]
    const notOver =
        report.notOver > 0 &&
        t('reports.chart.notOver', { count: report.notOver })
    return html`${renderFacts(getClientFigures(report, reportLocale), 'figures')}
        <p class="footnote">${t('clientReport.method')} ${notOver}</p>
        <h2>${t('clientReport.highlights.title')}</h2>
        ${renderHighlights(getHighlights(report, reportLocale))} ${rounds}
        ${renderOccurrencePhotos(report, photos, reportLocale)}`
}
