import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { View } from 'react-native'
import { ActionButton } from '../../components/ActionButton'
import type { PdfCopy } from '../../services/reports/pdfTemplate'

interface ExportPdfButtonsProps {
    /** For a document that has no client's copy. */
    readonly internalOnly?: boolean
    readonly inHeader?: boolean
    readonly onExport: (copy: PdfCopy) => void
}

/** The internal copy has a button of its own. A switch could be left on for the next client. */
export function ExportPdfButtons({
    internalOnly,
    inHeader,
    onExport,
}: ExportPdfButtonsProps): ReactNode {
    const { t } = useTranslation()
    return (
        <View className="flex-row flex-wrap items-center gap-2">
            {!internalOnly && (
                <ActionButton
                    grow
                    kind="quiet"
                    label={t('reports.copy.internal')}
                    onPress={() => {
                        onExport('internal')
                    }}
                />
            )}
            <ActionButton
                grow
                kind={inHeader ? 'tonal' : 'main'}
                icon="file-pdf-box"
                label={t('reports.export.pdf')}
                onPress={() => {
                    onExport(internalOnly ? 'internal' : 'client')
                }}
            />
        </View>
    )
}
