import { z } from 'zod'
import { withProblem } from '../api/problems.ts'
import { DAY, MINUTE } from '../time/units.ts'
import type { Night } from './night.ts'

export const MAX_RANGE_DAYS = 366
const MAX_GRID_DAYS = 3

/** `YYYY-MM-DDTHH:mm` on a site's wall clock. */
const wallTime = z.iso
    .datetime({ local: true, precision: -1 })
    .regex(/^2[01].{14}$/)

/** A wall-clock time as a number, for calendar arithmetic. It has no time zone, so it is not an instant. */
export function parseWallTime(text: string): number {
    return Date.parse(`${text}Z`)
}

/** From its start up to, but not including, its end. Each site reads both on its own clock. */
export const range = z
    .object({ from: wallTime, to: wallTime })
    .refine(({ from, to }) => from < to, {
        path: ['to'],
        ...withProblem('rangeReversed'),
    })
    .refine(
        ({ from, to }) =>
            parseWallTime(to) - parseWallTime(from) <= MAX_RANGE_DAYS * DAY,
        {
            path: ['to'],
            ...withProblem('rangeTooLong', { days: MAX_RANGE_DAYS }),
        },
    )
export type Range = z.infer<typeof range>

export const PRESETS = ['today', 'lastNight', 'week', 'month'] as const
export type Preset = (typeof PRESETS)[number]

function formatWallTime(reading: number): string {
    return new Date(reading).toISOString().slice(0, 16)
}

export function createRange(from: number, to: number): Range {
    return { from: formatWallTime(from), to: formatWallTime(to) }
}

export function getMonthRange(wall: Date, later = 0): Range {
    const [year, month] = [wall.getUTCFullYear(), wall.getUTCMonth() + later]
    return createRange(Date.UTC(year, month), Date.UTC(year, month + 1))
}

/** People name a range by its last minute, as in "until 06:00" or "until 31 December, 23:59". */
export function getLastMinute({ to }: Range): string {
    return formatWallTime(parseWallTime(to) - MINUTE)
}

export function createInclusiveRange(from: string, lastMinute: string): Range {
    return { from, to: formatWallTime(parseWallTime(lastMinute) + MINUTE) }
}

/** The night that ends on the day of this wall-clock time. */
export function getNightRange(morning: number, { first, last }: Night): Range {
    const onDayOf = (reading: number, time: string): string =>
        formatWallTime(reading).slice(0, 11) + time
    return createInclusiveRange(
        onDayOf(morning - DAY, first),
        onDayOf(morning, last),
    )
}

/** `wall` is the site's clock now, as `toWallTime` gives it. Last night is the one that ends this morning. */
export function getPresetRange(
    preset: Preset,
    wall: Date,
    night: Night,
): Range {
    const midnight = Math.floor(wall.getTime() / DAY) * DAY
    switch (preset) {
        case 'today':
            return createRange(midnight, midnight + DAY)
        case 'lastNight':
            return getNightRange(midnight, night)
        case 'week':
            return createRange(midnight - 6 * DAY, midnight + DAY)
        case 'month':
            return getMonthRange(wall)
    }
}

export function isSameRange(one: Range, other: Range): boolean {
    return one.from === other.from && one.to === other.to
}

export function isWholeMonth(span: Range): boolean {
    return isSameRange(span, getMonthRange(new Date(parseWallTime(span.from))))
}

export function isNight(span: Range, night: Night): boolean {
    return isSameRange(span, getNightRange(parseWallTime(span.to), night))
}

/** Whether a site's report gives the time of each verification. A longer one is summarised by day. */
export function fitsGrid({ from, to }: Range): boolean {
    return parseWallTime(to) - parseWallTime(from) <= MAX_GRID_DAYS * DAY
}

/** The range before or after this one: a month for a month, and otherwise by whole days, so a night stays a night. */
export function shiftRange(span: Range, steps: number): Range {
    const [from, to] = [parseWallTime(span.from), parseWallTime(span.to)]
    if (isWholeMonth(span)) return getMonthRange(new Date(from), steps)
    const shift = steps * Math.ceil((to - from) / DAY) * DAY
    return createRange(from + shift, to + shift)
}

/** The range cut at each midnight. */
export function splitIntoDays(span: Range): Range[] {
    const [from, to] = [parseWallTime(span.from), parseWallTime(span.to)]
    const first = Math.floor(from / DAY)
    return Array.from({ length: Math.ceil(to / DAY) - first }, (_, day) =>
        createRange(
            Math.max(from, (first + day) * DAY),
            Math.min(to, (first + day + 1) * DAY),
        ),
    )
}
