import { expect, test } from 'vitest'
import { toProblem } from '../api/problems.ts'
import { optionalPhoneNumber, phoneNumber } from './phoneNumber.ts'

test.each([
    [' +44 20 7946 0999 ', '+442079460999'],
    ['+44 (0)20 7946-0999', '+442079460999'],
    ['\u202a+44\u00a020\u20117946\u20110999\u202c', '+442079460999'],
    ['(020) 7946.0999', '02079460999'],
    ['(+34) 912/345/678', '+34912345678'],
    ['112', '112'],
])('%j is dialled as %s', (typed, dialled) => {
    expect(phoneNumber.parse(typed)).toBe(dialled)
})

test.each([
    '020 7946 0999 ext 12',
    '020 7946 0999 / 020 7946 0998',
    '44+20',
    'control room',
])('%j is not one number', (typed) => {
    expect(phoneNumber.safeParse(typed).error?.issues.map(toProblem)).toEqual([
        { code: 'notAPhoneNumber' },
    ])
})

test('an optional number left blank is no number', () => {
    expect(
        ['', '  ', null].map((typed) => optionalPhoneNumber.parse(typed)),
    ).toEqual([null, null, null])
})
