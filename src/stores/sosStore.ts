import { createStore, type StoreApi } from 'zustand/vanilla'
import type { SosRecord } from '../services/patroller/sos/sosRecord'

export interface SosState extends SosRecord {
    /** Why the first unsent call has not gone. */
    readonly sendError: {
        readonly reason: string
        readonly answered: boolean
    } | null
    /** The record could not be stored, so it lasts only while the app runs. */
    readonly unsaved: boolean
}

export type SosStore = StoreApi<SosState>

export const NO_SOS: SosState = {
    unsent: [],
    pressId: null,
    alert: null,
    conversation: null,
    dismissed: false,
    sendError: null,
    unsaved: false,
}

export function createSosStore(): SosStore {
    return createStore<SosState>(() => NO_SOS)
}
