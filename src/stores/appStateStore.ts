import { createStore, type StoreApi } from 'zustand/vanilla'
import type { NotificationPermission } from '../device/notifier/notifier'
import type { AppStatus } from '../device/system/system'

export interface AppState {
    readonly status: AppStatus
    /** When it last went to the background. Null in an app that the system launched there, for the location task alone. */
    readonly leftAt: number | null
    /** Null in a browser, and until it is known. */
    readonly notifications: NotificationPermission | null
}

export type AppStateStore = StoreApi<AppState>

export function createAppStateStore(): AppStateStore {
    return createStore<AppState>(() => ({
        status: 'background',
        leftAt: null,
        notifications: null,
    }))
}

/** The phone is locked, or shows another app. */
export function isInBackground({ status }: AppState): boolean {
    return status === 'background'
}

/** When the app was last open: now where it still is, and 0 where it never was. */
export function getLastOpenAt(state: AppState, now: number): number {
    return isInBackground(state) ? (state.leftAt ?? 0) : now
}

export function onBackgroundChange(
    store: AppStateStore,
    handler: (isInBackground: boolean) => void,
): () => void {
    return store.subscribe((now, before) => {
        if (isInBackground(now) !== isInBackground(before))
            handler(isInBackground(now))
    })
}
