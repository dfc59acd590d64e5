import {
    bearingBetween,
    metresBetween,
    offsetPoint,
} from '@wardline/domain/geo/distance'
import type { Fix, Point, Position } from '@wardline/domain/geo/position'
import type { Round } from '@wardline/domain/rounds/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { TRACK_INTERVAL } from '@wardline/domain/tracking/track'
import { fixAt, getCheckpoint } from '../fixtures/roundSteps.ts'

export const SPEEDS_M_PER_S = { walking: 1.6, running: 3.5, driving: 12 }
const DRIVE_BEYOND_M = 300
const ARRIVED_WITHIN_M = 6
const SWAY_DEGREES = 24

/** Where a guard is on pressing Start: a little short of the first checkpoint. */
export function getStartFix(round: Round, at: number): Fix {
    return fixAt(offsetPoint(getCheckpoint(round, 1), 35, 205), at)
}

export function hasArrived(here: Point, goal: Point): boolean {
    return metresBetween(here, goal) <= ARRIVED_WITHIN_M
}

/** The next fix on the way, which bends as a path between buildings does. A jump of the clock still moves only one step. */
export function getNextFix(
    from: Position,
    goal: Point,
    at: number,
    onFoot = SPEEDS_M_PER_S.walking,
): Fix {
    const seconds = Math.min(at - from.at, TRACK_INTERVAL) / SECOND
    const wave = Math.sin(at / (14 * SECOND))
    const left = metresBetween(from, goal)
    const speed = left > DRIVE_BEYOND_M ? SPEEDS_M_PER_S.driving : onFoot
    const metres = Math.min(seconds * speed, left)
    const point = offsetPoint(
        from,
        metres,
        bearingBetween(from, goal) + SWAY_DEGREES * wave,
    )
    return { ...fixAt(point, at), accuracyM: Math.round(8 + 3 * wave) }
}

export function getFixesTo(from: Position, goal: Point): Fix[] {
    if (hasArrived(from, goal)) return []
    const next = getNextFix(from, goal, from.at + TRACK_INTERVAL)
    return [next, ...getFixesTo(next, goal)]
}
