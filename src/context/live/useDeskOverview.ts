import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { ReplyOf } from '@wardline/domain/api/endpoint'
import { deskApi } from '@wardline/domain/rounds/deskApi'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { type BoardRound, isDue } from '../../services/live/roundUrgency'
import { useServices } from '../ServicesContext'
import { useChosenSite } from './useBoard'

/** No event tells a desk that a patroller was deactivated. */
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
    const unstaffed = new Set(useDeskOverview().data?.unstaffedRoundIds)
    return rounds
        .filter(isDue)
        .flatMap(({ round, urgency }): RoundAtRisk[] => {
            if (unstaffed.has(round.id)) return [{ round, risk: 'unstaffed' }]
            return urgency === 'notStarted' ? [{ round, risk: urgency }] : []
        })
        .sort((one, other) => one.round.windowEnd - other.round.windowEnd)
}
