import { sosApi } from '@wardline/domain/alerts/sosApi'
import { pointFrom } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/depot.ts'
import { type Actor, foundFirm } from '../../../dev/server/firm.ts'
import { fixAt, stopOf } from '../../../dev/server/walking.ts'
import { fileOf, press, resolve } from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'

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
        stops: { 'Loading dock': ['geo'] },
    })
    const dock = stopOf(round, 1)

    const alert = await press(firm.guard, {
        fix: fixAt(pointFrom(dock, 60, 225), NIGHT),
    })

    expect(await fileOf(firm, alert)).toMatchObject({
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
    for (const bearing of [0, 90, 225]) {
        expect(
            await locate(firm.guard, alert.id, pointFrom(dock, 1010, bearing)),
        ).toMatchObject({
            site: null,
            place: null,
            clock: { timeZone: 'Europe/London' },
        })
        expect(
            await locate(firm.guard, alert.id, pointFrom(dock, 990, bearing)),
        ).toMatchObject({
            site: { name: 'Harbour Depot' },
            place: { distanceM: 990 },
        })
    }
})

test("a deleted checkpoint and another organisation's are no landmarks", async ({
    stage,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const dock = stopOf(round, 3)
    const rival = await foundFirm(stage, 'Rival Guarding')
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
    stage,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const { guard } = firm
    const { id } = await press(guard, { roundId: round.id })
    await stage.advance(MINUTE)

    const newest = await locate(
        guard,
        id,
        stopOf(round, 3),
        NIGHT + 30 * SECOND,
    )
    expect(
        await locate(guard, id, stopOf(round, 3), NIGHT + 30 * SECOND),
    ).toEqual(newest)
    const second = guard.stamp()
    await press(guard, { ...second, fix: fixAt(stopOf(round, 1), NIGHT) })
    const alert = await locate(
        guard,
        second.clientId,
        stopOf(round, 2),
        NIGHT + 10 * SECOND,
    )

    expect(alert).toMatchObject({
        position: newest.position,
        place: { checkpointName: 'Loading dock' },
    })
    const { trail } = await fileOf(firm, alert)
    expect(trail.map(({ at }) => (at - NIGHT) / SECOND)).toEqual([0, 10, 30])
    expect(
        await stage.db.selectFrom('track_points').selectAll().execute(),
    ).toEqual([])
})

test('nobody is followed once the emergency is resolved', async ({ firm }) => {
    const resolved = await resolve(firm.operator, await press(firm.guard))

    expect(await locate(firm.guard, resolved.id, { lat: 51, lng: 0 })).toEqual(
        resolved,
    )
    expect((await fileOf(firm, resolved)).trail).toEqual([])
})
