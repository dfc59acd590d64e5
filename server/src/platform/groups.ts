import { setTimeout as pause } from 'node:timers/promises'

const GATHER_MS = 10

interface Waiting<Item, Result> {
    readonly item: Item
    readonly resolve: (result: Result) => void
    readonly reject: (reason: unknown) => void
}

export interface Grouping<Item, Result> {
    /** Gives one result for each item, in their order. It must be safe to repeat. */
    readonly work: (items: Item[]) => Promise<Result[]>
    /** The most that a group weighs, which bounds how long one holds the event loop. */
    readonly capacity: number
    /** Each item weighs 1, unless this is given. */
    readonly weigh?: (item: Item) => number
}

/** Gathers calls for about 10 ms and does them as one piece of work, one group at a time. */
export function inGroups<Item, Result>({
    work,
    capacity,
    weigh = () => 1,
}: Grouping<Item, Result>): (item: Item) => Promise<Result> {
    const groups: { calls: Waiting<Item, Result>[]; weight: number }[] = []
    let draining = false

    async function settle(calls: Waiting<Item, Result>[]): Promise<void> {
        try {
            const results = await work(calls.map(({ item }) => item))
            for (const [index, result] of results.entries())
                calls[index]?.resolve(result)
        } catch (error) {
            // Each is tried alone, so that one bad item fails none of its neighbours.
            if (calls.length > 1)
                await Promise.all(calls.map((call) => settle([call])))
            else calls[0]?.reject(error)
        }
    }

    async function drain(): Promise<void> {
        draining = true
        while (groups.length > 0) {
            if (groups.length === 1) await pause(GATHER_MS)
            await settle(groups.shift()?.calls ?? [])
        }
        draining = false
    }

    return (item) =>
        new Promise((resolve, reject) => {
            const [call, weight, open] = [
                { item, resolve, reject },
                weigh(item),
                groups.at(-1),
            ]
            if (open && open.weight + weight <= capacity) {
                open.calls.push(call)
                open.weight += weight
            } else groups.push({ calls: [call], weight })
            if (!draining) void drain()
        })
}
