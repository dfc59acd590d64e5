import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Round } from '@wardline/domain/rounds/schemas'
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
import {
    formatEvidence,
    listEvidencePhotos,
} from '../../../i18n/formatEvidence'
import { useFormats } from '../../../i18n/formats'
import { useCall } from './useCall'

interface AlertEvidenceProps {
    readonly alert: Alert
    readonly round: Round | undefined
}

/** The facts that raised a routine alert. */
export function AlertEvidence({ alert, round }: AlertEvidenceProps): ReactNode {
    const { t } = useTranslation()
    const formats = useFormats()
    const call = useCall(alert)
    const photoIds = listEvidencePhotos(alert, round)
    const known = formatEvidence(t, formats, alert, round)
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
                {known.map(({ label, value }) => (
                    <View
                        key={label}
                        className="flex-row flex-wrap justify-between gap-x-3"
                    >
                        <AppText tone="neutral">{label}</AppText>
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
