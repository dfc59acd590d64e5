import type { Alert } from '@wardline/domain/alerts/schemas'
import { formatUid } from '@wardline/domain/sites/tagUid'
import type { Round, Visit, VisitStatus } from '@wardline/domain/rounds/schemas'
import { MINUTE } from '@wardline/domain/time/units'
import type { TFunction } from 'i18next'
import type { Formats } from './formats'
import type { alerts } from './locales/en/alerts'

type Fact = readonly [
    label: keyof typeof alerts.evidence.facts,
    value: string | null | undefined,
]

const getName = ({ checkpoint }: Visit): string => checkpoint.name
const getSkipReason = ({ attempt }: Visit): string => attempt?.skipReason ?? ''

function listVisits(
    round: Round | undefined,
    status: VisitStatus,
    describe: (visit: Visit) => string,
): string {
    const visits = round?.visits.filter((visit) => visit.status === status)
    return [...new Set(visits?.map(describe))].join(', ')
}

function getFacts(
    t: TFunction,
    { time, dayAndTime, span }: Formats,
    { facts, clock, raisedAt, revisedOccurrence }: Alert,
    round: Round | undefined,
): Fact[] {
    if ('unreadable' in facts) return []
    switch (facts.type) {
        case 'emergency':
            return []
        case 'late_checkpoint':
            return [
                ['checkpoint', facts.checkpointName],
                ['gapBegan', dayAndTime(facts.since, clock)],
                ['gapAllowed', span(facts.maxGapMin * MINUTE)],
            ]
        case 'missed_round':
            return [
                [
                    'window',
                    `${dayAndTime(facts.scheduledStart, clock)}–${time(facts.windowEnd, clock)}`,
                ],
                ['assigned', facts.assigneeNames.join(', ')],
            ]
        case 'high_occurrence': {
            const { category, severity, description } =
                revisedOccurrence ?? facts
            return [
                ['category', t(`common.categories.${category}`)],
                ['severity', t(`common.severities.${severity}`)],
                [
                    'editedTo',
                    description === facts.description ? null : description,
                ],
            ]
        }
        case 'nfc_mismatch':
            return [
                ['checkpoint', facts.checkpointName],
                [
                    'expectedTag',
                    facts.expectedUid && formatUid(facts.expectedUid),
                ],
                ['readTag', formatUid(facts.readUid)],
                [
                    'tagOwner',
                    facts.tagBelongsTo ?? t('alerts.evidence.noCheckpoint'),
                ],
            ]
        case 'incomplete_round':
            return [['missed', listVisits(round, 'missed', getName)]]
        case 'mostly_skipped':
            return [
                ['skipped', listVisits(round, 'skipped', getName)],
                ['skipReasons', listVisits(round, 'skipped', getSkipReason)],
            ]
        case 'mocked_position':
            return [['firstMocked', dayAndTime(raisedAt, clock)]]
        case 'lost_contact':
            return [['lastContact', dayAndTime(facts.lastContactAt, clock)]]
    }
}

/** Those first reported, and any that came later. Once the alert is resolved, only the round has the latter. */
export function listEvidencePhotos(
    { facts, revisedOccurrence }: Alert,
    round: Round | undefined,
): string[] {
    if (!('photoIds' in facts)) return []
    const current = round?.occurrences.find(
        ({ id }) => id === facts.occurrenceId,
    )
    const versions = [facts, revisedOccurrence, current]
    return [...new Set(versions.flatMap((version) => version?.photoIds ?? []))]
}

/** The round of an alert and the facts that raised it, as far as they are known. */
export function formatEvidence(
    t: TFunction,
    formats: Formats,
    alert: Alert,
    round: Round | undefined,
): { label: string; value: string }[] {
    const facts: Fact[] = [
        ['round', alert.round?.name],
        ...getFacts(t, formats, alert, round),
    ]
    return facts.flatMap(([label, value]) =>
        value ? { label: t(`alerts.evidence.facts.${label}`), value } : [],
    )
}
