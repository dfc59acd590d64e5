/** Returns a function that requests the work. Requests within the delay share one run, and runs never overlap. */
export function coalesce(
    getDelay: () => number,
    work: () => unknown,
): () => void {
    let isRequested = false
    let isBusy = false

    async function run(): Promise<void> {
        isRequested = false
        await work()
    }

    function request(): void {
        isRequested = true
        if (isBusy) return
        isBusy = true
        setTimeout(() => void run().finally(finish), getDelay())
    }

    function finish(): void {
        isBusy = false
        if (isRequested) request()
    }

    return request
}
