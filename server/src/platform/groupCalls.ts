import { setTimeout as sleep } from 'node:timers/promises'

const GROUP_DELAY = 10

interface PendingCall<Item, Result> {
    readonly item: Item
    readonly resolve: (result: Result) => void
    readonly reject: (reason: unknown) => void
}

export interface GroupOptions<Item, Result> {
    /** Gives one result for each item, in their order. It must be safe to repeat. */
    readonly work: (items: Item[]) => Promise<Result[]>
    /** The largest total size of a group, which bounds how long one holds the event loop. */
    readonly maxSize: number
    /** Each item has size 1, unless this is given. */
    readonly getSize?: (item: Item) => number
    /** With 0, a call starts at once, and a group is only those that came while the last one ran. */
    readonly delay?: number
}

/** Collects calls for about 10 ms and does them as one piece of work, one group at a time. */
export function groupCalls<Item, Result>({
    work,
    maxSize,
    getSize = () => 1,
    delay = GROUP_DELAY,
}: GroupOptions<Item, Result>): (item: Item) => Promise<Result> {
    const groups: { calls: PendingCall<Item, Result>[]; size: number }[] = []
    let draining = false

    async function runGroup(calls: PendingCall<Item, Result>[]): Promise<void> {
        try {
            const results = await work(calls.map(({ item }) => item))
            for (const [index, result] of results.entries())
                calls[index]?.resolve(result)
        } catch (error) {
            // Each is tried alone, so that one bad item fails none of its neighbours.
            if (calls.length > 1)
                await Promise.all(calls.map((call) => runGroup([call])))
            else calls[0]?.reject(error)
        }
    }

    async function drain(): Promise<void> {
        draining = true
        while (groups.length > 0) {
            if (delay > 0 && groups.length === 1) await sleep(delay)
            await runGroup(groups.shift()?.calls ?? [])
        }
        draining = false
    }

    return (item) =>
        new Promise((resolve, reject) => {
            const [call, size, last] = [
                { item, resolve, reject },
                getSize(item),
                groups.at(-1),
            ]
            if (last && last.size + size <= maxSize) {
                last.calls.push(call)
                last.size += size
            } else groups.push({ calls: [call], size })
            if (!draining) void drain()
        })
}
