import { bearingBetween, metresBetween } from '../geo/distance.ts'
import type { Point } from '../geo/position.ts'
import { type CompassPoint, compassPoint, type Place } from './schemas.ts'

/** Outside a round, a checkpoint further away than this says nothing about where someone is. */
export const MAX_LANDMARK_DISTANCE_M = 1000

const MIN_DIRECTION_DISTANCE_M = 10

export interface Landmark extends Point {
    readonly name: string
}

export function toCompassPoint(bearing: number): CompassPoint {
    // The last half sector rounds past the end of the list, which is north again.
    return compassPoint.options[Math.round(bearing / 45)] ?? 'north'
}

export function toPlace(landmark: Landmark, point: Point): Place {
    return {
        checkpointName: landmark.name,
        distanceM: Math.round(metresBetween(landmark, point)),
        direction: toCompassPoint(bearingBetween(landmark, point)),
    }
}

/** This close, a direction would show only the position's own error, so the desk and mail both say "at". */
export function isAtCheckpoint({ distanceM }: Place): boolean {
    return distanceM < MIN_DIRECTION_DISTANCE_M
}
