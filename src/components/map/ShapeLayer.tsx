import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle, Polyline } from 'react-native-svg'
import { usePalette } from '../../theme/paperThemes'
import { getMarkerColours } from './MarkerDot'
import type { MapRoute, MapScene } from './scene'
import { metresPerPixel, toPixel, type Viewport } from './viewport'

interface ShapeLayerProps extends Pick<MapScene, 'routes' | 'circles'> {
    readonly view: Viewport
}

/** A route as the `points` of an SVG polyline. */
export function toPolyline(
    { points }: Pick<MapRoute, 'points'>,
    view: Viewport,
): string {
    return points
        .map((point) => toPixel(view, point))
        .map(({ x, y }) => `${x.toFixed(1)},${y.toFixed(1)}`)
        .join(' ')
}

export function ShapeLayer({
    routes,
    circles,
    view,
}: ShapeLayerProps): ReactNode {
    const palette = usePalette()
    const strokes = {
        planned: {
            stroke: palette.muted,
            strokeWidth: 1.5,
            strokeDasharray: '3 7',
        },
        heading: {
            stroke: palette.good.foreground,
            strokeWidth: 2.5,
            strokeDasharray: '1 7',
        },
        walked: { stroke: palette.primary.foreground, strokeWidth: 4 },
        walkedByOther: { stroke: palette.text, strokeWidth: 2 },
    }
    return (
        <View aria-hidden pointerEvents="none" className="absolute inset-0">
            <Svg width={view.width} height={view.height}>
                {circles.map(({ id, centre, radiusM, tone }) => {
                    const { x, y } = toPixel(view, centre)
                    return (
                        <Circle
                            key={id}
                            cx={x}
                            cy={y}
                            r={radiusM / metresPerPixel(view)}
                            fill={getMarkerColours({ tone }, palette).accent}
                            fillOpacity={0.14}
                        />
                    )
                })}
                {routes
                    .filter(({ points }) => points.length > 1)
                    .map((route) => (
                        <Polyline
                            key={route.id}
                            points={toPolyline(route, view)}
                            fill="none"
                            strokeLinecap="round"
                            strokeLinejoin="round"
                            {...strokes[route.kind]}
                        />
                    ))}
            </Svg>
        </View>
    )
}
