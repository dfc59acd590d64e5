import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Path, Polyline } from 'react-native-svg'
import { usePalette } from '../../theme/paperThemes'
import { getMarkerColours } from './MarkerDot'
import type { MapCircle, MapRoute, MapScene } from './scene'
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

/** Circles as one SVG path, which is filled once however many of them overlap. */
function toPath(circles: readonly MapCircle[], view: Viewport): string {
    return circles
        .map(({ centre, radiusM }) => {
            const { x, y } = toPixel(view, centre)
            const radius = radiusM / metresPerPixel(view)
            const arc = `a${radius} ${radius} 0 1 0`
            return `M${x - radius} ${y}${arc} ${2 * radius} 0${arc} ${-2 * radius} 0Z`
        })
        .join('')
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
    const tones = [...new Set(circles.map(({ tone }) => tone))]
    return (
        <View aria-hidden pointerEvents="none" className="absolute inset-0">
            <Svg width={view.width} height={view.height}>
                {tones.map((tone) => {
                    const { accent } = getMarkerColours({ tone }, palette)
                    return (
                        <Path
                            key={tone}
                            d={toPath(
                                circles.filter(
                                    (circle) => circle.tone === tone,
                                ),
                                view,
                            )}
                            // A grey fill says nothing, and only dulls the map.
                            fill={tone === 'neutral' ? 'none' : accent}
                            fillOpacity={0.12}
                            fillRule="nonzero"
                            stroke={accent}
                            strokeOpacity={0.25}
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
