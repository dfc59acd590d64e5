import { useQuery, type UseQueryResult } from '@tanstack/react-query'
import { type Commitments, usersApi } from '@wardline/domain/accounts/usersApi'
import { useServices } from '../../context/ServicesContext'

/** Never from the cache, because a decision is about to be taken on it. */
export function useCommitments(userId: string): UseQueryResult<Commitments> {
    const { queries } = useServices()
    return useQuery({
        ...queries.getOptions(usersApi.commitments, { params: { userId } }),
        gcTime: 0,
    })
}
