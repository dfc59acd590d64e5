import { metresBetween } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import { SECOND } from '@wardline/domain/time/units'
import type { SimulatedPhone } from './simulatedPhone'

// Far brisker than a guard, and just slow enough that no point of the route is dropped as an impossible jump.
const STEP_M = 3.5
const STEP_EVERY = SECOND / 4

const walks = new WeakMap<SimulatedPhone, ReturnType<typeof setTimeout>>()

/** Carries the phone there in a straight line, unless something else moves it first. */
export function walkTo(phone: SimulatedPhone, goal: Point): void {
    clearTimeout(walks.get(phone))
    const from = phone.getState().point ?? goal
    const share = Math.min(1, STEP_M / metresBetween(from, goal))
    const point = {
        lat: from.lat + share * (goal.lat - from.lat),
        lng: from.lng + share * (goal.lng - from.lng),
    }
    phone.setState({ point })
    if (share === 1) return
    const nextStep = setTimeout(() => {
        if (phone.getState().point === point) walkTo(phone, goal)
    }, STEP_EVERY)
    walks.set(phone, nextStep)
}
