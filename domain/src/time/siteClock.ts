import { z } from 'zod'
import { instant } from '../api/fields.ts'
import { MINUTE } from './units.ts'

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

/** A date whose UTC fields hold the site's wall-clock time at that moment. */
export function toWallTime(at: number, { offsetMin, change }: SiteClock): Date {
    const offset = change && at >= change.at ? change.offsetMin : offsetMin
    return new Date(at + offset * MINUTE)
}
