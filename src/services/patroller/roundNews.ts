import type { ServerFrame } from '@wardline/domain/live/frames'
import type { Round } from '@wardline/domain/rounds/schemas'
import { isCancelled, isWaiting } from '@wardline/domain/rounds/status'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { formatCancellation } from '../../i18n/formatCancellation'
import { getFormats } from '../../i18n/formats'
import { translator } from '../../i18n/translator'
import type { Core } from '../core'
import { combineDisposers, type Dispose } from '../dispose'
import type { LiveServices } from '../live/liveServices'
import type { TodaysRounds } from './todaysRounds'

export interface RoundNews {
    /** The first waiting extra round that the patroller has not opened. */
    readonly store: StoreApi<{ readonly extraRound: Round | null }>
    readonly start: () => Dispose
    readonly markOpened: (roundId: string) => void
}

type RoundNewsDeps = Core &
    LiveServices & { readonly todaysRounds: TodaysRounds }

/** Tells a patroller of an extra round, also one that was asked for while the phone was offline, and of a cancelled one. */
export function createRoundNews({
    chimes,
    clock,
    live,
    toast,
    todaysRounds,
}: RoundNewsDeps): RoundNews {
    const store = createStore(() => ({ extraRound: null as Round | null }))
    const known = new Map<string, 'announced' | 'opened'>()

    function update(): void {
        const waiting = todaysRounds
            .get()
            .filter(
                (round) =>
                    round.extra &&
                    isWaiting(round) &&
                    round.windowEnd > clock.now(),
            )
        for (const { id } of waiting) {
            if (known.has(id)) continue
            known.set(id, 'announced')
            chimes.notify()
        }
        store.setState({
            extraRound:
                waiting.find(({ id }) => known.get(id) !== 'opened') ?? null,
        })
    }

    function onFrame(frame: ServerFrame): void {
        // Cover and reassignment name no round, and a snapshot follows a gap in the events.
        if (
            (frame.type === 'rounds.changed' || frame.type === 'snapshot') &&
            todaysRounds.store.getState().readAt !== null
        )
            todaysRounds.readIfNotShown()
        if (frame.type !== 'round.updated') return
        const { round } = frame
        if (round.extra) todaysRounds.readIfNotShown()
        if (!round.cancellation || !isCancelled(round)) return
        const time = getFormats(translator.language).time(
            round.scheduledStart,
            round.clock,
        )
        chimes.notify()
        toast(
            `${round.name}, ${time}. ${formatCancellation(translator.t, round.cancellation)}`,
        )
    }

    return {
        store,
        start: () =>
            combineDisposers(
                todaysRounds.onRead(update),
                live.onFrame(onFrame),
                () => {
                    known.clear()
                    store.setState({ extraRound: null })
                },
            ),
        markOpened: (roundId) => {
            known.set(roundId, 'opened')
            update()
        },
    }
}
