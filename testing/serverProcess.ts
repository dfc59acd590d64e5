import { fork } from 'node:child_process'
import { once } from 'node:events'
import { createInterface } from 'node:readline'
import type { Settings } from '@wardline/server/platform/context'
import type { PoolTimeouts } from '@wardline/server/db/database'

export interface ProcessOptions {
    readonly databaseUrl: string
    readonly smtpUrl: string
    readonly startAt: number
    /** Whether the clock runs and deadlines are swept every second. Otherwise both wait for `advanceTo`. */
    readonly ticking: boolean
    readonly settings: Settings
    readonly poolTimeouts?: PoolTimeouts
    /** Any free one, unless given. */
    readonly port?: number
    readonly webRoot?: string
    /** Options for Node itself, such as `--cpu-prof`. */
    readonly execArgv?: string[]
}

/** A time to advance to, or a request for the memory in use. */
export type ProcessRequest = number | 'residentBytes'

export interface ServerProcess {
    readonly url: string
    readonly pid: number | undefined
    readonly loggedErrors: string[]
    /** Sets the clock, then fires every deadline that is due. One call at a time. */
    readonly advanceTo: (at: number) => Promise<void>
    readonly residentBytes: () => Promise<number>
    /** SIGTERM: it closes its sockets and finishes its work. */
    readonly stop: () => Promise<void>
    /** SIGKILL. */
    readonly kill: () => Promise<void>
}

/** The real server as a child process on the loopback address. It ends with its parent. */
export async function startServerProcess({
    execArgv = [],
    ...options
}: ProcessOptions): Promise<ServerProcess> {
    const child = fork(new URL('serverProcessMain.ts', import.meta.url), {
        execArgv,
        stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    })
    const exit = new AbortController()
    const exited = once(child, 'exit').then(() => {
        exit.abort(new Error('The server process has ended.'))
    })
    const loggedErrors: string[] = []
    if (child.stdout)
        createInterface(child.stdout).on('line', (line) =>
            loggedErrors.push(line),
        )

    async function ask(
        message: ProcessOptions | ProcessRequest,
    ): Promise<string> {
        child.send(message)
        const [answer] = (await once(child, 'message', {
            signal: exit.signal,
        })) as [string]
        return answer
    }

    function end(signal: NodeJS.Signals): Promise<void> {
        child.kill(signal)
        return exited
    }

    return {
        url: await ask(options),
        pid: child.pid,
        loggedErrors,
        advanceTo: async (at) => {
            await ask(at)
        },
        residentBytes: async () => Number(await ask('residentBytes')),
        stop: () => end('SIGTERM'),
        kill: () => end('SIGKILL'),
    }
}
