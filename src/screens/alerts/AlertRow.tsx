import type { Alert } from '@wardline/domain/alerts/schemas'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ALERT_TYPE_STYLES } from '../../components/statusStyles'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { AppText } from '../../components/AppText'
import { formatAlertTitle } from '../../i18n/formatAlert'
import { ElapsedTime } from '../../components/desk/ElapsedTime'
import { UnreachableLine } from '../deskWelfare/UnreachableLine'

interface AlertRowProps {
    readonly alert: Alert
    readonly selected?: boolean
    readonly onOpen: (alertId: string) => void
}

export function formatPatrollerAndSite({ patroller, site }: Alert): string {
    return [patroller?.name, site?.name].filter(Boolean).join(' · ')
}

export function formatAlertSummary(t: TFunction, alert: Alert): string {
    return [formatAlertTitle(t, alert), formatPatrollerAndSite(alert)]
        .filter(Boolean)
        .join(' · ')
}

/** An unresolved alert in brief. */
export function AlertRow({
    alert,
    selected,
    onOpen,
}: AlertRowProps): ReactNode {
    const { t } = useTranslation()
    const owner =
        alert.status === 'acknowledged' &&
        alert.acknowledged &&
        t('alerts.details.takenBy', { name: alert.acknowledged.by.name })
    return (
        <ListRow
            leading={<IconDisc {...ALERT_TYPE_STYLES[alert.facts.type]} />}
            title={formatAlertTitle(t, alert)}
            detail={
                <>
                    {[formatPatrollerAndSite(alert), owner]
                        .filter(Boolean)
                        .join('\n')}
                    {alert.facts.type === 'lost_contact' && (
                        <UnreachableLine patrollerId={alert.patroller?.id} />
                    )}
                </>
            }
            trailing={
                <AppText variant="bodySmall" tone="neutral" tabular>
                    <ElapsedTime since={alert.waitingSince} as="span" />
                </AppText>
            }
            selected={selected}
            onPress={() => {
                onOpen(alert.id)
            }}
        />
    )
}
