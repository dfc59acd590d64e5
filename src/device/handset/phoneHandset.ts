import { setStringAsync } from 'expo-clipboard'
import { randomUUID } from 'expo-crypto'
import {
    notificationAsync,
    NotificationFeedbackType,
    selectionAsync,
} from 'expo-haptics'
import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake'
import { openSettings, openURL } from 'expo-linking'
import { AppState } from 'react-native'
import type { Handset, Haptic } from './handset'
import { telAddress } from './telAddress'

const HAPTICS: Record<Haptic, () => Promise<void>> = {
    tick: () => selectionAsync(),
    success: () => notificationAsync(NotificationFeedbackType.Success),
    warning: () => notificationAsync(NotificationFeedbackType.Warning),
    failure: () => notificationAsync(NotificationFeedbackType.Error),
}

export const phoneHandset: Handset = {
    haptic: (kind) => {
        void HAPTICS[kind]()
    },
    dial: async (number) => {
        await openURL(telAddress(number))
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
        // Each holder has a tag of its own, so the screen stays on until the last lets go.
        const tag = randomUUID()
        // Android refuses both while the background task runs with no screen.
        activateKeepAwakeAsync(tag).catch(() => undefined)
        return () => {
            deactivateKeepAwake(tag).catch(() => undefined)
        }
    },
    onForeground: (handler) => {
        const subscription = AppState.addEventListener('change', (state) => {
            if (state === 'active') handler()
        })
        return () => {
            subscription.remove()
        }
    },
}
