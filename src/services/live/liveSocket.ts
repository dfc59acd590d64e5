import { readTolerantly } from '@wardline/domain/api/tolerantReader'
import {
    type ClientFrame,
    SIGNED_OUT_CLOSE_CODE,
    LIVE_PATH,
    serverFrame,
    type ServerFrame,
    HEARTBEAT_TIMEOUT,
} from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'
import { z } from 'zod'
import type { Network, Socket } from '../../device/network/network'
import { parseJson } from '../storage'

const MIN_RECONNECT_DELAY = SECOND
const MAX_RECONNECT_DELAY = 15 * SECOND

const anyFrame = z.looseObject({ type: z.string() })
const KNOWN_FRAMES = new Set<string>(
    serverFrame.options.map(({ shape }) => shape.type.value),
)

class SocketLostError extends Error {
    override readonly name = 'SocketLostError'
    readonly code: 'closed' | 'silent'
    /** The close code. */
    readonly status?: number

    constructor(closeCode?: number) {
        super('The live socket was lost.')
        this.code = closeCode === undefined ? 'silent' : 'closed'
        this.status = closeCode
    }
}

export interface LiveSocketEvents {
    readonly onConnecting: () => void
    readonly onFrame: (frame: ServerFrame) => void
    readonly onUnreadable: (error: unknown) => void
    /** A frame held something that only a newer app can read. */
    readonly onOutdated: () => void
    /** It closed, fell silent or never opened. It will reconnect. */
    readonly onLost: (error: Error) => void
    readonly onSignedOut: () => void
}

export interface LiveSocket {
    /** Connects now, in place of any connection or backoff under way. */
    readonly connect: () => void
    readonly send: (frame: ClientFrame) => void
    /** Tells the server now whether the app is away. Each heartbeat's answer repeats it. */
    readonly sendHeartbeat: () => void
    readonly close: () => void
}

/** Doubles with each failure, and has jitter so that a restarted server is not met by every client at once. */
function getReconnectDelay(failures: number): number {
    const max = Math.min(
        MAX_RECONNECT_DELAY,
        MIN_RECONNECT_DELAY * 2 ** failures,
    )

    return max * (0.5 + Math.random() / 2)
}

/** Keeps one socket up for the holder of a token. */
export function createLiveSocket(
    network: Network,
    token: string,
    isAway: () => boolean,
    events: LiveSocketEvents,
): LiveSocket {
    let socket: Socket | undefined
    // The watchdog while there is a socket, and the reconnect delay while there is none.
    let timer: ReturnType<typeof setTimeout> | undefined
    let failures = 0

    function send(frame: ClientFrame): void {
        socket?.send(JSON.stringify(frame))
    }

    function sendHeartbeat(): void {
        send({ type: 'heartbeat', away: isAway() || undefined })
    }

    function close(): void {
        clearTimeout(timer)
        socket?.close()
        socket = undefined
    }

    function handleLost(closeCode?: number): void {
        close()
        timer = setTimeout(connect, getReconnectDelay(failures))
        failures += 1
        events.onLost(new SocketLostError(closeCode))
    }

    function resetWatchdog(): void {
        clearTimeout(timer)
        timer = setTimeout(handleLost, HEARTBEAT_TIMEOUT)
    }

    function readFrame(sent: { type: string }): ServerFrame | undefined {
        const { data, complete } = readTolerantly(serverFrame, sent)
        if (!complete) events.onOutdated()
        // Otherwise the round would stay on screen as it was before the change.
        return !data && sent.type === 'round.updated'
            ? { type: 'rounds.changed' }
            : data
    }

    function onText(text: string): void {
        const sent = parseJson(anyFrame, text, events.onUnreadable)
        // A newer server's own kinds of frame replace none of those that this app knows.
        if (!sent || !KNOWN_FRAMES.has(sent.type)) return
        const frame = readFrame(sent)
        if (!frame) {
            events.onUnreadable(new TypeError('The frame has another shape.'))
            return
        }
        resetWatchdog()
        if (frame.type === 'heartbeat') {
            // Not at the snapshot: a socket that drops straight after it must keep backing off.
            failures = 0
            sendHeartbeat()
        }
        events.onFrame(frame)
    }

    function connect(): void {
        close()
        resetWatchdog()
        events.onConnecting()
        socket = network.openSocket(LIVE_PATH, {
            onText,
            onOpen: () => {
                send({ type: 'hello', token, away: isAway() || undefined })
            },
            onClose: (code) => {
                if (code !== SIGNED_OUT_CLOSE_CODE) {
                    handleLost(code)
                    return
                }
                close()
                events.onSignedOut()
            },
        })
    }

    return { connect, send, sendHeartbeat, close }
}
