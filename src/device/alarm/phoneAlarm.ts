import {
    type AudioPlayer,
    createAudioPlayer,
    setAudioModeAsync,
} from 'expo-audio'
import { Platform, Vibration } from 'react-native'
import alarmSound from '../../../assets/sounds/alarm.wav'
import chimeSound from '../../../assets/sounds/chime.wav'
import { type Alarm, BUZZ } from './alarm'

// iOS buzzes for a fixed time, and reads a pattern as the gaps alone.
const PATTERN =
    Platform.OS === 'ios' ? [0, BUZZ.on + BUZZ.off] : [0, BUZZ.on, BUZZ.off]

function playerOf(sound: number): AudioPlayer {
    void setAudioModeAsync({
        playsInSilentMode: true,
        interruptionMode: 'duckOthers',
    })
    return createAudioPlayer(sound)
}

export function phoneAlarm(): Alarm {
    let siren: AudioPlayer | null = null
    let bell: AudioPlayer | null = null

    return {
        ring: () => {
            if (siren) return
            Vibration.vibrate(PATTERN, true)
            siren = playerOf(alarmSound)
            siren.loop = true
            siren.play()
        },
        silence: () => {
            if (!siren) return
            Vibration.cancel()
            // A player that is only paused in the background starts again when the app comes to the front.
            siren.pause()
            siren.remove()
            siren.release()
            siren = null
        },
        chime: () => {
            bell ??= playerOf(chimeSound)
            void bell.seekTo(0)
            bell.play()
        },
        watchBlocked: (onChange) => {
            onChange(false)
            return () => undefined
        },
        unblock: () => Promise.resolve(),
        proclaim: () => undefined,
    }
}
