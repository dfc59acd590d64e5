import type { Clock } from '@wardline/domain/time/units'

export interface MovableClock extends Clock {
    readonly set: (at: number) => void
}

/** A clock that can be put to any moment. Unless it is ticking, it then stands still. */
export function createMovableClock(
    startAt: number,
    ticking: boolean,
): MovableClock {
    const elapsed = (): number => (ticking ? Date.now() : 0)
    let offset = startAt - elapsed()
    return {
        now: () => elapsed() + offset,
        set: (at) => {
            offset = at - elapsed()
        },
    }
}
