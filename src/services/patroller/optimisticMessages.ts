import type { Named } from '@wardline/domain/api/fields'
import type { Message } from '@wardline/domain/messages/schemas'
import type { OutboxState } from '../../stores/outboxStore'
import type { OutboxItem } from './outbox/storedItem'
import {
    type Delivery,
    getDelivery,
    isAbout,
    isWaiting,
    getThreadId,
} from './outbox/writes'

export interface ShownMessage extends Message {
    readonly delivery: Delivery
    /** The server's reason, where it refused the message or a change to it. */
    readonly refusal: string | null
}

function withWrite(
    messages: readonly Message[],
    item: OutboxItem,
    sender: Named,
): readonly Message[] {
    const { clientId, at, capture } = item
    if (item.kind === 'sendMessage') {
        if (messages.some(({ id }) => id === clientId)) return messages
        const written: Message = {
            ...item.params,
            ...item.payload,
            id: clientId,
            sender,
            fromDesk: false,
            recipients: [],
            editedAt: null,
            deletedAt: null,
            at,
            receivedAt: at,
            timeUnverified: capture.unverified,
        }
        return [written, ...messages]
    }
    const isChange =
        item.kind === 'editMessage' || item.kind === 'deleteMessage'
    if (!isChange || !isWaiting(item)) return messages
    const change =
        item.kind === 'editMessage'
            ? { ...item.payload, editedAt: at }
            : { body: '', photoId: null, deletedAt: at }
    return messages.map((held) =>
        held.id === item.params.messageId ? { ...held, ...change } : held,
    )
}

/** A thread's messages, newest first, with what was written here and is not yet among them. */
export function applyOutboxToMessages(
    threadId: string,
    read: readonly Message[],
    { items, recentlySent }: Pick<OutboxState, 'items' | 'recentlySent'>,
    sender: Named,
): ShownMessage[] {
    const inThread = (item: OutboxItem): boolean =>
        'threadId' in item.params && getThreadId(item) === threadId
    const unsent = items.filter(inThread)
    return [...recentlySent.filter(inThread), ...unsent]
        .reduce((messages, item) => withWrite(messages, item, sender), read)
        .map((message) => {
            const own = unsent.filter((item) => isAbout(item, message.id))
            return {
                ...message,
                delivery: getDelivery(own),
                refusal:
                    own.find((item) => !isWaiting(item))?.lastError ?? null,
            }
        })
}
