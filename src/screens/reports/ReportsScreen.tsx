import { reportsApi } from '@wardline/domain/reports/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { QueryView } from '../../components/QueryView'
import { Page } from '../../components/shell/Page'
import { useApiQuery } from '../../context/useApiQuery'
import { ReportPage } from './ReportPage'

export function ReportsScreen(): ReactNode {
    const { t } = useTranslation()
    const choices = useApiQuery(reportsApi.choices)
    // "Today" is the site's day, so no report can be requested until the sites' clocks have loaded.
    if (choices.data) return <ReportPage choices={choices.data} />
    return (
        <Page title={t('common.destinations.reports')} width="content">
            <QueryView query={choices}>{() => null}</QueryView>
        </Page>
    )
}
