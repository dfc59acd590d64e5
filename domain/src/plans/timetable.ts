// Only the server imports this file, since it needs time zones.
import { MINUTE } from '../time/units.ts'
import { addDays, toSiteDate, siteTimeToInstant } from '../time/zones.ts'
import type { Recurrence, RoundWindow } from './schemas.ts'

const DAYS_GENERATED = 7
const DAYS_IN_WEEK = 7

/** All that decides when a plan's rounds fall. */
export interface Timetable {
    readonly recurrence: Recurrence
    readonly windowMin: number
    readonly timeZone: string
}

function runsOn(recurrence: Recurrence, date: string): boolean {
    return recurrence.type === 'once'
        ? recurrence.date === date
        : recurrence.weekdays.includes(
              new Date(date).getUTCDay() || DAYS_IN_WEEK,
          )
}

function getWindowsOn(
    { recurrence, windowMin, timeZone }: Timetable,
    dates: readonly string[],
): RoundWindow[] {
    // A time that a clock change skips can move onto another of the plan's times.
    const starts = new Set(
        dates.flatMap((date) =>
            recurrence.times.map((time) =>
                siteTimeToInstant(timeZone, date, time),
            ),
        ),
    )
    return [...starts]
        .sort((a, b) => a - b)
        .map((scheduledStart) => ({
            scheduledStart,
            windowEnd: scheduledStart + windowMin * MINUTE,
        }))
}

/** Starts with yesterday, whose last window can still be open. */
function getRunningDates(
    { recurrence, timeZone }: Timetable,
    now: number,
    days: number,
): string[] {
    const today = toSiteDate(timeZone, now)
    return Array.from({ length: days + 1 }, (_, day) =>
        addDays(today, day - 1),
    ).filter((date) => runsOn(recurrence, date))
}

/** Every window from the site's yesterday to the end of the seven days that begin today, ended ones included. */
export function getWeekWindows(
    timetable: Timetable,
    now: number,
): RoundWindow[] {
    return getWindowsOn(
        timetable,
        getRunningDates(timetable, now, DAYS_GENERATED),
    )
}

/** The first windows that have not ended, however far ahead they lie. */
export function getNextWindows(
    timetable: Timetable,
    now: number,
    count: number,
): RoundWindow[] {
    const { recurrence } = timetable
    // Each running date after yesterday and today gives at least one.
    const dates =
        recurrence.type === 'once'
            ? [recurrence.date]
            : getRunningDates(timetable, now, count * DAYS_IN_WEEK + 1).slice(
                  0,
                  count + 2,
              )
    return getWindowsOn(timetable, dates)
        .filter(({ windowEnd }) => windowEnd > now)
        .slice(0, count)
}

export function getNextStart(timetable: Timetable, now: number): number | null {
    return (
        getNextWindows({ ...timetable, windowMin: 0 }, now, 1)[0]
            ?.scheduledStart ?? null
    )
}

/** The site's next midnight, or null when no later day can bring another round. */
export function getNextGenerationAt(
    { recurrence, timeZone }: Timetable,
    now: number,
): number | null {
    const today = toSiteDate(timeZone, now)
    if (
        recurrence.type === 'once' &&
        recurrence.date < addDays(today, DAYS_GENERATED)
    )
        return null
    return siteTimeToInstant(timeZone, addDays(today, 1), '00:00')
}
