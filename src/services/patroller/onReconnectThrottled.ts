import { SECOND } from '@wardline/domain/time/units'
import type { ConnectivityStore } from '../../stores/connectivityStore'
import type { Dispose } from '../dispose'

const THROTTLE_INTERVAL = 5 * SECOND

/**
 * Calls back at once when the connection returns, and at most every 5 s when the server does. Behind a proxy that
 * drops only uploads, each retry would mark the server unreachable and each read reachable, in a tight loop.
 */
export function onReconnectThrottled(
    connectivity: ConnectivityStore,
    handler: () => void,
): Dispose {
    let isThrottled = false
    let isPending = false

    function callThrottled(): void {
        isPending = isThrottled
        if (isThrottled) return
        isThrottled = true
        setTimeout(() => {
            isThrottled = false
            if (isPending) callThrottled()
        }, THROTTLE_INTERVAL)
        handler()
    }

    return connectivity.subscribe((now, before) => {
        if (now.connected && !before.connected) handler()
        else if (now.reachable && !before.reachable) callThrottled()
    })
}
