import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Page } from '../../../components/shell/Page'
import { useWide } from '../../../theme/useWide'
import { AlertWorkspace } from './AlertWorkspace'
import { useResolveDialog } from './useResolveDialog'
import { useWorkspaceColumns } from './useWorkspaceColumns'

interface AlertScreenProps {
    readonly alertId: string
}

export function AlertScreen({ alertId }: AlertScreenProps): ReactNode {
    const { t } = useTranslation()
    const mapPlacement = useWide() ? 'beside' : 'within'
    const columns = useWorkspaceColumns()
    const { dialog, beginResolving } = useResolveDialog(alertId)
    return (
        <Page bare width="full" title={t('alerts.details.pageTitle')}>
            <AlertWorkspace
                key={alertId}
                alertId={alertId}
                columns={columns}
                mapPlacement={mapPlacement}
                onResolve={beginResolving}
            />
            {dialog}
        </Page>
    )
}
