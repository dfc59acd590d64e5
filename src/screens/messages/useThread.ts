import {
    useInfiniteQuery,
    type UseInfiniteQueryResult,
} from '@tanstack/react-query'
import { messagesApi } from '@wardline/domain/messages/api'
import type {
    Message,
    Recipients,
    Thread,
} from '@wardline/domain/messages/schemas'
import { useServices } from '../../context/ServicesContext'
import { PAGED_KEY } from '../../services/persistedQueries'

export type ThreadPages = UseInfiniteQueryResult<{
    readonly thread: Thread | undefined
    readonly recipients: Recipients | undefined
    /** From every page read so far, newest first. */
    readonly messages: Message[]
}>

export function useThread(threadId: string): ThreadPages {
    const { api } = useServices()
    const params = { threadId }
    return useInfiniteQuery({
        queryKey: [messagesApi.read.path, { params }, PAGED_KEY],
        initialPageParam: undefined as string | undefined,
        queryFn: ({ pageParam }) =>
            api.call(messagesApi.read, {
                params,
                query: { cursor: pageParam, include: 'deleted' },
            }),
        getNextPageParam: ({ messages }) => messages.next,
        select: ({ pages }) => ({
            thread: pages[0]?.thread,
            recipients: pages[0]?.recipients,
            messages: pages.flatMap(({ messages }) => messages.items),
        }),
    })
}
