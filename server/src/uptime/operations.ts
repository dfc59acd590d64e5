import { type Clock, SECOND } from '@wardline/domain/time/units'
import type { Deadline } from '../platform/sweeper.ts'
import { addUptime } from './queries.ts'

/** A process whose timers stop for longer, as on a suspended machine, was down meanwhile. */
const MAX_PAUSE = 15 * SECOND

export interface UptimeRecorder {
    /** Each sweep records the time since the one before, unless that one failed or the process was paused between. */
    readonly deadline: Deadline
    readonly stop: () => void
}

export function startUptimeRecorder(clock: Clock): UptimeRecorder {
    let upSince: number | null = clock.now()
    // Real time, since moving the injected clock pauses nothing.
    let runningAt = Date.now()

    function detectPause(): void {
        if (Date.now() - runningAt > MAX_PAUSE) upSince = null
        runningAt = Date.now()
    }

    const timer = setInterval(detectPause, SECOND).unref()
    return {
        deadline: {
            name: 'uptime',
            fireDue: async ({ db }, now) => {
                detectPause()
                const from = Math.min(upSince ?? now, now)
                upSince = now
                try {
                    await addUptime(db, new Date(from), new Date(now))
                } catch (error) {
                    upSince = null
                    throw error
                }
                return 0
            },
        },
        stop: () => {
            clearInterval(timer)
        },
    }
}
