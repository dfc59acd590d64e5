import type { Palette } from '../../theme/tokens'
import type { MapCamera } from './viewport'

export type TileState = 'waiting' | 'shown' | 'refused'

/** Google draws only the base map, and follows our camera. So markers and routes work even if its tiles fail. */
export interface GoogleBaseMapProps extends MapCamera {
    readonly onTiles: (state: TileState) => void
}

interface StyleRule {
    featureType?: string
    elementType?: string
    stylers: object[]
}

/** Google's map in the app's own colours, with nothing on it that could be taken for a marker. */
export function createTileStyle({
    mapBackground,
    raised,
    hairline,
    muted,
    page,
    primary,
}: Palette): StyleRule[] {
    return [
        { elementType: 'geometry', stylers: [{ color: mapBackground }] },
        { elementType: 'labels.icon', stylers: [{ visibility: 'off' }] },
        { elementType: 'labels.text.fill', stylers: [{ color: muted }] },
        { elementType: 'labels.text.stroke', stylers: [{ color: page }] },
        {
            featureType: 'landscape.man_made',
            elementType: 'geometry.fill',
            stylers: [{ color: raised }],
        },
        {
            featureType: 'landscape.man_made',
            elementType: 'geometry.stroke',
            stylers: [{ color: muted }],
        },
        {
            featureType: 'road',
            elementType: 'geometry',
            stylers: [{ color: hairline }],
        },
        {
            featureType: 'water',
            elementType: 'geometry',
            stylers: [{ color: primary.background }],
        },
    ]
}
