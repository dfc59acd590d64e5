import compress from '@fastify/compress'
import {
    type Endpoint,
    SERVER_TIME_HEADER,
} from '@wardline/domain/api/endpoint'
import { probesApi } from '@wardline/domain/api/probesApi'
import { type Clock, MINUTE } from '@wardline/domain/time/units'
import Fastify, {
    type FastifyInstance,
    type FastifyServerOptions,
    LogController,
} from 'fastify'
import type { z } from 'zod'
import type { Database } from './db/database.ts'
import { handleError } from './http/errorHandler.ts'
import { createLanes } from './http/lanes.ts'
import { serveOpenApi } from './http/openApi.ts'
import { serveProbes } from './http/probes.ts'
import { refusePlainHttp, sendSecurityHeaders } from './http/security.ts'
import { serveWebBuild } from './http/webBuild.ts'
import type { Transport } from './platform/config.ts'
import type { Context, Settings } from './platform/context.ts'
import { logFailedAndSlowRequests } from './platform/logging.ts'
import type { Mailer } from './platform/mailer.ts'
import { createSweeper, type Sweeper } from './platform/sweeper.ts'
import { allDeadlines, allRoutes } from './registry.ts'
import { startUptimeRecorder } from './uptime/operations.ts'

const MAX_JSON_BYTES = 64 * 1024
// The app's own timeout for uploading a photo on the slowest network.
const REQUEST_TIMEOUT = 8 * MINUTE
const MIN_COMPRESSED_BYTES = 4096

/** A connection that finds this queue full is tried again only after a second. Node's own is 511 long. */
export const LISTEN_BACKLOG = 4096

export interface ServerDeps {
    readonly database: Database
    readonly clock: Clock
    readonly mailer: Mailer
    readonly settings: Settings
    /** With none it speaks plain HTTP, for a caller that listens on the loopback address alone. */
    readonly transport?: Transport
    /** The folder of the web build. */
    readonly webRoot?: string
    readonly logger: FastifyServerOptions['logger']
}

export interface ServedRoute {
    readonly method: string
    readonly path: string
    /** Absent for the socket and the web build. */
    readonly endpoint: Endpoint | undefined
}

export interface Server {
    readonly app: FastifyInstance
    readonly sweeper: Sweeper
    readonly routes: readonly ServedRoute[]
}

export async function buildServer({
    transport,
    webRoot,
    logger,
    ...deps
}: ServerDeps): Promise<Server> {
    const app = Fastify({
        logger,
        bodyLimit: MAX_JSON_BYTES,
        requestTimeout: REQUEST_TIMEOUT,
        logController: new LogController({ disableRequestLogging: true }),
        // An SOS that arrives while the process stops is still taken.
        return503OnClosing: false,
        ...(transport &&
            ('tls' in transport
                ? { https: transport.tls }
                : { trustProxy: transport.proxies })),
        exposeHeadRoutes: false,
        frameworkErrors: handleError,
    })
    const context: Context = { ...deps, db: deps.database.db, log: app.log }
    const uptime = startUptimeRecorder(context.clock)
    const sweeper = createSweeper(context, [uptime.deadline, ...allDeadlines])
    const routes: ServedRoute[] = []

    app.decorate('context', context)
    app.decorate('lanes', createLanes(context))
    app.decorateRequest('authorised', null)
    app.setValidatorCompiler<z.ZodType>(({ schema }) => (input) => {
        const { data, error } = schema.safeParse(input, { reportInput: true })
        return error ? { error } : { value: data }
    })
    // The compiler checks replies against their schemas, so they are not parsed again here.
    app.setSerializerCompiler(() => (reply) => JSON.stringify(reply))
    app.setErrorHandler(handleError)
    app.addHook('onRoute', ({ method, url, config }) => {
        routes.push({
            method: String(method),
            path: url,
            endpoint: config?.endpoint,
        })
    })
    app.addHook('onSend', (_request, reply, _payload, next) => {
        reply.header(SERVER_TIME_HEADER, context.clock.now())
        next()
    })
    app.addHook('onClose', sweeper.stop)
    app.addHook('onClose', uptime.stop)

    logFailedAndSlowRequests(app)
    sendSecurityHeaders(app)
    if (transport)
        refusePlainHttp(app, [probesApi.health.path, probesApi.ready.path])
    await app.register(compress, {
        threshold: MIN_COMPRESSED_BYTES,
        encodings: ['gzip'],
        globalDecompression: false,
    })

    await serveOpenApi(app)
    serveProbes(app)
    for (const conceptRoutes of allRoutes) {
        await app.register(async (scope) => {
            await conceptRoutes(scope)
        })
    }
    await serveWebBuild(app, webRoot)
    return { app, sweeper, routes }
}
