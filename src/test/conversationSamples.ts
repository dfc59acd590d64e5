import { randomUUID } from 'node:crypto'
import type {
    Conversation,
    ConversationMessage,
} from '@wardline/domain/messages/conversation'
import { PEOPLE } from './samples'

export function sampleConversationMessage(
    changes: Partial<ConversationMessage>,
): ConversationMessage {
    return {
        id: randomUUID(),
        sender: changes.fromDesk ? PEOPLE.operator : PEOPLE.patroller,
        fromDesk: false,
        body: 'I am hurt',
        photoId: null,
        at: Date.now(),
        receivedAt: Date.now(),
        timeUnverified: false,
        editedAt: null,
        deletedAt: null,
        seenAt: null,
        ...changes,
    }
}

export function sampleConversation(
    alertId: string,
    messages: ConversationMessage[],
    version = messages.length,
): Conversation {
    return {
        kind: 'conversation',
        id: alertId,
        version,
        endedAt: null,
        messages,
    }
}
