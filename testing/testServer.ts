import { buildServer, type Server } from '@wardline/server/buildServer'
import { migrate } from '@wardline/server/db/migrate'
import { connectDatabase } from '@wardline/server/db/database'
import { createSmtpMailer } from '@wardline/server/platform/mailer'
import { type Mailbox, openMailbox } from '../dev/server/standIns/mailbox.ts'
import { createMovableClock } from '../dev/server/standIns/movableClock.ts'
import { findFreePort, LOOPBACK } from '../dev/server/ports.ts'
import type { ScratchDatabase } from '../dev/server/postgres.ts'
import type { RunningServer } from '../dev/server/runningServer.ts'
import { copyTemplate } from './templateDatabase.ts'

export interface TestServerOptions {
    readonly startAt: number
    /** Whether the clock runs and deadlines are swept every second. Otherwise both wait for `advance`. */
    readonly ticking: boolean
    readonly webRoot?: string
    /** Makes the database that is migrated and served. One with no records, unless given. */
    readonly createDatabase?: () => Promise<ScratchDatabase>
}

export interface TestServer extends RunningServer {
    readonly databaseUrl: string
    readonly server: Server
    readonly mailbox: Mailbox
    /** A test that provokes errors on purpose empties this. */
    readonly loggedErrors: string[]
    /** Moves the clock, then fires every deadline that is due. */
    readonly advance: (milliseconds: number) => Promise<void>
    /** Drops every connection, and after `whileDown` starts a new server on the same address and database. */
    readonly restart: (whileDown: () => Promise<void>) => Promise<void>
    readonly close: () => Promise<void>
}

/** The real server on a database of its own, with a mailbox and a movable clock handed in. */
export async function startTestServer({
    startAt,
    ticking,
    webRoot,
    createDatabase = copyTemplate,
}: TestServerOptions): Promise<TestServer> {
    const [scratch, mailbox] = await Promise.all([
        createDatabase(),
        openMailbox(),
    ])
    const database = connectDatabase(scratch.url)
    await migrate(database.db)

    const clock = createMovableClock(startAt, ticking)
    const loggedErrors: string[] = []
    let isClosing = false
    const port = await findFreePort()
    // Passkeys need a host name.
    const url = `http://localhost:${port}`

    async function start(): Promise<Server> {
        isClosing = false
        const started = await buildServer({
            database,
            clock,
            webRoot,
            mailer: createSmtpMailer(
                mailbox.url,
                'Wardline <wardline@example.com>',
            ),
            settings: { publicUrl: url },
            logger: {
                level: 'error',
                // Closing cuts off requests that are under way, and their failure is no fault of the server.
                stream: {
                    write: (entry) => {
                        if (!isClosing) loggedErrors.push(entry)
                    },
                },
            },
        })
        await started.app.listen({ port, host: LOOPBACK })
        if (ticking) started.sweeper.start()
        return started
    }

    let server = await start()

    async function stop(): Promise<void> {
        isClosing = true
        const closing = server.app.close()
        server.app.server.closeAllConnections()
        await closing
    }

    return {
        url,
        db: database.db,
        databaseUrl: scratch.url,
        clock,
        get server(): Server {
            return server
        },
        mailbox,
        loggedErrors,
        advance: async (milliseconds) => {
            clock.set(clock.now() + milliseconds)
            await server.sweeper.sweep()
        },
        restart: async (whileDown) => {
            await stop()
            await whileDown()
            server = await start()
        },
        close: async () => {
            await stop()
            await Promise.all([database.close(), mailbox.close()])
            await scratch.drop()
        },
    }
}
