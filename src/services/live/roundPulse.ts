import type { Alert, AlertType } from '@wardline/domain/alerts/schemas'
import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { hasEnded } from '@wardline/domain/rounds/standing'
import { MINUTE } from '@wardline/domain/time/units'

/** Four track points in a row have failed to come. */
export const STALE_AFTER = MINUTE
const CLOSING_WITHIN = 10 * MINUTE
const START_GRACE = 5 * MINUTE

const MOST_URGENT_FIRST = [
    'sos',
    'silent',
    'late',
    'closing',
    'notStarted',
    'onTime',
] as const

/** How a round is going, as the desk sees it. */
export type Pulse = (typeof MOST_URGENT_FIRST)[number]

export const ROUND_GROUPS = [
    'atRisk',
    'inProgress',
    'dueNext',
    'justEnded',
] as const
export type RoundGroup = (typeof ROUND_GROUPS)[number]

export interface WatchedRound {
    readonly round: RoundSummary
    /** Null for a round that has ended or is not due yet. */
    readonly pulse: Pulse | null
}

function pulseByTheClock(round: RoundSummary, now: number): Pulse {
    if (!round.progress.includes('pending')) return 'onTime'
    if (round.nextDueAt !== null && round.nextDueAt < now) return 'late'
    return round.windowEnd - now < CLOSING_WITHIN ? 'closing' : 'onTime'
}

function urgencyOf({ pulse }: WatchedRound): number {
    return pulse ? MOST_URGENT_FIRST.indexOf(pulse) : MOST_URGENT_FIRST.length
}

function turnOf({ round }: WatchedRound): number {
    return hasEnded(round)
        ? -(round.endedAt ?? round.windowEnd)
        : round.scheduledStart
}

/** Each round with its pulse: the most urgent first, then the soonest due or the latest ended. */
export function watchRounds(
    rounds: readonly RoundSummary[],
    unresolved: readonly Alert[],
    now: number,
): WatchedRound[] {
    const ofType = (type: AlertType): Alert[] =>
        unresolved.filter(({ facts }) => facts.type === type)
    const calling = new Set(
        ofType('emergency').map(({ patroller }) => patroller?.id),
    )
    const silent = new Set(ofType('lost_contact').map(({ round }) => round?.id))

    function pulseOf(round: RoundSummary): Pulse | null {
        if (hasEnded(round)) return null
        if (round.status === 'scheduled')
            return now - round.scheduledStart > START_GRACE
                ? 'notStarted'
                : null
        if (calling.has(round.patroller?.id)) return 'sos'
        return silent.has(round.id) ? 'silent' : pulseByTheClock(round, now)
    }

    return rounds
        .map((round) => ({ round, pulse: pulseOf(round) }))
        .sort(
            (one, other) =>
                urgencyOf(one) - urgencyOf(other) ||
                turnOf(one) - turnOf(other),
        )
}

export function groupOf({ round, pulse }: WatchedRound): RoundGroup {
    if (pulse === null) return hasEnded(round) ? 'justEnded' : 'dueNext'
    return pulse === 'onTime' ? 'inProgress' : 'atRisk'
}

export function isOnPatrol({ round }: WatchedRound): boolean {
    return round.status === 'in_progress'
}

export function isDue({ round }: WatchedRound): boolean {
    return round.status === 'scheduled'
}
