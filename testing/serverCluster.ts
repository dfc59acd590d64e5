import type { ConnectionTimings } from '@wardline/server/platform/connectionTimings'
import { migrate } from '@wardline/server/db/migrate'
import { connectDatabase } from '@wardline/server/db/database'
import { type Mailbox, openMailbox } from '../dev/server/standIns/mailbox.ts'
import { createMovableClock } from '../dev/server/standIns/movableClock.ts'
import {
    type ProcessOptions,
    type ServerProcess,
    startServerProcess,
} from './serverProcess.ts'
import type { RunningServer } from '../dev/server/runningServer.ts'
import { copyTemplate } from './templateDatabase.ts'

export interface ClusterServerOptions extends Partial<
    Pick<
        ProcessOptions,
        | 'databaseUrl'
        | 'poolTimeouts'
        | 'execArgv'
        | 'port'
        | 'webRoot'
        | 'settings'
    >
> {
    readonly connectionTimings?: Partial<ConnectionTimings>
}

/** With one server's `url` added, it is a `RunningServer`. */
export interface ServerCluster extends Omit<RunningServer, 'url'> {
    readonly databaseUrl: string
    readonly mailbox: Mailbox
    readonly start: (options?: ClusterServerOptions) => Promise<ServerProcess>
    /** Moves the clock, and has these servers race for every deadline that is due. */
    readonly advance: (
        milliseconds: number,
        servers: readonly ServerProcess[],
    ) => Promise<void>
    readonly close: () => Promise<void>
}

/** A database and a mailbox of their own, for any number of server processes to share. */
export async function openCluster({
    startAt,
    ticking,
}: Pick<ProcessOptions, 'startAt' | 'ticking'>): Promise<ServerCluster> {
    const [scratch, mailbox] = await Promise.all([
        copyTemplate(),
        openMailbox(),
    ])
    const database = connectDatabase(scratch.url, { main: 0 })
    await migrate(database.db)
    const clock = createMovableClock(startAt, ticking)
    const started: ServerProcess[] = []

    return {
        db: database.db,
        databaseUrl: scratch.url,
        clock,
        mailbox,
        start: async ({ connectionTimings, ...options } = {}) => {
            const server = await startServerProcess({
                databaseUrl: scratch.url,
                smtpUrl: mailbox.url,
                startAt: clock.now(),
                ticking,
                settings: {
                    publicUrl: 'https://wardline.example',
                    connectionTimings,
                },
                ...options,
            })
            started.push(server)
            // A running clock has moved on while the process started.
            if (ticking) await server.advanceTo(clock.now())
            return server
        },
        advance: async (milliseconds, servers) => {
            clock.set(clock.now() + milliseconds)
            await Promise.all(
                servers.map((server) => server.advanceTo(clock.now())),
            )
        },
        close: async () => {
            await Promise.all(started.map((server) => server.kill()))
            await Promise.all([database.close(), mailbox.close()])
            await scratch.drop()
        },
    }
}
