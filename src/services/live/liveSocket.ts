import {
    type ClientFrame,
    CLOSED_SIGNED_OUT,
    LIVE_PATH,
    serverFrame,
    type ServerFrame,
    SILENCE_LIMIT,
} from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'
import type { Network, Socket } from '../../device/network/network'

const FIRST_PAUSE = SECOND
const LONGEST_PAUSE = 15 * SECOND

export interface LiveSocketEvents {
    readonly onDialling: () => void
    readonly onFrame: (frame: ServerFrame) => void
    readonly onUnreadable: () => void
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

function frameIn(text: string): ServerFrame | undefined {
    try {
        return serverFrame.parse(JSON.parse(text))
    } catch {
        return undefined
    }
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
        timer = setTimeout(lose, SILENCE_LIMIT)
    }

    function onText(text: string): void {
        const frame = frameIn(text)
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
                if (code !== CLOSED_SIGNED_OUT) {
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
