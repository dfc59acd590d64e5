import type { WebSocket } from '@fastify/websocket'
import { type ClientFrame, clientFrame } from '@wardline/domain/live/frames'
import type { Language } from '@wardline/domain/locales/languages'
import type { Context } from '../platform/context.ts'
import { bodyOfRefusal } from '../platform/errorReplies.ts'
import { Refusal } from '../platform/httpError.ts'
import type { Hub } from './hub.ts'
import { encode, Line } from './line.ts'
import type { ConnectionTimings } from '../platform/connectionTimings.ts'

export const MOST_FRAMES_A_HEARTBEAT = 50

interface Surroundings {
    readonly context: Context
    readonly hub: Hub
    readonly timings: ConnectionTimings
}

function frameIn(data: Buffer): ClientFrame | undefined {
    try {
        return clientFrame.parse(JSON.parse(data.toString()))
    } catch {
        return undefined
    }
}

/** Answers what one client sends, and keeps its heartbeat. */
export function converse(
    { context: { clock, log }, hub, timings }: Surroundings,
    socket: WebSocket,
    language: Language,
): Line {
    const line = new Line(socket)
    let greeted = false
    let framesThisBeat = 0
    let quietBeats = 0

    const helloDeadline = setTimeout(() => {
        dismiss(new Refusal(408, 'helloFirst'))
    }, timings.helloTimeout)
    // Each socket has its own timers, so thousands of heartbeats never fall in one turn of the event loop.
    const heartbeat = setInterval(beat, timings.heartbeatInterval)
    const recheck = setInterval(() => {
        hub.recheck(line)
    }, timings.tokenCheckInterval)

    function refuse(refusal: Refusal): void {
        line.say({ type: 'error', ...bodyOfRefusal(refusal, language) })
    }

    function dismiss(cause: unknown): void {
        if (cause instanceof Refusal) {
            refuse(cause)
            line.close(cause.status === 401 ? 'signedOut' : 'brokeTheRules')
        } else {
            log.warn({ err: cause }, 'a hello could not be answered')
            line.close('tryAgain')
        }
    }

    function beat(): void {
        framesThisBeat = 0
        quietBeats++
        if (quietBeats * timings.heartbeatInterval > timings.clientTimeout)
            socket.terminate()
        // A heartbeat tells the client that it is missing nothing.
        else if (hub.isListening && !line.isHolding)
            line.say({ type: 'heartbeat', now: clock.now() })
    }

    function answer(frame: ClientFrame | undefined): void {
        if (!frame || (greeted && frame.type === 'hello'))
            refuse(new Refusal(400, 'malformedFrame'))
        else if (frame.type === 'hello') {
            greeted = true
            clearTimeout(helloDeadline)
            hub.subscribe(line, frame.token).catch(dismiss)
        } else if (!greeted) refuse(new Refusal(400, 'helloFirst'))
        else if (frame.type === 'push.test') line.deliver(encode(frame))
    }

    socket.on('message', (data: Buffer) => {
        if (!line.isOpen) return
        quietBeats = 0
        if (++framesThisBeat > MOST_FRAMES_A_HEARTBEAT)
            dismiss(new Refusal(429, 'tooManyFrames'))
        else answer(frameIn(data))
    })
    socket.on('close', () => {
        clearTimeout(helloDeadline)
        clearInterval(heartbeat)
        clearInterval(recheck)
        hub.unsubscribe(line)
    })
    if (!hub.isListening) line.close('tryAgain')
    return line
}
