import type { Push, PushGateway } from '../../../src/device/push/pushGateway'

export interface FakePushGateway extends PushGateway {
    readonly deliver: (push: Push) => void
}

/** Delivers in-process, to whoever has registered. */
export function fakePushGateway(): FakePushGateway {
    const handlers = new Set<(push: Push) => void>()
    let isRegistered = false

    function deliver(push: Push): void {
        if (!isRegistered) return
        for (const handler of handlers) handler(push)
    }

    return {
        deliver,
        register: (token) => {
            isRegistered = token !== null
        },
        onReceive: (handler) => {
            handlers.add(handler)
            return () => handlers.delete(handler)
        },
        sendTest: () => {
            deliver({ type: 'push.test' })
            return Promise.resolve()
        },
    }
}
