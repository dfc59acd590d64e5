import { reportsApi } from '@wardline/domain/reports/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { DAY, HOUR, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import { startRound } from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlerts, getRound, syncOfflineRound } from '../test/patrol.ts'
import { NIGHT, test } from '../test/scenario.ts'
import {
    cancel,
    dailyAt,
    edit,
    listToday,
    planDaily,
    reassign,
    starts,
    TODAY,
} from '../test/schedule.ts'

const query = TODAY

test('a cancelled round leaves the phone, raises nothing, and is reported with who and why', async ({
    testServer,
    firm,
}) => {
    const { operator, guard } = firm
    const { round } = await planDepot(firm)
    const phone = await openLive(testServer.url, guard.token)
    const cancelled = {
        id: round.id,
        cancellation: {
            at: NIGHT,
            by: { name: 'Tomas Reid' },
            cause: 'desk',
            reason: 'Fumigation.',
        },
    }

    expect(await cancel(operator, round, ' Fumigation. ')).toMatchObject(
        cancelled,
    )

    expect((await phone.next('round.updated')).round).toMatchObject(cancelled)
    await phone.close()
    expect(await listToday(guard)).toEqual([])
    await testServer.advance(2 * HOUR)
    expect(await getAlerts(firm)).toEqual([])
    expect(await operator.call(roundsApi.board)).toMatchObject({
        rounds: [],
        cancelled: [cancelled],
    })
    expect(await operator.call(reportsApi.summary, { query })).toMatchObject({
        rounds: { missed: 0 },
        visits: { missed: 0 },
        notOver: 0,
        cancellations: 1,
    })
    expect(
        (await operator.call(reportsApi.cancellations, { query })).items,
    ).toMatchObject([cancelled])
})

test('a repeat changes nothing, and a colleague is told who came first', async ({
    firm,
}) => {
    const { round } = await planDepot(firm)
    const first = await cancel(firm.operator, round)

    expect(await cancel(firm.operator, round, 'Again.')).toEqual(first)
    await expect(cancel(firm.admin, round)).rejects.toThrow(
        'Tomas Reid has already cancelled this round.',
    )
    await expect(reassign(firm.admin, round, firm.guard)).rejects.toMatchObject(
        { code: 'roundNotReassignable' },
    )
})

test('it needs a reason, and a round that is not started, withdrawn or over', async ({
    testServer,
    firm,
}) => {
    const { operator, guard } = firm
    const { plan } = await planDaily(firm, '01:00', '01:10', '05:00')
    const [started, lapsed, dropped] = await listToday(guard)
    await expect(cancel(operator, started, '  ')).rejects.toMatchObject({
        fields: { reason: expect.any(String) },
    })
    await startRound(guard, started)
    await edit(firm, plan, { recurrence: dailyAt('01:00', '01:10') })
    // The sweep has yet to record the miss.
    testServer.clock.set(lapsed.windowEnd)

    await expect(cancel(operator, started)).rejects.toThrow(
        'Amara Osei has already started this round.',
    )
    await expect(cancel(operator, lapsed)).rejects.toMatchObject({
        code: 'roundWindowOver',
    })
    await expect(cancel(operator, dropped)).rejects.toMatchObject({
        code: 'roundWithdrawn',
    })
})

test('neither an edit nor midnight brings it back', async ({
    testServer,
    firm,
}) => {
    const { plan, round } = await planDaily(firm, '01:00')
    const cancelled = await cancel(firm.operator, round)
    await testServer.advance(20 * MINUTE)

    await edit(firm, plan, { recurrence: dailyAt('01:05') })
    await edit(firm, plan, { name: 'Renamed' })
    await testServer.advance(DAY)

    expect((await starts(testServer))[0]).toBe('01-15T01:00')
    expect(await getRound(firm, round)).toEqual(cancelled)
})

test('a guard who was offline and walked it all the same gets the credit', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await cancel(firm.operator, round)
    await testServer.advance(40 * MINUTE)

    await syncOfflineRound(firm.guard, round, 5)

    expect(await getRound(firm, round)).toMatchObject({
        status: 'completed',
        cancellation: { by: { name: 'Tomas Reid' } },
    })
    expect(
        await firm.operator.call(reportsApi.summary, { query }),
    ).toMatchObject({ rounds: { completed: 1 }, cancellations: 0 })
})
