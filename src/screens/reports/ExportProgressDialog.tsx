import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { FormDialog } from '../../components/forms/FormDialog'
import type { ExportState } from './useExport'

interface ExportProgressDialogProps {
    readonly exportState: ExportState
}

export function ExportProgressDialog({
    exportState: { progress, cancel },
}: ExportProgressDialogProps): ReactNode {
    const { t } = useTranslation()
    if (!progress) return null
    const { done, total, error } = progress
    if (error)
        return (
            <FormDialog
                title={t('reports.export.failed')}
                error={error}
                dismissLabel={t('common.close')}
                onDismiss={cancel}
            />
        )

    return (
        <FormDialog
            title={t('reports.export.working')}
            text={
                total > 0
                    ? t('reports.export.progress', { done, total })
                    : undefined
            }
            dirty
            onDismiss={cancel}
        >
            <View className="h-2">
                <ProgressBar
                    aria-label={t('reports.export.working')}
                    progress={total ? done / total : 0}
                    style={{ height: 8, borderRadius: 4 }}
                />
            </View>
        </FormDialog>
    )
}
