import { createAsyncStoragePersister } from '@tanstack/query-async-storage-persister'
import { QueryClient, type QueryKey } from '@tanstack/react-query'
import { persistQueryClient } from '@tanstack/react-query-persist-client'
import type {
    CallArguments,
    Endpoint,
    ReplyOf,
} from '@wardline/domain/api/endpoint'
import { messagesApi } from '@wardline/domain/messages/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { DAY } from '@wardline/domain/time/units'
import type { KeyValueStorage } from '../device/devices'
import { type SessionStore, getUser } from '../stores/sessionStore'
import type { Api } from './api'

/** What a patroller needs when the app opens with no connection. */
const PERSISTED_PATHS: readonly unknown[] = [
    roundsApi.today,
    roundsApi.history,
    messagesApi.threads,
    messagesApi.read,
].map(({ path }) => path)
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
    /** Reads again all that is on screen from these endpoints. */
    readonly refresh: (...endpoints: Endpoint[]) => Promise<void>
    /** Settles once the signed-in user's kept reads are back in the cache. */
    readonly restored: () => Promise<void>
}

export function createQueries(
    api: Api,
    sessionStore: SessionStore,
    storage: KeyValueStorage,
): Queries {
    const client = new QueryClient({
        defaultOptions: {
            queries: { networkMode: 'always', retry: false },
            mutations: { networkMode: 'always' },
        },
    })
    for (const path of PERSISTED_PATHS)
        client.setQueryDefaults([path], { gcTime: Infinity })

    let stopKeeping: (() => void) | undefined
    let restoring = Promise.resolve()

    function keepFor(userId: string): void {
        const persister = createAsyncStoragePersister({
            storage,
            key: `wardline.reads.${userId}`,
            throttleTime: 200,
        })
        const [stop, restored] = persistQueryClient({
            queryClient: client,
            persister: {
                ...persister,
                // After a restore that fails, the library would keep nothing more.
                restoreClient: () =>
                    Promise.resolve(persister.restoreClient()).catch(
                        () => undefined,
                    ),
            },
            maxAge: Infinity,
            dehydrateOptions: {
                shouldDehydrateQuery: ({ queryKey, state }) =>
                    PERSISTED_PATHS.includes(queryKey[0]) &&
                    state.dataUpdatedAt > Date.now() - MAX_PERSISTED_AGE,
            },
        })
        stopKeeping = stop
        restoring = restored.catch(() => undefined)
    }

    // Phones are shared, so nothing that one user read is left for the next.
    sessionStore.subscribe((now, before) => {
        const user = getUser(now)
        if (
            user?.id === getUser(before)?.id &&
            user?.role === getUser(before)?.role
        )
            return
        stopKeeping?.()
        client.clear()
        if (user?.role === 'patroller') keepFor(user.id)
    })

    return {
        client,
        getOptions: (endpoint, ...call) => ({
            queryKey: [endpoint.path, call[0] ?? {}],
            queryFn: () => api.call(endpoint, ...call),
        }),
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
