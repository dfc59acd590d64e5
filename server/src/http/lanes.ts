import { SECOND } from '@wardline/domain/time/units'
import type { FastifyReply } from 'fastify'
import type { TokenLookup } from '../access/roles.ts'
import { type Context, toEmergencyContext } from '../platform/context.ts'
import { STEADY_STREAM } from '../platform/groupCalls.ts'
import { HttpError } from '../platform/httpError.ts'
import { type TakeTurn, takeTurns } from '../platform/takeTurns.ts'
import { createGroupedTokenLookup, findIdentity } from '../tokens/operations.ts'

/** A kind of request, with its share of the process. Within a lane, organisations take turns. */
export interface Lane {
    readonly context: Context
    readonly lookUpToken: TokenLookup
    readonly takeTurn: TakeTurn
    /** With one, a request's queries are stopped once it has run for this long, or its caller has gone. */
    readonly timeLimit?: number
}

export type LaneName =
    | 'ordinary'
    | 'emergency'
    | 'grouped'
    | 'todaysRounds'
    | 'reports'
    | 'photoUploads'
    | 'photoReads'

export function createLanes(context: Context): Record<LaneName, Lane> {
    const { db, clock } = context
    const main: Omit<Lane, 'takeTurn'> = {
        context,
        lookUpToken: (token) => findIdentity(db, token, clock.now()),
    }
    const grouped = {
        context,
        lookUpToken: createGroupedTokenLookup(context, STEADY_STREAM),
    }
    const emergency = toEmergencyContext(context)
    return {
        // With its reports, fewer than the main pool has, so one organisation's slow or blocked requests cannot take it all.
        ordinary: {
            ...main,
            takeTurn: takeTurns({ total: Infinity, perOrganisation: 6 }),
        },
        // Two organisations that wait on locks leave a turn free. A full lane leaves two connections, for work that waits on none.
        emergency: {
            context: emergency,
            lookUpToken: createGroupedTokenLookup(emergency, { delay: 0 }),
            takeTurn: takeTurns({ total: 5, perOrganisation: 2 }),
        },
        // For handlers that do many callers' work in one query, and so hold no connection each.
        grouped: { ...grouped, takeTurn: async (_orgId, work) => work() },
        todaysRounds: {
            ...main,
            takeTurn: takeTurns({ total: 3, perOrganisation: 1 }),
        },
        reports: {
            ...main,
            takeTurn: takeTurns({
                total: 3,
                perOrganisation: 2,
                maxWaiting: 50,
            }),
            timeLimit: 20 * SECOND,
        },
        // A commit waits for all the WAL written before it. With one upload at a time, an SOS waits for one photo at most.
        photoUploads: {
            ...grouped,
            takeTurn: takeTurns({ total: 1, perOrganisation: 1 }),
        },
        photoReads: {
            ...main,
            takeTurn: takeTurns({ total: 2, perOrganisation: 2 }),
        },
    }
}

type Work<Result> = (context: Context) => Promise<Result> | Result

async function runWithin<Result>(
    timeLimit: number,
    context: Context,
    reply: FastifyReply,
    work: Work<Result>,
): Promise<Result> {
    const closed = new AbortController()
    reply.raw.once('close', () => {
        closed.abort()
    })
    const signal = AbortSignal.any([
        closed.signal,
        AbortSignal.timeout(timeLimit),
    ])
    try {
        return await work({ ...context, db: context.database.until(signal) })
    } catch (error) {
        throw signal.aborted ? new HttpError(503, 'tookTooLong') : error
    }
}

export async function runInLane<Result>(
    { context, takeTurn, timeLimit }: Lane,
    orgId: string | undefined,
    reply: FastifyReply,
    work: Work<Result>,
): Promise<Result> {
    function run(): Promise<Result> | Result {
        const { method, socket } = reply.request
        // A write is still made, since its phone may never get through again.
        if (method === 'GET' && socket.destroyed)
            throw new HttpError(503, 'tookTooLong')
        return timeLimit
            ? runWithin(timeLimit, context, reply, work)
            : work(context)
    }
    return orgId ? takeTurn(orgId, run) : run()
}
