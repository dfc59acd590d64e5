import { PHONE_TIME_HEADER } from '@wardline/domain/api/endpoint'
import { plansApi } from '@wardline/domain/plans/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { createCaller } from '../../../dev/server/fixtures/caller.ts'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import {
    startRound,
    submitRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import {
    getAlerts,
    getRound,
    getTimeline,
    minute,
    syncOfflineRound,
} from '../test/patrol.ts'
import { test } from '../test/scenario.ts'
import { countLiveRounds, listAttempts } from './readOperations.ts'

test('Start is refused outside the window', async ({ testServer, firm }) => {
    const { round } = await planDepot(firm, { startAt: minute(16) })
    await expect(startRound(firm.guard, round)).rejects.toMatchObject({
        status: 409,
        code: 'roundNotOpenYet',
    })
    await testServer.advance(76 * MINUTE)
    await expect(startRound(firm.guard, round)).rejects.toMatchObject({
        status: 409,
        code: 'roundWindowOver',
    })
})

test('a guard has one round in progress, even when two Starts race', async ({
    testServer,
    firm,
}) => {
    const rounds = [
        (await planDepot(firm)).round,
        (await planDepot(firm)).round,
    ]
    const results = await Promise.allSettled(
        rounds.map((round) => startRound(firm.guard, round)),
    )
    expect(results.filter(({ status }) => status === 'rejected')).toMatchObject(
        [{ reason: { code: 'anotherRoundInProgress' } }],
    )
    const orgId = firm.organisation.id
    expect(await countLiveRounds(testServer.db, { orgId })).toBe(1)
    expect(
        await countLiveRounds(testServer.db, { orgId, userId: firm.admin.id }),
    ).toBe(0)
})

test('evidence sent while its Start was refused counts once the Start is retried', async ({
    firm,
}) => {
    const { guard } = firm
    const { round: first } = await planDepot(firm, {
        checkpoints: { Gate: ['nfc'] },
    })
    const { round: second } = await planDepot(firm)
    const start = guard.newWrite()
    await startRound(guard, first)
    await expect(startRound(guard, second, start)).rejects.toThrow(
        'Finish “Night perimeter”',
    )
    expect(await verifyVisit(guard, second, 1)).toEqual(second)

    await verifyVisit(guard, first, 1)
    await submitRound(guard, first)

    expect((await startRound(guard, second, start)).progress).toEqual([
        'verified',
        'pending',
        'pending',
    ])
})

test.for([true, false])(
    'a round walked offline and synced after its window is completed, synced late (swept first: %s)',
    async (swept, { testServer, firm }) => {
        const { round } = await planDepot(firm)
        testServer.clock.set(minute(80))
        if (swept) await testServer.advance(0)

        await syncOfflineRound(firm.guard, round, 10)

        const record = await getRound(firm, round)
        expect(record).toMatchObject({
            status: 'completed',
            startedAt: minute(10),
            endedAt: minute(30),
            syncedLateAt: minute(80),
        })
        expect(record.visits[0]!.attempt).toMatchObject({
            at: minute(15),
            receivedAt: minute(80),
        })
        expect(await getAlerts(firm)).toMatchObject([
            { status: 'resolved', facts: { type: 'missed_round' } },
        ])
        expect((await getTimeline(firm, 'missed_round')).at(-1)).toMatchObject({
            kind: 'synced_late',
            text: 'completed',
            at: minute(80),
        })
    },
)

test('evidence captured after the window is kept, and moves nothing', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await testServer.advance(80 * MINUTE)

    expect(await syncOfflineRound(guard, round, 48)).toMatchObject({
        status: 'incomplete',
        progress: ['verified', 'verified', 'missed'],
    })
    expect((await listAttempts(testServer.db, round.id)).at(-1)).toMatchObject({
        outcome: 'failed',
        shortfalls: ['outside_window'],
    })
})

test('a phone whose clock is three hours slow is checked by corrected times', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await testServer.advance(80 * MINUTE)
    const call = createCaller(testServer.url, firm.guard.token, {
        [PHONE_TIME_HEADER]: String(minute(80) - 3 * HOUR),
    })
    const slow = { ...firm.guard, call }

    await startRound(slow, round, slow.newWrite(minute(10) - 3 * HOUR))
    const { startedAt, visits } = await verifyVisit(slow, round, 2, {
        capture: { at: minute(15) - 3 * HOUR, unverified: true },
    })

    expect(startedAt).toBe(minute(10))
    expect(visits[1]!.attempt).toMatchObject({
        at: minute(15),
        position: { at: minute(15) },
        timeUnverified: true,
    })
})

test.for([
    { wrongBy: -10, from: 6 },
    { wrongBy: 40, from: 50 },
])(
    'a walk counts though the clock, wrong by $wrongBy minutes, was put right before it synced',
    async ({ wrongBy, from }, { testServer, firm }) => {
        const { guard } = firm
        const { round } = await planDepot(firm, { startAt: minute(20) })
        const captured = (after: number) => ({
            capture: {
                at: minute(from + after + wrongBy),
                reckonedAt: minute(from + after),
                unverified: false,
            },
        })
        await testServer.advance(100 * MINUTE)

        await startRound(guard, round, captured(0))
        await verifyVisit(guard, round, 3, captured(2))
        await verifyVisit(guard, round, 1, captured(9))
        await verifyVisit(guard, round, 2, captured(16))

        expect(await submitRound(guard, round, captured(17))).toMatchObject({
            status: 'completed',
            startedAt: minute(from),
            endedAt: minute(from + 17),
            visits: [9, 16, 2].map((after) => ({
                attempt: { at: minute(from + after), timeUnverified: true },
            })),
        })
    },
)

test('setting the clock back into the window starts nothing', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await testServer.advance(80 * MINUTE)
    const call = createCaller(testServer.url, firm.guard.token, {
        [PHONE_TIME_HEADER]: String(minute(10)),
    })
    const capture = { at: minute(10), reckonedAt: minute(10), unverified: true }

    await expect(
        startRound({ ...firm.guard, call }, round, { capture }),
    ).rejects.toMatchObject({ code: 'roundWindowOver' })
})

test('a phone four seconds slow can start and verify a second after the round opens', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm, { startAt: minute(15) })
    await testServer.advance(SECOND)
    const reading = minute(0) - 3 * SECOND

    await startRound(guard, round, guard.newWrite(reading))

    expect(
        await verifyVisit(guard, round, 1, guard.newWrite(reading)),
    ).toMatchObject({
        startedAt: minute(0),
        progress: ['verified', 'pending', 'pending'],
    })
})

test('a backlog of three rounds syncs cleanly, though the first was never submitted', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const planAt = async (start: number) =>
        (await planDepot(firm, { startAt: minute(start) })).round
    const [first, second, third] = [
        await planAt(0),
        await planAt(70),
        await planAt(100),
    ]
    await startRound(guard, first)
    testServer.clock.set(minute(105))

    await syncOfflineRound(guard, second, 70)
    await startRound(guard, third, guard.newWrite(minute(101)))
    await testServer.advance(0)

    const { rounds } = await guard.call(roundsApi.today)
    expect(rounds.map(({ status }) => status)).toEqual([
        'incomplete',
        'completed',
        'in_progress',
    ])
})

test('a round is checked against the checkpoints and window issued to the phone, though it was missed under newer ones', async ({
    testServer,
    firm,
}) => {
    const { guard, admin } = firm
    const { round, plan, checkpoints } = await planDepot(firm, {
        startAt: minute(20),
    })
    await admin.call(plansApi.update, {
        params: { planId: plan.id },
        body: {
            ...plan,
            windowMin: 15,
            checkpointIds: plan.checkpointIds.toSpliced(1, 1),
        },
    })
    await testServer.advance(70 * MINUTE)
    expect(await getRound(firm, round)).toMatchObject({
        status: 'missed',
        progress: ['missed', 'missed'],
    })

    await syncOfflineRound(guard, round, 45)

    const record = await getRound(firm, round)
    expect(record).toMatchObject({
        status: 'completed',
        windowEnd: minute(80),
        syncedLateAt: minute(70),
    })
    expect(record.visits.map(({ checkpoint }) => checkpoint)).toEqual(
        checkpoints,
    )
})

test('a cached round that was meanwhile withdrawn or reassigned is recorded for the guard who walked it', async ({
    testServer,
    firm,
}) => {
    const { guard, admin, operator } = firm
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const withdrawn = await planDepot(firm, { startAt: minute(20) })
    const reassigned = await planDepot(firm, { startAt: minute(60) })
    await admin.call(plansApi.remove, { params: { planId: withdrawn.plan.id } })
    await operator.call(roundsApi.reassign, {
        params: { roundId: reassigned.round.id },
        body: { assigneeIds: [luis.id] },
    })
    expect(await guard.call(roundsApi.today)).toEqual({ rounds: [] })
    await testServer.advance(100 * MINUTE)

    await syncOfflineRound(guard, withdrawn.round, 20)
    await syncOfflineRound(guard, reassigned.round, 60)

    const walked = { status: 'completed', patroller: { name: 'Amara Osei' } }
    expect(
        (await guard.call(roundsApi.history, { query: {} })).items,
    ).toMatchObject([
        { ...walked, id: reassigned.round.id, syncedLateAt: null },
        { ...walked, id: withdrawn.round.id, syncedLateAt: minute(100) },
    ])
})
