const path = require('node:path')
const product = require('../tailwind.config.js')

module.exports = {
    ...product,
    content: [...product.content, path.join(__dirname, 'app/**/*.tsx')],
}
