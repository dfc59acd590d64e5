import { round, type Round } from '@wardline/domain/rounds/schemas'
import type { KeyValueStorage } from '../../../device/devices'
import type { OutboxState } from '../../../stores/outboxStore'
import { parseRow, rowsUnder } from '../rows'
import { type OutboxItem, storedItem } from './storedItem'

export const ITEM_KEYS = 'wardline.outbox.'
const ROUND_KEYS = 'wardline.round.'

/** One author's rows on the device: one for each item, and one for each round they worked on. */
export interface Shelf {
    readonly open: () => Promise<
        Pick<OutboxState, 'items' | 'rounds' | 'unreadable'>
    >
    readonly put: (item: OutboxItem) => Promise<void>
    readonly remove: (clientId: string) => Promise<void>
    readonly putRound: (copy: Round) => Promise<void>
    readonly removeRound: (roundId: string) => Promise<void>
}

export function shelfOf(storage: KeyValueStorage, authorId: string): Shelf {
    const itemKeys = `${ITEM_KEYS}${authorId}.`
    const roundKeys = `${ROUND_KEYS}${authorId}.`
    return {
        open: async () => {
            const rows = await rowsUnder(storage, itemKeys)
            const items = rows.flatMap((row) => parseRow(storedItem, row) ?? [])
            items.sort((one, other) => one.seq - other.seq)
            const rounds = (await rowsUnder(storage, roundKeys)).flatMap(
                (row) => parseRow(round, row) ?? [],
            )
            return {
                items,
                unreadable: rows.length - items.length,
                rounds: Object.fromEntries(
                    rounds.map((copy) => [copy.id, copy]),
                ),
            }
        },
        put: (item) =>
            storage.setItem(itemKeys + item.clientId, JSON.stringify(item)),
        remove: (clientId) => storage.removeItem(itemKeys + clientId),
        putRound: (copy) =>
            storage.setItem(roundKeys + copy.id, JSON.stringify(copy)),
        removeRound: (roundId) => storage.removeItem(roundKeys + roundId),
    }
}
