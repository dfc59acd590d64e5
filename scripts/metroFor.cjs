const path = require('node:path')
const { getDefaultConfig } = require('expo/metro-config')
const { withNativeWind } = require('nativewind/metro')

const repository = path.dirname(__dirname)

/** The bundler settings of the app, whichever folder holds its entry. */
module.exports = function metroFor(projectRoot) {
    const config = getDefaultConfig(projectRoot)
    config.watchFolders = [repository]
    return withNativeWind(config, {
        input: path.join(repository, 'src/theme/layout.css'),
        inlineRem: 16,
        disableTypeScriptGeneration: true,
    })
}
