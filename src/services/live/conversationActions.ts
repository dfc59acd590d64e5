import { conversationApi } from '@wardline/domain/messages/conversationApi'
import type { Core } from '../core'
import { DESK_TIMEOUT } from './alertActions'
import type { LiveFeed } from './liveFeed'

/** The desk's side of an emergency's conversation. Each rejects with an `ApiError`. */
export interface ConversationActions {
    readonly send: (
        emergencyId: string,
        body: string,
        clientId: string,
    ) => Promise<void>
    readonly markSeen: (emergencyId: string, messageId: string) => Promise<void>
}

export function createConversationActions(
    { api, devices }: Core,
    feed: LiveFeed,
): ConversationActions {
    const call = api.withTimeout(DESK_TIMEOUT)
    return {
        send: (emergencyId, body, clientId) =>
            feed.requestRecord(() =>
                call(conversationApi.send, {
                    params: { emergencyId },
                    body: {
                        clientId,
                        capture: { at: devices.clock.now() },
                        body,
                    },
                }),
            ),
        markSeen: (emergencyId, messageId) =>
            feed.requestRecord(() =>
                call(conversationApi.markSeen, {
                    params: { emergencyId },
                    body: { messageId },
                }),
            ),
    }
}
