import type { Alert } from '@wardline/domain/alerts/schemas'
import { useState } from 'react'
import { useTranslation } from 'react-i18next'
import { ApiError } from '../../services/apiError'
import { useServices } from '../ServicesContext'

interface AcknowledgeAction {
    readonly acknowledge: () => void
    readonly busy: boolean
}

export function useAcknowledge(alert: Alert): AcknowledgeAction {
    const { t } = useTranslation()
    const { alertActions, toast } = useServices()
    const [busy, setBusy] = useState(false)

    function showError(error: unknown): void {
        if (!(error instanceof ApiError)) throw error
        const reason = error.message
        toast(
            error.retryable
                ? t('alerts.actions.notAcknowledged', { reason })
                : reason,
        )
    }

    return {
        busy,
        acknowledge: () => {
            setBusy(true)
            void alertActions
                .acknowledge(alert)
                .catch(showError)
                .finally(() => {
                    setBusy(false)
                })
        },
    }
}
