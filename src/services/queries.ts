import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import {
    MutationCache,
    QueryCache,
    QueryClient,
    type QueryKey,
} from '@tanstack/react-query'
import { persistQueryClient } from '@tanstack/react-query-persist-client'
import type {
    CallArguments,
    Endpoint,
    ReplyOf,
} from '@wardline/domain/api/endpoint'
import { DAY } from '@wardline/domain/time/units'
import type { KeyValueStorage } from '../device/devices'
import type { Api, ApiCall } from './api'
import type { Dispose } from './dispose'
import type { ErrorLog } from './errorLog/errorLog'
import { parsePersistedQueries, PERSISTED_REPLIES } from './persistedQueries'

const MAX_PERSISTED_AGE = 3 * DAY

export interface QueryOptions<Reply> {
    readonly queryKey: QueryKey
    readonly queryFn: () => Promise<Reply>
}

export interface Queries {
    readonly client: QueryClient
    /** Every key starts with the endpoint's path. */
    readonly getOptions: <E extends Endpoint>(
        endpoint: E,
        ...call: CallArguments<E>
    ) => QueryOptions<ReplyOf<E>>
    /** Reads from the server into the cache, or joins a read that is under way. */
    readonly fetch: ApiCall
    /** Refetches the active queries of these endpoints. */
    readonly refresh: (...endpoints: Endpoint[]) => Promise<void>
    /** Restores this user's offline queries, and stores them as they change. */
    readonly persist: (userId: string) => Dispose
    /** Settles once the persisted queries are back in the cache. */
    readonly restored: () => Promise<void>
}

export function createQueries(
    api: Api,
    storage: KeyValueStorage,
    errorLog: ErrorLog,
): Queries {
    const client = new QueryClient({
        queryCache: new QueryCache({ onError: errorLog.catchAs('query') }),
        mutationCache: new MutationCache({
            onError: errorLog.catchAs('mutation'),
        }),
        defaultOptions: {
            queries: { networkMode: 'always', retry: false },
            mutations: { networkMode: 'always' },
        },
    })
    for (const path of PERSISTED_REPLIES.keys())
        client.setQueryDefaults([path], { gcTime: Infinity })

    let restoring = Promise.resolve()

    function persist(userId: string): Dispose {
        const persister = createAsyncStoragePersister({
            storage,
            key: `wardline.reads.${userId}`,
            throttleTime: 200,
            deserialize: parsePersistedQueries,
            // The only place where the library reports a failed write. Returning nothing ends its retries.
            retry: ({ error }): undefined => {
                errorLog.record('queryCache.write', error)
            },
        })
        const [stop, restored] = persistQueryClient({
            queryClient: client,
            persister: {
                ...persister,
                // After a restore that fails, the library would stop persisting.
                restoreClient: () =>
                    Promise.resolve(persister.restoreClient()).catch(
                        errorLog.catchAs('queryCache.read'),
                    ),
            },
            maxAge: Infinity,
            dehydrateOptions: {
                shouldDehydrateQuery: ({ queryKey, state }) =>
                    PERSISTED_REPLIES.has(queryKey[0]) &&
                    state.dataUpdatedAt > Date.now() - MAX_PERSISTED_AGE,
            },
        })
        restoring = restored.catch(errorLog.catchAs('queryCache.parse'))
        return stop
    }

    const getOptions: Queries['getOptions'] = (endpoint, ...call) => ({
        queryKey: [endpoint.path, call[0] ?? {}],
        queryFn: () => api.call(endpoint, ...call),
    })

    return {
        client,
        persist,
        getOptions,
        fetch: (endpoint, ...call) =>
            client.query(getOptions(endpoint, ...call)),
        refresh: async (...endpoints) => {
            await Promise.all(
                endpoints.map(async ({ path }) => {
                    // A first read that is still under way may predate the change, and invalidating alone would reuse it.
                    await client.cancelQueries({
                        queryKey: [path],
                        predicate: ({ state }) => state.data === undefined,
                        type: 'active',
                    })
                    await client.invalidateQueries({ queryKey: [path] })
                }),
            )
        },
        restored: () => restoring,
    }
}
