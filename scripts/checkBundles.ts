// Exports the three production bundles, and proves from their source maps that they hold only product code.
import { globSync, readFileSync, rmSync } from 'node:fs'
import path from 'node:path'
import { REPOSITORY, runExpo } from './expo.ts'
import {
    listSources,
    type SourceMap,
    findNonProductSources,
} from './bundleSources.ts'

const folder = path.join(REPOSITORY, '.expo/bundles')

await runExpo([
    'export',
    '--platform',
    'all',
    '--source-maps',
    '--output-dir',
    folder,
    ...(process.arch === 'arm64' && process.platform === 'linux'
        ? ['--no-bytecode']
        : []),
])

for (const platform of ['web', 'android', 'ios']) {
    const maps = globSync(`_expo/static/js/${platform}/*.map`, { cwd: folder })
    const sources = maps.flatMap((file) =>
        listSources(
            JSON.parse(
                readFileSync(path.join(folder, file), 'utf8'),
            ) as SourceMap,
        ),
    )
    const nonProductSources = findNonProductSources(sources)
    if (nonProductSources.length > 0)
        throw new Error(
            `The ${platform} bundle holds ${nonProductSources.join(', ')}.`,
        )
    const isPhone = platform !== 'web'
    if (
        sources.some((file) => file.includes('/expo-notifications/')) !==
        isPhone
    )
        throw new Error(
            `expo-notifications belongs in the phones' bundles, and only there. Check the ${platform} one.`,
        )
    console.log(
        `${platform}: ${sources.length} source files, none from dev/ or testing/`,
    )
}
rmSync(folder, { recursive: true })
