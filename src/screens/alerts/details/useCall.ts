import type { Callee } from '@wardline/domain/alerts/callee'
import { useTranslation } from 'react-i18next'
import { usePhoneFormat } from '../../../context/phoneFormat/usePhoneFormat'
import { useServices } from '../../../context/ServicesContext'

/** Dials, and writes that in the alert's log. The log comes first, since a phone suspends the app for the call. */
export function useCall(alert: {
    readonly id: string
}): (callee: Callee) => void {
    const { t } = useTranslation()
    const formatPhone = usePhoneFormat()
    const { callLog, devices, errorLog, toast } = useServices()
    return (callee) => {
        callLog.add(alert.id, callee)
        devices.system.dial(callee.number).catch((error: unknown) => {
            errorLog.record('dial', error)
            toast(
                t('alerts.actions.couldNotCall', {
                    number: formatPhone(callee.number),
                }),
            )
        })
    }
}
