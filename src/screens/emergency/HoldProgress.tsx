import { SECOND } from '@wardline/domain/time/units'
import { type ReactNode, useEffect } from 'react'
import { useTranslation } from 'react-i18next'
import { useWindowDimensions, View } from 'react-native'
import {
    createAnimatedComponent,
    Easing,
    ReduceMotion,
    useAnimatedProps,
    useSharedValue,
    withTiming,
} from 'react-native-reanimated'
import Svg, { Circle } from 'react-native-svg'
import { Icon } from '../../components/Icon'
import { AppText } from '../../components/AppText'
import { usePalette } from '../../theme/paperThemes'
import { HOLD_SECONDS } from './useHold'

interface HoldProgressProps {
    readonly secondsLeft: number | null
}

const SIZE = 232
/** In a narrower window, which is a browser that is zoomed in, it shrinks to fit. */
const FULL_SIZE_WIDTH = 320
const RING = {
    cx: SIZE / 2,
    cy: SIZE / 2,
    r: 108,
    strokeWidth: 12,
    fill: 'none',
}
const CIRCUMFERENCE = 2 * Math.PI * RING.r
const AnimatedCircle = createAnimatedComponent(Circle)

function ProgressRing({ colour }: { readonly colour: string }): ReactNode {
    const gap = useSharedValue(CIRCUMFERENCE)
    const animatedProps = useAnimatedProps(() => ({
        strokeDashoffset: gap.get(),
    }))

    useEffect(() => {
        gap.set(
            withTiming(0, {
                duration: HOLD_SECONDS * SECOND,
                easing: Easing.linear,
                // A ring that jumped to full would say "sent" three seconds early.
                reduceMotion: ReduceMotion.Never,
            }),
        )
    }, [gap])

    return (
        <AnimatedCircle
            {...RING}
            stroke={colour}
            strokeLinecap="round"
            strokeDasharray={CIRCUMFERENCE}
            animatedProps={animatedProps}
        />
    )
}

/** The red disc, and the ring that closes around it while it is held. */
export function HoldProgress({ secondsLeft }: HoldProgressProps): ReactNode {
    const { t } = useTranslation()
    const { emergency, bad } = usePalette()
    const scale = Math.min(1, useWindowDimensions().width / FULL_SIZE_WIDTH)
    return (
        <View
            aria-hidden
            className="items-center justify-center"
            style={{
                width: SIZE * scale,
                height: SIZE * scale,
                pointerEvents: 'none',
            }}
        >
            <View className="absolute inset-0 -rotate-90">
                <Svg
                    width={SIZE * scale}
                    height={SIZE * scale}
                    viewBox={`0 0 ${SIZE} ${SIZE}`}
                >
                    <Circle {...RING} stroke={bad.background} />
                    {secondsLeft !== null && (
                        <ProgressRing colour={bad.foreground} />
                    )}
                </Svg>
            </View>
            <View
                className="h-[76%] w-[76%] items-center justify-center rounded-full"
                style={{ backgroundColor: emergency.background }}
            >
                <Icon
                    name="alarm-light"
                    size={56 * scale}
                    color={emergency.foreground}
                />
                <AppText
                    variant="headlineLarge"
                    tone="emergency"
                    tabular
                    selectable={false}
                    allowFontScaling={false}
                >
                    {secondsLeft ?? t('emergency.sos')}
                </AppText>
            </View>
        </View>
    )
}
