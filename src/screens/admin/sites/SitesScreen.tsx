import { sitesApi } from '@wardline/domain/sites/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { IconDisc } from '../../../components/IconDisc'
import { AppText } from '../../../components/AppText'
import { useApiQuery } from '../../../context/useApiQuery'
import { ListDetailView } from '../shared/ListDetailView'
import { SiteDetail } from './SiteDetail'

interface SitesScreenProps {
    readonly siteId?: string
}

export function SitesScreen({ siteId }: SitesScreenProps): ReactNode {
    const { t } = useTranslation()
    const { data, error, refetch } = useApiQuery(sitesApi.overview)
    return (
        <ListDetailView
            kind="sites"
            icon="office-building-outline"
            from={{ data: data?.sites, error, refetch }}
            openedId={siteId}
            getSearchText={({ name, address }) => `${name} ${address}`}
            renderDetail={(site, onDeleted) => (
                <SiteDetail site={site} onDeleted={onDeleted} />
            )}
            renderCard={({ name, address, checkpointCount: count }) => (
                <View className="flex-row items-center gap-3">
                    <IconDisc
                        icon="office-building-outline"
                        tone="primary"
                        size={44}
                    />
                    <View className="flex-1">
                        <AppText variant="titleMedium" numberOfLines={2}>
                            {name}
                        </AppText>
                        {address ? (
                            <AppText tone="neutral" numberOfLines={1}>
                                {address}
                            </AppText>
                        ) : null}
                        <AppText
                            variant="bodySmall"
                            tone={count > 0 ? 'neutral' : 'warn'}
                        >
                            {t('admin.checkpointCount', { count })}
                        </AppText>
                    </View>
                </View>
            )}
        />
    )
}
