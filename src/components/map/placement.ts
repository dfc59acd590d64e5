import type { MapMarker, MapScene } from './scene'
import {
    isInside,
    metresPerPixel,
    type Pixel,
    toPixel,
    type Viewport,
} from './viewport'

export const MARKER_SIZES: Record<MapMarker['kind'], number> = {
    checkpoint: 26,
    pin: 32,
    self: 18,
    patroller: 34,
    emergency: 44,
}
const STACKING: readonly MapMarker['kind'][] = [
    'checkpoint',
    'pin',
    'self',
    'patroller',
    'emergency',
]

const LABEL = {
    height: 16,
    gap: 5,
    perCharacter: 7,
    slack: 12,
    widest: 180,
    furthest: 56,
}
const SCALE_BAR = { left: 0, width: 160, height: 26 }

export interface Box {
    readonly left: number
    readonly top: number
    readonly width: number
    readonly height: number
}

export interface PlacedMarker {
    readonly marker: MapMarker
    readonly at: Pixel
    readonly labelBox: Box | undefined
}

export function boxAround({ x, y }: Pixel, size: number): Box {
    return { left: x - size / 2, top: y - size / 2, width: size, height: size }
}

function overlap(one: Box, other: Box): boolean {
    return (
        one.left < other.left + other.width &&
        other.left < one.left + one.width &&
        one.top < other.top + other.height &&
        other.top < one.top + one.height
    )
}

function labelChoices(
    { label = '', kind }: MapMarker,
    { x, y }: Pixel,
    view: Viewport,
    ringPx: number,
): Box[] {
    const width = Math.min(
        label.length * LABEL.perCharacter + LABEL.slack,
        LABEL.widest,
    )
    const box = {
        width,
        height: LABEL.height,
        left: Math.max(0, Math.min(x - width / 2, view.width - width)),
    }
    const reaches = [ringPx <= LABEL.furthest ? ringPx : 0, 0].map(
        (ring) => Math.max(ring, MARKER_SIZES[kind] / 2) + LABEL.gap,
    )
    const choices = reaches.flatMap((reach) => {
        const [above, below] = [
            { ...box, top: y - reach - LABEL.height },
            { ...box, top: y + reach },
        ]
        // Outwards first, where the route between the checkpoints is least likely to run.
        return y < view.height / 2 ? [above, below] : [below, above]
    })
    return choices.filter(
        ({ top }) => top >= 0 && top + LABEL.height <= view.height,
    )
}

/** The markers in view, lowest first. Each gets its label where that covers nothing, and the most urgent choose first. */
export function placeMarkers(
    { markers, circles }: Pick<MapScene, 'markers' | 'circles'>,
    view: Viewport,
    obstacles: readonly Box[] = [],
): PlacedMarker[] {
    const inView = markers
        .map((marker) => ({ marker, at: toPixel(view, marker.point) }))
        .filter(({ at }) => isInside(view, at, -MARKER_SIZES.emergency / 2))
        .sort(
            (one, other) =>
                STACKING.indexOf(other.marker.kind) -
                STACKING.indexOf(one.marker.kind),
        )
    const taken = [
        { ...SCALE_BAR, top: view.height - SCALE_BAR.height },
        ...obstacles,
        ...inView.map(({ marker, at }) =>
            boxAround(at, MARKER_SIZES[marker.kind]),
        ),
    ]

    const rings = new Map(
        circles.map(({ id, radiusM }) => [id, radiusM / metresPerPixel(view)]),
    )
    const placed = inView.map(({ marker, at }) => {
        const labelBox = marker.label
            ? labelChoices(marker, at, view, rings.get(marker.id) ?? 0).find(
                  (box) => !taken.some((other) => overlap(box, other)),
              )
            : undefined
        if (labelBox) taken.push(labelBox)
        return { marker, at, labelBox }
    })
    return placed.reverse()
}
