import type { Alert } from '@wardline/domain/alerts/schemas'
import { formatUid } from '@wardline/domain/sites/tagUid'
import type { Round, Visit, VisitStatus } from '@wardline/domain/rounds/schemas'
import { MINUTE } from '@wardline/domain/time/units'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { RoundCallList } from '../../../components/desk/RoundCallList'
import { Notice } from '../../../components/Notice'
import { Panel } from '../../../components/Panel'
import { StoredPhoto } from '../../../components/photos/StoredPhoto'
import { SectionTitle } from '../../../components/SectionTitle'
import { AppText } from '../../../components/AppText'
import { getPatrollerName } from '../../../i18n/formatAlert'
import { type Formats, useFormats } from '../../../i18n/formats'
import type { alerts } from '../../../i18n/locales/en/alerts'
import { useCall } from './useCall'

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
function listPhotos(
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

interface AlertEvidenceProps {
    readonly alert: Alert
    readonly round: Round | undefined
}

/** The facts that raised a routine alert. */
export function AlertEvidence({ alert, round }: AlertEvidenceProps): ReactNode {
    const { t } = useTranslation()
    const formats = useFormats()
    const call = useCall(alert)
    const facts: Fact[] = [
        ['round', alert.round?.name],
        ...getFacts(t, formats, alert, round),
    ]
    const photoIds = listPhotos(alert, round)
    const known = facts.filter(([, value]) => value)
    if (known.length === 0) return null

    return (
        <View className="gap-2">
            {alert.revisedOccurrence?.withdrawn && !alert.resolved && (
                <Notice
                    icon="undo-variant"
                    tone="warn"
                    text={t('serious.withdrawnHint', {
                        name: getPatrollerName(t, alert),
                    })}
                />
            )}
            <SectionTitle>{t('alerts.evidence.title')}</SectionTitle>
            <Panel className="gap-2 p-3">
                {known.map(([label, value]) => (
                    <View
                        key={label}
                        className="flex-row flex-wrap justify-between gap-x-3"
                    >
                        <AppText tone="neutral">
                            {t(`alerts.evidence.facts.${label}`)}
                        </AppText>
                        <AppText selectable style={{ flexShrink: 1 }}>
                            {value}
                        </AppText>
                    </View>
                ))}
                {photoIds.length > 0 && (
                    <View className="flex-row flex-wrap gap-2 pt-1">
                        {photoIds.map((photoId, index) => (
                            <StoredPhoto
                                key={photoId}
                                photoId={photoId}
                                copy="thumbnail"
                                label={t('alerts.evidence.photo', {
                                    number: index + 1,
                                })}
                                style={{ width: 92, height: 92 }}
                            />
                        ))}
                    </View>
                )}
            </Panel>
            {alert.facts.type === 'missed_round' && alert.round && (
                <RoundCallList roundId={alert.round.id} onCall={call} />
            )}
        </View>
    )
}
