import type { Devices } from '../device/devices'
import { createReachStore, type ReachStore } from '../stores/reachStore'
import { createSessionStore } from '../stores/sessionStore'
import { createToastStore, type ToastStore } from '../stores/toastStore'
import { createUpdateStore, type UpdateStore } from '../stores/updateStore'
import { type Api, createApi } from './api'
import { createLanguageSetting, type LanguageSetting } from './language'
import { createReads, type Reads } from './reads'
import { createServerClock, type ServerClock } from './serverClock'
import { createSession, type Session } from './session'

/** What every other service is built on. */
export interface Core {
    readonly devices: Devices
    readonly clock: ServerClock
    readonly reach: ReachStore
    readonly updates: UpdateStore
    readonly api: Api
    readonly session: Session
    readonly language: LanguageSetting
    readonly reads: Reads
    readonly toasts: ToastStore
    readonly toast: (text: string) => void
}

export function createCore(devices: Devices): Core {
    const clock = createServerClock(devices)
    const reach = createReachStore()
    const sessionStore = createSessionStore()
    const toasts = createToastStore()
    const updates = createUpdateStore()
    const api = createApi({ devices, clock, sessionStore, reach, updates })
    const session = createSession(sessionStore, api, reach, devices)
    devices.network.watch((connected) => {
        reach.setState({ connected })
    })
    return {
        devices,
        clock,
        reach,
        updates,
        api,
        session,
        language: createLanguageSetting(devices.storage, session, reach),
        reads: createReads(api, sessionStore, devices.storage),
        toasts,
        toast: toasts.getState().show,
    }
}
