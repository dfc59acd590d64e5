import type { Alert, AlertDetails } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { AppText } from '../../../components/AppText'
import { SectionTitle } from '../../../components/SectionTitle'
import { isCritical } from '../../../stores/liveStore'

interface SiteInstructionsProps {
    readonly alert: Alert
    readonly details: AlertDetails | undefined
    readonly className?: string
}

/** Shown while someone may be in danger. */
export function SiteInstructions({
    alert,
    details,
    className = '',
}: SiteInstructionsProps): ReactNode {
    const { t } = useTranslation()
    if (!isCritical(alert) || alert.resolved || !details?.siteInstructions)
        return null
    return (
        <View className={`gap-1 ${className}`}>
            <SectionTitle>{t('alerts.details.instructions')}</SectionTitle>
            <AppText selectable>{details.siteInstructions}</AppText>
        </View>
    )
}
