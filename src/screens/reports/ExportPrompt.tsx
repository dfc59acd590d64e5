import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ProgressBar } from 'react-native-paper'
import { Prompt } from '../../components/forms/Prompt'
import type { Export } from './useExport'

interface ExportPromptProps {
    readonly running: Export
}

export function ExportPrompt({
    running: { progress, cancel },
}: ExportPromptProps): ReactNode {
    const { t } = useTranslation()
    if (!progress) return null
    const { done, total, failure } = progress
    if (failure)
        return (
            <Prompt
                title={t('reports.export.failed')}
                failure={failure}
                dismissLabel={t('common.close')}
                onDismiss={cancel}
            />
        )

    return (
        <Prompt
            title={t('reports.export.working')}
            text={t('reports.export.progress', { done, total })}
            holdsDraft
            onDismiss={cancel}
        >
            <View className="h-2">
                <ProgressBar
                    aria-label={t('reports.export.working')}
                    progress={total ? done / total : 0}
                    style={{ height: 8, borderRadius: 4 }}
                />
            </View>
        </Prompt>
    )
}
