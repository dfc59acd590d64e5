import { plansApi } from '@wardline/domain/plans/api'
import { closuresApi } from '@wardline/domain/plans/closures'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import type { QueryResult } from '../../../context/queryResult'
import type { Queries } from '../../../services/queries'

const PLANNING_ENDPOINTS = [
    sitesApi.list,
    sitesApi.overview,
    checkpointsApi.list,
    closuresApi.list,
    plansApi.list,
    plansApi.preview,
]

/**
 * Sites, checkpoints and plans show one another, so a change to any refetches them all.
 * Inactive queries are dropped, or the next form would open on the old values.
 */
export function refreshPlanning(queries: Queries): Promise<void> {
    for (const { path } of PLANNING_ENDPOINTS)
        queries.client.removeQueries({ queryKey: [path], type: 'inactive' })
    return queries.refresh(...PLANNING_ENDPOINTS)
}

/** Merges two queries. The result has data once both do. */
export function combineQueries<A extends object, B extends object>(
    first: QueryResult<A>,
    second: QueryResult<B>,
): QueryResult<A & B> {
    return {
        data: first.data && second.data && { ...first.data, ...second.data },
        error: first.error ?? second.error,
        refetch: () => Promise.all([first.refetch(), second.refetch()]),
    }
}
