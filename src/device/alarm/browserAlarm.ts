import { Asset } from 'expo-asset'
import { createStore } from 'zustand/vanilla'
import alarmSound from '../../../assets/sounds/alarm.wav'
import chimeSound from '../../../assets/sounds/chime.wav'
import warningSound from '../../../assets/sounds/warning.wav'
import { reportDeviceError } from '../diagnostics/deviceErrors'
import { vibrateBrowser } from '../system/vibrateBrowser'
import { type Alarm, VIBRATION } from './alarm'
import {
    requestNotificationPermission,
    createBrowserNotifier,
} from './browserNotifier'

function vibrate(): void {
    vibrateBrowser(VIBRATION.on)
}

function reportPlayError(error: unknown): void {
    // Probing for autoplay causes both of these, and the desk shows when sound is blocked.
    const isExpected =
        error instanceof Error &&
        ['NotAllowedError', 'AbortError'].includes(error.name)
    if (!isExpected) reportDeviceError('alarm.play', error)
}

/** The audio element does the looping, because a hidden tab's timers can sleep for a minute. */
export function createBrowserAlarm(): Alarm {
    const siren = new Audio(Asset.fromModule(alarmSound).uri)
    const chime = new Audio(Asset.fromModule(chimeSound).uri)
    // Fetched now, because it plays when the server is unreachable.
    const warning = new Audio(Asset.fromModule(warningSound).uri)
    const blocked = createStore(() => false)
    let vibrationTimer: ReturnType<typeof setInterval> | undefined
    let isRinging = false
    siren.loop = true

    function play(sound: HTMLAudioElement): void {
        // An element whose download failed stays dead until it is loaded again.
        if (sound.error) sound.load()
        sound.play().catch(reportPlayError)
        // A browser that refuses leaves the element paused, and that shows at once.
        blocked.setState(sound.paused)
    }

    /** Starting and stopping in one step makes no sound. Safari lifts its block for each element apart. */
    function probeAutoplay(): void {
        for (const sound of [chime, warning, siren].filter(
            ({ paused }) => paused,
        )) {
            play(sound)
            if (sound !== siren || !isRinging) sound.pause()
        }
    }

    probeAutoplay()
    for (const press of ['click', 'keyup']) {
        document.addEventListener(
            press,
            () => {
                // Later, so that a button that shows only while sound is blocked still gets its press.
                if (blocked.getState()) setTimeout(probeAutoplay)
            },
            { capture: true },
        )
    }
    // A headset's pause key must not silence an emergency.
    siren.onpause = () => {
        if (isRinging) play(siren)
    }

    function startVibrating(): void {
        if (vibrationTimer) return
        vibrationTimer = setInterval(vibrate, VIBRATION.on + VIBRATION.off)
        vibrate()
    }

    function stopSiren(): void {
        if (!isRinging) return
        isRinging = false
        siren.pause()
        siren.currentTime = 0
    }

    return {
        ring: () => {
            if (isRinging) return
            isRinging = true
            play(siren)
            startVibrating()
        },
        vibrate: () => {
            stopSiren()
            startVibrating()
        },
        silence: () => {
            stopSiren()
            clearInterval(vibrationTimer)
            vibrationTimer = undefined
        },
        chime: () => {
            play(chime)
        },
        warn: () => {
            play(warning)
            vibrate()
        },
        watchBlocked: (onChange) => {
            onChange(blocked.getState())
            const unsubscribe = blocked.subscribe((isBlocked) => {
                onChange(isBlocked)
            })
            // Only a desk watches. One that was signed in to by hand is never blocked, and so is never unblocked.
            const ask = (): void => void requestNotificationPermission()
            document.addEventListener('click', ask, {
                capture: true,
                once: true,
            })
            return () => {
                unsubscribe()
                document.removeEventListener('click', ask, { capture: true })
            }
        },
        unblock: () => {
            probeAutoplay()
            return requestNotificationPermission()
        },
        setNotification: createBrowserNotifier(),
    }
}
