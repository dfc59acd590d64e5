import { createStore, type StoreApi } from 'zustand/vanilla'

export interface SeriousReportState {
    /** The occurrences of high severity whose latest text the server does not have. */
    readonly unsentIds: readonly string[]
    /** The latest reached the server with no desk connected. */
    readonly noDesk: boolean
}

export type SeriousReportStore = StoreApi<SeriousReportState>

export const NO_SERIOUS_REPORTS: SeriousReportState = {
    unsentIds: [],
    noDesk: false,
}

export function createSeriousReportStore(): SeriousReportStore {
    return createStore<SeriousReportState>(() => NO_SERIOUS_REPORTS)
}
