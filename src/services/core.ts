import type { Devices } from '../device/devices'
import {
    createConnectivityStore,
    type ConnectivityStore,
} from '../stores/connectivityStore'
import { createSessionStore } from '../stores/sessionStore'
import { createToastStore, type ToastStore } from '../stores/toastStore'
import { createUpdateStore, type UpdateStore } from '../stores/updateStore'
import { type Api, createApi } from './api'
import { createLanguageSetting, type LanguageSetting } from './language'
import { createQueries, type Queries } from './queries'
import { createServerClock, type ServerClock } from './serverClock'
import { createSession, type Session } from './session'

/** What every other service is built on. */
export interface Core {
    readonly devices: Devices
    readonly clock: ServerClock
    readonly connectivity: ConnectivityStore
    readonly updates: UpdateStore
    readonly api: Api
    readonly session: Session
    readonly language: LanguageSetting
    readonly queries: Queries
    readonly toasts: ToastStore
    readonly toast: (text: string) => void
}

export function createCore(devices: Devices): Core {
    const clock = createServerClock(devices)
    const connectivity = createConnectivityStore()
    const sessionStore = createSessionStore()
    const toasts = createToastStore()
    const updates = createUpdateStore()
    const api = createApi({
        devices,
        clock,
        sessionStore,
        connectivity,
        updates,
    })
    const session = createSession(sessionStore, api, connectivity, devices)
    devices.network.watch((connected) => {
        connectivity.setState({ connected })
    })
    return {
        devices,
        clock,
        connectivity,
        updates,
        api,
        session,
        language: createLanguageSetting(devices.storage, session, connectivity),
        queries: createQueries(api, sessionStore, devices.storage),
        toasts,
        toast: toasts.getState().show,
    }
}
