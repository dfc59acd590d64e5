import type { Round } from './schemas.ts'
import { wasSubmitted } from './transitions.ts'

/** For a round that its window ended, since that says nothing of when the walk stopped. Null for any other round. */
export function findLastActivity(
    round: Round,
    otherEvents: readonly { at: number }[] = [],
): number | null {
    const { startedAt, endedAt, visits, occurrences } = round
    if (startedAt === null || endedAt === null || wasSubmitted(round))
        return null
    return [
        ...visits.flatMap(({ attempt }) => attempt ?? []),
        ...occurrences,
        ...otherEvents,
    ].reduce(
        (last, { at }) => (at <= endedAt ? Math.max(last, at) : last),
        startedAt,
    )
}
