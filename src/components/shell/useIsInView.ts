import { useIsFocused } from 'expo-router'
import { useStore } from 'zustand'
import { useServices } from '../../context/ServicesContext'
import { useIsOverlaid } from './overlays'

/** Whether the user can see this screen: it is focused, under no dialog, and the app is in the foreground. */
export function useIsInView(): boolean {
    const isFocused = useIsFocused()
    const isOverlaid = useIsOverlaid()
    const isAppActive = useStore(
        useServices().appState,
        ({ status }) => status === 'active',
    )
    return isFocused && isAppActive && !isOverlaid
}
