import { alertsApi } from '@wardline/domain/alerts/api'
import { plansApi } from '@wardline/domain/plans/api'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import {
    skipVisit,
    startRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlerts, minute, getRound, getTimeline } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

test('a round that nobody starts is missed, with one alert however many sweep at once', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await testServer.advance(HOUR - 1)
    expect(await getRound(firm, round)).toMatchObject({ status: 'scheduled' })

    await Promise.all([
        testServer.advance(1),
        testServer.advance(0),
        testServer.advance(0),
    ])

    expect(await getRound(firm, round)).toMatchObject({
        status: 'missed',
        progress: ['missed', 'missed', 'missed'],
    })
    expect(await getAlerts(firm)).toMatchObject([
        {
            raisedAt: minute(60),
            facts: { type: 'missed_round', assigneeNames: ['Amara Osei'] },
        },
    ])
})

test('a withdrawn round is not missed', async ({ testServer, firm }) => {
    const { plan } = await planDepot(firm, { startAt: minute(30) })
    await firm.admin.call(plansApi.remove, { params: { planId: plan.id } })
    await testServer.advance(2 * HOUR)
    expect(await getAlerts(firm)).toEqual([])
})

test('a window that ends with two checkpoints pending leaves the round incomplete', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await startRound(firm.guard, round)
    await verifyVisit(firm.guard, round, 1)

    await testServer.advance(HOUR)

    expect(await getRound(firm, round)).toMatchObject({
        status: 'incomplete',
        progress: ['verified', 'missed', 'missed'],
        endedAt: minute(60),
        nextDueAt: null,
    })
    expect(await getAlerts(firm, 'incomplete_round')).toMatchObject([
        {
            patroller: { name: 'Amara Osei' },
            facts: { missedCount: 2, checkpointCount: 3 },
        },
    ])
})

test('a window that ends with nothing pending completes the round, with no Submit and no alert', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm, { checkpoints: { Gate: ['nfc'] } })
    await startRound(firm.guard, round)
    await verifyVisit(firm.guard, round, 1)

    await testServer.advance(HOUR)

    expect(await getRound(firm, round)).toMatchObject({
        status: 'completed',
        syncedLateAt: null,
    })
    expect(await getAlerts(firm)).toEqual([])
})

test('a gap raises one late alert, and only a verification starts another', async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm, { plan: { windowMin: 120 } })
    const late = () => getAlerts(firm, 'late_checkpoint')
    await startRound(guard, round)
    await testServer.advance(9 * MINUTE)
    expect(await late()).toEqual([])

    await testServer.advance(2 * MINUTE)
    const [alert] = await late()
    expect(alert).toMatchObject({
        raisedAt: minute(10),
        facts: { checkpointName: 'Main gate', since: minute(0) },
    })
    await operator.call(alertsApi.resolve, {
        params: { alertId: alert!.id },
        body: { note: 'Rang her', presses: 0 },
    })
    await skipVisit(guard, round, 1)
    await testServer.advance(30 * MINUTE)
    await verifyVisit(guard, round, 2)
    expect(await late()).toHaveLength(1)

    await testServer.advance(11 * MINUTE)
    expect(await late()).toMatchObject([
        { facts: { checkpointName: 'Loading dock', since: minute(41) } },
        { id: alert!.id },
    ])
})

test('a backlog is checked by its capture times: only a gap that really ran over alerts', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await testServer.advance(45 * MINUTE)

    await startRound(guard, round, guard.newWrite(minute(0)))
    for (const [seq, at] of [
        [1, 8],
        [2, 25],
        [3, 30],
    ] as const) {
        await testServer.advance(0)
        await verifyVisit(guard, round, seq, guard.newWrite(minute(at)))
    }
    await testServer.advance(2 * MINUTE)

    expect(await getAlerts(firm)).toMatchObject([
        { raisedAt: minute(18), facts: { checkpointName: 'Reception' } },
    ])
})

test('a late alert resolves itself when the checkpoint turns out to have been verified in time', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await startRound(guard, round)
    await testServer.advance(12 * MINUTE)

    await verifyVisit(guard, round, 1, guard.newWrite(minute(7)))

    expect(
        (await getTimeline(firm, 'late_checkpoint')).slice(-2),
    ).toMatchObject([
        { kind: 'synced_late', text: 'in_progress' },
        { kind: 'resolved', by: null },
    ])
    expect(await getRound(firm, round)).toMatchObject({
        nextDueAt: minute(17),
        syncedLateAt: null,
    })
})

test('a gap that syncs after the window has ended still raises its one alert', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await testServer.advance(61 * MINUTE)

    await startRound(guard, round, guard.newWrite(minute(0)))
    await verifyVisit(guard, round, 1, guard.newWrite(minute(2)))
    await verifyVisit(guard, round, 2, guard.newWrite(minute(55)))
    await verifyVisit(guard, round, 3, guard.newWrite(minute(58)))

    expect(await getAlerts(firm, 'late_checkpoint')).toMatchObject([
        {
            raisedAt: minute(12),
            facts: { checkpointName: 'Reception', since: minute(2) },
        },
    ])
})

test('a withdrawn round that was started offline and abandoned raises incomplete_round', async ({
    testServer,
    firm,
}) => {
    const { guard, admin } = firm
    const { round, plan } = await planDepot(firm, { startAt: minute(5) })
    await admin.call(plansApi.remove, { params: { planId: plan.id } })
    await testServer.advance(70 * MINUTE)

    await startRound(guard, round, guard.newWrite(minute(6)))
    await testServer.advance(MINUTE)

    expect(await getAlerts(firm)).toMatchObject([
        { facts: { type: 'incomplete_round' }, patroller: { id: guard.id } },
    ])
})
