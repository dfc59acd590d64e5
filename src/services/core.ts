import type { Devices } from '../device/devices'
import type { AppStateStore } from '../stores/appStateStore'
import {
    createConnectivityStore,
    type ConnectivityStore,
} from '../stores/connectivityStore'
import { createSessionStore } from '../stores/sessionStore'
import { createToastStore, type ToastStore } from '../stores/toastStore'
import { createUpdateStore, type UpdateStore } from '../stores/updateStore'
import { type Api, createApi } from './api'
import { watchAppState } from './appState'
import { type AwaitedCode, createAwaitedCode } from './awaitedCode'
import { createErrorLog, type ErrorLog } from './errorLog/errorLog'
import { createLanguageSetting, type LanguageSetting } from './language'
import { createQueries, type Queries } from './queries'
import { createServerClock, type ServerClock } from './serverClock'
import { createSession, type Session } from './session'

/** What every other service is built on. */
export interface Core {
    readonly devices: Devices
    readonly errorLog: ErrorLog
    readonly clock: ServerClock
    readonly appState: AppStateStore
    readonly connectivity: ConnectivityStore
    readonly updates: UpdateStore
    readonly api: Api
    readonly session: Session
    readonly awaitedCode: AwaitedCode
    readonly language: LanguageSetting
    readonly queries: Queries
    readonly toasts: ToastStore
    readonly toast: (text: string) => void
}

export function createCore(devices: Devices): Core {
    const errorLog = createErrorLog(devices)
    const clock = createServerClock(devices, errorLog)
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
        errorLog,
    })
    const session = createSession({
        store: sessionStore,
        api,
        connectivity,
        devices,
        errorLog,
    })
    devices.network.watch((connected) => {
        connectivity.setState({ connected })
    })
    return {
        devices,
        errorLog,
        clock,
        connectivity,
        updates,
        api,
        session,
        appState: watchAppState(devices, clock),
        awaitedCode: createAwaitedCode(devices, errorLog),
        language: createLanguageSetting(
            devices.storage,
            session,
            connectivity,
            errorLog,
        ),
        queries: createQueries(api, devices.storage, errorLog),
        toasts,
        toast: toasts.getState().show,
    }
}
