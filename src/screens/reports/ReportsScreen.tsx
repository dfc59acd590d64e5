import { reportsApi } from '@wardline/domain/reports/api'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../components/ActionButton'
import { QueryView } from '../../components/QueryView'
import { Page } from '../../components/shell/Page'
import { StatusMessage } from '../../components/StatusMessage'
import { useApiQuery } from '../../context/useApiQuery'
import { ReportPage } from './ReportPage'
import {
    DEFAULT_PERIOD,
    parseAddress,
    type ReportSelection,
    toAddress,
} from './reportSelection'
import { setReportAddress, useReportAddress } from './useReportAddress'

function select(selection: ReportSelection): void {
    setReportAddress(toAddress(selection))
}

export function ReportsScreen(): ReactNode {
    const { t } = useTranslation()
    const address = useReportAddress()
    // "Today" is the site's day, so no report can be requested until the sites' clocks have loaded.
    const query = useApiQuery(reportsApi.choices)
    const choices = query.data
    const selection = choices && parseAddress(address, choices)

    if (selection)
        return (
            <ReportPage
                choices={choices}
                selection={selection}
                onSelect={select}
            />
        )
    return (
        <Page title={t('common.destinations.reports')} width="content">
            <QueryView query={query}>
                {() => (
                    <StatusMessage
                        icon="chart-box-outline"
                        title={t('reports.badAddress')}
                        hint={t('reports.badAddressHint')}
                    >
                        <ActionButton
                            kind="tonal"
                            label={t('reports.reset')}
                            onPress={() => {
                                select({ period: DEFAULT_PERIOD })
                            }}
                        />
                    </StatusMessage>
                )}
            </QueryView>
        </Page>
    )
}
