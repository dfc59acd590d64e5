import type { Core } from '../core'
import type { LiveServices } from '../live/liveServices'
import { onReconnectThrottled } from './onReconnectThrottled'
import { keepListAge, type ListAgeStore } from './listAge'
import { createOutbox, type Outbox } from './outbox/outbox'
import { isOutstanding, groupItems } from './outbox/writes'
import { createPatrol, type Patrol } from './patrol'
import { onPatroller, onSignedInAgain } from './patroller'
import { createPhotos, type Photos } from './photos/photos'
import { createReferencePhotoSync } from './photos/referencePhotos'
import { createSos, type Sos } from './sos/sos'
import { SOS_RETRY_INTERVAL } from './sos/sosSender'
import { isSosActive, findUnsentPress } from './sos/sosRecord'
import { createStamps } from './stamps'
import { createTodaysRounds } from './todaysRounds'
import {
    type LocationWatcher,
    createLocationWatcher,
} from './tracking/locationWatcher'
import { createTrackRecorder } from './tracking/trackRecorder'

export interface PatrollerServices {
    readonly patrol: Patrol
    readonly outbox: Outbox
    readonly sos: Sos
    readonly photos: Photos
    readonly locationWatcher: Pick<LocationWatcher, 'store' | 'watch' | 'renew'>
    readonly listAge: ListAgeStore
    /** What signing out would leave on this phone. */
    readonly unsentWork: () => { sos: boolean; items: number }
    /** Settles once the signed-in user's outbox and SOS are back from storage. */
    readonly fieldRestored: () => Promise<void>
}

export function createPatrollerServices(
    core: Core & LiveServices,
): PatrollerServices {
    const { devices, clock, session, connectivity, queries, live } = core
    const stamps = createStamps(core)
    const locationWatcher = createLocationWatcher(devices)
    const today = createTodaysRounds(queries)
    const photos = createPhotos(core, locationWatcher.store)
    const syncReferencePhotos = createReferencePhotoSync(core, today.rounds)
    const sos = createSos({ ...core, locationWatcher, stamps })

    let restoring = 0
    const hasUnsentSos = (): boolean =>
        findUnsentPress(sos.store.getState()) !== undefined
    // Until its row has been read, there may be one.
    const isSosPending = (): boolean => restoring > 0 || hasUnsentSos()
    const deps = {
        ...core,
        stamps,
        locationWatcher,
        today,
        photos,
        isSosPending,
    }
    const outbox = createOutbox(deps)
    const recorder = createTrackRecorder({ ...deps, outbox })

    function sendEverything(): void {
        void sos.sendNow()
        void outbox.sendNow()
    }

    async function takeOver(): Promise<void> {
        restoring += 1
        await Promise.all([
            sos.restored(),
            outbox.restored(),
            queries.restored(),
        ])
        restoring -= 1
        void recorder.update()
        sendEverything()
        void syncReferencePhotos()
    }

    let tookOver = Promise.resolve()
    onPatroller(session.store, (patrollerId) => {
        void recorder.update()
        locationWatcher.store.setState({ fix: null })
        if (patrollerId === null) void syncReferencePhotos()
        else tookOver = takeOver()
    })
    onSignedInAgain(session.store, sendEverything)
    onReconnectThrottled(connectivity, sendEverything)
    devices.system.onForeground(() => {
        stamps.observe()
        void recorder.update()
        locationWatcher.renew()
        void outbox.reread()
        sendEverything()
    })
    sos.store.subscribe((now, before) => {
        if (findUnsentPress(before) && !findUnsentPress(now))
            void outbox.sendNow()
    })
    today.onRead(() => void syncReferencePhotos())

    // Android pauses timers in the background, so the task does all that they would have.
    async function workInBackground(): Promise<void> {
        await Promise.all([sos.sendNow(), recorder.update()])
        const { stall } = outbox.store.getState()
        // Signal may have come back at any step. A server that asked for time still gets it.
        if (!stall?.answered || clock.now() >= stall.retryAt)
            await outbox.sendNow()
        if (isSosActive(sos.store.getState())) await live.poll()
        await locationWatcher.settled()
    }

    let begin = (): void => undefined
    const begun = new Promise<void>((resolve) => {
        begin = resolve
    })
    let workedAt = 0
    devices.locator.onBackgroundFixes(async (fixes) => {
        await begun
        await locationWatcher.take(fixes)
        // iOS ignores the interval that it is asked for, and gives a fix every second.
        if (Math.abs(clock.now() - workedAt) < SOS_RETRY_INTERVAL) return
        workedAt = clock.now()
        await workInBackground()
    })

    return {
        outbox,
        sos,
        photos,
        patrol: createPatrol(core, outbox, locationWatcher.store),
        locationWatcher,
        listAge: keepListAge(core, today),
        unsentWork: () => ({
            sos: hasUnsentSos(),
            items: groupItems(
                outbox.store.getState().items.filter(isOutstanding),
            ).length,
        }),
        fieldRestored: async () => {
            await Promise.all([stamps.restore(), tookOver])
            // A task left running may be all that keeps an unsent SOS going, once its sign-in comes back.
            if (!session.isRestoring()) locationWatcher.renew()
            begin()
            photos.sweep().catch(() => undefined)
        },
    }
}
