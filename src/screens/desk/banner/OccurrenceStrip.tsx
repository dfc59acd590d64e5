import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { formatRevision } from '../../../i18n/formatRevision'
import { formatPatrollerAndSite } from '../../alerts/AlertRow'
import { useOpenAlert } from './useOpenAlert'
import { WarningStrip } from './WarningStrip'

interface OccurrenceStripProps {
    readonly alert: Alert
    /** How many more are unacknowledged. */
    readonly others: number
}

/** A high occurrence that nobody has acknowledged. */
export function OccurrenceStrip({
    alert,
    others,
}: OccurrenceStripProps): ReactNode {
    const { t } = useTranslation()
    const openAlert = useOpenAlert()
    const latest = alert.revisedOccurrence ?? alert.facts
    const description =
        'description' in latest &&
        t('alerts.details.quoted', {
            text: latest.description.replace(/\s+/g, ' '),
        })
    return (
        <View role="region" aria-label={t('serious.strip.region')}>
            <WarningStrip
                icon="alert-outline"
                tone="warn"
                text={t('serious.strip.headline', {
                    count: others + 1,
                    who: formatPatrollerAndSite(alert),
                })}
                detail={[formatRevision(t, alert), description]
                    .filter(Boolean)
                    .join(' · ')}
                detailLines={1}
                actionLabel={t('serious.strip.view')}
                onAction={() => {
                    openAlert(alert.id)
                }}
            />
        </View>
    )
}
