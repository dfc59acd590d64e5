import { plansApi } from '@wardline/domain/plans/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { checkpointsApi, sitesApi } from '@wardline/domain/sites/api'
import { DAY, HOUR, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { createFirm, signInAs } from '../../../dev/server/fixtures/firm.ts'
import {
    startRound,
    walkRound,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { runVendorCommand } from '../../../testing/vendorCommand.ts'
import { getInbox, getTimelineKinds, press } from '../test/emergencies.ts'
import { getRound as read } from '../test/patrol.ts'
import { NIGHT, test } from '../test/scenario.ts'
import {
    dailyAt,
    edit,
    listRounds,
    planDaily,
    starts,
} from '../test/schedule.ts'
import { generateDueRounds } from './generationOperations.ts'

test('saving makes seven days of rounds, with the open one and without the ended one', async ({
    testServer,
    firm,
}) => {
    await planDaily(firm, '00:00', '00:30')

    const made = await starts(testServer)
    expect(made).toHaveLength(13)
    expect([made[0], made.at(-1)]).toEqual(['01-14T00:30', '01-20T00:30'])
})

test("last night's round is made while its window is open, and only chosen weekdays count", async ({
    testServer,
    firm,
}) => {
    await planDepot(firm, {
        checkpoints: { Yard: ['geo'] },
        plan: {
            recurrence: { type: 'daily', weekdays: [3, 7], times: ['23:00'] },
            windowMin: 180,
        },
    })

    expect(await starts(testServer)).toEqual([
        '01-13T23:00',
        '01-17T23:00',
        '01-20T23:00',
    ])
})

test("the site's midnight adds a day, once, however many servers sweep", async ({
    testServer,
    firm,
}) => {
    await planDepot(firm, {
        site: { timeZone: 'America/New_York' },
        checkpoints: { Yard: ['geo'] },
        plan: { recurrence: dailyAt('22:00') },
    })
    await testServer.advance(4 * HOUR - 1)
    const before = await listRounds(testServer)
    expect(before).toHaveLength(7)

    const sweeps = [1, 2, 3].map(() =>
        generateDueRounds(testServer.server.app.context, NIGHT + 4 * HOUR, []),
    )

    expect((await Promise.all(sweeps)).filter(Boolean)).toHaveLength(1)
    expect(await listRounds(testServer)).toEqual([
        ...before,
        expect.objectContaining({ start: '01-21T03:00' }),
    ])
})

test('a server that starts after ten days catches up, and makes no round that is already over', async ({
    testServer,
    firm,
}) => {
    await planDaily(firm, '01:00')

    await testServer.advance(10 * DAY + 2 * HOUR)

    expect((await starts(testServer)).slice(6)).toEqual(
        [20, 25, 26, 27, 28, 29, 30].map((day) => `01-${day}T01:00`),
    )
})

test('when the clocks go back in London, 22:00 moves with them and 01:30 runs once', async ({
    testServer,
}) => {
    testServer.clock.set(Date.parse('2027-10-30T12:00Z'))
    await planDaily(await createFirm(testServer), '01:30', '22:00')

    expect((await starts(testServer)).slice(0, 4)).toEqual([
        '10-30T21:00',
        '10-31T00:30',
        '10-31T22:00',
        '11-01T01:30',
    ])
})

test('when they go forward, a skipped time moves forward, and is one round with a time that it lands on', async ({
    testServer,
}) => {
    testServer.clock.set(Date.parse('2027-03-27T22:00Z'))
    await planDaily(await createFirm(testServer), '01:15', '01:30', '02:30')

    expect((await starts(testServer)).slice(0, 3)).toEqual([
        '03-28T01:15',
        '03-28T01:30',
        '03-29T00:15',
    ])
})

test('an edit moves waiting rounds under their ids, and leaves started and past ones alone', async ({
    testServer,
    firm,
}) => {
    const { plan, round } = await planDaily(
        firm,
        '01:00',
        '01:10',
        '02:30',
        '05:00',
    )
    await walkRound(firm.guard, round)
    await testServer.advance(90 * MINUTE)
    const { rounds } = await firm.guard.call(roundsApi.today)
    await startRound(
        firm.guard,
        rounds.find(
            ({ scheduledStart }) => scheduledStart === testServer.clock.now(),
        )!,
    )
    const before = await listRounds(testServer)

    await edit(firm, plan, {
        name: 'Reversed',
        windowMin: 240,
        checkpointIds: plan.checkpointIds.toReversed(),
    })

    const after = await listRounds(testServer)
    expect(before.slice(0, 4).map(({ status }) => status)).toEqual([
        'completed',
        'missed',
        'in_progress',
        'scheduled',
    ])
    expect(after.slice(0, 3)).toEqual(before.slice(0, 3))
    expect(after.map(({ id }) => id)).toEqual(before.map(({ id }) => id))
    expect(await read(firm, after[2]!)).toMatchObject({
        name: 'Night perimeter',
    })
    expect(await read(firm, after[3]!)).toMatchObject({
        name: 'Reversed',
        windowEnd: NIGHT + 8 * HOUR,
        visits: [
            { checkpoint: { name: 'Yard' } },
            { checkpoint: { name: 'Gate' } },
        ],
    })
})

test('a time that is taken out and put back is the same round again', async ({
    firm,
}) => {
    const { plan, round } = await planDaily(firm, '03:00')

    await edit(firm, plan, { recurrence: dailyAt('04:00') })
    expect((await firm.guard.call(roundsApi.today)).rounds).toMatchObject([
        { scheduledStart: NIGHT + 3 * HOUR },
    ])

    await edit(firm, plan, {})
    expect((await firm.guard.call(roundsApi.today)).rounds).toMatchObject([
        { id: round.id, version: round.version + 2 },
    ])
})

test('an open round that nobody has started follows an edit, unless that would end it on the spot', async ({
    testServer,
    firm,
}) => {
    const { plan, round } = await planDaily(firm, '01:00')
    await testServer.advance(30 * MINUTE)

    await edit(firm, plan, { windowMin: 45 })
    await edit(firm, plan, { windowMin: 20 })
    await testServer.advance(MINUTE)

    expect((await firm.guard.call(roundsApi.today)).rounds).toMatchObject([
        { id: round.id, status: 'scheduled', windowEnd: NIGHT + 45 * MINUTE },
    ])
})

test('a new time in the past does not ask again for a round that was walked, but the present minute does', async ({
    testServer,
    firm,
}) => {
    const { plan, round } = await planDaily(firm, '01:00')
    await walkRound(firm.guard, round)
    await testServer.advance(55.5 * MINUTE)

    await edit(firm, plan, { recurrence: dailyAt('01:05', '01:55') })

    expect((await starts(testServer)).slice(0, 3)).toEqual([
        '01-14T01:00',
        '01-14T01:55',
        '01-15T01:05',
    ])
})

test('a round whose start has passed is still missed when its plan is retimed at the last minute', async ({
    testServer,
    firm,
}) => {
    const { plan, round } = await planDaily(firm, '01:00', '02:00')
    await testServer.advance(58 * MINUTE)

    await edit(firm, plan, { recurrence: dailyAt('00:30', '02:00') })
    await testServer.advance(2 * MINUTE)

    expect(await getInbox(firm)).toMatchObject([
        { round: { id: round.id }, facts: { type: 'missed_round' } },
    ])
})

test('such a round gives way to a new one that is open', async ({
    testServer,
    firm,
}) => {
    const { plan } = await planDaily(firm, '01:00')
    await testServer.advance(20 * MINUTE)

    await edit(firm, plan, { recurrence: dailyAt('01:30') })

    expect((await starts(testServer))[0]).toBe('01-14T01:30')
})

test('an edit cannot undo a miss that the sweep has yet to record', async ({
    testServer,
    firm,
}) => {
    const { plan, round } = await planDaily(firm, '01:00')
    testServer.clock.set(round.windowEnd)

    await edit(firm, plan, { windowMin: 120 })
    await firm.admin.call(plansApi.remove, { params: { planId: plan.id } })
    await testServer.advance(0)

    expect(await read(firm, round)).toMatchObject({
        status: 'missed',
        windowEnd: round.windowEnd,
    })
})

test("the desk's reassignment of one round outlives a plan edit", async ({
    testServer,
    firm,
}) => {
    const { plan, round } = await planDaily(firm, '03:00')
    const cover = await firm.addUser('patroller', 'Luis Ferro')
    const successor = await firm.addUser('patroller', 'Mina Park')
    await firm.operator.call(roundsApi.reassign, {
        params: { roundId: round.id },
        body: { assigneeIds: [cover.id] },
    })

    await edit(firm, plan, { name: 'Renamed', assigneeIds: [successor.id] })

    expect(await read(firm, round)).toMatchObject({
        name: 'Renamed',
        assignees: [{ id: cover.id }],
    })
    expect((await listRounds(testServer))[1]?.assignee_ids).toEqual([
        successor.id,
    ])
})

test('deleting a plan keeps its started round, withdraws the rest and makes no more', async ({
    testServer,
    firm,
}) => {
    const { plan, round } = await planDaily(firm, '01:00', '03:00')
    await startRound(firm.guard, round)

    await firm.admin.call(plansApi.remove, { params: { planId: plan.id } })
    await testServer.advance(2 * DAY)

    expect(await listRounds(testServer)).toMatchObject([{ id: round.id }])
    expect(await firm.admin.call(plansApi.list)).toEqual({ plans: [] })
})

test('a new time zone re-plans the waiting rounds, and moves the midnight of generation', async ({
    testServer,
    firm,
}) => {
    const { site, round } = await planDaily(firm, '01:00')
    await startRound(firm.guard, round)

    await firm.admin.call(sitesApi.update, {
        params: { siteId: site.id },
        body: { ...site, timeZone: 'Europe/Madrid' },
    })
    await testServer.advance(22 * HOUR)

    expect(await starts(testServer)).toEqual([
        '01-14T01:00',
        ...[15, 16, 17, 18, 19, 20, 21].map((day) => `01-${day}T00:00`),
    ])
})

test("a checkpoint's revision and deletion reach waiting rounds, and not the one under way", async ({
    testServer,
    firm,
}) => {
    const { round, checkpoints } = await planDaily(firm, '01:00')
    const [gate, yard] = [checkpoints[0]!, checkpoints[1]!]
    await startRound(firm.guard, round)

    await firm.admin.call(checkpointsApi.revise, {
        params: { checkpointId: yard.id },
        body: { ...yard, name: 'Back yard', radiusM: 80 },
    })
    await firm.admin.call(checkpointsApi.remove, {
        params: { checkpointId: gate.id },
    })

    expect(
        (await read(firm, round)).visits.map(({ checkpoint }) => checkpoint),
    ).toEqual([gate, yard])
    expect(
        (await read(firm, (await listRounds(testServer))[1]!)).visits,
    ).toMatchObject([
        { seq: 1, checkpoint: { id: yard.id, name: 'Back yard', radiusM: 80 } },
    ])
})

test('a plan that loses its last checkpoint makes no rounds until it is given another', async ({
    testServer,
    firm,
}) => {
    const { site, plan, checkpoints } = await planDaily(firm, '03:00')
    await Promise.all(
        checkpoints.map(({ id }) =>
            firm.admin.call(checkpointsApi.remove, {
                params: { checkpointId: id },
            }),
        ),
    )
    await testServer.advance(DAY)
    expect(await starts(testServer)).toEqual([])
    expect((await firm.admin.call(plansApi.list)).plans).toMatchObject([
        { checkpointIds: [], nextStart: null },
    ])

    const { id } = await firm.admin.call(checkpointsApi.create, {
        params: { siteId: site.id },
        body: checkpoints[0]!,
    })
    await edit(firm, plan, { checkpointIds: [id] })

    expect(await starts(testServer)).toHaveLength(7)
})

test('a suspended organisation misses no rounds and is not notified, and picks up when it is resumed', async ({
    testServer,
    firm,
}) => {
    const { name } = firm.organisation
    await planDaily(firm, '00:30', '03:00')
    const emergency = await press(firm.guard)
    await runVendorCommand(testServer, 'suspend', name, '--yes')
    await testServer.advance(4 * HOUR)
    expect(await starts(testServer)).toEqual([])
    expect(testServer.mailbox.mails).toEqual([])

    await runVendorCommand(testServer, 'resume', name)
    await testServer.advance(MINUTE)

    const resumed = {
        ...firm,
        operator: await signInAs(testServer, firm.operator),
    }
    expect(await starts(testServer)).toHaveLength(12)
    expect(await getInbox(resumed)).toMatchObject([{ id: emergency.id }])
    expect((await getTimelineKinds(resumed, emergency)).slice(2)).toEqual([
        'signed_out',
        'renotified',
        'mailed',
    ])
})
