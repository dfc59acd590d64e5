import { plansApi } from '@wardline/domain/plans/api'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import type { Reading } from '../../../components/Loaded'

/** Sites, checkpoints and plans show one another, so a change to any is followed by reading them all. */
export const PLANNING_READS = [
    sitesApi.list,
    sitesApi.overview,
    checkpointsApi.list,
    plansApi.list,
    plansApi.preview,
]

/** Two replies as one, which is there once both are. */
export function together<A extends object, B extends object>(
    first: Reading<A>,
    second: Reading<B>,
): Reading<A & B> {
    return {
        data: first.data && second.data && { ...first.data, ...second.data },
        error: first.error ?? second.error,
        refetch: () => Promise.all([first.refetch(), second.refetch()]),
    }
}
