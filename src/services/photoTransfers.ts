import pLimit from 'p-limit'

/** Android has five connections to a host for all requests, and one that waits for its turn never times out. */
export const MAX_PHOTO_TRANSFERS = 3

export interface PhotoTransfers {
    readonly run: <Result>(
        transfer: (signal: AbortSignal) => Promise<Result>,
    ) => Promise<Result>
    /** Aborts what is under way. Each starts again at `resume`, and its caller sees only a delay. */
    readonly pause: () => void
    readonly resume: () => void
}

/** Keeps photos from taking the connections that an SOS, or its answer, needs. */
export function createPhotoTransfers(): PhotoTransfers {
    const limit = pLimit(MAX_PHOTO_TRANSFERS)
    const waiting: (() => void)[] = []
    let running = new AbortController()

    async function attempt<Result>(
        transfer: (signal: AbortSignal) => Promise<Result>,
    ): Promise<Result> {
        while (running.signal.aborted)
            await new Promise<void>((resume) => waiting.push(resume))
        const { signal } = running
        try {
            return await transfer(signal)
        } catch (error) {
            if (signal.aborted) return attempt(transfer)
            throw error
        }
    }

    return {
        run: (transfer) => limit(() => attempt(transfer)),
        pause: () => {
            running.abort()
        },
        resume: () => {
            if (running.signal.aborted) running = new AbortController()
            for (const resume of waiting.splice(0)) resume()
        },
    }
}
