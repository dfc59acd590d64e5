import type {
    ReportSummary,
    ReportTable,
} from '@wardline/domain/reports/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { FormDialog } from '../../components/forms/FormDialog'
import { IconDisc } from '../../components/IconDisc'
import { ListRow } from '../../components/ListRow'
import { countRows } from '../../services/reports/figures'

interface CsvExportDialogProps {
    readonly summary: ReportSummary
    /** Called with no table when the dialog is dismissed. */
    readonly onClose: (table?: ReportTable) => void
}

export function CsvExportDialog({
    summary,
    onClose,
}: CsvExportDialogProps): ReactNode {
    const { t } = useTranslation()
    const counts = Object.entries(countRows(summary)) as [ReportTable, number][]
    return (
        <FormDialog
            title={t('reports.export.csv')}
            text={t('reports.export.csvHint')}
            onDismiss={() => {
                onClose()
            }}
        >
            {counts.map(([table, count]) => (
                <ListRow
                    key={table}
                    title={t(`reports.tables.${table}`)}
                    detail={t('reports.export.rows', { count })}
                    leading={<IconDisc icon="table" tone="primary" />}
                    onPress={() => {
                        onClose(table)
                    }}
                />
            ))}
        </FormDialog>
    )
}
