/** Gives a function that asks for the work. Requests within the wait share one run, and runs never overlap. */
export function coalesce(wait: () => number, work: () => unknown): () => void {
    let isWanted = false
    let isBusy = false

    async function run(): Promise<void> {
        isWanted = false
        await work()
    }

    function request(): void {
        isWanted = true
        if (isBusy) return
        isBusy = true
        setTimeout(() => void run().finally(finish), wait())
    }

    function finish(): void {
        isBusy = false
        if (isWanted) request()
    }

    return request
}
