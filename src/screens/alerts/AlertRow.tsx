import type { Alert } from '@wardline/domain/alerts/schemas'
import type { TFunction } from 'i18next'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ALERT_EMBLEMS } from '../../components/emblems'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { Words } from '../../components/Words'
import { alertTitle } from '../../i18n/alertSentence'
import { Elapsed } from '../desk/Elapsed'

interface AlertRowProps {
    readonly alert: Alert
    readonly selected?: boolean
    readonly onOpen: (alertId: string) => void
}

export function whoAndWhere({ patroller, site }: Alert): string {
    return [patroller?.name, site?.name].filter(Boolean).join(' · ')
}

export function alertInOneLine(t: TFunction, alert: Alert): string {
    return [alertTitle(t, alert), whoAndWhere(alert)]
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
        t('alerts.file.takenBy', { name: alert.acknowledged.by.name })
    return (
        <ListRow
            leading={<IconDisc {...ALERT_EMBLEMS[alert.facts.type]} />}
            title={alertTitle(t, alert)}
            detail={[whoAndWhere(alert), owner].filter(Boolean).join('\n')}
            trailing={
                <Words variant="bodySmall" tone="neutral" figures>
                    <Elapsed since={alert.waitingSince} as="span" />
                </Words>
            }
            selected={selected}
            onPress={() => {
                onOpen(alert.id)
            }}
        />
    )
}
