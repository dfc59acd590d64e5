import { sitesApi } from '@wardline/domain/sites/api'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../../components/ActionButton'
import { Glyph } from '../../../components/Glyph'
import { IconDisc } from '../../../components/IconDisc'
import { ListRow } from '../../../components/ListRow'
import { Loaded } from '../../../components/Loaded'
import { matchesSearch } from '../../../components/matchesSearch'
import { Placard } from '../../../components/Placard'
import { Page } from '../../../components/shell/Page'
import { useRead } from '../../../context/useRead'
import { SEARCH_FROM, SearchField } from '../../../components/forms/SearchField'
import { TitledPanel } from '../parts/TitledPanel'
import { PlanEditor } from './PlanEditor'

interface NewPlanScreenProps {
    readonly siteId?: string
}

/** Asks for the site first, unless the address names it or there is only one. */
export function NewPlanScreen({ siteId }: NewPlanScreenProps): ReactNode {
    const { t } = useTranslation()
    const reading = useRead(sitesApi.overview)
    const [pickedId, setPickedId] = useState(siteId)
    const [search, setSearch] = useState('')
    const sites = reading.data?.sites ?? []
    if (!pickedId && sites.length === 1) setPickedId(sites[0]?.id)
    if (pickedId) return <PlanEditor siteId={pickedId} />

    const choice = (
        <TitledPanel title={t('admin.plans.whichSite')}>
            {sites.length >= SEARCH_FROM && (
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
                            trailing={<Glyph name="chevron-right" />}
                            onPress={() => {
                                setPickedId(id)
                            }}
                        />
                    ))}
            </View>
        </TitledPanel>
    )
    const noSite = (
        <Placard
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
        </Placard>
    )
    return (
        <Page title={t('admin.plans.newTitle')}>
            <Loaded from={reading}>
                {() => (sites.length > 0 ? choice : noSite)}
            </Loaded>
        </Page>
    )
}
