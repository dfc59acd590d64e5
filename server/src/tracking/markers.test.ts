import { randomUUID } from 'node:crypto'
import { roundsApi } from '@wardline/domain/rounds/api'
import { SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    sendTrack,
    startRound,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { test as pairTest, viaServer } from '../test/faults/scenario.ts'
import { minute } from '../test/patrol.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { FAR, fixNorth, OUTLIER_FIXES } from '../test/outlierFixes.ts'

async function startPatrol(firm: Firm) {
    return startRound(firm.guard, (await planDepot(firm)).round)
}

/** The second at which the marker's fix was taken. */
async function getMarkerTime({ operator }: Firm) {
    const [marker] = (await operator.call(roundsApi.board)).positions
    return marker && (marker.at - NIGHT) / SECOND
}

test.for(OUTLIER_FIXES)(
    'a fix %s is stored, and the marker waits for the next good one',
    async ([, outlier], { testServer, firm }) => {
        const round = await startPatrol(firm)
        const desk = await openLive(testServer.url, firm.operator.token)
        testServer.clock.set(minute(1))

        await sendTrack(firm.guard, round, [fixNorth(0)])
        await sendTrack(firm.guard, round, [outlier(5)])
        expect(await getMarkerTime(firm)).toBe(0)
        await sendTrack(firm.guard, round, [outlier(15), fixNorth(10, 400)])

        expect(await getMarkerTime(firm)).toBe(10)
        await desk.next(
            'position.updated',
            ({ positions }) => positions[0]?.at === fixNorth(10).at,
        )
        expect(
            await testServer.db
                .selectFrom('track_points')
                .selectAll()
                .execute(),
        ).toHaveLength(4)
    },
)

test('a phone that reports only 0, 0 has no marker and no path', async ({
    testServer,
    firm,
}) => {
    const round = await startPatrol(firm)
    testServer.clock.set(minute(1))

    await sendTrack(firm.guard, round, [{ ...fixNorth(5), lat: 0, lng: 0 }])

    expect(await getMarkerTime(firm)).toBeUndefined()
    expect(
        await firm.operator.call(trackingApi.read, {
            params: { roundId: round.id },
        }),
    ).toEqual({ path: [], otherPaths: [] })
})

test('a batch that is sent again does not confirm its own jump', async ({
    testServer,
    firm,
}) => {
    const round = await startPatrol(firm)
    const clientId = randomUUID()
    testServer.clock.set(minute(1))
    await sendTrack(firm.guard, round, [fixNorth(0)])

    // Each try takes its own time in transit, so its points are corrected differently.
    for (const late of [0, 1, 2])
        await firm.guard.call(trackingApi.record, {
            params: { roundId: round.id },
            body: {
                clientId,
                points: [fixNorth(5 + late, FAR), fixNorth(10 + late, FAR)],
            },
        })

    expect(await getMarkerTime(firm)).toBe(0)
})

pairTest(
    'fixes correct a wrong marker whichever process gets them, out of order and across a crash',
    async ({ pair: { cluster, firm, faulty, healthy } }) => {
        const round = await startPatrol(firm)
        await cluster.advance(30 * SECOND, [faulty, healthy])
        await sendTrack(firm.guard, round, [fixNorth(0, FAR)])
        await sendTrack(viaServer(faulty, firm.guard), round, [fixNorth(15)])
        await faulty.kill()
        await sendTrack(firm.guard, round, [fixNorth(5)])
        expect(await getMarkerTime(firm)).toBe(0)

        const restarted = await cluster.start()
        await sendTrack(viaServer(restarted, firm.guard), round, [fixNorth(10)])

        expect(await getMarkerTime(firm)).toBe(15)
    },
)
