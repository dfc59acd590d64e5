import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import { hasEnded, getOpeningTime } from '@wardline/domain/rounds/status'

export type Agenda<Listed> = Record<'now' | 'later' | 'done', Listed[]>

export function isWalkedBy(
    { status, patroller }: Pick<RoundSummary, 'status' | 'patroller'>,
    userId: string,
): boolean {
    return status === 'in_progress' && patroller?.id === userId
}

/** A patroller's day: their own round in progress first, then by start, with the last to have ended on top of the done. */
export function agendaOf<Listed extends RoundSummary>(
    rounds: readonly Listed[],
    userId: string,
    now: number,
): Agenda<Listed> {
    const agenda: Agenda<Listed> = { now: [], later: [], done: [] }
    for (const round of [...rounds].sort(
        (a, b) => a.scheduledStart - b.scheduledStart,
    )) {
        if (hasEnded(round)) agenda.done.unshift(round)
        else if (isWalkedBy(round, userId)) agenda.now.unshift(round)
        else agenda[now < getOpeningTime(round) ? 'later' : 'now'].push(round)
    }
    return agenda
}
