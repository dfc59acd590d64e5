import type { DeviceErrorHandler, DeviceErrorSource } from './diagnostics'

// Module state, like the platform's own error handlers: the adapters are created before the log.
let currentHandler: DeviceErrorHandler | undefined

export function setDeviceErrorHandler(handler: DeviceErrorHandler): void {
    currentHandler = handler
}

/** Logs an error that an adapter does not pass to its caller. */
export function reportDeviceError(
    source: DeviceErrorSource,
    error: unknown,
): void {
    void currentHandler?.(source, error)
}

/** The same, as a `catch` callback. */
export function catchDeviceError(
    source: DeviceErrorSource,
): (error: unknown) => null {
    return (error) => {
        reportDeviceError(source, error)
        return null
    }
}
