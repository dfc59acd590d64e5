import { jest } from '@jest/globals'
import type { Role, User } from '@wardline/domain/accounts/schemas'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Named } from '@wardline/domain/api/fields'
import { roundsApi } from '@wardline/domain/rounds/api'
import { createSimulatedPhone } from '../../dev/app/phone/simulatedPhone'
import type { Devices } from '../device/devices'
import { createServices } from '../services/services'
import { NIGHT, sampleAccount, sampleAlert } from './samples'
import { createScriptedNetwork } from './scriptedNetwork'
import { createTestDevices } from './testDevices'

export function changed(alert: Alert, changes: Partial<Alert>): Alert {
    return { ...alert, version: alert.version + 1, ...changes }
}

export function takenBy(by: Named, alert: Alert): Alert {
    return changed(alert, {
        status: 'acknowledged',
        acknowledged: { by, at: NIGHT, takenOver: alert.acknowledged !== null },
    })
}

export function resolvedBy(by: Named, alert: Alert): Alert {
    return changed(alert, {
        status: 'resolved',
        resolved: { by, at: NIGHT, note: 'Dealt with' },
    })
}

export function wrongTagAlert(changes: Partial<Alert> = {}): Alert {
    return sampleAlert({
        presses: 0,
        facts: {
            type: 'nfc_mismatch',
            checkpointName: 'Side door',
            expectedUid: '04A1B2C3',
            readUid: '04FFFFFF',
            tagBelongsTo: null,
        },
        ...changes,
    })
}

/** The services with no screens, signed in and with their socket open, on a fake clock. */
export async function startLive(
    role: Role,
    given: { user?: Partial<User>; devices?: Partial<Devices> } = {},
) {
    jest.useFakeTimers({ now: NIGHT })
    const account = sampleAccount(role)
    Object.assign(account.membership.user, given.user)
    const server = createScriptedNetwork()
    server.on(signInApi.me, account)
    server.on(alertsApi.current, { alerts: [] })
    server.on(roundsApi.board, { rounds: [], cancelled: [], positions: [] })
    const phone = createSimulatedPhone()
    const services = createServices({
        ...createTestDevices(server.network, phone),
        ...given.devices,
    })
    await services.session.signIn({ token: 'the-token', account })
    await jest.advanceTimersByTimeAsync(0)

    return {
        ...services,
        server,
        phone,
        alarm: services.devices.alarm,
        snapshot: (...alerts: Alert[]) =>
            server.emit({ type: 'snapshot', now: Date.now(), alerts }),
        publish: (alert: Alert) =>
            server.emit({
                type: alert.version === 1 ? 'alert.created' : 'alert.updated',
                alert,
            }),
        closeSocket: (code: number) =>
            [...server.sockets].forEach((socket) => socket.onClose(code)),
    }
}
