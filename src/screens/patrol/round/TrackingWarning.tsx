import type { ReactNode } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../../components/Notice'
import { useLocationPermission } from '../../../context/patroller/useLocationPermission'
import { useServices } from '../../../context/ServicesContext'

/** Warns when the location permission does not allow tracking the whole round. */
export function TrackingWarning(): ReactNode {
    const { t } = useTranslation()
    const { toast, devices } = useServices()
    const permission = useLocationPermission()

    if (permission === undefined || permission === 'always') return null
    const isPartial = permission === 'foreground'

    async function openSettings(): Promise<void> {
        if (!(await devices.system.openSettings()))
            toast(t(`patrol.location.${isPartial ? 'keepOpen' : 'inBrowser'}`))
    }

    return (
        <Notice
            icon="map-marker-alert-outline"
            tone={isPartial ? 'warn' : 'bad'}
            text={t(`patrol.location.${isPartial ? 'background' : 'lost'}`)}
            action={{
                label: t('common.destinations.settings'),
                onPress: () => void openSettings(),
            }}
        />
    )
}
