import * as fc from 'fast-check'
import { expect, test } from 'vitest'
import { formatPhoneNumber } from './numberingPlans.ts'

test.each([
    ['+447700900456', '112', null, '+44 7700 900456'],
    ['02079460999', '+442079460111', 'US', '020 7946 0999'],
    ['912345678', '112', 'ES', '912 34 56 78'],
    ['2025550143', '911', 'US', '(202) 555-0143'],
    ['02079460999', '112', '419', '020 794 609 99'],
    ['999', '+442079460111', 'GB', '999'],
])(
    '%s, in a firm that dials %s from %s, reads %s',
    (number, emergencyNumber, region, grouped) => {
        expect(formatPhoneNumber(number, { emergencyNumber, region })).toBe(
            grouped,
        )
    },
)

test('grouping never changes what is dialled', async () => {
    await fc.assert(
        fc.property(
            fc.stringMatching(/^(\+|\+44|\+440|0)?\d{2,12}$/),
            fc.constantFrom('GB', 'US', 'ES', 'AR', 'MX', 'DE', null),
            (number, region) => {
                const grouped = formatPhoneNumber(number, {
                    emergencyNumber: '112',
                    region,
                })
                expect(grouped.replace(/[^+\d]/g, '')).toBe(number)
            },
        ),
        { seed: 1, numRuns: 1000 },
    )
})
