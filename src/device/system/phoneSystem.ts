import { setStringAsync } from 'expo-clipboard'
import {
    notificationAsync,
    NotificationFeedbackType,
    selectionAsync,
} from 'expo-haptics'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { openSettings, openURL } from 'expo-linking'
import { AppState } from 'react-native'
import { catchDeviceError } from '../diagnostics/deviceErrors'
import type { System, Haptic } from './system'
import { toTelUrl } from './telUrl'

const HAPTICS: Record<Haptic, () => Promise<void>> = {
    tick: () => selectionAsync(),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
    failure: () => notificationAsync(NotificationFeedbackType.Error),
}

const wakeLockHolders = new Set<unknown>()

// Android flags its window only as the first tag is taken, and a new window has no flag, so the one tag is given
// back first. It refuses both calls while the background task runs with no screen.
async function renewWakeLock(): Promise<void> {
    await deactivateKeepAwake().catch(catchDeviceError('wakeLock'))
    if (wakeLockHolders.size > 0)
        await activateKeepAwakeAsync().catch(catchDeviceError('wakeLock'))
}

function onForeground(handler: () => void): () => void {
    const subscription = AppState.addEventListener('change', (state) => {
        if (state === 'active') handler()
    })
    return () => {
        subscription.remove()
    }
}

export const phoneSystem: System = {
    haptic: (kind) => {
        void HAPTICS[kind]()
    },
    dial: async (number) => {
        await openURL(toTelUrl(number))
    },
    openLink: async (url) => {
        await openURL(url)
    },
    copy: async (text) => {
        await setStringAsync(text)
    },
    openSettings: async () => {
        await openSettings()
        return true
    },
    keepAwake: () => {
        const stopRenewing = onForeground(() => void renewWakeLock())
        wakeLockHolders.add(stopRenewing)
        void renewWakeLock()
        return () => {
            stopRenewing()
            wakeLockHolders.delete(stopRenewing)
            void renewWakeLock()
        }
    },
    watchStatus: (onChange) => {
        const report = (state: unknown): void => {
            onChange(
                state === 'active' || state === 'background'
                    ? state
                    : 'inactive',
            )
        }
        report(AppState.currentState)
        AppState.addEventListener('change', report)
    },
    onForeground,
}
