import { HOUR, MINUTE } from '../time/units.ts'
import type { ShownAlertType } from './schemas.ts'

/** An unacknowledged emergency is sent to the desks again this often. */
export const RENOTIFY_INTERVAL = MINUTE
/** Operators and admins are mailed once it has waited this long, or at once where no desk is connected. */
export const MAIL_AFTER = 2 * MINUTE
/** With no desk connected, mails are at least this far apart, however often SOS is pressed or a desk comes and goes. */
export const MIN_MAIL_INTERVAL = MINUTE
/** The desk is reminded of an acknowledged emergency that nobody has touched for this long. */
export const REMIND_AFTER = 10 * MINUTE

/** Until someone acknowledges, the mail is repeated every 10 minutes for an hour from the first, and then hourly. */
export function getNextMailAt(firstMailAt: number, now: number): number {
    return now + (now - firstMailAt < HOUR ? 10 * MINUTE : HOUR)
}

/** The routine alerts that escalate while nobody acknowledges them, the most serious first. */
export const SERIOUS_TYPES: readonly ShownAlertType[] = [
    'high_occurrence',
    'lost_contact',
    'missed_round',
]
export const SERIOUS_CHIME_INTERVAL = 2 * MINUTE
export const DIGEST_AFTER = 10 * MINUTE

export function isSerious({
    type,
}: {
    readonly type: ShownAlertType
}): boolean {
    return SERIOUS_TYPES.includes(type)
}
