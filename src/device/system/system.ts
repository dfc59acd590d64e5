export type Haptic = 'tick' | 'success' | 'warning' | 'failure'

/** The small things that the system does on request. */
export interface System {
    readonly haptic: (kind: Haptic) => void
    readonly dial: (number: string) => Promise<void>
    readonly openLink: (url: string) => Promise<void>
    readonly copy: (text: string) => Promise<void>
    /** Opens the app's permissions. A browser cannot and gives false, so the screen must say where they are. */
    readonly openSettings: () => Promise<boolean>
    /** Keeps the screen on until the result is called. */
    readonly keepAwake: () => () => void
    /** Tells each time that the app comes back to the front. */
    readonly onForeground: (handler: () => void) => () => void
}
