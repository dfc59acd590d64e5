import { createStore, type StoreApi } from 'zustand/vanilla'
import type { UrgentItem } from '../services/patroller/urgent/urgentItem'

export interface UrgentState {
    /** What the server has not accepted, oldest first. */
    readonly items: readonly UrgentItem[]
    /** How the last try failed, if something has waited ever since. */
    readonly failing: false | 'noAnswer' | 'serverError'
    /** An item could not be stored, so it lasts only while the app runs. */
    readonly unsaved: boolean
}

export type UrgentStore = StoreApi<UrgentState>

export const NO_URGENT_WRITES: UrgentState = {
    items: [],
    failing: false,
    unsaved: false,
}

export function createUrgentStore(): UrgentStore {
    return createStore<UrgentState>(() => NO_URGENT_WRITES)
}
