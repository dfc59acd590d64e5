import type { InboxFilter } from '@wardline/domain/alerts/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { useStore } from 'zustand'
import { ActionButton } from '../../../components/ActionButton'
import { Placard } from '../../../components/Placard'
import { useChosenSite } from '../../../context/live/useBoard'
import { useServices } from '../../../context/ServicesContext'

interface NoAlertsProps {
    readonly filter: InboxFilter
    readonly onChange: (filter: InboxFilter) => void
}

/** It says that nothing is waiting only where nothing could be hidden. */
export function NoAlerts({
    filter: { type, status },
    onChange,
}: NoAlertsProps): ReactNode {
    const { t } = useTranslation()
    const { focus, updates } = useServices()
    const siteId = useChosenSite()
    const isOutdated = useStore(updates, ({ outdated }) => outdated)

    if (siteId || type || (status && status !== 'unresolved')) {
        return (
            <Placard
                icon="filter-off-outline"
                tone="neutral"
                title={t('alerts.inbox.noMatchTitle')}
                hint={t('alerts.inbox.noMatchHint')}
            >
                <ActionButton
                    kind="tonal"
                    label={t('alerts.inbox.clearFilters')}
                    onPress={() => {
                        focus.store.setState({ siteId: undefined })
                        onChange({})
                    }}
                />
            </Placard>
        )
    }
    if (isOutdated) {
        return (
            <Placard
                icon="help"
                tone="neutral"
                title={t('desk.unsure')}
                hint={t('update.outdated')}
            />
        )
    }
    return (
        <Placard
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
        </Placard>
    )
}
