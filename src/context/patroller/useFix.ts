import type { Fix } from '@wardline/domain/geo/position'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useServices } from '../ServicesContext'

/** Keeps the fix fresh for as long as the component is mounted, for whatever it may record. */
export function useLocationWatch(): void {
    const { locationWatcher } = useServices()
    useEffect(() => locationWatcher.watch(), [locationWatcher])
}

/** The newest fix, timed by the phone's own clock. */
export function useFix(): Fix | null {
    useLocationWatch()
    return useStore(useServices().locationWatcher.store, ({ fix }) => fix)
}
