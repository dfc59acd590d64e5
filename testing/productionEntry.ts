import { type ChildProcess, spawn } from 'node:child_process'
import { once } from 'node:events'
import path from 'node:path'
import { REPOSITORY } from '../scripts/expo.ts'

export interface ProductionRun {
    readonly child: ChildProcess
    /** All that it has printed so far. */
    readonly output: () => string
    /** Settles with the exit code. */
    readonly ended: Promise<number | null>
}

/** Runs what `npm start` runs, and waits until it listens or gives up. */
export async function runProductionEntry(
    settings: Record<string, string | undefined>,
): Promise<ProductionRun> {
    const child = spawn(
        process.execPath,
        [path.join(REPOSITORY, 'server/src/main.ts')],
        {
            env: {
                ...process.env,
                HOST: '127.0.0.1',
                MAIL_FROM: 'Wardline <wardline@example.com>',
                ...settings,
            },
        },
    )
    const ended = once(child, 'close').then(([code]) => code as number | null)
    const listening = Promise.withResolvers<null>()
    let output = ''
    for (const stream of [child.stdout, child.stderr]) {
        stream.setEncoding('utf8').on('data', (text: string) => {
            output += text
            if (output.includes('Server listening')) listening.resolve(null)
        })
    }
    await Promise.race([listening.promise, ended])
    return { child, ended, output: () => output }
}
