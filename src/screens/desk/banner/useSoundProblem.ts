import { useStore } from 'zustand'
import { useServices } from '../../../context/ServicesContext'
import { useNotificationPermission } from '../../../context/useNotificationPermission'
import { isRefused } from '../../../device/notifier/notifier'

interface SoundProblem {
    readonly kind: 'blocked' | 'notificationsOff'
    readonly fix: () => Promise<void>
}

/** Why an emergency might not be heard at this desk. The banner is the one place that warns of it. */
export function useSoundProblem(): SoundProblem | null {
    const { devices, live } = useServices()
    const { permission, ask } = useNotificationPermission()
    const isBlocked = useStore(live.store, (state) => state.soundBlocked)

    if (isBlocked) return { kind: 'blocked', fix: devices.alarm.unblock }
    return isRefused(permission) ? { kind: 'notificationsOff', fix: ask } : null
}
