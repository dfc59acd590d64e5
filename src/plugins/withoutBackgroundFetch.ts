import { type ConfigPlugin, withInfoPlist } from 'expo/config-plugins'

/** expo-task-manager declares background fetch, which the app never uses. App Review refuses unused modes. */
const withoutBackgroundFetch: ConfigPlugin = (config) =>
    withInfoPlist(config, (mod) => {
        const modes = mod.modResults.UIBackgroundModes as string[]
        mod.modResults.UIBackgroundModes = modes.filter(
            (mode) => mode !== 'fetch',
        )
        return mod
    })

export default withoutBackgroundFetch
