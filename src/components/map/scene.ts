import type { Point } from '@wardline/domain/geo/position'
import type { Tone } from '../../theme/tokens'

export interface MapMarker {
    readonly id: string
    readonly point: Point
    /** Only patrollers are clustered, and never the selected one. `self` is the dot of one's own position. */
    readonly kind:
        'attempt' | 'checkpoint' | 'patroller' | 'emergency' | 'self' | 'pin'
    readonly tone: Tone
    /** Inside the marker: a number, initials or "SOS". */
    readonly text?: string
    /** Beside the marker, where there is room. */
    readonly label?: string
    /** For screen readers, where the label does not say it all. */
    readonly accessibilityLabel?: string
    /** An outline only: a checkpoint that is still to do, or a position that is stale. */
    readonly hollow?: boolean
}

export interface MapRoute {
    readonly id: string
    /** `heading` is the straight line from a helper to the emergency. */
    readonly kind: 'planned' | 'walked' | 'walkedByOther' | 'heading'
    readonly points: readonly Point[]
}

export interface MapCircle {
    readonly id: string
    readonly centre: Point
    readonly radiusM: number
    readonly tone: Tone
}

export interface MapScene {
    readonly markers: readonly MapMarker[]
    readonly routes: readonly MapRoute[]
    readonly circles: readonly MapCircle[]
}

export function joinScenes(...scenes: Partial<MapScene>[]): MapScene {
    return {
        markers: scenes.flatMap(({ markers = [] }) => markers),
        routes: scenes.flatMap(({ routes = [] }) => routes),
        circles: scenes.flatMap(({ circles = [] }) => circles),
    }
}
