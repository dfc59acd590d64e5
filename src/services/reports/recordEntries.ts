import type { Alert, ShownAlertType } from '@wardline/domain/alerts/schemas'
import type { Category, Severity } from '@wardline/domain/occurrences/schemas'
import type { RoundRecord } from '@wardline/domain/reports/schemas'
import type { Round, VisitStatus } from '@wardline/domain/rounds/schemas'
import {
    countVerified,
    hasEnded,
    isShared,
    type RoundDisplayStatus,
    roundDisplayStatus,
} from '@wardline/domain/rounds/status'
import type { Timing } from '@wardline/domain/time/capture'
import { MINUTE } from '@wardline/domain/time/units'
import {
    formatAlertSentence,
    formatSelfResolution,
} from '../../i18n/formatAlert'
import { formatCancelReason } from '../../i18n/formatCancellation'
import { formatPatrollerNames } from './columns'
import type { ReportLocale } from './figures'
import type { Fact, Picture } from './pdfTemplate'

const LATE_AFTER = 2 * MINUTE

export type RecordEntryKind =
    | { readonly displayStatus: RoundDisplayStatus }
    | { readonly visit: VisitStatus | 'failed' }
    | { readonly category: Category; readonly severity: Severity }
    | { readonly alert: ShownAlertType }
    | { readonly message: true }
    | { readonly pause: true }

/** One entry on a round's timeline, formatted for the screen and the PDF alike. */
export interface RecordEntry {
    readonly key: string
    readonly at: number
    readonly kind: RecordEntryKind
    readonly title: string
    readonly details?: string
    /** What someone wrote. */
    readonly quote?: string | null
    /** A late sync, or a time that could not be verified. */
    readonly caution?: string
    readonly pictures?: readonly Picture[]
}

function joinParts(...parts: (string | false | null | undefined)[]): string {
    return parts.filter(Boolean).join(' · ')
}

function getTiming(
    { id, at, receivedAt, timeUnverified }: Timing & { id: string },
    { clock }: Round,
    { t, formats }: ReportLocale,
): Pick<RecordEntry, 'key' | 'at' | 'caution'> {
    const late =
        receivedAt - at > LATE_AFTER &&
        t('reports.record.receivedLate', {
            moment: formats.dayAndTime(receivedAt, clock),
        })
    return {
        key: id,
        at,
        caution: joinParts(late, timeUnverified && t('common.timeUnverified')),
    }
}

function getAttemptEntries(
    { round, attempts }: RoundRecord,
    reportLocale: ReportLocale,
): RecordEntry[] {
    const { t, formats } = reportLocale
    return attempts.map(
        ({
            outcome,
            checkpointName: name,
            checkpointId,
            shortfalls,
            distanceM,
            position,
            tagUid,
            photoId,
            by,
            ...attempt
        }) => {
            const accuracy =
                typeof position?.accuracyM === 'number'
                    ? ` (±${formats.distance(position.accuracyM)})`
                    : ''
            const reference = round.visits.find(
                ({ checkpoint }) => checkpoint.id === checkpointId,
            )?.checkpoint.refPhotoId
            const beside = reference
                ? [{ photoId: reference, caption: t('patrol.visit.reference') }]
                : []
            return {
                ...getTiming(attempt, round, reportLocale),
                kind: { visit: outcome },
                title: t(`reports.record.outcomes.${outcome}`, { name }),
                details: joinParts(
                    ...shortfalls.map((shortfall) =>
                        t(`reports.record.shortfalls.${shortfall}`),
                    ),
                    distanceM !== null &&
                        t('reports.record.distance', {
                            distance: formats.distance(distanceM),
                        }) + accuracy,
                    tagUid && t('reports.record.tag', { uid: tagUid }),
                    (isShared(round) || by.id !== round.patroller?.id) &&
                        t('reports.record.by', by),
                ),
                quote: attempt.skipReason,
                pictures: photoId
                    ? [...beside, { photoId, caption: t('patrol.visit.taken') }]
                    : [],
            }
        },
    )
}

function getWrittenEntries(
    { round, messages }: RoundRecord,
    reportLocale: ReportLocale,
): RecordEntry[] {
    const { t } = reportLocale
    return [
        ...round.occurrences.map((occurrence) => ({
            ...getTiming(occurrence, round, reportLocale),
            kind: {
                category: occurrence.category,
                severity: occurrence.severity,
            },
            title: joinParts(
                t(`common.categories.${occurrence.category}`),
                t(`common.severities.${occurrence.severity}`),
            ),
            details: joinParts(
                occurrence.nearCheckpoint,
                t('reports.record.by', occurrence.by),
                occurrence.editedAt !== null && t('reports.record.edited'),
            ),
            quote: occurrence.description,
            pictures: occurrence.photoIds.map((photoId) => ({ photoId })),
        })),
        ...messages.map((message) => ({
            ...getTiming(message, round, reportLocale),
            kind: { message: true } as const,
            title: t('reports.record.message', message.sender),
            details: joinParts(
                message.editedAt !== null && t('reports.record.edited'),
            ),
            quote: message.body,
            pictures: message.photoId ? [{ photoId: message.photoId }] : [],
        })),
    ]
}

function toAlertEntry(alert: Alert, { t, formats }: ReportLocale): RecordEntry {
    const { acknowledged, resolved, clock, facts } = alert
    return {
        key: alert.id,
        at: alert.raisedAt,
        kind: { alert: facts.type },
        title: t('reports.record.alert', {
            type: t(`common.alertTypes.${facts.type}`),
        }),
        details: [
            formatAlertSentence(t, alert),
            joinParts(
                acknowledged &&
                    t('reports.record.acknowledged', {
                        name: acknowledged.by.name,
                        time: formats.time(acknowledged.at, clock),
                    }),
                resolved &&
                    t('reports.record.resolved', {
                        time: formats.time(resolved.at, clock),
                    }),
            ),
            formatSelfResolution(t, alert),
        ]
            .filter(Boolean)
            .join(' '),
        quote: resolved?.note,
    }
}

function getPauseEntries(
    { round, pauses }: RoundRecord,
    { t, formats }: ReportLocale,
): RecordEntry[] {
    return pauses.map(({ since, until, helpedName, askedByName }, index) => ({
        key: `pause ${index}`,
        at: since,
        kind: { pause: true },
        title: t('help.record.paused', { name: helpedName }),
        details: joinParts(
            t('help.record.sentBy', { name: askedByName }),
            until !== null &&
                t('help.record.until', {
                    time: formats.time(until, round.clock),
                }),
        ),
    }))
}

function toEndEntry(round: Round, { t, formats }: ReportLocale): RecordEntry {
    const displayStatus = roundDisplayStatus(round)
    const missed = round.visits.filter(({ status }) => status === 'missed')
    return {
        key: 'end',
        at: round.endedAt ?? round.windowEnd,
        kind: { displayStatus },
        title: t(`common.roundStatuses.${displayStatus}`),
        details: joinParts(
            ...missed.map(({ checkpoint: { name } }) =>
                t('reports.record.outcomes.missed', { name }),
            ),
        ),
        caution: joinParts(
            round.syncedLateAt !== null &&
                t('reports.record.receivedLate', {
                    moment: formats.dayAndTime(round.syncedLateAt, round.clock),
                }),
        ),
    }
}

/** What the desk decided about the round before it was walked. */
function getScheduleEntries(
    { cancellation, extra, scheduledStart }: Round,
    { t }: ReportLocale,
): RecordEntry[] {
    const entries: RecordEntry[] = []
    if (extra)
        entries.push({
            key: 'extra',
            at: scheduledStart,
            kind: { displayStatus: 'scheduled' },
            title: t('schedule.extra.label'),
            details: t('schedule.extra.askedBy', extra.by),
            quote: extra.message || null,
        })
    if (cancellation)
        entries.push({
            key: 'cancellation',
            at: cancellation.at,
            kind: { displayStatus: 'cancelled' },
            title: t('common.roundStatuses.cancelled'),
            details: cancellation.by.name,
            quote: formatCancelReason(t, cancellation),
        })
    return entries
}

/** In the order in which they were captured. */
export function getRecordEntries(
    record: RoundRecord,
    reportLocale: ReportLocale,
): RecordEntry[] {
    const { round } = record
    const start: RecordEntry[] =
        round.startedAt === null
            ? []
            : [
                  {
                      key: 'start',
                      at: round.startedAt,
                      kind: { displayStatus: 'in_progress' },
                      title: reportLocale.t('reports.record.started'),
                      details: formatPatrollerNames(round),
                  },
              ]
    return [
        ...getScheduleEntries(round, reportLocale),
        ...start,
        ...getAttemptEntries(record, reportLocale),
        ...getWrittenEntries(record, reportLocale),
        ...getPauseEntries(record, reportLocale),
        ...(hasEnded(round) ? [toEndEntry(round, reportLocale)] : []),
        ...record.alerts.map((alert) => toAlertEntry(alert, reportLocale)),
    ].sort((one, other) => one.at - other.at)
}

export function getRoundFigures(
    { progress, startedAt, endedAt, distanceM }: Round,
    { t, formats }: ReportLocale,
): Fact[] {
    const verified = countVerified({ progress })
    return [
        {
            label: t('reports.record.verified'),
            value: `${verified}/${progress.length}`,
            tone: verified === progress.length ? 'good' : undefined,
        },
        {
            label: t('reports.record.duration'),
            value:
                startedAt === null || endedAt === null
                    ? '–'
                    : formats.span(endedAt - startedAt),
        },
        {
            label: t('reports.record.walked'),
            value: formats.distance(distanceM),
        },
    ]
}
