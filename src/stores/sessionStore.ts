import type { Account, User } from '@wardline/domain/accounts/schemas'
import { ROLES_WITH_ACCESS } from '@wardline/domain/api/endpoint'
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

export function hasDeskRole(session: SessionState): boolean {
    const user = getUser(session)
    return user !== null && ROLES_WITH_ACCESS.desk.includes(user.role)
}
