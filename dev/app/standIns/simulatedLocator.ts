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

    // The permission that the panel sets is a final answer. Only a phone that had never been asked can say more.
    let canAskForAlways = false

    return {
        permission: () => Promise.resolve(phone.getState().permission),
        askPermission: (reach) => {
            if (
                phone.getState().permission === 'undetermined' ||
                (canAskForAlways && reach === 'always')
            ) {
                phone.setState({ permission: reach })
                canAskForAlways = reach === 'foreground'
            }
            return Promise.resolve(phone.getState().permission)
        },
        canAskForAlways: () =>
            Promise.resolve(
                canAskForAlways && phone.getState().permission === 'foreground',
            ),
        watch: (onFix) => {
            const report = (): void => {
                const fix = currentFix()
                if (fix && !phone.getState().locked) onFix(fix)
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
        startBackground: (tracking) => {
            const isAllowed = phone.getState().permission === 'always'
            phone.system.setState({ tracking: isAllowed ? tracking : null })
            return Promise.resolve(isAllowed)
        },
        stopBackground: () => {
            phone.system.setState({ tracking: null })
            return Promise.resolve()
        },
        // As on Android, the task does not run without a fix.
        onBackgroundFixes: (handler) => {
            phone.system.subscribe(({ now, tracking }, before) => {
                const fix = currentFix()
                if (tracking && fix && now !== before.now) void handler([fix])
            })
        },
    }
}
