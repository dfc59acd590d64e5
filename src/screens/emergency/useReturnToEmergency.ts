import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { useServices } from '../../context/ServicesContext'
import { isSosActive } from '../../services/patroller/sos/sosRecord'

/** An app that is opened, or signed in to, in the middle of an emergency shows that first. */
export function useReturnToEmergency(): void {
    const { sos } = useServices()
    const pathname = usePathname()
    const show = useEffectEvent(() => {
        if (
            isSosActive(sos.store.getState()) &&
            pathname !== '/patrol/emergency'
        )
            router.navigate('/patrol/emergency')
    })

    useEffect(() => {
        void sos.restored().then(() => {
            show()
        })
    }, [sos])
}
