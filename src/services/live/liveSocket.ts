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

const FIRST_PAUSE = SECOND
const LONGEST_PAUSE = 15 * SECOND

const anyFrame = z.looseObject({ type: z.string() })
const KNOWN_FRAMES = new Set<string>(
    serverFrame.options.map(({ shape }) => shape.type.value),
)

export interface LiveSocketEvents {
    readonly onDialling: () => void
    readonly onFrame: (frame: ServerFrame) => void
    readonly onUnreadable: () => void
    /** A frame held something that only a newer app can read. */
    readonly onOutdated: () => void
    /** It closed, fell silent or never opened. It will be dialled again. */
    readonly onLost: () => void
    readonly onSignedOut: () => void
}

export interface LiveSocket {
    /** Connects now, in place of any connection or pause under way. */
    readonly dial: () => void
    readonly send: (frame: ClientFrame) => void
    readonly hangUp: () => void
}

/** Doubles with each failure, and is scattered so that a restarted server is not met by every client at once. */
function pauseAfter(failures: number): number {
    const longest = Math.min(LONGEST_PAUSE, FIRST_PAUSE * 2 ** failures)

    return longest * (0.5 + Math.random() / 2)
}

/** Keeps one socket up for the holder of a token. */
export function createLiveSocket(
    network: Network,
    token: string,
    events: LiveSocketEvents,
): LiveSocket {
    let socket: Socket | undefined
    // The watchdog while there is a socket, and the pause while there is none.
    let timer: ReturnType<typeof setTimeout> | undefined
    let failures = 0

    function send(frame: ClientFrame): void {
        socket?.send(JSON.stringify(frame))
    }

    function hangUp(): void {
        clearTimeout(timer)
        socket?.close()
        socket = undefined
    }

    function lose(): void {
        hangUp()
        timer = setTimeout(dial, pauseAfter(failures))
        failures += 1
        events.onLost()
    }

    function expectWord(): void {
        clearTimeout(timer)
        timer = setTimeout(lose, HEARTBEAT_TIMEOUT)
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
        const sent = parseJson(anyFrame, text)
        // A newer server's own kinds of frame replace none of those that this app knows.
        if (sent && !KNOWN_FRAMES.has(sent.type)) return
        const frame = sent && readFrame(sent)
        if (!frame) {
            events.onUnreadable()
            return
        }
        expectWord()
        if (frame.type === 'heartbeat') {
            // A link that drops straight after its snapshot has not earned a short pause.
            failures = 0
            send({ type: 'heartbeat' })
        }
        events.onFrame(frame)
    }

    function dial(): void {
        hangUp()
        expectWord()
        events.onDialling()
        socket = network.openSocket(LIVE_PATH, {
            onText,
            onOpen: () => {
                send({ type: 'hello', token })
            },
            onClose: (code) => {
                if (code !== SIGNED_OUT_CLOSE_CODE) {
                    lose()
                    return
                }
                hangUp()
                events.onSignedOut()
            },
        })
    }

    return { dial, send, hangUp }
}
