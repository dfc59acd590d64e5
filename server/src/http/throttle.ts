import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@wardline/domain/time/units'

const MAX_UNTHROTTLED_BYTES = 4096

/** The parts of a request that say how large its body is, and how large it may be. */
interface Upload {
    readonly headers: { readonly 'content-length'?: string }
    readonly routeOptions: { readonly bodyLimit: number }
}

/**
 * A `preParsing` hook that lets large bodies in one after another, at so many bytes a second, and small ones at once.
 * After a network outage, hundreds of backlogs would otherwise be parsed in one turn of the event loop, ahead of an SOS.
 * A slot ends on a timer, so a slow sender holds up nobody.
 */
export function throttleBodies(
    bytesPerSecond: number,
    wait: (milliseconds: number) => Promise<unknown> = sleep,
): (request: Upload) => Promise<void> {
    let nextSlot: Promise<unknown> = Promise.resolve()
    return async (request) => {
        const bytes = Number(request.headers['content-length'] ?? 0)
        // One that is too large is refused unread.
        if (
            bytes <= MAX_UNTHROTTLED_BYTES ||
            bytes > request.routeOptions.bodyLimit
        )
            return
        const slot = nextSlot
        nextSlot = slot.then(() => wait((bytes / bytesPerSecond) * SECOND))
        await slot
    }
}
