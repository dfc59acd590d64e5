import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import {
    hasEnded,
    getOpeningTime,
    isWalkedBy,
} from '@wardline/domain/rounds/status'

export type Agenda<Item> = Record<'now' | 'later' | 'done', Item[]>

export function isPatrolledBy(round: RoundSummary, userId: string): boolean {
    return round.status === 'in_progress' && isWalkedBy(round, userId)
}

/** Sorts by start, except that the user's round in progress comes first and `done` is newest first. */
export function groupAgenda<Item extends RoundSummary>(
    rounds: readonly Item[],
    userId: string,
    now: number,
): Agenda<Item> {
    const agenda: Agenda<Item> = { now: [], later: [], done: [] }
    for (const round of [...rounds].sort(
        (a, b) => a.scheduledStart - b.scheduledStart,
    )) {
        if (hasEnded(round)) agenda.done.unshift(round)
        else if (isPatrolledBy(round, userId)) agenda.now.unshift(round)
        else agenda[now < getOpeningTime(round) ? 'later' : 'now'].push(round)
    }
    return agenda
}
