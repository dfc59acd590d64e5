import {
    reportsApi,
    type RowsFilter,
    rowsQuery,
} from '@wardline/domain/reports/api'
import {
    REPORT_ROWS,
    type ReportRows,
    type ReportTable,
} from '@wardline/domain/reports/schemas'
import { Redirect, useLocalSearchParams } from 'expo-router'
import type { ReactNode } from 'react'
import { useWindowDimensions, View } from 'react-native'
import { QueryView } from '../../components/QueryView'
import { MoreButton } from '../../components/MoreButton'
import { AppText } from '../../components/AppText'
import { GuardedRows } from '../../components/PressGuard'
import { StatusMessage } from '../../components/StatusMessage'
import { Page } from '../../components/shell/Page'
import { useApiQuery, usePagedQuery } from '../../context/useApiQuery'
import { formatRange } from '../../services/reports/formatRange'
import { sizes } from '../../theme/tokens'
import { getFilterNames } from './filterNames'
import { getRowKey, ReportRow } from './ReportRow'
import { RowsTable } from './RowsTable'
import { useReportLocale } from './useReportLocale'

interface RowsPageProps {
    readonly table: ReportTable
    readonly query: RowsFilter
}

interface RowsListProps extends RowsPageProps {
    readonly rows: readonly ReportRows[ReportTable][]
}

/** All that the rows were chosen by. */
function FilterSummary({
    query,
    rows: [first],
}: Omit<RowsListProps, 'table'>): ReactNode {
    const reportLocale = useReportLocale()
    const { t, formats } = reportLocale
    const choices = useApiQuery(reportsApi.choices)
    const { siteName, patrollerName } = getFilterNames(
        query,
        choices.data,
        reportLocale,
    )
    const names = [
        formatRange(query, formats.locale, true),
        siteName,
        patrollerName,
        query.result && t(`common.roundStatuses.${query.result}`),
        query.checkpointId && first && 'seq' in first && first.checkpointName,
    ]
    return <AppText tone="neutral">{names.filter(Boolean).join(' · ')}</AppText>
}

function RowsList({ table, query, rows }: RowsListProps): ReactNode {
    const { t } = useReportLocale()
    const { width, fontScale } = useWindowDimensions()
    if (rows.length === 0)
        return (
            <StatusMessage
                icon="text-box-check-outline"
                title={t('reports.noRows')}
                hint={t('reports.noRowsHint')}
            />
        )
    if (width >= sizes.content * fontScale)
        return <RowsTable table={table} filter={query} rows={rows} />
    const hasCards = table === 'rounds' || table === 'cancellations'
    return (
        <View className={hasCards ? 'gap-3' : 'gap-1'}>
            <GuardedRows>
                {rows.map((row) => (
                    <ReportRow key={getRowKey(row)} row={row} />
                ))}
            </GuardedRows>
        </View>
    )
}

function RowsPage({ table, query }: RowsPageProps): ReactNode {
    const { t } = useReportLocale()
    const pages = usePagedQuery(reportsApi[table], { query })
    const title =
        (query.status && t(`reports.figures.${query.status}`)) ??
        (query.kind && t(`reports.${query.kind}`)) ??
        t(`reports.tables.${table}`)
    return (
        <Page title={title} width="full" onRefresh={pages.refetch}>
            <FilterSummary query={query} rows={pages.data ?? []} />
            <QueryView query={pages}>
                {(rows) => <RowsList table={table} query={query} rows={rows} />}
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
