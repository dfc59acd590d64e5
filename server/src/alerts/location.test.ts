import { sosApi } from '@wardline/domain/alerts/sosApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { type Actor, createFirm } from '../../../dev/server/fixtures/firm.ts'
import {
    fixAt,
    startRound,
    getCheckpoint,
} from '../../../dev/server/fixtures/roundSteps.ts'
import {
    acknowledge,
    getAlertDetails,
    press,
    resolve,
} from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { toPatrollerAlert } from './mappers.ts'

function locate(guard: Actor, pressId: string, point: Point, at = NIGHT) {
    return guard.call(sosApi.locate, {
        params: { pressId },
        body: { fix: fixAt(point, at) },
    })
}

test('outside a round, the site is that of a checkpoint within a kilometre', async ({
    firm,
}) => {
    const { round } = await planDepot(firm, {
        checkpoints: { 'Loading dock': ['geo'] },
    })
    const dock = getCheckpoint(round, 1)

    const alert = await press(firm.guard, {
        fix: fixAt(offsetPoint(dock, 60, 225), NIGHT),
    })

    expect(await getAlertDetails(firm, alert)).toMatchObject({
        alert: {
            round: null,
            site: { name: 'Harbour Depot' },
            place: {
                checkpointName: 'Loading dock',
                distanceM: 60,
                direction: 'southWest',
            },
        },
        siteAddress: '14 Quay Road, gate B',
        patrollerPhone: '+447700900123',
    })
    await resolve(firm.operator, alert)
    for (const bearing of [0, 90, 225]) {
        const far = await press(firm.guard, {
            fix: fixAt(offsetPoint(dock, 1010, bearing), NIGHT),
        })
        expect(far).toMatchObject({
            site: null,
            place: null,
            clock: { timeZone: 'Europe/London' },
        })
        expect(
            await locate(firm.guard, far.id, offsetPoint(dock, 990, bearing)),
        ).toMatchObject({
            site: { name: 'Harbour Depot' },
            place: { distanceM: 990 },
        })
        await resolve(firm.operator, far)
    }
})

test("a deleted checkpoint and another organisation's are no landmarks", async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const dock = getCheckpoint(round, 3)
    const rival = await createFirm(testServer, 'Rival Guarding')
    await firm.admin.call(checkpointsApi.remove, {
        params: { checkpointId: dock.id },
    })
    const fix = fixAt(dock, NIGHT)

    expect(await press(rival.guard, { fix })).toMatchObject({
        site: null,
        place: null,
    })
    expect(await press(firm.guard, { fix })).toMatchObject({
        place: { checkpointName: 'Reception' },
    })
})

test('an older fix joins the trail but never replaces a newer one', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const { guard } = firm
    const { id } = await press(guard, { roundId: round.id })
    await testServer.advance(MINUTE)

    const newest = await locate(
        guard,
        id,
        getCheckpoint(round, 3),
        NIGHT + 30 * SECOND,
    )
    expect(
        await locate(guard, id, getCheckpoint(round, 3), NIGHT + 30 * SECOND),
    ).toEqual(newest)
    const second = guard.newWrite()
    await press(guard, {
        ...second,
        fix: fixAt(getCheckpoint(round, 1), NIGHT),
    })
    const alert = await locate(
        guard,
        second.clientId,
        getCheckpoint(round, 2),
        NIGHT + 10 * SECOND,
    )

    expect(alert).toMatchObject({
        position: newest.position,
        place: { checkpointName: 'Loading dock' },
    })
    const { trail } = await getAlertDetails(firm, alert)
    expect(trail.map(({ at }) => (at - NIGHT) / SECOND)).toEqual([0, 10, 30])
    expect(
        await testServer.db.selectFrom('track_points').selectAll().execute(),
    ).toEqual([])
})

test('nobody is followed once the emergency is resolved', async ({ firm }) => {
    const resolved = await resolve(firm.operator, await press(firm.guard))

    expect(await locate(firm.guard, resolved.id, { lat: 51, lng: 0 })).toEqual(
        toPatrollerAlert(resolved),
    )
    expect((await getAlertDetails(firm, resolved)).trail).toEqual([])
})

test('a cell fix does not blur a sharp position, and leaving a site does not forget it', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm, { checkpoints: { Gate: ['geo'] } })
    const gate = getCheckpoint(round, 1)
    const { id, site, place, position } = await press(firm.guard, {
        fix: fixAt(gate, NIGHT),
    })
    const away = fixAt(offsetPoint(gate, 1500, 0), NIGHT + MINUTE)
    testServer.clock.set(away.at)

    expect(
        await firm.guard.call(sosApi.locate, {
            params: { pressId: id },
            body: { fix: { ...away, accuracyM: 2000 } },
        }),
    ).toMatchObject({ site, place, position })
    expect(await locate(firm.guard, id, away, away.at)).toMatchObject({
        site: { name: 'Harbour Depot' },
        place: { checkpointName: 'Gate', distanceM: 1500, direction: 'north' },
    })
})

test.for([
    { onRound: true, withFix: true },
    { onRound: true, withFix: false },
    { onRound: false, withFix: true },
])(
    'a further press takes the emergency to its own site and round (%o)',
    async ({ onRound, withFix }, { testServer, firm }) => {
        const { round: first } = await planDepot(firm, {
            checkpoints: { Gate: ['geo'] },
        })
        const { round: second } = await planDepot(firm, {
            checkpoints: { Atrium: ['geo'] },
            plan: { name: 'Mall lock-up' },
            site: {
                name: 'North Mall',
                lat: 51.62,
                address: '1 Mall Way',
                timeZone: 'Europe/Dublin',
            },
        })
        const alert = await press(firm.guard, {
            roundId: first.id,
            fix: fixAt(getCheckpoint(first, 1), NIGHT),
            note: 'Twisted ankle, no rush',
        })
        await acknowledge(firm.operator, alert)
        const fix = fixAt(getCheckpoint(second, 1), NIGHT + 30 * MINUTE)
        testServer.clock.set(fix.at)

        await press(firm.guard, {
            roundId: onRound ? second.id : null,
            fix: withFix ? fix : null,
        })

        const atTheMall = {
            round: onRound ? { id: second.id, name: 'Mall lock-up' } : null,
            threadId: alert.threadId,
            site: { name: 'North Mall' },
            clock: { timeZone: 'Europe/Dublin' },
        }
        const place = { checkpointName: 'Atrium', distanceM: 0 }
        expect(await getAlertDetails(firm, alert)).toMatchObject({
            alert: { ...atTheMall, place: withFix ? place : null, note: null },
            siteAddress: '1 Mall Way',
        })
        expect(await locate(firm.guard, alert.id, fix, fix.at)).toMatchObject({
            ...atTheMall,
            place,
        })
        await testServer.advance(SECOND)
        const { text } = await testServer.mailbox.take(firm.operator.email)
        expect(text.includes('Mall lock-up')).toBe(onRound)
        expect(text).not.toContain(first.name)
    },
)

test('a further press names the round being walked, and none once it is over', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const { position } = await press(guard, {
        fix: fixAt(getCheckpoint(round, 1), NIGHT),
    })
    const { round: nextDoor } = await planDepot(firm, {
        site: { name: 'Cold Store' },
        plan: { name: 'Freezer check' },
    })
    await startRound(guard, nextDoor)
    const onRound = { round: { name: 'Freezer check' }, position }

    expect(await press(guard, { roundId: nextDoor.id })).toMatchObject(onRound)
    expect(await press(guard)).toMatchObject(onRound)
    await testServer.advance(61 * MINUTE)
    expect(await press(guard)).toMatchObject({ round: null, position })
})

test('a press on the way to another site keeps a fix that a follow-up had already brought', async ({
    firm,
}) => {
    const { round: first } = await planDepot(firm)
    const { round: next } = await planDepot(firm, {
        site: { name: 'North Mall', lat: 51.62 },
    })
    const { id } = await press(firm.guard, { roundId: first.id })
    const { position } = await locate(firm.guard, id, { lat: 51.56, lng: 0 })

    expect(
        await press(firm.guard, { roundId: next.id, fix: position }),
    ).toMatchObject({ site: { name: 'North Mall' }, position })
})
