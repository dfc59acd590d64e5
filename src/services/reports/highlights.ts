import type { Category, Severity } from '@wardline/domain/occurrences/schemas'
import type {
    ClientEmergency,
    ClientOccurrence,
    ClientReport,
    ClientRound,
} from '@wardline/domain/reports/clientSchemas'
import { sumCounts } from '@wardline/domain/reports/percentages'
import { MINUTE } from '@wardline/domain/time/units'
import { joinParts } from '../../i18n/joinParts'
import type { Tone } from '../../theme/tokens'
import type { ReportLocale } from './figures'

const MAX_NAMED_ROUNDS = 6

const SEVERITY_TONES: Record<Severity, Tone> = {
    high: 'bad',
    medium: 'warn',
    low: 'primary',
}

export const ROUND_TONES: Record<ClientRound['status'], Tone> = {
    in_progress: 'primary',
    completed: 'good',
    completed_with_skips: 'warn',
    incomplete: 'warn',
    missed: 'bad',
    cancelled: 'neutral',
}

/** One thing that a client should know. */
export interface Highlight {
    readonly icon: Category | 'emergency' | 'round' | 'quiet'
    readonly tone: Tone
    readonly title: string
    readonly detail?: string
    /** What the patroller wrote. */
    readonly quote?: string
    readonly badge?: string
}

function formatNear(
    what: string,
    checkpoint: string | null,
    t: ReportLocale['t'],
): string {
    return checkpoint === null
        ? what
        : t('clientReport.highlights.near', { what, checkpoint })
}

export function describeEmergency(
    {
        at,
        clock,
        near,
        pressed,
        receivedAt,
        answeredAt,
        helpArrivedAt,
        closedAt,
    }: ClientEmergency,
    { t, formats }: ReportLocale,
): Highlight {
    const when = (later: number): { time: string } => ({
        time: formats.moment(later, clock, at),
    })
    return {
        icon: 'emergency',
        tone: 'bad',
        title: formatNear(
            t(`clientReport.highlights.${pressed ? 'pressed' : 'raised'}`),
            near,
            t,
        ),
        detail: joinParts(
            formats.datedMoment(at, clock),
            receivedAt - at >= MINUTE &&
                t('clientReport.highlights.received', when(receivedAt)),
            answeredAt !== null &&
                t('clientReport.highlights.answered', {
                    span: formats.exactSpan(answeredAt - receivedAt),
                }),
            helpArrivedAt !== null &&
                t('clientReport.highlights.helpArrived', when(helpArrivedAt)),
            closedAt === null
                ? t('clientReport.highlights.open')
                : t('clientReport.highlights.closed', when(closedAt)),
        ),
        badge: t('common.alertTypes.emergency'),
    }
}

export function describeOccurrence(
    {
        at,
        clock,
        near,
        category,
        severity,
        description,
        photoIds,
    }: ClientOccurrence,
    { t, formats }: ReportLocale,
): Highlight {
    const count = photoIds.length
    return {
        icon: category,
        tone: SEVERITY_TONES[severity],
        title: formatNear(
            category === 'other'
                ? t('clientReport.highlights.occurrence')
                : t(`common.categories.${category}`),
            near,
            t,
        ),
        detail: joinParts(
            formats.datedMoment(at, clock),
            count > 0 && t('clientReport.highlights.photos', { count }),
        ),
        quote: description,
        badge: t(`common.severities.${severity}`),
    }
}

/** However many rounds went this way, they are one item. */
function describeRounds(
    { listedRounds }: ClientReport,
    status: Exclude<ClientRound['status'], 'completed' | 'in_progress'>,
    { t, formats }: ReportLocale,
): Highlight[] {
    const rounds = listedRounds.filter((round) => round.status === status)
    if (rounds.length === 0) return []
    const times = rounds
        .slice(0, MAX_NAMED_ROUNDS)
        .map(({ scheduledStart, clock }) =>
            formats.datedMoment(scheduledStart, clock),
        )
    if (rounds.length > times.length)
        times.push(
            t('clientReport.more', { count: rounds.length - times.length }),
        )
    return [
        {
            icon: 'round',
            tone: ROUND_TONES[status],
            title: t(`clientReport.highlights.${status}`, {
                count: rounds.length,
            }),
            detail: times.join(' · '),
        },
    ]
}

/** The most serious first. */
export function getHighlights(
    report: ClientReport,
    reportLocale: ReportLocale,
): Highlight[] {
    const { t } = reportLocale
    const occurrences = (level: Severity): Highlight[] =>
        report.occurrences
            .filter(({ severity }) => severity === level)
            .map((occurrence) => describeOccurrence(occurrence, reportLocale))
    const highlights = [
        report.emergencies.map((emergency) =>
            describeEmergency(emergency, reportLocale),
        ),
        occurrences('high'),
        describeRounds(report, 'missed', reportLocale),
        describeRounds(report, 'incomplete', reportLocale),
        occurrences('medium'),
        describeRounds(report, 'completed_with_skips', reportLocale),
        occurrences('low'),
        describeRounds(report, 'cancelled', reportLocale),
    ].flat()
    if (highlights.length > 0) return highlights
    return [
        sumCounts(report.rounds) === 0
            ? {
                  icon: 'round',
                  tone: 'neutral',
                  title: t('clientReport.highlights.noRounds'),
              }
            : {
                  icon: 'quiet',
                  tone: 'good',
                  title: t('clientReport.highlights.quiet'),
                  detail: t('clientReport.highlights.quietDetail'),
              },
    ]
}
