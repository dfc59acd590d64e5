import { isAtCheckpoint, toPlace } from '@wardline/domain/alerts/place'
import type {
    RecordedAttempt,
    RoundRecord,
} from '@wardline/domain/reports/record'
import type { Round, Visit } from '@wardline/domain/rounds/schemas'
import { isShared } from '@wardline/domain/rounds/status'
import type { MapMarker } from '../../components/map/scene'
import {
    type StatusStyle,
    VISIT_STATUS_STYLES,
} from '../../components/statusStyles'
import { joinParts } from '../../i18n/joinParts'
import {
    getTimingMarks,
    type RecordEntry,
    type RecordLocale,
} from './recordEntry'

/** To show an attempt from further away, the plan would shrink the site to a dot. */
const MAX_MARKED_DISTANCE_M = 2000

const OUTCOME_STYLES: Record<RecordedAttempt['outcome'], StatusStyle> = {
    ...VISIT_STATUS_STYLES,
    failed: { icon: 'close', tone: 'bad' },
}

/** There is none for an attempt that was made with an older copy of the round. */
function findVisit(
    { visits }: Round,
    { checkpointId }: RecordedAttempt,
): Visit | undefined {
    return visits.find(({ checkpoint }) => checkpoint.id === checkpointId)
}

function isBeyondPlan({ distanceM }: RecordedAttempt): boolean {
    return (distanceM ?? 0) > MAX_MARKED_DISTANCE_M
}

function formatTitle(
    { t }: RecordLocale,
    { outcome, checkpointName: name }: RecordedAttempt,
): string {
    return t(`reports.record.outcomes.${outcome}`, { name })
}

function formatWhere(
    { t, formats }: RecordLocale,
    attempt: RecordedAttempt,
    visit: Visit | undefined,
): string | null {
    const { position, distanceM, outcome } = attempt
    if (!position || distanceM === null) return null
    const distance = formats.distance(distanceM)
    const place = visit && toPlace(visit.checkpoint, position)
    const relative =
        place && !isAtCheckpoint(place)
            ? t('reports.record.placed', {
                  distance,
                  direction: t(`alerts.directions.${place.direction}`),
              })
            : t('reports.record.distance', { distance })
    const accuracy =
        position.accuracyM === null
            ? ''
            : ` (±${formats.distance(position.accuracyM)})`
    if (outcome === 'verified') return relative + accuracy
    return joinParts(
        relative + accuracy,
        formats.coordinates(position),
        isBeyondPlan(attempt) && t('reports.record.beyondPlan'),
    )
}

export function getAttemptEntries(
    locale: RecordLocale,
    { round, attempts }: RoundRecord,
): RecordEntry[] {
    const { t } = locale
    return attempts.map((attempt) => {
        const { id, at, outcome, shortfalls, tagUid, photoId, by } = attempt
        const visit = findVisit(round, attempt)
        const reference = visit?.checkpoint.refPhotoId
        const beside = reference
            ? [{ photoId: reference, caption: t('patrol.visit.reference') }]
            : []
        const methods = attempt.methods
            .map((method) => t(`common.methods.${method}`).toLowerCase())
            .join(', ')
        return {
            ...OUTCOME_STYLES[outcome],
            key: id,
            at,
            title: formatTitle(locale, attempt),
            details: joinParts(
                outcome === 'verified' &&
                    t('reports.record.provedBy', { methods }),
                ...shortfalls.map((shortfall) =>
                    t(`reports.record.shortfalls.${shortfall}`),
                ),
                formatWhere(locale, attempt, visit),
                tagUid && t('reports.record.tag', { uid: tagUid }),
                (isShared(round) || by.id !== round.patroller?.id) &&
                    t('reports.record.by', by),
            ),
            quote: attempt.skipReason,
            marks: getTimingMarks(locale, attempt),
            pictures: photoId
                ? [...beside, { photoId, caption: t('patrol.visit.taken') }]
                : [],
        }
    })
}

/** Where each failed attempt and skip was made. */
export function getAttemptMarkers(
    locale: RecordLocale,
    { round, attempts }: RoundRecord,
): MapMarker[] {
    const { t, formats, moment } = locale
    return attempts.flatMap((attempt) => {
        const { id, at, outcome, position } = attempt
        if (outcome === 'verified' || !position || isBeyondPlan(attempt))
            return []
        return {
            id,
            kind: 'attempt',
            hollow: true,
            point: position,
            tone: OUTCOME_STYLES[outcome].tone,
            text: String(findVisit(round, attempt)?.seq ?? '?'),
            label: t(`reports.record.markers.${outcome}`, {
                time: formats.time(at, round.clock),
            }),
            accessibilityLabel: `${formatTitle(locale, attempt)}, ${moment(at)}`,
        }
    })
}
