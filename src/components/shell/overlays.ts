import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { create } from 'zustand'

const useOverlayCount = create(() => 0)

/** Whether a dialog is to be drawn. It is hidden while another page, such as SOS, is open on top of its own. */
export function useOverlay(isOpen = true): boolean {
    const isFocused = useIsFocused()
    // A page that is not in front can still open its discard dialog.
    const [openedInFront] = useState(isFocused)
    const isShown = isOpen && (isFocused || !openedInFront)

    useEffect(() => {
        if (!isShown) return
        useOverlayCount.setState((count) => count + 1)
        return () => {
            useOverlayCount.setState((count) => count - 1)
        }
    }, [isShown])

    return isShown
}

export function useIsOverlaid(): boolean {
    return useOverlayCount((count) => count > 0)
}
