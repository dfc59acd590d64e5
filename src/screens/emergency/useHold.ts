import { SECOND } from '@wardline/domain/time/units'
import { useEffect, useRef, useState } from 'react'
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
    const { devices, tracker } = useServices()
    const [secondsLeft, setSecondsLeft] = useState<number | null>(null)
    const stop = useRef<() => void>(undefined)
    const wasHeld = useRef(false)

    useEffect(() => () => stop.current?.(), [])

    function begin(): void {
        stop.current?.()
        wasHeld.current = false
        let left = HOLD_SECONDS
        const stopWatching = tracker.watch()
        // A timer of its own, because a long press is called off when a shaking finger moves ten points.
        const ticker = setInterval(() => {
            left -= 1
            devices.handset.haptic(left > 0 ? 'tick' : 'success')
            if (left > 0) {
                setSecondsLeft(left)
                return
            }
            wasHeld.current = true
            onHeld()
            stop.current?.()
        }, SECOND)
        stop.current = () => {
            stop.current = undefined
            clearInterval(ticker)
            stopWatching()
            setSecondsLeft(null)
        }
        devices.handset.haptic('tick')
        setSecondsLeft(left)
    }

    return {
        secondsLeft,
        pressable: {
            role: 'button',
            cancelable: false,
            pressRetentionOffset: 120,
            onPressIn: begin,
            onPressOut: () => {
                stop.current?.()
                // The press that follows this release is no tap, but a later one by a screen reader is.
                setTimeout(() => {
                    wasHeld.current = false
                }, SECOND / 4)
            },
            onPress: () => {
                if (!wasHeld.current) onTap()
            },
            // Having a handler at all keeps a phone's browser from opening its own menu mid-hold.
            onLongPress: () => undefined,
            delayLongPress: HOLD_SECONDS * SECOND,
        },
    }
}
