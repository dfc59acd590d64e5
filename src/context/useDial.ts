import { useTranslation } from 'react-i18next'
import { usePhoneFormat } from './phoneFormat/usePhoneFormat'
import { useServices } from './ServicesContext'

/** Dials a number, or shows it on a device that cannot. */
export function useDial(): (number: string) => void {
    const { t } = useTranslation()
    const formatPhone = usePhoneFormat()
    const { devices, errorLog, toast } = useServices()
    return (number) => {
        devices.system.dial(number).catch((error: unknown) => {
            errorLog.record('dial', error)
            toast(
                t('alerts.actions.couldNotCall', {
                    number: formatPhone(number),
                }),
            )
        })
    }
}
