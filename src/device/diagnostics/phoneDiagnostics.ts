import { SECOND } from '@wardline/domain/time/units'
import Constants from 'expo-constants'
import { Platform } from 'react-native'
import { setDeviceErrorHandler } from './deviceErrors'
import type { DeviceErrorHandler, Diagnostics } from './diagnostics'

const SAVE_TIMEOUT = SECOND

// React Native's types leave its members out.
declare const HermesInternal: {
    enablePromiseRejectionTracker(options: {
        allRejections: boolean
        onUnhandled: (id: number, error: unknown) => void
    }): void
}

function watchUncaughtErrors(handler: DeviceErrorHandler): void {
    const defaultHandler = ErrorUtils.getGlobalHandler()
    // The default handler ends a release build, so it waits until the log is written.
    ErrorUtils.setGlobalHandler((error: unknown, isFatal) => {
        void Promise.race([
            handler('uncaught', error),
            new Promise((resolve) => setTimeout(resolve, SAVE_TIMEOUT)),
        ]).then(() => {
            defaultHandler(error, isFatal)
        })
    })
}

export const phoneDiagnostics: Diagnostics = {
    appVersion: Constants.expoConfig?.version ?? '',
    platform:
        Platform.OS === 'android'
            ? `Android API ${Platform.Version}, ${Platform.constants.Manufacturer} ${Platform.constants.Model}`
            : `iOS ${Platform.Version}`,
    onError: (handler) => {
        setDeviceErrorHandler(handler)
        watchUncaughtErrors(handler)
        // Hermes has one tracker. React Native takes it for LogBox in development, and leaves it off in a release.
        if (!__DEV__)
            HermesInternal.enablePromiseRejectionTracker({
                allRejections: true,
                onUnhandled: (_id, error) =>
                    void handler('unhandledRejection', error),
            })
    },
}
