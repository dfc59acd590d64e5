import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import type { MapScene } from './scene'

export const ZOOM = { min: 2, max: 20, maxFit: 18.5 } as const

// Web Mercator as Google counts it, so that the same centre and zoom line up with its tiles.
const WORLD_AT_ZOOM_0 = 256
const EQUATOR_M = 40_075_016.686
const MERCATOR_LIMIT = 85.05
const RADIANS = Math.PI / 180

export interface Size {
    readonly width: number
    readonly height: number
}

export interface Pixel {
    readonly x: number
    readonly y: number
}

export interface MapCamera {
    readonly centre: Point
    readonly zoom: number
}

export type Viewport = MapCamera & Size

function clamp(value: number, min: number, max: number): number {
    return Math.min(max, Math.max(min, value))
}

/** The shorter way round the world, so that a site on the date line stays whole. */
function wrapTurns(turns: number): number {
    return turns - Math.round(turns)
}

function toMercatorY(lat: number): number {
    return (
        -Math.atanh(
            Math.sin(clamp(lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * RADIANS),
        ) /
        (2 * Math.PI)
    )
}

function worldSize(zoom: number): number {
    return WORLD_AT_ZOOM_0 * 2 ** zoom
}

export function toPixel(
    { centre, zoom, width, height }: Viewport,
    { lat, lng }: Point,
): Pixel {
    return {
        x: width / 2 + wrapTurns((lng - centre.lng) / 360) * worldSize(zoom),
        y:
            height / 2 +
            (toMercatorY(lat) - toMercatorY(centre.lat)) * worldSize(zoom),
    }
}

export function toPoint(
    { centre, zoom, width, height }: Viewport,
    { x, y }: Pixel,
): Point {
    const south = toMercatorY(centre.lat) + (y - height / 2) / worldSize(zoom)
    return {
        lat: Math.asin(Math.tanh(-south * 2 * Math.PI)) / RADIANS,
        lng:
            wrapTurns(centre.lng / 360 + (x - width / 2) / worldSize(zoom)) *
            360,
    }
}

export function metresPerPixel({ centre, zoom }: MapCamera): number {
    return (
        (EQUATOR_M *
            Math.cos(
                clamp(centre.lat, -MERCATOR_LIMIT, MERCATOR_LIMIT) * RADIANS,
            )) /
        worldSize(zoom)
    )
}

/** A negative margin reaches beyond the edges. */
export function isInside(
    { width, height }: Size,
    { x, y }: Pixel,
    margin: number,
): boolean {
    return (
        x >= margin &&
        x <= width - margin &&
        y >= margin &&
        y <= height - margin
    )
}

export function panCamera(view: Viewport, by: Pixel): MapCamera {
    return {
        zoom: view.zoom,
        centre: toPoint(view, {
            x: view.width / 2 - by.x,
            y: view.height / 2 - by.y,
        }),
    }
}

/** Zooms by some levels, and keeps what is under the anchor where it is. */
export function zoomCamera(
    view: Viewport,
    levels: number,
    anchor: Pixel = { x: view.width / 2, y: view.height / 2 },
): MapCamera {
    const onAnchor = {
        ...view,
        centre: toPoint(view, anchor),
        zoom: clamp(view.zoom + levels, ZOOM.min, ZOOM.max),
    }
    return panCamera(onAnchor, {
        x: anchor.x - view.width / 2,
        y: anchor.y - view.height / 2,
    })
}

export function getScenePoints({
    markers,
    routes,
    circles,
}: MapScene): Point[] {
    return [
        ...markers.map(({ point }) => point),
        ...routes.flatMap(({ points }) => points),
        ...circles.flatMap(({ centre, radiusM }) =>
            [0, 90, 180, 270].map((bearing) =>
                offsetPoint(centre, radiusM, bearing),
            ),
        ),
    ]
}

/** The room that a fit leaves at each end of a side, for markers, labels and the controls. */
export function getFitMargin(length: number): number {
    return clamp(length * 0.15, 32, 112)
}

/** The closest camera that shows every point. */
export function fitCamera(
    points: readonly Point[],
    { width, height }: Size,
    maxZoom: number = ZOOM.maxFit,
): MapCamera {
    const [first] = points
    if (!first) return { centre: { lat: 20, lng: 0 }, zoom: ZOOM.min }

    const world = { centre: first, zoom: 0, width: 0, height: 0 }
    let [left, right, top, bottom] = [0, 0, 0, 0]
    for (const point of points) {
        const { x, y } = toPixel(world, point)
        left = Math.min(left, x)
        right = Math.max(right, x)
        top = Math.min(top, y)
        bottom = Math.max(bottom, y)
    }
    const room = (length: number): number =>
        Math.max(1, length - 2 * getFitMargin(length))
    const zoom = Math.log2(
        Math.min(room(width) / (right - left), room(height) / (bottom - top)),
    )
    return {
        centre: toPoint(world, {
            x: (left + right) / 2,
            y: (top + bottom) / 2,
        }),
        zoom: clamp(zoom, ZOOM.min, maxZoom),
    }
}
