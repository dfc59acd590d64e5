import { alertsApi, type InboxFilter } from '@wardline/domain/alerts/api'
import { alertStatus, alertType } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ALERT_STATUS_STYLES } from '../../../components/statusStyles'
import { countOrDash, FigureCard } from '../../../components/FigureCard'
import { FilterMenu } from '../../../components/forms/FilterMenu'
import { useIsStale } from '../../../context/live/useIsStale'
import { useApiQuery } from '../../../context/useApiQuery'
import { SiteFilter } from '../../../components/desk/SiteFilter'

interface InboxFiltersProps {
    readonly filter: InboxFilter
    readonly onChange: (filter: InboxFilter) => void
}

/** The organisation's counts, each of which filters by its status, and the filters themselves. */
export function InboxFilters({
    filter,
    onChange,
}: InboxFiltersProps): ReactNode {
    const { t } = useTranslation()
    const query = useApiQuery(alertsApi.counts)
    const isStale = useIsStale(query)
    const counts = query.data
    return (
        <>
            <FigureCard
                figures={alertStatus.options.map((status) => ({
                    label: t(`alerts.inbox.counts.${status}`),
                    value: countOrDash(counts?.[status], isStale),
                    tone: counts?.[status]
                        ? ALERT_STATUS_STYLES[status].tone
                        : undefined,
                    onPress: () => {
                        onChange({ ...filter, status })
                    },
                }))}
            />
            <View className="flex-row flex-wrap gap-2">
                <FilterMenu
                    icon="list-status"
                    title={t('alerts.inbox.status')}
                    allLabel={t('alerts.inbox.allStatuses')}
                    choices={[
                        {
                            value: 'unresolved',
                            label: t('alerts.inbox.unresolved'),
                        },
                        ...alertStatus.options.map((value) => ({
                            value,
                            label: t(`common.alertStatuses.${value}`),
                        })),
                    ]}
                    value={filter.status}
                    onChange={(status) => {
                        onChange({ ...filter, status })
                    }}
                />
                <FilterMenu
                    icon="filter-variant"
                    title={t('alerts.inbox.type')}
                    allLabel={t('alerts.inbox.allTypes')}
                    choices={alertType.options.map((value) => ({
                        value,
                        label: t(`common.alertTypes.${value}`),
                    }))}
                    value={filter.type}
                    onChange={(type) => {
                        onChange({ ...filter, type })
                    }}
                />
                <SiteFilter />
            </View>
        </>
    )
}
