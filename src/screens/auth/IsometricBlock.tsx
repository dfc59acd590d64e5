import type { ReactNode } from 'react'
import { G, Polygon } from 'react-native-svg'
import { usePalette } from '../../theme/paperThemes'
import { darkPalette } from '../../theme/tokens'
import { toSvgPoints, type Point3D } from './isometric'

type Span = readonly [from: number, to: number]
/** A point on a wall, by its share of the way along and its height. */
type Wall = (along: number, z: number) => Point3D

interface IsometricBlockProps {
    readonly x: Span
    readonly y: Span
    readonly z: Span
    /** Storeys from the ground up, the same on both walls: `o` is a lit window and `.` a dark one. */
    readonly windows?: readonly string[]
}

const LIT_WINDOW_COLOUR = darkPalette.warn.foreground

function toWallPolygon(
    wall: Wall,
    [left, right]: Span,
    [low, high]: Span,
): string {
    return toSvgPoints(
        wall(left, low),
        wall(right, low),
        wall(right, high),
        wall(left, high),
    )
}

function getWindowSpan([from, to]: Span, part: number, parts: number): Span {
    const size = (to - from) / parts
    return [from + (part + 0.28) * size, from + (part + 0.72) * size]
}

export function IsometricBlock({
    x: [x0, x1],
    y: [y0, y1],
    z,
    windows = [],
}: IsometricBlockProps): ReactNode {
    const { card, raised, hairline, primary } = usePalette()
    const [, top] = z
    const walls: { wall: Wall; fill: string }[] = [
        { wall: (along, up) => [x0 + along * (x1 - x0), y1, up], fill: raised },
        {
            wall: (along, up) => [x1, y1 - along * (y1 - y0), up],
            fill: primary.background,
        },
    ]
    const panes = windows.flatMap((storey, level) =>
        Array.from(storey, (pane, column) => ({
            key: `${level} ${column}`,
            lit: pane === 'o',
            along: getWindowSpan([0, 1], column, storey.length),
            up: getWindowSpan(z, level, windows.length),
        })),
    )

    return (
        <G strokeLinejoin="round">
            {walls.map(({ wall, fill }) => (
                <G key={fill}>
                    <Polygon
                        points={toWallPolygon(wall, [0, 1], z)}
                        fill={fill}
                        stroke={hairline}
                    />
                    {panes.map(({ key, lit, along, up }) => (
                        <Polygon
                            key={key}
                            points={toWallPolygon(wall, along, up)}
                            fill={lit ? LIT_WINDOW_COLOUR : primary.foreground}
                            opacity={lit ? 1 : 0.22}
                        />
                    ))}
                </G>
            ))}
            <Polygon
                points={toSvgPoints(
                    [x0, y0, top],
                    [x1, y0, top],
                    [x1, y1, top],
                    [x0, y1, top],
                )}
                fill={card}
                stroke={hairline}
                strokeWidth={1.5}
            />
        </G>
    )
}
