import Constants from 'expo-constants'
import { setDeviceErrorHandler } from './deviceErrors'
import type { Diagnostics } from './diagnostics'

export const browserDiagnostics: Diagnostics = {
    appVersion: Constants.expoConfig?.version ?? '',
    platform: navigator.userAgent,
    onError: (handler) => {
        setDeviceErrorHandler(handler)
        window.addEventListener('error', ({ error }) => {
            // It is null for another origin's scripts, and for ResizeObserver's harmless warning.
            if (error !== null) void handler('uncaught', error)
        })
        window.addEventListener('unhandledrejection', ({ reason }) => {
            void handler('unhandledRejection', reason)
        })
    },
}
