import { useTranslation } from 'react-i18next'
import { useServices } from '../../../context/ServicesContext'

export function useDial(): (number: string) => void {
    const { t } = useTranslation()
    const { devices, toast } = useServices()
    return (number) => {
        devices.system.dial(number).catch(() => {
            toast(t('alerts.actions.couldNotCall', { number }))
        })
    }
}
