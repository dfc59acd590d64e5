// Only the server imports this file, since it needs time zones.
import { MINUTE } from '../time/units.ts'
import {
    addDays,
    toSiteDate,
    toSiteTime,
    siteTimeToInstant,
} from '../time/zones.ts'
import type { ClosureDates } from './closures.ts'
import type { Recurrence, RoundWindow } from './schemas.ts'
import { getWeekday, isNextDay } from './times.ts'

const DAYS_GENERATED = 7
/** A window of the night before last can still be open. */
const DAYS_BACK = 2

/** All that decides when a plan's rounds fall. */
export interface Timetable {
    readonly recurrence: Recurrence
    readonly windowMin: number
    readonly timeZone: string
    readonly closures?: readonly ClosureDates[]
}

function isClosedOn({ closures = [] }: Timetable, date: string): boolean {
    return closures.some(({ from, to }) => from <= date && date <= to)
}

/** Whether a round that starts then belongs to a closed day or night. */
export function isClosedAt(timetable: Timetable, start: number): boolean {
    const [date = '', time = ''] = toSiteTime(timetable.timeZone, start).split(
        'T',
    )
    return isClosedOn(
        timetable,
        isNextDay(timetable.recurrence, time) ? addDays(date, -1) : date,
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
                siteTimeToInstant(
                    timeZone,
                    isNextDay(recurrence, time) ? addDays(date, 1) : date,
                    time,
                ),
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

/** The dates on which the plan runs, without end for a daily one. A night has the date of its evening. */
function* getRunningDates(
    timetable: Timetable,
    now: number,
): Generator<string> {
    const { recurrence, timeZone } = timetable
    if (recurrence.type === 'once') {
        if (!isClosedOn(timetable, recurrence.date)) yield recurrence.date
        return
    }
    const today = toSiteDate(timeZone, now)
    for (let day = -DAYS_BACK; ; day++) {
        const date = addDays(today, day)
        if (
            recurrence.weekdays.includes(getWeekday(date)) &&
            !isClosedOn(timetable, date)
        )
            yield date
    }
}

/** Every window up to the end of the seven days or nights that begin today, with those that have lately ended. */
export function getWeekWindows(
    timetable: Timetable,
    now: number,
): RoundWindow[] {
    const end = addDays(toSiteDate(timetable.timeZone, now), DAYS_GENERATED)
    const dates: string[] = []
    for (const date of getRunningDates(timetable, now)) {
        if (date >= end) break
        dates.push(date)
    }
    return getWindowsOn(timetable, dates)
}

/** The first windows that have not ended, however far ahead they lie. */
export function getNextWindows(
    timetable: Timetable,
    now: number,
    count: number,
): RoundWindow[] {
    const dates: string[] = []
    // Each running date after today gives at least one.
    for (const date of getRunningDates(timetable, now)) {
        if (dates.length > DAYS_BACK + count) break
        dates.push(date)
    }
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
