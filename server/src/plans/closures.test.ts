import { plansApi } from '@wardline/domain/plans/api'
import { closuresApi } from '@wardline/domain/plans/closures'
import { DAY } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { startRound } from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlerts, getRound } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'
import {
    dailyAt,
    edit,
    listToday,
    planDaily,
    setPaused,
    starts,
} from '../test/schedule.ts'

function close({ admin }, site, from, to) {
    return admin.call(closuresApi.add, {
        params: { siteId: site.id },
        body: { from: `2027-${from}`, to: `2027-${to}` },
    })
}

function planNights(firm) {
    return planDepot(firm, {
        checkpoints: { Yard: ['geo'] },
        plan: {
            recurrence: { ...dailyAt('23:00', '01:00'), nightStart: '23:00' },
        },
    })
}

test('a paused plan misses nothing, stays paused through an edit, and picks up when it is resumed', async ({
    testServer,
    firm,
}) => {
    const { plan, round } = await planDaily(firm, '01:00', '03:00')

    await setPaused(firm, plan, true)
    await setPaused(firm, plan, true)
    await edit(firm, plan, { name: 'Renamed' })
    await testServer.advance(2 * DAY)

    expect(await starts(testServer)).toEqual([])
    expect(await getAlerts(firm)).toEqual([])
    expect((await getRound(firm, round)).cancellation).toMatchObject({
        by: { name: 'Helen Marsh' },
        cause: 'plan_paused',
    })
    expect((await firm.admin.call(plansApi.list)).plans).toMatchObject([
        { paused: true, nextStart: null },
    ])

    await setPaused(firm, plan, false)
    await testServer.advance(DAY)
    expect(await starts(testServer)).toHaveLength(16)
})

test('a closure takes whole nights by their evenings, and removing it brings them back', async ({
    testServer,
    firm,
}) => {
    const { site } = await planNights(firm)
    const before = await starts(testServer)

    const closure = await close(firm, site, '01-15', '01-16')

    expect(await close(firm, site, '01-15', '01-16')).toEqual(closure)
    expect((await starts(testServer)).slice(0, 4)).toEqual([
        '01-14T01:00',
        '01-14T23:00',
        '01-15T01:00',
        '01-17T23:00',
    ])
    await firm.admin.call(closuresApi.remove, {
        params: { siteId: site.id, closureId: closure.id },
    })
    expect(await starts(testServer)).toEqual(before)
})

test("closing the present night cancels its open round, and holds for rounds made later and for the plan's next start", async ({
    testServer,
    firm,
}) => {
    const { site, plan, round } = await planNights(firm)
    const reopens = Date.parse('2027-03-01T23:00Z')

    await close(firm, site, '01-13', '02-28')
    await testServer.advance(10 * DAY)

    expect(await starts(testServer)).toEqual([])
    expect((await getRound(firm, round)).cancellation?.cause).toBe(
        'site_closed',
    )
    expect((await firm.admin.call(plansApi.list)).plans).toMatchObject([
        { nextStart: reopens },
    ])
    const { rounds } = await firm.admin.call(plansApi.preview, { body: plan })
    expect(rounds[0]?.scheduledStart).toBe(reopens)
})

test('the open round comes back when its pause or closure is undone', async ({
    firm,
}) => {
    const { site, plan, round } = await planDaily(firm, '01:00')
    const restored = [{ id: round.id, withdrawnAt: null, cancellation: null }]

    await setPaused(firm, plan, true)
    await setPaused(firm, plan, false)
    expect(await listToday(firm.guard)).toMatchObject(restored)

    const closure = await close(firm, site, '01-14', '01-14')
    await setPaused(firm, plan, true)
    await setPaused(firm, plan, false)
    expect(await listToday(firm.guard)).toEqual([])

    await firm.admin.call(closuresApi.remove, {
        params: { siteId: site.id, closureId: closure.id },
    })
    expect(await listToday(firm.guard)).toMatchObject(restored)
})

test('a closure leaves a started round and other sites alone, and must be in order and not past', async ({
    testServer,
    firm,
}) => {
    const { site, round } = await planDaily(firm, '01:00')
    await planDaily(firm, '03:00')
    await startRound(firm.guard, round)

    await close(firm, site, '01-14', '01-31')

    expect(await starts(testServer)).toHaveLength(1 + 7)
    await expect(close(firm, site, '02-02', '02-01')).rejects.toMatchObject({
        fields: { to: 'The last day cannot be before the first.' },
    })
    await expect(close(firm, site, '01-01', '01-12')).rejects.toMatchObject({
        code: 'periodPassed',
    })
})
