import { alertsApi } from '@wardline/domain/alerts/api'
import { plansApi } from '@wardline/domain/plans/api'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/depot.ts'
import {
    skipVisit,
    startRound,
    verifyVisit,
} from '../../../dev/server/walking.ts'
import { alertsOf, minute, onDesk, timelineOf } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

test('a round that nobody starts is missed, with one alert however many sweep at once', async ({
    stage,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await stage.advance(HOUR - 1)
    expect(await onDesk(firm, round)).toMatchObject({ status: 'scheduled' })

    await Promise.all([stage.advance(1), stage.advance(0), stage.advance(0)])

    expect(await onDesk(firm, round)).toMatchObject({
        status: 'missed',
        progress: ['missed', 'missed', 'missed'],
    })
    expect(await alertsOf(firm)).toMatchObject([
        {
            raisedAt: minute(60),
            facts: { type: 'missed_round', assigneeNames: ['Amara Osei'] },
        },
    ])
})

test('a withdrawn round is not missed', async ({ stage, firm }) => {
    const { plan } = await planDepot(firm, { startAt: minute(30) })
    await firm.admin.call(plansApi.remove, { params: { planId: plan.id } })
    await stage.advance(2 * HOUR)
    expect(await alertsOf(firm)).toEqual([])
})

test('a window that ends with two checkpoints pending leaves the round incomplete', async ({
    stage,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await startRound(firm.guard, round)
    await verifyVisit(firm.guard, round, 1)

    await stage.advance(HOUR)

    expect(await onDesk(firm, round)).toMatchObject({
        status: 'incomplete',
        progress: ['verified', 'missed', 'missed'],
        endedAt: minute(60),
        nextDueAt: null,
    })
    expect(await alertsOf(firm, 'incomplete_round')).toMatchObject([
        {
            patroller: { name: 'Amara Osei' },
            facts: { missedCount: 2, checkpointCount: 3 },
        },
    ])
})

test('a window that ends with nothing pending completes the round, with no Submit and no alert', async ({
    stage,
    firm,
}) => {
    const { round } = await planDepot(firm, { stops: { Gate: ['nfc'] } })
    await startRound(firm.guard, round)
    await verifyVisit(firm.guard, round, 1)

    await stage.advance(HOUR)

    expect(await onDesk(firm, round)).toMatchObject({
        status: 'completed',
        syncedLateAt: null,
    })
    expect(await alertsOf(firm)).toEqual([])
})

test('a gap raises one late alert, and only a verification starts another', async ({
    stage,
    firm,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm, { plan: { windowMin: 120 } })
    const late = () => alertsOf(firm, 'late_checkpoint')
    await startRound(guard, round)
    await stage.advance(9 * MINUTE)
    expect(await late()).toEqual([])

    await stage.advance(2 * MINUTE)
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
    await stage.advance(30 * MINUTE)
    await verifyVisit(guard, round, 2)
    expect(await late()).toHaveLength(1)

    await stage.advance(11 * MINUTE)
    expect(await late()).toMatchObject([
        { facts: { checkpointName: 'Loading dock', since: minute(41) } },
        { id: alert!.id },
    ])
})

test('a backlog is judged by its capture times: only a gap that really ran over alerts', async ({
    stage,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await stage.advance(45 * MINUTE)

    await startRound(guard, round, guard.stamp(minute(0)))
    for (const [seq, at] of [
        [1, 8],
        [2, 25],
        [3, 30],
    ] as const) {
        await stage.advance(0)
        await verifyVisit(guard, round, seq, guard.stamp(minute(at)))
    }
    await stage.advance(2 * MINUTE)

    expect(await alertsOf(firm)).toMatchObject([
        { raisedAt: minute(18), facts: { checkpointName: 'Reception' } },
    ])
})

test('a late alert is told when the checkpoint turns out to have been verified in time', async ({
    stage,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await startRound(guard, round)
    await stage.advance(12 * MINUTE)

    await verifyVisit(guard, round, 1, guard.stamp(minute(7)))

    expect((await timelineOf(firm, 'late_checkpoint')).at(-1)).toMatchObject({
        kind: 'synced_late',
        text: 'in_progress',
    })
    expect(await onDesk(firm, round)).toMatchObject({
        nextDueAt: minute(17),
        syncedLateAt: null,
    })
})

test('a gap that syncs after the window has ended still raises its one alert', async ({
    stage,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await stage.advance(61 * MINUTE)

    await startRound(guard, round, guard.stamp(minute(0)))
    await verifyVisit(guard, round, 1, guard.stamp(minute(2)))
    await verifyVisit(guard, round, 2, guard.stamp(minute(55)))
    await verifyVisit(guard, round, 3, guard.stamp(minute(58)))

    expect(await alertsOf(firm, 'late_checkpoint')).toMatchObject([
        {
            raisedAt: minute(12),
            facts: { checkpointName: 'Reception', since: minute(2) },
        },
    ])
})

test('a withdrawn round that was started offline and abandoned raises incomplete_round', async ({
    stage,
    firm,
}) => {
    const { guard, admin } = firm
    const { round, plan } = await planDepot(firm, { startAt: minute(5) })
    await admin.call(plansApi.remove, { params: { planId: plan.id } })
    await stage.advance(70 * MINUTE)

    await startRound(guard, round, guard.stamp(minute(6)))

    expect(await alertsOf(firm)).toMatchObject([
        { facts: { type: 'incomplete_round' }, patroller: { id: guard.id } },
    ])
})
