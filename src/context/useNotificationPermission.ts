import { useStore } from 'zustand'
import type { NotificationPermission } from '../device/notifier/notifier'
import { useServices } from './ServicesContext'

interface NotificationPermissionState {
    /** Null in a browser. */
    readonly permission: NotificationPermission | null
    /** It never rejects. */
    readonly ask: () => Promise<void>
}

export function useNotificationPermission(): NotificationPermissionState {
    const { appState, devices, errorLog } = useServices()
    return {
        permission: useStore(appState, ({ notifications }) => notifications),
        ask: async () => {
            await devices.notifier
                ?.askPermission()
                .catch(errorLog.catchAs('alarm.notify'))
        },
    }
}
