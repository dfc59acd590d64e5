import type { Named } from '../api/fields.ts'
import { CLOCK_SKEW_TOLERANCE } from '../time/capture.ts'
import { HOUR, MINUTE } from '../time/units.ts'
import type { RoundStatus, RoundSummary } from './schemas.ts'

export const EARLY_START = 15 * MINUTE
/** How far ahead a patroller's list of rounds, and the desk's board, reach. */
export const LIST_LOOK_AHEAD = 16 * HOUR

type Window = Pick<RoundSummary, 'scheduledStart' | 'windowEnd'>

type Patrollers = Pick<RoundSummary, 'patroller' | 'coPatrollers'>

/** Everyone who has started the round. */
export function listWalkers({ patroller, coPatrollers }: Patrollers): Named[] {
    return patroller ? [patroller, ...coPatrollers] : []
}

export function isWalkedBy(round: Patrollers, userId: string): boolean {
    return listWalkers(round).some(({ id }) => id === userId)
}

export function isShared({
    coPatrollers,
}: Pick<Patrollers, 'coPatrollers'>): boolean {
    return coPatrollers.length > 0
}

export function getOpeningTime({
    scheduledStart,
}: Pick<Window, 'scheduledStart'>): number {
    return scheduledStart - EARLY_START
}

/** A small clock error is left uncorrected, so a step may seem that much earlier than it was. */
export function isBeforeOpening(window: Window, at: number): boolean {
    return at < getOpeningTime(window) - CLOCK_SKEW_TOLERANCE
}

/** From 15 minutes before the planned start until the window ends. */
export function isWithinWindow(window: Window, at: number): boolean {
    return at >= getOpeningTime(window) && at < window.windowEnd
}

export function hasEnded({ status }: Pick<RoundSummary, 'status'>): boolean {
    return status !== 'scheduled' && status !== 'in_progress'
}

/** The 2 of "2/3", wherever a round is shown. A skip does not count. */
export function countVerified({
    progress,
}: Pick<RoundSummary, 'progress'>): number {
    return progress.filter((status) => status === 'verified').length
}

export function countPending({
    progress,
}: Pick<RoundSummary, 'progress'>): number {
    return progress.filter((status) => status === 'pending').length
}

type Outcome = Pick<RoundSummary, 'status' | 'cancellation'>

/** A round that was walked counts, whatever the desk had decided meanwhile. */
export function isCancelled({ status, cancellation }: Outcome): boolean {
    return status === 'scheduled' && cancellation !== null
}

/** Nobody has started it, and somebody still should. */
export function isWaiting({
    status,
    withdrawnAt,
}: Pick<RoundSummary, 'status' | 'withdrawnAt'>): boolean {
    return status === 'scheduled' && withdrawnAt === null
}

/** Nothing more is expected of it. */
export function isOver(
    round: Pick<RoundSummary, 'status' | 'withdrawnAt'>,
): boolean {
    return hasEnded(round) || round.withdrawnAt !== null
}

/** The status as people read it: a skip is never hidden inside "completed". */
export type RoundDisplayStatus =
    RoundStatus | 'completed_with_skips' | 'cancelled'

export function roundDisplayStatus(
    round: Outcome & Pick<RoundSummary, 'progress'>,
): RoundDisplayStatus {
    if (isCancelled(round)) return 'cancelled'
    return round.status === 'completed' && round.progress.includes('skipped')
        ? 'completed_with_skips'
        : round.status
}
