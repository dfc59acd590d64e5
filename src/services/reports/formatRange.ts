import {
    getLastMinute,
    isWholeMonth,
    parseWallTime,
    type Range,
} from '@wardline/domain/reports/range'
import { DAY } from '@wardline/domain/time/units'

/** Formats a wall-clock time that `parseWallTime` returned. */
export function formatWallDate(
    reading: number,
    locale: string,
    options: Intl.DateTimeFormatOptions,
): string {
    return new Date(reading).toLocaleDateString(locale, {
        ...options,
        timeZone: 'UTC',
    })
}

/** "January 2027", "8–14 Jan" or "13 Jan 18:00 – 14 Jan 06:00". */
export function formatRange(
    range: Range,
    locale: string,
    withYear: boolean,
): string {
    const [from, to] = [parseWallTime(range.from), parseWallTime(range.to)]
    const date = (reading: number, weekday?: 'short'): string =>
        formatWallDate(reading, locale, {
            weekday,
            day: 'numeric',
            month: 'short',
            year: withYear ? 'numeric' : undefined,
        })

    if (isWholeMonth(range))
        return formatWallDate(from, locale, { month: 'long', year: 'numeric' })
    const until = getLastMinute(range)
    if (from % DAY !== 0 || to % DAY !== 0)
        return `${date(from)} ${range.from.slice(11)} – ${date(parseWallTime(until))} ${until.slice(11)}`
    const last = to - DAY
    if (last === from) return date(from, 'short')
    const inOneMonth = new Date(last)
        .toISOString()
        .startsWith(range.from.slice(0, 7))
    return inOneMonth
        ? `${new Date(from).getUTCDate()}–${date(last)}`
        : `${date(from)} – ${date(last)}`
}
