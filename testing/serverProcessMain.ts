import { once } from 'node:events'
import { buildServer, LISTEN_BACKLOG } from '@wardline/server/buildServer'
import { connectDatabase } from '@wardline/server/db/database'
import { createSmtpMailer } from '@wardline/server/platform/mailer'
import { createMovableClock } from '../dev/server/standIns/movableClock.ts'
import { LOOPBACK } from '../dev/server/ports.ts'
import type { ProcessOptions, ProcessRequest } from './serverProcess.ts'

process.on('disconnect', () => process.exit(1))
const [options] = (await once(process, 'message')) as [ProcessOptions]

const clock = createMovableClock(options.startAt, options.ticking)
const database = connectDatabase(options.databaseUrl, options.poolTimeouts)
const { app, sweeper } = await buildServer({
    database,
    clock,
    mailer: createSmtpMailer(
        options.smtpUrl,
        'Wardline <wardline@example.com>',
    ),
    settings: options.settings,
    webRoot: options.webRoot,
    logger: { level: 'error' },
})

async function advanceTo(at: number): Promise<void> {
    clock.set(at)
    await sweeper.sweep()
    process.send?.('swept')
}

async function stop(): Promise<void> {
    await app.close()
    await database.close()
    process.exit(0)
}

process.on('message', (request: ProcessRequest) => {
    if (request === 'residentBytes') process.send?.(process.memoryUsage.rss())
    else void advanceTo(request)
})
process.once('SIGTERM', () => void stop())
process.send?.(
    await app.listen({
        port: options.port ?? 0,
        host: LOOPBACK,
        backlog: LISTEN_BACKLOG,
    }),
)
if (options.ticking) sweeper.start()
