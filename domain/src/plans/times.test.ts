import { expect, test } from 'vitest'
import { MAX_TIMES } from './schemas.ts'
import { sortInShiftOrder, generateTimes, getSortedTimes } from './times.ts'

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
    [
        ['02:00', '22:00', '00:00', '22:00'],
        ['22:00', '00:00', '02:00'],
    ],
    [
        ['17:00', '09:00'],
        ['09:00', '17:00'],
    ],
    [
        ['18:00', '06:00'],
        ['06:00', '18:00'],
    ],
    [[], []],
])('%j reads as the shift %j', (times, shift) => {
    expect(sortInShiftOrder(times)).toEqual(shift)
})

test('a plan that skips a day shows its times in calendar order', () => {
    const times = ['22:00', '02:00']

    expect(
        getSortedTimes({
            type: 'daily',
            weekdays: [1, 2, 3, 4, 5, 6, 7],
            times,
        }),
    ).toEqual(times)
    expect(getSortedTimes({ type: 'daily', weekdays: [5], times })).toEqual([
        '02:00',
        '22:00',
    ])
})
