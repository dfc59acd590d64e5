import { setTimeout as sleep } from 'node:timers/promises'

const GROUP_DELAY = 10

/** For calls that come by the hundred all night, and that no person waits for. */
export const STEADY_STREAM: GroupDelays = { maxDelay: 50 }

export interface GroupDelays {
    /** With 0, a call starts at once, and a group is only those that came while the last one ran. */
    readonly delay?: number
    /** Each call in the last group adds a `delay` to the next, up to this. A query costs far more than a row in it. */
    readonly maxDelay?: number
}

interface PendingCall<Item, Result> {
    readonly item: Item
    readonly resolve: (result: Result) => void
    readonly reject: (reason: unknown) => void
}

export interface GroupOptions<Item, Result> extends GroupDelays {
    /** Gives one result for each item, in their order. It must be safe to repeat. */
    readonly work: (items: Item[]) => Promise<Result[]>
    /** The largest total size of a group, which bounds how long one holds the event loop. */
    readonly maxSize: number
    /** Each item has size 1, unless this is given. */
    readonly getSize?: (item: Item) => number
    /** The timer, which a test replaces. */
    readonly wait?: (milliseconds: number) => Promise<void>
}

/** Collects calls for a moment and does them as one piece of work, one group at a time. */
export function groupCalls<Item, Result>({
    work,
    maxSize,
    getSize = () => 1,
    delay = GROUP_DELAY,
    maxDelay = delay,
    wait = sleep,
}: GroupOptions<Item, Result>): (item: Item) => Promise<Result> {
    const groups: { calls: PendingCall<Item, Result>[]; size: number }[] = []
    let draining = false
    let lastCount = 1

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
            if (delay > 0 && groups.length === 1)
                await wait(Math.min(delay * lastCount, maxDelay))
            const calls = groups.shift()?.calls ?? []
            lastCount = calls.length
            await runGroup(calls)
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
