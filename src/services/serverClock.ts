import { type Clock, SECOND } from '@wardline/domain/time/units'
import type { Devices } from '../device/devices'
import type { ErrorLog } from './errorLog/errorLog'

const KEY = 'wardline.clockError'
// Smaller differences are time in transit, and following them would make timers stutter.
const MIN_OFFSET_CHANGE = SECOND

/** The time to show and to plan by: the device's clock, plus its last measured offset from the server's. */
export interface ServerClock extends Clock {
    readonly sync: (serverTime: number) => void
    readonly restore: () => Promise<void>
}

export function createServerClock(
    { clock, storage }: Pick<Devices, 'clock' | 'storage'>,
    errorLog: ErrorLog,
): ServerClock {
    let offset = 0
    return {
        now: () => clock.now() + offset,
        sync: (serverTime) => {
            const measured = serverTime - clock.now()
            if (Math.abs(measured - offset) < MIN_OFFSET_CHANGE) return
            offset = measured
            storage
                .setItem(KEY, String(offset))
                .catch(errorLog.catchAs('clock.write'))
        },
        restore: async () => {
            const stored = Number(
                await storage
                    .getItem(KEY)
                    .catch(errorLog.catchAs('clock.read')),
            )
            offset = Number.isFinite(stored) ? stored : 0
        },
    }
}
