import { createStore, type StoreApi } from 'zustand/vanilla'
import type { Core } from '../core'
import { onPatroller } from './patroller'
import type { TodaysRounds } from './todaysRounds'

/** When the patroller's rounds were last read, or null where they never were. */
export type ListAgeStore = StoreApi<{ readonly readAt: number | null }>

// The query cache has a time of its own, but by the phone's clock, which may be wrong or changed.
export function keepListAge(
    { session, clock, devices: { storage } }: Core,
    today: TodaysRounds,
): ListAgeStore {
    const store: ListAgeStore = createStore(() => ({
        readAt: null as number | null,
    }))
    let key: string | null = null

    async function restore(own: string): Promise<void> {
        const stored = Number(await storage.getItem(own))
        if (own === key && stored > (store.getState().readAt ?? 0))
            store.setState({ readAt: stored })
    }

    onPatroller(session.store, (patrollerId) => {
        key = patrollerId && `wardline.roundsReadAt.${patrollerId}`
        store.setState({ readAt: null })
        if (key) restore(key).catch(() => undefined)
    })
    today.onRead(() => {
        const readAt = clock.now()
        store.setState({ readAt })
        if (key) storage.setItem(key, String(readAt)).catch(() => undefined)
    })

    return store
}
