import { expect, test } from '@jest/globals'
import { alertsApi } from '@wardline/domain/alerts/api'
import { HEARTBEAT_TIMEOUT } from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'
import { takenBy } from '../../test/deskSamples'
import { advanceTime, openOffice } from '../../test/openOffice'
import { PEOPLE, sampleAlert } from '../../test/samples'

test('a desk confirms once while it has a socket, and with each poll when it has none', async () => {
    const ringing = sampleAlert()
    const taken = takenBy(PEOPLE.operator, sampleAlert())
    const { server } = await openOffice('/rounds', { alerts: [ringing, taken] })
    const confirmations = () =>
        [ringing, taken].map(
            ({ id }) =>
                server
                    .callsTo(alertsApi.shown)
                    .filter(({ params }) => params.alertId === id).length,
        )

    await advanceTime(HEARTBEAT_TIMEOUT - SECOND)
    expect(confirmations()).toEqual([1, 0])
    await advanceTime(5 * SECOND)
    expect(confirmations()).toEqual([3, 2])
})
