const path = require('node:path')
const { getConfig } = require('expo/config')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const repository = path.dirname(__dirname)

/** The bundler settings of the app, whichever folder holds its entry. */
module.exports = function metroFor(projectRoot) {
    const config = getDefaultConfig(projectRoot)
    config.watchFolders = [repository]
    // The web build has the app config compiled in, and Metro's cache would outlive a change to it.
    config.cacheVersion = JSON.stringify(
        getConfig(projectRoot, { skipPlugins: true }).exp.extra,
    )
    return withNativeWind(config, {
        input: path.join(repository, 'src/theme/layout.css'),
        inlineRem: 16,
        disableTypeScriptGeneration: true,
    })
}
