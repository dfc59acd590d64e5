import { createStore, type StoreApi } from 'zustand/vanilla'

export interface UpdateState {
    /** The server has sent something that this version of the app could not read in full. */
    readonly outdated: boolean
    /** The server now serves another web build than the one that this page runs. */
    readonly newBuild: boolean
    /** The user has closed the notice that the app is outdated. */
    readonly dismissed: boolean
}

export type UpdateStore = StoreApi<UpdateState>

export function createUpdateStore(): UpdateStore {
    return createStore<UpdateState>(() => ({
        outdated: false,
        newBuild: false,
        dismissed: false,
    }))
}

export function hasUpdateNotice({
    newBuild,
    outdated,
    dismissed,
}: UpdateState): boolean {
    return newBuild || (outdated && !dismissed)
}
