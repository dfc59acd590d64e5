import { SECOND } from '@wardline/domain/time/units'

/** With `inexact`, notifications show, but Android may show a scheduled one up to an hour late. */
export type NotificationPermission =
    'undetermined' | 'denied' | 'inexact' | 'granted'

/** `alarmInApp` is the alarm without the pop-up, which would cover the open app's own banner and SOS. */
export type NotificationSound =
    'alarm' | 'alarmInApp' | 'vibrate' | 'chime' | 'silent'

/** The system plays a notification's sound once, so the alarm's is this long. */
export const ALARM_SOUND_LENGTH = 20 * SECOND

export interface LocalNotification {
    /** It replaces whatever is shown or scheduled with this id. */
    readonly id: string
    /** Title and body can be read on a locked phone. */
    readonly title: string
    readonly body: string
    readonly sound: NotificationSound
    /** The screen that a tap opens. Without one, a tap only opens the app. */
    readonly href?: string
}

/** Notifications that the phone shows by itself, with no push service. Calls take effect in order. */
export interface Notifier {
    /** Android lists these in its settings. Call it before anything else. */
    readonly nameChannels: (names: Record<NotificationSound, string>) => void
    /** Reports it as soon as it is known, and whenever it may have changed. */
    readonly watchPermission: (
        onChange: (permission: NotificationPermission) => void,
    ) => void
    /** Asks with the system's dialog where it still can, and otherwise opens the setting that is missing. */
    readonly askPermission: () => Promise<void>
    readonly show: (notification: LocalNotification) => void
    /** The system shows it after this many milliseconds, even if the app no longer runs. */
    readonly schedule: (notification: LocalNotification, delay: number) => void
    readonly remove: (id: string) => void
    /** Of all that are shown or scheduled, also by an earlier run of the app. */
    readonly listIds: () => Promise<string[]>
    /** Calls back at each tap, and at once for a tap that launched the app. */
    readonly onTap: (handler: (href: string) => void) => () => void
}

export function isRefused(permission: NotificationPermission | null): boolean {
    return permission === 'undetermined' || permission === 'denied'
}
