import { helpApi } from '@wardline/domain/help/api'
import type { Core } from '../core'
import { DESK_TIMEOUT } from './alertActions'
import type { Candidate } from './helpCandidates'
import type { LiveFeed } from './liveFeed'

/** What an operator does about helpers. Each rejects with an `ApiError`. */
export interface HelpActions {
    readonly ask: (alertId: string, seen: Candidate) => Promise<void>
    readonly standDown: (requestId: string) => Promise<void>
}

export function createHelpActions({ api }: Core, feed: LiveFeed): HelpActions {
    const call = api.withTimeout(DESK_TIMEOUT)

    return {
        ask: (alertId, { id, request }) =>
            feed.requestRecord(() =>
                call(helpApi.ask, {
                    params: { alertId },
                    body: { helperId: id, number: (request?.number ?? 0) + 1 },
                }),
            ),
        standDown: (requestId) =>
            feed.requestRecord(() =>
                call(helpApi.standDown, { params: { requestId } }),
            ),
    }
}
