import { globSync } from 'node:fs'
import path from 'node:path'
import { jest } from '@jest/globals'
import { render, userEvent } from '@testing-library/react-native'
import type { Role } from '@wardline/domain/accounts/schemas'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import { ExpoRoot } from 'expo-router'
import {
    createSimulatedPhone,
    type PhoneState,
} from '../../dev/app/phone/simulatedPhone'
import type { Devices } from '../device/devices'
import { createServices } from '../services/services'
import { AppProviders } from '../AppProviders'
import { NIGHT, sampleAccount } from './samples'
import { createScriptedNetwork } from './scriptedNetwork'
import { createTestDevices } from './testDevices'

const folder = path.join(__dirname, '../app')
const routes = Object.assign(
    (file: string) => jest.requireActual(path.join(folder, file)),
    {
        keys: () =>
            globSync('**/*.tsx', { cwd: folder }).map((file) => `./${file}`),
        resolve: (file: string) => file,
        id: 'app',
    },
)

interface OpenAppOptions {
    /** Signed out, where there is none. */
    readonly role?: Role
    readonly script?: (server: ReturnType<typeof createScriptedNetwork>) => void
    readonly phone?: Partial<PhoneState>
    readonly devices?: Partial<Devices>
}

/** Opens the whole app at an address, with its real routes, services and translations, on a fake clock at `NIGHT`. */
export async function openApp(
    address: string,
    { role, script, ...given }: OpenAppOptions = {},
) {
    jest.useFakeTimers({ now: NIGHT })
    const server = createScriptedNetwork()
    if (role) server.on(signInApi.me, sampleAccount(role))
    server.on(alertsApi.current, { alerts: [] })
    script?.(server)
    const phone = createSimulatedPhone(given.phone)
    const devices = {
        ...createTestDevices(server.network, phone),
        ...given.devices,
    }
    const services = createServices(devices)
    await services.ready
    if (role)
        await services.session.signIn({
            token: `token-of-${role}`,
            account: sampleAccount(role),
        })

    await render(
        <AppProviders services={services}>
            <ExpoRoot context={routes} location={address} />
        </AppProviders>,
    )
    return { server, phone, devices, services, user: userEvent.setup() }
}
