import type { RoundSummary, Visit } from '@wardline/domain/rounds/schemas'

type RoundRef = Pick<RoundSummary, 'id'>

/** The routes of a patroller's pages for a round. */
export const patrolPaths = {
    round: ({ id }: RoundRef) => `/patrol/round/${id}`,
    verify: ({ id }: RoundRef, { seq }: Pick<Visit, 'seq'>) =>
        `/patrol/round/${id}/verify?seq=${seq}`,
    summary: ({ id }: RoundRef) => `/patrol/round/${id}/summary`,
    newOccurrence: ({ id }: RoundRef) => `/patrol/round/${id}/occurrence`,
    occurrence: ({ id }: RoundRef, occurrenceId: string) =>
        `/patrol/round/${id}/occurrence?occurrenceId=${occurrenceId}`,
    thread: ({ id }: RoundRef) => `/patrol/thread/${id}`,
}
