import type { Recurrence } from './schemas.ts'

const MINUTES_IN_DAY = 24 * 60

function toMinuteOfDay(time: string): number {
    return Number(time.slice(0, 2)) * 60 + Number(time.slice(3))
}

/** `HH:mm` at so many minutes after a midnight. */
export function formatMinuteOfDay(minute: number): string {
    return [Math.floor(minute / 60) % 24, minute % 60]
        .map((part) => String(part).padStart(2, '0'))
        .join(':')
}

/** Times at even steps from one time up to and including another, across midnight if need be. Equal ends mean all day. */
export function generateTimes(
    stepMin: number,
    from: string,
    to: string,
): string[] {
    const first = toMinuteOfDay(from)
    const span =
        (toMinuteOfDay(to) - first + MINUTES_IN_DAY) % MINUTES_IN_DAY ||
        MINUTES_IN_DAY - 1
    return Array.from({ length: Math.floor(span / stepMin) + 1 }, (_, step) =>
        formatMinuteOfDay(first + step * stepMin),
    )
}

/** Distinct times in the order of a shift, which begins after the longest gap: 22:00, 00:00, 02:00. */
export function sortInShiftOrder(times: readonly string[]): string[] {
    const minutes = [...new Set(times.map(toMinuteOfDay))].sort((a, b) => a - b)
    const gaps = minutes.map(
        (minute, index) =>
            (minute - (minutes.at(index - 1) ?? 0) + MINUTES_IN_DAY) %
            MINUTES_IN_DAY,
    )
    const first = gaps.indexOf(Math.max(...gaps))
    return [...minutes.slice(first), ...minutes.slice(0, first)].map(
        formatMinuteOfDay,
    )
}

/** Times belong to calendar days, so only a plan that runs every day has whole shifts across midnight. */
export function getSortedTimes(recurrence: Recurrence): string[] {
    const shift = sortInShiftOrder(recurrence.times)
    const isEveryDay =
        recurrence.type === 'daily' && recurrence.weekdays.length === 7
    return isEveryDay
        ? shift
        : [...shift].sort((a, b) => toMinuteOfDay(a) - toMinuteOfDay(b))
}
