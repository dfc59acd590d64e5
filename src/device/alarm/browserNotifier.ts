import { reportDeviceError } from '../diagnostics/deviceErrors'
import { setTabTitle } from '../system/tabTitle'
import type { AlarmNotification } from './alarm'

/** Browsers ask only in answer to a press. */
export async function requestNotificationPermission(): Promise<void> {
    if ('Notification' in window) await Notification.requestPermission()
}

function notify({ tag, title, body }: AlarmNotification): Notification | null {
    if (!('Notification' in window) || Notification.permission !== 'granted')
        return null
    try {
        const notification = new Notification(title, {
            tag,
            body,
            requireInteraction: true,
        })
        notification.onclick = () => {
            window.focus()
        }
        return notification
    } catch (error) {
        // Chrome on Android grants the permission and then refuses the constructor.
        reportDeviceError('alarm.notify', error)
        return null
    }
}

/** Sets the tab's title, and shows a system notification for as long as the tab is hidden. */
export function createBrowserNotifier(): (
    content: AlarmNotification | null,
) => void {
    let current: AlarmNotification | null = null
    let notification: Notification | null = null

    function show(): void {
        const shown =
            current && !current.titleOnly && document.hidden
                ? notify(current)
                : null
        notification = shown
        if (shown)
            shown.onclose = () => {
                if (notification === shown) notification = null
            }
    }

    function replaceNotification(): void {
        notification?.close()
        show()
    }

    document.addEventListener('visibilitychange', replaceNotification)

    return (content) => {
        const before = current
        current = content
        setTabTitle('alarm', content?.title ?? null)
        if (content?.tag !== before?.tag) replaceNotification()
        // The system replaces it in silence. One that the operator has dismissed stays away.
        else if (notification) show()
    }
}
