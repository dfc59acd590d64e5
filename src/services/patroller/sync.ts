import { MINUTE } from '@wardline/domain/time/units'
import type { Core } from '../core'
import { combineDisposers, type Dispose } from '../dispose'
import type { LiveFeed } from '../live/liveFeed'
import type { Helping } from './help/helping'
import { onReconnectThrottled } from './onReconnectThrottled'
import type { Outbox } from './outbox/outbox'
import type { Photos } from './photos/photos'
import { createReferencePhotoSync } from './photos/referencePhotos'
import type { Sos } from './sos/sos'
import { findUnsentPress, isSosActive } from './sos/sosRecord'
import { SOS_RETRY_INTERVAL } from './sos/sosSender'
import type { Stamps } from './stamps'
import type { TodaysRounds } from './todaysRounds'
import type { LocationWatcher } from './tracking/locationWatcher'
import type { TrackRecorder } from './tracking/trackRecorder'
import { isAheadOfOutbox, type UrgentWrites } from './urgent/urgentWrites'
import type { Welfare } from './welfare/welfare'

/** In the background a lost socket is not reopened, so a welfare check has to be fetched. */
const BACKGROUND_POLL_INTERVAL = MINUTE / 2

interface SyncDeps extends Core {
    readonly helping: Helping
    readonly live: LiveFeed
    readonly locationWatcher: LocationWatcher
    readonly outbox: Outbox
    readonly photos: Photos
    readonly sos: Sos
    readonly stamps: Stamps
    readonly todaysRounds: TodaysRounds
    readonly trackRecorder: TrackRecorder
    readonly urgent: UrgentWrites
    readonly welfare: Welfare
}

/** Decides when the patroller's services send: after a restore, on reconnecting, in the foreground and in the background. */
export interface Sync {
    /** Carries on with the patroller's stored work, once it has been read. */
    readonly start: () => Dispose
    /** Sends what was waiting for a valid token, and again at each reconnection. */
    readonly startSending: () => Dispose
    /** For the app's launch, after the session is restored. The background task waits for it. */
    readonly restore: () => Promise<void>
}

export function createSync(deps: SyncDeps): Sync {
    const {
        clock,
        devices,
        errorLog,
        live,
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
    let backgroundRunAt = 0
    let polledAt = 0
    let resolveRestored: () => void
    const restored = new Promise<void>((resolve) => {
        resolveRestored = resolve
    })

    function sendEverything(): void {
        void sos.sendNow()
        void urgent.sendNow()
        void outbox.sendNow()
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

    async function pollIfDue(): Promise<void> {
        const syncedAt = Math.max(live.store.getState().syncedAt ?? 0, polledAt)
        const isRecent =
            Math.abs(clock.now() - syncedAt) < BACKGROUND_POLL_INTERVAL
        if (isRecent && !isSosActive(sos.store.getState())) return
        polledAt = clock.now()
        await live.poll()
    }

    // Android pauses timers in the background, so the task does all that they would have.
    async function runInBackground(): Promise<void> {
        await Promise.all([
            sos.sendNow(),
            deps.welfare.update(),
            trackRecorder.update(),
        ])
        await urgent.sendNow()
        const { stall } = outbox.store.getState()
        // Signal may have come back at any moment, so only a server's error makes it wait for the backoff.
        if (!stall?.answered || clock.now() >= stall.retryAt)
            await outbox.sendNow()
        await pollIfDue()
        await locationWatcher.settled()
    }

    devices.locator.onBackgroundFixes(async (fixes) => {
        await restored
        await locationWatcher.addFixes(fixes)
        // iOS ignores the interval that it is asked for, and gives a fix every second.
        if (Math.abs(clock.now() - backgroundRunAt) < SOS_RETRY_INTERVAL) return
        backgroundRunAt = clock.now()
        await runInBackground()
    })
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
                sos.store.subscribe((now, before) => {
                    if (findUnsentPress(before) && !findUnsentPress(now)) {
                        void urgent.sendNow()
                        void outbox.sendNow()
                    }
                }),
                urgent.store.subscribe((now, before) => {
                    if (isAheadOfOutbox(before) && !isAheadOfOutbox(now))
                        void outbox.sendNow()
                }),
            )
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
