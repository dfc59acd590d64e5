import type { Fix } from '@wardline/domain/geo/position'
import { getCurrentFix } from '@wardline/domain/rounds/evidence'
import { useEffect } from 'react'
import { useStore } from 'zustand'
import { useServices } from '../ServicesContext'
import { useEverySecond } from '../useEverySecond'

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

/** The newest fix until it goes stale. It is the one that a record made now would carry. */
export function useCurrentFix(): Fix | null {
    const fix = useFix()
    const { clock } = useServices().devices
    return useEverySecond(() => getCurrentFix(fix, clock.now()))
}
