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
import { applyOutboxToRounds } from '../services/patroller/optimisticRounds'
import { createTodaysRounds } from '../services/patroller/todaysRounds'
import { createServices } from '../services/services'
import { NIGHT, PEOPLE, sampleAccount, sampleRound } from './samples'
import { createMemoryStorage, createTestDevices } from './testDevices'
import { startPatrolServer } from './patrolServer'

const NEVER = new Promise<never>(() => undefined)
const closings: (() => Promise<void>)[] = []

export async function closePhones() {
    for (const close of closings.splice(0)) await close()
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

interface Setting {
    readonly round?: Round
    readonly phone?: Partial<PhoneState>
}

/** A signed-in patroller's services with no screen, on a fake clock, talking real HTTP to the in-memory server. */
export async function startTestPhone({
    round = sampleRound(),
    ...setting
}: Setting = {}) {
    jest.useFakeTimers({ now: NIGHT, doNotFake: ['nextTick'] })
    const server = await startPatrolServer(round)
    const link = createHttpAdapter()
    const phone = createSimulatedPhone(setting.phone)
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
    const hardware = {
        ...createTestDevices(network, phone),
        storage: createMemoryStorage(rows),
    }
    const state = {
        diskFull: false,
        awake: 0,
        inBackground: false,
        writes: [] as [key: string, value: string][],
        /** The app is killed just before a device call for which this is true. */
        diesAt: null as ((call: string, first: unknown) => boolean) | null,
    }
    const handlers = {
        foreground: new Set<() => void>(),
        fixes: (_fixes: Fix[]) => Promise.resolve(),
    }
    let life = { isOver: false }

    function kill() {
        life.isOver = true
        state.diesAt = null
        state.awake = 0
        handlers.foreground.clear()
        link.cut()
        // Clearing the timers winds the fake clock back.
        const now = Date.now()
        jest.clearAllTimers()
        jest.setSystemTime(now)
    }

    function launch() {
        const own = { isOver: false }
        life = own
        // What a killed app had begun never finishes, and it can begin nothing more.
        const haltIfOver = () => own.isOver && NEVER
        const mortal = <Device extends object>(device: Device) =>
            Object.fromEntries(
                Object.entries(device).map(([name, call]) => [
                    name,
                    async (...given) => {
                        if (!own.isOver && state.diesAt?.(name, given[0]))
                            kill()
                        if (own.isOver) return NEVER
                        if (state.diskFull && /setItem|save/.test(name))
                            throw new Error('No space left on device')
                        if (name === 'setItem') state.writes.push(given)
                        return call(...given).finally(haltIfOver)
                    },
                ]),
            ) as Device
        return createServices({
            ...hardware,
            storage: mortal(hardware.storage),
            photoFiles: mortal(hardware.photoFiles),
            network: {
                ...hardware.network,
                ...mortal({ send: hardware.network.send }),
            },
            system: {
                ...hardware.system,
                onForeground: (handler) => {
                    handlers.foreground.add(handler)
                    return () => handlers.foreground.delete(handler)
                },
                keepAwake: () => {
                    state.awake += 1
                    return () => (state.awake -= 1)
                },
            },
            locator: {
                ...hardware.locator,
                onBackgroundFixes: (handler) => (handlers.fixes = handler),
                ...mortal({
                    startBackground: async (notice) =>
                        (state.inBackground =
                            await hardware.locator.startBackground(notice)),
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

    const rig = {
        app: launch(),
        server,
        round,
        rows,
        state,
        settle,
        files: hardware.photoFiles.names,
        alarm: hardware.alarm,
        isDead: () => life.isOver,
        stored: (endpoint: Endpoint) => server.records.filter(to(endpoint)),
        tries: (endpoint: Endpoint) => server.requests.filter(to(endpoint)),
        outbox: () => rig.app.outbox.store.getState(),
        /** The round as the screens would show it. */
        shown: () =>
            applyOutboxToRounds(
                createTodaysRounds(rig.app.queries).rounds(),
                rig.outbox(),
                PEOPLE.patroller,
            )[0],
        say: async (body: string, photoId: string | null = null) => {
            await rig.app.patrol.sendMessage(round.id, { body, photoId })
            await settle()
        },
        set: async (changes: Partial<PhoneState>) => {
            phone.setState(changes)
            await settle()
        },
        pass: async (milliseconds: number, step = SECOND) => {
            for (let left = milliseconds; left > 0; left -= step) {
                jest.advanceTimersByTime(Math.min(step, left))
                await settle()
            }
        },
        readList: async () => {
            const { client, getOptions } = rig.app.queries
            await client.fetchQuery(getOptions(roundsApi.today))
            await settle()
        },
        signIn: async (admission = AMARA) => {
            await rig.app.session.signIn(admission)
            await settle()
        },
        restart: async () => {
            kill()
            rig.app = launch()
            await rig.app.ready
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
        wakeKilled: (fixes: Fix[]) => {
            kill()
            rig.app = launch()
            return handlers.fixes(fixes)
        },
        foreground: async () => {
            for (const handler of [...handlers.foreground]) handler()
            await settle()
        },
        /** Time passes with no timer firing, as on Android in a pocket, and then the task gets its turn. */
        inPocket: (milliseconds: number, fixes = () => [] as Fix[]) => {
            jest.setSystemTime(Date.now() + milliseconds)
            return handlers.fixes(fixes())
        },
    }

    closings.push(async () => {
        kill()
        await server.close()
    })
    await rig.app.ready
    await rig.signIn()
    await rig.readList()
    // The list is stored a moment after it is read.
    await rig.pass(SECOND, SECOND / 4)
    return rig
}

export type TestPhone = Awaited<ReturnType<typeof startTestPhone>>
