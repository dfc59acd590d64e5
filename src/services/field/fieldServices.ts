import type { Core } from '../core'
import type { LiveServices } from '../live/liveServices'
import { onBackInReach } from './backInReach'
import { keepListAge, type ListAgeStore } from './listAge'
import { createOutbox, type Outbox } from './outbox/outbox'
import { isOutstanding, thingsIn } from './outbox/writes'
import { createPatrol, type Patrol } from './patrol'
import { onPatroller, onSignedInAgain } from './patroller'
import { createPhotos, type Photos } from './photos/photos'
import { referencePhotoKeeper } from './photos/referencePhotos'
import { createSos, type Sos } from './sos/sos'
import { SOS_RETRY_EVERY } from './sos/sosLane'
import { isLive, unsentPress } from './sos/sosRecord'
import { createStamps } from './stamps'
import { todaysList } from './todaysList'
import { type Bearings, createBearings } from './tracking/bearings'
import { createRecorder } from './tracking/recorder'

export interface FieldServices {
    readonly patrol: Patrol
    readonly outbox: Outbox
    readonly sos: Sos
    readonly photos: Photos
    readonly tracker: Pick<Bearings, 'store' | 'watch' | 'renew'>
    readonly listAge: ListAgeStore
    /** What signing out would leave on this phone. */
    readonly unsentWork: () => { sos: boolean; items: number }
    /** Settles once the signed-in user's outbox and SOS are back from storage. */
    readonly fieldRestored: () => Promise<void>
}

export function createFieldServices(core: Core & LiveServices): FieldServices {
    const { devices, clock, session, reach, reads, live } = core
    const stamps = createStamps(core)
    const bearings = createBearings(devices)
    const today = todaysList(reads)
    const photos = createPhotos(core, bearings.store)
    const keepReferencePhotos = referencePhotoKeeper(core, today.rounds)
    const sos = createSos({ ...core, bearings, stamps })

    let restoring = 0
    const hasUnsentSos = (): boolean =>
        unsentPress(sos.store.getState()) !== undefined
    // Until its row has been read, there may be one.
    const mustYield = (): boolean => restoring > 0 || hasUnsentSos()
    const parts = { ...core, stamps, bearings, today, photos, mustYield }
    const outbox = createOutbox(parts)
    const recorder = createRecorder({ ...parts, outbox })

    function sendEverything(): void {
        void sos.sendNow()
        void outbox.sendNow()
    }

    async function takeOver(): Promise<void> {
        restoring += 1
        await Promise.all([sos.restored(), outbox.restored(), reads.restored()])
        restoring -= 1
        void recorder.review()
        sendEverything()
        void keepReferencePhotos()
    }

    let tookOver = Promise.resolve()
    onPatroller(session.store, (patrollerId) => {
        void recorder.review()
        bearings.store.setState({ fix: null })
        if (patrollerId === null) void keepReferencePhotos()
        else tookOver = takeOver()
    })
    onSignedInAgain(session.store, sendEverything)
    onBackInReach(reach, sendEverything)
    devices.handset.onForeground(() => {
        stamps.observe()
        void recorder.review()
        bearings.renew()
        void outbox.reread()
        sendEverything()
    })
    sos.store.subscribe((now, before) => {
        if (unsentPress(before) && !unsentPress(now)) void outbox.sendNow()
    })
    today.onRead(() => void keepReferencePhotos())

    // Android pauses timers in the background, so the task does all that they would have.
    async function workInBackground(): Promise<void> {
        await Promise.all([sos.sendNow(), recorder.review()])
        const { stall } = outbox.store.getState()
        // Signal may have come back at any step. A server that asked for time still gets it.
        if (!stall?.answered || clock.now() >= stall.retryAt)
            await outbox.sendNow()
        if (isLive(sos.store.getState())) await live.poll()
        await bearings.settled()
    }

    let begin = (): void => undefined
    const begun = new Promise<void>((resolve) => {
        begin = resolve
    })
    let workedAt = 0
    devices.locator.onBackgroundFixes(async (fixes) => {
        await begun
        await bearings.take(fixes)
        // iOS ignores the interval that it is asked for, and gives a fix every second.
        if (Math.abs(clock.now() - workedAt) < SOS_RETRY_EVERY) return
        workedAt = clock.now()
        await workInBackground()
    })

    return {
        outbox,
        sos,
        photos,
        patrol: createPatrol(core, outbox, bearings.store),
        tracker: bearings,
        listAge: keepListAge(core, today),
        unsentWork: () => ({
            sos: hasUnsentSos(),
            items: thingsIn(outbox.store.getState().items.filter(isOutstanding))
                .length,
        }),
        fieldRestored: async () => {
            await Promise.all([stamps.restore(), tookOver])
            // A task left running may be all that keeps an unsent SOS going, once its sign-in comes back.
            if (!session.isRestoring()) bearings.renew()
            begin()
            photos.sweep().catch(() => undefined)
        },
    }
}
