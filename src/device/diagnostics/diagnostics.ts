export type DeviceErrorSource =
    | 'uncaught'
    | 'unhandledRejection'
    | 'alarm.play'
    | 'alarm.notify'
    | 'nfc.read'
    | 'location.enable'
    | 'location.watch'
    | 'location.read'
    | 'location.start'
    | 'mapTiles'
    | 'wakeLock'

/** For an uncaught error, it settles once the log is written. */
export type DeviceErrorHandler = (
    source: DeviceErrorSource,
    error: unknown,
) => Promise<void>

/** What the error log needs from the platform. */
export interface Diagnostics {
    readonly appVersion: string
    /** The operating system or browser, with its version. */
    readonly platform: string
    /** Passes on uncaught errors, and those that a device adapter recovers from. */
    readonly onError: (handler: DeviceErrorHandler) => void
}
