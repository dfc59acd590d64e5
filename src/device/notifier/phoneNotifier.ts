import { SECOND } from '@wardline/domain/time/units'
import * as Notifications from 'expo-notifications'
import pLimit from 'p-limit'
import { Platform } from 'react-native'
import { VIBRATION } from '../alarm/alarm'
import { catchDeviceError } from '../diagnostics/deviceErrors'
import type { System } from '../system/system'
import type {
    LocalNotification,
    NotificationPermission,
    NotificationSound,
    Notifier,
} from './notifier'

const { LOW, DEFAULT, HIGH } = Notifications.AndroidImportance

type Channel = Omit<Notifications.NotificationChannelInput, 'name'>

const BUZZES = Array.from({ length: 8 }, (_, index) => [
    index && VIBRATION.off,
    VIBRATION.on,
]).flat()

// At the alarm's volume, which neither silent mode nor the media volume turns down.
const ALARM = {
    sound: 'alarm_long.wav',
    audioAttributes: { usage: Notifications.AndroidAudioUsage.ALARM },
}

// Android fixes a channel's sound and importance when it is first created, so changing either takes a new id.
const CHANNELS: Record<NotificationSound, Channel> = {
    alarm: {
        ...ALARM,
        importance: HIGH,
        enableVibrate: true,
        vibrationPattern: BUZZES,
    },
    alarmInApp: { ...ALARM, importance: DEFAULT, enableVibrate: false },
    // An iPhone vibrates only for a notification that has a sound.
    vibrate: {
        sound: 'silence.wav',
        importance: HIGH,
        enableVibrate: true,
        vibrationPattern: BUZZES,
    },
    chime: { sound: 'chime.wav', importance: DEFAULT, enableVibrate: true },
    silent: { sound: null, importance: LOW, enableVibrate: false },
}

/** The person can mute the alarm and leave notifications on. */
async function isAlarmMuted({
    ios,
}: Notifications.NotificationPermissionsStatus): Promise<boolean> {
    if (Platform.OS === 'ios') return ios?.allowsSound === false
    const channels = await Notifications.getNotificationChannelsAsync()
    return channels.some(
        ({ id, importance, sound }) =>
            id.startsWith('alarm') && (importance < DEFAULT || !sound),
    )
}

async function readPermission(): Promise<NotificationPermission> {
    const answer = await Notifications.getPermissionsAsync()
    // Android says "denied" before it has ever asked.
    if (answer.status !== Notifications.PermissionStatus.GRANTED)
        return answer.canAskAgain ? 'undetermined' : 'denied'
    if (await isAlarmMuted(answer)) return 'denied'
    const exact = await Notifications.getExactAlarmPermissionsAsync()
    return exact.granted ? 'granted' : 'inexact'
}

function post(
    { id, title, body, sound, href }: LocalNotification,
    trigger: Notifications.NotificationTriggerInput,
): Promise<string> {
    return Notifications.scheduleNotificationAsync({
        identifier: id,
        content: {
            title,
            body,
            data: href ? { href } : {},
            sound: CHANNELS[sound].sound ?? false,
            // A passive one does not light the screen either.
            interruptionLevel: sound === 'silent' ? 'passive' : 'active',
        },
        trigger,
    })
}

async function remove(id: string): Promise<void> {
    await Notifications.cancelScheduledNotificationAsync(id)
    await Notifications.dismissNotificationAsync(id)
}

function onTap(handler: (href: string) => void): () => void {
    function open(response: Notifications.NotificationResponse | null): void {
        const href = response?.notification.request.content.data?.href
        Notifications.clearLastNotificationResponse()
        if (typeof href === 'string') handler(href)
    }

    open(Notifications.getLastNotificationResponse())
    const subscription =
        Notifications.addNotificationResponseReceivedListener(open)
    return () => {
        subscription.remove()
    }
}

export function createPhoneNotifier(system: System): Notifier {
    const inOrder = pLimit(1)
    const watchers = new Set<(permission: NotificationPermission) => void>()

    function enqueue(call: () => Promise<unknown>): void {
        inOrder(call).catch(catchDeviceError('alarm.notify'))
    }

    function reportPermission(): void {
        enqueue(async () => {
            const permission = await readPermission()
            for (const onChange of watchers) onChange(permission)
        })
    }

    // Without a handler, whatever comes due while the app is open is dropped.
    Notifications.setNotificationHandler({
        handleNotification: () =>
            Promise.resolve({
                shouldShowBanner: true,
                shouldShowList: true,
                shouldPlaySound: true,
                shouldSetBadge: false,
            }),
    })
    system.onForeground(reportPermission)

    return {
        nameChannels: (names) => {
            if (Platform.OS !== 'android') return
            for (const id of Object.keys(CHANNELS) as NotificationSound[])
                enqueue(() =>
                    Notifications.setNotificationChannelAsync(id, {
                        ...CHANNELS[id],
                        name: names[id],
                    }),
                )
        },
        watchPermission: (onChange) => {
            watchers.add(onChange)
            reportPermission()
        },
        askPermission: async () => {
            const ask = {
                undetermined: Notifications.requestPermissionsAsync,
                denied: system.openSettings,
                inexact: Notifications.requestExactAlarmPermissionsAsync,
                granted: undefined,
            }[await inOrder(readPermission)]
            // Outside the queue, since nobody may ever answer.
            await ask?.()
            reportPermission()
        },
        show: (notification) => {
            const { id, sound } = notification
            // An iPhone has no alarm volume, and its open app already rings through silent mode.
            if (sound === 'alarmInApp' && Platform.OS === 'ios')
                enqueue(() => remove(id))
            else enqueue(() => post(notification, { channelId: sound }))
        },
        schedule: (notification, delay) => {
            enqueue(async () => {
                // It replaces the scheduled one in a single step, so an app that is killed meanwhile leaves one behind.
                await post(notification, {
                    type: Notifications.SchedulableTriggerInputTypes
                        .TIME_INTERVAL,
                    seconds: Math.ceil(delay / SECOND),
                    channelId: notification.sound,
                })
                await Notifications.dismissNotificationAsync(notification.id)
            })
        },
        remove: (id) => {
            enqueue(() => remove(id))
        },
        listIds: () =>
            inOrder(async () => {
                const scheduled =
                    await Notifications.getAllScheduledNotificationsAsync()
                const shown =
                    await Notifications.getPresentedNotificationsAsync()
                return [
                    ...scheduled,
                    ...shown.map(({ request }) => request),
                ].map(({ identifier }) => identifier)
            }),
        onTap,
    }
}
