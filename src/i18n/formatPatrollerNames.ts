import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { listWalkers } from '@wardline/domain/rounds/status'

/** Those who walked the round, or else those it was given to. */
export function formatPatrollerNames(round: RoundSummary): string {
    return (round.patroller ? listWalkers(round) : round.assignees)
        .map(({ name }) => name)
        .join(', ')
}
