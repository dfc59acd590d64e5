import { reportDeviceError } from '../diagnostics/deviceErrors'
import type { System, Haptic } from './system'
import { toTelUrl } from './telUrl'
import { vibrateBrowser } from './vibrateBrowser'

const PATTERNS: Record<Haptic, number[]> = {
    tick: [10],
    success: [30, 60, 30],
    warning: [120],
    failure: [80, 60, 80, 60, 80],
}

function onForeground(handler: () => void): () => void {
    const onChange = (): void => {
        if (!document.hidden) handler()
    }
    document.addEventListener('visibilitychange', onChange)
    return () => {
        document.removeEventListener('visibilitychange', onChange)
    }
}

/** Null where the browser refuses, as it does for a hidden tab or a low battery. */
async function requestWakeLock(): Promise<WakeLockSentinel | null> {
    try {
        return await navigator.wakeLock.request()
    } catch (error) {
        reportDeviceError('wakeLock', error)
        return null
    }
}

export const browserSystem: System = {
    haptic: (kind) => {
        vibrateBrowser(PATTERNS[kind])
    },
    dial: (number) => {
        // Navigating this tab instead would close its socket in some browsers.
        window.open(toTelUrl(number), '_blank', 'noopener')
        return Promise.resolve()
    },
    openLink: (url) => {
        window.open(url, '_blank', 'noopener')
        return Promise.resolve()
    },
    copy: (text) => navigator.clipboard.writeText(text),
    openSettings: () => Promise.resolve(false),
    keepAwake: () => {
        let lock = requestWakeLock()
        // A browser lets go of the lock whenever the tab is hidden.
        const stopRenewing = onForeground(() => {
            lock = requestWakeLock()
        })
        return () => {
            stopRenewing()
            void lock.then((held) => held?.release())
        }
    },
    watchStatus: (onChange) => {
        const report = (): void => {
            onChange(document.hidden ? 'inactive' : 'active')
        }
        report()
        document.addEventListener('visibilitychange', report)
    },
    onForeground,
}
