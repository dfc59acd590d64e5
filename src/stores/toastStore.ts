import { createStore, type StoreApi } from 'zustand/vanilla'

export interface ToastState {
    readonly text: string | null
    /** Counts toasts, so that the same text shown twice restarts its timer. */
    readonly shown: number
    /** Whether the user has pressed anything since the toast appeared. */
    readonly pressedSince: boolean
    readonly show: (text: string) => void
    readonly dismiss: () => void
    readonly onPress: () => void
    /** A toast goes along to the page that its own action opens, and no further. */
    readonly onNavigate: () => void
}

export type ToastStore = StoreApi<ToastState>

export function createToastStore(): ToastStore {
    return createStore<ToastState>((set, get) => ({
        text: null,
        shown: 0,
        pressedSince: false,
        show: (text) => {
            set(({ shown }) => ({
                text,
                shown: shown + 1,
                pressedSince: false,
            }))
        },
        dismiss: () => {
            set({ text: null })
        },
        onPress: () => {
            if (get().text !== null) set({ pressedSince: true })
        },
        onNavigate: () => {
            if (get().pressedSince) get().dismiss()
        },
    }))
}
