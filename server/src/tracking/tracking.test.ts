import { randomUUID } from 'node:crypto'
import { organisationApi } from '@wardline/domain/accounts/organisationApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { roundsApi } from '@wardline/domain/rounds/api'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { createCaller } from '../../../dev/server/fixtures/caller.ts'
import { HARBOUR_DEPOT, planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    fixAt,
    sendTrack,
    startRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import type { TestServer } from '../../../testing/testServer.ts'
import { getAlerts, getRound, minute } from '../test/patrol.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { createBatchRecorder } from './batchOperations.ts'
import { createPositionPublisher } from './positionOperations.ts'

const step = (count: number) =>
    fixAt(
        offsetPoint(HARBOUR_DEPOT, count * 20, 90),
        NIGHT + count * 15 * SECOND,
    )
/** 400 m in five minutes. */
const WALK = Array.from({ length: 21 }, (_, count) => step(count))

const storedPoints = ({ db }: TestServer) =>
    db.selectFrom('track_points').selectAll().execute()

async function startPatrol(firm: Firm) {
    return startRound(firm.guard, (await planDepot(firm)).round)
}

test('points are stored raw and once, and a spike is in neither the path nor the distance', async ({
    testServer,
    firm,
}) => {
    const round = await startPatrol(firm)
    const params = { roundId: round.id }
    const spike = {
        ...step(9.5),
        ...offsetPoint(step(9.5), 550, 0),
        accuracyM: 20,
    }
    const body = { clientId: randomUUID(), points: [...WALK, spike] }
    const send = () => firm.guard.call(trackingApi.record, { params, body })
    testServer.clock.set(minute(5))

    await Promise.all([send(), send(), send()])
    await send()

    expect(await storedPoints(testServer)).toHaveLength(22)
    const { path } = await firm.operator.call(trackingApi.read, { params })
    expect(WALK).toMatchObject(path)
    expect((await getRound(firm, round)).distanceM).toBe(400)
})

test('an old or mocked point is stored, and the live marker stays', async ({
    testServer,
    firm,
}) => {
    const round = await startPatrol(firm)
    const desk = await openLive(testServer.url, firm.operator.token)
    testServer.clock.set(minute(4))

    await sendTrack(firm.guard, round, [step(12), step(11)])
    await sendTrack(firm.guard, round, [step(3), { ...step(13), mocked: true }])

    const { mocked, ...newest } = step(12)
    const positions = [{ ...newest, roundId: round.id, userId: firm.guard.id }]
    expect(await storedPoints(testServer)).toHaveLength(4)
    expect((await desk.next('position.updated')).positions).toEqual(positions)
    expect((await firm.operator.call(roundsApi.board)).positions).toEqual(
        positions,
    )
})

test('points that arrive after the window count towards the distance, and those captured after it are dropped', async ({
    testServer,
    firm,
}) => {
    const round = await startPatrol(firm)
    await testServer.advance(80 * MINUTE)

    await sendTrack(firm.guard, round, [
        ...WALK,
        { ...step(21), at: minute(61) },
    ])
    await testServer.advance(SECOND)

    expect(await storedPoints(testServer)).toHaveLength(21)
    expect(await getRound(firm, round)).toMatchObject({
        status: 'incomplete',
        distanceM: 400,
        syncedLateAt: null,
    })
})

test('requests that share a group are each authorised or refused on their own', async ({
    testServer,
    firm,
}) => {
    const round = await startPatrol(firm)
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const stranger = { ...luis, call: createCaller(testServer.url, 'unknown') }

    const results = await Promise.allSettled(
        [stranger, firm.operator, firm.guard, luis].map((sender) =>
            sendTrack(sender, round, [step(0)]),
        ),
    )

    expect(results).toMatchObject([
        { reason: { status: 401 } },
        { reason: { status: 403 } },
        { status: 'fulfilled' },
        { reason: { status: 404 } },
    ])
    expect(await storedPoints(testServer)).toMatchObject([
        { user_id: firm.guard.id },
    ])
})

test('batches that come together share a commit, and one that the database rejects fails alone', async ({
    testServer,
    firm,
}) => {
    const round = await startPatrol(firm)
    const recorder = createBatchRecorder(testServer.server.app.context)
    const record = (lat: number) =>
        recorder.record({
            clientId: randomUUID(),
            roundId: round.id,
            userId: firm.guard.id,
            points: [{ ...step(0), lat }],
        })
    await sql`alter table track_points add check (lat <> 13)`.execute(
        testServer.db,
    )

    await Promise.all([1, 2, 3].map(record))
    const commits =
        await sql`select distinct xmin::text from track_points`.execute(
            testServer.db,
        )
    const results = await Promise.allSettled([12, 13, 14].map(record))
    await recorder.close()

    expect(commits.rows).toHaveLength(1)
    expect(results.map(({ status }) => status)).toEqual([
        'fulfilled',
        'rejected',
        'fulfilled',
    ])
    expect(await storedPoints(testServer)).toHaveLength(5)
})

test('positions go out merged for each guard, in frames that fit a NOTIFY', async ({
    testServer,
    firm,
}) => {
    const desk = await openLive(testServer.url, firm.operator.token)
    const publisher = createPositionPublisher(testServer.server.app.context)
    const longest = 0.000_001_234_567_890_123_456_7
    const guards = Array.from({ length: 100 }, () => ({
        roundId: randomUUID(),
        userId: randomUUID(),
    }))

    for (const at of [minute(1), minute(2)]) {
        for (const guard of guards)
            publisher.add(firm.organisation.id, {
                ...guard,
                lat: -longest,
                lng: -longest,
                accuracyM: longest,
                at,
            })
    }

    const received = []
    while (received.length < guards.length) {
        const frame = await desk.next('position.updated')
        expect(JSON.stringify(frame).length).toBeLessThan(7800)
        received.push(...frame.positions)
    }
    expect(received).toMatchObject(
        guards.map((guard) => ({ ...guard, at: minute(2) })),
    )
})

test('five silent minutes raise lost contact, which resolves itself at any request from the phone', async ({
    testServer,
    firm,
}) => {
    const round = await startPatrol(firm)
    const lost = () => getAlerts(firm, 'lost_contact')
    await testServer.advance(4 * MINUTE)
    await sendTrack(firm.guard, round, [step(16)])
    await testServer.advance(4 * MINUTE)
    expect(await lost()).toEqual([])

    await testServer.advance(MINUTE)
    await testServer.advance(10 * MINUTE)
    expect(await lost()).toMatchObject([
        {
            status: 'open',
            facts: { lastContactAt: minute(4) },
            position: { lng: step(16).lng },
        },
    ])
    await sendTrack(firm.guard, round, [])
    expect(await lost()).toMatchObject([
        { status: 'resolved', resolved: { by: null } },
    ])

    await testServer.advance(5 * MINUTE)
    expect(await lost()).toMatchObject([
        { status: 'open' },
        { status: 'resolved' },
    ])
    await verifyVisit(firm.guard, round, 1)
    expect(await lost()).toMatchObject([
        { status: 'resolved' },
        { status: 'resolved' },
    ])
})

test("lost contact follows the organisation's setting, and outlives the round until the phone makes contact", async ({
    testServer,
    firm,
}) => {
    const round = await startPatrol(firm)
    await firm.admin.call(organisationApi.change, {
        body: { ...firm.organisation, lostContactMin: 20 },
    })
    await testServer.advance(19 * MINUTE)
    expect(await getAlerts(firm, 'lost_contact')).toEqual([])

    await testServer.advance(MINUTE)
    await testServer.advance(HOUR)
    expect(await getAlerts(firm, 'lost_contact')).toMatchObject([
        { status: 'open', raisedAt: minute(20) },
    ])

    await sendTrack(firm.guard, round, WALK)
    expect(await getAlerts(firm, 'lost_contact')).toMatchObject([
        { status: 'resolved' },
    ])
})
