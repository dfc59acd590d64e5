import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatMinuteOfDay } from '../plans/times.ts'
import { toWallTime } from './siteClock.ts'
import { DAY, HOUR, MINUTE } from './units.ts'
import {
    addDays,
    getSiteClock,
    toSiteDate,
    siteTimeToInstant,
} from './zones.ts'

const SEEDED = { seed: 20271031, numRuns: 500 }
// Clock changes at 01:00, at 02:00 and at midnight, of half an hour and of two, and on both sides of the date line.
const CHANGES = [
    ['Europe/London', '2027-03-28'],
    ['Europe/London', '2027-10-31'],
    ['America/New_York', '2027-03-14'],
    ['America/New_York', '2027-11-07'],
    ['America/Santiago', '2027-04-04'],
    ['America/Santiago', '2027-09-05'],
    ['Australia/Lord_Howe', '2027-04-04'],
    ['Australia/Lord_Howe', '2027-10-03'],
    ['Antarctica/Troll', '2027-03-28'],
    ['Pacific/Chatham', '2027-09-26'],
    ['Pacific/Kiritimati', '2027-01-01'],
    ['Pacific/Pago_Pago', '2027-01-01'],
] as const

/** What Intl itself says that the wall clock reads: `YYYY-MM-DD HH:mm`. */
function reading(timeZone: string, at: number) {
    return new Date(at).toLocaleString('sv-SE', { timeZone }).slice(0, 16)
}

test.each([
    ['2027-10-30', '22:00', '2027-10-30T21:00Z'],
    ['2027-10-31', '22:00', '2027-10-31T22:00Z'],
    ['2027-10-31', '01:30', '2027-10-31T00:30Z'],
    ['2027-03-28', '01:30', '2027-03-28T01:30Z'],
])('in London, %s %s is %s', (date, time, moment) => {
    expect(siteTimeToInstant('Europe/London', date, time)).toBe(
        Date.parse(moment),
    )
})

test('a reading that the clock really shows means its earliest instant', async () => {
    await fc.assert(
        fc.property(
            fc.constantFrom(...CHANGES),
            fc.integer({ min: -60, max: 60 }),
            ([zone, date], quarters) => {
                const at = Date.parse(date) + quarters * 15 * MINUTE
                const shown = reading(zone, at)
                const instants = [2 * HOUR, HOUR, 30 * MINUTE, 0]
                    .map((back) => at - back)
                    .filter((moment) => reading(zone, moment) === shown)

                expect(
                    siteTimeToInstant(
                        zone,
                        shown.slice(0, 10),
                        shown.slice(11),
                    ),
                ).toBe(instants[0])
            },
        ),
        SEEDED,
    )
})

test.each([
    ['Europe/London', '2027-03-28', 60, 60],
    ['America/Santiago', '2027-09-05', 0, 60],
    ['Australia/Lord_Howe', '2027-10-03', 120, 30],
    ['Antarctica/Troll', '2027-03-28', 60, 120],
])(
    'each minute that %s skips on %s moves forward by the change',
    (zone, date, from, skipped) => {
        for (let minute = from; minute < from + skipped; minute += 1)
            expect(
                reading(
                    zone,
                    siteTimeToInstant(zone, date, formatMinuteOfDay(minute)),
                ),
            ).toBe(`${date} ${formatMinuteOfDay(minute + skipped)}`)
    },
)

test('the site date and the clock sent to phones agree with Intl for a week on each side', async () => {
    const week = fc
        .integer({ min: -7 * 24 * 4, max: 7 * 24 * 4 })
        .map((quarters) => quarters * 15 * MINUTE)
    await fc.assert(
        fc.property(
            fc.constantFrom(...CHANGES),
            week,
            week,
            ([zone, date], toRecord, toMoment) => {
                const record = Date.parse(date) + toRecord
                const at = record + toMoment
                const onPhone = toWallTime(
                    at,
                    getSiteClock(zone, record),
                ).toISOString()

                expect(onPhone.slice(0, 16).replace('T', ' ')).toBe(
                    reading(zone, at),
                )
                expect(toSiteDate(zone, at)).toBe(onPhone.slice(0, 10))
            },
        ),
        SEEDED,
    )
})

test('a clock change is found to the millisecond', () => {
    const change = Date.parse('2027-10-31T01:00Z')

    expect(getSiteClock('Europe/London', change - 3 * DAY)).toEqual({
        timeZone: 'Europe/London',
        offsetMin: 60,
        change: { at: change, offsetMin: 0 },
    })
})

test('days are counted across a leap day and a new year', () => {
    expect(addDays('2028-02-28', 2)).toBe('2028-03-01')
    expect(addDays('2027-01-01', -1)).toBe('2026-12-31')
})
