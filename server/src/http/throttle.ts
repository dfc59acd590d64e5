import { setTimeout as sleep } from 'node:timers/promises'
import { SECOND } from '@wardline/domain/time/units'
import { takeTurns } from '../platform/takeTurns.ts'

const MAX_UNTHROTTLED_BYTES = 4096
/** The share of its time that a process spends working, above which it counts as busy. */
const BUSY = 0.7
const MAX_SLOTS_PER_BODY = 4

/** The parts of a request that say how large its body is, and how large it may be. */
interface Upload {
    readonly headers: { readonly 'content-length'?: string }
    readonly routeOptions: { readonly bodyLimit: number }
}

/** Returns a function that says for what share of the time since now the process has been working. */
function watchEventLoop(): () => number {
    const start = performance.eventLoopUtilization()
    return () => performance.eventLoopUtilization(start).utilization
}

/**
 * Lets large bodies in one after another, at so many bytes a second, and small ones at once.
 * After a network outage, hundreds of backlogs would otherwise be parsed in one turn of the event loop, ahead of an SOS.
 * A slot ends on a timer, so a slow sender holds up nobody, and organisations take turns.
 * While the process is busy it adds empty slots, so backlogs use only the time that it can spare.
 */
export function throttleBodies(
    bytesPerSecond: number,
    wait: (milliseconds: number) => Promise<unknown> = sleep,
    watchLoad = watchEventLoop,
): (orgId: string, request: Upload) => Promise<void> {
    const takeTurn = takeTurns({ total: 1, perOrganisation: 1 })
    return async (orgId, request) => {
        const bytes = Number(request.headers['content-length'] ?? 0)
        // One that is too large is refused unread.
        if (
            bytes <= MAX_UNTHROTTLED_BYTES ||
            bytes > request.routeOptions.bodyLimit
        )
            return
        await new Promise<void>((letIn, refuse) => {
            takeTurn(orgId, async () => {
                const getLoad = watchLoad()
                letIn()
                let slots = 0
                do await wait((bytes / bytesPerSecond) * SECOND)
                while (++slots < MAX_SLOTS_PER_BODY && getLoad() > BUSY)
            }).catch(refuse)
        })
    }
}
