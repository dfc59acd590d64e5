import { expect, test } from 'vitest'
import { parseClockTime } from './clockTime.ts'

test.each([
    ['22:00', '22:00'],
    [' 2200 ', '22:00'],
    ['930', '09:30'],
    ['7', '07:00'],
    ['22.30', '22:30'],
    ['22 30', '22:30'],
    ['22h30', '22:30'],
    ['22 h', '22:00'],
    ['0600 hrs', '06:00'],
    ['22:00:00', '22:00'],
    ['10 pm', '22:00'],
    ['10:15 P.M.', '22:15'],
    ['9 a. m.', '09:00'],
    ['12am', '00:00'],
    ['12:30 pm', '12:30'],
    ['24:00', '00:00'],
    ['Midnight', '00:00'],
])('%j is %s', (text, value) => {
    expect(parseClockTime(text)).toEqual({ value })
})

test.each([
    '25:00',
    '24:30',
    '22:60',
    '13 am',
    '0 pm',
    '22000',
    'pm',
    'late',
    '-1',
    '22:00:30',
])('%j is not a time', (text) => {
    expect(parseClockTime(text)).toEqual({ problem: 'notATime' })
})

test('a single digit of minutes could be 05, 50 or half past', () => {
    expect(parseClockTime('22.5')).toEqual({ problem: 'timeMinutesAmbiguous' })
})
