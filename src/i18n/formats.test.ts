import { getSiteClock } from '@wardline/domain/time/zones'
import { DAY, MINUTE } from '@wardline/domain/time/units'
import { getFormats } from './formats'

const { moment, exactMoment, exactSpan } = getFormats('en')

function inZone(timeZone: string, beside: string) {
    const clock = getSiteClock(timeZone, Date.parse(beside))
    return (at: string, format = moment) =>
        format(Date.parse(at), clock, Date.parse(beside))
}

test("a time has its date only when it is on another of the site's days", () => {
    const madrid = inZone('Europe/Madrid', '2027-01-09T21:00Z')
    expect(madrid('2027-01-09T22:59Z')).toBe('23:59')
    expect(madrid('2027-01-09T23:00Z')).toBe('Sun 10 Jan, 00:00')
    expect(madrid('2027-01-11T08:00:07Z', exactMoment)).toBe(
        'Mon 11 Jan, 09:00:07',
    )
})

test('a time has its offset in the hours on either side of a clock change', () => {
    const autumn = inZone('Europe/London', '2026-10-25T00:30Z')
    expect(autumn('2026-10-24T23:59Z')).toBe('00:59')
    expect(autumn('2026-10-25T00:45Z')).toBe('01:45 UTC+01:00')
    expect(autumn('2026-10-25T01:13Z')).toBe('01:13 UTC+00:00')
    expect(autumn('2026-10-25T02:00Z')).toBe('02:00')

    const spring = inZone('America/New_York', '2027-03-14T06:30Z')
    expect(spring('2027-03-14T06:55Z')).toBe('01:55 UTC-05:00')
    expect(spring('2027-03-14T07:10Z')).toBe('03:10 UTC-04:00')
})

test("a time weeks later names the right instant, though the record's clock missed a change", () => {
    const london = inZone('Europe/London', '2026-10-03T21:00Z')
    expect(london('2026-11-02T09:00Z')).toBe('Mon 2 Nov, 10:00 UTC+01:00')
})

test.each([
    ['Europe/London', '2026-10-25'],
    ['America/Santiago', '2027-04-04'],
    ['America/Havana', '2026-11-01'],
    ['Australia/Lord_Howe', '2027-04-03'],
])('no two moments read the same in %s around %s', (timeZone, date) => {
    const beside = Date.parse(date)
    const clock = getSiteClock(timeZone, beside)
    const readings = []
    for (let at = beside - DAY; at < beside + DAY; at += 10 * MINUTE)
        readings.push(moment(at, clock, beside))
    expect(clock.change).not.toBeNull()
    expect(new Set(readings).size).toBe(readings.length)
})

test('an exact span keeps its seconds up to an hour', () => {
    expect([12_000, 119_000, 4_800_000].map(exactSpan)).toEqual([
        '12 s',
        '1 min 59 s',
        '1 h 20 min',
    ])
})

test.each([
    ['America/New_York', 'New York', 'Nueva York'],
    ['Europe/London', 'London', 'Londres'],
    ['America/Argentina/Buenos_Aires', 'Buenos Aires', 'Buenos Aires'],
    ['The Hague', 'The Hague', 'La Haya'],
])('%s is named in each language', (name, english, spanish) => {
    expect(getFormats('en').zoneCity(name)).toBe(english)
    expect(getFormats('es').zoneCity(name)).toBe(spanish)
})
