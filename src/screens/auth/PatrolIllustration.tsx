import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, {
    Circle,
    Ellipse,
    G,
    Path,
    Polygon,
    Polyline,
} from 'react-native-svg'
import { usePalette } from '../../theme/paperThemes'
import { darkPalette } from '../../theme/tokens'
import { IsometricBlock } from './IsometricBlock'
import { toSvgPoints, project, type Point3D } from './isometric'

function toTransform(point: Point3D): string {
    const { cx, cy } = project(point)
    return `translate(${cx} ${cy})`
}

function Pin({
    at,
    verified,
}: {
    readonly at: Point3D
    readonly verified?: boolean
}): ReactNode {
    const { good, muted, card } = usePalette()
    const foreground = verified ? good.foreground : muted
    return (
        <G transform={toTransform(at)}>
            <Ellipse rx={32} ry={18} fill={foreground} opacity={0.14} />
            <Ellipse rx={7} ry={4} fill={foreground} />
            <Path d="M0 0v-22" stroke={foreground} strokeWidth={2.5} />
            <Circle
                cy={-36}
                r={15}
                fill={verified ? foreground : card}
                stroke={foreground}
                strokeWidth={2.5}
            />
            {verified ? (
                <Path
                    d="m-7-36 5 5 9-10"
                    fill="none"
                    stroke={card}
                    strokeWidth={3}
                />
            ) : (
                <Circle cy={-36} r={4} fill={foreground} />
            )}
        </G>
    )
}

/** A depot at night, with a patroller part of the way round it. It fills its parent. */
export function PatrolIllustration(): ReactNode {
    const { primary, muted, card } = usePalette()
    const patroller: Point3D = [6.7, 5.2]
    return (
        <View aria-hidden className="absolute inset-0">
            <Svg width="100%" height="100%" viewBox="-330 -80 660 460">
                <IsometricBlock x={[0, 10.5]} y={[0, 10.5]} z={[-0.4, 0]} />
                <IsometricBlock
                    x={[0.9, 3.3]}
                    y={[0.9, 3.3]}
                    z={[0, 3]}
                    windows={['....', '.o..', '....', 'o..o', '..o.']}
                />
                <IsometricBlock
                    x={[5.2, 9.5]}
                    y={[0.9, 3.4]}
                    z={[0, 1.4]}
                    windows={['.....', '.o..o']}
                />
                <IsometricBlock
                    x={[0.9, 2.9]}
                    y={[5, 7.2]}
                    z={[0, 1]}
                    windows={['o..']}
                />
                <G strokeLinecap="round" strokeLinejoin="round">
                    <Polyline
                        points={toSvgPoints(
                            patroller,
                            [9.3, 5.2],
                            [9.3, 9.3],
                            [4.3, 9.3],
                        )}
                        fill="none"
                        stroke={muted}
                        strokeWidth={2.5}
                        strokeDasharray="2 9"
                    />
                    <Polyline
                        points={toSvgPoints(
                            [1.5, 9.3],
                            [4.3, 9.3],
                            [4.3, 5.2],
                            patroller,
                        )}
                        fill="none"
                        stroke={primary.foreground}
                        strokeWidth={5}
                    />
                    <Polygon
                        points={toSvgPoints(
                            [6.9, 5.2, 0.45],
                            [8.5, 4.6],
                            [8.7, 5.2],
                            [8.5, 5.8],
                        )}
                        fill={darkPalette.warn.foreground}
                        opacity={0.4}
                    />
                    <Pin at={[4.3, 5.2]} verified />
                    <Pin at={[1.5, 9.3]} verified />
                    <G
                        transform={toTransform(patroller)}
                        fill={primary.foreground}
                    >
                        <Ellipse rx={24} ry={14} opacity={0.2} />
                        <Path
                            d="M-9 0v-16a9 9 0 0 1 18 0V0a9 5 0 0 1-18 0z"
                            stroke={card}
                            strokeWidth={2}
                        />
                        <Circle cy={-33} r={8} stroke={card} strokeWidth={2} />
                    </G>
                    <IsometricBlock x={[5.7, 7.7]} y={[7.2, 8]} z={[0, 0.6]} />
                    <Pin at={[9.3, 5.2]} />
                    <Pin at={[9.3, 9.3]} />
                </G>
            </Svg>
        </View>
    )
}
