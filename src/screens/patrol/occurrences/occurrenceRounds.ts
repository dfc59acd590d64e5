import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { isPatrolledBy } from '../agenda'

/** For each site, the round that takes an occurrence now: the one being walked, or else the latest that has begun. Newest first. */
export function findOccurrenceRounds(
    rounds: readonly RoundSummary[],
    userId: string,
    now: number,
): RoundSummary[] {
    const rank = (round: RoundSummary): number =>
        isPatrolledBy(round, userId)
            ? Number.MAX_SAFE_INTEGER
            : round.scheduledStart
    return rounds
        .filter(
            (round) => round.startedAt !== null || round.scheduledStart <= now,
        )
        .sort((one, other) => rank(other) - rank(one))
        .filter(
            (round, _, ranked) =>
                round === ranked.find(({ site }) => site.id === round.site.id),
        )
}
