import type { Fix } from '@wardline/domain/geo/position'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useServices } from '../ServicesContext'

/** Keeps a fresh fix at hand for as long as the component is mounted, for whatever it may record. */
export function useFixAtHand(): void {
    const { tracker } = useServices()
    useEffect(() => tracker.watch(), [tracker])
}

/** The newest fix, timed by the phone's own clock. */
export function useFix(): Fix | null {
    useFixAtHand()
    return useStore(useServices().tracker.store, ({ fix }) => fix)
}
