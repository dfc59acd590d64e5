import { createStore, type StoreApi } from 'zustand/vanilla'

export interface ToastState {
    readonly text: string | null
    /** Counts toasts, so that the same text shown twice restarts its timer. */
    readonly shown: number
    readonly show: (text: string) => void
    readonly dismiss: () => void
}

export type ToastStore = StoreApi<ToastState>

export function createToastStore(): ToastStore {
    return createStore<ToastState>((set) => ({
        text: null,
        shown: 0,
        show: (text) => {
            set(({ shown }) => ({ text, shown: shown + 1 }))
        },
        dismiss: () => {
            set({ text: null })
        },
    }))
}
