import { expect, test } from 'vitest'
import { toProblem } from '../api/problems.ts'
import { optionalPhoneNumber, phoneNumber } from './phoneNumber.ts'

test.each([
    [' +44 20 7946 0999 ', '+442079460999'],
    ['+44 (0)20 7946-0999', '+442079460999'],
    ['\u202a+44\u00a020\u20117946\u20110999\u202c', '+442079460999'],
    ['(020) 7946.0999', '02079460999'],
    ['(+34) 912/345/678', '+34912345678'],
    ['0044 (0)20 7946 0999', '+442079460999'],
    ['(0)20 7946 0999', '02079460999'],
    ['112', '112'],
    ['000', '000'],
])('%j is dialled as %s', (typed, dialled) => {
    expect(phoneNumber.parse(typed)).toBe(dialled)
})

test.each([
    ['999 / 112', 'twoPhoneNumbers'],
    ['020 7946 0999/0998', 'twoPhoneNumbers'],
    ['020 7946 0999 / 020 7946 0998', 'twoPhoneNumbers'],
    ['020 7946 0999 ext 12', 'notAPhoneNumber'],
    ['44+20', 'notAPhoneNumber'],
    ['control room', 'notAPhoneNumber'],
])('%j is not one number', (typed, code) => {
    expect(phoneNumber.safeParse(typed).error?.issues.map(toProblem)).toEqual([
        { code },
    ])
})

test('an optional number left blank is no number', () => {
    expect(
        ['', '  ', null].map((typed) => optionalPhoneNumber.parse(typed)),
    ).toEqual([null, null, null])
})
