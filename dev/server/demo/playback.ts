import type { MovableClock } from '../standIns/movableClock.ts'

/** Something that people did. It yields the moment at which it goes on. */
export type Story = AsyncGenerator<number, void>

export interface Playback {
    readonly add: (story: Story) => void
    /** Plays the stories side by side, moving the clock from one moment to the next. What falls after the end is left undone. */
    readonly playUntil: (end: number) => Promise<void>
}

export function playbackOn(clock: MovableClock): Playback {
    const waiting: { story: Story; at: number }[] = []
    return {
        add: (story) => {
            waiting.push({ story, at: clock.now() })
        },
        playUntil: async (end) => {
            for (;;) {
                waiting.sort((a, b) => a.at - b.at)
                const next = waiting.shift()
                if (!next || next.at > end) return
                clock.set(Math.max(next.at, clock.now()))
                const { done, value } = await next.story.next()
                if (!done) waiting.push({ story: next.story, at: value })
            }
        },
    }
}
