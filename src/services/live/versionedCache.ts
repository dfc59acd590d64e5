// Enough that a late copy of an item that has ended is still recognised as stale.
const MAX_ENDED = 500

interface Versioned {
    readonly id: string
    readonly version: number
}

/** Merges what the socket, polls and replies say about alerts or live records, in whatever order they arrive. */
export interface VersionedCache<Item> {
    readonly byId: () => Readonly<Record<string, Item>>
    readonly applyEvent: (item: Item) => void
    readonly applySnapshot: (items: readonly Item[], connectSeq: number) => void
    readonly applyPoll: (items: readonly Item[], requestSeq: number) => void
    readonly applyReply: (items: readonly Item[], requestSeq: number) => void
}

/** Gives rising numbers, from 1, that order requests against received data. Take one before each request. */
export function createSequence(): () => number {
    let seq = 0
    return () => {
        seq += 1
        return seq
    }
}

export function createVersionedCache<Item extends Versioned>(
    nextSeq: () => number,
    hasEnded: (item: Item) => boolean,
): VersionedCache<Item> {
    // In the order last changed, so that the ended ones to forget come first.
    const entries = new Map<string, { item: Item; receivedSeq: number }>()
    let byId: Record<string, Item> | null = null
    let lastSnapshotSeq = 0
    let lastFullSetSeq = 0

    function remove(id: string): void {
        entries.delete(id)
        byId = null
    }

    function put(item: Item): void {
        remove(item.id)
        entries.set(item.id, { item, receivedSeq: nextSeq() })
    }

    function putIfNewer(item: Item): void {
        const known = entries.get(item.id)
        if (!known || item.version > known.item.version) put(item)
    }

    /** The server read `items` after `requestSeq`. Of those it left out, only what was received after `keepFromSeq` stays. */
    function replace(
        items: readonly Item[],
        requestSeq: number,
        keepFromSeq: number,
    ): void {
        const listed = new Set(items.map(({ id }) => id))
        for (const [id, { item, receivedSeq }] of entries) {
            if (!listed.has(id) && !hasEnded(item) && receivedSeq < keepFromSeq)
                remove(id)
        }
        for (const item of items) {
            const known = entries.get(item.id)
            // Only a database restored from a backup counts backwards, and then it is still the one to believe.
            const wentBack =
                known &&
                known.receivedSeq < requestSeq &&
                item.version < known.item.version
            if (wentBack) put(item)
            else putIfNewer(item)
        }
        lastFullSetSeq = nextSeq()
    }

    function buildById(): Record<string, Item> {
        const ended = [...entries.values()].filter(({ item }) => hasEnded(item))
        for (const { item } of ended.slice(0, -MAX_ENDED))
            entries.delete(item.id)
        return Object.fromEntries(
            [...entries].map(([id, { item }]) => [id, item]),
        )
    }

    return {
        byId: () => {
            byId ??= buildById()
            return byId
        },
        applyEvent: putIfNewer,
        applySnapshot: (items, connectSeq) => {
            // Whatever was raised after the snapshot was read follows it on the socket, so nothing needs sparing.
            replace(items, connectSeq, Infinity)
            lastSnapshotSeq = lastFullSetSeq
        },
        applyPoll: (items, requestSeq) => {
            if (requestSeq > lastSnapshotSeq)
                replace(items, requestSeq, requestSeq)
        },
        applyReply: (items, requestSeq) => {
            // An item that a later set left out may have ended since this reply was written.
            for (const item of items) {
                if (requestSeq > lastFullSetSeq || entries.has(item.id))
                    putIfNewer(item)
            }
        },
    }
}
