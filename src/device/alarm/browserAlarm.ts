import { Asset } from 'expo-asset'
import { createStore } from 'zustand/vanilla'
import alarmSound from '../../../assets/sounds/alarm.wav'
import chimeSound from '../../../assets/sounds/chime.wav'
import warningSound from '../../../assets/sounds/warning.wav'
import { vibrateBrowser } from '../system/vibrateBrowser'
import { type Alarm, BUZZ } from './alarm'
import { askToNotify, createBrowserNotifier } from './browserNotifier'

function buzz(): void {
    vibrateBrowser(BUZZ.on)
}

/** The audio element does the looping, because a hidden tab's timers can sleep for a minute. */
export function createBrowserAlarm(): Alarm {
    const siren = new Audio(Asset.fromModule(alarmSound).uri)
    const bell = new Audio(Asset.fromModule(chimeSound).uri)
    // Fetched now, because it plays when the server is out of reach.
    const warning = new Audio(Asset.fromModule(warningSound).uri)
    const blocked = createStore(() => false)
    let buzzing: ReturnType<typeof setInterval> | null = null
    siren.loop = true

    function play(sound: HTMLAudioElement): void {
        // An element whose download failed stays dead until it is loaded again.
        if (sound.error) sound.load()
        sound.play().catch(() => undefined)
        // A browser that refuses leaves the element paused, and that shows at once.
        blocked.setState(sound.paused)
    }

    /** Starting and stopping in one step makes no sound. Safari lifts its block for each element apart. */
    function tryOut(): void {
        for (const sound of [bell, warning, siren].filter(
            ({ paused }) => paused,
        )) {
            play(sound)
            if (sound !== siren || !buzzing) sound.pause()
        }
    }

    tryOut()
    for (const press of ['click', 'keyup']) {
        document.addEventListener(
            press,
            () => {
                // Later, so that a button that shows only while sound is blocked still gets its press.
                if (blocked.getState()) setTimeout(tryOut)
            },
            { capture: true },
        )
    }
    // A headset's pause key must not silence an emergency.
    siren.onpause = () => {
        if (buzzing) play(siren)
    }

    return {
        ring: () => {
            if (buzzing) return
            buzzing = setInterval(buzz, BUZZ.on + BUZZ.off)
            play(siren)
            buzz()
        },
        silence: () => {
            if (!buzzing) return
            clearInterval(buzzing)
            buzzing = null
            siren.pause()
            siren.currentTime = 0
        },
        chime: () => {
            play(bell)
        },
        warn: () => {
            play(warning)
            buzz()
        },
        watchBlocked: (onChange) => {
            onChange(blocked.getState())
            const unsubscribe = blocked.subscribe((isBlocked) => {
                onChange(isBlocked)
            })
            // Only a desk watches. One that was signed in to by hand is never blocked, and so is never unblocked.
            const ask = (): void => void askToNotify()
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
            tryOut()
            return askToNotify()
        },
        setNotification: createBrowserNotifier(),
    }
}
