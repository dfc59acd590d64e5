import type { MapMarker, MapScene } from './scene'
import { isInside, type Pixel, toPixel, type Viewport } from './viewport'

export const MARKER_SIZES: Record<MapMarker['kind'], number> = {
    // It lies under its checkpoint, so one that was made there shows as a ring around it.
    attempt: 36,
    checkpoint: 26,
    pin: 32,
    self: 18,
    patroller: 34,
    emergency: 44,
}
const Z_ORDER: readonly MapMarker['kind'][] = [
    'attempt',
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
    padding: 12,
    maxWidth: 180,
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

function crosses([from, to]: readonly [Pixel, Pixel], box: Box): boolean {
    const [across, down] = [to.x - from.x, to.y - from.y]
    const bounds = {
        left: Math.min(from.x, to.x),
        top: Math.min(from.y, to.y),
        width: Math.abs(across),
        height: Math.abs(down),
    }
    const offLine =
        down * (box.left + box.width / 2 - from.x) -
        across * (box.top + box.height / 2 - from.y)
    return (
        overlap(bounds, box) &&
        2 * Math.abs(offLine) <=
            bounds.height * box.width + bounds.width * box.height
    )
}

function getLabelCandidates(
    { label = '', kind }: MapMarker,
    { x, y }: Pixel,
    view: Viewport,
): Box[] {
    const width = Math.min(
        label.length * LABEL.perCharacter + LABEL.padding,
        LABEL.maxWidth,
    )
    const box = {
        width,
        height: LABEL.height,
        left: Math.max(0, Math.min(x - width / 2, view.width - width)),
    }
    const radius = MARKER_SIZES[kind] / 2
    const [above, below] = [
        { ...box, top: y - radius - LABEL.gap - LABEL.height },
        { ...box, top: y + radius + LABEL.gap },
    ]
    const beside = { ...box, top: y - LABEL.height / 2 }
    const [before, after] = [
        { ...beside, left: x - radius - LABEL.gap - width },
        { ...beside, left: x + radius + LABEL.gap },
    ]
    // Outwards first, where there is most room.
    const choices = [
        ...(y < view.height / 2 ? [above, below] : [below, above]),
        ...(x < view.width / 2 ? [before, after] : [after, before]),
    ]
    return choices.filter(
        ({ left, top }) =>
            isInside(view, { x: left, y: top }, 0) &&
            isInside(view, { x: left + width, y: top + LABEL.height }, -1),
    )
}

/** A label's width is an estimate, so its text keeps to the side on which its marker is. */
export function getLabelAlign(
    { left, width }: Box,
    { x }: Pixel,
): 'left' | 'center' | 'right' {
    if (x < left + width / 4) return 'left'
    return x > left + (3 * width) / 4 ? 'right' : 'center'
}

/** Whether a marker stands for a place, and so lies under every person. */
export function isPlace({ kind }: MapMarker): boolean {
    return Z_ORDER.indexOf(kind) < Z_ORDER.indexOf('self')
}

/** The markers in view, lowest first. Each gets its label where that covers nothing, and the most urgent choose first. */
export function placeMarkers(
    { markers, routes }: MapScene,
    view: Viewport,
    obstacles: readonly Box[] = [],
): PlacedMarker[] {
    const inView = markers
        .map((marker) => ({ marker, at: toPixel(view, marker.point) }))
        .filter(({ at }) => isInside(view, at, -MARKER_SIZES.emergency / 2))
        .sort(
            (one, other) =>
                Z_ORDER.indexOf(other.marker.kind) -
                Z_ORDER.indexOf(one.marker.kind),
        )
    const taken = [
        { ...SCALE_BAR, top: view.height - SCALE_BAR.height },
        ...obstacles,
        ...inView.map(({ marker, at }) =>
            boxAround(at, MARKER_SIZES[marker.kind]),
        ),
    ]

    const legs = routes
        .filter(({ kind }) => kind === 'planned')
        .flatMap(({ points }) =>
            points.map(
                (point, stop) =>
                    [
                        toPixel(view, points[stop - 1] ?? point),
                        toPixel(view, point),
                    ] as const,
            ),
        )
    const placed = inView.map(({ marker, at }) => {
        const choices = marker.label ? getLabelCandidates(marker, at, view) : []
        const free = choices.filter(
            (box) => !taken.some((other) => overlap(box, other)),
        )
        const labelBox =
            free.find((box) => !legs.some((leg) => crosses(leg, box))) ??
            free[0]
        if (labelBox) taken.push(labelBox)
        return { marker, at, labelBox }
    })
    return placed.reverse()
}
