import { expect, test } from 'vitest'
import { MAX_TIMES } from './schemas.ts'
import {
    generateTimes,
    getSortedTimes,
    getWeekStarts,
    suggestNightStart,
} from './times.ts'

test('even steps run across midnight and include an end that they land on', () => {
    expect(generateTimes(120, '22:00', '04:00')).toEqual([
        '22:00',
        '00:00',
        '02:00',
        '04:00',
    ])
    expect(generateTimes(180, '08:15', '14:00')).toEqual(['08:15', '11:15'])
})

test('equal ends fill the whole day once', () => {
    expect(generateTimes(480, '06:00', '06:00')).toEqual([
        '06:00',
        '14:00',
        '22:00',
    ])
    expect(generateTimes(30, '00:00', '00:00')).toHaveLength(MAX_TIMES)
})

test.each([
    [generateTimes(120, '22:00', '06:00'), '22:00'],
    [generateTimes(60, '17:00', '09:00'), '17:00'],
    [['02:00', '23:30'], '23:30'],
    [['06:00', '22:00'], '22:00'],
    [['07:00', '20:00'], undefined],
    [['09:00', '17:00'], undefined],
    [['06:00', '14:00', '22:00'], undefined],
    [['06:00', '11:00', '15:00', '23:00'], undefined],
    [generateTimes(120, '00:00', '00:00'), undefined],
    [['01:00', '03:00'], undefined],
    [['23:00'], undefined],
    [[], undefined],
])('%j is taken for a night from %s', (times, nightStart) => {
    expect(suggestNightStart(times)).toBe(nightStart)
})

test("times are listed once, in the night's order or else the day's", () => {
    const times = ['02:00', '22:00', '00:00', '22:00']

    expect(getSortedTimes({ times, nightStart: '22:00' })).toEqual([
        '22:00',
        '00:00',
        '02:00',
    ])
    expect(getSortedTimes({ times })).toEqual(['00:00', '02:00', '22:00'])
})

test("Sunday's night ends on Monday", () => {
    expect(
        getWeekStarts({
            type: 'once',
            date: '2027-01-17',
            times: ['02:00', '22:00'],
            nightStart: '22:00',
        }),
    ).toEqual([
        { weekday: 7, time: '22:00' },
        { weekday: 1, time: '02:00' },
    ])
})
