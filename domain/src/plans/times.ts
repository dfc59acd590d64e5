import type { Recurrence } from './schemas.ts'

export const MINUTES_IN_DAY = 24 * 60
export const DAYS_IN_WEEK = 7
export const NOON = '12:00'

/** Times are taken for a night when they pause for at least so long by day, and for at most so long over midnight. */
const NIGHT_GAP_MINUTES = { day: 6 * 60, midnight: 8 * 60 }

type Times = Pick<Recurrence, 'times' | 'nightStart'>

export function toMinuteOfDay(time: string): number {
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

/** Whether this time falls on the day after the chosen one. */
export function isNextDay({ nightStart = '' }: Times, time: string): boolean {
    return time < nightStart
}

/** Distinct times in the order in which they are walked: 22:00, 00:00, 02:00 for a night. */
export function getSortedTimes(recurrence: Times): string[] {
    const toOffset = (time: string): number =>
        toMinuteOfDay(time) + (isNextDay(recurrence, time) ? MINUTES_IN_DAY : 0)
    return [...new Set(recurrence.times)].sort(
        (a, b) => toOffset(a) - toOffset(b),
    )
}

/** The first time of the evening where these look like one night, as 22:00 and 02:00 do and 07:00 and 20:00 do not. */
export function suggestNightStart(times: string[]): string | undefined {
    const sorted = getSortedTimes({ times })
    const morning = sorted.filter((time) => time < NOON).map(toMinuteOfDay)
    const evening = sorted.slice(morning.length).map(toMinuteOfDay)
    const dayGap = Math.min(...evening) - Math.max(...morning)
    const midnightGap =
        Math.min(...morning) + MINUTES_IN_DAY - Math.max(...evening)
    const isNight =
        midnightGap <= NIGHT_GAP_MINUTES.midnight &&
        dayGap >= NIGHT_GAP_MINUTES.day &&
        dayGap > midnightGap
    return isNight ? sorted[morning.length] : undefined
}

/** From 1 for Monday to 7 for Sunday. */
export function getWeekday(date: string): number {
    return new Date(date).getUTCDay() || DAYS_IN_WEEK
}

export interface WeekStart {
    /** The calendar day on which the round starts. */
    readonly weekday: number
    readonly time: string
}

/** Every round of a week, in the order of the chosen days. */
export function getWeekStarts(recurrence: Recurrence): WeekStart[] {
    const chosen =
        recurrence.type === 'once'
            ? [getWeekday(recurrence.date)]
            : [...recurrence.weekdays].sort((a, b) => a - b)
    return chosen.flatMap((day) =>
        getSortedTimes(recurrence).map((time) => ({
            weekday: isNextDay(recurrence, time)
                ? (day % DAYS_IN_WEEK) + 1
                : day,
            time,
        })),
    )
}
