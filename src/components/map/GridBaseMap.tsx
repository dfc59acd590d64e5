import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { usePalette } from '../../theme/paperThemes'
import { toPixel, type Viewport } from './viewport'

const MIN_CELL_PX = 48

interface GridBaseMapProps {
    readonly view: Viewport
}

export function createGridPath(view: Viewport): string {
    const cell = MIN_CELL_PX * 2 ** (view.zoom % 1)
    const origin = toPixel(view, { lat: 0, lng: 0 })
    const steps = (start: number, length: number): number[] =>
        Array.from(
            { length: Math.ceil(length / cell) + 1 },
            (_, step) => Math.round((start % cell) + step * cell) + 0.5,
        )
    return [
        ...steps(origin.x, view.width).map((x) => `M${x} 0V${view.height}`),
        ...steps(origin.y, view.height).map((y) => `M0 ${y}H${view.width}`),
    ].join('')
}

/** The base map where there are no map tiles: a grid that moves with the map. */
export function GridBaseMap({ view }: GridBaseMapProps): ReactNode {
    const { mapBackground, hairline } = usePalette()
    return (
        <View
            aria-hidden
            className="absolute inset-0"
            style={{ backgroundColor: mapBackground }}
        >
            <Svg width={view.width} height={view.height}>
                <Path
                    d={createGridPath(view)}
                    stroke={hairline}
                    strokeOpacity={0.5}
                    fill="none"
                />
            </Svg>
        </View>
    )
}
