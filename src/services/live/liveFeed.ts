import type { ServerFrame } from '@wardline/domain/live/frames'
import type { LiveRecord } from '@wardline/domain/live/records'
import type { PushSocket } from '../../device/push/pushGateway'
import { createLiveStore, type LiveStore } from '../../stores/liveStore'
import type { Core } from '../core'
import type { Dispose } from '../dispose'
import {
    type ApplyReply,
    openLiveConnection,
    type LiveConnection,
} from './liveConnection'

/** The one owner of the socket. The store already holds a frame's alerts and records when its handlers run. */
export interface LiveFeed extends PushSocket {
    readonly store: LiveStore
    readonly start: (token: string) => Dispose
    /** Calls back each time that a poll is answered while the socket is down. */
    readonly onPolled: (handler: () => void) => () => void
    /** Asks for the current alerts and records now. It never rejects. */
    readonly poll: () => Promise<void>
    /** Tries again now, without waiting for the backoff. */
    readonly reconnect: () => void
    /** Call this before a request, and its result with the alerts and records in the reply. */
    readonly expectReply: () => ApplyReply
    /** Makes a request and stores the record in its reply, so that it shows with the socket down. */
    readonly requestRecord: (
        request: () => Promise<LiveRecord>,
    ) => Promise<void>
    /** Takes a reply of unknown age: it can replace an older copy of the record, but adds none. */
    readonly updateRecord: (record: LiveRecord) => void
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
        requestRecord: async (request) => {
            const applyReply = connection?.expectReply()
            const record = await request()
            applyReply?.([], [record])
        },
        updateRecord: (record) => connection?.updateRecord(record),
    }
}
