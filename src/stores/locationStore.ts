import type { Fix } from '@wardline/domain/geo/position'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface LocationState {
    /** The newest known fix, timed by the phone's own clock. */
    readonly fix: Fix | null
    /** The round whose route is being recorded. */
    readonly roundId: string | null
    /** Whether fixes go on with the app in the background. Null while nothing needs them. */
    readonly background: boolean | null
}

export type LocationStore = StoreApi<LocationState>

export function createLocationStore(): LocationStore {
    return createStore<LocationState>(() => ({
        fix: null,
        roundId: null,
        background: null,
    }))
}
