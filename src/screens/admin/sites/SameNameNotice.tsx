import { sitesApi } from '@wardline/domain/sites/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { isSameText } from '../../../components/matchesSearch'
import { Notice } from '../../../components/Notice'
import { useApiQuery } from '../../../context/useApiQuery'

interface SameNameNoticeProps {
    readonly siteId: string
    readonly name: string
}

export function SameNameNotice({
    siteId,
    name,
}: SameNameNoticeProps): ReactNode {
    const { t } = useTranslation()
    const other = useApiQuery(sitesApi.overview).data?.sites.find(
        (site) => site.id !== siteId && isSameText(site.name, name),
    )
    return (
        other && (
            <Notice
                icon="office-building-outline"
                tone="warn"
                text={t('admin.sites.sameName', { name: other.name })}
            />
        )
    )
}
