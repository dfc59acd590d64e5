export type Haptic = 'tick' | 'success' | 'warning' | 'failure'

/** Small services of the operating system or browser. */
export interface System {
    readonly haptic: (kind: Haptic) => void
    readonly dial: (number: string) => Promise<void>
    readonly openLink: (url: string) => Promise<void>
    readonly copy: (text: string) => Promise<void>
    /** Opens the app's permissions. A browser cannot and returns false, so the screen must say where they are. */
    readonly openSettings: () => Promise<boolean>
    /** Keeps the screen on until the result is called. */
    readonly keepAwake: () => () => void
    /** Calls back each time that the app returns to the foreground. */
    readonly onForeground: (handler: () => void) => () => void
}
