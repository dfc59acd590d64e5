import type { Visit } from '@wardline/domain/rounds/schemas'

export function findPendingAfter(
    visits: readonly Visit[],
    seq: number,
): Visit | undefined {
    return visits.find((visit) => visit.seq > seq && visit.status === 'pending')
}

/** The visit that was verified or skipped most recently. */
export function findLatestVisit(visits: readonly Visit[]): Visit | undefined {
    let latest: Visit | undefined
    for (const visit of visits) {
        if (visit.attempt && visit.attempt.at >= (latest?.attempt?.at ?? 0))
            latest = visit
    }
    return latest
}

/** Onwards from the checkpoint dealt with last, and only then back to any that were passed by. */
export function findNextVisit(visits: readonly Visit[]): Visit | undefined {
    return (
        findPendingAfter(visits, findLatestVisit(visits)?.seq ?? 0) ??
        findPendingAfter(visits, 0)
    )
}
