import { existsSync } from 'node:fs'
import path from 'node:path'
import { SetupError } from '../dev/server/setupError.ts'

export interface ChromiumLaunch {
    readonly executablePath: string
    readonly args: string[]
}

export function findChromium(): ChromiumLaunch {
    const folders = (process.env.PATH ?? '').split(path.delimiter)
    const onPath = ['chromium', 'chromium-browser', 'google-chrome'].flatMap(
        (name) => folders.map((folder) => path.join(folder, name)),
    )
    const executablePath = (
        process.env.CHROMIUM ? [process.env.CHROMIUM] : onPath
    ).find((file) => existsSync(file))
    if (!executablePath)
        throw new SetupError(
            'Chromium was not found. Put it on PATH, or set CHROMIUM to its full path.',
        )
    return { executablePath, args: ['--disable-gpu', '--disable-quic'] }
}
