import { PAGE_SIZE } from '@wardline/domain/api/fields'
import {
    MAX_ASSIGNEES,
    MAX_PLAN_CHECKPOINTS,
} from '@wardline/domain/plans/schemas'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Method } from '@wardline/domain/sites/schemas'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { createFirm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    startRound,
    walkRound,
    walkTo,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { minute } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

const dailyAt = (...times: string[]) => ({
    type: 'daily' as const,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    times,
})

test("today is the site's day, what is still open from last night, and the next 16 hours", async ({
    testServer,
    firm,
}) => {
    await planDepot(firm, {
        plan: {
            recurrence: dailyAt('01:00', '15:00', '23:30'),
            windowMin: 120,
        },
    })
    const listed = async () =>
        (await firm.guard.call(roundsApi.today)).rounds.map(
            ({ scheduledStart }) =>
                new Date(scheduledStart).toISOString().slice(8, 16),
        )

    expect(await listed()).toEqual([
        '13T23:30',
        '14T01:00',
        '14T15:00',
        '14T23:30',
    ])
    await testServer.advance(21 * HOUR)
    expect(await listed()).toEqual([
        '14T01:00',
        '14T15:00',
        '14T23:30',
        '15T01:00',
    ])
})

test('history pages through walked and missed rounds, newest first', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const hourly = Array.from(
        { length: 24 },
        (_, hour) => `${String(hour).padStart(2, '0')}:00`,
    )
    const { round } = await planDepot(firm, {
        plan: { recurrence: dailyAt(...hourly), windowMin: 30 },
    })
    await walkRound(guard, round)
    await testServer.advance(32 * HOUR)

    const first = await guard.call(roundsApi.history, { query: {} })
    const second = await guard.call(roundsApi.history, {
        query: { cursor: first.next! },
    })

    expect(first.items).toHaveLength(PAGE_SIZE)
    expect(first.items[0]).toMatchObject({
        status: 'missed',
        scheduledStart: minute(31 * 60),
    })
    expect(second).toMatchObject({
        items: [
            { scheduledStart: minute(60) },
            { id: round.id, status: 'completed' },
        ],
        next: null,
    })
    await expect(
        guard.call(roundsApi.history, { query: { cursor: 'yesterday' } }),
    ).rejects.toMatchObject({ code: 'staleCursor' })
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    expect((await luis.call(roundsApi.history, { query: {} })).items).toEqual(
        [],
    )
})

test("the board holds its own organisation's rounds: in progress, due next and just ended", async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const [ended, walking, due] = [
        await planDepot(firm),
        await planDepot(firm),
        await planDepot(firm, { startAt: minute(900) }),
    ]
    await walkRound(guard, ended.round)
    await startRound(guard, walking.round)
    await walkTo(guard, walking.round, 2)

    const board = await operator.call(roundsApi.board)
    expect(board.rounds.map(({ id }) => id)).toEqual([
        walking.round.id,
        due.round.id,
        ended.round.id,
    ])
    expect(board.positions).toMatchObject([
        {
            roundId: walking.round.id,
            userId: guard.id,
            lat: walking.checkpoints[1]!.lat,
        },
    ])
    const rival = await createFirm(testServer, 'Rival Guarding')
    expect(await rival.operator.call(roundsApi.board)).toEqual({
        rounds: [],
        cancelled: [],
        positions: [],
    })

    await testServer.advance(14 * HOUR)
    expect(await operator.call(roundsApi.board)).toMatchObject({
        rounds: [{ id: due.round.id }],
        positions: [],
    })
})

test('the desk gives a scheduled round to another patroller, and both phones are told', async ({
    testServer,
    firm,
}) => {
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const { round } = await planDepot(firm)
    const phones = [
        await openLive(testServer.url, firm.guard.token),
        await openLive(testServer.url, luis.token),
    ]
    const giveTo = ({ id }: { id: string }) =>
        firm.operator.call(roundsApi.reassign, {
            params: { roundId: round.id },
            body: { assigneeIds: [id] },
        })

    await expect(giveTo(firm.admin)).rejects.toMatchObject({ status: 409 })
    expect((await giveTo(luis)).assignees).toEqual([
        { id: luis.id, name: 'Luis Ferro' },
    ])
    for (const phone of phones) await phone.next('rounds.changed')
    expect((await luis.call(roundsApi.today)).rounds).toMatchObject([
        { id: round.id },
    ])

    await testServer.advance(MINUTE)
    await startRound(luis, round)
    await expect(giveTo(firm.guard)).rejects.toMatchObject({
        code: 'roundNotReassignable',
    })
})

test('a change to the largest possible round reaches the desk and its patrollers whole', async ({
    testServer,
    firm,
}) => {
    const name = '警'.repeat(80)
    const guards = await Promise.all(
        Array.from({ length: MAX_ASSIGNEES }, () =>
            firm.addUser('patroller', name),
        ),
    )
    const checkpoints = Object.fromEntries(
        Array.from(
            { length: MAX_PLAN_CHECKPOINTS },
            (_, index): [string, Method[]] => [`Door ${index}`, ['geo']],
        ),
    )
    const { round } = await planDepot(firm, {
        checkpoints,
        guard: guards[0],
        site: { name },
        plan: { name, assigneeIds: guards.map(({ id }) => id) },
    })
    const sockets = [
        await openLive(testServer.url, firm.operator.token),
        await openLive(testServer.url, guards.at(-1)!.token),
    ]

    const started = await startRound(guards[0]!, round)

    expect(started.assignees).toHaveLength(MAX_ASSIGNEES)
    for (const socket of sockets)
        expect(started).toMatchObject(
            (await socket.next('round.updated')).round,
        )
})
