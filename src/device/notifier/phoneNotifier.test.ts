// First, so that its mocks are in place before the adapter loads.
import {
    isIos,
    nativeSystem,
    readLockScreen,
    resetNativeSystem,
    setAppState,
    tapNotification,
} from '../../test/nativeSystem'

import { readFileSync } from 'node:fs'
import { beforeEach, expect, jest, test } from '@jest/globals'
import * as Notifications from 'expo-notifications'
import { notifications as texts } from '../../i18n/locales/en/notifications'
import { phoneSystem } from '../system/phoneSystem'
import { ALARM_SOUND_LENGTH, type LocalNotification } from './notifier'
import { createPhoneNotifier } from './phoneNotifier'

const ROUND_DUE: LocalNotification = {
    id: 'due',
    title: 'Round due',
    body: 'Night perimeter',
    sound: 'chime',
    href: '/patrol',
}

const settle = (milliseconds = 0) => jest.advanceTimersByTimeAsync(milliseconds)

async function start() {
    const openSettings = jest.fn(async () => true)
    const onPermission = jest.fn()
    const notifier = createPhoneNotifier({ ...phoneSystem, openSettings })
    notifier.nameChannels(texts.channels)
    notifier.watchPermission(onPermission)
    await settle()
    return {
        notifier,
        openSettings,
        permission: () => onPermission.mock.lastCall[0],
    }
}

beforeEach(() => {
    jest.useFakeTimers()
    resetNativeSystem()
})

test("Android's alarm plays at the alarm volume, and pops up only over other apps", async () => {
    await start()

    const alarms = [...nativeSystem.channels.values()].filter(
        ({ audioAttributes }) =>
            audioAttributes?.usage === Notifications.AndroidAudioUsage.ALARM,
    )
    const { HIGH, DEFAULT } = Notifications.AndroidImportance
    expect(alarms).toMatchObject(
        isIos
            ? []
            : [
                  { id: 'alarm', importance: HIGH },
                  { id: 'alarmInApp', importance: DEFAULT },
              ],
    )
})

test("the alarm's sound lasts until it is posted again", () => {
    const wav = readFileSync('assets/sounds/alarm_long.wav')

    expect((1000 * wav.readUInt32LE(40)) / wav.readUInt32LE(28)).toBe(
        ALARM_SOUND_LENGTH,
    )
})

test('a silent one neither sounds nor lights the screen', async () => {
    const { notifier } = await start()

    notifier.show({ ...ROUND_DUE, sound: 'silent' })
    await settle()

    expect(nativeSystem.notifications).toMatchObject([
        {
            content: { sound: false, interruptionLevel: 'passive' },
            trigger: { channelId: 'silent' },
        },
    ])
})

test('scheduling one again takes the shown one away, and removing it cancels both', async () => {
    const { notifier } = await start()
    notifier.schedule(ROUND_DUE, 1)
    await settle(1000)
    expect(readLockScreen()).toHaveLength(1)

    notifier.schedule(ROUND_DUE, 5000)
    await settle(4000)
    expect(readLockScreen()).toEqual([])
    expect(await notifier.listIds()).toEqual(['due'])

    notifier.show(ROUND_DUE)
    notifier.remove('due')
    expect(await notifier.listIds()).toEqual([])
})

test('a call that the system refuses does not hold up the next', async () => {
    const { notifier } = await start()

    notifier.schedule(ROUND_DUE, -5000)
    notifier.show({ ...ROUND_DUE, id: 'next' })

    expect(await notifier.listIds()).toEqual(['next'])
})

test('a tap is handed over once, also one that launched the app', async () => {
    const { notifier } = await start()
    const open = jest.fn()
    notifier.show(ROUND_DUE)
    await settle()

    tapNotification()
    notifier.onTap(open)()
    notifier.onTap(open)
    expect(open.mock.calls).toEqual([['/patrol']])

    tapNotification()
    expect(open).toHaveBeenCalledTimes(2)
})

test('it asks while the system still can, then for exact alarms, and after a refusal opens the settings', async () => {
    nativeSystem.permission = {
        status: isIos ? 'undetermined' : 'denied',
        canAskAgain: true,
    }
    nativeSystem.allowsExactAlarms = isIos
    const { notifier, openSettings, permission } = await start()
    const ask = () => notifier.askPermission().then(() => settle())
    expect(permission()).toBe('undetermined')

    await ask()
    expect(permission()).toBe(isIos ? 'granted' : 'inexact')
    await ask()
    expect(permission()).toBe('granted')
    expect(openSettings).not.toHaveBeenCalled()

    nativeSystem.permission = { status: 'denied', canAskAgain: false }
    await ask()
    expect(permission()).toBe('denied')
    expect(openSettings).toHaveBeenCalledTimes(1)
})

test('muting the alarm in the settings counts as a refusal, on coming back to the app', async () => {
    const { permission } = await start()

    if (isIos)
        nativeSystem.permission = {
            status: 'granted',
            ios: { allowsSound: false },
        }
    else
        Object.assign(nativeSystem.channels.get('alarmInApp'), {
            importance: Notifications.AndroidImportance.LOW,
        })
    setAppState('active')
    await settle()

    expect(permission()).toBe('denied')
})
