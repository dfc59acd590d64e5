import type { ProblemCode } from '@wardline/domain/api/problems'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import type { Context } from '../platform/context.ts'
import { HttpError } from '../platform/httpError.ts'
import { decrementCount, incrementCount } from './queries.ts'

interface RateLimit {
    readonly max: number
    readonly window: number
    readonly problem: ProblemCode
}

const QUARTER_HOUR = 15 * MINUTE

// A network is an IP address, which a whole shift may share.
// One network gets a lower limit than an e-mail address, so it cannot use up the codes of someone elsewhere.
const LIMITS = {
    codesFromNetwork: {
        max: 400,
        window: QUARTER_HOUR,
        problem: 'tooManyCodes',
    },
    codesToAddressFromNetwork: {
        max: 5,
        window: QUARTER_HOUR,
        problem: 'tooManyCodes',
    },
    codesToAddress: { max: 30, window: HOUR, problem: 'tooManyCodes' },
    attemptsFromNetwork: {
        max: 2000,
        window: QUARTER_HOUR,
        problem: 'tooOften',
    },
    invitationsToUser: { max: 3, window: QUARTER_HOUR, problem: 'tooOften' },
} satisfies Record<string, RateLimit>

type LimitName = keyof typeof LIMITS

/** Counts an attempt, outside any transaction so that a failed one counts too, and refuses it where it is over the limit. */
export async function consumeRateLimit(
    { db, clock }: Context,
    name: LimitName,
    key: string,
): Promise<void> {
    const { max, window, problem } = LIMITS[name]
    const now = clock.now()
    const { count, endsAt } = await incrementCount(
        db,
        `${name} ${key}`,
        new Date(now),
        new Date(now + window),
    )
    if (count > max)
        throw new HttpError(429, problem, {
            minutes: Math.ceil((endsAt.getTime() - now) / MINUTE),
        })
}

/** Runs work within these limits, each with its key. It counts against none unless it succeeds. */
export async function withRateLimits(
    context: Context,
    keys: Partial<Record<LimitName, string>>,
    work: () => Promise<void>,
): Promise<void> {
    const counted: string[] = []
    try {
        for (const [name, key] of Object.entries(keys)) {
            counted.push(`${name} ${key}`)
            await consumeRateLimit(context, name as LimitName, key)
        }
        await work()
    } catch (error) {
        for (const key of counted) await decrementCount(context.db, key)
        throw error
    }
}
