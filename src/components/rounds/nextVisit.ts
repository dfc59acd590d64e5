import type { Visit } from '@wardline/domain/rounds/schemas'

export function pendingAfter(
    visits: readonly Visit[],
    seq: number,
): Visit | undefined {
    return visits.find((visit) => visit.seq > seq && visit.status === 'pending')
}

/** Onwards from the checkpoint dealt with last, and only then back to any that were passed by. */
export function nextVisit(visits: readonly Visit[]): Visit | undefined {
    let latest = { seq: 0, at: 0 }
    for (const { seq, attempt } of visits) {
        if (attempt && attempt.at >= latest.at) latest = { seq, at: attempt.at }
    }
    return pendingAfter(visits, latest.seq) ?? pendingAfter(visits, 0)
}
