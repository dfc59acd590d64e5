import { setTimeout as sleep } from 'node:timers/promises'

/** Runs the work now, and again `interval` ms after each run ends. The function that it returns stops it, and waits for it. */
export function repeat(
    interval: number,
    work: (stopping: AbortSignal) => Promise<unknown>,
    onError: (error: unknown) => void,
): () => Promise<void> {
    const stopping = new AbortController()
    const { signal } = stopping

    async function loop(): Promise<void> {
        while (!signal.aborted) {
            await work(signal).catch((error: unknown) => {
                if (!signal.aborted) onError(error)
            })
            await sleep(interval, undefined, { signal }).catch(() => undefined)
        }
    }

    const looping = loop()
    return () => {
        stopping.abort()
        return looping
    }
}
