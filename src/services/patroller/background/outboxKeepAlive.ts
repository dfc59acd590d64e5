import { MINUTE } from '@wardline/domain/time/units'
import { getLastOpenAt, isInBackground } from '../../../stores/appStateStore'
import type { OutboxState } from '../../../stores/outboxStore'
import type { Core } from '../../core'
import { combineDisposers, type Dispose } from '../../dispose'
import type { Outbox } from '../outbox/outbox'
import { isWaiting } from '../outbox/writes'
import type { LocationWatcher } from '../tracking/locationWatcher'

/** For how long a phone in a pocket goes on trying to send. Its GPS is on meanwhile. */
export const MAX_SENDING_TIME = 30 * MINUTE

/** When the phone gives up on what is waiting, or null where nothing is. */
export function getSendingEnd(
    { items }: OutboxState,
    lastOpenAt: number,
): number | null {
    const newest = items.findLast(isWaiting)
    return newest ? Math.max(newest.at, lastOpenAt) + MAX_SENDING_TIME : null
}

export interface OutboxKeepAlive {
    readonly start: () => Dispose
    readonly update: () => void
}

interface OutboxKeepAliveDeps extends Core {
    readonly locationWatcher: LocationWatcher
    readonly outbox: Outbox
}

/** Keeps the app running in a pocket while work is unsent. It uses the location task for that, and records nothing. */
export function createOutboxKeepAlive({
    appState,
    clock,
    locationWatcher,
    outbox,
}: OutboxKeepAliveDeps): OutboxKeepAlive {
    function update(): void {
        const now = clock.now()
        const state = outbox.store.getState()
        const end = getSendingEnd(
            state,
            getLastOpenAt(appState.getState(), now),
        )
        // The task is not started for a write that goes at its first try. One that runs stays on, since it could not
        // be started again from a pocket.
        const isWorthIt =
            state.stall !== null ||
            locationWatcher.store.getState().background !== null ||
            isInBackground(appState.getState())
        locationWatcher.keepRunning(end !== null && now < end && isWorthIt)
    }

    return {
        update,
        start: () =>
            combineDisposers(
                () => {
                    locationWatcher.keepRunning(false)
                },
                outbox.store.subscribe(update),
                appState.subscribe(update),
            ),
    }
}
