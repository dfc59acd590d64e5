import { expect, jest, test } from '@jest/globals'
import type { Role } from '@wardline/domain/accounts/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { createSimulatedPhone } from '../../dev/app/phone/simulatedPhone'
import { NIGHT, sampleAccount, sampleAlert } from '../test/samples'
import { createScriptedNetwork } from '../test/scriptedNetwork'
import { createTestDevices } from '../test/testDevices'
import { testNotifications } from './notificationTest'
import { createServices } from './services'

async function signedInAs(role: Role) {
    jest.useFakeTimers({ now: NIGHT })
    const server = createScriptedNetwork()
    const services = createServices(
        createTestDevices(server.network, createSimulatedPhone()),
    )
    await services.ready
    await services.session.signIn({
        token: 'token',
        account: sampleAccount(role),
    })
    await jest.advanceTimersByTimeAsync(0)
    server.emit({ type: 'snapshot', now: NIGHT, alerts: [] })
    return { server, services, alarm: services.devices.alarm }
}

test('the alarm rings once the test has come back over the socket, and then stops', async () => {
    const { server, services, alarm } = await signedInAs('operator')
    const outcome = testNotifications(services)
    expect(server.framesSent).toContainEqual({ type: 'push.test' })
    expect(alarm.ring).not.toHaveBeenCalled()

    server.emit({ type: 'push.test' })

    expect(await outcome).toBe('arrived')
    expect(alarm.ring).toHaveBeenCalled()
    await jest.advanceTimersByTimeAsync(3 * SECOND)
    expect(alarm.silence).toHaveBeenCalled()
})

test('an emergency that arrives during the test keeps ringing', async () => {
    const { server, services, alarm } = await signedInAs('operator')
    const outcome = testNotifications(services)
    server.emit({ type: 'push.test' })
    await outcome

    server.emit({ type: 'alert.created', alert: sampleAlert() })
    await jest.advanceTimersByTimeAsync(3 * SECOND)

    expect(alarm.silence).not.toHaveBeenCalled()
})

test('a test that does not come back makes no sound', async () => {
    const { services, alarm } = await signedInAs('operator')
    const outcome = testNotifications(services)

    await jest.advanceTimersByTimeAsync(10 * SECOND)

    expect(await outcome).toBe('lost')
    expect(alarm.ring).not.toHaveBeenCalled()
})

test('the phone of a patroller who has called for help stays silent', async () => {
    const { server, services, alarm } = await signedInAs('patroller')
    const outcome = testNotifications(services)

    services.sos.press()
    server.emit({ type: 'push.test' })

    expect(await outcome).toBe('heldBack')
    expect(alarm.ring).not.toHaveBeenCalled()
    expect(alarm.chime).not.toHaveBeenCalled()
})
