import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent } from 'react'
import { useStore } from 'zustand'
import { useServices } from '../../context/ServicesContext'
import { getShownCause } from '../../services/patroller/sos/sosProgress'
import {
    findUnsentPress,
    isSosActive,
} from '../../services/patroller/sos/sosRecord'

/** An app that is opened, or signed in to, in the middle of an emergency shows that first. So does one whose patroller has one raised for them. */
export function useReturnToEmergency(): void {
    const { sos, live } = useServices()
    const pathname = usePathname()
    const raisedId = useStore(
        sos.store,
        (state) => getShownCause(state)?.pressId,
    )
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

    // "Are you OK?" closes itself, which would take a screen on top of it along.
    const isAsking = pathname === '/patrol/welfare'
    useEffect(() => {
        if (raisedId && !isAsking) show()
    }, [raisedId, isAsking])

    // A phone that has not stored the emergency learns of it from the server, which may answer after this has mounted.
    const hasSynced = useStore(live.store, ({ syncedAt }) => syncedAt !== null)
    useEffect(() => {
        if (hasSynced || isAsking) return undefined
        return sos.store.subscribe((now, before) => {
            if (!isSosActive(before) && !findUnsentPress(now)) show()
        })
    }, [sos, hasSynced, isAsking])
}
