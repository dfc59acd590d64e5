import type { InboxFilter } from '@wardline/domain/alerts/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ActionButton } from '../../../components/ActionButton'
import { StatusMessage } from '../../../components/StatusMessage'
import { useChosenSite } from '../../../context/live/useBoard'
import { useServices } from '../../../context/ServicesContext'

interface NoAlertsProps {
    readonly filter: InboxFilter
    readonly onChange: (filter: InboxFilter) => void
}

/** Shows "all clear" only when no filter or outdated build could be hiding an alert. */
export function NoAlerts({
    filter: { type, status },
    onChange,
}: NoAlertsProps): ReactNode {
    const { t } = useTranslation()
    const { selection, updates } = useServices()
    const siteId = useChosenSite()
    const isOutdated = useStore(updates, ({ outdated }) => outdated)

    if (siteId || type || (status && status !== 'unresolved')) {
        return (
            <StatusMessage
                icon="filter-off-outline"
                tone="neutral"
                title={t('alerts.inbox.noMatchTitle')}
                hint={t('alerts.inbox.noMatchHint')}
            >
                <ActionButton
                    kind="tonal"
                    label={t('alerts.inbox.clearFilters')}
                    onPress={() => {
                        selection.store.setState({ siteId: undefined })
                        onChange({})
                    }}
                />
            </StatusMessage>
        )
    }
    if (isOutdated) {
        return (
            <StatusMessage
                icon="help"
                tone="neutral"
                title={t('desk.noAlertsKnown')}
                hint={t('update.outdated')}
            />
        )
    }
    return (
        <StatusMessage
            icon="bell-check-outline"
            tone="good"
            title={t('alerts.inbox.clearTitle')}
            hint={t('alerts.inbox.clearHint')}
        >
            {status && (
                <ActionButton
                    kind="tonal"
                    label={t('alerts.inbox.seeHistory')}
                    onPress={() => {
                        onChange({ status: 'resolved' })
                    }}
                />
            )}
        </StatusMessage>
    )
}
