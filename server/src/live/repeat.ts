import { setTimeout as pause } from 'node:timers/promises'

/** Runs the work now, and again after each rest. The function that it returns stops it, and waits for it. */
export function repeat(
    rest: number,
    work: (stopping: AbortSignal) => Promise<unknown>,
    onFailure: (error: unknown) => void,
): () => Promise<void> {
    const stopping = new AbortController()
    const { signal } = stopping

    async function loop(): Promise<void> {
        while (!signal.aborted) {
            await work(signal).catch((error: unknown) => {
                if (!signal.aborted) onFailure(error)
            })
            await pause(rest, undefined, { signal }).catch(() => undefined)
        }
    }

    const looping = loop()
    return () => {
        stopping.abort()
        return looping
    }
}
