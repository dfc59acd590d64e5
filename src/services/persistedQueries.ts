import type { QueryKey } from '@tanstack/react-query'
import type { PersistedClient } from '@tanstack/react-query-persist-client'
import { readTolerantly } from '@wardline/domain/api/tolerantReader'
import { messagesApi } from '@wardline/domain/messages/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { z } from 'zod'

/** Ends the key of a query whose data is a list of replies. */
export const PAGED_KEY = 'pages'

/** What a patroller needs when the app opens with no connection: the schema of each reply, by its endpoint's path. */
export const PERSISTED_REPLIES = new Map<unknown, z.ZodType>(
    [
        roundsApi.today,
        roundsApi.history,
        messagesApi.threads,
        messagesApi.read,
    ].map(({ path, reply }) => [path, reply]),
)

function getDataSchema(queryKey: QueryKey): z.ZodType {
    const reply = PERSISTED_REPLIES.get(queryKey[0]) ?? z.never()
    return queryKey.at(-1) === PAGED_KEY
        ? z.looseObject({ pages: z.array(reply) })
        : reply
}

/** An older app may have stored these, so each is read as a reply from the server is: a field that it lacks becomes null. */
export function parsePersistedQueries(text: string): PersistedClient {
    const stored = JSON.parse(text) as PersistedClient
    const queries = stored.clientState.queries.flatMap((query) => {
        const { data } = readTolerantly(
            getDataSchema(query.queryKey),
            query.state.data,
        )
        return data ? { ...query, state: { ...query.state, data } } : []
    })
    return { ...stored, clientState: { ...stored.clientState, queries } }
}
