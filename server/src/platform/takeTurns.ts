import pLimit, { type LimitFunction } from 'p-limit'
import { HttpError } from './httpError.ts'

export interface TurnLimits {
    /** How many pieces of work may run at once. */
    readonly total: number
    /** How many of those may be one organisation's. */
    readonly perOrganisation: number
    /** How many more of its own may wait, before the next is refused. */
    readonly maxWaiting?: number
}

export type TakeTurn = <Result>(
    orgId: string,
    work: () => Promise<Result> | Result,
) => Promise<Result>

/** An organisation's backlog waits in a queue of its own, so another's work never waits behind it. */
export function takeTurns({
    total,
    perOrganisation,
    maxWaiting = 5000,
}: TurnLimits): TakeTurn {
    const shared = pLimit(total)
    const queues = new Map<string, LimitFunction>()
    return async (orgId, work) => {
        const own = queues.get(orgId) ?? pLimit(perOrganisation)
        queues.set(orgId, own)
        if (own.pendingCount >= maxWaiting) throw new HttpError(429, 'tooBusy')
        return own(() => shared(work))
    }
}
