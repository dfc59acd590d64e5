/** Stops what a service's `start` began. */
export type Dispose = () => void

/** Disposes in reverse order. */
export function combineDisposers(...disposers: Dispose[]): Dispose {
    return () => {
        for (const dispose of [...disposers].reverse()) dispose()
    }
}
