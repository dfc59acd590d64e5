import { type Clock, SECOND } from '@wardline/domain/time/units'
import {
    ALARM_SOUND_LENGTH,
    type NotificationSound,
    type Notifier,
} from '../notifier/notifier'
import type { System } from '../system/system'
import type { Alarm, AlarmNotification } from './alarm'

const ID = 'alarm'
/** For a test of the alarm, which rings about nothing. */
const UNTITLED: AlarmNotification = { tag: '', title: 'Wardline', body: '' }

interface Phone {
    readonly clock: Clock
    readonly notifier: Notifier
    readonly system: System
}

/**
 * The same alarm, with a notification beside it. The app's own player follows the media volume and is paused in the
 * background, and a notification's sound is subject to neither.
 */
export function withNotifications(
    alarm: Alarm,
    { clock, notifier, system }: Phone,
): Alarm {
    let signal: 'ring' | 'vibrate' | 'silence' = 'silence'
    let content: AlarmNotification | null = null
    let isInBackground = false
    let shown: { key: string; at: number } | null = null
    let timer: ReturnType<typeof setTimeout> | undefined

    function getSound(): NotificationSound | null {
        if (!isInBackground) return signal === 'ring' ? 'alarmInApp' : null
        return (
            { ring: 'alarm', vibrate: 'vibrate', silence: 'chime' } as const
        )[signal]
    }

    function withdraw(): void {
        shown = null
        notifier.remove(ID)
        clearTimeout(timer)
        // Android posts in several steps, and a removal can overtake them.
        timer = setTimeout(notifier.remove, SECOND, ID)
    }

    function update(): void {
        const sound = getSound()
        const about = content ?? (signal === 'ring' ? UNTITLED : null)
        if (!about || about.titleOnly || !sound) {
            if (shown) withdraw()
            return
        }

        const { tag, title, body } = about
        const key = `${sound} ${tag}`
        const repeats = signal !== 'silence'
        if (
            shown?.key !== key ||
            (repeats && Math.abs(clock.now() - shown.at) >= ALARM_SOUND_LENGTH)
        ) {
            shown = { key, at: clock.now() }
            notifier.show({ id: ID, title, body, sound })
        }
        clearTimeout(timer)
        if (repeats) timer = setTimeout(update, SECOND)
    }

    // The sound and the text are set by two calls in a row, which are to make one notification.
    function updateSoon(): void {
        void Promise.resolve().then(update)
    }

    const signalling = (next: typeof signal) => (): void => {
        alarm[next]()
        signal = next
        updateSoon()
    }

    // An app that was killed may have left one.
    notifier.remove(ID)
    system.watchStatus((status) => {
        isInBackground = status === 'background'
        updateSoon()
    })

    return {
        ...alarm,
        ring: signalling('ring'),
        vibrate: signalling('vibrate'),
        silence: signalling('silence'),
        renew: update,
        chime: () => {
            if (!isInBackground) alarm.chime()
        },
        setNotification: (next) => {
            alarm.setNotification(next)
            content = next
            updateSoon()
        },
    }
}
