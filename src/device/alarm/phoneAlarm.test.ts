import { beforeEach, expect, jest, test } from '@jest/globals'
import { createAudioPlayer, setAudioModeAsync } from 'expo-audio'
import { Platform, Vibration } from 'react-native'
import { createPhoneAlarm } from './phoneAlarm'

jest.mock('expo-audio', () => ({
    createAudioPlayer: jest.fn(),
    setAudioModeAsync: jest.fn(),
}))
jest.mock('../../../assets/sounds/alarm.wav', () => 'alarm')
jest.mock('../../../assets/sounds/chime.wav', () => 'chime')
jest.mock('../../../assets/sounds/warning.wav', () => 'warning')

let playerCalls: string[] = []

beforeEach(() => {
    jest.useFakeTimers()
    jest.clearAllTimers()
    playerCalls = []
    jest.spyOn(Vibration, 'vibrate').mockClear().mockReturnValue()
    jest.spyOn(Vibration, 'cancel').mockClear().mockReturnValue()
    const player = (sound: string) => ({
        loop: false,
        playing: false,
        play() {
            this.playing = true
            playerCalls.push(`${this.loop ? 'loop' : 'play'} ${sound}`)
        },
        seekTo: (second: number) =>
            playerCalls.push(`seek ${sound} to ${second}`),
        pause: () => playerCalls.push(`pause ${sound}`),
        remove: () => playerCalls.push(`remove ${sound}`),
        release: () => playerCalls.push(`release ${sound}`),
    })
    jest.mocked(createAudioPlayer).mockImplementation(player as never)
})

test('two emergencies make one alarm, which sounds and vibrates even on silent', () => {
    const alarm = createPhoneAlarm()
    alarm.ring()
    alarm.ring()
    expect(playerCalls).toEqual(['loop alarm'])
    expect(setAudioModeAsync).toHaveBeenCalledWith(
        expect.objectContaining({ playsInSilentMode: true }),
    )
    expect(jest.mocked(Vibration.vibrate).mock.calls).toEqual([
        [Platform.OS === 'ios' ? [0, 1250] : [0, 600, 650], true],
    ])
})

test('an alarm that the system stopped starts again by itself, until it is silenced', () => {
    const alarm = createPhoneAlarm()
    alarm.ring()
    const siren = jest.mocked(createAudioPlayer).mock.results.at(-1)!.value
    jest.advanceTimersByTime(2500)
    expect(playerCalls).toEqual(['loop alarm'])

    Object.assign(siren, { playing: false })
    jest.advanceTimersByTime(2500)
    expect(playerCalls).toEqual(['loop alarm', 'loop alarm'])

    alarm.silence()
    jest.advanceTimersByTime(60_000)
    expect(Vibration.vibrate).toHaveBeenCalledTimes(3)
})

test('vibration alone makes no sound until the alarm rings', () => {
    const alarm = createPhoneAlarm()
    alarm.vibrate()
    jest.advanceTimersByTime(2500)
    expect(Vibration.vibrate).toHaveBeenCalledTimes(2)
    expect(playerCalls).toEqual([])

    alarm.ring()
    expect(playerCalls).toEqual(['loop alarm'])

    alarm.vibrate()
    expect(playerCalls.at(-1)).toBe('release alarm')
    expect(Vibration.cancel).not.toHaveBeenCalled()

    alarm.silence()
    expect(Vibration.cancel).toHaveBeenCalledTimes(1)
})

test('silence leaves no player for the system to resume, and the next emergency rings again', () => {
    const alarm = createPhoneAlarm()
    alarm.ring()
    alarm.silence()
    alarm.silence()
    alarm.ring()
    expect(playerCalls).toEqual([
        'loop alarm',
        'pause alarm',
        'remove alarm',
        'release alarm',
        'loop alarm',
    ])
    expect(Vibration.cancel).toHaveBeenCalledTimes(1)
})

test('each chime is rewound, because a finished player stays at its end', () => {
    const alarm = createPhoneAlarm()
    alarm.chime()
    alarm.chime()
    expect(playerCalls.slice(2)).toEqual(['seek chime to 0', 'play chime'])
    expect(Vibration.vibrate).not.toHaveBeenCalled()
})

test("a warning sounds and buzzes once, and leaves a siren's vibration alone", () => {
    const alarm = createPhoneAlarm()
    alarm.warn()
    alarm.ring()
    alarm.warn()
    expect(
        playerCalls.filter((sound) => sound === 'play warning'),
    ).toHaveLength(2)
    expect(jest.mocked(Vibration.vibrate).mock.calls).toEqual([
        [600],
        [expect.any(Array), true],
    ])
})
