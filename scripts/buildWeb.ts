import { glob, readFile, writeFile } from 'node:fs/promises'
import path from 'node:path'
import { promisify } from 'node:util'
import { brotliCompress, gzip } from 'node:zlib'
import { REPOSITORY, runExpo } from './expo.ts'

const ENCODINGS = { br: promisify(brotliCompress), gz: promisify(gzip) }

async function compress(file: string): Promise<void> {
    const content = await readFile(file)
    for (const [ending, encode] of Object.entries(ENCODINGS))
        await writeFile(`${file}.${ending}`, await encode(content))
}

/** Exports the production web build with compressed copies beside its files, and gives its full path. */
export async function buildWeb(into: string): Promise<string> {
    const folder = path.join(REPOSITORY, into)
    await runExpo(['export', '--platform', 'web', '--output-dir', folder])
    const files = await Array.fromAsync(
        glob('**/*.{js,css,html,ttf,wav,ico}', { cwd: folder }),
    )
    await Promise.all(files.map((file) => compress(path.join(folder, file))))
    return folder
}

if (process.argv[1] === import.meta.filename) await buildWeb('dist')
