import type { RowsFilter } from '@wardline/domain/reports/api'
import {
    splitIntoDays,
    parseWallTime,
    type Range,
} from '@wardline/domain/reports/range'
import type {
    AlertKind,
    ReportSummary,
    ReportTable,
    RoundResult,
} from '@wardline/domain/reports/schemas'
import {
    getCompletionPercent,
    sumCounts,
    getVerifiedPercent,
} from '@wardline/domain/reports/percentages'
import type { TFunction } from 'i18next'
import type { Formats } from '../../i18n/formats'
import type { Tone } from '../../theme/tokens'
import { formatWallDate } from './formatRange'

export const NO_VALUE = '–'
const MAX_DAILY_BARS = 62
const MAX_LABELS = 7

export const RESULT_TONES: Record<RoundResult, Tone> = {
    completed: 'good',
    incomplete: 'warn',
    missed: 'bad',
}

/** The language and formats of a report, on screen and in a PDF. */
export interface ReportLocale {
    readonly t: TFunction
    readonly formats: Formats
}

export type RowsRouteParams = Partial<RowsFilter> & {
    readonly table: ReportTable
}

export interface ReportFigure {
    readonly label: string
    readonly value: string | number
    readonly tone?: Tone
    readonly rows: RowsRouteParams
}

export function toPercentFigure(
    percent: number | null,
): Pick<ReportFigure, 'value' | 'tone'> {
    if (percent === null) return { value: NO_VALUE }
    const poor = percent >= 60 ? 'warn' : 'bad'
    return { value: `${percent}%`, tone: percent >= 85 ? 'good' : poor }
}

/** The report's figures, in the rows that they are shown in. */
export function getFigures(
    summary: ReportSummary,
    { t }: ReportLocale,
): Record<'results' | 'events', ReportFigure[]> {
    const { missed, skipped } = summary.visits
    return {
        results: [
            {
                label: t('reports.figures.completion'),
                ...toPercentFigure(getCompletionPercent(summary)),
                rows: { table: 'rounds' },
            },
            {
                label: t('reports.figures.verified'),
                ...toPercentFigure(getVerifiedPercent(summary)),
                rows: { table: 'visits', status: 'verified' },
            },
            {
                label: t('reports.figures.missed'),
                value: missed,
                tone: missed ? 'bad' : undefined,
                rows: { table: 'visits', status: 'missed' },
            },
        ],
        events: [
            {
                label: t('reports.figures.skipped'),
                value: skipped,
                tone: skipped ? 'warn' : undefined,
                rows: { table: 'visits', status: 'skipped' },
            },
            {
                label: t('reports.figures.occurrences'),
                value: summary.occurrences,
                rows: { table: 'occurrences' },
            },
            {
                label: t('reports.figures.alerts'),
                value: summary.alerts,
                rows: { table: 'alerts' },
            },
        ],
    }
}

/** Emergencies are timed apart, or a morning's routine alerts would hide how fast they were answered. */
export function getResponseFigures(
    summary: ReportSummary,
    kind: AlertKind,
    { t, formats }: ReportLocale,
): ReportFigure[] {
    const medians = summary[kind]
    return (['toAcknowledge', 'toResolve'] as const).map((step) => ({
        label: t(`reports.figures.${step}`),
        value:
            medians[step] === null
                ? NO_VALUE
                : formats.exactSpan(medians[step]),
        rows: { table: 'alerts', kind },
    }))
}

/** What the three results alone would hide. */
export function formatCaveats(
    { completedWithSkips, syncedLate, notOver, cancellations }: ReportSummary,
    t: TFunction,
): string {
    const caveats = [
        ['withSkips', completedWithSkips],
        ['syncedLate', syncedLate],
        ['notOver', notOver],
        ['cancelled', cancellations],
    ] as const
    return caveats
        .filter(([, count]) => count > 0)
        .map(([caveat, count]) => t(`reports.chart.${caveat}`, { count }))
        .join(' · ')
}

export function countRows({
    rounds,
    visits,
    occurrences,
    alerts,
    cancellations,
}: ReportSummary): Record<ReportTable, number> {
    return {
        rounds: sumCounts(rounds),
        visits: visits.missed + visits.skipped,
        occurrences,
        alerts,
        cancellations,
    }
}

export interface Bar {
    readonly range: Range
    /** Empty on the bars between labels. */
    readonly label: string
    readonly rounds: Record<RoundResult, number>
}

export interface Chart {
    readonly title: string
    readonly bars: Bar[]
    readonly tallest: number
}

export function buildChart(
    summary: ReportSummary,
    range: Range,
    { t, formats }: ReportLocale,
): Chart {
    const days = splitIntoDays(range)
    const daysPerBar = days.length > MAX_DAILY_BARS ? 7 : 1
    const starts = days.filter((_, day) => day % daysPerBar === 0)
    const labelEvery = Math.ceil(starts.length / MAX_LABELS)
    const labelled =
        days.length <= MAX_LABELS
            ? ({ weekday: 'short' } as const)
            : ({ day: 'numeric', month: 'short' } as const)

    const bars = starts.map(({ from }, bar) => {
        const tallies = summary.days.slice(
            bar * daysPerBar,
            (bar + 1) * daysPerBar,
        )
        const sum = (result: RoundResult): number =>
            tallies.reduce((total, tally) => total + tally[result], 0)
        return {
            range: { from, to: starts[bar + 1]?.from ?? range.to },
            label:
                bar % labelEvery === Math.floor(labelEvery / 2)
                    ? formatWallDate(
                          parseWallTime(from),
                          formats.locale,
                          labelled,
                      )
                    : '',
            rounds: {
                completed: sum('completed'),
                incomplete: sum('incomplete'),
                missed: sum('missed'),
            },
        }
    })
    return {
        title: t(
            daysPerBar === 1 ? 'reports.chart.byDay' : 'reports.chart.byWeek',
        ),
        bars,
        tallest: Math.max(1, ...bars.map(({ rounds }) => sumCounts(rounds))),
    }
}

export function isEmptyReport(summary: ReportSummary): boolean {
    return sumCounts(countRows(summary)) === 0
}
