import { ANSWER_TIME } from '@wardline/domain/welfare/rules'
import type { ReactNode } from 'react'
import { View } from 'react-native'
import Svg, { Circle } from 'react-native-svg'
import { AppText } from '../../components/AppText'
import { Icon } from '../../components/Icon'
import { useNow } from '../../context/useNow'
import { useFormats } from '../../i18n/formats'
import { usePalette } from '../../theme/paperThemes'

interface CountdownRingProps {
    /** With none, the server is not counting, and the ring stays full. */
    readonly dueAt: number | null
    readonly size: number
}

const STROKE = 12

export function CountdownRing({ dueAt, size }: CountdownRingProps): ReactNode {
    const { foreground, background } = usePalette().warn
    const { stopwatch } = useFormats()
    const now = useNow()
    const left = Math.max(0, Math.min(ANSWER_TIME, (dueAt ?? Infinity) - now))
    const r = (size - STROKE) / 2
    const ring = { r, cx: '50%', cy: '50%', strokeWidth: STROKE, fill: 'none' }
    const length = 2 * Math.PI * r
    return (
        <View
            className="items-center justify-center"
            style={{ width: size, height: size }}
        >
            <View aria-hidden className="absolute inset-0 -rotate-90">
                <Svg width={size} height={size}>
                    <Circle {...ring} stroke={background} />
                    <Circle
                        {...ring}
                        stroke={foreground}
                        strokeLinecap="round"
                        strokeDasharray={length}
                        strokeDashoffset={length * (1 - left / ANSWER_TIME)}
                    />
                </Svg>
            </View>
            {dueAt === null ? (
                <Icon name="heart-pulse" size={size / 3} color={foreground} />
            ) : (
                <AppText
                    role="timer"
                    variant="headlineLarge"
                    tabular
                    allowFontScaling={false}
                    style={{ fontSize: size / 4, lineHeight: size / 3 }}
                >
                    {stopwatch(left)}
                </AppText>
            )}
        </View>
    )
}
