import { metresBetween } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import { SECOND } from '@wardline/domain/time/units'
import type { SimulatedPhone } from './simulatedPhone'

// Far faster than a guard, and just slow enough that no point of the route is dropped as an impossible jump.
const STEP_M = 3.5
const STEP_INTERVAL = SECOND / 4

const walks = new WeakMap<SimulatedPhone, ReturnType<typeof setTimeout>>()

/** Moves the phone there in a straight line, unless something else moves it first. */
export function walkTo(phone: SimulatedPhone, goal: Point): void {
    clearTimeout(walks.get(phone))
    const from = phone.getState().point ?? goal
    const fraction = Math.min(1, STEP_M / metresBetween(from, goal))
    const point = {
        lat: from.lat + fraction * (goal.lat - from.lat),
        lng: from.lng + fraction * (goal.lng - from.lng),
    }
    phone.setState({ point })
    if (fraction === 1) return
    const nextStep = setTimeout(() => {
        if (phone.getState().point === point) walkTo(phone, goal)
    }, STEP_INTERVAL)
    walks.set(phone, nextStep)
}
