import { MINUTE } from '@wardline/domain/time/units'
import type { Core } from '../core'
import { combineDisposers, type Dispose } from '../dispose'
import type { LiveFeed } from './liveFeed'

// Behind a load balancer, the check after a reconnection may reach a process that is not upgraded yet.
const CHECK_INTERVAL = 5 * MINUTE

/** Finds out when a browser desk could reload into a newer build. Only the operator reloads it. */
export function checkForNewBuilds(
    { clock, devices: { webBuild }, errorLog, updates }: Core,
    feed: LiveFeed,
): Dispose {
    let checkedAt = 0

    function check(): void {
        if (!webBuild) return
        checkedAt = clock.now()
        webBuild.isReplaced().then((newBuild) => {
            updates.setState({ newBuild })
        }, errorLog.catchAs('webBuild.read'))
    }

    function checkIfDue(): void {
        if (clock.now() - checkedAt >= CHECK_INTERVAL) check()
    }

    return combineDisposers(
        feed.onFrame(({ type }) => {
            if (type === 'snapshot') check()
            else if (type === 'heartbeat') checkIfDue()
        }),
        feed.onPolled(checkIfDue),
        updates.subscribe(({ outdated }, before) => {
            if (outdated && !before.outdated) check()
        }),
    )
}
