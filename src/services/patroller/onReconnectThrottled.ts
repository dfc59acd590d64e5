import { SECOND } from '@wardline/domain/time/units'
import type { ConnectivityStore } from '../../stores/connectivityStore'

const REST = 5 * SECOND

/**
 * Tells at once when the connection comes back, and at most every 5 s when the server does. Behind a proxy that
 * drops only uploads, each try would lose the server and each read find it again, as fast as the link allows.
 */
export function onReconnectThrottled(
    connectivity: ConnectivityStore,
    handler: () => void,
): void {
    let isResting = false
    let isOwed = false

    function tell(): void {
        isOwed = isResting
        if (isResting) return
        isResting = true
        setTimeout(() => {
            isResting = false
            if (isOwed) tell()
        }, REST)
        handler()
    }

    connectivity.subscribe((now, before) => {
        if (now.connected && !before.connected) handler()
        else if (now.reachable && !before.reachable) tell()
    })
}
