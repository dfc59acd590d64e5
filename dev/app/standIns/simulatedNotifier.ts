import type {
    LocalNotification,
    Notifier,
} from '../../../src/device/notifier/notifier'
import {
    getPhoneTime,
    type SimulatedPhone,
    type TimedNotification,
} from '../phone/simulatedPhone'

export function simulatedNotifier(phone: SimulatedPhone): Notifier {
    const { system } = phone

    function replace(id: string, ...added: TimedNotification[]): void {
        system.setState(({ notifications }) => ({
            notifications: [
                ...notifications.filter((other) => other.id !== id),
                ...added,
            ],
        }))
    }

    function schedule(notification: LocalNotification, delay: number): void {
        replace(notification.id, {
            ...notification,
            at: getPhoneTime(phone) + delay,
        })
    }

    return {
        nameChannels: () => undefined,
        watchPermission: (onChange) => {
            onChange(phone.getState().notifications)
            phone.subscribe(({ notifications }, before) => {
                if (notifications !== before.notifications)
                    onChange(notifications)
            })
        },
        askPermission: () => {
            phone.setState({ notifications: 'granted' })
            return Promise.resolve()
        },
        show: (notification) => {
            schedule(notification, 0)
        },
        schedule,
        remove: (id) => {
            replace(id)
        },
        listIds: () =>
            Promise.resolve(
                system.getState().notifications.map(({ id }) => id),
            ),
        onTap: (handler) =>
            system.subscribe(({ tappedHref }) => {
                if (tappedHref === null) return
                system.setState({ tappedHref: null })
                handler(tappedHref)
            }),
    }
}
