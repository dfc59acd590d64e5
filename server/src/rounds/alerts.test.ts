import { getSelfResolution } from '@wardline/domain/alerts/disproof'
import { plansApi } from '@wardline/domain/plans/api'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import {
    fixAt,
    getCheckpoint,
    sendTrack,
    skipVisit,
    startRound,
    verifyVisit,
    walkRound,
    walkTo,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { acknowledge, resolve } from '../test/emergencies.ts'
import { test as testWithPair, viaServer } from '../test/faults/scenario.ts'
import { getAlerts, minute, syncOfflineRound } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

/** Each alert's type with its reason for resolving itself, or else its status. */
async function getOutcomes(firm: Firm) {
    return (await getAlerts(firm))
        .map(
            (alert) =>
                `${alert.facts.type} ${getSelfResolution(alert) ?? alert.status}`,
        )
        .sort((one, other) => one.localeCompare(other))
}

test('a withdrawn round that is walked offline and synced after its window raises nothing', async ({
    testServer,
    firm,
}) => {
    const { round, plan } = await planDepot(firm, { startAt: minute(5) })
    await firm.admin.call(plansApi.remove, { params: { planId: plan.id } })
    await testServer.advance(70 * MINUTE)

    await syncOfflineRound(firm.guard, round, 6)
    await testServer.advance(5 * MINUTE)

    expect(await getAlerts(firm)).toEqual([])
})

test('a round that was finished with no signal takes back every alert, acknowledged or not', async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    await startRound(guard, round)
    await testServer.advance(30 * MINUTE)
    await testServer.advance(HOUR)
    await acknowledge(operator, (await getAlerts(firm, 'incomplete_round'))[0]!)

    await verifyVisit(guard, round, 1, guard.newWrite(minute(10)))
    await verifyVisit(guard, round, 2, guard.newWrite(minute(15)))
    expect(await getOutcomes(firm)).toContain('incomplete_round acknowledged')
    const last = guard.newWrite(minute(20))
    await skipVisit(guard, round, 3, last)
    await skipVisit(guard, round, 3, last)
    await testServer.advance(5 * MINUTE)

    expect(await getOutcomes(firm)).toEqual([
        'incomplete_round completedInTime',
        'late_checkpoint notLate',
        'lost_contact contactRestored',
    ])
})

test.for([
    ['a verification after the gap', verifyVisit, [1], 11, 'open'],
    ['a skip that leaves more to visit', skipVisit, [1], 7, 'open'],
    ['skips that leave nothing', skipVisit, [1, 2, 3], 7, 'notLate'],
] as const)(
    'a late alert after %s syncs',
    async ([, visit, seqs, at, outcome], { testServer, firm }) => {
        const { guard } = firm
        const { round } = await planDepot(firm)
        await startRound(guard, round)
        await testServer.advance(12 * MINUTE)

        for (const seq of seqs)
            await visit(guard, round, seq, guard.newWrite(minute(at)))

        expect(await getOutcomes(firm)).toContain(`late_checkpoint ${outcome}`)
    },
)

test("late evidence leaves an operator's resolution as it was", async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await testServer.advance(70 * MINUTE)
    await resolve(firm.operator, (await getAlerts(firm))[0]!, 'She rang in.')

    await syncOfflineRound(firm.guard, round, 6)

    expect(await getOutcomes(firm)).toEqual(['missed_round resolved'])
})

testWithPair(
    'a missed round that turns out half walked is incomplete instead, once, across a restart',
    async ({ pair: { cluster, firm, faulty, healthy } }) => {
        const guard = viaServer(faulty, firm.guard)
        const { round } = await planDepot(firm)
        await cluster.advance(70 * MINUTE, [healthy, faulty])

        await startRound(guard, round, guard.newWrite(minute(50)))
        await cluster.advance(59 * SECOND, [healthy, faulty])
        await verifyVisit(guard, round, 1, guard.newWrite(minute(55)))
        await cluster.advance(59 * SECOND, [healthy, faulty])
        expect(await getOutcomes(firm)).toEqual(['missed_round startedInTime'])

        await faulty.kill()
        await cluster.advance(SECOND, [healthy, await cluster.start()])

        expect(await getAlerts(firm, 'incomplete_round')).toMatchObject([
            { status: 'open', raisedAt: minute(60), facts: { missedCount: 2 } },
        ])
    },
)

test('skipping more than half raises one alert, which lasts until it cannot be true', async ({
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm, {
        checkpoints: { A: ['geo'], B: ['geo'], C: ['geo'], D: ['geo'] },
    })
    await startRound(guard, round)
    for (const seq of [1, 2]) await skipVisit(guard, round, seq)
    expect(await getOutcomes(firm)).toEqual([])

    await skipVisit(guard, round, 3)
    expect(await getOutcomes(firm)).toEqual(['mostly_skipped open'])
    await verifyVisit(guard, round, 1)
    await skipVisit(guard, round, 4)
    expect(await getOutcomes(firm)).toEqual(['mostly_skipped open'])

    await verifyVisit(guard, round, 2)
    expect(await getOutcomes(firm)).toEqual(['mostly_skipped verifiedAfterAll'])
})

testWithPair(
    'mocked positions raise one alert for the round, where the patroller was last believed to be',
    async ({ pair: { firm, faulty } }) => {
        const { guard } = firm
        const { round } = await planDepot(firm)
        await startRound(guard, round)
        await walkTo(guard, round, 1)
        const fix = {
            ...fixAt(getCheckpoint(round, 2), minute(0)),
            mocked: true,
        }

        await Promise.all([
            sendTrack(guard, round, [fix]),
            sendTrack(viaServer(faulty, guard), round, [fix]),
        ])
        const raised = await getAlerts(firm)
        await verifyVisit(guard, round, 2, { fix })

        expect(raised).toMatchObject([
            {
                facts: { type: 'mocked_position' },
                patroller: { id: guard.id },
                place: { checkpointName: 'Main gate' },
            },
        ])
        expect(await getAlerts(firm)).toEqual(raised)
    },
)

test('a mocked fix at a checkpoint raises the alert, and one after the round does not', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round: ended, site } = await planDepot(firm)
    await walkRound(guard, ended)
    await testServer.advance(MINUTE)
    const fix = { ...fixAt(site, minute(1)), mocked: true }
    await sendTrack(guard, ended, [fix])

    const { round } = await planDepot(firm, { site: { name: 'Mill Yard' } })
    await startRound(guard, round)
    await verifyVisit(guard, round, 2, { fix })

    expect(await getAlerts(firm)).toMatchObject([
        { facts: { type: 'mocked_position' }, round: { id: round.id } },
    ])
})
