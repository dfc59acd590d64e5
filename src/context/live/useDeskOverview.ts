import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { ReplyOf } from '@wardline/domain/api/endpoint'
import { deskApi } from '@wardline/domain/rounds/deskApi'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { SECOND } from '@wardline/domain/time/units'
import type { BoardRound } from '../../services/live/roundUrgency'
import { useServices } from '../ServicesContext'
import { useChosenSite } from './useBoard'

/** Activity stops being recent with no event to say so. */
const REFETCH_INTERVAL = 30 * SECOND

export function useDeskOverview(): UseQueryResult<
    ReplyOf<typeof deskApi.overview>
> {
    const options = useServices().queries.getOptions(deskApi.overview, {
        query: { siteId: useChosenSite() },
    })
    return useQuery({ ...options, refetchInterval: REFETCH_INTERVAL })
}

export interface RoundAtRisk {
    readonly round: RoundSummary
    readonly risk: 'unstaffed' | 'notStarted'
}

/** Those of the rounds that will be missed unless someone acts, the first to close on top. */
export function useRoundsAtRisk(
    rounds: readonly BoardRound[] = [],
): RoundAtRisk[] {
    return rounds
        .flatMap(({ round, urgency }): RoundAtRisk[] =>
            urgency === 'unstaffed' || urgency === 'notStarted'
                ? [{ round, risk: urgency }]
                : [],
        )
        .sort((one, other) => one.round.windowEnd - other.round.windowEnd)
}
