import { useIsFocused } from 'expo-router'
import { useEffect, useState } from 'react'
import { create } from 'zustand'

const useCount = create(() => 0)

/** Whether a dialog is to be drawn. It steps aside while another page, such as SOS, is open on top of its own. */
export function useOverlay(isOpen = true): boolean {
    const isFocused = useIsFocused()
    // A page further back asks about its draft from there.
    const [openedInFront] = useState(isFocused)
    const isShown = isOpen && (isFocused || !openedInFront)

    useEffect(() => {
        if (!isShown) return
        useCount.setState((count) => count + 1)
        return () => {
            useCount.setState((count) => count - 1)
        }
    }, [isShown])

    return isShown
}

export function useIsOverlaid(): boolean {
    return useCount((count) => count > 0)
}
