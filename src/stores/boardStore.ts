import type { RoundSummary } from '@wardline/domain/rounds/schemas'
import type { LivePosition } from '@wardline/domain/tracking/schemas'
import { createStore, type StoreApi } from 'zustand/vanilla'

export type PositionsByRound = ReadonlyMap<string, LivePosition>

/** The rounds that a desk watches. They are kept apart from the alerts, so that no moving guard redraws the banner. */
export interface BoardState {
    /** In progress, due next and just ended. Undefined until first read. */
    readonly rounds: readonly RoundSummary[] | undefined
    readonly positions: PositionsByRound
    readonly error: Error | null
}

export type BoardStore = StoreApi<BoardState>

export const EMPTY_BOARD: BoardState = {
    rounds: undefined,
    positions: new Map(),
    error: null,
}

export function createBoardStore(): BoardStore {
    return createStore<BoardState>(() => EMPTY_BOARD)
}
