import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { findOffRoundReason, isPatrolledBy } from '../agenda'

/**
 * For each site, the round that takes an occurrence now: the one being walked, or else the latest that has begun.
 * A colleague's serves only at a site where this patroller has none.
 */
export function findOccurrenceRounds(
    rounds: readonly RoundSummary[],
    userId: string,
    now: number,
): RoundSummary[] {
    const rank = (round: RoundSummary): number => {
        if (isPatrolledBy(round, userId)) return 0
        return findOffRoundReason(round, userId) ? 2 : 1
    }
    return rounds
        .filter(
            (round) => round.startedAt !== null || round.scheduledStart <= now,
        )
        .sort(
            (one, other) =>
                rank(one) - rank(other) ||
                other.scheduledStart - one.scheduledStart,
        )
        .filter(
            (round, _, ranked) =>
                round === ranked.find(({ site }) => site.id === round.site.id),
        )
}
