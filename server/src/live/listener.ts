import { setTimeout as pause } from 'node:timers/promises'
import type { Context } from '../platform/context.ts'
import { LIVE_CHANNEL, type Notice, noticeReader } from './announce.ts'
import { repeat } from './repeat.ts'
import type { ConnectionTimings } from '../platform/connectionTimings.ts'

export interface Hearer {
    readonly onNotice: (notice: Notice) => void
    /** Everything that commits from now on will be heard. What came before may not have been. */
    readonly onListening: () => void
    /** The connection was lost, or another try at it failed. */
    readonly onDeaf: () => void
}

/** Keeps a LISTEN connection, and replaces one that ends or stops answering. Resolves, after the first try, to its stop. */
export async function keepListening(
    { database, log }: Context,
    timings: ConnectionTimings,
    hearer: Hearer,
): Promise<() => Promise<void>> {
    const firstTry = Promise.withResolvers<null>()

    async function listenUntilLost(stopping: AbortSignal): Promise<void> {
        const lost = new AbortController()
        const signal = AbortSignal.any([lost.signal, stopping])
        const read = noticeReader()
        const client = await database.connectListener(timings.listenTimeout)
        client.on('error', (error) => {
            lost.abort(error)
        })
        client.on('notification', ({ payload = '' }) => {
            try {
                const notice = read(payload)
                if (notice) hearer.onNotice(notice)
            } catch (error) {
                // Starting again sends every client a snapshot, which makes up for this notice.
                lost.abort(error)
            }
        })
        try {
            await client.query(`listen ${LIVE_CHANNEL}`)
            hearer.onListening()
            firstTry.resolve(null)
            for (;;) {
                await pause(timings.probeInterval, undefined, { signal })
                await client.query('select 1')
            }
        } finally {
            client.removeAllListeners('notification')
            // A stalled link would never answer the goodbye.
            void client.end()
        }
    }

    const stop = repeat(
        timings.listenRetryInterval,
        listenUntilLost,
        (error) => {
            log.warn({ err: error }, 'LISTEN is down')
            hearer.onDeaf()
            firstTry.resolve(null)
        },
    )
    await firstTry.promise
    return stop
}
