import type { Occurrence } from '@wardline/domain/occurrences/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { useStore } from 'zustand'
import { DELIVERY_STYLES } from '../../../components/rounds/deliveryStyles'
import { StatusChip } from '../../../components/StatusChip'
import { useServices } from '../../../context/ServicesContext'
import type { Delivery } from '../../../services/patroller/outbox/writes'

interface OccurrenceDeliveryProps {
    readonly occurrence: Occurrence
    readonly delivery: Delivery
}

/** How far one's own occurrence has got. A high one's text goes ahead, so it says whether its alert is raised. */
export function OccurrenceDelivery({
    occurrence: { id, severity, photoIds },
    delivery,
}: OccurrenceDeliveryProps): ReactNode {
    const { t } = useTranslation()
    const isUnsent = useStore(
        useServices().seriousReports.store,
        ({ unsentIds }) => unsentIds.includes(id),
    )
    if (severity !== 'high' || delivery === 'refused')
        return (
            delivery !== 'sent' && (
                <View className="flex-row">
                    <StatusChip
                        {...DELIVERY_STYLES[delivery]}
                        label={t(`messages.delivery.${delivery}`)}
                    />
                </View>
            )
        )
    return (
        <View className="flex-row flex-wrap gap-2">
            <StatusChip
                icon={isUnsent ? 'clock-outline' : 'check'}
                tone={isUnsent ? 'bad' : 'good'}
                label={t(`serious.report.${isUnsent ? 'notRaised' : 'raised'}`)}
            />
            {!isUnsent && delivery === 'waiting' && photoIds.length > 0 && (
                <StatusChip
                    {...DELIVERY_STYLES.waiting}
                    label={t('serious.report.photosFollow')}
                />
            )}
        </View>
    )
}
