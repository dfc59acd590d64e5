import type { RoundSummary, Visit } from '@wardline/domain/rounds/schemas'

type OfRound = Pick<RoundSummary, 'id'>

/** Where a patroller's pages about a round are. */
export const patrolPaths = {
    round: ({ id }: OfRound) => `/patrol/round/${id}`,
    verify: ({ id }: OfRound, { seq }: Pick<Visit, 'seq'>) =>
        `/patrol/round/${id}/verify?seq=${seq}`,
    summary: ({ id }: OfRound) => `/patrol/round/${id}/summary`,
    newOccurrence: ({ id }: OfRound) => `/patrol/round/${id}/occurrence`,
    occurrence: ({ id }: OfRound, occurrenceId: string) =>
        `/patrol/round/${id}/occurrence?occurrenceId=${occurrenceId}`,
    thread: ({ id }: OfRound) => `/patrol/thread/${id}`,
}
