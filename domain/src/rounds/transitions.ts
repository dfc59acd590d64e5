import type { Named } from '../api/fields.ts'
import { CLOCK_SKEW_TOLERANCE } from '../time/capture.ts'
import { MINUTE } from '../time/units.ts'
import type {
    Attempt,
    Round,
    RoundSummary,
    Visit,
    VisitStatus,
} from './schemas.ts'
import {
    hasEnded,
    getOpeningTime,
    isOver,
    isShared,
    isWalkedBy,
    isWithinWindow,
} from './status.ts'

// Each transition is decided by capture time and only moves a round forward. One that does not apply gives back
// the same object. So a step can be applied twice, and before or after the window's end, with one result.

type RoundEnd = Pick<RoundSummary, 'endedAt' | 'windowEnd'>

const STATUS_RANK: Record<VisitStatus, number> = {
    pending: 0,
    missed: 0,
    skipped: 1,
    verified: 2,
}

export function isSettled({ status }: Pick<Visit, 'status'>): boolean {
    return STATUS_RANK[status] > 0
}

/** Only Submit ends a round before its window does. */
export function wasSubmitted({ endedAt, windowEnd }: RoundEnd): boolean {
    return endedAt !== null && endedAt < windowEnd
}

/** Whether the round was over at that moment. Edits, deletes and evidence captured from then on do not count. */
export function isLocked(
    { endedAt, windowEnd }: RoundEnd,
    at: number,
): boolean {
    return at >= (endedAt ?? windowEnd)
}

/** On a shared round, one patroller's Submit does not void what another goes on doing offline. */
export function isTooLateForEvidence(round: Round, at: number): boolean {
    return isShared(round) ? at >= round.windowEnd : isLocked(round, at)
}

function getLatestAttemptTime(
    visits: readonly Visit[],
    notBefore: number,
): number {
    return Math.max(notBefore, ...visits.map(({ attempt }) => attempt?.at ?? 0))
}

/** Whether this patroller's next step can have been taken then: within the window, and not before their last. */
export function isPlausibleStepTime(
    round: Round,
    by: Named,
    at: number,
): boolean {
    const own = round.visits.filter(({ attempt }) => attempt?.by.id === by.id)
    const earliest =
        round.startedAt !== null && isWalkedBy(round, by.id)
            ? getLatestAttemptTime(own, round.startedAt)
            : getOpeningTime(round)
    return at >= earliest - CLOCK_SKEW_TOLERANCE && at < round.windowEnd
}

export function isPaused({ pauses }: Round): boolean {
    return pauses.some(({ until }) => until === null)
}

/** A verification or the end of a pause starts a new gap, and a skip does not. There is none in a pause, or with nothing left to settle. */
export function getGapEnd(round: Round): number | null {
    const { startedAt, visits, maxGapMin, pauses } = round
    if (startedAt === null || visits.every(isSettled) || isPaused(round))
        return null
    const verified = visits.filter((visit) => visit.status === 'verified')
    const resumedAt = Math.max(
        startedAt,
        ...pauses.map(({ until }) => until ?? 0),
    )
    return getLatestAttemptTime(verified, resumedAt) + maxGapMin * MINUTE
}

function updateRound(round: Round, change: Partial<Round>): Round {
    const next = { ...round, ...change }
    return {
        ...next,
        progress: next.visits.map(({ status }) => status),
        nextDueAt: next.status === 'in_progress' ? getGapEnd(next) : null,
    }
}

function getEndStatus(visits: readonly Visit[]): Round['status'] {
    return visits.every(isSettled) ? 'completed' : 'incomplete'
}

/** A further patroller's Start. The round then began with the earliest of them. */
export function applyJoin(round: Round, by: Named, at: number): Round {
    if (round.startedAt === null || isWalkedBy(round, by.id)) return round
    return updateRound(round, {
        coPatrollers: [...round.coPatrollers, { id: by.id, name: by.name }],
        startedAt: Math.min(round.startedAt, at),
    })
}

/** The first Start within the window claims the round, and any other joins it. */
export function applyStart(round: Round, by: Named, at: number): Round {
    if (!isWithinWindow(round, at)) return round
    if (round.startedAt !== null) return applyJoin(round, by, at)
    return updateRound(round, {
        status: hasEnded(round) ? 'incomplete' : 'in_progress',
        patroller: { id: by.id, name: by.name },
        startedAt: at,
        withdrawnAt: null,
    })
}

/** The first good attempt to arrive settles a visit, whoever made it. A skipped checkpoint can still be verified. */
export function applyAttempt(round: Round, attempt: Attempt): Round {
    const { outcome, checkpointId } = attempt
    const visit = round.visits.find(
        ({ checkpoint }) => checkpoint.id === checkpointId,
    )
    if (
        !visit ||
        outcome === 'failed' ||
        STATUS_RANK[outcome] <= STATUS_RANK[visit.status]
    )
        return round
    if (round.startedAt === null || (wasSubmitted(round) && !isShared(round)))
        return round
    const visits = round.visits.map((other) =>
        other === visit ? { ...visit, status: outcome, attempt } : other,
    )
    return updateRound(round, {
        visits,
        status: hasEnded(round) ? getEndStatus(visits) : round.status,
    })
}

/** Completes a round whose checkpoints are all verified or skipped. */
export function applySubmit(round: Round, at: number): Round {
    const { startedAt, visits } = round
    if (startedAt === null || !visits.every(isSettled)) return round
    if (wasSubmitted(round) || isLocked(round, at)) return round
    return updateRound(round, {
        status: 'completed',
        // A phone's clock may have been set back since, and a round does not end before its own steps.
        endedAt: getLatestAttemptTime(visits, Math.max(at, startedAt)),
    })
}

/** Once the window is over: missed with no Start, completed with nothing pending, and otherwise incomplete. */
export function applyWindowEnd(round: Round, now: number): Round {
    if (isOver(round) || now < round.windowEnd) return round
    return updateRound(round, {
        status:
            round.startedAt === null ? 'missed' : getEndStatus(round.visits),
        endedAt: round.windowEnd,
        visits: round.visits.map((visit) =>
            isSettled(visit) ? visit : { ...visit, status: 'missed' },
        ),
    })
}
