import type { ServerFrame } from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'
import type { Push, PushGateway, PushLink } from './pushGateway'

const TEST_PATIENCE = 8 * SECOND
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
export function createSocketPushGateway(link: PushLink): PushGateway {
    return {
        register: link.connectAs,
        onReceive: (handler) =>
            link.onFrame((frame) => {
                if (isPush(frame)) handler(frame)
            }),
        sendTest: () =>
            new Promise((resolve, reject) => {
                const patience = setTimeout(() => {
                    stopListening()
                    reject(new Error('The test did not come back.'))
                }, TEST_PATIENCE)
                const stopListening = link.onFrame(({ type }) => {
                    if (type !== 'push.test') return
                    clearTimeout(patience)
                    stopListening()
                    resolve()
                })
                link.send({ type: 'push.test' })
            }),
    }
}
