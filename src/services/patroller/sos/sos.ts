import { createSosStore, NO_SOS, type SosStore } from '../../../stores/sosStore'
import {
    getEmergencies,
    getRecords,
    isEmergency,
} from '../../../stores/liveStore'
import { hasDeskRole } from '../../../stores/sessionStore'
import type { Core } from '../../core'
import type { Dispose } from '../../dispose'
import type { LiveServices } from '../../live/liveServices'
import type { Stamps } from '../stamps'
import type { LocationWatcher } from '../tracking/locationWatcher'
import {
    SOS_REQUEST_TIMEOUT,
    SOS_RETRY_INTERVAL,
    createSosSender,
} from './sosSender'
import {
    findUnsentPress,
    isSosActive,
    withAlert,
    withConversation,
    withPress,
} from './sosRecord'
import { persistSos, type PersistedSos } from './sosStorage'

export interface Sos {
    readonly store: SosStore
    readonly start: (patrollerId: string) => Dispose
    /** For when a press may follow. It leaves a connection open, since on a slow link a handshake takes as long as the press. */
    readonly preconnect: () => void
    /** Sends at once, with the last known fix or none, and stores the press meanwhile. It is retried until it arrives. */
    readonly press: (note?: string) => void
    /** Tells the desk that the latest press was a mistake. Only the desk resolves. */
    readonly sentByMistake: () => void
    /** Hides a resolved emergency. */
    readonly dismiss: () => void
    readonly sendNow: () => Promise<void>
    /** Whether a press is unsent, or may be because storage has not been read yet. Other uploads wait for it. */
    readonly isPending: () => boolean
    /** Whether the patroller has an emergency, or may have. They may be hiding, so the phone must make no sound. */
    readonly needsSilence: () => boolean
    readonly restored: () => Promise<void>
}

interface SosDeps extends Core, Pick<LiveServices, 'live' | 'chimes'> {
    readonly locationWatcher: LocationWatcher
    readonly stamps: Stamps
}

export function createSos(deps: SosDeps): Sos {
    const { devices, clock, chimes, live, locationWatcher, stamps } = deps
    const store = createSosStore()
    // A former patroller's phone only delivers what was pressed. It is a desk now, and must go on chiming.
    const isFollowed = (): boolean =>
        !hasDeskRole(deps.session.store.getState()) &&
        isSosActive(store.getState())
    const sendNow = createSosSender(
        deps,
        store,
        locationWatcher.store,
        isFollowed,
    )
    let persisted: PersistedSos | null = null
    let timer: ReturnType<typeof setInterval> | undefined
    let preconnecting: Promise<unknown> | undefined
    let releaseWakeLock: (() => void) | undefined

    function applyLiveFeed(patrollerId: string): void {
        const { alerts, records } = live.store.getState()
        for (const alert of Object.values(alerts)) {
            if (isEmergency(alert) && alert.patroller?.id === patrollerId)
                store.setState((state) => withAlert(state, alert))
        }
        for (const conversation of getRecords(records, 'conversation'))
            store.setState((state) => withConversation(state, conversation))
    }

    function isPending(): boolean {
        return (
            persisted?.isRestoring() === true ||
            findUnsentPress(store.getState()) !== undefined
        )
    }

    function updateKeepAlive(): void {
        const isBusy = isFollowed() || store.getState().unsent.length > 0
        if (isBusy) {
            timer ??= setInterval(() => void sendNow(), SOS_RETRY_INTERVAL)
        } else {
            clearInterval(timer)
            timer = undefined
        }
        locationWatcher.setBackgroundNeed('sos', isBusy)
        if (isBusy && locationWatcher.store.getState().background === false) {
            releaseWakeLock ??= devices.system.keepAwake()
        } else {
            releaseWakeLock?.()
            releaseWakeLock = undefined
        }
    }

    store.subscribe((state) => {
        if (findUnsentPress(state)) deps.api.photoTransfers.pause()
        else deps.api.photoTransfers.resume()
    })
    store.subscribe(updateKeepAlive)
    locationWatcher.store.subscribe((now, before) => {
        if (now.background !== before.background) updateKeepAlive()
    })
    chimes.muteWhile(isFollowed)

    return {
        store,
        start: (patrollerId) => {
            persisted = persistSos(deps, patrollerId, store)
            const unsubscribe = live.store.subscribe((now, before) => {
                if (
                    now.alerts !== before.alerts ||
                    now.records !== before.records
                )
                    applyLiveFeed(patrollerId)
            })
            return () => {
                unsubscribe()
                persisted?.close()
                persisted = null
                store.setState(NO_SOS)
            }
        },
        isPending,
        needsSilence: () =>
            isPending() ||
            isSosActive(store.getState()) ||
            getEmergencies(live.store.getState().alerts).length > 0,
        sendNow: () => {
            void persisted?.refresh()
            return sendNow()
        },
        preconnect: () => {
            // One at a time, so that taps on a dead link cannot use up Android's five connections.
            preconnecting ??= deps.api
                .openConnection(SOS_REQUEST_TIMEOUT)
                .finally(() => {
                    preconnecting = undefined
                })
        },
        press: (note = '') => {
            const { fix, roundId } = locationWatcher.store.getState()
            store.setState((state) =>
                withPress(state, {
                    kind: 'press',
                    ...stamps.next(),
                    at: clock.now(),
                    roundId,
                    fix,
                    note: note.trim() || null,
                }),
            )
            void sendNow()
        },
        sentByMistake: () => {
            const { pressId, unsent } = store.getState()
            if (pressId === null || unsent.at(-1)?.kind === 'mistake') return
            store.setState({
                unsent: unsent.concat({
                    kind: 'mistake',
                    ...stamps.next(),
                    at: clock.now(),
                    pressId,
                }),
            })
            void sendNow()
        },
        dismiss: () => {
            if (!isSosActive(store.getState()))
                store.setState({ dismissed: true, pressId: null, unsent: [] })
        },
        restored: async () => {
            await persisted?.restored
        },
    }
}
