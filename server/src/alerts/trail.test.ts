import { incidentApi } from '@wardline/domain/alerts/incidentApi'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { HARBOUR_DEPOT } from '../../../dev/server/fixtures/depot.ts'
import { fixAt } from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlertDetails, press } from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'

test('the trail for a report starts at the press, however long the emergency', async ({
    testServer,
    firm,
}) => {
    const getFix = (step: number) =>
        fixAt(offsetPoint(HARBOUR_DEPOT, step, 90), NIGHT + step * SECOND)
    const write = firm.guard.newWrite()
    const alert = await press(firm.guard, { ...write, fix: getFix(0) })
    await testServer.advance(130 * SECOND)
    for (let step = 1; step <= 130; step += 1)
        await firm.guard.call(sosApi.locate, {
            params: { pressId: write.clientId },
            body: { fix: getFix(step) },
        })

    const { trail } = await firm.operator.call(incidentApi.trail, {
        params: { alertId: alert.id },
    })

    expect(trail).toHaveLength(131)
    expect(trail[0]).toMatchObject({ at: NIGHT })
    expect((await getAlertDetails(firm, alert)).trail).toHaveLength(120)
})
