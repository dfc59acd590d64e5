import { messagesApi } from '@wardline/domain/messages/api'
import type { Message } from '@wardline/domain/messages/schemas'
import { photosApi } from '@wardline/domain/photos/api'
import type { Actor } from '../../../dev/server/firm.ts'

export function say(
    actor: Actor,
    threadId: string,
    body: string,
    changes = {},
) {
    return actor.call(messagesApi.send, {
        params: { threadId },
        body: { ...actor.stamp(), body, photoId: null, ...changes },
    })
}

export function edit(
    actor: Actor,
    { threadId, id }: Message,
    body: string,
    stamp = actor.stamp(),
) {
    return actor.call(messagesApi.edit, {
        params: { threadId, messageId: id },
        body: { ...stamp, body },
    })
}

export function remove(actor: Actor, { threadId, id }: Message) {
    return actor.call(messagesApi.remove, {
        params: { threadId, messageId: id },
        body: actor.stamp(),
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

export function unread(...actors: Actor[]) {
    return Promise.all(
        actors.map(async ({ call }) => (await call(messagesApi.unread)).unread),
    )
}

/** Oldest first. */
export async function bodiesFor(actor: Actor, threadId: string) {
    const { messages } = await read(actor, threadId)
    return messages.items.map(({ body }) => body).reverse()
}

export async function threadsOf({ call }: Actor) {
    return (await call(messagesApi.threads, { query: {} })).items
}

export function look(actor: Actor, photoId: string) {
    return actor.call(photosApi.read, {
        params: { photoId },
        query: { copy: 'original' },
    })
}
