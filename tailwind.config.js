const path = require('node:path')
const { sizes } = require('./src/theme/tokens.ts')

const inPixels = Object.fromEntries(
    Object.entries(sizes).map(([name, size]) => [name, `${size}px`]),
)

// A browser's zoom enlarges margins as well as text, so the gutter gives way below 320 px.
const gutter =
    process.env.NATIVEWIND_OS === 'web'
        ? `min(${inPixels.gutter}, 5vw)`
        : inPixels.gutter

module.exports = {
    content: [path.join(__dirname, 'src/**/*.tsx')],
    presets: [require('nativewind/preset')],
    darkMode: 'class',
    theme: {
        extend: {
            spacing: { ...inPixels, gutter },
            borderRadius: { card: inPixels.radius },
            screens: { wide: inPixels.wide },
        },
    },
}
