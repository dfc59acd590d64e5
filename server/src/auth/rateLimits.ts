import type { ProblemCode } from '@wardline/domain/api/problems'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import type { Context } from '../platform/context.ts'
import type { Db } from '../db/database.ts'
import { Refusal } from '../platform/httpError.ts'
import { countOneLess, countOneMore } from './rateQueries.ts'

interface Limit {
    readonly most: number
    readonly per: number
    readonly problem: ProblemCode
}

const QUARTER_HOUR = 15 * MINUTE

// A network is an IP address, which a whole shift may share.
// One network gets less than an address's allowance, so it cannot use up the codes of someone elsewhere.
const LIMITS = {
    codesFromNetwork: { most: 400, per: QUARTER_HOUR, problem: 'tooManyCodes' },
    codesToAddressFromNetwork: {
        most: 5,
        per: QUARTER_HOUR,
        problem: 'tooManyCodes',
    },
    codesToAddress: { most: 30, per: HOUR, problem: 'tooManyCodes' },
    attemptsFromNetwork: { most: 2000, per: QUARTER_HOUR, problem: 'tooOften' },
    invitationsToUser: { most: 3, per: QUARTER_HOUR, problem: 'tooOften' },
} satisfies Record<string, Limit>

type LimitName = keyof typeof LIMITS

/** Counts an attempt, outside any transaction so that a failed one counts too, and refuses it where it is over the limit. */
export async function spendAllowance(
    { db, clock }: Context,
    name: LimitName,
    whose: string,
): Promise<void> {
    const { most, per, problem } = LIMITS[name]
    const now = clock.now()
    const { count, endsAt } = await countOneMore(
        db,
        `${name} ${whose}`,
        new Date(now),
        new Date(now + per),
    )
    if (count > most)
        throw new Refusal(429, problem, {
            minutes: Math.ceil((endsAt.getTime() - now) / MINUTE),
        })
}

export function refundAllowance(
    db: Db,
    name: LimitName,
    whose: string,
): Promise<void> {
    return countOneLess(db, `${name} ${whose}`)
}
