import { router } from 'expo-router'
import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import type { StatusStyle } from '../../components/statusStyles'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import type { SosWarning } from '../../services/patroller/sos/sosProgress'

interface EmergencyWarningProps {
    readonly warning: SosWarning
}

const DIAL: StatusStyle = { icon: 'phone-alert', tone: 'bad' }
const NO_POSITION: StatusStyle = {
    icon: 'map-marker-off-outline',
    tone: 'warn',
}

const WARNING_STYLES: Record<SosWarning, StatusStyle> = {
    expired: DIAL,
    offline: DIAL,
    failing: DIAL,
    noDesk: DIAL,
    deskLeft: DIAL,
    unanswered: DIAL,
    unsaved: { icon: 'content-save-off-outline', tone: 'warn' },
    locationOff: NO_POSITION,
    noPosition: NO_POSITION,
    keepOpen: { icon: 'cellphone-screenshot', tone: 'warn' },
}

export function EmergencyWarning({
    warning,
}: EmergencyWarningProps): ReactNode {
    const { t } = useTranslation()
    const { devices, locationWatcher, toast } = useServices()

    // Sending an SOS never asks for a permission. This offers to add the position afterwards.
    async function allowLocation(): Promise<void> {
        const answer = await devices.locator.askPermission('foreground')
        if (answer !== 'denied') locationWatcher.renew()
        else if (!(await devices.system.openSettings()))
            toast(t('emergency.allowInBrowser'))
    }

    const actions = {
        expired: {
            label: t('auth.signInAgain'),
            onPress: () => {
                router.push('/sign-in')
            },
        },
        locationOff: {
            label: t('emergency.allow'),
            onPress: () => void allowLocation(),
        },
    }
    const hasAction = warning === 'expired' || warning === 'locationOff'
    return (
        <Notice
            {...WARNING_STYLES[warning]}
            text={t(`emergency.warnings.${warning}`)}
            action={hasAction ? actions[warning] : undefined}
        />
    )
}
