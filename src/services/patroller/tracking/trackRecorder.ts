import type { Named } from '@wardline/domain/api/fields'
import type { Fix } from '@wardline/domain/geo/position'
import type { Round } from '@wardline/domain/rounds/schemas'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { shouldRecordFix } from '@wardline/domain/tracking/track'
import { ignoreApiError } from '../../apiError'
import type { Core } from '../../core'
import { combineDisposers, type Dispose } from '../../dispose'
import { ignoreNotSaved } from '../../storage'
import type { Outbox } from '../outbox/outbox'
import { isWaiting } from '../outbox/writes'
import { findActiveRound, applyOutboxToRounds } from '../optimisticRounds'
import type { Stamps } from '../stamps'
import type { TodaysRounds } from '../todaysRounds'
import type { LocationWatcher } from './locationWatcher'

const UPDATE_INTERVAL = 5 * SECOND
const CHECK_IN_INTERVAL = MINUTE / 2

interface TrackRecorderDeps extends Core {
    readonly outbox: Outbox
    readonly locationWatcher: LocationWatcher
    readonly stamps: Stamps
    readonly todaysRounds: TodaysRounds
    readonly isSosPending: () => boolean
}

export interface TrackRecorder {
    readonly start: (patroller: Named) => Dispose
    /** Starts or stops recording as the rounds and the time require, and checks in if the phone has been quiet. */
    readonly update: () => Promise<void>
}

/** Records the route of the round in progress. Nothing is stored about that: it follows from the rounds, so it resumes by itself. */
export function createTrackRecorder({
    api,
    clock,
    devices,
    session,
    outbox,
    locationWatcher,
    stamps,
    todaysRounds,
    isSosPending,
}: TrackRecorderDeps): TrackRecorder {
    let patroller: Named | null = null
    let activeRound: Round | null = null
    let previous: Fix | null = null
    let lastContactAt = 0
    let timer: ReturnType<typeof setInterval> | undefined

    async function record(fix: Fix): Promise<void> {
        if (!activeRound) return
        const phoneNow = devices.clock.now()
        const at = fix.at + clock.now() - phoneNow
        const since = (activeRound.startedAt ?? 0) - UPDATE_INTERVAL
        if (at < since || at >= activeRound.windowEnd) return
        // After the clock is set back, every new fix would look like a replay.
        if (previous && previous.at > phoneNow + UPDATE_INTERVAL)
            previous = null
        if (!shouldRecordFix(previous, fix)) return
        previous = fix
        const isHeldUp = outbox.store.getState().items.some(isWaiting)
        try {
            await outbox.add({
                kind: 'track',
                params: { roundId: activeRound.id },
                payload: { points: [fix] },
            })
            // A point that is held up behind something else tells the desk nothing.
            if (!isHeldUp) lastContactAt = clock.now()
        } catch (error) {
            ignoreNotSaved(error)
        }
    }

    // It says that the phone is there now, so it is never queued.
    async function checkIn(roundId: string): Promise<void> {
        if (Math.abs(clock.now() - lastContactAt) < CHECK_IN_INTERVAL) return
        if (isSosPending() || session.store.getState().expired) return
        lastContactAt = clock.now()
        await api
            .call(trackingApi.record, {
                params: { roundId },
                body: { clientId: stamps.next().clientId, points: [] },
            })
            .catch(ignoreApiError)
    }

    async function update(): Promise<void> {
        const before = activeRound
        activeRound =
            patroller &&
            findActiveRound(
                applyOutboxToRounds(
                    todaysRounds.get(),
                    outbox.store.getState(),
                    patroller,
                ),
                patroller,
                clock.now(),
            )
        if (activeRound?.id !== before?.id) {
            previous = null
            lastContactAt = clock.now()
            clearInterval(timer)
            if (activeRound)
                timer = setInterval(() => void update(), UPDATE_INTERVAL)
            locationWatcher.store.setState({ roundId: activeRound?.id ?? null })
            locationWatcher.setBackgroundNeed('round', activeRound !== null)
        }
        if (activeRound) await checkIn(activeRound.id)
    }

    locationWatcher.onFix(record)

    return {
        update,
        start: (current) => {
            patroller = current
            return combineDisposers(
                () => {
                    patroller = null
                    void update()
                },
                todaysRounds.onRead(() => void update()),
                outbox.store.subscribe((now, before) => {
                    if (
                        now.items !== before.items ||
                        now.rounds !== before.rounds
                    )
                        void update()
                }),
            )
        },
    }
}
