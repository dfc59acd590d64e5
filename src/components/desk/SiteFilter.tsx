import { sitesApi } from '@wardline/domain/sites/api'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { FilterMenu } from '../forms/FilterMenu'
import { useChosenSite } from '../../context/live/useBoard'
import { useServices } from '../../context/ServicesContext'
import { useApiQuery } from '../../context/useApiQuery'

/** Narrows the desk, the inbox and the rounds together. With one site there is nothing to choose. */
export function SiteFilter(): ReactNode {
    const { t } = useTranslation()
    const { selection } = useServices()
    const chosen = useChosenSite()
    const sites = useApiQuery(sitesApi.list).data?.sites
    const wasDeleted =
        chosen !== undefined && sites?.every(({ id }) => id !== chosen)

    useEffect(() => {
        if (wasDeleted) selection.store.setState({ siteId: undefined })
    }, [selection, wasDeleted])

    if (!sites || (sites.length < 2 && !chosen)) return null
    return (
        <View className="max-w-full flex-row">
            <FilterMenu
                icon="office-building-outline"
                title={t('desk.site')}
                allLabel={t('desk.allSites')}
                choices={sites.map(({ id, name }) => ({
                    value: id,
                    label: name,
                }))}
                value={chosen}
                onChange={(siteId) => {
                    selection.store.setState({ siteId })
                }}
            />
        </View>
    )
}
