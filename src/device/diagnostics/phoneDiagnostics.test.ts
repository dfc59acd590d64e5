import { afterEach, expect, jest, test } from '@jest/globals'
import { SECOND } from '@wardline/domain/time/units'
import * as Location from 'expo-location'
import { phoneLocator } from '../locator/phoneLocator'
import { phoneDiagnostics } from './phoneDiagnostics'

jest.mock('expo-location')

const CRASH = new TypeError('undefined is not a function')
const originalHandler = ErrorUtils.getGlobalHandler()

function listen(saving: Promise<void> = Promise.resolve()) {
    jest.useFakeTimers()
    const endApp = jest.fn()
    const log = jest.fn(() => saving)
    ErrorUtils.setGlobalHandler(endApp)
    phoneDiagnostics.onError(log)
    return { endApp, log }
}

afterEach(() => {
    ErrorUtils.setGlobalHandler(originalHandler)
    Object.assign(globalThis, { __DEV__: true, HermesInternal: undefined })
})

test('a fatal error ends the app only once it is stored', async () => {
    const saving = Promise.withResolvers<undefined>()
    const { endApp, log } = listen(saving.promise)

    ErrorUtils.reportFatalError(CRASH)
    await jest.advanceTimersByTimeAsync(0)
    expect(log).toHaveBeenCalledWith('uncaught', CRASH)
    expect(endApp).not.toHaveBeenCalled()

    saving.resolve()
    await jest.advanceTimersByTimeAsync(0)
    expect(endApp).toHaveBeenCalledWith(CRASH, true)
})

test('a disk that hangs does not keep a crashed app open', async () => {
    const { endApp } = listen(Promise.withResolvers<undefined>().promise)

    ErrorUtils.reportFatalError(CRASH)
    await jest.advanceTimersByTimeAsync(SECOND)

    expect(endApp).toHaveBeenCalledTimes(1)
})

test('a release build logs unhandled rejections', () => {
    const enablePromiseRejectionTracker = jest.fn()
    Object.assign(globalThis, {
        __DEV__: false,
        HermesInternal: { enablePromiseRejectionTracker },
    })
    const { log } = listen()

    enablePromiseRejectionTracker.mock.lastCall[0].onUnhandled(1, CRASH)

    expect(log).toHaveBeenCalledWith('unhandledRejection', CRASH)
})

test('an error that an adapter recovers from is logged', async () => {
    const { log } = listen()
    jest.mocked(Location.startLocationUpdatesAsync).mockRejectedValue(CRASH)

    await phoneLocator.startBackground({ title: '', body: '' })

    expect(log).toHaveBeenCalledWith('location.start', CRASH)
})
