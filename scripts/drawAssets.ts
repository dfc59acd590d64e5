// Redraws everything in assets/. Run it after changing the mark or the sounds: node scripts/drawAssets.ts
import { writeFile } from 'node:fs/promises'
import { createRequire } from 'node:module'
import path from 'node:path'
import sharp, { type Sharp } from 'sharp'
import {
    alarmSound,
    chimeSound,
    silence,
    warningSound,
} from './assets/sounds.ts'
import { REPOSITORY } from './expo.ts'

interface Colours {
    readonly primary: { readonly foreground: string }
    readonly onPrimary: string
}

// The app's package is not marked as ES modules, so Node and tsc both object to importing from it.
const require = createRequire(import.meta.url)
const { createLogoSvg } = require('../src/theme/logo.ts') as {
    createLogoSvg: (shield: string, route: string) => string
}
const { lightPalette, darkPalette } =
    require('../src/theme/tokens.ts') as Record<
        'lightPalette' | 'darkPalette',
        Colours
    >

interface Layout {
    readonly side: number
    /** How much of the side the mark spans. */
    readonly share?: number
    readonly ground?: string
}

function picture(mark: string, { side, share = 1, ground }: Layout): Sharp {
    const margin = Math.round((side * (1 - share)) / 2)
    const image = sharp(Buffer.from(mark))
        .resize(side - 2 * margin)
        .extend({
            top: margin,
            bottom: margin,
            left: margin,
            right: margin,
            background: ground ?? 'transparent',
        })
    // The App Store refuses an icon that has an alpha channel.
    return ground ? image.flatten({ background: ground }) : image
}

/** Android tints a themed icon by its alpha alone, so the route is cut out of the shield. */
async function stencil(layout: Layout): Promise<Sharp> {
    const shape = picture(createLogoSvg('white', 'black'), {
        ...layout,
        ground: 'black',
    })
    return sharp({
        create: {
            width: layout.side,
            height: layout.side,
            channels: 3,
            background: 'white',
        },
    }).joinChannel(await shape.extractChannel('red').png().toBuffer())
}

const blue = lightPalette.primary.foreground
const onBlue = createLogoSvg(lightPalette.onPrimary, blue)
const light = createLogoSvg(blue, lightPalette.onPrimary)
const dark = createLogoSvg(
    darkPalette.primary.foreground,
    darkPalette.onPrimary,
)
// Launchers crop an adaptive icon to as little as its middle 61%.
const adaptive = { side: 1024, share: 0.48 }

const images = {
    icon: picture(onBlue, { side: 1024, share: 0.7, ground: blue }),
    'adaptive-icon': picture(onBlue, adaptive),
    'themed-icon': await stencil(adaptive),
    'tracking-icon': await stencil({ side: 96 }),
    splash: picture(light, { side: 512 }),
    'splash-dark': picture(dark, { side: 512 }),
    favicon: picture(light, { side: 48 }),
}
const sounds = {
    alarm: alarmSound(),
    // Android's resource names are in snake case.
    alarm_long: alarmSound(20),
    silence: silence(),
    chime: chimeSound(),
    warning: warningSound(),
}

for (const [name, image] of Object.entries(images))
    await image
        .png({ compressionLevel: 9 })
        .toFile(path.join(REPOSITORY, `assets/images/${name}.png`))
for (const [name, sound] of Object.entries(sounds))
    await writeFile(path.join(REPOSITORY, `assets/sounds/${name}.wav`), sound)
