import { setImmediate as nextTurn } from 'node:timers/promises'
import { expect, jest, test } from '@jest/globals'
import { notificationAsync, selectionAsync } from 'expo-haptics'
import { openSettings, openURL } from 'expo-linking'
import { AppState } from 'react-native'
import { phoneSystem } from './phoneSystem'

const mockWakeTags = new Set<string>()
let mockWindow: { staysOn: boolean } | null = null

jest.mock('expo-haptics')
jest.mock('expo-linking', () => ({
    openURL: jest.fn(),
    openSettings: jest.fn(),
}))
// As the library's Android side behaves.
jest.mock('expo-keep-awake', () => ({
    activateKeepAwakeAsync: async (tag = 'default') => {
        if (!mockWindow) throw new Error('The activity is not available')
        if (mockWakeTags.size === 0) mockWindow.staysOn = true
        mockWakeTags.add(tag)
    },
    deactivateKeepAwake: async (tag = 'default') => {
        if (!mockWindow) throw new Error('The activity is not available')
        if (mockWakeTags.delete(tag) && mockWakeTags.size === 0)
            mockWindow.staysOn = false
    },
}))

test.each([
    ['112', 'tel:112'],
    ['+44 (0)20 7946-0018', 'tel:+442079460018'],
    ['(020) 7946 0018,12#', 'tel:02079460018,12%23'],
])('dials %s', async (number, address) => {
    await phoneSystem.dial(number)
    expect(openURL).toHaveBeenLastCalledWith(address)
})

test('a tablet that cannot dial says so', async () => {
    jest.mocked(openURL).mockRejectedValueOnce(new Error('Unable to open URL'))
    await expect(phoneSystem.dial('112')).rejects.toThrow('Unable to open URL')
})

test("opens the app's permissions", async () => {
    expect(await phoneSystem.openSettings()).toBe(true)
    expect(openSettings).toHaveBeenCalledTimes(1)
})

test('each result feels different', () => {
    for (const kind of ['tick', 'success', 'warning', 'failure'] as const)
        phoneSystem.haptic(kind)
    expect(selectionAsync).toHaveBeenCalledTimes(1)
    expect(jest.mocked(notificationAsync).mock.calls.flat()).toEqual([
        'success',
        'warning',
        'error',
    ])
})

test('the screen stays on until the last holder lets go', async () => {
    mockWindow = { staysOn: false }
    const [letGoOfRound, letGoOfSos] = [
        phoneSystem.keepAwake(),
        phoneSystem.keepAwake(),
    ]
    letGoOfRound()
    await nextTurn()
    expect(mockWindow.staysOn).toBe(true)
    letGoOfSos()
    await nextTurn()
    expect(mockWindow.staysOn).toBe(false)
})

test('a screen that comes later, or is recreated, stays on too', async () => {
    mockWindow = null
    const listen = jest.spyOn(AppState, 'addEventListener')
    const letGo = phoneSystem.keepAwake()
    await nextTurn()

    for (mockWindow of [{ staysOn: false }, { staysOn: false }]) {
        listen.mock.lastCall![1]('active')
        await nextTurn()
        expect(mockWindow.staysOn).toBe(true)
    }
    letGo()
})

test('reports coming to the foreground, and not leaving it', () => {
    const [handler, remove] = [jest.fn(), jest.fn()]
    const listen = jest
        .spyOn(AppState, 'addEventListener')
        .mockReturnValueOnce({ remove })
    const stop = phoneSystem.onForeground(handler)
    for (const state of ['inactive', 'background', 'active'] as const)
        listen.mock.lastCall![1](state)
    expect(handler).toHaveBeenCalledTimes(1)
    stop()
    expect(remove).toHaveBeenCalledTimes(1)
})
