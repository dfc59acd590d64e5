import { plansApi } from '@wardline/domain/plans/api'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import { DAY, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { walkRound } from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlerts, getRound } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'
import {
    dailyAt,
    edit,
    listToday,
    planDaily,
    runNow,
} from '../test/schedule.ts'

function removeCheckpoint({ admin }, { id }) {
    return admin.call(checkpointsApi.remove, { params: { checkpointId: id } })
}

test.for([{ recurrence: dailyAt('05:00') }, { windowMin: 15 }])(
    'a due round that keeps its window through %j takes the new guard and route',
    async (change, { testServer, firm }) => {
        const { plan, round, checkpoints } = await planDaily(firm, '01:00')
        const luis = await firm.addUser('patroller', 'Luis Ferro')
        await testServer.advance(20 * MINUTE)

        await edit(firm, plan, {
            ...change,
            name: 'Renamed',
            assigneeIds: [luis.id],
        })
        await removeCheckpoint(firm, checkpoints[0])

        expect(await listToday(firm.guard)).toEqual([])
        const [due] = await listToday(luis)
        expect(due).toMatchObject({
            id: round.id,
            name: 'Renamed',
            windowEnd: round.windowEnd,
            visits: [{ checkpoint: { name: 'Yard' } }],
        })
        await walkRound(luis, due)
        expect((await getRound(firm, round)).status).toBe('completed')
    },
)

const deletions = {
    plan_deleted: ({ admin }, { plan }) =>
        admin.call(plansApi.remove, { params: { planId: plan.id } }),
    site_deleted: ({ admin }, { site }) =>
        admin.call(sitesApi.remove, { params: { siteId: site.id } }),
    no_checkpoints: (firm, { checkpoints }) =>
        Promise.all(checkpoints.map((one) => removeCheckpoint(firm, one))),
}

test.for(Object.keys(deletions))(
    'a due round and an extra one are cancelled as %s, and not missed',
    async (cause, { testServer, firm }) => {
        const depot = await planDaily(firm, '01:00', '03:00')
        const extra = await runNow(firm, depot.plan)
        await testServer.advance(58 * MINUTE)

        await deletions[cause](firm, depot)
        await testServer.advance(DAY)

        for (const round of [depot.round, extra])
            expect((await getRound(firm, round)).cancellation).toMatchObject({
                cause,
                by: { name: 'Helen Marsh' },
            })
        expect(await getAlerts(firm)).toEqual([])
    },
)
