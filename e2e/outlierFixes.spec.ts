import { expect, type Page } from '@playwright/test'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import { SECOND } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import {
    fixAt,
    sendTrack,
    startRound,
} from '../dev/server/fixtures/roundSteps.ts'
import { banner, openDesk, pressSos } from './support/desk.ts'
import { test } from './support/test.ts'

test(
    'the desk follows no outlier fix, and a wrong first one leaves its map',
    { tag: '@desk' },
    async ({ firm, testServer, open, advanceClocks }) => {
        const { guard } = firm
        const { round, checkpoints } = await planDepot(firm, {
            checkpoints: { Gate: ['geo'] },
        })
        const north = (metres: number) => offsetPoint(checkpoints[0], metres, 0)
        await startRound(guard, round)
        const wrong = fixAt(north(-200_000), testServer.clock.now())
        await sendTrack(guard, round, [wrong])
        const { id } = await pressSos(guard, { roundId: round.id, fix: wrong })
        const desk = await openDesk(open, firm.operator)
        await expect(banner(desk)).toContainText('200 km south of Gate')

        async function report(point: Point, accuracyM = 8) {
            await advanceClocks(5 * SECOND)
            const fix = { ...fixAt(point, testServer.clock.now()), accuracyM }
            await sendTrack(guard, round, [fix])
            await guard.call(sosApi.locate, {
                params: { pressId: id },
                body: { fix },
            })
        }
        for (const metres of [20, 30, 40]) await report(north(metres))
        await report({ lat: 0, lng: 0 })
        await report(north(300_000), 330)
        await pressSos(guard, { roundId: round.id })

        await expect(banner(desk)).toContainText('2 times')
        await expect(banner(desk)).toContainText('40 m north of Gate')
        await expect.poll(() => pointsOfTrail(desk)).toBe(3)
    },
)

function pointsOfTrail(desk: Page) {
    return desk
        .locator('polyline')
        .last()
        .evaluate((line: SVGPolylineElement) => line.points.length)
}
