import websocket from '@fastify/websocket'
import { alertsApi } from '@wardline/domain/alerts/api'
import { LIVE_PATH } from '@wardline/domain/live/frames'
import type { FastifyInstance } from 'fastify'
import { serve } from '../http/serve.ts'
import { getConnectionTimings } from '../platform/connectionTimings.ts'
import { getLanguage } from '../platform/i18n.ts'
import { repeat } from '../platform/repeat.ts'
import type { ClientSocket } from './clientSocket.ts'
import { Hub } from './hub.ts'
import { startListener } from './listener.ts'
import { createSnapshotReader } from './snapshots.ts'
import { startSocketSession } from './socketSession.ts'

const MAX_FRAME_BYTES = 1024

export async function liveRoutes(app: FastifyInstance): Promise<void> {
    const { context } = app
    const timings = getConnectionTimings(context.settings)
    const readSnapshot = createSnapshotReader(context)
    const hub = new Hub(context, timings, readSnapshot)
    const clients = new Set<ClientSocket>()
    const stops: (() => Promise<void>)[] = []

    function logPresenceError(error: unknown): void {
        context.log.warn({ err: error }, 'connected desks were not recorded')
    }

    // ws is already closing the socket, with the code for the client's error.
    function logProtocolError(error: Error): void {
        context.log.info({ err: error }, 'a socket broke the protocol')
    }

    serve(app, alertsApi.current, ({ caller }) => readSnapshot(caller), {
        lane: 'grouped',
    })

    await app.register(websocket, {
        options: { maxPayload: MAX_FRAME_BYTES, clientTracking: false },

        preClose: async () => {
            for (const client of clients) client.close('shuttingDown')
            await Promise.all(stops.map((stop) => stop()))
            await hub.recordPresence().catch(logPresenceError)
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
                logPresenceError,
            ),
            await startListener(context, timings, hub),
        )
    })

    // A socket stays open all night, and its HTTP request and response use more memory than it does. Two things would
    // keep them alive: the unused response's hold on the socket, and the plugin's own error listener.
    app.addHook('preHandler', (request, reply, next) => {
        if (request.ws) reply.raw.detachSocket(request.socket)
        next()
    })
    app.get(LIVE_PATH, { websocket: true }, (socket, request) => {
        socket.removeAllListeners('error').on('error', logProtocolError)
        const client = startSocketSession(
            { context, hub, timings },
            socket,
            getLanguage(request),
        )
        clients.add(client)
        socket.on('close', () => clients.delete(client))
    })
}
