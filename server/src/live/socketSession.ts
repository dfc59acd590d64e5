import type { WebSocket } from '@fastify/websocket'
import { clientFrame, type ClientFrame } from '@wardline/domain/live/frames'
import type { Language } from '@wardline/domain/locales/languages'
import { toErrorReply } from '../http/errorHandler.ts'
import type { ConnectionTimings } from '../platform/connectionTimings.ts'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { ClientSocket, encodeFrame } from './clientSocket.ts'
import type { Hub } from './hub.ts'

export const MAX_FRAMES_PER_HEARTBEAT = 50

interface SessionDeps {
    readonly context: Context
    readonly hub: Hub
    readonly timings: ConnectionTimings
}

function parseFrame(data: Buffer): ClientFrame | undefined {
    try {
        return clientFrame.parse(JSON.parse(data.toString()))
    } catch {
        return undefined
    }
}

/** Handles one client's frames, heartbeat and timeouts. */
export function startSocketSession(
    { context: { clock, log }, hub, timings }: SessionDeps,
    socket: WebSocket,
    language: Language,
): ClientSocket {
    const client = new ClientSocket(socket)
    let gotHello = false
    let framesSinceHeartbeat = 0
    let silentHeartbeats = 0

    const helloTimer = setTimeout(() => {
        closeWithError(new HttpError(408, 'helloFirst'))
    }, timings.helloTimeout)
    // Each socket has its own timers, so thousands of heartbeats never fall in one turn of the event loop.
    const heartbeatTimer = setInterval(sendHeartbeat, timings.heartbeatInterval)
    const tokenTimer = setInterval(() => {
        hub.recheckToken(client)
    }, timings.tokenCheckInterval)

    function sendError(error: HttpError): void {
        client.sendNow({ type: 'error', ...toErrorReply(error, language) })
    }

    function closeWithError(cause: unknown): void {
        if (cause instanceof HttpError) {
            sendError(cause)
            client.close(cause.status === 401 ? 'signedOut' : 'brokeTheRules')
        } else {
            log.warn({ err: cause }, 'a hello could not be answered')
            client.close('tryAgain')
        }
    }

    function sendHeartbeat(): void {
        framesSinceHeartbeat = 0
        silentHeartbeats++
        if (
            silentHeartbeats * timings.heartbeatInterval >
            timings.clientTimeout
        )
            socket.terminate()
        // A heartbeat tells the client that it is missing nothing.
        else if (hub.isListening && !client.isBuffering)
            client.sendNow({ type: 'heartbeat', now: clock.now() })
    }

    function handleFrame(frame: ClientFrame | undefined): void {
        if (!frame || (gotHello && frame.type === 'hello'))
            sendError(new HttpError(400, 'malformedFrame'))
        else if (frame.type === 'hello') {
            gotHello = true
            clearTimeout(helloTimer)
            hub.setAway(client, frame.away)
            hub.subscribe(client, frame.token).catch(closeWithError)
        } else if (!gotHello) sendError(new HttpError(400, 'helloFirst'))
        else if (frame.type === 'push.test')
            client.sendEvent(encodeFrame(frame))
        else hub.setAway(client, frame.away)
    }

    socket.on('message', (data: Buffer) => {
        if (!client.isOpen) return
        silentHeartbeats = 0
        if (++framesSinceHeartbeat > MAX_FRAMES_PER_HEARTBEAT)
            closeWithError(new HttpError(429, 'tooManyFrames'))
        else handleFrame(parseFrame(data))
    })
    socket.on('close', () => {
        clearTimeout(helloTimer)
        clearInterval(heartbeatTimer)
        clearInterval(tokenTimer)
        hub.unsubscribe(client)
    })
    if (!hub.isListening) client.close('tryAgain')
    return client
}
