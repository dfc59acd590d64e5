import type { Alert, AlertType } from '@wardline/domain/alerts/schemas'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { isOver, isWaiting, listWalkers } from '@wardline/domain/rounds/status'
import { MINUTE } from '@wardline/domain/time/units'

/** Four track points in a row have failed to come. */
export const STALE_AFTER = MINUTE
const CLOSING_WITHIN = 10 * MINUTE
const START_GRACE = 5 * MINUTE

const URGENCY_ORDER = [
    'sos',
    'silent',
    'late',
    'closing',
    'unstaffed',
    'notStarted',
    'paused',
    'onTime',
] as const

/** How a round is going, as the desk sees it. */
export type RoundUrgency = (typeof URGENCY_ORDER)[number]

export const ROUND_GROUPS = [
    'atRisk',
    'inProgress',
    'dueNext',
    'justEnded',
] as const
export type RoundGroup = (typeof ROUND_GROUPS)[number]

export interface BoardRound {
    readonly round: RoundSummary
    /** Null for a round that has ended or is not due yet. */
    readonly urgency: RoundUrgency | null
}

function getUrgencyByTime(round: RoundSummary, now: number): RoundUrgency {
    if (!round.progress.includes('pending')) return 'onTime'
    if (round.nextDueAt !== null && round.nextDueAt < now) return 'late'
    if (round.windowEnd - now < CLOSING_WITHIN) return 'closing'
    // With checkpoints left, nothing is due only while its patroller is away to help.
    return round.nextDueAt === null ? 'paused' : 'onTime'
}

function getRank({ urgency }: BoardRound): number {
    return urgency ? URGENCY_ORDER.indexOf(urgency) : URGENCY_ORDER.length
}

function getSortTime({ round }: BoardRound): number {
    return isOver(round)
        ? -(round.endedAt ?? round.cancellation?.at ?? round.windowEnd)
        : round.scheduledStart
}

/** Each round with its urgency: the most urgent first, then the soonest due or the latest ended. */
export function toBoardRounds(
    rounds: readonly RoundSummary[],
    unresolved: readonly Alert[],
    now: number,
): BoardRound[] {
    const ofType = (type: AlertType): Alert[] =>
        unresolved.filter(({ facts }) => facts.type === type)
    const calling = new Set(
        ofType('emergency').map(({ patroller }) => patroller?.id),
    )
    const silent = new Set(ofType('lost_contact').map(({ round }) => round?.id))

    function getUrgency(round: RoundSummary): RoundUrgency | null {
        if (isOver(round)) return null
        if (!round.staffed) return 'unstaffed'
        if (round.status === 'scheduled')
            return now - round.scheduledStart > START_GRACE
                ? 'notStarted'
                : null
        if (listWalkers(round).some(({ id }) => calling.has(id))) return 'sos'
        return silent.has(round.id) ? 'silent' : getUrgencyByTime(round, now)
    }

    return rounds
        .map((round) => ({ round, urgency: getUrgency(round) }))
        .sort(
            (one, other) =>
                getRank(one) - getRank(other) ||
                getSortTime(one) - getSortTime(other),
        )
}

export function getRoundGroup({ round, urgency }: BoardRound): RoundGroup {
    if (urgency === null) return isOver(round) ? 'justEnded' : 'dueNext'
    return urgency === 'onTime' || urgency === 'paused'
        ? 'inProgress'
        : 'atRisk'
}

export function isOnPatrol({ round }: BoardRound): boolean {
    return round.status === 'in_progress'
}

export function isDue({ round }: BoardRound): boolean {
    return isWaiting(round)
}
