import websocket from '@fastify/websocket'
import { LIVE_PATH } from '@wardline/domain/live/frames'
import type { FastifyInstance } from 'fastify'
import { languageOf } from '../platform/wording.ts'
import { converse } from './conversation.ts'
import { Hub } from './hub.ts'
import type { Line } from './line.ts'
import { keepListening } from './listener.ts'
import { repeat } from './repeat.ts'
import { linkTimingsOf } from '../platform/connectionTimings.ts'

const MOST_BYTES_A_FRAME = 1024

export async function liveRoutes(app: FastifyInstance): Promise<void> {
    const { context } = app
    const timings = linkTimingsOf(context.settings)
    const hub = new Hub(context, timings)
    const lines = new Set<Line>()
    const stops: (() => Promise<void>)[] = []

    function warnOfPresence(error: unknown): void {
        context.log.warn({ err: error }, 'connected desks were not recorded')
    }

    // ws is already closing the socket, with the code that names the client's fault.
    function noteFault(error: Error): void {
        context.log.info({ err: error }, 'a socket broke the protocol')
    }

    await app.register(websocket, {
        options: { maxPayload: MOST_BYTES_A_FRAME, clientTracking: false },

        preClose: async () => {
            for (const line of lines) line.close('shuttingDown')
            await Promise.all(stops.map((stop) => stop()))
            await hub.recordPresence().catch(warnOfPresence)
        },
    })
    // The plugin tidies up only after routes in its own scope. An upgrade to any other would stay open for ever.
    app.server.prependListener('upgrade', ({ method, url = '' }, socket) => {
        if (method !== 'GET' || url.split('?')[0] !== LIVE_PATH)
            socket.destroy()
    })

    app.readinessChecks.push({
        passes: () => hub.isListening,
        problem: 'notListening',
    })
    app.addHook('onReady', async () => {
        stops.push(
            repeat(
                timings.heartbeatInterval,
                hub.recordPresence,
                warnOfPresence,
            ),
            await keepListening(context, timings, hub),
        )
    })

    // A socket stays open all night, and its HTTP exchange weighs more than it does. Two things would keep that
    // alive: the unused response, and the plugin's own error listener.
    app.addHook('preHandler', (request, reply, next) => {
        if (request.ws) reply.raw.detachSocket(request.socket)
        next()
    })
    app.get(LIVE_PATH, { websocket: true }, (socket, request) => {
        socket.removeAllListeners('error').on('error', noteFault)
        const line = converse(
            { context, hub, timings },
            socket,
            languageOf(request),
        )
        lines.add(line)
        socket.on('close', () => lines.delete(line))
    })
}
