import { usersApi } from '@wardline/domain/accounts/usersApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { plansApi } from '@wardline/domain/plans/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { deskApi } from '@wardline/domain/rounds/deskApi'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import {
    fixAt,
    getCheckpoint,
    reportOccurrence,
    sendTrack,
    skipVisit,
    startRound,
    submitRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { edit, sendMessage } from '../test/messages.ts'
import { getRound, minute, syncOfflineRound } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

async function planForTwo(firm) {
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const depot = await planDepot(firm, {
        plan: { assigneeIds: [firm.guard.id, luis.id] },
    })
    return { ...depot, luis, amara: firm.guard }
}

const getAuthors = ({ visits }) => visits.map(({ attempt }) => attempt?.by.name)

/** So many legs of 20 m, beginning at that minute. */
function walkFrom(round, from: number, legs: number) {
    return Array.from({ length: legs + 1 }, (_, leg) =>
        fixAt(
            offsetPoint(getCheckpoint(round, 1), 20 * leg, 90),
            minute(from) + leg * 15 * SECOND,
        ),
    )
}

test.for([30, 90])(
    'a round walked offline counts though a colleague started it, when it syncs at minute %i',
    async (syncedAt, { testServer, firm }) => {
        const { round, amara, luis } = await planForTwo(firm)
        await testServer.advance(22 * MINUTE)
        await startRound(luis, round)
        await testServer.advance((syncedAt - 22) * MINUTE)

        const reply = await syncOfflineRound(amara, round, 1)

        expect(reply).toMatchObject({
            status: 'completed',
            startedAt: minute(1),
            endedAt: minute(21),
            patroller: { id: luis.id },
            coPatrollers: [{ id: amara.id }],
        })
        expect(getAuthors(reply)).toEqual([amara.name, amara.name, amara.name])
        expect(await getRound(firm, round)).toEqual(reply)
        for (const guard of [amara, luis])
            expect(
                (await guard.call(roundsApi.history, { query: {} })).items,
            ).toMatchObject([{ id: round.id }])
    },
)

test("evidence and a track from after a colleague's Submit count, also from a guard who was taken off the round", async ({
    testServer,
    firm,
}) => {
    const { round, amara, luis } = await planForTwo(firm)
    const params = { roundId: round.id }
    await firm.operator.call(roundsApi.reassign, {
        params,
        body: { assigneeIds: [luis.id] },
    })
    await startRound(luis, round)
    await testServer.advance(3 * MINUTE)
    await sendTrack(luis, round, walkFrom(round, 0, 5))
    await verifyVisit(luis, round, 1)
    await skipVisit(luis, round, 2)
    await verifyVisit(luis, round, 3)
    await submitRound(luis, round)
    await testServer.advance(27 * MINUTE)

    await syncOfflineRound(amara, round, 5)
    await sendTrack(amara, round, walkFrom(round, 5, 10))
    await testServer.advance(0)

    const record = await firm.admin.call(reportsApi.record, { params })
    expect(getAuthors(record.round)).toEqual([luis.name, amara.name, luis.name])
    expect(record).toMatchObject({
        round: { distanceM: 300, syncedLateAt: minute(30) },
        path: { length: 6 },
        otherPaths: [{ userId: amara.id, path: { length: 11 } }],
    })
    expect(await amara.call(trackingApi.read, { params })).toEqual({
        path: record.otherPaths[0].path,
        otherPaths: [{ userId: luis.id, path: record.path }],
    })
    expect((await amara.call(roundsApi.today)).rounds).toEqual([record.round])
    expect(
        await firm.operator.call(deskApi.patrollers, { params }),
    ).toMatchObject({ patrollers: [{ id: amara.id }, { id: luis.id }] })
})

test('the guard who started first walks on offline after a colleague has submitted', async ({
    testServer,
    firm,
}) => {
    const { round, amara, luis } = await planForTwo(firm)
    await startRound(luis, round)
    await startRound(amara, round)
    for (const seq of [1, 2, 3]) await skipVisit(amara, round, seq)
    await submitRound(amara, round)
    await testServer.advance(10 * MINUTE)

    await sendTrack(luis, round, walkFrom(round, 1, 5))
    await verifyVisit(luis, round, 2)

    expect(await submitRound(luis, round)).toMatchObject({
        progress: ['skipped', 'verified', 'skipped'],
        distanceM: 100,
    })
})

test("a guard who joins from an older itinerary is judged by it, and goes on with the round's", async ({
    firm,
}) => {
    const { plan, amara, luis } = await planForTwo(firm)
    const issue = async (guard, checkpointIds) => {
        await firm.admin.call(plansApi.update, {
            params: { planId: plan.id },
            body: { ...plan, checkpointIds },
        })
        return (await guard.call(roundsApi.today)).rounds[0]
    }
    const hers = await issue(amara, plan.checkpointIds.slice(0, 2))
    const his = await issue(luis, plan.checkpointIds.slice(1))
    await startRound(luis, his)

    await startRound(amara, hers)
    await verifyVisit(amara, hers, 1)
    await verifyVisit(amara, hers, 2)
    await expect(submitRound(amara, hers)).rejects.toMatchObject({
        code: 'checkpointsPending',
    })
    await verifyVisit(amara, his, 2)

    expect(await submitRound(amara, his)).toMatchObject({
        status: 'completed',
        progress: ['verified', 'verified'],
    })
})

test('the reply says why evidence failed, and says the same when it is sent again', async ({
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm, {
        checkpoints: { Gate: ['photo'] },
    })
    await startRound(guard, round)
    const failing = { ...guard.newWrite(), photoId: null }
    for (let sent = 0; sent < 2; sent++)
        expect(await verifyVisit(guard, round, 1, failing)).toMatchObject({
            shortfalls: ['no_photo'],
        })

    const write = guard.newWrite()
    const first = await verifyVisit(guard, round, 1, write)
    const { photoId } = first.visits[0].attempt
    expect(first).not.toHaveProperty('shortfalls')
    expect(await verifyVisit(guard, round, 1, { ...write, photoId })).toEqual(
        first,
    )
})

test("edits from before a colleague's Submit count, and later ones are refused", async ({
    testServer,
    firm,
}) => {
    const { round, amara, luis } = await planForTwo(firm)
    await startRound(luis, round)
    const [occurrence] = (await reportOccurrence(luis, round)).occurrences
    const message = await sendMessage(luis, round.id, 'At the gate')
    await testServer.advance(30 * MINUTE)
    await syncOfflineRound(amara, round, 1)
    const editBoth = (at: number) =>
        Promise.allSettled([
            edit(luis, message, 'At the dock', luis.newWrite(at)),
            luis.call(occurrencesApi.edit, {
                params: { roundId: round.id, occurrenceId: occurrence.id },
                body: { ...occurrence, ...luis.newWrite(at), severity: 'low' },
            }),
        ])

    expect(await editBoth(minute(20))).toMatchObject([
        { value: { body: 'At the dock' } },
        { value: { occurrences: [{ severity: 'low' }] } },
    ])
    expect(await editBoth(minute(22))).toMatchObject([
        { reason: { code: 'threadLocked' } },
        { reason: { code: 'occurrenceLocked' } },
    ])
})

test('a guard who has joined a round in progress keeps their role until it ends', async ({
    firm,
}) => {
    const { round, amara, luis } = await planForTwo(firm)
    await startRound(luis, round)
    await startRound(amara, round)

    await expect(
        firm.admin.call(usersApi.change, {
            params: { userId: amara.id },
            body: { role: 'operator' },
        }),
    ).rejects.toMatchObject({ code: 'roleWhileLive' })
})
