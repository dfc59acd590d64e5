import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '../../../components/shell/Page'
import { useWide } from '../../../theme/useWide'
import { AlertPanel } from './AlertPanel'
import { useNoteDialogs } from './useNoteDialogs'

interface AlertScreenProps {
    readonly alertId: string
}

export function AlertScreen({ alertId }: AlertScreenProps): ReactNode {
    const { t } = useTranslation()
    const mapPlacement = useWide() ? 'beside' : 'within'
    const { dialog, openNote } = useNoteDialogs(alertId)
    return (
        <Page bare width="full" title={t('alerts.details.pageTitle')}>
            <AlertPanel
                key={alertId}
                alertId={alertId}
                mapPlacement={mapPlacement}
                onOpenNote={openNote}
            />
            {dialog}
        </Page>
    )
}
