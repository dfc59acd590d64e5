import { helpApi } from '@wardline/domain/help/api'
import type { HelpRequest } from '@wardline/domain/help/schemas'
import { SECOND } from '@wardline/domain/time/units'
import type { Core } from '../core'
import type { Candidate } from './helpCandidates'
import type { LiveFeed } from './liveFeed'

// An operator whose request is going nowhere must learn it while it still matters.
const REQUEST_TIMEOUT = 6 * SECOND

/** What an operator does about helpers. Each rejects with an `ApiError`. */
export interface HelpActions {
    readonly ask: (alertId: string, seen: Candidate) => Promise<void>
    readonly standDown: (requestId: string) => Promise<void>
}

export function createHelpActions({ api }: Core, feed: LiveFeed): HelpActions {
    const call = api.withTimeout(REQUEST_TIMEOUT)

    async function send(request: () => Promise<HelpRequest>): Promise<void> {
        const applyReply = feed.expectReply()
        applyReply([], [await request()])
    }

    return {
        ask: (alertId, { id, request }) =>
            send(() =>
                call(helpApi.ask, {
                    params: { alertId },
                    body: { helperId: id, number: (request?.number ?? 0) + 1 },
                }),
            ),
        standDown: (requestId) =>
            send(() => call(helpApi.standDown, { params: { requestId } })),
    }
}
