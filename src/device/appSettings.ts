import Constants from 'expo-constants'

/** What app.config.ts tells the running app. */
export interface AppSettings {
    /** A browser needs none: it talks to the server that served it. */
    readonly serverUrl?: string
    readonly salesUrl: string
    /** The phones' keys are built into the native project, so the app learns only that they exist. */
    readonly maps: {
        readonly android: boolean
        readonly ios: boolean
        readonly webKey?: string
    }
}

export const appSettings = Constants.expoConfig?.extra as AppSettings
