import { createStore, type StoreApi } from 'zustand/vanilla'

export interface Reach {
    /** The device says that it has a connection. */
    readonly connected: boolean
    /** The latest request got a reply from our server. */
    readonly reachable: boolean
}

export type ReachStore = StoreApi<Reach>

export function createReachStore(): ReachStore {
    return createStore<Reach>(() => ({ connected: true, reachable: true }))
}

export function isOnline({ connected, reachable }: Reach): boolean {
    return connected && reachable
}

/** Calls back each time that the connection, or the server, comes back. */
export function onReconnect(
    reach: ReachStore,
    handler: () => void,
): () => void {
    return reach.subscribe((now, before) => {
        if (
            (now.connected && !before.connected) ||
            (now.reachable && !before.reachable)
        )
            handler()
    })
}
