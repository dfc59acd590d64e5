import { CancelledError } from '@tanstack/react-query'
import type { ReplyOf } from '@wardline/domain/api/endpoint'
import { roundsApi } from '@wardline/domain/rounds/api'
import { expandRepeats } from '@wardline/domain/rounds/repeats'
import type { Round } from '@wardline/domain/rounds/schemas'
import { createStore, type StoreApi } from 'zustand/vanilla'
import { ignoreApiError } from '../apiError'
import type { Core } from '../core'
import type { Dispose } from '../dispose'
import type { QueryOptions } from '../queries'

type RoundList = ReplyOf<typeof roundsApi.today>

function select({ rounds }: RoundList): Round[] {
    return expandRepeats(rounds)
}

/** Today's rounds as they were last read, for services that run with no screen mounted. */
export interface TodaysRounds {
    /** The cache holds each itinerary once, since Android stores only about 2 MB in a row. */
    readonly query: QueryOptions<RoundList> & {
        readonly select: (list: RoundList) => Round[]
    }
    /** When they were last read, or null where they never were. */
    readonly store: StoreApi<{ readonly readAt: number | null }>
    readonly start: (patrollerId: string) => Dispose
    readonly get: () => readonly Round[]
    readonly onRead: (handler: () => void) => Dispose
    /** Reads the list now, in place of a read under way. It never rejects. */
    readonly read: () => Promise<void>
    /** Events refetch the list only while a screen shows it. This reads it when none does. */
    readonly readIfNotShown: () => void
}

export function createTodaysRounds({
    api,
    clock,
    devices: { storage },
    errorLog,
    queries: { client, getOptions },
}: Core): TodaysRounds {
    const store: TodaysRounds['store'] = createStore(() => ({
        readAt: null as number | null,
    }))
    const { queryKey } = getOptions(roundsApi.today)
    const query: TodaysRounds['query'] = {
        queryKey,
        queryFn: () =>
            api.call(roundsApi.today, { query: { itineraries: 'once' } }),
        select,
    }
    const cache = client.getQueryCache()

    function onRead(handler: () => void): Dispose {
        return cache.subscribe((event) => {
            if (
                event.type === 'updated' &&
                event.action.type === 'success' &&
                event.query === cache.find({ queryKey })
            )
                handler()
        })
    }

    // The query cache has a time of its own, but by the phone's clock, which may be wrong or changed.
    function start(patrollerId: string): Dispose {
        const key = `wardline.roundsReadAt.${patrollerId}`
        let isDisposed = false

        storage.getItem(key).then((row) => {
            const stored = Number(row)
            if (!isDisposed && stored > (store.getState().readAt ?? 0))
                store.setState({ readAt: stored })
        }, errorLog.catchAs('roundsReadAt.read'))
        const unsubscribe = onRead(() => {
            const readAt = clock.now()
            store.setState({ readAt })
            storage
                .setItem(key, String(readAt))
                .catch(errorLog.catchAs('roundsReadAt.write'))
        })

        return () => {
            isDisposed = true
            unsubscribe()
            store.setState({ readAt: null })
        }
    }

    async function read(): Promise<void> {
        await client.cancelQueries({ queryKey })
        await client.query(query).catch((error: unknown) => {
            if (!(error instanceof CancelledError)) ignoreApiError(error)
        })
    }

    return {
        query,
        store,
        start,
        onRead,
        read,
        readIfNotShown: () => {
            if (!cache.find({ queryKey })?.isActive()) void read()
        },
        get: () =>
            expandRepeats(
                client.getQueryData<RoundList>(queryKey)?.rounds ?? [],
            ),
    }
}
