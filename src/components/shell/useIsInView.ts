import { useIsFocused } from 'expo-router'
import { useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useIsOverlaid } from './overlays'

function watchAppState(onChange: () => void): () => void {
    const subscription = AppState.addEventListener('change', onChange)
    return () => {
        subscription.remove()
    }
}

/** Whether the user can see this screen: it is focused, under no dialog, and the app is in the foreground. */
export function useIsInView(): boolean {
    const isFocused = useIsFocused()
    const isOverlaid = useIsOverlaid()
    const isAppActive = useSyncExternalStore(
        watchAppState,
        () => AppState.currentState === 'active',
    )
    return isFocused && isAppActive && !isOverlaid
}
