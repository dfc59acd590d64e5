import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path } from 'react-native-svg'
import { useFormats } from '../../i18n/formats'
import { usePalette } from '../../theme/paperThemes'
import { AppText } from '../AppText'
import { metresPerPixel, toPixel, type Viewport } from './viewport'

const MIN_CELL_PX = 48
const MAX_SCALE_BAR_PX = 96

interface GridBaseMapProps {
    readonly view: Viewport
    /** False for an empty map, where a scale would mean nothing. */
    readonly withScale: boolean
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

/** A round distance, and its length on the map. */
export function getScaleBar(view: Viewport): { metres: number; width: number } {
    const max = MAX_SCALE_BAR_PX * metresPerPixel(view)
    const power = 10 ** Math.floor(Math.log10(max))
    const metres = power * ([5, 2].find((step) => step * power <= max) ?? 1)
    return { metres, width: metres / metresPerPixel(view) }
}

/** The base map where there are no map tiles: a grid that moves with the map, and a scale bar. */
export function GridBaseMap({ view, withScale }: GridBaseMapProps): ReactNode {
    const { mapBackground, hairline, muted } = usePalette()
    const formats = useFormats()
    const { metres, width } = getScaleBar(view)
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
            {withScale && (
                <View className="absolute bottom-2 left-gutter flex-row items-center gap-2">
                    <View
                        className="h-1.5 border-x border-b"
                        style={{
                            width,
                            borderColor: muted,
                        }}
                    />
                    <AppText
                        variant="bodySmall"
                        tone="neutral"
                        selectable={false}
                    >
                        {formats.distance(metres)}
                    </AppText>
                </View>
            )}
        </View>
    )
}
