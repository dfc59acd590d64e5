import { z } from 'zod'
import { instant } from '../api/fields.ts'
import { versionedRecord } from '../live/versioned.ts'
import { message } from './schemas.ts'

/** A live record has the newest messages only. The alert's details have them all. */
export const MAX_LIVE_MESSAGES = 30

/** A message between the desk and a patroller, during that patroller's emergency. */
export const conversationMessage = message
    .omit({ threadId: true, recipients: true })
    .extend({
        /** When the other side first saw it. */
        seenAt: instant.nullable(),
    })
export type ConversationMessage = z.infer<typeof conversationMessage>

/** It has its emergency's id. It ends once that is resolved and the desk has seen all that the patroller wrote. */
export const conversation = versionedRecord.extend({
    kind: z.literal('conversation'),
    /** In the order of arrival. */
    messages: z.array(conversationMessage),
})
export type Conversation = z.infer<typeof conversation>

/** What the desk, or else the patroller, has yet to see. */
export function listUnseen<Message extends ConversationMessage>(
    messages: readonly Message[],
    reader: 'desk' | 'patroller',
): Message[] {
    return messages.filter(
        ({ fromDesk, seenAt, deletedAt }) =>
            fromDesk !== (reader === 'desk') &&
            seenAt === null &&
            deletedAt === null,
    )
}

/** Joins two readings of one conversation, of any ages. `newest` may lack the oldest messages, and `all` the newest. */
export function mergeMessages(
    all: readonly ConversationMessage[],
    newest: readonly ConversationMessage[],
): ConversationMessage[] {
    // Each change sets one of these times or raises it.
    const getRevision = (held: ConversationMessage): number =>
        (held.seenAt ?? 0) + (held.editedAt ?? 0) + (held.deletedAt ?? 0)
    const byId = new Map(all.map((held) => [held.id, held]))
    for (const incoming of newest) {
        const held = byId.get(incoming.id)
        if (!held || getRevision(incoming) >= getRevision(held))
            byId.set(incoming.id, incoming)
    }
    return [...byId.values()]
}
