import { generateTimes } from '@wardline/domain/plans/times'
import { DAY, HOUR } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { test } from '../test/scenario.ts'
import { starts } from '../test/schedule.ts'

const night = {
    times: generateTimes(120, '22:00', '06:00'),
    nightStart: '22:00',
}

test('Monday to Friday, 22:00 to 06:00, is five nights that end on Saturday at 06:00', async ({
    testServer,
    firm,
}) => {
    // To Monday 18 January at 06:00, when a round on Monday morning would still be open.
    await testServer.advance(4 * DAY + 5 * HOUR)

    await planDepot(firm, {
        plan: {
            recurrence: { type: 'daily', weekdays: [1, 2, 3, 4, 5], ...night },
        },
    })

    const made = await starts(testServer)
    expect(made).toHaveLength(25)
    expect([made[0], made.at(-1)]).toEqual(['01-18T22:00', '01-23T06:00'])
})

test("a night that is planned after its midnight, under its evening's date, gets the rounds that are left", async ({
    testServer,
    firm,
}) => {
    await planDepot(firm, {
        plan: { recurrence: { type: 'once', date: '2027-01-13', ...night } },
    })

    expect(await starts(testServer)).toEqual([
        '01-14T02:00',
        '01-14T04:00',
        '01-14T06:00',
    ])
})
