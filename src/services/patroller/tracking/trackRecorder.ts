import type { Fix } from '@wardline/domain/geo/position'
import type { Round } from '@wardline/domain/rounds/schemas'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { shouldRecordFix } from '@wardline/domain/tracking/track'
import type { Core } from '../../core'
import type { Outbox } from '../outbox/outbox'
import { isWaiting } from '../outbox/writes'
import { getPatroller } from '../patroller'
import { findActiveRound, applyOutboxToRounds } from '../optimisticRounds'
import type { Stamps } from '../stamps'
import type { TodaysRounds } from '../todaysRounds'
import type { LocationWatcher } from './locationWatcher'

const LOOK_EVERY = 5 * SECOND
const CHECK_IN_EVERY = MINUTE / 2

interface RecorderParts extends Core {
    readonly outbox: Outbox
    readonly locationWatcher: LocationWatcher
    readonly stamps: Stamps
    readonly today: TodaysRounds
    readonly mustYield: () => boolean
}

export interface Recorder {
    /** Starts or stops recording as the rounds and the time require, and checks in if the phone has been quiet. */
    readonly review: () => Promise<void>
}

/** Records the route of the round in progress. Nothing is stored about that: it follows from the rounds, so it resumes by itself. */
export function createRecorder({
    api,
    clock,
    devices,
    session,
    outbox,
    locationWatcher,
    stamps,
    today,
    mustYield,
}: RecorderParts): Recorder {
    let walked: Round | null = null
    let previous: Fix | null = null
    let lastWordAt = 0
    let ticker: ReturnType<typeof setInterval> | undefined

    async function record(fix: Fix): Promise<void> {
        if (!walked) return
        const phoneNow = devices.clock.now()
        const at = fix.at + clock.now() - phoneNow
        const since = (walked.startedAt ?? 0) - LOOK_EVERY
        if (at < since || at >= walked.windowEnd) return
        // After the clock is set back, every new fix would pass for a replay.
        if (previous && previous.at > phoneNow + LOOK_EVERY) previous = null
        if (!shouldRecordFix(previous, fix)) return
        previous = fix
        const isHeldUp = outbox.store.getState().items.some(isWaiting)
        try {
            await outbox.add({
                kind: 'track',
                params: { roundId: walked.id },
                payload: { points: [fix] },
            })
            // A point that is held up behind something else tells the desk nothing.
            if (!isHeldUp) lastWordAt = clock.now()
        } catch {
            // The outbox shows that the disk is full, and checking in goes on.
        }
    }

    // It says that the phone is there now, so it is never queued.
    async function checkIn(roundId: string): Promise<void> {
        if (Math.abs(clock.now() - lastWordAt) < CHECK_IN_EVERY) return
        if (mustYield() || session.store.getState().expired) return
        lastWordAt = clock.now()
        await api
            .call(trackingApi.record, {
                params: { roundId },
                body: { clientId: stamps.next().clientId, points: [] },
            })
            .catch(() => undefined)
    }

    async function review(): Promise<void> {
        const patroller = getPatroller(session.store.getState())
        const before = walked
        walked =
            patroller &&
            findActiveRound(
                applyOutboxToRounds(
                    today.rounds(),
                    outbox.store.getState(),
                    patroller,
                ),
                patroller,
                clock.now(),
            )
        if (walked?.id !== before?.id) {
            previous = null
            lastWordAt = clock.now()
            clearInterval(ticker)
            if (walked) ticker = setInterval(() => void review(), LOOK_EVERY)
            locationWatcher.store.setState({ roundId: walked?.id ?? null })
            locationWatcher.need('round', walked !== null)
        }
        if (walked) await checkIn(walked.id)
    }

    locationWatcher.onFix(record)
    today.onRead(() => void review())
    outbox.store.subscribe((now, before) => {
        if (now.items !== before.items || now.rounds !== before.rounds)
            void review()
    })

    return { review }
}
