import { messagesApi } from '@wardline/domain/messages/api'
import { conversationApi } from '@wardline/domain/messages/conversationApi'
import type { Message } from '@wardline/domain/messages/schemas'
import { photosApi } from '@wardline/domain/photos/api'
import type { Actor } from '../../../dev/server/fixtures/firm.ts'

export function sendMessage(
    actor: Actor,
    threadId: string,
    body: string,
    changes = {},
) {
    return actor.call(messagesApi.send, {
        params: { threadId },
        body: { ...actor.newWrite(), body, photoId: null, ...changes },
    })
}

export function sendInEmergency(
    actor: Actor,
    emergencyId: string,
    body: string,
    newWrite = actor.newWrite(),
) {
    return actor.call(conversationApi.send, {
        params: { emergencyId },
        body: { ...newWrite, body },
    })
}

export function edit(
    actor: Actor,
    { threadId, id }: Message,
    body: string,
    newWrite = actor.newWrite(),
) {
    return actor.call(messagesApi.edit, {
        params: { threadId, messageId: id },
        body: { ...newWrite, body },
    })
}

export function remove(actor: Actor, { threadId, id }: Message) {
    return actor.call(messagesApi.remove, {
        params: { threadId, messageId: id },
        body: actor.newWrite(),
    })
}

export function read(actor: Actor, threadId: string, cursor?: string) {
    return actor.call(messagesApi.read, {
        params: { threadId },
        query: { cursor },
    })
}

export function markRead(actor: Actor, { threadId, id }: Message) {
    return actor.call(messagesApi.markRead, {
        params: { threadId },
        body: { messageId: id },
    })
}

export function countUnread(...actors: Actor[]) {
    return Promise.all(
        actors.map(async ({ call }) => (await call(messagesApi.unread)).unread),
    )
}

/** Oldest first. */
export async function getMessageBodies(actor: Actor, threadId: string) {
    const { messages } = await read(actor, threadId)
    return messages.items.map(({ body }) => body).reverse()
}

export async function getThreads({ call }: Actor) {
    return (await call(messagesApi.threads, { query: {} })).items
}

export function getPhoto(actor: Actor, photoId: string) {
    return actor.call(photosApi.read, {
        params: { photoId },
        query: { copy: 'original' },
    })
}
