import { SECOND } from '@wardline/domain/time/units'
import { useEffect, useEffectEvent, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { PressableProps } from 'react-native'
import { useServices } from '../../context/ServicesContext'

export const HOLD_SECONDS = 3

interface HoldHandlers {
    readonly onHeld: () => void
    /** Let go too soon, or activated by a screen reader. */
    readonly onTap: () => void
}

interface Hold {
    /** Null while nothing is held. */
    readonly secondsLeft: number | null
    readonly pressable: PressableProps
}

/** The three-second hold that sends an SOS, with a tick each second. It looks for a fix meanwhile. */
export function useHold({ onHeld, onTap }: HoldHandlers): Hold {
    const { t } = useTranslation()
    const { devices, locationWatcher, toast } = useServices()
    const [secondsLeft, setSecondsLeft] = useState<number | null>(null)
    const stop = useRef<() => void>(undefined)
    const touch = useRef<'undecided' | 'held'>(undefined)

    // The system can take a touch away, or the button can go, while the finger believes that it is still holding.
    function conclude(): void {
        if (touch.current === 'undecided') {
            devices.system.haptic('failure')
            toast(t('emergency.holdBroken'))
        }
        touch.current = undefined
    }

    const abandon = useEffectEvent(() => {
        stop.current?.()
        conclude()
    })
    useEffect(
        () => () => {
            abandon()
        },
        [],
    )

    function begin(): void {
        stop.current?.()
        touch.current = 'undecided'
        let left = HOLD_SECONDS
        const stopWatching = locationWatcher.watch()
        // A timer of its own, because a long press is called off when a shaking finger moves ten points.
        const ticker = setInterval(() => {
            left -= 1
            devices.system.haptic(left > 0 ? 'tick' : 'success')
            if (left > 0) {
                setSecondsLeft(left)
                return
            }
            touch.current = 'held'
            onHeld()
            stop.current?.()
        }, SECOND)
        stop.current = () => {
            stop.current = undefined
            clearInterval(ticker)
            stopWatching()
            setSecondsLeft(null)
        }
        devices.system.haptic('tick')
        setSecondsLeft(left)
    }

    return {
        secondsLeft,
        pressable: {
            role: 'button',
            // Neither JavaScript nor Android's own scrolling may take over a finger that drifts.
            cancelable: false,
            blockNativeResponder: true,
            pressRetentionOffset: 120,
            onPressIn: begin,
            onPressOut: () => {
                stop.current?.()
                // The press that follows this release is no tap, but a later one by a screen reader is.
                setTimeout(() => {
                    if (!stop.current) conclude()
                }, SECOND / 4)
            },
            onPress: () => {
                if (touch.current === 'held') return
                touch.current = undefined
                onTap()
            },
            // Having a handler at all keeps a phone's browser from opening its own menu mid-hold.
            onLongPress: () => undefined,
            delayLongPress: HOLD_SECONDS * SECOND,
        },
    }
}
