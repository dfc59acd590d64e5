import { useStore } from 'zustand'
import { useLocationPermission } from '../../context/field/useLocationPermission'
import { useServices } from '../../context/ServicesContext'
import { useNow } from '../../context/useNow'
import type { PhoneConditions } from '../../services/field/sos/sosProgress'
import { isOnline } from '../../stores/reachStore'

export function usePhoneConditions(): PhoneConditions {
    const { reach, live, session, tracker } = useServices()
    const reachable = useStore(reach, isOnline)
    const pollFailed = useStore(live.store, ({ link }) => link === 'offline')
    const permission = useLocationPermission()
    return {
        now: useNow(),
        online: reachable && !pollFailed,
        lapsed: useStore(session.store, ({ lapsed }) => lapsed),
        heardAt: useStore(live.store, ({ heardAt }) => heardAt),
        locationOff: permission === 'denied' || permission === 'undetermined',
        hasFix: useStore(tracker.store, ({ fix }) => fix !== null),
        foregroundOnly: useStore(
            tracker.store,
            ({ background }) => background === false,
        ),
    }
}
