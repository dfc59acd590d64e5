import type { RoundRecord } from '@wardline/domain/reports/record'
import type { Round } from '@wardline/domain/rounds/schemas'
import {
    countVerified,
    hasEnded,
    roundDisplayStatus,
} from '@wardline/domain/rounds/status'
import { ROUND_STATUS_STYLES } from '../../components/statusStyles'
import { formatCancelReason } from '../../i18n/formatCancellation'
import { formatPatrollerNames } from '../../i18n/formatPatrollerNames'
import { joinParts } from '../../i18n/joinParts'
import type { Fact } from '../../services/reports/pdfTemplate'
import { getAlertEntries } from './alertEntries'
import { getAttemptEntries } from './attemptEntries'
import { type RecordEntry, type RecordLocale, toLateMark } from './recordEntry'
import { getWrittenEntries } from './writtenEntries'

function getPauseEntries(
    { t, moment }: RecordLocale,
    { pauses }: RoundRecord,
): RecordEntry[] {
    return pauses.map(({ since, until, helpedName, askedByName }, index) => ({
        key: `pause ${index}`,
        at: since,
        icon: 'run-fast',
        tone: 'primary',
        title: t('help.record.paused', { name: helpedName }),
        details: joinParts(
            t('help.record.sentBy', { name: askedByName }),
            until !== null && t('help.record.until', { time: moment(until) }),
        ),
    }))
}

function getStartEntries({ t }: RecordLocale, round: Round): RecordEntry[] {
    if (round.startedAt === null) return []
    return [
        {
            ...ROUND_STATUS_STYLES.in_progress,
            key: 'start',
            at: round.startedAt,
            title: t('reports.record.started'),
            details: formatPatrollerNames(round),
        },
    ]
}

function getEndEntries(
    locale: RecordLocale,
    record: RoundRecord,
): RecordEntry[] {
    const { t, moment } = locale
    const { round, lastActivityAt } = record
    if (!hasEnded(round)) return []
    const displayStatus = roundDisplayStatus(round)
    const missed = round.visits.filter(({ status }) => status === 'missed')
    return [
        {
            ...ROUND_STATUS_STYLES[displayStatus],
            key: 'end',
            at: round.endedAt ?? round.windowEnd,
            title: t(`common.roundStatuses.${displayStatus}`),
            details: joinParts(
                ...missed.map(({ checkpoint: { name } }) =>
                    t('reports.record.outcomes.missed', { name }),
                ),
            ),
            notes:
                lastActivityAt === null
                    ? []
                    : [
                          t('reports.record.windowClosed', {
                              moment: moment(lastActivityAt),
                          }),
                      ],
            marks:
                round.syncedLateAt === null
                    ? []
                    : [toLateMark(locale, round.syncedLateAt)],
        },
    ]
}

/** What the desk decided about the round before it was walked. */
function getScheduleEntries(
    { t }: RecordLocale,
    { cancellation, extra, scheduledStart }: Round,
): RecordEntry[] {
    const entries: RecordEntry[] = []
    if (extra)
        entries.push({
            key: 'extra',
            at: scheduledStart,
            ...ROUND_STATUS_STYLES.scheduled,
            title: t('schedule.extra.label'),
            details: t('schedule.extra.askedBy', extra.by),
            quote: extra.message || null,
        })
    if (cancellation)
        entries.push({
            key: 'cancellation',
            at: cancellation.at,
            ...ROUND_STATUS_STYLES.cancelled,
            title: t('common.roundStatuses.cancelled'),
            details: cancellation.by.name,
            quote: formatCancelReason(t, cancellation),
        })
    return entries
}

/** In the order in which they were captured. */
export function getRecordEntries(
    locale: RecordLocale,
    record: RoundRecord,
): RecordEntry[] {
    return [
        ...getScheduleEntries(locale, record.round),
        ...getStartEntries(locale, record.round),
        ...getAttemptEntries(locale, record),
        ...getWrittenEntries(locale, record),
        ...getPauseEntries(locale, record),
        ...getEndEntries(locale, record),
        ...getAlertEntries(locale, record),
    ].sort((one, other) => one.at - other.at)
}

function getTimeFigure(
    { t, formats, moment }: RecordLocale,
    { round: { startedAt, endedAt }, lastActivityAt }: RoundRecord,
): Fact {
    if (lastActivityAt !== null)
        return {
            label: t('reports.record.lastActivity'),
            value: moment(lastActivityAt),
        }
    return {
        label: t('reports.record.duration'),
        value:
            startedAt === null || endedAt === null
                ? '–'
                : formats.span(endedAt - startedAt),
    }
}

export function getRoundFigures(
    locale: RecordLocale,
    record: RoundRecord,
): Fact[] {
    const { t, formats } = locale
    const { progress, distanceM } = record.round
    const verified = countVerified({ progress })
    return [
        {
            label: t('reports.record.verified'),
            value: `${verified}/${progress.length}`,
            tone: verified === progress.length ? 'good' : undefined,
        },
        getTimeFigure(locale, record),
        {
            label: t('reports.record.walked'),
            value: formats.distance(distanceM),
        },
    ]
}
