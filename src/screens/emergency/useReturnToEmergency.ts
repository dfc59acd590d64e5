import { router, usePathname } from 'expo-router'
import { useEffect, useEffectEvent, useRef } from 'react'
import { useStore } from 'zustand'
import { useServices } from '../../context/ServicesContext'
import { getShownCause } from '../../services/patroller/sos/sosProgress'
import {
    findUnsentPress,
    isSosActive,
} from '../../services/patroller/sos/sosRecord'
import { useIsSendingSos } from './useHold'

/** An app that is opened, or signed in to, in the middle of an emergency shows that first. So does one whose patroller has one raised for them. */
export function useReturnToEmergency(): void {
    const { sos, live } = useServices()
    const pathname = usePathname()
    const raisedId = useStore(
        sos.store,
        (state) => getShownCause(state)?.pressId,
    )
    // A new screen would end a hold on SOS. And "Are you OK?" closes itself, which would take a screen on top of it along.
    const mustWait = useIsSendingSos() || pathname === '/patrol/welfare'
    const isPutOff = useRef(false)
    const show = useEffectEvent(() => {
        const isDue =
            isSosActive(sos.store.getState()) &&
            pathname !== '/patrol/emergency'
        isPutOff.current = isDue && mustWait
        if (isDue && !mustWait) router.navigate('/patrol/emergency')
    })

    useEffect(() => {
        if (isPutOff.current) show()
    }, [mustWait])

    useEffect(() => {
        void sos.restored().then(() => {
            show()
        })
    }, [sos])

    useEffect(() => {
        if (raisedId) show()
    }, [raisedId])

    // A phone that has not stored the emergency learns of it from the server, which may answer after this has mounted.
    const hasSynced = useStore(live.store, ({ syncedAt }) => syncedAt !== null)
    useEffect(() => {
        if (hasSynced) return undefined
        return sos.store.subscribe((now, before) => {
            if (!isSosActive(before) && !findUnsentPress(now)) show()
        })
    }, [sos, hasSynced])
}
