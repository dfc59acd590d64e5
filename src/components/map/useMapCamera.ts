import type { Point } from '@wardline/domain/geo/position'
import { useState } from 'react'
import {
    fitCamera,
    isInside,
    getFitMargin,
    type MapCamera,
    type Size,
    toPixel,
    type Viewport,
} from './viewport'

const MARGIN_KEPT = 0.7
const LOOSEST_FIT = 0.5

interface Framing {
    readonly key: string
    readonly size: Size
    readonly outlook: MapCamera
    /** The user has moved the map, so it stays where they put it. */
    readonly held: boolean
}

interface Steering {
    readonly view: Viewport
    readonly isHeld: boolean
    readonly steer: (move: (view: Viewport) => MapCamera) => void
    readonly release: () => void
}

function stillFits(
    view: Viewport,
    ideal: MapCamera,
    points: readonly Point[],
): boolean {
    if (
        view.zoom === ideal.zoom &&
        view.centre.lat === ideal.centre.lat &&
        view.centre.lng === ideal.centre.lng
    )
        return true
    const edge = MARGIN_KEPT * getFitMargin(Math.min(view.width, view.height))
    return (
        Math.abs(ideal.zoom - view.zoom) < LOOSEST_FIT &&
        points.every((point) => isInside(view, toPixel(view, point), edge))
    )
}

/** Frames the points, and frames them anew only when they outgrow it, so that the map does not creep as people walk. */
export function useMapCamera(
    points: readonly Point[],
    size: Size,
    key: string,
): Steering {
    const fitted = { key, size, outlook: fitCamera(points, size), held: false }
    const [framing, setFraming] = useState<Framing>(fitted)
    const view = { ...framing.outlook, ...size }
    const stands =
        framing.held ||
        (framing.size === size && stillFits(view, fitted.outlook, points))
    if (framing.key !== key || !stands) setFraming(fitted)

    return {
        view,
        isHeld: framing.held,
        steer: (move) => {
            setFraming((last) => ({
                ...last,
                outlook: move({ ...last.outlook, ...size }),
                held: true,
            }))
        },
        release: () => {
            setFraming(fitted)
        },
    }
}
