const path = require('node:path')
const { getConfig } = require('expo/config')

module.exports = getConfig(path.dirname(__dirname), { skipPlugins: true }).exp
