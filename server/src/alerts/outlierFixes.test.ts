import { MAIL_AFTER } from '@wardline/domain/alerts/escalation'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { PHONE_TIME_HEADER } from '@wardline/domain/api/endpoint'
import type { Fix } from '@wardline/domain/geo/position'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    readWrongTag,
    sendTrack,
    startRound,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlertDetails, getInbox, press } from '../test/emergencies.ts'
import { test as pairTest, viaServer } from '../test/faults/scenario.ts'
import { getAlerts, minute } from '../test/patrol.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { FAR, fixNorth, OUTLIER_FIXES } from '../test/outlierFixes.ts'

const ZERO = { ...fixNorth(0), lat: 0, lng: 0 }

function locate(guard: Actor, { id }: Alert, fix: Fix) {
    return guard.call(sosApi.locate, { params: { pressId: id }, body: { fix } })
}

/** The seconds at which the trail's fixes were taken. */
async function getTrail(firm: Firm, alert: Alert) {
    const { trail } = await getAlertDetails(firm, alert)
    return trail.map(({ at }) => (at - NIGHT) / SECOND)
}

test.for(OUTLIER_FIXES)(
    'a fix %s is stored, and moves neither the emergency nor its trail',
    async ([, outlier], { testServer, firm }) => {
        await planDepot(firm)
        const alert = await press(firm.guard, { fix: fixNorth(0) })
        const { position, place, site } = alert
        testServer.clock.set(minute(1))

        expect([
            await locate(firm.guard, alert, outlier(5)),
            await press(firm.guard, { fix: outlier(10) }),
        ]).toMatchObject(Array(2).fill({ position, place, site }))

        await locate(firm.guard, alert, fixNorth(15, 600))
        expect(await getTrail(firm, alert)).toEqual([0, 15])
        expect(
            await testServer.db
                .selectFrom('sos_positions')
                .selectAll()
                .execute(),
        ).toHaveLength(3)
    },
)

test.for(OUTLIER_FIXES)(
    "a first press with a fix %s is placed by the round's marker",
    async ([, outlier], { testServer, firm }) => {
        const { round } = await planDepot(firm)
        await startRound(firm.guard, round)
        await sendTrack(firm.guard, round, [fixNorth(0)])
        testServer.clock.set(outlier(5).at)

        const alert = await press(firm.guard, {
            roundId: round.id,
            fix: outlier(5),
        })

        expect(alert.position?.at).toBe(NIGHT)
        expect(alert.place?.distanceM).toBeLessThan(500)
        expect((await getAlertDetails(firm, alert)).alert).toEqual(alert)
    },
)

test('neither a desk nor the mail shows a first fix that is far from the marker', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await startRound(firm.guard, round)
    await sendTrack(firm.guard, round, [fixNorth(0)])
    const desk = await openLive(testServer.url, firm.operator.token)
    const fix = fixNorth(5, FAR, 330)
    testServer.clock.set(fix.at)

    await press(firm.guard, { roundId: round.id, fix })

    const site = { name: 'Harbour Depot' }
    expect((await desk.next('alert.created')).alert).toMatchObject({
        site,
        position: null,
    })
    expect((await desk.next('alert.updated')).alert).toMatchObject({
        site,
        position: { at: NIGHT },
    })
    await testServer.advance(MAIL_AFTER)
    expect((await testServer.mailbox.take(firm.admin.email)).text).toContain(
        `Position: ${fixNorth(0).lat.toFixed(5)}`,
    )
})

test.for([
    { marker: 'was left behind by a car', seconds: 300, further: [] },
    { marker: 'is wrong', seconds: 5, further: [10, 15] },
])(
    'a first fix is accepted like any other where the marker $marker',
    async ({ seconds, further }, { testServer, firm }) => {
        const { round } = await planDepot(firm)
        await startRound(firm.guard, round)
        await sendTrack(firm.guard, round, [fixNorth(0, 5000)])
        testServer.clock.set(minute(5))

        const fix = fixNorth(seconds)
        const alert = await press(firm.guard, { roundId: round.id, fix })
        for (const later of further)
            await locate(firm.guard, alert, fixNorth(later))

        expect(await getTrail(firm, alert)).toEqual([seconds, ...further])
    },
)

test('a first press that was stored but not yet placed is placed by its repeat', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await startRound(firm.guard, round)
    await sendTrack(firm.guard, round, [fixNorth(0, 5000)])
    const fix = fixNorth(300)
    testServer.clock.set(fix.at)
    const sos = { ...firm.guard.newWrite(), roundId: round.id, fix }
    await sql`alter table sos_positions add constraint broken check (false)`.execute(
        testServer.db,
    )
    await expect(press(firm.guard, sos)).rejects.toMatchObject({ status: 500 })
    expect(testServer.loggedErrors.splice(0)).toHaveLength(1)
    expect(await getInbox(firm)).toMatchObject([
        { status: 'open', position: null },
    ])
    await sql`alter table sos_positions drop constraint broken`.execute(
        testServer.db,
    )

    const placed = await press(firm.guard, sos)

    expect(placed).toMatchObject({ presses: 1, position: { at: fix.at } })
    expect(await press(firm.guard, sos)).toEqual(placed)
})

test("a colleague's marker on the round says nothing about the caller", async ({
    testServer,
    firm,
}) => {
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const { round } = await planDepot(firm, {
        plan: { assigneeIds: [firm.guard.id, luis.id] },
    })
    await startRound(luis, round)
    await sendTrack(luis, round, [fixNorth(0)])
    const fix = fixNorth(5, 900)
    testServer.clock.set(fix.at)

    expect(await press(firm.guard, { roundId: round.id, fix })).toMatchObject({
        round: { id: round.id },
        position: { lat: fix.lat },
    })
})

test('no alert is placed at 0, 0, and a vague fix is shown when it is all there is', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await startRound(firm.guard, round)
    await readWrongTag(firm.guard, round, 1, { fix: ZERO })
    const alert = await press(firm.guard, { roundId: round.id, fix: ZERO })

    expect(await getAlerts(firm)).toMatchObject(
        Array(2).fill({ position: null, place: null }),
    )
    expect(
        await testServer.db
            .selectFrom('sos_presses')
            .select('position')
            .execute(),
    ).toMatchObject([{ position: { lat: 0, lng: 0 } }])
    expect(
        await locate(firm.guard, alert, fixNorth(0, 900, 2000)),
    ).toMatchObject({ position: { accuracyM: 2000 } })
})

test('a fix that is sent again over a slow link does not confirm its own jump', async ({
    testServer,
    firm,
}) => {
    const alert = await press(firm.guard, { fix: fixNorth(0) })
    testServer.clock.set(minute(1))

    for (const transit of [0, 6, 7, 8]) {
        const { status } = await fetch(
            `${testServer.url}/api/sos/${alert.id}/position`,
            {
                method: 'POST',
                headers: {
                    authorization: `Bearer ${firm.guard.token}`,
                    'content-type': 'application/json',
                    [PHONE_TIME_HEADER]: String(minute(1) - transit * SECOND),
                },
                body: JSON.stringify({ fix: fixNorth(5, FAR) }),
            },
        )
        expect(status).toBe(200)
    }

    expect(await getTrail(firm, alert)).toEqual([0])
})

pairTest(
    'fixes correct a wrong first one whichever process gets them, out of order and across a crash',
    async ({ pair: { cluster, firm, faulty, healthy } }) => {
        await planDepot(firm)
        const alert = await press(firm.guard, { fix: fixNorth(0, FAR) })
        await cluster.advance(MINUTE / 2, [faulty, healthy])

        await locate(viaServer(faulty, firm.guard), alert, fixNorth(15))
        await faulty.kill()
        await Promise.all(
            [10, 5].map((late) => locate(firm.guard, alert, fixNorth(late))),
        )

        expect((await getAlertDetails(firm, alert)).alert).toMatchObject({
            site: { name: 'Harbour Depot' },
            position: { at: fixNorth(15).at },
        })
        expect(await getTrail(firm, alert)).toEqual([5, 10, 15])
    },
)

test("a first press with no fix has the round's last position, with its age, until the phone finds one", async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await startRound(firm.guard, round)
    await sendTrack(firm.guard, round, [fixNorth(0)])
    testServer.clock.set(minute(3))

    const alert = await press(firm.guard, { roundId: round.id })

    expect(alert.position?.at).toBe(NIGHT)
    expect(alert.place?.distanceM).toBeLessThan(500)
    const located = await locate(firm.guard, alert, fixNorth(180))
    expect(located.position?.at).toBe(minute(3))
})
