import { createStore, type StoreApi } from 'zustand/vanilla'

export interface Subject {
    readonly kind: 'alert' | 'round'
    readonly id: string
}

export interface FocusState {
    /** What the desk's map and panel show. */
    readonly subject: Subject | null
    /** The site that the desk's lists are narrowed to. It never hides an emergency. */
    readonly siteId: string | undefined
}

export type FocusStore = StoreApi<FocusState>

export const UNFOCUSED: FocusState = { subject: null, siteId: undefined }

export function createFocusStore(): FocusStore {
    return createStore<FocusState>(() => UNFOCUSED)
}
