import type { Alert } from '@wardline/domain/alerts/schemas'
import type { ServerFrame } from '@wardline/domain/live/frames'
import type { PushSocket } from '../../device/push/pushGateway'
import { createLiveStore, type LiveStore } from '../../stores/liveStore'
import type { Core } from '../core'
import type { Dispose } from '../dispose'
import { openLiveConnection, type LiveConnection } from './liveConnection'

/** The one owner of the socket. The store already holds a frame's alerts when its handlers run. */
export interface LiveFeed extends PushSocket {
    readonly store: LiveStore
    readonly start: (token: string) => Dispose
    /** Calls back each time that a poll is answered while the socket is down. */
    readonly onPolled: (handler: () => void) => () => void
    /** Asks for the current alerts now. It never rejects. */
    readonly poll: () => Promise<void>
    /** Tries again now, without waiting for the backoff. */
    readonly reconnect: () => void
    /** Call this before a request, and its result with the alerts in the reply. */
    readonly expectReply: () => (alerts: readonly Alert[]) => void
}

export function createLiveFeed(core: Core): LiveFeed {
    const store = createLiveStore()
    const frameHandlers = new Set<(frame: ServerFrame) => void>()
    const pollHandlers = new Set<() => void>()
    let connection: LiveConnection | undefined

    return {
        store,
        start: (token) => {
            connection = openLiveConnection(core, store, token, {
                onFrame: (frame) => {
                    for (const handler of frameHandlers) handler(frame)
                },
                onPolled: () => {
                    for (const handler of pollHandlers) handler()
                },
            })
            return () => {
                connection?.close()
                connection = undefined
            }
        },
        onFrame: (handler) => {
            frameHandlers.add(handler)
            return () => frameHandlers.delete(handler)
        },
        onPolled: (handler) => {
            pollHandlers.add(handler)
            return () => pollHandlers.delete(handler)
        },
        send: (frame) => connection?.send(frame),
        poll: async () => connection?.poll(),
        reconnect: () => connection?.reconnect(),
        expectReply: () => connection?.expectReply() ?? (() => undefined),
    }
}
