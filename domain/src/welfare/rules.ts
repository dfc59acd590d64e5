import { HOUR, MINUTE, SECOND } from '../time/units.ts'
import type { WelfareCheck, WelfareOutcome } from './schemas.ts'

export const INACTIVITY_MINUTES = { min: 3, max: 60 } as const
export const TIMER_MINUTES = { min: 5, max: 120 } as const
export const TIMER_EXTENSION_MIN = 15
/** A check with no answer for this long becomes an emergency. */
export const ANSWER_TIME = 2 * MINUTE
/** The phone only vibrates at first, so that a patroller who is watching someone can answer unheard. */
export const SOUND_AFTER = 30 * SECOND
/** The desk reads "could not be asked" once the phone has not confirmed for this long. */
export const UNREACHABLE_AFTER = 30 * SECOND
/** A phone that comes back later than this asks nothing, since its patroller may have gone home. */
export const GIVE_UP_AFTER = HOUR
/** For how long a check that has ended is still listed, so that a desk that reconnects sees the answer. */
export const LISTED_FOR = 10 * MINUTE

export type WelfareStage =
    'running' | 'sent' | 'unreachable' | 'asking' | WelfareOutcome

/** Where a check stands, as the desk sees it. */
export function getWelfareStage(
    { askAt, dueAt, endedAt, outcome }: WelfareCheck,
    now: number,
): WelfareStage {
    if (endedAt !== null) return outcome ?? 'withdrawn'
    if (dueAt === null)
        return now - askAt < UNREACHABLE_AFTER ? 'sent' : 'unreachable'
    return now < askAt ? 'running' : 'asking'
}

/** A timer's end at a new length. It is never earlier, and never further off than the longest timer. */
export function getExtendedEnd(
    { askAt, minutes }: Pick<WelfareCheck, 'askAt' | 'minutes'>,
    newMinutes: number,
    now: number,
): number {
    const room = Math.floor(TIMER_MINUTES.max - (askAt - now) / MINUTE)
    const added = Math.min(newMinutes - (minutes ?? 0), room)
    return askAt + Math.max(0, added) * MINUTE
}
