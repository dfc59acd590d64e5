// First, so that its mocks are in place before an adapter loads.
import {
    isIos,
    nativeSystem,
    resetNativeSystem,
    setAppState,
} from './nativeSystem'

import { jest } from '@jest/globals'
import type { Role, User } from '@wardline/domain/accounts/schemas'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { ServerFrame } from '@wardline/domain/live/frames'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { AppState, Vibration } from 'react-native'
import { createSimulatedPhone } from '../../dev/app/phone/simulatedPhone'
import { createPhoneAlarm } from '../device/alarm/phoneAlarm'
import { withNotifications } from '../device/alarm/withNotifications'
import { phoneLocator } from '../device/locator/phoneLocator'
import { createPhoneNotifier } from '../device/notifier/phoneNotifier'
import { phoneSystem } from '../device/system/phoneSystem'
import { createServices } from '../services/services'
import { DEPOT, NIGHT, sampleAccount } from './samples'
import { createScriptedNetwork } from './scriptedNetwork'
import { createTestDevices } from './testDevices'

const settle = () => jest.advanceTimersByTimeAsync(0)

/** The services on a phone's own adapters for notifications, location, sound and app state, signed in and live. */
export async function startNativePhone(
    role: Role,
    { rounds = [], user }: { rounds?: Round[]; user?: Partial<User> } = {},
) {
    jest.useFakeTimers({ now: NIGHT })
    jest.spyOn(Vibration, 'vibrate').mockReturnValue()
    jest.spyOn(Vibration, 'cancel').mockReturnValue()
    resetNativeSystem()

    const account = sampleAccount(role)
    Object.assign(account.membership.user, user)
    const server = createScriptedNetwork()
    server.on(signInApi.me, account)
    server.on(alertsApi.current, { alerts: [] })
    server.on(roundsApi.today, { rounds })
    server.on(roundsApi.board, { rounds: [], cancelled: [], positions: [] })
    const surroundings = createSimulatedPhone()
    const devices = createTestDevices(server.network, surroundings)

    function launch() {
        const own = {
            clock: Date,
            system: phoneSystem,
            notifier: createPhoneNotifier(phoneSystem),
        }
        return createServices({
            ...devices,
            ...own,
            locator: phoneLocator,
            alarm: withNotifications(createPhoneAlarm(), own),
        })
    }

    const phone = {
        app: launch(),
        server,
        settle,
        emit: async (frame: ServerFrame) => {
            server.emit(frame)
            await settle()
        },
        heartbeat: () => phone.emit({ type: 'heartbeat', now: Date.now() }),
        /** Runs the location task, and says whether its job has ended with no time passing. */
        fix: async () => {
            const hasEnded = jest.fn()
            const coords = {
                latitude: DEPOT.lat,
                longitude: DEPOT.lng,
                accuracy: 8,
            }
            void nativeSystem
                .task({
                    data: { locations: [{ coords, timestamp: Date.now() }] },
                })
                .then(hasEnded)
            await settle()
            return hasEnded.mock.calls.length > 0
        },
        setSignal: async (hasSignal: boolean) => {
            surroundings.setState({ airplane: !hasSignal })
            await settle()
        },
        setLocked: async (isLocked: boolean) => {
            setAppState(isLocked ? 'background' : 'active')
            await settle()
        },
        /** Time passes in steps, each ending with `wake`. A locked Android phone fires no timer. */
        pass: async (
            milliseconds: number,
            wake?: () => Promise<unknown>,
            step = 5 * SECOND,
        ) => {
            for (let left = milliseconds; left > 0; left -= step) {
                const span = Math.min(step, left)
                if (isIos || AppState.currentState === 'active')
                    await jest.advanceTimersByTimeAsync(span)
                else jest.setSystemTime(Date.now() + span)
                await wake?.()
            }
        },
        kill: () => {
            // Clearing the timers winds the fake clock back.
            const now = Date.now()
            jest.clearAllTimers()
            jest.setSystemTime(now)
            server.sockets.clear()
            nativeSystem.stateListeners.clear()
        },
        relaunch: async (state: 'active' | 'background') => {
            phone.kill()
            setAppState(state)
            phone.app = launch()
            await settle()
        },
    }

    await phone.app.ready
    await phone.app.session.signIn({ token: 'the-token', account })
    await settle()
    await phone.emit({ type: 'snapshot', now: Date.now(), alerts: [] })
    if (role === 'patroller') await phone.app.todaysRounds.read()
    // The list is stored a moment after it is read.
    await phone.pass(SECOND)
    return phone
}

export { isIos, nativeSystem, readLockScreen } from './nativeSystem'
