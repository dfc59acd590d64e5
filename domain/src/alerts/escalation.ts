import { MINUTE } from '../time/units.ts'

/** An unacknowledged emergency is sent to the desks again this often. */
export const RENOTIFY_EVERY = MINUTE
/** Operators and admins are mailed once it has waited this long, or at once where no desk is connected. */
export const MAIL_AFTER = 2 * MINUTE
/** Further presses mail them again, but no closer together than this. */
export const MAIL_SPACING = MINUTE
/** The desk is reminded of an acknowledged emergency that nobody has touched for this long. */
export const REMIND_AFTER = 10 * MINUTE
