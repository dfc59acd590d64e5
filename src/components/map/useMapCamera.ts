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

const MIN_MARGIN_RATIO = 0.7
const MAX_ZOOM_DIFFERENCE = 0.5

interface CameraState {
    readonly key: string
    readonly size: Size
    readonly camera: MapCamera
    /** The user has moved the map, so it stays where they put it. */
    readonly isMoved: boolean
}

interface MapCameraControls {
    readonly view: Viewport
    readonly isMoved: boolean
    readonly moveCamera: (move: (view: Viewport) => MapCamera) => void
    readonly resetCamera: () => void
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
    const edge =
        MIN_MARGIN_RATIO * getFitMargin(Math.min(view.width, view.height))
    return (
        Math.abs(ideal.zoom - view.zoom) < MAX_ZOOM_DIFFERENCE &&
        points.every((point) => isInside(view, toPixel(view, point), edge))
    )
}

/** Fits the camera to the points, and refits only when they no longer fit, so that the map does not drift as people walk. */
export function useMapCamera(
    points: readonly Point[],
    size: Size,
    key: string,
): MapCameraControls {
    const fitted = {
        key,
        size,
        camera: fitCamera(points, size),
        isMoved: false,
    }
    const [state, setState] = useState<CameraState>(fitted)
    const view = { ...state.camera, ...size }
    const isValid =
        state.isMoved ||
        (state.size === size && stillFits(view, fitted.camera, points))
    if (state.key !== key || !isValid) setState(fitted)

    return {
        view,
        isMoved: state.isMoved,
        moveCamera: (move) => {
            setState((last) => ({
                ...last,
                camera: move({ ...last.camera, ...size }),
                isMoved: true,
            }))
        },
        resetCamera: () => {
            setState(fitted)
        },
    }
}
