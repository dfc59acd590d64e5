import { plansApi } from '@wardline/domain/plans/api'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import type { QueryResult } from '../../../context/queryResult'
import type { Reads } from '../../../services/reads'

const PLANNING_READS = [
    sitesApi.list,
    sitesApi.overview,
    checkpointsApi.list,
    plansApi.list,
    plansApi.preview,
]

/**
 * Sites, checkpoints and plans show one another, so a change to any is followed by reading them all.
 * What is off screen is forgotten, or the next form would open on the old values.
 */
export function refreshPlanning(reads: Reads): Promise<void> {
    for (const { path } of PLANNING_READS)
        reads.client.removeQueries({ queryKey: [path], type: 'inactive' })
    return reads.refresh(...PLANNING_READS)
}

/** Two replies as one, which is there once both are. */
export function together<A extends object, B extends object>(
    first: QueryResult<A>,
    second: QueryResult<B>,
): QueryResult<A & B> {
    return {
        data: first.data && second.data && { ...first.data, ...second.data },
        error: first.error ?? second.error,
        refetch: () => Promise.all([first.refetch(), second.refetch()]),
    }
}
