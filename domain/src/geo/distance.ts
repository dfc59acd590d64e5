import type { Point } from './position.ts'

const EARTH_RADIUS_M = 6_371_008.8
const RADIANS = Math.PI / 180

/** Haversine distance. */
export function metresBetween(from: Point, to: Point): number {
    const north = Math.sin(((to.lat - from.lat) * RADIANS) / 2)
    const east = Math.sin(((to.lng - from.lng) * RADIANS) / 2)
    const chord =
        north ** 2 +
        Math.cos(from.lat * RADIANS) * Math.cos(to.lat * RADIANS) * east ** 2
    return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(chord)))
}

/** Degrees clockwise from north. */
export function bearingBetween(from: Point, to: Point): number {
    const [start, end, across] = [
        from.lat * RADIANS,
        to.lat * RADIANS,
        (to.lng - from.lng) * RADIANS,
    ]
    const east = Math.sin(across) * Math.cos(end)
    const north =
        Math.cos(start) * Math.sin(end) -
        Math.sin(start) * Math.cos(end) * Math.cos(across)
    return (Math.atan2(east, north) / RADIANS + 360) % 360
}

/** The point at that distance and bearing from `from`. */
export function offsetPoint(
    from: Point,
    metres: number,
    bearing: number,
): Point {
    const [start, arc, heading] = [
        from.lat * RADIANS,
        metres / EARTH_RADIUS_M,
        bearing * RADIANS,
    ]
    const end = Math.asin(
        Math.sin(start) * Math.cos(arc) +
            Math.cos(start) * Math.sin(arc) * Math.cos(heading),
    )
    const across = Math.atan2(
        Math.sin(heading) * Math.sin(arc) * Math.cos(start),
        Math.cos(arc) - Math.sin(start) * Math.sin(end),
    )
    return {
        lat: end / RADIANS,
        lng: ((from.lng + across / RADIANS + 540) % 360) - 180,
    }
}
