import { type ChildProcess, spawn, type SpawnOptions } from 'node:child_process'
import { once } from 'node:events'
import { createRequire } from 'node:module'
import path from 'node:path'

export const REPOSITORY = path.dirname(import.meta.dirname)

const cli = path.join(
    path.dirname(createRequire(import.meta.url).resolve('expo/package.json')),
    'bin/cli',
)

export function startExpo(
    args: readonly string[],
    { env, ...options }: SpawnOptions = {},
): ChildProcess {
    return spawn(process.execPath, [cli, ...args], {
        cwd: REPOSITORY,
        stdio: 'inherit',
        env: {
            ...process.env,
            EXPO_OFFLINE: '1',
            EXPO_NO_TELEMETRY: '1',
            EXPO_NO_TYPESCRIPT_SETUP: '1',
            ...env,
        },
        ...options,
    })
}

/** Runs an Expo command to its end, and rejects where it fails. */
export async function runExpo(
    args: readonly string[],
    options?: SpawnOptions,
): Promise<void> {
    const [code] = (await once(startExpo(args, options), 'exit')) as [
        number | null,
    ]
    if (code !== 0) throw new Error(`"expo ${args.join(' ')}" failed.`)
}
