import { type Clock, SECOND } from '@wardline/domain/time/units'
import type { Devices } from '../device/devices'

const KEY = 'wardline.clockError'
// Smaller differences are time in transit, and following them would make timers stutter.
const MIN_OFFSET_CHANGE = SECOND

/** The time to show and to plan by: the device's clock, less the error last seen against the server's. */
export interface ServerClock extends Clock {
    readonly sync: (serverTime: number) => void
    readonly restore: () => Promise<void>
}

export function createServerClock({
    clock,
    storage,
}: Pick<Devices, 'clock' | 'storage'>): ServerClock {
    let offset = 0
    return {
        now: () => clock.now() + offset,
        sync: (serverTime) => {
            const measured = serverTime - clock.now()
            if (Math.abs(measured - offset) < MIN_OFFSET_CHANGE) return
            offset = measured
            storage.setItem(KEY, String(offset)).catch(() => undefined)
        },
        restore: async () => {
            const stored = Number(await storage.getItem(KEY).catch(() => null))
            offset = Number.isFinite(stored) ? stored : 0
        },
    }
}
