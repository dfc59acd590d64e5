import { formatMinuteOfDay } from '../plans/times.ts'
import type { ParseResult } from './parsedText.ts'

const NAMED_TIMES = new Map([
    ['noon', '12:00'],
    ['midday', '12:00'],
    ['mediodía', '12:00'],
    ['midnight', '00:00'],
    ['medianoche', '00:00'],
])

/** The hour of a 24-hour clock, or null where there is no such hour. */
function to24Hour(hour: number, meridiem: string | undefined): number | null {
    if (meridiem === undefined) return hour <= 24 ? hour : null
    if (meridiem === 'a') return hour <= 12 ? hour % 12 : null
    return hour >= 1 && hour <= 23 ? (hour % 12) + 12 : null
}

/** Parses "22:00", "2200", "22.30", "22h", "930" or "10 pm" as `HH:mm`. */
export function parseClockTime(text: string): ParseResult<string> {
    const plain = text
        .normalize('NFKC')
        .toLowerCase()
        .replace(/\s+/g, ' ')
        .trim()
    const named = NAMED_TIMES.get(plain)
    if (named) return { value: named }

    const suffix = / ?(?:([ap])\.? ?m?\.?|hr?s?)$/.exec(plain)
    const digits = plain.slice(0, suffix?.index ?? plain.length)
    const [, hours, minutes = '00'] =
        /^(\d{1,2})(\d\d)$/.exec(digits) ??
        /^(\d{1,2})(?:[:.,h ]{1,3}(\d{1,2})(?::00)?)?$/.exec(digits) ??
        []
    if (minutes.length === 1) return { problem: 'timeMinutesAmbiguous' }

    const hour = to24Hour(Number(hours), suffix?.[1])
    if (hour === null || Number(minutes) > (hour === 24 ? 0 : 59))
        return { problem: 'notATime' }
    return { value: formatMinuteOfDay(hour * 60 + Number(minutes)) }
}
