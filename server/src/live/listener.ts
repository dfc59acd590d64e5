import { setTimeout as sleep } from 'node:timers/promises'
import type { ConnectionTimings } from '../platform/connectionTimings.ts'
import type { Context } from '../platform/context.ts'
import {
    createEventParser,
    LIVE_CHANNEL,
    type LiveEvent,
} from '../platform/events.ts'
import { repeat } from '../platform/repeat.ts'

export interface ListenHandlers {
    readonly onEvent: (event: LiveEvent) => void
    /** Every event that commits from now on will be received. Earlier ones may have been missed. */
    readonly onListening: () => void
    /** The connection was lost, or another try at it failed. */
    readonly onListenLost: () => void
}

/** Keeps a LISTEN connection, and replaces one that ends or stalls. After the first attempt, resolves to its stop function. */
export async function startListener(
    { database, log }: Context,
    timings: ConnectionTimings,
    handlers: ListenHandlers,
): Promise<() => Promise<void>> {
    const firstAttempt = Promise.withResolvers<null>()

    async function listenUntilLost(stopSignal: AbortSignal): Promise<void> {
        const lost = new AbortController()
        const signal = AbortSignal.any([lost.signal, stopSignal])
        const parse = createEventParser()
        const client = await database.connectListener(timings.listenTimeout)
        client.on('error', (error) => {
            lost.abort(error)
        })
        client.on('notification', ({ payload = '' }) => {
            try {
                const event = parse(payload)
                if (event) handlers.onEvent(event)
            } catch (error) {
                // Reconnecting sends every client a snapshot, which makes up for this event.
                lost.abort(error)
            }
        })
        try {
            await client.query(`listen ${LIVE_CHANNEL}`)
            handlers.onListening()
            firstAttempt.resolve(null)
            for (;;) {
                await sleep(timings.probeInterval, undefined, { signal })
                await client.query('select 1')
            }
        } finally {
            client.removeAllListeners('notification')
            // Not awaited, since a stalled connection would never confirm it.
            void client.end()
        }
    }

    const stop = repeat(
        timings.listenRetryInterval,
        listenUntilLost,
        (error) => {
            log.warn({ err: error }, 'LISTEN is down')
            handlers.onListenLost()
            firstAttempt.resolve(null)
        },
    )
    await firstAttempt.promise
    return stop
}
