import type { ServerFrame } from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'
import type { Push, PushGateway, PushSocket } from './pushGateway'

const TEST_TIMEOUT = 8 * SECOND
const PUSHED = new Set<string>([
    'alert.created',
    'alert.updated',
    'thread.changed',
    'push.test',
] satisfies Push['type'][])

function isPush(frame: ServerFrame): frame is Push {
    return PUSHED.has(frame.type)
}

/** There is no push vendor: notifications come over the live socket, while the app is open. */
export function createSocketPushGateway(socket: PushSocket): PushGateway {
    return {
        // The socket is already open with this token.
        register: () => undefined,
        onReceive: (handler) =>
            socket.onFrame((frame) => {
                if (isPush(frame)) handler(frame)
            }),
        sendTest: () =>
            new Promise((resolve, reject) => {
                const timeout = setTimeout(() => {
                    stopListening()
                    reject(new Error('The test did not come back.'))
                }, TEST_TIMEOUT)
                const stopListening = socket.onFrame(({ type }) => {
                    if (type !== 'push.test') return
                    clearTimeout(timeout)
                    stopListening()
                    resolve()
                })
                socket.send({ type: 'push.test' })
            }),
    }
}
