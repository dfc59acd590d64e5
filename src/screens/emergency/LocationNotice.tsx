import { type ReactNode, useEffect, useState } from 'react'
import { useTranslation } from 'react-i18next'
import { Notice } from '../../components/Notice'
import { useServices } from '../../context/ServicesContext'
import type { LocationPermission } from '../../device/locator/locator'

/** An SOS asks for no permission. Once it is on its way, this offers to add the position. */
export function LocationNotice(): ReactNode {
    const { t } = useTranslation()
    const { devices, tracker, toast } = useServices()
    const { locator, handset } = devices
    const [permission, setPermission] = useState<LocationPermission>()

    useEffect(() => {
        void locator.permission().then(setPermission)
    }, [locator])

    async function allow(): Promise<void> {
        const answer = await locator.askPermission('foreground')
        setPermission(answer)
        if (answer !== 'denied') tracker.renew()
        else if (!(await handset.openSettings()))
            toast(t('emergency.allowInBrowser'))
    }

    if (permission !== 'denied' && permission !== 'undetermined') return null
    return (
        <Notice
            icon="map-marker-off-outline"
            tone="warn"
            text={t('emergency.noPermission')}
            action={{
                label: t('emergency.allow'),
                onPress: () => void allow(),
            }}
        />
    )
}
