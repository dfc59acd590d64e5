import type { MovableClock } from '../standIns/movableClock.ts'

/** A sequence of actions. Before each, it yields the time at which to continue. */
export type Script = AsyncGenerator<number, void>

export interface Playback {
    readonly add: (script: Script) => void
    /** Runs the scripts side by side, moving the clock from one moment to the next. What falls after the end is left undone. */
    readonly playUntil: (end: number) => Promise<void>
}

export function createPlayback(clock: MovableClock): Playback {
    const waiting: { script: Script; at: number }[] = []
    return {
        add: (script) => {
            waiting.push({ script, at: clock.now() })
        },
        playUntil: async (end) => {
            for (;;) {
                waiting.sort((a, b) => a.at - b.at)
                const next = waiting.shift()
                if (!next || next.at > end) return
                clock.set(Math.max(next.at, clock.now()))
                const { done, value } = await next.script.next()
                if (!done) waiting.push({ script: next.script, at: value })
            }
        },
    }
}
