import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { toProblem } from '../api/problems.ts'
import { MINUTE } from '../time/units.ts'
import {
    splitIntoDays,
    getPresetRange,
    range,
    createRange,
    shiftRange,
} from './range.ts'
import { getNight } from './night.ts'
import { getCompletionPercent } from './percentages.ts'

const wall = new Date('2027-03-01T07:30:00Z')

test.for([
    ['today', '2027-03-01T00:00', '2027-03-02T00:00'],
    ['lastNight', '2027-02-28T18:00', '2027-03-01T06:01'],
    ['week', '2027-02-23T00:00', '2027-03-02T00:00'],
    ['month', '2027-03-01T00:00', '2027-04-01T00:00'],
] as const)('%s runs from %s to %s', ([preset, from, to]) => {
    expect(getPresetRange(preset, wall, getNight([]))).toEqual({ from, to })
})

test('the range before a month is a month, and the one before a night is a night', () => {
    expect(shiftRange(getPresetRange('month', wall, getNight([])), -1)).toEqual(
        {
            from: '2027-02-01T00:00',
            to: '2027-03-01T00:00',
        },
    )
    expect(
        shiftRange(getPresetRange('lastNight', wall, getNight([])), -1),
    ).toEqual({
        from: '2027-02-27T18:00',
        to: '2027-02-28T06:01',
    })
})

test.for([
    ['2027-03-02T00:00', '2027-03-01T00:00', 'rangeReversed'],
    ['2027-03-01T00:00', '2027-03-01T00:00', 'rangeReversed'],
    ['2026-01-01T00:00', '2027-03-01T00:00', 'rangeTooLong'],
    ['2027-02-30T00:00', '2027-03-05T00:00', 'notUnderstood'],
    ['2027-02-01T00:00Z', '2027-03-05T00:00', 'notUnderstood'],
])('%s to %s is refused as %s', ([from, to, code]) => {
    expect(toProblem(range.safeParse({ from, to }).error.issues[0]).code).toBe(
        code,
    )
})

test("a range's days cover it exactly, each within one date", async () => {
    await fc.assert(
        fc.property(
            fc.nat(600_000),
            fc.integer({ min: 1, max: 60_000 }),
            (start, length) => {
                const whole = createRange(
                    wall.getTime() + start * MINUTE,
                    wall.getTime() + (start + length) * MINUTE,
                )
                const days = splitIntoDays(whole)

                expect([whole.from, ...days.map(({ to }) => to)]).toEqual([
                    ...days.map(({ from }) => from),
                    whole.to,
                ])
                expect(
                    new Set(days.map(({ from }) => from.slice(0, 10))).size,
                ).toBe(days.length)
                expect(days.filter(({ from, to }) => from >= to)).toEqual([])
            },
        ),
        { seed: 6 },
    )
})

test.for([
    [0, 0, null],
    [1, 1, 50],
    [999, 1, 99],
    [1, 999, 1],
    [7, 0, 100],
])(
    '%i completed and %i missed is a completion of %s',
    ([completed, missed, percent]) => {
        expect(
            getCompletionPercent({
                rounds: { completed, missed, incomplete: 0 },
            }),
        ).toBe(percent)
    },
)

test.for([
    [['22:00', '02:00', '06:00'], '18:00', '06:00'],
    [['19:00', '01:00', '07:00'], '18:00', '07:00'],
    [['17:30', '23:00', '05:00'], '17:30', '06:00'],
    [['08:00', '14:00'], '18:00', '06:00'],
    [['02:00', '06:00', '10:00', '14:00', '18:00', '22:00'], '18:00', '06:00'],
])(
    'with rounds at %j, the night runs from %s to %s',
    ([times, first, last]) => {
        expect(getNight([{ times }])).toEqual({ first, last })
    },
)
