import type { Account, User } from '@wardline/domain/accounts/schemas'
import { createStore, type StoreApi } from 'zustand/vanilla'

export interface SessionState {
    readonly token: string | null
    readonly account: Account | null
    /** The server no longer takes the token. The account and its unsent work stay until someone signs in. */
    readonly expired: boolean
}

export type SessionStore = StoreApi<SessionState>

export const SIGNED_OUT: SessionState = {
    token: null,
    account: null,
    expired: false,
}

export function createSessionStore(): SessionStore {
    return createStore<SessionState>(() => SIGNED_OUT)
}

export function getUser({ account }: SessionState): User | null {
    return account?.membership?.user ?? null
}
