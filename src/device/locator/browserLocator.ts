import type { Fix } from '@wardline/domain/geo/position'
import { SECOND } from '@wardline/domain/time/units'
import { FIX_INTERVAL, toFix } from './fixes'
import type { LocationPermission, Locator } from './locator'

const FRESH = {
    enableHighAccuracy: true,
    maximumAge: SECOND,
    timeout: 3 * FIX_INTERVAL,
}

/** Talks to the browser itself, because expo-location stays silent there when permission is denied. */
export function createBrowserLocator(): Locator {
    let latest: Fix | null = null
    // Safari and Firefox go on reporting "prompt" after an answer that holds only for this visit.
    let answer: LocationPermission = 'undetermined'

    async function permission(): Promise<LocationPermission> {
        const { state } = await navigator.permissions.query({
            name: 'geolocation',
        })
        return (
            { granted: 'foreground', denied: 'denied', prompt: answer } as const
        )[state]
    }

    function locate(options: PositionOptions): Promise<Fix | null> {
        return new Promise((resolve) => {
            navigator.geolocation.getCurrentPosition(
                (reading) => {
                    answer = 'foreground'
                    latest = toFix(reading)
                    resolve(latest)
                },
                (error) => {
                    answer =
                        error.code === error.PERMISSION_DENIED
                            ? 'denied'
                            : 'foreground'
                    resolve(null)
                },
                options,
            )
        })
    }

    async function locateIfAllowed(
        options: PositionOptions,
    ): Promise<Fix | null> {
        return (await permission()) === 'foreground' ? locate(options) : null
    }

    return {
        permission,
        askPermission: async () => {
            // The time-out runs only once the person has answered.
            await locate({ ...FRESH, timeout: SECOND })
            return answer
        },
        // `watchPosition` says nothing while a guard stands still, and a checkpoint needs a fresh fix.
        canAskForAlways: () => Promise.resolve(false),
        watch: (onFix) => {
            let isStopped = false
            const report = (): void => {
                void locateIfAllowed(FRESH).then((fix) => {
                    if (fix && !isStopped) onFix(fix)
                })
            }
            const timer = setInterval(report, FIX_INTERVAL)
            report()
            return () => {
                isStopped = true
                clearInterval(timer)
            }
        },
        lastKnown: async () =>
            latest ?? locateIfAllowed({ maximumAge: Infinity, timeout: 0 }),
        startBackground: () => Promise.resolve(false),
        stopBackground: () => Promise.resolve(),
        onBackgroundFixes: () => undefined,
    }
}
