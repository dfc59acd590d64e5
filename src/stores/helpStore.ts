import type { HelpEndReason } from '@wardline/domain/help/history'
import type { HelpAssignment } from '@wardline/domain/help/schemas'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface HelpState {
    /** The requests to this patroller that have not ended, oldest first, with their unsent answers applied. */
    readonly assignments: readonly HelpAssignment[]
    /** How the last of them ended, until that is dismissed. It is `unknown` where the phone missed the end. */
    readonly ending: HelpEndReason | 'unknown' | null
}

export type HelpStore = StoreApi<HelpState>

export const NO_HELP: HelpState = { assignments: [], ending: null }

export function createHelpStore(): HelpStore {
    return createStore(() => NO_HELP)
}
