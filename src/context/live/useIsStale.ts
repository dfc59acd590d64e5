import { useDeferredValue } from 'react'
import { useStore } from 'zustand'
import { useServices } from '../ServicesContext'

/** Whether what was read may have changed unseen: its latest read failed, or the server's events are not arriving. */
export function useIsStale(result?: { readonly error: Error | null }): boolean {
    // Deferred like the lists, or a reconnection would vouch for their old content for a frame.
    const isCutOff = useDeferredValue(
        useStore(useServices().live.store, ({ stale }) => stale),
    )
    return isCutOff || Boolean(result?.error)
}
