// Only the server imports this file: Hermes lacks the Intl parts that @date-fns/tz needs.
import { tzOffset } from '@date-fns/tz'
import { SITE_CLOCK_REACH, type SiteClock } from './siteClock.ts'
import { DAY, MINUTE } from './units.ts'

const MAX_CACHED_CLOCKS = 5000
const cache = new Map<string, SiteClock>()

function offsetAt(timeZone: string, at: number): number {
    return tzOffset(timeZone, new Date(at))
}

function computeSiteClock(
    timeZone: string,
    from: number,
    to: number,
): SiteClock {
    const offsetMin = offsetAt(timeZone, from)
    const later = offsetAt(timeZone, to)
    if (later === offsetMin) return { timeZone, offsetMin, change: null }
    let [before, after] = [from, to]
    while (after - before > 1) {
        const middle = Math.floor((before + after) / 2)
        if (offsetAt(timeZone, middle) === offsetMin) before = middle
        else after = middle
    }
    return { timeZone, offsetMin, change: { at: after, offsetMin: later } }
}

/** The site's clock, right from a week before the moment to a week after it. */
export function getSiteClock(timeZone: string, at: number): SiteClock {
    const day = Math.floor(at / DAY)
    const key = `${timeZone} ${day}`
    let clock = cache.get(key)
    if (!clock) {
        if (cache.size >= MAX_CACHED_CLOCKS) cache.clear()
        clock = computeSiteClock(
            timeZone,
            day * DAY - SITE_CLOCK_REACH,
            (day + 1) * DAY + SITE_CLOCK_REACH,
        )
        cache.set(key, clock)
    }
    return clock
}

/** What the site's clock reads at that moment, as `YYYY-MM-DDTHH:mm`. */
export function toSiteTime(timeZone: string, at: number): string {
    return new Date(at + offsetAt(timeZone, at) * MINUTE)
        .toISOString()
        .slice(0, 16)
}

/** The site's calendar date at that moment, as `YYYY-MM-DD`. */
export function toSiteDate(timeZone: string, at: number): string {
    return toSiteTime(timeZone, at).slice(0, 10)
}

export function addDays(date: string, days: number): string {
    return new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10)
}

/**
 * The moment at which the site's clock reads `HH:mm` on that date.
 * A time that a clock change repeats means the earlier instant, and one that it skips moves forward.
 */
export function siteTimeToInstant(
    timeZone: string,
    date: string,
    time: string,
): number {
    const wallTime = Date.parse(`${date}T${time}:00Z`)
    const before = offsetAt(timeZone, wallTime - DAY)
    const offset = [before, offsetAt(timeZone, wallTime + DAY)].find(
        (candidate) =>
            offsetAt(timeZone, wallTime - candidate * MINUTE) === candidate,
    )
    return wallTime - (offset ?? before) * MINUTE
}
