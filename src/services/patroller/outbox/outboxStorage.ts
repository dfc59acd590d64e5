import { readTolerantly } from '@wardline/domain/api/tolerantReader'
import { round, type Round } from '@wardline/domain/rounds/schemas'
import { randomUUID } from 'expo-crypto'
import { z } from 'zod'
import type { KeyValueStorage } from '../../../device/devices'
import type { OutboxState } from '../../../stores/outboxStore'
import type { ErrorLog } from '../../errorLog/errorLog'
import { parseJson, readByPrefix } from '../../storage'
import { type OutboxItem, storedItem } from './storedItem'

export const ITEM_KEY_PREFIX = 'wardline.outbox.'
const ROUND_KEY_PREFIX = 'wardline.round.'
const OPEN_ID_KEY_PREFIX = 'wardline.opening.'

// An older app may have stored it, without the fields added since.
const storedRound = z.preprocess(
    (row) => readTolerantly(round, row).data,
    round,
)

/** One author's rows on the device: one for each item, and one for each round they worked on. */
export interface OutboxStorage {
    readonly open: () => Promise<
        Pick<OutboxState, 'items' | 'rounds' | 'unreadable'>
    >
    /** Changes each time that the outbox is opened, by this tab of a browser or by another. */
    readonly getOpenId: () => Promise<string | null>
    readonly put: (item: OutboxItem) => Promise<void>
    readonly remove: (clientId: string) => Promise<void>
    readonly putRound: (copy: Round) => Promise<void>
    readonly removeRound: (roundId: string) => Promise<void>
}

export function createOutboxStorage(
    storage: KeyValueStorage,
    authorId: string,
    errorLog: ErrorLog,
): OutboxStorage {
    const itemKeys = `${ITEM_KEY_PREFIX}${authorId}.`
    const roundKeys = `${ROUND_KEY_PREFIX}${authorId}.`
    const openIdKey = OPEN_ID_KEY_PREFIX + authorId
    const onInvalid = errorLog.catchAs('outbox.parse')
    return {
        open: async () => {
            await storage
                .setItem(openIdKey, randomUUID())
                .catch(errorLog.catchAs('outbox.write'))
            const rows = await readByPrefix(storage, itemKeys)
            const items = rows.flatMap(
                (row) => parseJson(storedItem, row, onInvalid) ?? [],
            )
            items.sort((one, other) => one.seq - other.seq)
            const rounds = (await readByPrefix(storage, roundKeys)).flatMap(
                (row) => parseJson(storedRound, row, onInvalid) ?? [],
            )
            return {
                items,
                unreadable: rows.length - items.length,
                rounds: Object.fromEntries(
                    rounds.map((copy) => [copy.id, copy]),
                ),
            }
        },
        getOpenId: () =>
            storage.getItem(openIdKey).catch((error: unknown) => {
                errorLog.record('outbox.read', error)
                return randomUUID()
            }),
        put: (item) =>
            storage.setItem(itemKeys + item.clientId, JSON.stringify(item)),
        remove: (clientId) => storage.removeItem(itemKeys + clientId),
        putRound: (copy) =>
            storage.setItem(roundKeys + copy.id, JSON.stringify(copy)),
        removeRound: (roundId) => storage.removeItem(roundKeys + roundId),
    }
}
