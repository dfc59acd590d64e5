import { expect, jest, test } from '@jest/globals'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import { MINUTE } from '@wardline/domain/time/units'
import * as fc from 'fast-check'
import { createSimulatedPhone } from '../../dev/app/phone/simulatedPhone'
import type { PushGateway } from '../device/push/pushGateway'
import { startLive } from '../test/deskSamples'
import { NIGHT, sampleAccount, sampleAlert } from '../test/samples'
import { createScriptedNetwork } from '../test/scriptedNetwork'
import { createTestDevices } from '../test/testDevices'
import { createServices } from './services'

function fail(): never {
    throw new Error('The vendor’s SDK is not linked.')
}

const createSilentGateway = (): PushGateway => ({
    register: jest.fn(),
    onReceive: () => () => undefined,
    sendTest: () => Promise.resolve(),
})

test.each([
    ['delivers nothing', createSilentGateway()],
    ['throws', { register: fail, onReceive: fail, sendTest: fail }],
])(
    'the desk is live and rings with a push gateway that %s',
    async (_what, gateway) => {
        const { server, live, alarm, snapshot, publish } = await startLive(
            'operator',
            { devices: { createPushGateway: () => gateway } },
        )

        snapshot()
        publish(sampleAlert())

        expect(server.framesSent).toEqual([
            { type: 'hello', token: 'the-token' },
        ])
        expect(live.store.getState().connectionStatus).toBe('live')
        expect(alarm.ring).toHaveBeenCalled()
    },
)

test('the gateway is registered for the sign-in, and failing to unregister leaves nothing else running', async () => {
    const gateway = createSilentGateway()
    const register = jest.mocked(gateway.register)
    const { server, session, errorLog, emergencyAlarm, snapshot } =
        await startLive('operator', {
            devices: { createPushGateway: () => gateway },
        })
    snapshot(sampleAlert())
    register.mockImplementation(fail)

    await session.signOut()

    expect(register.mock.calls).toEqual([['the-token'], [null]])
    expect(server.sockets.size).toBe(0)
    expect(emergencyAlarm.isRinging()).toBe(false)
    expect(errorLog.store.getState().entries).toContainEqual(
        expect.objectContaining({ source: 'service.stop' }),
    )
})

test('a change of name restarts nothing, and a change of role restarts the services for the new one', async () => {
    const { server, session, emergencyAlarm, snapshot } =
        await startLive('operator')
    const account = sampleAccount('operator')
    server.on(signInApi.me, account)
    snapshot(sampleAlert())
    const [socket] = server.sockets

    account.membership.user.displayName = 'Tom Reid'
    await session.refresh()
    expect(server.sockets.has(socket)).toBe(true)
    expect(emergencyAlarm.isRinging()).toBe(true)

    account.membership.user.role = 'patroller'
    await session.refresh()
    expect([server.sockets.has(socket), server.sockets.size]).toEqual([
        false,
        1,
    ])
    expect(emergencyAlarm.isRinging()).toBe(false)
})

test('through any order of sign-ins, expiries and sign-outs, only the current sign-in’s services run', async () => {
    const change = fc.constantFrom(
        'patroller',
        'operator',
        'admin',
        'expire',
        'signOut',
    )

    async function check(changes: string[]) {
        jest.useFakeTimers({ now: NIGHT })
        const server = createScriptedNetwork()
        server.on(alertsApi.current, { alerts: [] })
        server.on(signInApi.signOut, { ok: true })
        const devices = createTestDevices(
            server.network,
            createSimulatedPhone(),
        )
        let held = 0
        const hold = () => {
            held += 1
            return () => (held -= 1)
        }
        Object.assign(devices.system, { keepAwake: hold, onForeground: hold })
        const { session, live, emergencyAlarm, ready } = createServices(devices)
        await ready
        const heldWhenSignedOut = held

        for (const [step, name] of changes.entries()) {
            if (name === 'signOut') await session.signOut()
            else if (name === 'expire')
                session.store.setState({ expired: true })
            else
                await session.signIn({
                    token: `token-${step}`,
                    account: sampleAccount(name),
                })
            await jest.advanceTimersByTimeAsync(0)

            expect(live.store.getState().alerts).toEqual({})
            expect(server.sockets.size).toBe(
                name === 'signOut' || name === 'expire' ? 0 : 1,
            )
            if (name === 'expire') continue
            expect(emergencyAlarm.isRinging()).toBe(false)
            server.emit({
                type: 'snapshot',
                now: Date.now(),
                alerts: [sampleAlert()],
            })
            expect(emergencyAlarm.isRinging()).toBe(
                name === 'operator' || name === 'admin',
            )
        }
        await session.signOut()
        await jest.advanceTimersByTimeAsync(MINUTE)

        expect(held).toBe(heldWhenSignedOut)
        expect(jest.getTimerCount()).toBe(0)
    }

    await fc.assert(fc.asyncProperty(fc.array(change), check), {
        seed: 20270114,
        numRuns: 60,
    })
})
