import { useStore } from 'zustand'
import { useLocationPermission } from '../../context/patroller/useLocationPermission'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import type { PhoneConditions } from '../../services/patroller/sos/sosProgress'
import { isOnline } from '../../stores/connectivityStore'

export function usePhoneConditions(): PhoneConditions {
    const { connectivity, live, session, locationWatcher } = useServices()
    const reachable = useStore(connectivity, isOnline)
    const pollFailed = useStore(
        live.store,
        ({ connectionStatus }) => connectionStatus === 'offline',
    )
    const permission = useLocationPermission()
    return {
        now: useNow(),
        online: reachable && !pollFailed,
        expired: useStore(session.store, ({ expired }) => expired),
        syncedAt: useStore(live.store, ({ syncedAt }) => syncedAt),
        locationOff: permission === 'denied' || permission === 'undetermined',
        hasFix: useStore(locationWatcher.store, ({ fix }) => fix !== null),
        foregroundOnly: useStore(
            locationWatcher.store,
            ({ background }) => background === false,
        ),
    }
}
