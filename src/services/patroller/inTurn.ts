export type InTurn = <Result>(job: () => Promise<Result>) => Promise<Result>

/** Runs jobs one at a time, in the order they were given. One that fails does not stop the next. */
export function takeTurns(): InTurn {
    let last: Promise<unknown> = Promise.resolve()
    return (job) => {
        const result = last.then(job)
        last = result.catch(() => undefined)
        return result
    }
}
