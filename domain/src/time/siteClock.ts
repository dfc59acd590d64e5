import { z } from 'zod'
import { instant } from '../api/fields.ts'
import { DAY, MINUTE } from './units.ts'

/** A record's clock is right for this long before and after it. */
export const SITE_CLOCK_REACH = 7 * DAY

/**
 * A site's offset from UTC in the days around some record, with the clock change that falls in them, if any.
 * The server works it out, so that phones show site time without a time zone database.
 */
export const siteClock = z.object({
    timeZone: z.string(),
    offsetMin: z.number(),
    change: z.object({ at: instant, offsetMin: z.number() }).nullable(),
})
export type SiteClock = z.infer<typeof siteClock>

export function getOffsetMin(
    at: number,
    { offsetMin, change }: SiteClock,
): number {
    return change && at >= change.at ? change.offsetMin : offsetMin
}

/** A date whose UTC fields hold the site's wall-clock time at that moment. */
export function toWallTime(at: number, clock: SiteClock): Date {
    return new Date(at + getOffsetMin(at, clock) * MINUTE)
}

/** Whether the moment is in the hour that a clock change repeats, or in the hours on either side of one that it skips. */
export function isNearClockChange(
    at: number,
    { offsetMin, change }: SiteClock,
): boolean {
    if (!change) return false
    const shift = Math.abs(change.offsetMin - offsetMin) * MINUTE
    return at >= change.at - shift && at < change.at + shift
}
