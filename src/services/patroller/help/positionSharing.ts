import type { Fix } from '@wardline/domain/geo/position'
import { helpApi } from '@wardline/domain/help/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import type { HelpStore } from '../../../stores/helpStore'
import { ignoreApiError } from '../../apiError'
import type { Core } from '../../core'
import type { LiveFeed } from '../../live/liveFeed'
import type { LocationWatcher } from '../tracking/locationWatcher'
import type { UrgentWrites } from '../urgent/urgentWrites'
import { findAccepted } from './assignments'

// A little under the 5 s between fixes, so that only a faster stream is thinned.
const MIN_SEND_INTERVAL = 4 * SECOND
const REQUEST_TIMEOUT = 8 * SECOND
// An older fix says where the helper was before they were asked.
const MAX_FIX_AGE = MINUTE

export interface PositionSharingDeps extends Core {
    readonly live: LiveFeed
    readonly locationWatcher: LocationWatcher
    readonly urgent: UrgentWrites
}

/** Sends fixes while the store has an accepted request. None is queued, since only the newest matters. */
export function sharePosition(
    { api, devices, live, locationWatcher, urgent }: PositionSharingDeps,
    store: HelpStore,
): void {
    let sentAt = 0

    async function send(fix: Fix | null): Promise<void> {
        const accepted = findAccepted(store.getState())
        if (!accepted || !fix || devices.clock.now() - fix.at > MAX_FIX_AGE)
            return
        sentAt = fix.at
        // With no socket, as in a pocket, the reply is how the phone hears of a stand-down.
        await live
            .requestRecord(() =>
                api.withTimeout(REQUEST_TIMEOUT)(helpApi.locate, {
                    params: { requestId: accepted.id },
                    body: { fix },
                }),
            )
            .catch(ignoreApiError)
    }

    // Not awaited by the location task, where it could hold up the retries of an SOS.
    locationWatcher.store.subscribe(({ fix }) => {
        if (fix && Math.abs(fix.at - sentAt) >= MIN_SEND_INTERVAL)
            void send(fix)
    })
    // The server drops a fix that overtakes "On my way".
    urgent.onResult('helpAnswer', () => {
        void send(locationWatcher.store.getState().fix)
    })
    store.subscribe((state) => {
        locationWatcher.setBackgroundNeed(
            'help',
            findAccepted(state) !== undefined,
        )
    })
}
