import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import type { Site } from '@wardline/domain/sites/schemas'
import { router } from 'expo-router'
import { type ReactNode, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { QueryView } from '../../../components/QueryView'
import { SiteMap } from '../../../components/map/SiteMap'
import { AppText } from '../../../components/AppText'
import { useServices } from '../../../context/ServicesContext'
import { useApiQuery } from '../../../context/useApiQuery'
import { DeleteDialog } from '../shared/DeleteDialog'
import { DetailPage } from '../shared/DetailPage'
import { createSiteScene } from '../shared/scenes'
import { TitledPanel } from '../shared/TitledPanel'
import { SiteCheckpoints } from './SiteCheckpoints'
import { SiteContacts } from './SiteContacts'
import { SiteClosures } from './SiteClosures'
import { SitePlans } from './SitePlans'
import { useFormats } from '../../../i18n/formats'

interface SiteDetailProps {
    readonly site: Site
    readonly onDeleted?: () => void
}

export function SiteDetail({ site, onDeleted }: SiteDetailProps): ReactNode {
    const { t } = useTranslation()
    const { zoneCity } = useFormats()
    const { api } = useServices()
    const [isDeleting, setIsDeleting] = useState(false)
    const params = { siteId: site.id }
    const query = useApiQuery(checkpointsApi.list, { params })
    const checkpoints = query.data?.checkpoints ?? []
    const edit = (): void => {
        router.push(`/sites/${site.id}/edit`)
    }
    const openCheckpoint = (id: string): void => {
        router.push(`/sites/${site.id}/checkpoints/${id}`)
    }

    const aside = (
        <>
            <TitledPanel title={t('common.destinations.plans')}>
                <SitePlans
                    siteId={site.id}
                    onOpen={(id) => {
                        router.push(`/plans/${id}`)
                    }}
                />
                {checkpoints.length > 0 && (
                    <ActionButton
                        kind="outline"
                        icon="plus"
                        label={t('admin.plans.add')}
                        onPress={() => {
                            router.push(`/plans/new?siteId=${site.id}`)
                        }}
                    />
                )}
            </TitledPanel>
            <SiteClosures siteId={site.id} />
            <TitledPanel title={t('admin.sites.instructions')}>
                <AppText tone={site.instructions ? undefined : 'neutral'}>
                    {site.instructions || t('admin.sites.noInstructions')}
                </AppText>
            </TitledPanel>
            <SiteContacts site={site} />
        </>
    )
    return (
        <DetailPage
            kind="sites"
            title={site.name}
            subtitle={[
                site.address,
                t('admin.sites.zoneTime', {
                    city: zoneCity(site.timeZone),
                }),
            ]
                .filter(Boolean)
                .join(' · ')}
            map={
                <SiteMap
                    scene={createSiteScene(site, checkpoints)}
                    fitKey={site.id}
                    onPressMarker={({ id }) => {
                        if (id === site.id) edit()
                        else openCheckpoint(id)
                    }}
                />
            }
            aside={aside}
            onEdit={edit}
            onDelete={() => {
                setIsDeleting(true)
            }}
        >
            <TitledPanel title={t('admin.sites.checkpoints')}>
                <ActionButton
                    kind="tonal"
                    icon="map-marker-plus-outline"
                    label={t('admin.checkpoints.add')}
                    onPress={() => {
                        openCheckpoint('new')
                    }}
                />
                <QueryView query={query}>
                    {() => (
                        <SiteCheckpoints
                            checkpoints={checkpoints}
                            onOpen={openCheckpoint}
                        />
                    )}
                </QueryView>
            </TitledPanel>
            {isDeleting && (
                <DeleteDialog
                    kind="sites"
                    name={site.name}
                    remove={() => api.call(sitesApi.remove, { params })}
                    onDeleted={onDeleted}
                    onDismiss={() => {
                        setIsDeleting(false)
                    }}
                >
                    <SitePlans
                        siteId={site.id}
                        heading={t('admin.sites.deletePlans')}
                    />
                </DeleteDialog>
            )}
        </DetailPage>
    )
}
