import { glob, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, constants, gzip } from 'node:zlib'
import { REPOSITORY, runExpo } from './expo.ts'

export interface WebBuildOptions {
    /** The folder that holds the entry. The production one, unless given. */
    readonly project?: string
    readonly brotliQuality?: number
}

async function compress(file: string, brotliQuality: number): Promise<void> {
    const content = await readFile(file)
    const params = { [constants.BROTLI_PARAM_QUALITY]: brotliQuality }
    await writeFile(
        `${file}.br`,
        await promisify(brotliCompress)(content, { params }),
    )
    await writeFile(`${file}.gz`, await promisify(gzip)(content))
}

/** Exports a web build with compressed copies beside its files, and gives its full path. */
export async function buildWeb(
    into: string,
    {
        project = '.',
        brotliQuality = constants.BROTLI_MAX_QUALITY,
    }: WebBuildOptions = {},
): Promise<string> {
    const folder = path.join(REPOSITORY, into)
    await runExpo(['export', '--platform', 'web', '--output-dir', folder], {
        cwd: path.join(REPOSITORY, project),
    })
    const files = await Array.fromAsync(
        glob('**/*.{js,css,html,ttf,wav,ico}', { cwd: folder }),
    )
    await Promise.all(
        files.map((file) => compress(path.join(folder, file), brotliQuality)),
    )
    return folder
}

if (process.argv[1] === import.meta.filename) {
    process.env.WARDLINE_BUILD = 'release'
    // Expo has printed the cause.
    await buildWeb('dist').catch((error: unknown) => {
        console.error((error as Error).message)
        process.exitCode = 1
    })
}
