import { reportsApi } from '@wardline/domain/reports/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Loaded } from '../../components/Loaded'
import { Page } from '../../components/shell/Page'
import { useRead } from '../../context/useRead'
import { ReportPage } from './ReportPage'

export function ReportsScreen(): ReactNode {
    const { t } = useTranslation()
    const choices = useRead(reportsApi.choices)
    // "Today" is the site's day, so nothing can be asked for until the sites' clocks are known.
    if (choices.data) return <ReportPage choices={choices.data} />
    return (
        <Page title={t('common.places.reports')} width="sheet">
            <Loaded from={choices}>{() => null}</Loaded>
        </Page>
    )
}
