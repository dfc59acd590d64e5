import { randomUUID } from 'node:crypto'
import { reportsApi } from '@wardline/domain/reports/api'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { HOUR } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import { walkRound } from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlerts, getRound } from '../test/patrol.ts'
import { NIGHT, test } from '../test/scenario.ts'
import {
    dailyAt,
    edit,
    listToday,
    planDaily,
    runNow,
    setPaused,
    TODAY,
} from '../test/schedule.ts'

test('a guard is told at once of an extra round to some checkpoints, beside a planned one at the same moment', async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const { plan, checkpoints } = await planDaily(firm, '01:00')
    const phone = await openLive(testServer.url, guard.token)
    const message = 'The client has seen a light on.'

    const sent = await runNow(firm, plan, {
        checkpointIds: [checkpoints[1].id],
        message,
    })

    expect(sent).toMatchObject({
        scheduledStart: NIGHT,
        windowEnd: NIGHT + HOUR,
        visits: [{ seq: 1, checkpoint: { name: 'Yard' } }],
        extra: { by: { name: 'Tomas Reid' }, message, delivered: false },
    })
    expect((await phone.next('round.updated')).round.id).toBe(sent.id)
    await phone.close()
    expect(await listToday(guard)).toHaveLength(2)
    expect((await getRound(firm, sent)).extra?.delivered).toBe(true)
    await walkRound(guard, sent)
    expect(
        await operator.call(reportsApi.summary, { query: TODAY }),
    ).toMatchObject({ rounds: { completed: 1 }, notOver: 1 })
})

test('a repeat is the same round, a colleague is told of it, and a stale choice of checkpoints is refused', async ({
    firm,
}) => {
    const { plan } = await planDaily(firm, '03:00')
    const clientId = randomUUID()

    const [first, second] = await Promise.all(
        [1, 2].map(() => runNow(firm, plan, { clientId })),
    )

    expect(second).toEqual(first)
    await expect(
        runNow({ ...firm, operator: firm.admin }, plan),
    ).rejects.toThrow('Tomas Reid has already sent')
    await edit(firm, plan, { checkpointIds: plan.checkpointIds.slice(1) })
    await expect(runNow(firm, plan)).rejects.toMatchObject({
        code: 'checkpointNotInPlan',
    })
})

test('it keeps its guard and checkpoints through an edit and a pause, and is missed if the phone stays offline', async ({
    testServer,
    firm,
}) => {
    const { plan } = await planDaily(firm, '03:00')
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const sent = await runNow(firm, plan, {
        checkpointIds: plan.checkpointIds.slice(1),
    })

    await edit(firm, plan, {
        recurrence: dailyAt('04:00'),
        assigneeIds: [luis.id],
    })
    await setPaused(firm, plan, true)
    await testServer.advance(HOUR)

    expect(await getRound(firm, sent)).toMatchObject({
        status: 'missed',
        assignees: [{ id: firm.guard.id }],
        visits: [{ checkpoint: { name: 'Yard' } }],
        extra: { delivered: false },
    })
    expect(await getAlerts(firm, 'missed_round')).toHaveLength(1)
})

test('it loses a checkpoint that is taken off the plan and then deleted', async ({
    firm,
}) => {
    const { plan } = await planDaily(firm, '05:00')
    const [gateId, yardId] = plan.checkpointIds
    const extra = await runNow(firm, plan)

    await edit(firm, plan, { checkpointIds: [gateId] })
    await firm.admin.call(checkpointsApi.remove, {
        params: { checkpointId: yardId },
    })

    expect((await getRound(firm, extra)).visits).toMatchObject([
        { checkpoint: { id: gateId } },
    ])
})
