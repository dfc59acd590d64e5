import {
    AndroidConfig,
    type ConfigPlugin,
    withGradleProperties,
} from 'expo/config-plugins'

const MEGABYTES = 200

/** AsyncStorage on Android stops at 6 MB, which a shared phone's unsent work could fill. */
const withAsyncStorageSize: ConfigPlugin = (config) =>
    withGradleProperties(config, (mod) => {
        mod.modResults =
            AndroidConfig.BuildProperties.updateAndroidBuildProperty(
                mod.modResults,
                'AsyncStorage_db_size_in_MB',
                String(MEGABYTES),
            )
        return mod
    })

export default withAsyncStorageSize
