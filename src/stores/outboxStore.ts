import type { Round } from '@wardline/domain/rounds/schemas'
import { createStore, type StoreApi } from 'zustand/vanilla'
import type { OutboxItem } from '../services/patroller/outbox/storedItem'

export interface Stall {
    readonly reason: string
    /** Whether our server replied at all. */
    readonly answered: boolean
    readonly retryAt: number
    /** The server keeps failing on one item, and work that does not depend on it goes ahead. */
    readonly isSetAside: boolean
}

export interface OutboxState {
    /** Waiting and refused, in the order they were done. */
    readonly items: readonly OutboxItem[]
    /** The newest copy of each round that was worked on here, by id. */
    readonly rounds: Readonly<Record<string, Round>>
    /** The latest delivered writes to threads, which a thread that was read before them still lacks. */
    readonly recentlySent: readonly OutboxItem[]
    /** Rows that this release cannot read. They stay on the device. */
    readonly unreadable: number
    /** The latest attempt to store something failed. */
    readonly diskFull: boolean
    readonly sending: boolean
    /** Why the first waiting item has not gone, until something does. */
    readonly stall: Stall | null
}

export type OutboxStore = StoreApi<OutboxState>

export const EMPTY_OUTBOX: OutboxState = {
    items: [],
    rounds: {},
    recentlySent: [],
    unreadable: 0,
    diskFull: false,
    sending: false,
    stall: null,
}

/** Whether new work would have to wait. */
export function isStalled({ stall }: OutboxState): boolean {
    return stall !== null && !stall.isSetAside
}

export function createOutboxStore(): OutboxStore {
    return createStore<OutboxState>(() => EMPTY_OUTBOX)
}
