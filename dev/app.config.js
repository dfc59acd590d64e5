const path = require('node:path')
const { getConfig } = require('expo/config')

process.env.WARDLINE_BUILD = 'development'

const { exp } = getConfig(path.dirname(__dirname), { skipPlugins: true })

// This project only serves JavaScript. Native builds, with their icons, are made from the root.
module.exports = {
    ...exp,
    icon: undefined,
    android: undefined,
    ios: undefined,
    web: { ...exp.web, favicon: path.join('..', exp.web.favicon) },
}
