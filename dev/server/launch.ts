// `npm run dev`: the real server with a mailbox and a movable clock handed in, the demo firm, and the app's dev entry.
import { once } from 'node:events'
import path from 'node:path'
import { setTimeout as pause } from 'node:timers/promises'
import cors from '@fastify/cors'
import { SERVER_TIME_HEADER } from '@wardline/domain/api/endpoint'
import { buildServer } from '@wardline/server/buildServer'
import { migrate } from '@wardline/server/db/migrate'
import { connectDatabase } from '@wardline/server/db/database'
import { createSmtpMailer } from '@wardline/server/platform/mailer'
import { REPOSITORY, startExpo } from '../../scripts/expo.ts'
import { seedDemo } from './demo/seedDemo.ts'
import { startSimulation } from './demo/simulation.ts'
import { addDevRoutes } from './devRoutes.ts'
import { openMailbox } from './standIns/mailbox.ts'
import { createMovableClock } from './standIns/movableClock.ts'
import { findFreePort, LOOPBACK } from './ports.ts'
import { withAdminClient, ensureDatabase } from './postgres.ts'
import { exitOnSetupError, SetupError } from './setupError.ts'

function requireFreePort(
    variable: string,
    defaultPort: number,
): Promise<number> {
    const port = Number(process.env[variable] ?? defaultPort)
    return findFreePort(port).catch(() =>
        Promise.reject(
            new SetupError(
                `Port ${port} is taken. Stop what is using it, or set ${variable} to another.`,
            ),
        ),
    )
}

async function ensureDevDatabase(): Promise<string> {
    await withAdminClient((client) => client.query('select'))
    return process.env.DATABASE_URL ?? ensureDatabase('wardline_dev')
}

/** Asks for the page and its script, so that the address is printed when it opens at once. */
async function waitForBundle(appUrl: string): Promise<void> {
    let page = ''
    while (!page)
        page = await fetch(appUrl).then(
            (reply) => reply.text(),
            () => pause(500, ''),
        )
    const script = /<script src="([^"]+)"/.exec(page)?.[1]
    if (script) await (await fetch(appUrl + script)).arrayBuffer()
}

async function launch(): Promise<void> {
    const [apiPort, appPort] = await Promise.all([
        requireFreePort('API_PORT', 3000),
        requireFreePort('APP_PORT', 8081),
    ])
    const [url, appUrl] = [
        `http://localhost:${apiPort}`,
        `http://localhost:${appPort}`,
    ]
    const database = connectDatabase(await ensureDevDatabase())
    await migrate(database.db)

    const expo = startExpo(
        ['start', '--localhost', '--port', String(appPort)],
        {
            cwd: path.join(REPOSITORY, 'dev'),
            env: { WARDLINE_SERVER_URL: url, EXPO_UNSTABLE_HEADLESS: '1' },
            stdio: ['ignore', 'ignore', 'inherit'],
        },
    )
    process.on('exit', () => expo.kill())

    const mailbox = await openMailbox()
    const server = {
        url,
        db: database.db,
        clock: createMovableClock(Date.now(), true),
    }
    const { app, sweeper } = await buildServer({
        database,
        clock: server.clock,
        mailer: createSmtpMailer(
            mailbox.url,
            'Wardline <wardline@example.com>',
        ),
        settings: { publicUrl: appUrl },
        logger: { level: 'warn' },
    })
    await app.register(cors, {
        origin: appUrl,
        methods: '*',
        exposedHeaders: SERVER_TIME_HEADER,
        maxAge: 3600,
    })
    addDevRoutes(app, server, mailbox)
    await app.listen({ port: apiPort, host: LOOPBACK })

    console.log(
        'Preparing the demo firm and bundling the app. The first time takes about a minute.',
    )
    // Seeding always finishes, so that a second start never finds half a firm.
    const stopped = Promise.race([
        once(process, 'SIGINT'),
        once(process, 'SIGTERM'),
        once(expo, 'exit'),
    ])
    await seedDemo({ ...server, sweep: sweeper.sweep })
    void stopped.then(() => process.exit(expo.exitCode ?? 0))
    sweeper.start()
    await startSimulation(server)

    await waitForBundle(appUrl)
    console.log(
        `\nWardline is running. Ctrl-C stops it.\n\n  App      ${appUrl}\n  Mailbox  ${url}/dev/mail\n  API      ${url}/api/openapi.json\n`,
    )
}

await exitOnSetupError(launch)
