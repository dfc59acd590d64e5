import { reportsApi } from '@wardline/domain/reports/api'
import { sitesApi } from '@wardline/domain/sites/api'
import { HOUR } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import {
    fixAt,
    reportOccurrence,
    walkRound,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { press } from '../test/emergencies.ts'
import { getRound } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'
import {
    cancel,
    listRounds,
    listToday,
    planDaily,
    TODAY,
} from '../test/schedule.ts'

test("what is over keeps its day and time when its site's zone changes", async ({
    testServer,
    firm,
}) => {
    const { admin, operator, guard } = firm
    const { site, round, checkpoints } = await planDaily(
        firm,
        '01:00',
        '02:00',
        '03:00',
    )
    await walkRound(guard, round)
    await reportOccurrence(guard, round)
    await cancel(operator, (await listToday(guard))[2])
    await testServer.advance(4 * HOUR)
    await press(guard, { fix: fixAt(checkpoints[0], testServer.clock.now()) })
    const query = { ...TODAY, to: '2027-01-14T06:00', siteId: site.id }
    const readTables = () =>
        Promise.all(
            ['rounds', 'visits', 'occurrences', 'alerts', 'cancellations'].map(
                async (table) =>
                    (await operator.call(reportsApi[table], { query })).items,
            ),
        )
    const tables = await readTables()
    const summary = await operator.call(reportsApi.summary, { query })

    await admin.call(sitesApi.update, {
        params: { siteId: site.id },
        body: { ...site, timeZone: 'America/Los_Angeles' },
    })

    expect(tables.map(({ length }) => length)).not.toContain(0)
    expect(await readTables()).toEqual(tables)
    expect(await operator.call(reportsApi.summary, { query })).toEqual({
        ...summary,
        notOver: 3,
        timeZones: ['America/Los_Angeles', 'Europe/London'],
    })
    expect(
        await getRound(firm, (await listRounds(testServer)).at(-1)),
    ).toMatchObject({ clock: { timeZone: 'America/Los_Angeles' } })
    expect(
        await operator.call(reportsApi.summary, {
            query: { from: '2027-01-15T00:00', to: '2027-01-16T00:00' },
        }),
    ).toMatchObject({ timeZones: ['America/Los_Angeles'] })
})
