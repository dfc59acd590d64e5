import {
    useInfiniteQuery,
    type UseInfiniteQueryResult,
    useQuery,
    type UseQueryResult,
} from '@tanstack/react-query'
import type {
    CallArguments,
    CallParts,
    Endpoint,
    ReplyOf,
} from '@wardline/domain/api/endpoint'
import type { Page } from '@wardline/domain/api/fields'
import { PAGED_KEY } from '../services/persistedQueries'
import { useServices } from './ServicesContext'

export function useApiQuery<E extends Endpoint>(
    endpoint: E,
    ...call: CallArguments<E>
): UseQueryResult<ReplyOf<E>> {
    return useQuery(useServices().queries.getOptions(endpoint, ...call))
}

type ItemOf<E extends Endpoint> =
    ReplyOf<E> extends Page<infer Item> ? Item : never

/** Reads a paged list. `data` holds the items of every page read so far. */
export function usePagedQuery<E extends Endpoint>(
    endpoint: E,
    ...[call]: CallArguments<E>
): UseInfiniteQueryResult<ItemOf<E>[]> {
    const { api } = useServices()
    const parts = (call ?? {}) as CallParts
    return useInfiniteQuery({
        queryKey: [endpoint.path, parts, PAGED_KEY],
        initialPageParam: undefined as string | undefined,
        queryFn: ({ pageParam }) => {
            const paged = [
                { ...parts, query: { ...parts.query, cursor: pageParam } },
            ] as unknown as CallArguments<E>
            return api.call(endpoint, ...paged) as Promise<Page<ItemOf<E>>>
        },
        getNextPageParam: ({ next }) => next,
        select: ({ pages }) => pages.flatMap(({ items }) => items),
    })
}
