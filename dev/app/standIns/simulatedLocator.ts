import type { Fix } from '@wardline/domain/geo/position'
import { SECOND } from '@wardline/domain/time/units'
import type { Locator } from '../../../src/device/locator/locator'
import { type SimulatedPhone, getPhoneTime } from '../phone/simulatedPhone'

export function simulatedLocator(phone: SimulatedPhone): Locator {
    function currentFix(): Fix | null {
        const { point, accuracyM, permission } = phone.getState()
        if (!point || permission === 'denied' || permission === 'undetermined')
            return null
        return {
            lat: point.lat,
            lng: point.lng,
            accuracyM,
            at: getPhoneTime(phone),
            mocked: false,
        }
    }

    return {
        permission: () => Promise.resolve(phone.getState().permission),
        askPermission: (reach) => {
            if (phone.getState().permission === 'undetermined')
                phone.setState({ permission: reach })
            return Promise.resolve(phone.getState().permission)
        },
        watch: (onFix) => {
            const report = (): void => {
                const fix = currentFix()
                if (fix) onFix(fix)
            }
            const first = setTimeout(report)
            const ticker = setInterval(report, 5 * SECOND)
            const unsubscribe = phone.subscribe(report)
            return () => {
                clearTimeout(first)
                clearInterval(ticker)
                unsubscribe()
            }
        },
        lastKnown: () => Promise.resolve(currentFix()),
        startBackground: () =>
            Promise.resolve(phone.getState().permission === 'always'),
        stopBackground: () => Promise.resolve(),
        onBackgroundFixes: () => undefined,
    }
}
