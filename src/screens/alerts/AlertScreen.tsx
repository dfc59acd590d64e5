import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '../../components/shell/Page'
import { useWide } from '../../theme/useWide'
import { AlertPanel } from './file/AlertPanel'

interface AlertScreenProps {
    readonly alertId: string
}

export function AlertScreen({ alertId }: AlertScreenProps): ReactNode {
    const { t } = useTranslation()
    const mapPlace = useWide() ? 'beside' : 'within'
    return (
        <Page bare width="full" title={t('alerts.file.pageTitle')}>
            <AlertPanel key={alertId} alertId={alertId} mapPlace={mapPlace} />
        </Page>
    )
}
