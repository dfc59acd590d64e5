// Writes assets/icons.woff2: the icons that the app names, cut from a font that is a third of a browser's first load.
import { globSync, readFileSync, writeFileSync } from 'node:fs'
import { createRequire } from 'node:module'
import path from 'node:path'
import { REPOSITORY } from './expo.ts'

const load = createRequire(import.meta.url)
const subsetFont = load('subset-font') as (
    font: Buffer,
    text: string,
    options: { targetFormat: 'woff2' },
) => Promise<Buffer>
const ICON_SET = '@react-native-vector-icons/material-design-icons'

export const ICON_FONT = path.join(REPOSITORY, 'assets/icons.woff2')

export function cutIconFont(): Promise<Buffer> {
    const files = globSync('{src,dev/app}/**/*.{ts,tsx}', {
        cwd: REPOSITORY,
        exclude: ['**/*.test.*', 'src/test/**'],
    })
    const quoted = new Set(
        files.flatMap(
            (file) =>
                readFileSync(path.join(REPOSITORY, file), 'utf8').match(
                    /(?<=['"])[a-z0-9-]+(?=['"])/g,
                ) ?? [],
        ),
    )
    const glyphs = Object.entries(
        load(`${ICON_SET}/glyphmaps/MaterialDesignIcons.json`) as Record<
            string,
            number
        >,
    )
    const used = glyphs
        .filter(([name]) => quoted.has(name))
        .map(([, codePoint]) => codePoint)
    return subsetFont(
        readFileSync(load.resolve(`${ICON_SET}/fonts/MaterialDesignIcons.ttf`)),
        String.fromCodePoint(...used),
        { targetFormat: 'woff2' },
    )
}

if (process.argv[1] === import.meta.filename)
    writeFileSync(ICON_FONT, await cutIconFont())
