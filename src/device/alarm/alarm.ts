export interface AlarmNotification {
    /** With the same tag as the last, it only updates that one's text, and the operator is not alerted again. */
    readonly tag: string
    readonly title: string
    readonly body: string
    /** The system is not notified. */
    readonly titleOnly?: boolean
}

/** How the app gets the attention of an operator or a patroller. */
export interface Alarm {
    /** Sound and vibration, repeating until silenced. Ringing while it rings changes nothing. */
    readonly ring: () => void
    /** Vibration alone, repeating until silenced. Either of the two replaces the other. */
    readonly vibrate: () => void
    readonly silence: () => void
    /** Keeps it repeating in the background, where Android pauses timers. Call it whenever the app gets to run there. */
    readonly renew?: () => void
    readonly chime: () => void
    /** Falling notes and a buzz, once: something is wrong with the desk itself. */
    readonly warn: () => void
    /** Reports whether sound is blocked, as in a browser before the first press: now, and at each change. */
    readonly watchBlocked: (onChange: (blocked: boolean) => void) => () => void
    /** Must be called from a press. It also asks to show system notifications. */
    readonly unblock: () => Promise<void>
    /** Says what the alarm is for: in a system notification while the app is out of view, and in a browser tab's title. Null takes it back. */
    readonly setNotification: (content: AlarmNotification | null) => void
}

/** Milliseconds of each buzz, and of the rest between two. */
export const VIBRATION = { on: 600, off: 650 } as const
