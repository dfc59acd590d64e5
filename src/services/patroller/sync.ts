import { combineDisposers, type Dispose } from '../dispose'
import {
    type BackgroundWorkDeps,
    createBackgroundWork,
} from './background/backgroundWork'
import type { Helping } from './help/helping'
import { onReconnectThrottled } from './onReconnectThrottled'
import type { Photos } from './photos/photos'
import { createReferencePhotoSync } from './photos/referencePhotos'
import { findUnsentPress } from './sos/sosRecord'
import type { Stamps } from './stamps'
import type { TodaysRounds } from './todaysRounds'
import { isAheadOfOutbox } from './urgent/urgentWrites'

interface SyncDeps extends BackgroundWorkDeps {
    readonly helping: Helping
    readonly photos: Photos
    readonly stamps: Stamps
    readonly todaysRounds: TodaysRounds
}

/** Decides when the patroller's services send: after a restore, on reconnecting, in the foreground and in the background. */
export interface Sync {
    /** Carries on with the patroller's stored work, once it has been read. */
    readonly start: () => Dispose
    /** In place of `start`: only delivers what was left unsent before a change of role. */
    readonly startAsFormerPatroller: () => Dispose
    /** Sends what was waiting for a valid token, and again at each reconnection. */
    readonly startSending: () => Dispose
    /** For the app's launch, after the session is restored. The background task waits for it. */
    readonly restore: () => Promise<void>
}

export function createSync(deps: SyncDeps): Sync {
    const {
        devices,
        errorLog,
        locationWatcher,
        outbox,
        sos,
        stamps,
        todaysRounds,
        trackRecorder,
        urgent,
    } = deps
    const syncReferencePhotos = createReferencePhotoSync(deps, todaysRounds.get)
    let resumed = Promise.resolve()
    let resolveRestored: () => void
    const restored = new Promise<void>((resolve) => {
        resolveRestored = resolve
    })
    const backgroundWork = createBackgroundWork(deps, restored)

    function sendEverything(): void {
        void sos.sendNow()
        void urgent.sendNow()
        void outbox.sendNow()
    }

    function sendAfterEachPress(): Dispose {
        return sos.store.subscribe((now, before) => {
            if (findUnsentPress(before) && !findUnsentPress(now)) {
                void urgent.sendNow()
                void outbox.sendNow()
            }
        })
    }

    async function resume(): Promise<void> {
        await Promise.all([
            sos.restored(),
            urgent.restored(),
            outbox.restored(),
            deps.queries.restored(),
        ])
        void trackRecorder.update()
        sendEverything()
        syncReferencePhotos()
    }

    devices.system.onForeground(() => {
        stamps.observe()
        void trackRecorder.update()
        locationWatcher.renew()
        void urgent.reread()
        void outbox.reread()
        sendEverything()
    })

    return {
        start: () => {
            resumed = resume()
            return combineDisposers(
                // With no rounds left, this removes the photos.
                syncReferencePhotos,
                todaysRounds.onRead(syncReferencePhotos),
                backgroundWork.start(),
                sendAfterEachPress(),
                urgent.store.subscribe((now, before) => {
                    if (isAheadOfOutbox(before) && !isAheadOfOutbox(now))
                        void outbox.sendNow()
                }),
            )
        },
        startAsFormerPatroller: () => {
            void sos.restored().then(sendEverything)
            return sendAfterEachPress()
        },
        startSending: () => {
            sendEverything()
            return onReconnectThrottled(deps.connectivity, sendEverything)
        },
        restore: async () => {
            await Promise.all([
                stamps.restore(),
                resumed,
                deps.helping.restored(),
            ])
            // A task left running may be all that keeps an unsent SOS going, once its session is restored.
            if (!deps.session.isRestoring()) locationWatcher.renew()
            resolveRestored()
            deps.photos.sweep().catch(errorLog.catchAs('photo.remove'))
        },
    }
}
