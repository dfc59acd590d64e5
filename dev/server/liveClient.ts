import { EventEmitter, once } from 'node:events'
import type { Alert } from '@wardline/domain/alerts/schemas'
import {
    type ClientFrame,
    type FrameOf,
    LIVE_PATH,
    type ServerFrame,
    serverFrame,
} from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'
import { WebSocket } from 'ws'

export interface LiveClient {
    readonly socket: WebSocket
    /** Every frame so far, oldest first. */
    readonly frames: ServerFrame[]
    /** The latest snapshot with every higher version applied, as a desk keeps it. */
    readonly alerts: Map<string, Alert>
    /** Waits for the oldest such frame that no earlier call has taken. */
    readonly next: <Type extends ServerFrame['type']>(
        type: Type,
        matches?: (frame: FrameOf<Type>) => boolean,
    ) => Promise<FrameOf<Type>>
    readonly send: (frame: ClientFrame) => void
    /** The close code, once the socket has closed. */
    readonly closed: Promise<number>
    readonly close: () => Promise<void>
}

export function liveAddress(url: string): string {
    return url.replace(/^http/, 'ws') + LIVE_PATH
}

export function applyFrame(
    alerts: Map<string, Alert>,
    frame: ServerFrame,
): void {
    if (frame.type === 'snapshot') {
        alerts.clear()
        for (const alert of frame.alerts) alerts.set(alert.id, alert)
    } else if ('alert' in frame) {
        const { alert } = frame
        if (alert.version > (alerts.get(alert.id)?.version ?? 0))
            alerts.set(alert.id, alert)
    }
}

/** An open socket that has not said hello. It answers heartbeats, and holds each frame to its schema. */
export async function dialLive(url: string): Promise<LiveClient> {
    const socket = new WebSocket(liveAddress(url))
    const frames: ServerFrame[] = []
    const taken = new Set<ServerFrame>()
    const alerts = new Map<string, Alert>()
    const news = new EventEmitter().setMaxListeners(0)
    const closed = Promise.withResolvers<number>()

    function send(frame: ClientFrame): void {
        socket.send(JSON.stringify(frame))
    }

    socket.on('message', (data: Buffer) => {
        const frame = serverFrame.parse(JSON.parse(data.toString()))
        if (frame.type === 'heartbeat') send({ type: 'heartbeat' })
        frames.push(frame)
        applyFrame(alerts, frame)
        news.emit('news')
    })
    // A close follows every error.
    socket.on('error', () => undefined)
    socket.on('close', (code) => {
        closed.resolve(code)
        news.emit('news')
    })
    await once(socket, 'open')

    async function next<Type extends ServerFrame['type']>(
        type: Type,
        matches: (frame: FrameOf<Type>) => boolean = () => true,
    ): Promise<FrameOf<Type>> {
        const signal = AbortSignal.timeout(15 * SECOND)
        for (;;) {
            const frame = frames
                .filter((one): one is FrameOf<Type> => one.type === type)
                .find((one) => !taken.has(one) && matches(one))
            if (frame) {
                taken.add(frame)
                return frame
            }
            if (socket.readyState === socket.CLOSED)
                throw new Error(
                    `The socket closed with ${await closed.promise} before a ${type} frame.`,
                )
            await once(news, 'news', { signal }).catch(() =>
                Promise.reject(new Error(`No such ${type} frame came.`)),
            )
        }
    }

    return {
        socket,
        frames,
        alerts,
        next,
        send,
        closed: closed.promise,
        close: async () => {
            socket.close()
            await closed.promise
        },
    }
}

/** A signed-in socket that has had its first snapshot. It closes with the server. */
export async function openLive(
    url: string,
    token: string,
): Promise<LiveClient> {
    const client = await dialLive(url)
    client.send({ type: 'hello', token })
    await client.next('snapshot')
    return client
}
