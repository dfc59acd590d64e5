import { conversationApi } from '@wardline/domain/messages/conversationApi'
import { SECOND } from '@wardline/domain/time/units'
import type { Core } from '../core'
import type { LiveFeed } from './liveFeed'

// An operator whose warning is going nowhere must learn it while it still matters.
const REQUEST_TIMEOUT = 6 * SECOND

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
    const call = api.withTimeout(REQUEST_TIMEOUT)
    return {
        send: async (emergencyId, body, clientId) => {
            const applyReply = feed.expectReply()
            const reply = await call(conversationApi.send, {
                params: { emergencyId },
                body: { clientId, capture: { at: devices.clock.now() }, body },
            })
            applyReply([], [reply])
        },
        markSeen: async (emergencyId, messageId) => {
            const applyReply = feed.expectReply()
            const reply = await call(conversationApi.markSeen, {
                params: { emergencyId },
                body: { messageId },
            })
            applyReply([], [reply])
        },
    }
}
