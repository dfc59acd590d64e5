import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import {
    getOpeningTime,
    isOver,
    isWalkedBy,
} from '@wardline/domain/rounds/status'
import { toWallTime } from '@wardline/domain/time/siteClock'

export const AGENDA_SECTIONS = [
    'now',
    'later',
    'tomorrow',
    'done',
    'others',
] as const

type AgendaSection = (typeof AGENDA_SECTIONS)[number]

export function isPatrolledBy(round: RoundSummary, userId: string): boolean {
    return round.status === 'in_progress' && isWalkedBy(round, userId)
}

/** Why a round that was issued to this patroller is no longer theirs. */
export function findOffRoundReason(
    round: RoundSummary,
    userId: string,
): 'taken' | 'withdrawn' | 'reassigned' | null {
    if (round.patroller) return isWalkedBy(round, userId) ? null : 'taken'
    if (round.withdrawnAt !== null) return 'withdrawn'
    return round.assignees.some(({ id }) => id === userId) ? null : 'reassigned'
}

function getSection(
    round: RoundSummary,
    userId: string,
    now: number,
): AgendaSection {
    if (findOffRoundReason(round, userId)) return 'others'
    if (isOver(round)) return 'done'
    if (isPatrolledBy(round, userId) || now >= getOpeningTime(round))
        return 'now'
    const siteDay = (at: number): number =>
        toWallTime(at, round.clock).getUTCDate()
    return siteDay(round.scheduledStart) === siteDay(now) ? 'later' : 'tomorrow'
}

/** Sorts by start, except that an extra round and the user's round in progress come first, and `done` is newest first. */
export function groupAgenda<Item extends RoundSummary>(
    rounds: readonly Item[],
    userId: string,
    now: number,
): Record<AgendaSection, Item[]> {
    const agenda: Record<AgendaSection, Item[]> = {
        now: [],
        later: [],
        tomorrow: [],
        done: [],
        others: [],
    }
    for (const round of [...rounds].sort(
        (a, b) => a.scheduledStart - b.scheduledStart,
    )) {
        const section = getSection(round, userId, now)
        if (section === 'done' || round.extra || isPatrolledBy(round, userId))
            agenda[section].unshift(round)
        else agenda[section].push(round)
    }
    return agenda
}
