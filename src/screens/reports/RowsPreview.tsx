import { reportsApi } from '@wardline/domain/reports/api'
import type { ReportFilter } from '@wardline/domain/reports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import { QueryView } from '../../components/QueryView'
import { SectionTitle } from '../../components/SectionTitle'
import { useApiQuery } from '../../context/useApiQuery'
import { getRowKey, ReportRow } from './ReportRow'

const MAX_ROWS = { occurrences: 3, alerts: 5, cancellations: 3 }

interface RowsPreviewProps {
    readonly table: keyof typeof MAX_ROWS
    readonly filter: ReportFilter
    readonly count: number
    readonly onSeeAll: () => void
}

/** The first few rows of a table, on the report itself. */
export function RowsPreview({
    table,
    filter,
    count,
    onSeeAll,
}: RowsPreviewProps): ReactNode {
    const { t } = useTranslation()
    const rows = useApiQuery(reportsApi[table], {
        query: { ...filter, size: MAX_ROWS[table] },
    })
    return (
        <View className="gap-1">
            <SectionTitle>{t(`reports.tables.${table}`)}</SectionTitle>
            <QueryView query={rows}>
                {({ items }) =>
                    items.map((row) => (
                        <ReportRow key={getRowKey(row)} row={row} />
                    ))
                }
            </QueryView>
            {count > MAX_ROWS[table] && (
                <ActionButton
                    kind="outline"
                    label={t('reports.seeAll', { count })}
                    onPress={onSeeAll}
                />
            )}
        </View>
    )
}
