import type { Alert } from '@wardline/domain/alerts/schemas'
import { useTranslation } from 'react-i18next'
import { useServices } from '../ServicesContext'
import { useAlertAction } from './useAlertAction'

interface AcknowledgeAction {
    readonly acknowledge: () => void
    readonly busy: boolean
}

export function useAcknowledge(alert: Alert): AcknowledgeAction {
    const { t } = useTranslation()
    const { alertActions } = useServices()
    const { run, busy } = useAlertAction((reason) =>
        t('alerts.actions.notAcknowledged', { reason }),
    )
    return {
        busy,
        acknowledge: () => {
            run(() => alertActions.acknowledge(alert))
        },
    }
}
