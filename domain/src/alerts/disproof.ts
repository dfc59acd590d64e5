import { z } from 'zod'
import type { Round, VisitStatus } from '../rounds/schemas.ts'
import { MINUTE } from '../time/units.ts'
import type { Alert, AlertFacts, ShownAlertType } from './schemas.ts'

/** Each type of alert that can resolve itself has one reason for doing so. */
const REASONS = {
    missed_round: 'startedInTime',
    incomplete_round: 'completedInTime',
    late_checkpoint: 'notLate',
    mostly_skipped: 'verifiedAfterAll',
    lost_contact: 'contactRestored',
} as const

export const selfResolution = z.enum(REASONS)
export type SelfResolution = z.infer<typeof selfResolution>

function getReason(type: ShownAlertType): SelfResolution | null {
    const reasons: Partial<Record<ShownAlertType, SelfResolution>> = REASONS
    return reasons[type] ?? null
}

/** Why the alert resolved itself. Null where it is unresolved, or an operator resolved it. */
export function getSelfResolution({
    facts,
    resolved,
}: Pick<Alert, 'facts' | 'resolved'>): SelfResolution | null {
    return resolved?.by === null ? getReason(facts.type) : null
}

function getShare({ progress }: Round, status: VisitStatus): number {
    return progress.filter((visit) => visit === status).length / progress.length
}

export function isMostlySkipped(round: Round): boolean {
    return getShare(round, 'skipped') > 0.5
}

/** A verification or a pause within the gap closes it, and so does having nothing left to visit by its end. */
function wasGapKept(
    { visits, pauses }: Round,
    since: number,
    dueAt: number,
): boolean {
    return (
        pauses.some((pause) => pause.since >= since && pause.since < dueAt) ||
        visits.some(
            ({ attempt }) =>
                attempt?.outcome === 'verified' &&
                attempt.at > since &&
                attempt.at <= dueAt,
        ) ||
        visits.every(({ attempt }) => attempt && attempt.at <= dueAt)
    )
}

/** Whether the round, as it is now known, contradicts the alert. */
export function isDisproved(facts: AlertFacts, round: Round): boolean {
    switch (facts.type) {
        case 'missed_round':
            return round.startedAt !== null
        case 'incomplete_round':
            return round.status === 'completed'
        case 'late_checkpoint':
            return wasGapKept(
                round,
                facts.since,
                facts.since + facts.maxGapMin * MINUTE,
            )
        case 'mostly_skipped':
            // A round has one such alert, so it stays while further skips could make it true again.
            return getShare(round, 'verified') >= 0.5
        default:
            return false
    }
}

/** How the round contradicts the alert. That holds too where an operator resolved it before the evidence came. */
export function findDisproof(
    { facts }: Pick<Alert, 'facts'>,
    round: Round,
): SelfResolution | null {
    return !('unreadable' in facts) && isDisproved(facts, round)
        ? getReason(facts.type)
        : null
}
