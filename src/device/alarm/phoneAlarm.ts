import {
    type AudioPlayer,
    createAudioPlayer,
    setAudioModeAsync,
} from 'expo-audio'
import { Platform, Vibration } from 'react-native'
import alarmSound from '../../../assets/sounds/alarm.wav'
import chimeSound from '../../../assets/sounds/chime.wav'
import warningSound from '../../../assets/sounds/warning.wav'
import { type Alarm, VIBRATION } from './alarm'

// iOS buzzes for a fixed time, and reads a pattern as the gaps alone.
const PATTERN =
    Platform.OS === 'ios'
        ? [0, VIBRATION.on + VIBRATION.off]
        : [0, VIBRATION.on, VIBRATION.off]
const RESUME_INTERVAL = 2 * (VIBRATION.on + VIBRATION.off)

function createPlayer(sound: number): AudioPlayer {
    void setAudioModeAsync({
        playsInSilentMode: true,
        interruptionMode: 'duckOthers',
    })
    return createAudioPlayer(sound)
}

function playFromStart(player: AudioPlayer): void {
    void player.seekTo(0)
    player.play()
}

export function createPhoneAlarm(): Alarm {
    let siren: AudioPlayer | null = null
    let chime: AudioPlayer | null = null
    let warning: AudioPlayer | null = null
    let timer: ReturnType<typeof setInterval> | undefined

    // A call, another app's sound or an unplugged headset stops the player for good, and a locked screen ends the vibration.
    function keepRunning(): void {
        timer ??= setInterval(keepRunning, RESUME_INTERVAL)
        Vibration.vibrate(PATTERN, true)
        if (siren && !siren.playing) siren.play()
    }

    function stopSiren(): void {
        // A player that is only paused in the background starts again when the app comes to the front.
        siren?.pause()
        siren?.remove()
        siren?.release()
        siren = null
    }

    return {
        ring: () => {
            if (siren) return
            siren = createPlayer(alarmSound)
            siren.loop = true
            keepRunning()
        },
        vibrate: () => {
            stopSiren()
            if (!timer) keepRunning()
        },
        silence: () => {
            if (!timer) return
            clearInterval(timer)
            timer = undefined
            Vibration.cancel()
            stopSiren()
        },
        chime: () => {
            chime ??= createPlayer(chimeSound)
            playFromStart(chime)
        },
        warn: () => {
            warning ??= createPlayer(warningSound)
            playFromStart(warning)
            // A single buzz would replace the repeating pattern.
            if (!timer) Vibration.vibrate(VIBRATION.on)
        },
        watchBlocked: (onChange) => {
            onChange(false)
            return () => undefined
        },
        unblock: () => Promise.resolve(),
        setNotification: () => undefined,
    }
}
