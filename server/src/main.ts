import { SECOND } from '@wardline/domain/time/units'
import { buildServer, LISTEN_BACKLOG } from './buildServer.ts'
import { connectDatabase } from './db/database.ts'
import { migrate } from './db/migrate.ts'
import { ConfigError, readConfig } from './platform/config.ts'
import { loggerOptions } from './platform/logging.ts'
import { createSmtpMailer } from './platform/mailer.ts'

const SHUTDOWN_TIMEOUT = 20 * SECOND

function rethrowAsConfigError(
    advice: string,
): (error: NodeJS.ErrnoException) => never {
    return ({ message, code }) => {
        throw new ConfigError(`${advice} (${message || String(code)}).`)
    }
}

async function prepareDatabase(url: string): Promise<void> {
    // A migration, or the wait for another process's, may outlast the default query timeout.
    const { emergencyPool, db, close } = connectDatabase(url, { main: 0 })
    await emergencyPool
        .query('select')
        .catch(
            rethrowAsConfigError(
                'PostgreSQL cannot be reached: check DATABASE_URL',
            ),
        )
    await migrate(db).catch((error: unknown) =>
        rethrowAsConfigError(
            'The database could not be migrated: the role in DATABASE_URL must own it and be able to write',
        )((error as Error).cause as Error),
    )
    await close()
}

async function run(): Promise<void> {
    const {
        databaseUrl,
        smtpUrl,
        mailFrom,
        settings,
        transport,
        webRoot,
        host,
        port,
    } = readConfig(process.env)
    await prepareDatabase(databaseUrl)
    const database = connectDatabase(databaseUrl)

    const { app, sweeper } = await buildServer({
        database,
        clock: Date,
        mailer: createSmtpMailer(smtpUrl, mailFrom),
        settings,
        transport,
        webRoot,
        logger: loggerOptions,
    })
    await app.ready()
    await app
        .listen({ host, port, backlog: LISTEN_BACKLOG })
        .catch(
            rethrowAsConfigError(
                'The port cannot be opened: check HOST and PORT',
            ),
        )
    sweeper.start()

    async function stop(): Promise<void> {
        app.log.info('stopping')
        setTimeout(() => process.exit(1), SHUTDOWN_TIMEOUT).unref()
        // A kept-alive connection that was busy just now would otherwise stay open after its reply.
        setInterval(() => {
            app.server.closeIdleConnections()
        }, 100).unref()
        await app.close()
        await database.close()
    }
    for (const signal of ['SIGINT', 'SIGTERM'])
        process.once(signal, () => void stop())
}

try {
    await run()
} catch (error) {
    if (!(error instanceof ConfigError)) throw error
    console.error(error.message)
    process.exit(1)
}
