import { sitesApi } from '@wardline/domain/sites/api'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { Icon } from '../../../components/Icon'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { QueryView } from '../../../components/QueryView'
import { matchesSearch } from '../../../components/matchesSearch'
import { StatusMessage } from '../../../components/StatusMessage'
import { Page } from '../../../components/shell/Page'
import { useApiQuery } from '../../../context/useApiQuery'
import {
    MIN_ITEMS_FOR_SEARCH,
    SearchField,
} from '../../../components/forms/SearchField'
import { TitledPanel } from '../shared/TitledPanel'
import { PlanEditor } from './PlanEditor'

interface NewPlanScreenProps {
    readonly siteId?: string
}

/** Asks for the site first, unless the address names it or there is only one. */
export function NewPlanScreen({ siteId }: NewPlanScreenProps): ReactNode {
    const { t } = useTranslation()
    const query = useApiQuery(sitesApi.overview)
    const [pickedId, setPickedId] = useState(siteId)
    const [search, setSearch] = useState('')
    const sites = query.data?.sites ?? []
    if (!pickedId && sites.length === 1) setPickedId(sites[0]?.id)
    if (pickedId) return <PlanEditor siteId={pickedId} />

    const choice = (
        <TitledPanel title={t('admin.plans.whichSite')}>
            {sites.length >= MIN_ITEMS_FOR_SEARCH && (
                <SearchField
                    label={t('admin.sites.search')}
                    value={search}
                    onChange={setSearch}
                />
            )}
            <View>
                {sites
                    .filter(({ name }) => matchesSearch(name, search))
                    .map(({ id, name, checkpointCount: count }) => (
                        <ListRow
                            key={id}
                            title={name}
                            detail={t('admin.checkpointCount', { count })}
                            leading={
                                <IconDisc
                                    icon="office-building-outline"
                                    tone="primary"
                                />
                            }
                            trailing={<Icon name="chevron-right" />}
                            onPress={() => {
                                setPickedId(id)
                            }}
                        />
                    ))}
            </View>
        </TitledPanel>
    )
    const noSite = (
        <StatusMessage
            icon="office-building-outline"
            title={t('admin.sites.emptyTitle')}
            hint={t('admin.plans.siteFirst')}
        >
            <ActionButton
                icon="plus"
                label={t('admin.sites.add')}
                onPress={() => {
                    router.replace('/sites/new')
                }}
            />
        </StatusMessage>
    )
    return (
        <Page title={t('admin.plans.newTitle')}>
            <QueryView query={query}>
                {() => (sites.length > 0 ? choice : noSite)}
            </QueryView>
        </Page>
    )
}
