export type Lane = <Result>(work: () => Promise<Result>) => Promise<Result>

/** Runs so many jobs at once, and the rest in the order in which they came. */
export function laneOf(width: number): Lane {
    const waiting: (() => void)[] = []
    let running = 0
    return async (work) => {
        if (running < width) running += 1
        else await new Promise<void>((resolve) => waiting.push(resolve))
        try {
            return await work()
        } finally {
            const next = waiting.shift()
            if (next) next()
            else running -= 1
        }
    }
}
