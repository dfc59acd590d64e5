import { sitesApi } from '@wardline/domain/sites/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { leavePage } from '../../../components/shell/PageHeader'
import { useApiQuery } from '../../../context/useApiQuery'
import { RecordFallbackPage } from '../shared/RecordFallbackPage'
import { SiteForm } from './SiteForm'

interface EditSiteScreenProps {
    readonly siteId: string
}

export function EditSiteScreen({ siteId }: EditSiteScreenProps): ReactNode {
    const { t } = useTranslation()
    const query = useApiQuery(sitesApi.overview)
    const site = query.data?.sites.find(({ id }) => id === siteId)
    return site ? (
        <SiteForm site={site} onSaved={leavePage} />
    ) : (
        <RecordFallbackPage title={t('admin.sites.editTitle')} from={query} />
    )
}
