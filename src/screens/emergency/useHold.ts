import { SECOND } from '@wardline/domain/time/units'
import { usePathname } from 'expo-router'
import { useEffect, useEffectEvent, useId, useRef, useState } from 'react'
import { useTranslation } from 'react-i18next'
import type { PressableProps } from 'react-native'
import { useTouchedSos } from '../../components/shell/sosTouch'
import { useServices } from '../../context/ServicesContext'

export const HOLD_SECONDS = 3

/** Whether the patroller holds SOS or is on its page. A change of screen that would interrupt them waits for this. */
export function useIsSendingSos(): boolean {
    const pathname = usePathname()
    return useTouchedSos() !== null || pathname === '/patrol/sos'
}

interface HoldHandlers {
    readonly onHeld: () => void
    /** Released too soon, or activated by a screen reader. */
    readonly onTap: () => void
}

interface Hold {
    /** Null while nothing is held. */
    readonly secondsLeft: number | null
    readonly pressable: PressableProps
}

/** The three-second hold that sends an SOS, with a haptic tick each second. It gets a fix and a connection meanwhile. */
export function useHold({ onHeld, onTap }: HoldHandlers): Hold {
    const { t } = useTranslation()
    const { devices, locationWatcher, sos, toast } = useServices()
    const id = useId()
    const [secondsLeft, setSecondsLeft] = useState<number | null>(null)
    const stop = useRef<() => void>(undefined)
    const touch = useRef<'undecided' | 'held'>(undefined)

    // The system can cancel a touch, or the button can unmount, while the user is still holding.
    function endTouch(): void {
        if (touch.current === 'undecided') {
            devices.system.haptic('failure')
            toast(t('emergency.holdBroken'))
        }
        touch.current = undefined
        useTouchedSos.setState((touched) => (touched === id ? null : touched))
    }

    const cancel = useEffectEvent(() => {
        stop.current?.()
        endTouch()
    })
    useEffect(
        () => () => {
            cancel()
        },
        [],
    )

    function start(): void {
        stop.current?.()
        touch.current = 'undecided'
        let left = HOLD_SECONDS
        const stopWatching = locationWatcher.watch()
        sos.preconnect()
        // Not `onLongPress`, which is cancelled when a shaking finger moves ten points.
        const interval = setInterval(() => {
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
            clearInterval(interval)
            stopWatching()
            setSecondsLeft(null)
        }
        devices.system.haptic('tick')
        setSecondsLeft(left)
        useTouchedSos.setState(id)
    }

    return {
        secondsLeft,
        pressable: {
            role: 'button',
            // Neither JavaScript nor Android's own scrolling may take over a finger that drifts.
            cancelable: false,
            blockNativeResponder: true,
            pressRetentionOffset: 120,
            onPressIn: start,
            onPressOut: () => {
                stop.current?.()
                // The `onPress` that follows this release is not a tap, but a later one from a screen reader is.
                setTimeout(() => {
                    if (!stop.current) endTouch()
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
