import * as Location from 'expo-location'
import { Platform } from 'react-native'
import {
    catchDeviceError,
    reportDeviceError,
} from '../diagnostics/deviceErrors'
import { onBackgroundFixes, TRACKING_TASK } from './backgroundFixes'
import { FIX_INTERVAL, toFix } from './fixes'
import type { LocationPermission, Locator } from './locator'

// With Android's default of 50 m between fixes, a live distance would freeze.
const UPDATE_OPTIONS = {
    accuracy: Location.Accuracy.Highest,
    timeInterval: FIX_INTERVAL,
    distanceInterval: 0,
}

async function permission(): Promise<LocationPermission> {
    const { granted, status, ios, android } =
        await Location.getForegroundPermissionsAsync()
    if (status === Location.PermissionStatus.UNDETERMINED) return 'undetermined'
    if (!granted || !(await Location.hasServicesEnabledAsync())) return 'denied'
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse')
        return 'approximate'
    const background = await Location.getBackgroundPermissionsAsync()
    return background.granted ? 'always' : 'foreground'
}

async function offerToSwitchOn(): Promise<void> {
    // It rejects where the person leaves location switched off, which `permission` then reports.
    if (!(await Location.hasServicesEnabledAsync()))
        await Location.enableNetworkProviderAsync().catch(
            catchDeviceError('location.enable'),
        )
}

export const phoneLocator: Locator = {
    permission,
    askPermission: async (level) => {
        const { granted } = await Location.requestForegroundPermissionsAsync()
        if (granted && Platform.OS === 'android') await offerToSwitchOn()
        if (granted && level === 'always')
            await Location.requestBackgroundPermissionsAsync()
        return permission()
    },
    canAskForAlways: async () => {
        const { granted, canAskAgain } =
            await Location.getBackgroundPermissionsAsync()
        return !granted && canAskAgain
    },

    watch: (onFix) => {
        let isStopped = false
        let subscription: Location.LocationSubscription | undefined
        let retry: ReturnType<typeof setTimeout> | undefined

        function subscribe(): void {
            Location.watchPositionAsync(
                { ...UPDATE_OPTIONS, mayShowUserSettingsDialog: false },
                (reading) => {
                    if (!isStopped) onFix(toFix(reading))
                },
            ).then(
                (started) => {
                    subscription = started
                    if (isStopped) started.remove()
                },
                // It is refused without permission, which the person may give at any moment.
                (error: unknown) => {
                    reportDeviceError('location.watch', error)
                    if (!isStopped) retry = setTimeout(subscribe, FIX_INTERVAL)
                },
            )
        }

        subscribe()
        return () => {
            isStopped = true
            clearTimeout(retry)
            subscription?.remove()
        }
    },
    lastKnown: async () => {
        const reading = await Location.getLastKnownPositionAsync().catch(
            catchDeviceError('location.read'),
        )
        return reading && toFix(reading)
    },
    startBackground: async ({ title, body }) => {
        try {
            await Location.startLocationUpdatesAsync(TRACKING_TASK, {
                ...UPDATE_OPTIONS,
                pausesUpdatesAutomatically: false,
                showsBackgroundLocationIndicator: true,
                foregroundService: {
                    notificationTitle: title,
                    notificationBody: body,
                },
            })
        } catch (error) {
            // There is no permission, or Android will not start a service for an app that is not in front.
            reportDeviceError('location.start', error)
            return false
        }
        return (await permission()) === 'always'
    },
    stopBackground: async () => {
        if (await Location.hasStartedLocationUpdatesAsync(TRACKING_TASK))
            await Location.stopLocationUpdatesAsync(TRACKING_TASK)
    },
    onBackgroundFixes,
}
