import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { getPhoneTime, type SimulatedPhone } from './simulatedPhone'

/** Real phones take between a few seconds and some minutes. */
const SUSPEND_AFTER = MINUTE

type StartTimer = (
    run: (...given: unknown[]) => void,
    delay?: number,
    ...given: unknown[]
) => number

/**
 * Does to the page what a locked phone does to an app. Timers wait for the unlock, as on Android. Without the location
 * task, the app is soon suspended.
 */
export function pauseWhileLocked(phone: SimulatedPhone): void {
    const real = {
        setTimeout: window.setTimeout.bind(window) as StartTimer,
        setInterval: window.setInterval.bind(window) as StartTimer,
        clear: window.clearTimeout.bind(window),
    }
    const overdue = new Map<number | undefined, () => void>()
    let ticker: number | undefined
    let keptAwakeAt = 0

    const pausable =
        (start: StartTimer): StartTimer =>
        (run, delay, ...given) => {
            const id = start(function fire() {
                overdue.delete(id)
                // React Native runs a timer with no delay at once, paused or not.
                if (delay && phone.getState().locked) overdue.set(id, fire)
                else run(...given)
            }, delay)
            return id
        }

    function clear(id?: number): void {
        overdue.delete(id)
        real.clear(id)
    }

    function tick(): void {
        const now = getPhoneTime(phone)
        if (phone.system.getState().tracking) keptAwakeAt = now
        phone.system.setState({
            now,
            suspended: now - keptAwakeAt >= SUSPEND_AFTER,
        })
    }

    function follow(locked: boolean): void {
        keptAwakeAt = getPhoneTime(phone)
        tick()
        real.clear(ticker)
        if (locked) ticker = real.setInterval(tick, SECOND / 2)
        else for (const fire of overdue.values()) fire()
    }

    Object.assign(window, {
        setTimeout: pausable(real.setTimeout),
        setInterval: pausable(real.setInterval),
        clearTimeout: clear,
        clearInterval: clear,
    })
    follow(phone.getState().locked)
    phone.subscribe(({ locked }, before) => {
        if (locked !== before.locked) follow(locked)
    })
}
