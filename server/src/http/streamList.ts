import { Readable } from 'node:stream'
import { setImmediate as nextTurn } from 'node:timers/promises'
import type { FastifyReply } from 'fastify'

/** A shorter list is sent in one piece, with its length. */
const MIN_STREAMED_ITEMS = 20

async function* writeJson(
    name: string,
    items: readonly unknown[],
): AsyncGenerator<string> {
    yield `{"${name}":[`
    for (const [index, item] of items.entries()) {
        await nextTurn()
        yield (index === 0 ? '' : ',') + JSON.stringify(item)
    }
    yield ']}'
}

/** The reply `{ [name]: items }`, written an item at a time. Megabytes then take neither the event loop nor the memory. */
export function streamList<Name extends string, Item>(
    reply: FastifyReply,
    name: Name,
    items: Item[],
): Record<Name, Item[]> {
    reply.type('application/json; charset=utf-8')
    const body: unknown =
        items.length < MIN_STREAMED_ITEMS
            ? { [name]: items }
            : Readable.from(writeJson(name, items), { objectMode: false })
    return body as Record<Name, Item[]>
}
