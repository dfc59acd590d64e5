import {
    type AudioPlayer,
    createAudioPlayer,
    setAudioModeAsync,
} from 'expo-audio'
import { Platform, Vibration } from 'react-native'
import alarmSound from '../../../assets/sounds/alarm.wav'
import chimeSound from '../../../assets/sounds/chime.wav'
import warningSound from '../../../assets/sounds/warning.wav'
import { type Alarm, BUZZ } from './alarm'

// iOS buzzes for a fixed time, and reads a pattern as the gaps alone.
const PATTERN =
    Platform.OS === 'ios' ? [0, BUZZ.on + BUZZ.off] : [0, BUZZ.on, BUZZ.off]
const INSIST_EVERY = 2 * (BUZZ.on + BUZZ.off)

function playerOf(sound: number): AudioPlayer {
    void setAudioModeAsync({
        playsInSilentMode: true,
        interruptionMode: 'duckOthers',
    })
    return createAudioPlayer(sound)
}

// A call, another app's sound or an unplugged headset stops the player for good, and a locked screen ends the vibration.
function insist(siren: AudioPlayer): void {
    Vibration.vibrate(PATTERN, true)
    if (!siren.playing) siren.play()
}

function playFromStart(player: AudioPlayer): void {
    void player.seekTo(0)
    player.play()
}

export function createPhoneAlarm(): Alarm {
    let siren: AudioPlayer | null = null
    let bell: AudioPlayer | null = null
    let warning: AudioPlayer | null = null
    let ticker: ReturnType<typeof setInterval> | undefined

    return {
        ring: () => {
            if (siren) return
            siren = playerOf(alarmSound)
            siren.loop = true
            ticker = setInterval(insist, INSIST_EVERY, siren)
            insist(siren)
        },
        silence: () => {
            if (!siren) return
            clearInterval(ticker)
            Vibration.cancel()
            // A player that is only paused in the background starts again when the app comes to the front.
            siren.pause()
            siren.remove()
            siren.release()
            siren = null
        },
        chime: () => {
            bell ??= playerOf(chimeSound)
            playFromStart(bell)
        },
        warn: () => {
            warning ??= playerOf(warningSound)
            playFromStart(warning)
            // A single buzz would replace the siren's pattern.
            if (!siren) Vibration.vibrate(BUZZ.on)
        },
        watchBlocked: (onChange) => {
            onChange(false)
            return () => undefined
        },
        unblock: () => Promise.resolve(),
        setNotification: () => undefined,
    }
}
