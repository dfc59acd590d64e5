import { createStore, type StoreApi } from 'zustand/vanilla'

export interface SelectedItem {
    readonly kind: 'alert' | 'round'
    readonly id: string
}

export interface SelectionState {
    /** What the desk's map and panel show. */
    readonly selected: SelectedItem | null
    /** The site that the desk's lists are narrowed to. It never hides an emergency. */
    readonly siteId: string | undefined
}

export type SelectionStore = StoreApi<SelectionState>

export const NO_SELECTION: SelectionState = {
    selected: null,
    siteId: undefined,
}

export function createSelectionStore(): SelectionStore {
    return createStore<SelectionState>(() => NO_SELECTION)
}
