import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { DAY, HOUR, MINUTE } from '../time/units.ts'
import { toSiteDate } from '../time/zones.ts'
import { formatMinuteOfDay, getWeekday, getWeekStarts } from './times.ts'
import {
    getNextGenerationAt,
    getNextStart,
    getNextWindows,
    type Timetable,
    getWeekWindows,
} from './timetable.ts'

const SEEDED = { seed: 20270328, numRuns: 200 }
const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun']

const daily = fc.record({
    type: fc.constant('daily' as const),
    weekdays: fc.subarray([1, 2, 3, 4, 5, 6, 7], { minLength: 1 }),
    times: fc.uniqueArray(
        fc.nat(47).map((half) => formatMinuteOfDay(half * 30)),
        { minLength: 1, maxLength: 6 },
    ),
})
const timetableIn = (...zones: string[]) =>
    fc.record({
        recurrence: daily,
        windowMin: fc.integer({ min: 15, max: 480 }),
        timeZone: fc.constantFrom(...zones),
    })
const changing = timetableIn(
    'Europe/London',
    'America/Santiago',
    'America/Havana',
    'Australia/Lord_Howe',
)
const nearAChange = fc
    .tuple(
        fc.constantFrom(
            '2027-03-10',
            '2027-03-26',
            '2027-09-01',
            '2027-09-28',
            '2027-10-29',
        ),
        fc.nat(10 * 24 * 60),
    )
    .map(([date, minutes]) => Date.parse(date) + minutes * MINUTE)

test('with no clock change, a week has each time once on each chosen weekday', async () => {
    await fc.assert(
        fc.property(
            timetableIn(
                'Asia/Kathmandu',
                'Pacific/Kiritimati',
                'Pacific/Honolulu',
            ),
            nearAChange,
            (timetable, now) => {
                const { timeZone, recurrence } = timetable
                const readings = getWeekWindows(timetable, now)
                    .filter(
                        ({ scheduledStart }) =>
                            toSiteDate(timeZone, scheduledStart) >=
                            toSiteDate(timeZone, now),
                    )
                    .map(({ scheduledStart }) => {
                        const start = new Date(scheduledStart)
                        const weekday = start.toLocaleDateString('en-GB', {
                            timeZone,
                            weekday: 'short',
                        })
                        return `${weekday} ${start.toLocaleTimeString('en-GB', { timeZone })}`
                    })
                const wanted = recurrence.weekdays.flatMap((day) =>
                    recurrence.times.map(
                        (time) => `${WEEKDAYS[day - 1]} ${time}:00`,
                    ),
                )

                expect(readings).toHaveLength(wanted.length)
                expect(new Set(readings)).toEqual(new Set(wanted))
            },
        ),
        { ...SEEDED, numRuns: 60 },
    )
})

test('starts are distinct and in order, and a window keeps its length across a clock change', async () => {
    await fc.assert(
        fc.property(changing, nearAChange, (timetable, now) => {
            let previous = 0
            for (const { scheduledStart, windowEnd } of getWeekWindows(
                timetable,
                now,
            )) {
                expect(scheduledStart).toBeGreaterThan(previous)
                expect(windowEnd - scheduledStart).toBe(
                    timetable.windowMin * MINUTE,
                )
                previous = scheduledStart
            }
            expect(previous).toBeGreaterThan(0)
        }),
        SEEDED,
    )
})

test('generation is next due at the first moment of the next site day, and then keeps every unended round', async () => {
    await fc.assert(
        fc.property(changing, nearAChange, (timetable, now) => {
            const midnight = getNextGenerationAt(timetable, now)!
            const today = toSiteDate(timetable.timeZone, now)
            const unended = getWeekWindows(timetable, now).filter(
                ({ windowEnd }) => windowEnd > midnight,
            )

            expect(toSiteDate(timetable.timeZone, midnight - 1)).toBe(today)
            expect(Date.parse(toSiteDate(timetable.timeZone, midnight))).toBe(
                Date.parse(today) + DAY,
            )
            expect(getWeekWindows(timetable, midnight)).toEqual(
                expect.arrayContaining(unended),
            )
        }),
        SEEDED,
    )
})

test('the preview is always full, and begins with the rounds that generation makes', async () => {
    await fc.assert(
        fc.property(changing, nearAChange, (timetable, now) => {
            const generated = getWeekWindows(timetable, now)
                .filter(({ windowEnd }) => windowEnd > now)
                .slice(0, 5)
            const preview = getNextWindows(timetable, now, 5)

            expect(preview).toHaveLength(5)
            expect(preview.slice(0, generated.length)).toEqual(generated)
        }),
        SEEDED,
    )
})

test('a single date far ahead is previewed now, generated in its week, and then never again', () => {
    const start = Date.parse('2027-06-01T22:00Z')
    const once: Timetable = {
        recurrence: { type: 'once', date: '2027-06-01', times: ['22:00'] },
        windowMin: 60,
        timeZone: 'UTC',
    }

    expect(getNextStart(once, start - 90 * DAY)).toBe(start)
    expect(getWeekWindows(once, start - 7 * DAY)).toEqual([])
    expect(getNextGenerationAt(once, start - 7 * DAY)).toBe(
        start - 7 * DAY + 2 * HOUR,
    )
    expect(getWeekWindows(once, start - 6 * DAY)).toHaveLength(1)
    expect(getNextGenerationAt(once, start - 6 * DAY)).toBeNull()
    expect(getNextStart(once, start)).toBeNull()
})

test('the week grid shows the weekdays and times of the rounds that are made', async () => {
    await fc.assert(
        fc.property(daily, fc.nat(47), nearAChange, (days, half, now) => {
            const recurrence = {
                ...days,
                nightStart: formatMinuteOfDay(half * 30),
            }
            const shown = getWeekStarts(recurrence)

            const made = getNextWindows(
                { recurrence, windowMin: 480, timeZone: 'UTC' },
                now,
                shown.length,
            ).map(({ scheduledStart }) =>
                new Date(scheduledStart).toISOString(),
            )

            expect(
                new Set(
                    made.map((at) => ({
                        weekday: getWeekday(at),
                        time: at.slice(11, 16),
                    })),
                ),
            ).toEqual(new Set(shown))
        }),
        SEEDED,
    )
})
