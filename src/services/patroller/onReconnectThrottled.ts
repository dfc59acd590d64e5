import { SECOND } from '@wardline/domain/time/units'
import type { ConnectivityStore } from '../../stores/connectivityStore'

const THROTTLE_INTERVAL = 5 * SECOND

/**
 * Tells at once when the connection comes back, and at most every 5 s when the server does. Behind a proxy that
 * drops only uploads, each try would lose the server and each read find it again, as fast as the link allows.
 */
export function onReconnectThrottled(
    connectivity: ConnectivityStore,
    handler: () => void,
): void {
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

    connectivity.subscribe((now, before) => {
        if (now.connected && !before.connected) handler()
        else if (now.reachable && !before.reachable) callThrottled()
    })
}
