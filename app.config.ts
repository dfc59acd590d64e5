import type { ExpoConfig } from 'expo/config'
import { version } from './package.json'
import type { AppSettings } from './src/device/appSettings'
import { device as english } from './src/i18n/locales/en/device.ts'
import { device as spanish } from './src/i18n/locales/es/device.ts'
import {
    parseBuildSettings,
    parseSalesUrl,
} from './src/plugins/buildSettings.ts'
import { darkPalette, lightPalette } from './src/theme/tokens.ts'

/** The stores want a higher one with each upload. */
const BUILD_NUMBER = 2

const locales = { en: { ios: english }, es: { ios: spanish } }

const NO_MICROPHONE = { microphonePermission: false, recordAudioAndroid: false }

const libraryPlugins: NonNullable<ExpoConfig['plugins']> = [
    'expo-router',
    '@react-native-vector-icons/material-design-icons',
    ['expo-audio', { ...NO_MICROPHONE, enableBackgroundPlayback: false }],
    ['expo-camera', { ...NO_MICROPHONE, barcodeScannerEnabled: false }],
    [
        'expo-localization',
        { supportedLocales: Object.keys(locales), supportsRTL: false },
    ],
    [
        'expo-location',
        {
            isIosBackgroundLocationEnabled: true,
            isAndroidBackgroundLocationEnabled: true,
            isAndroidForegroundServiceEnabled: true,
            androidForegroundServiceIcon: './assets/images/tracking-icon.png',
            locationAlwaysPermission: false,
            locationFullAccuracyPermission: false,
            motionUsagePermission: false,
        },
    ],
    [
        'expo-notifications',
        {
            enableRemoteNotifications: false,
            icon: './assets/images/tracking-icon.png',
            color: lightPalette.primary.foreground,
            sounds: ['alarm_long', 'chime', 'silence'].map(
                (name) => `./assets/sounds/${name}.wav`,
            ),
        },
    ],
    // Its backup rules also keep the token and the outbox out of a phone-to-phone transfer, which `allowBackup` does not.
    [
        'expo-secure-store',
        { faceIDPermission: false, configureAndroidBackup: true },
    ],
    [
        'expo-splash-screen',
        {
            image: './assets/images/splash.png',
            imageWidth: 128,
            backgroundColor: lightPalette.page,
            dark: {
                image: './assets/images/splash-dark.png',
                backgroundColor: darkPalette.page,
            },
        },
    ],
    // An iPhone sees a Type 4 tag only by an application that is listed here. This one is NDEF's.
    [
        'react-native-nfc-manager',
        {
            includeNdefEntitlement: false,
            selectIdentifiers: ['D2760000850101'],
        },
    ],
]

/** docs/phones.md lists the settings. */
export default function describeApp(): ExpoConfig {
    const build = parseBuildSettings(process.env)
    const {
        WARDLINE_APP_ID: releaseId = 'com.wardline.patrol',
        GOOGLE_MAPS_ANDROID_KEY: androidGoogleMapsApiKey,
        GOOGLE_MAPS_IOS_KEY: iosGoogleMapsApiKey,
        GOOGLE_MAPS_WEB_KEY: webKey,
    } = process.env
    // An id of its own keeps an unpinned build from ever replacing a release.
    const appId = build.isDevelopment ? `${releaseId}.dev` : releaseId

    return {
        name: 'Wardline',
        description:
            'Patrol rounds, verified checkpoints and a live emergency desk.',
        slug: 'wardline',
        scheme: 'wardline',
        version,
        platforms: ['ios', 'android', 'web'],
        userInterfaceStyle: 'automatic',
        primaryColor: lightPalette.primary.foreground,
        icon: './assets/images/icon.png',
        locales,
        experiments: { reactCompiler: true },
        ios: {
            bundleIdentifier: appId,
            buildNumber: String(BUILD_NUMBER),
            supportsTablet: true,
            associatedDomains: build.pinning && [
                `webcredentials:${build.pinning.host}`,
            ],
            config: { usesNonExemptEncryption: false },
            infoPlist: { ...english },
        },
        android: {
            package: appId,
            versionCode: BUILD_NUMBER,
            allowBackup: false,
            adaptiveIcon: {
                foregroundImage: './assets/images/adaptive-icon.png',
                monochromeImage: './assets/images/themed-icon.png',
                backgroundColor: lightPalette.primary.foreground,
            },
            permissions: ['android.permission.SCHEDULE_EXACT_ALARM'],
            blockedPermissions: [
                'android.permission.ACCESS_WIFI_STATE',
                'android.permission.READ_EXTERNAL_STORAGE',
                'android.permission.RECORD_AUDIO',
                'android.permission.SYSTEM_ALERT_WINDOW',
                'android.permission.WRITE_EXTERNAL_STORAGE',
                // Firebase Messaging asks for it. It comes with expo-notifications, and is never set up.
                'com.google.android.c2dm.permission.RECEIVE',
            ],
        },
        web: {
            bundler: 'metro',
            output: 'single',
            favicon: './assets/images/favicon.png',
        },
        plugins: [
            ...libraryPlugins,
            [
                'react-native-maps',
                { androidGoogleMapsApiKey, iosGoogleMapsApiKey },
            ],
            ['./src/plugins/withKeyPinning', build],
            './src/plugins/withAsyncStorageSize',
            './src/plugins/withoutBackgroundFetch',
        ],
        extra: {
            serverUrl: build.serverUrl,
            salesUrl: parseSalesUrl(process.env),
            maps: {
                android: Boolean(androidGoogleMapsApiKey),
                ios: Boolean(iosGoogleMapsApiKey),
                webKey,
            },
        } satisfies AppSettings,
    }
}
