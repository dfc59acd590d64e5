import { expect, jest, test } from '@jest/globals'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { startLive, takenBy, wrongTagAlert } from '../../test/deskSamples'
import { NIGHT, PEOPLE } from '../../test/samples'

const lostContact = () =>
    wrongTagAlert({ facts: { type: 'lost_contact', lastContactAt: NIGHT } })

test('serious alerts chime together every 2 minutes until the last is acknowledged, with notifications off too', async () => {
    const { alarm, server, snapshot, publish } = await startLive('operator', {
        user: { pushEnabled: false },
    })
    async function stayLive(minutes: number) {
        for (let passed = 0; passed < minutes * MINUTE; passed += 5 * SECOND) {
            await jest.advanceTimersByTimeAsync(5 * SECOND)
            server.emit({ type: 'heartbeat', now: Date.now() })
        }
    }
    const [first, second] = [lostContact(), lostContact()]
    snapshot(first, wrongTagAlert())
    await stayLive(1)
    publish(second)
    publish(takenBy(PEOPLE.operator, first))

    await stayLive(3)
    expect(alarm.chime).toHaveBeenCalledTimes(2)

    publish(takenBy(PEOPLE.operator, second))
    await stayLive(4)
    expect(alarm.chime).toHaveBeenCalledTimes(2)
})
