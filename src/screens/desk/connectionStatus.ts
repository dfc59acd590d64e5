import { useStore } from 'zustand'
import type { StatusStyle } from '../../components/statusStyles'
import { useServices } from '../../context/ServicesContext'
import type { ConnectionStatus } from '../../stores/liveStore'

/** `connecting` is the first connection attempt, which needs no warning. */
type ConnectionDisplayStatus = ConnectionStatus | 'connecting'

export const CONNECTION_STYLES: Record<ConnectionDisplayStatus, StatusStyle> = {
    live: { icon: 'access-point', tone: 'good' },
    connecting: { icon: 'sync', tone: 'neutral' },
    reconnecting: { icon: 'sync-alert', tone: 'warn' },
    offline: { icon: 'cloud-off-outline', tone: 'bad' },
}

export function useConnectionStatus(): ConnectionDisplayStatus {
    return useStore(
        useServices().live.store,
        ({ connectionStatus, syncedAt }) =>
            connectionStatus === 'reconnecting' && syncedAt === null
                ? 'connecting'
                : connectionStatus,
    )
}
