const path = require('node:path')
const { sizes } = require('./src/theme/tokens.ts')

const inPixels = Object.fromEntries(
    Object.entries(sizes).map(([name, size]) => [name, `${size}px`]),
)

module.exports = {
    content: [path.join(__dirname, 'src/**/*.tsx')],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    theme: {
        extend: {
            spacing: inPixels,
            borderRadius: { card: inPixels.radius },
            screens: { wide: inPixels.wide },
        },
    },
}
