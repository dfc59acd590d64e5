import { type Clock, SECOND } from '@wardline/domain/time/units'
import type { Devices } from '../device/devices'

const KEY = 'wardline.clockError'
// Smaller differences are time in transit, and following them would make timers stutter.
const NOTICEABLE = SECOND

/** The time to show and to plan by: the device's clock, less the error last seen against the server's. */
export interface ServerClock extends Clock {
    readonly sync: (serverTime: number) => void
    readonly restore: () => Promise<void>
}

export function createServerClock({
    clock,
    storage,
}: Pick<Devices, 'clock' | 'storage'>): ServerClock {
    let error = 0
    return {
        now: () => clock.now() + error,
        sync: (serverTime) => {
            const seen = serverTime - clock.now()
            if (Math.abs(seen - error) < NOTICEABLE) return
            error = seen
            storage.setItem(KEY, String(error)).catch(() => undefined)
        },
        restore: async () => {
            const stored = Number(await storage.getItem(KEY).catch(() => null))
            error = Number.isFinite(stored) ? stored : 0
        },
    }
}
