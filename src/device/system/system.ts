export type Haptic = 'tick' | 'success' | 'warning' | 'failure'

/**
 * An `inactive` app is out of view but runs and rings as usual, as in a hidden browser tab. In the `background`, a
 * phone pauses its sound and its timers, and soon all of it unless the location task runs.
 */
export type AppStatus = 'active' | 'inactive' | 'background'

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
    /** Reports the status now, and at each change. */
    readonly watchStatus: (onChange: (status: AppStatus) => void) => void
    /** Calls back each time that the app returns to the foreground. */
    readonly onForeground: (handler: () => void) => () => void
}
