import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import type { ReplyOf } from '@wardline/domain/api/endpoint'
import { coversApi } from '@wardline/domain/rounds/coversApi'
import { MINUTE } from '@wardline/domain/time/units'
import { useServices } from '../../context/ServicesContext'

/** The present and coming covers. One runs out with no event to say so. */
export function useCovers(): UseQueryResult<ReplyOf<typeof coversApi.list>> {
    return useQuery({
        ...useServices().queries.getOptions(coversApi.list),
        refetchInterval: MINUTE,
    })
}
