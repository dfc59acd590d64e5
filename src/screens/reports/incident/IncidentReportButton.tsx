import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { ActionButton } from '../../../components/ActionButton'
import { usePhoneFormat } from '../../../context/phoneFormat/usePhoneFormat'
import { ExportProgressDialog } from '../ExportProgressDialog'
import { useExport } from '../useExport'
import { exportIncident } from './incidentPdf'

export function IncidentReportButton({
    alert,
}: {
    readonly alert: Alert
}): ReactNode {
    const { t } = useTranslation()
    const exportState = useExport()
    const formatPhone = usePhoneFormat()
    return (
        <>
            <ActionButton
                kind="outline"
                icon="file-pdf-box"
                label={t('incident.title')}
                onPress={() => {
                    exportState.start(alert.clock, (job) =>
                        exportIncident({ ...job, formatPhone }, alert.id),
                    )
                }}
            />
            <ExportProgressDialog exportState={exportState} />
        </>
    )
}
