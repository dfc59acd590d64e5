import {
    reportsApi,
    type RowsFilter,
    rowsQuery,
} from '@wardline/domain/reports/api'
import { REPORT_ROWS, type ReportTable } from '@wardline/domain/reports/schemas'
import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import { QueryView } from '../../components/QueryView'
import { MoreButton } from '../../components/MoreButton'
import { Panel } from '../../components/Panel'
import { StatusMessage } from '../../components/StatusMessage'
import { Page } from '../../components/shell/Page'
import { usePagedQuery } from '../../context/useApiQuery'
import { formatRange } from '../../services/reports/formatRange'
import { getRowKey, ReportRow } from './ReportRow'
import { useReportLocale } from './useReportLocale'

interface RowsPageProps {
    readonly table: ReportTable
    readonly query: RowsFilter
}

function RowsPage({ table, query }: RowsPageProps): ReactNode {
    const { t, formats } = useReportLocale()
    const pages = usePagedQuery(reportsApi[table], { query })
    const hasCards = table === 'rounds' || table === 'cancellations'
    const Frame = hasCards ? View : Panel
    const title = query.status
        ? t(`reports.figures.${query.status}`)
        : t(`reports.tables.${table}`)
    const subtitle = [
        query.result && t(`common.roundStatuses.${query.result}`),
        formatRange(query, formats.locale, true),
    ]
        .filter(Boolean)
        .join(' · ')
    return (
        <Page title={title} subtitle={subtitle} onRefresh={pages.refetch}>
            <QueryView query={pages}>
                {(rows) =>
                    rows.length === 0 ? (
                        <StatusMessage
                            icon="text-box-check-outline"
                            title={t('reports.noRows')}
                            hint={t('reports.noRowsHint')}
                        />
                    ) : (
                        <Frame
                            className={hasCards ? 'gap-3' : 'px-gutter py-2'}
                        >
                            {rows.map((row) => (
                                <ReportRow key={getRowKey(row)} row={row} />
                            ))}
                        </Frame>
                    )
                }
            </QueryView>
            <MoreButton pages={pages} />
        </Page>
    )
}

/** The rows behind one of a report's figures. */
export function RowsScreen(): ReactNode {
    const { table, ...params } = useLocalSearchParams<{ table: ReportTable }>()
    const query = rowsQuery.safeParse(params).data
    return query && Object.hasOwn(REPORT_ROWS, table) ? (
        <RowsPage table={table} query={query} />
    ) : (
        <Redirect href="/reports" />
    )
}
