import { z } from 'zod'
import { withProblem } from '../api/problems.ts'
import { DAY, HOUR } from '../time/units.ts'

export const MAX_RANGE_DAYS = 366
const NIGHT = { from: 18 * HOUR, until: 6 * HOUR }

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

export function createRange(from: number, to: number): Range {
    return {
        from: new Date(from).toISOString().slice(0, 16),
        to: new Date(to).toISOString().slice(0, 16),
    }
}

function getMonthRange(wall: Date, later = 0): Range {
    const [year, month] = [wall.getUTCFullYear(), wall.getUTCMonth() + later]
    return createRange(Date.UTC(year, month), Date.UTC(year, month + 1))
}

/** `wall` is the site's clock now, as `toWallTime` gives it. Last night is the one that ends this morning. */
export function getPresetRange(preset: Preset, wall: Date): Range {
    const midnight = Math.floor(wall.getTime() / DAY) * DAY
    switch (preset) {
        case 'today':
            return createRange(midnight, midnight + DAY)
        case 'lastNight':
            return createRange(
                midnight - DAY + NIGHT.from,
                midnight + NIGHT.until,
            )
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
