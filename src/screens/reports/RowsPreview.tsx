import { reportsApi } from '@wardline/domain/reports/api'
import type { ReportFilter } from '@wardline/domain/reports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { GuardedRows } from '../../components/PressGuard'
import { QueryView } from '../../components/QueryView'
import { SectionTitle } from '../../components/SectionTitle'
import { useApiQuery } from '../../context/useApiQuery'
import type { RowsRouteParams } from '../../services/reports/figures'
import { getRowKey, ReportRow } from './ReportRow'

const MAX_ROWS = 3

export type PreviewedRows = Pick<RowsRouteParams, 'table' | 'kind'>

interface RowsPreviewProps {
    readonly rows: PreviewedRows
    /** Goes between the title and the rows. */
    readonly children?: ReactNode
    readonly filter: ReportFilter
    readonly count: number
    readonly onSeeAll: () => void
}

/** The first few rows of a table, on the report itself. */
export function RowsPreview({
    rows: { table, kind },
    children,
    filter,
    count,
    onSeeAll,
}: RowsPreviewProps): ReactNode {
    const { t } = useTranslation()
    const rows = useApiQuery(reportsApi[table], {
        query: { ...filter, kind, size: MAX_ROWS },
    })
    return (
        <View className="gap-1">
            <SectionTitle>
                {kind ? t(`reports.${kind}`) : t(`reports.tables.${table}`)}
            </SectionTitle>
            {children}
            <QueryView query={rows}>
                {({ items }) => (
                    <GuardedRows>
                        {items.map((row) => (
                            <ReportRow key={getRowKey(row)} row={row} />
                        ))}
                    </GuardedRows>
                )}
            </QueryView>
            {count > MAX_ROWS && (
                <ActionButton
                    kind="outline"
                    label={t('reports.seeAll', { count })}
                    onPress={onSeeAll}
                />
            )}
        </View>
    )
}
