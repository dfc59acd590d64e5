import type { Capture } from '@wardline/domain/time/capture'
import { SECOND } from '@wardline/domain/time/units'
import { randomUUID } from 'expo-crypto'
import type { Core } from '../core'

const KEY = 'wardline.latestClockReading'
// Phones step their clocks by this little when they synchronise them.
const CLOCK_TOLERANCE = 2 * SECOND

export interface WriteStamp {
    readonly clientId: string
    readonly capture: Capture
}

export interface Stamps {
    readonly next: (clientId?: string) => WriteStamp
    /** Reads the clock, so that setting it back behind this moment is noticed. */
    readonly observe: () => void
    /** For just after a reply: a clock that agrees with the server's is trusted again, whatever it read before. */
    readonly verifyClock: () => void
    readonly restore: () => Promise<void>
}

export function createStamps({ devices, clock, errorLog }: Core): Stamps {
    let latest = 0

    function saveLatest(reading: number): void {
        latest = reading
        devices.storage
            .setItem(KEY, String(reading))
            .catch(errorLog.catchAs('clock.write'))
    }

    function read(): Capture {
        const at = devices.clock.now()
        if (at > latest) saveLatest(at)
        return { at, unverified: at < latest - CLOCK_TOLERANCE }
    }

    return {
        next: (clientId = randomUUID()) => ({ clientId, capture: read() }),
        observe: read,
        verifyClock: () => {
            const { at, unverified } = read()
            if (unverified && Math.abs(clock.now() - at) <= CLOCK_TOLERANCE)
                saveLatest(at)
        },
        restore: async () => {
            const stored = await devices.storage
                .getItem(KEY)
                .catch(errorLog.catchAs('clock.read'))
            latest = Math.max(latest, Number(stored) || 0)
            read()
        },
    }
}
