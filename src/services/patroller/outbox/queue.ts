import type { Round } from '@wardline/domain/rounds/schemas'
import { CLOCK_SKEW_TOLERANCE } from '@wardline/domain/time/capture'
import pLimit from 'p-limit'
import {
    createOutboxStore,
    type OutboxState,
    type OutboxStore,
} from '../../../stores/outboxStore'
import type { ErrorLog } from '../../errorLog/errorLog'
import { NotSavedError } from '../../storage'
import type { WriteStamp } from '../stamps'
import type { OutboxStorage } from './outboxStorage'
import { ITEM_FORMAT, type OutboxItem, type Write } from './storedItem'
import { getThreadId } from './writes'

export const MAX_CHUNK_POINTS = 50
const MAX_RECENTLY_SENT = 50

export type StampedWrite = Write & WriteStamp & { readonly at: number }

/** One author's unsent work. Each change is on the device before it is in the store. */
export interface Queue {
    readonly store: OutboxStore
    readonly open: () => Promise<void>
    readonly reread: () => Promise<void>
    readonly add: (write: StampedWrite) => Promise<void>
    /** Changes the items that `change` returns a new copy of. */
    readonly update: (change: (item: OutboxItem) => OutboxItem) => Promise<void>
    readonly remove: (clientId: string) => Promise<void>
    /** The next item to send. From now on, no point is added to it. */
    readonly takeNext: (
        choose: (state: OutboxState) => OutboxItem | undefined,
    ) => Promise<OutboxItem | undefined>
    readonly markDelivered: (
        item: OutboxItem,
        reply: Round | null,
    ) => Promise<void>
    readonly markFailed: (item: OutboxItem) => Promise<void>
    readonly keepRound: (round: Round) => Promise<void>
    /** Removes rounds whose window ended before this, unless something of theirs is unsent. */
    readonly removeOldRounds: (before: number) => Promise<void>
}

/** The server corrects all of a chunk's points by the clock error of its first. */
function hasSameClock(one: StampedWrite, other: StampedWrite): boolean {
    const change = one.at - one.capture.at - (other.at - other.capture.at)
    return (
        Math.abs(change) <= CLOCK_SKEW_TOLERANCE &&
        one.capture.unverified === other.capture.unverified
    )
}

export function createQueue(storage: OutboxStorage, errorLog: ErrorLog): Queue {
    const store = createOutboxStore()
    const limit = pLimit(1)
    let isOpen = false
    // The server dedupes a chunk by its id, so one that may have been sent must never grow. This is not
    // stored, because after a restart any of them may have been. So may one that another tab has read.
    let openChunk: { clientId: string; openId: string | null } | undefined

    async function read(): Promise<void> {
        const { rounds, ...stored } = await storage.open()
        const newer = Object.entries(rounds).filter(([, copy]) => isNewer(copy))
        store.setState((held) => ({
            ...stored,
            rounds: { ...held.rounds, ...Object.fromEntries(newer) },
        }))
        isOpen = true
    }

    function exclusive<Result>(
        job: () => Result | Promise<Result>,
    ): Promise<Result> {
        return limit(async () => {
            if (!isOpen) await read()
            return job()
        })
    }

    function save(job: () => Promise<void>): Promise<void> {
        return exclusive(job).catch((cause: unknown) => {
            errorLog.record('outbox.write', cause)
            store.setState({ diskFull: true })
            throw new NotSavedError(cause)
        })
    }

    function upsertInStore(item: OutboxItem): void {
        store.setState(({ items }) => ({
            items: items.some(({ clientId }) => clientId === item.clientId)
                ? items.map((held) =>
                      held.clientId === item.clientId ? item : held,
                  )
                : [...items, item],
        }))
    }

    async function put(item: OutboxItem): Promise<void> {
        await storage.put(item)
        upsertInStore(item)
        if (store.getState().diskFull) store.setState({ diskFull: false })
    }

    function without(clientId: string): OutboxItem[] {
        return store
            .getState()
            .items.filter((item) => item.clientId !== clientId)
    }

    async function add(write: StampedWrite): Promise<void> {
        const { items } = store.getState()
        if (items.some(({ clientId }) => clientId === write.clientId)) return
        const last = items.at(-1)
        const openId = await storage.getOpenId()
        if (
            write.kind === 'track' &&
            last?.kind === 'track' &&
            last.clientId === openChunk?.clientId &&
            openId === openChunk.openId &&
            last.params.roundId === write.params.roundId &&
            hasSameClock(last, write) &&
            last.payload.points.length < MAX_CHUNK_POINTS
        ) {
            const points = [...last.payload.points, ...write.payload.points]
            await put({ ...last, payload: { points } })
            return
        }
        await put({
            format: ITEM_FORMAT,
            seq: (last?.seq ?? 0) + 1,
            attempts: 0,
            lastError: null,
            status: 'waiting',
            ...write,
        })
        openChunk = { clientId: write.clientId, openId }
    }

    function isNewer(round: Round | null): round is Round {
        const held = round && store.getState().rounds[round.id]
        return round !== null && round.version >= (held?.version ?? 0)
    }

    async function markDelivered(
        item: OutboxItem,
        reply: Round | null,
    ): Promise<void> {
        // The reply is stored before the item goes, so that a crash in between loses nothing from view.
        // A row that cannot be removed is only sent once more after a restart.
        const newer = isNewer(reply) && { [reply.id]: reply }
        if (isNewer(reply))
            await storage
                .putRound(reply)
                .catch(errorLog.catchAs('outbox.write'))
        await storage
            .remove(item.clientId)
            .catch(errorLog.catchAs('outbox.remove'))
        store.setState(({ rounds, recentlySent }) => ({
            items: without(item.clientId),
            rounds: newer ? { ...rounds, ...newer } : rounds,
            recentlySent:
                'threadId' in item.params
                    ? [...recentlySent, item].slice(-MAX_RECENTLY_SENT)
                    : recentlySent,
        }))
    }

    async function removeOldRounds(before: number): Promise<void> {
        const { items, rounds } = store.getState()
        const needed = new Set(items.map(getThreadId))
        const old = Object.values(rounds).filter(
            ({ id, windowEnd }) => windowEnd < before && !needed.has(id),
        )
        if (old.length === 0) return
        await Promise.all(old.map(({ id }) => storage.removeRound(id)))
        store.setState({
            rounds: Object.fromEntries(
                Object.entries(rounds).filter(
                    ([, copy]) => !old.includes(copy),
                ),
            ),
        })
    }

    return {
        store,
        open: () => exclusive(() => undefined),
        reread: () => limit(read),
        add: (write) => save(() => add(write)),
        update: (change) =>
            save(async () => {
                for (const item of store.getState().items) {
                    const changed = change(item)
                    if (changed !== item) await put(changed)
                }
            }),
        remove: (clientId) =>
            save(async () => {
                await storage.remove(clientId)
                store.setState({ items: without(clientId) })
            }),
        takeNext: (choose) =>
            exclusive(() => {
                const next = choose(store.getState())
                if (next?.clientId === openChunk?.clientId)
                    openChunk = undefined
                return next
            }),
        markDelivered: (item, reply) =>
            exclusive(() => markDelivered(item, reply)),
        markFailed: (item) =>
            exclusive(async () => {
                // On a full disk the row stays as it was, and the queue must still move on.
                await storage.put(item).catch(errorLog.catchAs('outbox.write'))
                upsertInStore(item)
            }),
        keepRound: (round) =>
            save(async () => {
                if (!isNewer(round)) return
                await storage.putRound(round)
                store.setState(({ rounds }) => ({
                    rounds: { ...rounds, [round.id]: round },
                }))
            }),
        removeOldRounds: (before) => exclusive(() => removeOldRounds(before)),
    }
}
