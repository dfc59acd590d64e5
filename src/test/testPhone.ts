import { randomUUID } from 'node:crypto'
import { setImmediate as nextTurn } from 'node:timers/promises'
import { afterEach, jest } from '@jest/globals'
import type { Endpoint } from '@wardline/domain/api/endpoint'
import type { Fix } from '@wardline/domain/geo/position'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { SECOND } from '@wardline/domain/time/units'
import {
    createSimulatedPhone,
    type PhoneState,
} from '../../dev/app/phone/simulatedPhone'
import { createHttpAdapter } from '../../testing/httpAdapter'
import type { Network } from '../device/network/network'
import type { AppStatus } from '../device/system/system'
import { applyOutboxToRounds } from '../services/patroller/optimisticRounds'
import { createServices } from '../services/services'
import { NIGHT, PEOPLE, sampleAccount, sampleRound } from './samples'
import { createMemoryStorage, createTestDevices } from './testDevices'
import { startPatrolServer } from './patrolServer'

const NEVER = new Promise<never>(() => undefined)
const cleanups: (() => Promise<void>)[] = []

export async function closePhones() {
    for (const close of cleanups.splice(0)) await close()
}
afterEach(closePhones)

export const AMARA = { token: 'amara-1', account: sampleAccount('patroller') }
const { user, organisation } = AMARA.account.membership!
export const COLLEAGUE = {
    token: 'colleague-1',
    account: {
        email: 'colleague@northgate.example',
        membership: { organisation, user: { ...user, id: randomUUID() } },
    },
}

interface TestPhoneOptions {
    readonly round?: Round
    readonly phone?: Partial<PhoneState>
}

/** A signed-in patroller's services with no screen, on a fake clock, talking real HTTP to the in-memory server. */
export async function startTestPhone({
    round = sampleRound(),
    ...options
}: TestPhoneOptions = {}) {
    jest.useFakeTimers({ now: NIGHT, doNotFake: ['nextTick'] })
    const server = await startPatrolServer(round)
    const link = createHttpAdapter()
    const phone = createSimulatedPhone(options.phone)
    const rows = new Map<string, string>()
    const network: Network = {
        serverUrl: server.url,
        send: link.send,
        watch: (onChange) => {
            onChange(true)
            return () => undefined
        },
        openSocket: () => ({ send: jest.fn(), close: jest.fn() }),
    }
    const devices = {
        ...createTestDevices(network, phone),
        storage: createMemoryStorage(rows),
    }
    const state = {
        diskFull: false,
        diskHangs: false,
        awake: 0,
        inBackground: false,
        writes: [] as [key: string, value: string][],
        /** The app is killed just before a device call for which this is true. */
        killBefore: null as ((call: string, first: unknown) => boolean) | null,
    }
    const handlers = {
        foreground: new Set<() => void>(),
        status: new Set<(status: AppStatus) => void>(),
        fixes: (_fixes: Fix[]) => Promise.resolve(),
    }
    let instance = { isKilled: false }

    let status: AppStatus = 'active'

    function setStatus(next: AppStatus) {
        status = next
        for (const handler of handlers.status) handler(next)
    }

    function kill() {
        instance.isKilled = true
        state.killBefore = null
        state.awake = 0
        handlers.foreground.clear()
        handlers.status.clear()
        status = 'active'
        link.cut()
        // Clearing the timers winds the fake clock back.
        const now = Date.now()
        jest.clearAllTimers()
        jest.setSystemTime(now)
    }

    function launch() {
        const own = { isKilled: false }
        instance = own
        // What a killed app had begun never finishes, and it can begin nothing more.
        const haltIfKilled = () => own.isKilled && NEVER
        const withFaults = <Device extends object>(device: Device) =>
            Object.fromEntries(
                Object.entries(device).map(([name, call]) => [
                    name,
                    async (...given) => {
                        if (!own.isKilled && state.killBefore?.(name, given[0]))
                            kill()
                        if (own.isKilled) return NEVER
                        if (state.diskHangs && name.endsWith('Item'))
                            return NEVER
                        if (state.diskFull && /setItem|save/.test(name))
                            throw new Error('No space left on device')
                        if (name === 'setItem') state.writes.push(given)
                        return call(...given).finally(haltIfKilled)
                    },
                ]),
            ) as Device
        return createServices({
            ...devices,
            storage: withFaults(devices.storage),
            photoFiles: withFaults(devices.photoFiles),
            network: {
                ...devices.network,
                ...withFaults({ send: devices.network.send }),
            },
            system: {
                ...devices.system,
                onForeground: (handler) => {
                    handlers.foreground.add(handler)
                    return () => handlers.foreground.delete(handler)
                },
                watchStatus: (handler) => {
                    handlers.status.add(handler)
                    handler(status)
                },
                keepAwake: () => {
                    state.awake += 1
                    return () => (state.awake -= 1)
                },
            },
            locator: {
                ...devices.locator,
                onBackgroundFixes: (handler) => (handlers.fixes = handler),
                ...withFaults({
                    startBackground: async (notice) =>
                        (state.inBackground =
                            await devices.locator.startBackground(notice)),
                    stopBackground: async () => (state.inBackground = false),
                }),
            },
        })
    }

    /** Waits until every request is answered or left hanging. No time passes for the app. */
    async function settle() {
        for (let quiet = 0; quiet < 4;) {
            await nextTurn()
            quiet = link.inFlight() === server.countHanging() ? quiet + 1 : 0
        }
    }

    const to = (endpoint: Endpoint) => (request: { endpoint: Endpoint }) =>
        request.endpoint === endpoint

    const testPhone = {
        app: launch(),
        server,
        round,
        rows,
        state,
        settle,
        files: devices.photoFiles.names,
        alarm: devices.alarm,
        isKilled: () => instance.isKilled,
        stored: (endpoint: Endpoint) => server.records.filter(to(endpoint)),
        tries: (endpoint: Endpoint) => server.requests.filter(to(endpoint)),
        outbox: () => testPhone.app.outbox.store.getState(),
        /** The round as the screens would show it. */
        shown: () =>
            applyOutboxToRounds(
                testPhone.app.todaysRounds.get(),
                testPhone.outbox(),
                PEOPLE.patroller,
            )[0],
        sendMessage: async (body: string, photoId: string | null = null) => {
            await testPhone.app.patrol.sendMessage(round.id, { body, photoId })
            await settle()
        },
        set: async (changes: Partial<PhoneState>) => {
            phone.setState(changes)
            await settle()
        },
        advanceTime: async (milliseconds: number, step = SECOND) => {
            for (let left = milliseconds; left > 0; left -= step) {
                jest.advanceTimersByTime(Math.min(step, left))
                await settle()
            }
        },
        readList: async () => {
            const { client, getOptions } = testPhone.app.queries
            await client.fetchQuery(getOptions(roundsApi.today))
            await settle()
        },
        signIn: async (signInResult = AMARA) => {
            await testPhone.app.session.signIn(signInResult)
            await settle()
        },
        restart: async () => {
            kill()
            testPhone.app = launch()
            await testPhone.app.ready
            await settle()
        },
        /** A second tab of the same browser. The first stays open. */
        openTab: async () => {
            const tab = launch()
            await tab.ready
            await settle()
            return tab
        },
        /** The system starts a killed app, with no screen, to hand it fixes. */
        launchInBackground: (fixes: Fix[]) => {
            kill()
            status = 'background'
            testPhone.app = launch()
            return handlers.fixes(fixes)
        },
        foreground: async () => {
            setStatus('active')
            for (const handler of [...handlers.foreground]) handler()
            await settle()
        },
        /** Time passes with no timer firing, as on Android in a pocket, and then the task gets its turn. */
        runBackgroundTask: async (
            milliseconds: number,
            fixes = () => [] as Fix[],
        ) => {
            setStatus('background')
            jest.setSystemTime(Date.now() + milliseconds)
            await handlers.fixes(fixes())
            await settle()
        },
    }

    cleanups.push(async () => {
        kill()
        await server.close()
    })
    await testPhone.app.ready
    await testPhone.signIn()
    await testPhone.readList()
    // The list is stored a moment after it is read.
    await testPhone.advanceTime(SECOND, SECOND / 4)
    return testPhone
}

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>
