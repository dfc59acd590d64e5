import { type HelpAssignment, isAccepted } from '@wardline/domain/help/schemas'
import { SECOND } from '@wardline/domain/time/units'
import type { HelpState } from '../../../stores/helpStore'
import type { UrgentItem } from '../urgent/urgentItem'

const MAX_SHARED_AGE = 30 * SECOND

/** The request as it will be once the server has this phone's answers. */
export function applyUnsentAnswers(
    assignment: HelpAssignment,
    items: readonly UrgentItem[],
): HelpAssignment {
    const last = items
        .filter((item) => item.kind === 'helpAnswer')
        .findLast(({ params }) => params.requestId === assignment.id)
    if (!last || assignment.endedAt !== null) return assignment
    const { answer } = last.body
    return answer === 'declined'
        ? { ...assignment, endedAt: last.at, endReason: answer }
        : { ...assignment, stage: answer }
}

export function findUnanswered({
    assignments,
}: HelpState): HelpAssignment | undefined {
    return assignments.find((assignment) => !isAccepted(assignment))
}

/** Accepting a second request ends the first, a moment later. */
export function findAccepted({
    assignments,
}: HelpState): HelpAssignment | undefined {
    return assignments.findLast(isAccepted)
}

/** Whether the desk has a recent position of the helper. */
export function isPositionShared(
    { sharedAt }: HelpAssignment,
    now: number,
): boolean {
    return sharedAt !== null && now - sharedAt <= MAX_SHARED_AGE
}
