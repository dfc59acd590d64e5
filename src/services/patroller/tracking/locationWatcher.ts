import { type Fix, isZeroZero } from '@wardline/domain/geo/position'
import pLimit from 'p-limit'
import { translator } from '../../../i18n/translator'
import {
    createLocationStore,
    type LocationStore,
} from '../../../stores/locationStore'
import { isInBackground } from '../../../stores/appStateStore'
import type { Core } from '../../core'

type Purpose = 'round' | 'sos' | 'help' | 'welfare' | 'urgent'

/** The one user of the locator, shared by screens, the round being walked and an SOS. */
export interface LocationWatcher {
    readonly store: LocationStore
    /** Keeps the store's fix fresh while the app is open, until the result is called. */
    readonly watch: () => () => void
    /** Keeps fixes coming in the background too, for as long as any purpose needs them. */
    readonly setBackgroundNeed: (purpose: Purpose, isNeeded: boolean) => void
    /** Keeps the background task on, and with it the app, where nothing needs its fixes. */
    readonly keepRunning: (isNeeded: boolean) => void
    /** Asks the system again, since permission may have changed or a killed app may have left its task running. */
    readonly renew: () => void
    readonly addFixes: (fixes: readonly Fix[]) => Promise<void>
    readonly onFix: (handler: (fix: Fix) => Promise<void>) => void
    /** Settles once the background task is as it should be. */
    readonly settled: () => Promise<void>
}

export function createLocationWatcher({
    appState,
    devices: { locator, clock },
    errorLog,
}: Core): LocationWatcher {
    const store = createLocationStore()
    const limit = pLimit(1)
    const purposes = new Set<Purpose>()
    const handlers: ((fix: Fix) => Promise<void>)[] = []
    let watchers = 0
    let mustKeepRunning = false
    let stopWatching: (() => void) | null = null

    function updateFix(fix: Fix | null): void {
        if (!fix || isZeroZero(fix)) return
        const held = store.getState().fix
        // A held fix from the future was timed before the clock was set back.
        if (!held || fix.at >= held.at || held.at > clock.now())
            store.setState({ fix })
    }

    async function addFixes(fixes: readonly Fix[]): Promise<void> {
        for (const fix of fixes) {
            updateFix(fix)
            await Promise.all(handlers.map((handle) => handle(fix)))
        }
    }

    // A watch that began without permission stays silent, so each new caller restarts it.
    function restartWatch(): void {
        stopWatching?.()
        stopWatching = null
        if (watchers + purposes.size === 0) return
        stopWatching = locator.watch((fix) => void addFixes([fix]))
        locator.lastKnown().then(updateFix, errorLog.catchAs('location.read'))
    }

    async function setBackground(): Promise<void> {
        if (purposes.size === 0 && !mustKeepRunning) {
            store.setState({ background: null })
            await locator
                .stopBackground()
                .catch(errorLog.catchAs('location.stop'))
            return
        }
        // Android refuses this call from the background, even for a task that is running.
        if (isInBackground(appState.getState()) && store.getState().background)
            return
        // The same text for a round and an SOS: whoever sees the phone must not learn that help was called.
        const background = await locator
            .startBackground({
                title: translator.t('common.appName'),
                body: translator.t('sync.trackingNotice'),
            })
            .catch(errorLog.catchAs('location.start'))
        store.setState({ background: background ?? false })
    }

    function renew(): void {
        restartWatch()
        void limit(setBackground)
    }

    return {
        store,
        addFixes,
        renew,
        watch: () => {
            watchers += 1
            restartWatch()
            return () => {
                watchers -= 1
                if (watchers + purposes.size === 0) restartWatch()
            }
        },
        setBackgroundNeed: (purpose, isNeeded) => {
            if (purposes.has(purpose) === isNeeded) return
            if (isNeeded) purposes.add(purpose)
            else purposes.delete(purpose)
            renew()
        },
        keepRunning: (isNeeded) => {
            if (mustKeepRunning === isNeeded) return
            mustKeepRunning = isNeeded
            if (purposes.size === 0) void limit(setBackground)
        },
        onFix: (handler) => {
            handlers.push(handler)
        },
        settled: () => limit(() => Promise.resolve()),
    }
}
