import { bearingBetween, metresBetween } from '../geo/distance.ts'
import type { Point, Position } from '../geo/position.ts'
import { MINUTE } from '../time/units.ts'
import { type CompassPoint, compassPoint, type Place } from './schemas.ts'

/** Outside a round, a checkpoint further away than this says nothing about where someone is. */
export const LANDMARK_REACH_M = 1000

const STILL_RECENT = 2 * MINUTE
const MUCH_VAGUER = 5

export interface Landmark extends Point {
    readonly name: string
}

export function compassPointOf(bearing: number): CompassPoint {
    // The last half sector rounds past the end of the list, which is north again.
    return compassPoint.options[Math.round(bearing / 45)] ?? 'north'
}

export function placeBeside(landmark: Landmark, point: Point): Place {
    return {
        checkpointName: landmark.name,
        distanceM: Math.round(metresBetween(landmark, point)),
        direction: compassPointOf(bearingBetween(landmark, point)),
    }
}

/** An older fix tells the desk nothing new. Nor does a much vaguer one whose circle covers a recent position. */
export function supersedes(fix: Position, held: Position | null): boolean {
    if (!held) return true
    const radiusM = fix.accuracyM ?? 0
    const onlyBlurs =
        fix.at - held.at < STILL_RECENT &&
        radiusM > MUCH_VAGUER * (held.accuracyM ?? Infinity) &&
        radiusM >= metresBetween(fix, held)
    return fix.at >= held.at && !onlyBlurs
}
