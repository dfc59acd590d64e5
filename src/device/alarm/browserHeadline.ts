import type { Headline } from './alarm'

/** Browsers ask only in answer to a press. */
export async function askToNotify(): Promise<void> {
    if ('Notification' in window) await Notification.requestPermission()
}

function notify({ title, body }: Headline): Notification | null {
    if (!('Notification' in window) || Notification.permission !== 'granted')
        return null
    try {
        const notification = new Notification(title, {
            body,
            requireInteraction: true,
        })
        notification.onclick = () => {
            window.focus()
        }
        return notification
    } catch {
        // Chrome on Android grants the permission and then refuses the constructor.
        return null
    }
}

/** Puts a headline on the tab, and before the system for as long as the tab is hidden. */
export function browserHeadline(): (headline: Headline | null) => void {
    let current: Headline | null = null
    let usualTitle = document.title
    let notification: Notification | null = null

    function tellSystem(): void {
        notification?.close()
        notification =
            current && !current.titleOnly && document.hidden
                ? notify(current)
                : null
    }

    document.addEventListener('visibilitychange', tellSystem)

    return (headline) => {
        if (
            headline?.title === current?.title &&
            headline?.body === current?.body &&
            headline?.titleOnly === current?.titleOnly
        )
            return
        if (!current) usualTitle = document.title
        current = headline
        document.title = headline?.title ?? usualTitle
        tellSystem()
    }
}
