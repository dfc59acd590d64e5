import { expect, jest, test } from '@jest/globals'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { roundsApi } from '@wardline/domain/rounds/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { createSimulatedPhone } from '../../dev/app/phone/simulatedPhone'
import { NIGHT, sampleAccount, sampleAlert } from '../test/samples'
import { createScriptedNetwork } from '../test/scriptedNetwork'
import { createMemoryStorage, createTestDevices } from '../test/testDevices'
import { createServices } from './services'

const account = sampleAccount('patroller')
const IO_ERROR = new Error('I/O error')
const advanceTime = (milliseconds: number) =>
    jest.advanceTimersByTimeAsync(milliseconds)

/** A phone whose app was killed while a patroller's SOS was still unsent. */
async function killedWithSos() {
    jest.useFakeTimers({ now: NIGHT })
    const server = createScriptedNetwork()
    const phone = createSimulatedPhone()
    const rows = new Map<string, string>()
    const devices = {
        ...createTestDevices(server.network, phone),
        storage: createMemoryStorage(rows),
    }
    const first = createServices({
        ...devices,
        network: createScriptedNetwork().network,
    })
    await first.ready
    await first.session.signIn({ token: 'token', account })
    first.sos.press()
    await advanceTime(0)
    jest.clearAllTimers()
    server.on(sosApi.press, sampleAlert())

    async function launch() {
        const app = createServices(devices)
        await Promise.all([app.ready, advanceTime(3 * SECOND)])
        return app
    }
    return { server, phone, rows, devices, launch }
}

test('a keychain that keeps failing leads to sign-in, and the sign-in comes back when it recovers', async () => {
    const { server, devices, launch } = await killedWithSos()
    const read = jest
        .spyOn(devices.tokenStore, 'read')
        .mockRejectedValue(IO_ERROR)
    const stopTask = jest.spyOn(devices.locator, 'stopBackground')

    const { session } = await launch()
    await advanceTime(MINUTE)
    expect(session.store.getState().token).toBeNull()
    expect(stopTask).not.toHaveBeenCalled()

    read.mockRestore()
    await advanceTime(5 * SECOND)
    expect(session.store.getState().account).toEqual(account)
    expect(server.callsTo(sosApi.press)).not.toEqual([])
})

test('signing in over a broken keychain and a full disk works, and ends the retries', async () => {
    const { devices, launch } = await killedWithSos()
    const read = jest
        .spyOn(devices.tokenStore, 'read')
        .mockRejectedValue(IO_ERROR)
    jest.spyOn(devices.tokenStore, 'write').mockRejectedValue(IO_ERROR)
    jest.spyOn(devices.storage, 'setItem').mockRejectedValue(IO_ERROR)
    jest.spyOn(devices.storage, 'removeItem').mockRejectedValue(IO_ERROR)
    const { session } = await launch()

    await session.signIn({ token: 'second', account })
    await session.signIn({ token: 'third', account })
    await advanceTime(5 * SECOND)
    read.mockClear()
    await advanceTime(MINUTE)

    expect(session.store.getState().token).toBe('third')
    expect(read).not.toHaveBeenCalled()
    read.mockRestore()
    expect(await devices.tokenStore.read()).toBeNull()
})

test('storage that cannot be read at first costs neither the sign-in, the SOS nor the background task', async () => {
    const { server, devices, launch } = await killedWithSos()
    const read = jest
        .spyOn(devices.storage, 'getItem')
        .mockRejectedValue(IO_ERROR)
    const task = jest.spyOn(devices.locator, 'onBackgroundFixes')

    const { session } = await launch()
    await task.mock.lastCall![0]([])
    read.mockRestore()
    await advanceTime(5 * SECOND)

    expect(session.store.getState().account).toEqual(account)
    expect(server.callsTo(sosApi.press)).not.toEqual([])
})

test('an SOS whose row could not be read at first is sent once it can', async () => {
    const { server, devices, rows, launch } = await killedWithSos()
    const read = jest
        .spyOn(devices.storage, 'getItem')
        .mockImplementation(async (key) => {
            if (key.includes('.sos.')) throw IO_ERROR
            return rows.get(key) ?? null
        })

    await launch()
    read.mockRestore()
    await advanceTime(10 * SECOND)

    expect(server.callsTo(sosApi.press)).not.toEqual([])
})

test('corrupt rows are passed over, and rounds are kept for offline use all the same', async () => {
    const { server, rows, launch } = await killedWithSos()
    const kept = `reads.${account.membership!.user.id}`
    for (const name of ['clockError', 'language', 'account.token', kept])
        rows.set(`wardline.${name}`, '{"torn')

    const { session, clock, queries } = await launch()
    expect(clock.now()).toBe(Date.now())
    server.on(signInApi.me, account)
    server.on(roundsApi.today, { rounds: [] })
    await advanceTime(5 * SECOND)
    await queries.client.fetchQuery(queries.getOptions(roundsApi.today))
    await advanceTime(SECOND)

    expect(session.store.getState().account).toEqual(account)
    expect(rows.get(`wardline.${kept}`)).toContain(roundsApi.today.path)
})

test.each(['the connection', 'the app'])(
    'a token with no stored account is signed in as soon as %s comes back',
    async (what) => {
        const { server, phone, rows, devices, launch } = await killedWithSos()
        rows.delete('wardline.account.token')
        phone.setState({ airplane: what === 'the connection' })
        const listen = jest.mocked(devices.system.onForeground).mockClear()
        const { session } = await launch()
        expect(session.store.getState().account).toBeNull()

        server.on(signInApi.me, account)
        if (what === 'the connection') phone.setState({ airplane: false })
        else for (const [handler] of listen.mock.calls) handler()
        await advanceTime(0)

        expect(session.store.getState().account).toEqual(account)
    },
)

test('a connection that fails to open ahead of a press does not put the phone offline', async () => {
    const { launch } = await killedWithSos()
    const { sos, connectivity, errorLog } = await launch()
    const setConnectivity = jest.spyOn(connectivity, 'setState')
    const logFailure = jest.spyOn(errorLog, 'recordRequest')

    sos.preconnect()
    await advanceTime(0)

    expect(logFailure).toHaveBeenCalledTimes(1)
    expect(setConnectivity).not.toHaveBeenCalled()
})
