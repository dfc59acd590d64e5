import { createStore, type StoreApi } from 'zustand/vanilla'

export interface ConnectivityState {
    /** The device says that it has a connection. */
    readonly connected: boolean
    /** The latest request got a reply from our server. */
    readonly reachable: boolean
}

export type ConnectivityStore = StoreApi<ConnectivityState>

export function createConnectivityStore(): ConnectivityStore {
    return createStore<ConnectivityState>(() => ({
        connected: true,
        reachable: true,
    }))
}

export function isOnline({ connected, reachable }: ConnectivityState): boolean {
    return connected && reachable
}

/** Calls back each time that the connection, or the server, comes back. */
export function onReconnect(
    connectivity: ConnectivityStore,
    handler: () => void,
): () => void {
    return connectivity.subscribe((now, before) => {
        if (
            (now.connected && !before.connected) ||
            (now.reachable && !before.reachable)
        )
            handler()
    })
}
