import {
    account as accountSchema,
    type Account,
} from '@wardline/domain/accounts/schemas'
import { type Admission, signInApi } from '@wardline/domain/accounts/signInApi'
import {
    type ProfileChange,
    usersApi,
} from '@wardline/domain/accounts/usersApi'
import { SECOND } from '@wardline/domain/time/units'
import type { Devices } from '../device/devices'
import { type SessionStore, SIGNED_OUT } from '../stores/sessionStore'
import type { Api } from './api'

export interface Session {
    readonly store: SessionStore
    /** Brings back the last sign-in, with no need of a connection. */
    readonly restore: () => Promise<void>
    readonly begin: (admission: Admission) => Promise<void>
    /** Reads the account again. With no connection, the one that is known stays. */
    readonly refresh: () => Promise<void>
    readonly changeProfile: (change: ProfileChange) => Promise<void>
    readonly end: () => Promise<void>
}

// Named after the start of its token, so that a stored account can never be paired with someone else's.
function accountKey(token: string): string {
    return `wardline.account.${token.slice(0, 8)}`
}

export function createSession(
    store: SessionStore,
    api: Api,
    { tokenStore, storage }: Pick<Devices, 'tokenStore' | 'storage'>,
): Session {
    // A keychain that is locked or busy is not a sign-out.
    async function readToken(): Promise<string | null> {
        for (;;) {
            try {
                return await tokenStore.read()
            } catch {
                await new Promise((resolve) => setTimeout(resolve, SECOND))
            }
        }
    }

    // This copy only serves a start with no connection, so a full disk must not keep anyone from signing in.
    function remember(token: string, account: Account): Promise<void> {
        return storage
            .setItem(accountKey(token), JSON.stringify(account))
            .catch(() => undefined)
    }

    let callsMade = 0
    let latestHeard = 0

    /** A reply is dropped where a later call was answered first, or someone else has signed in. */
    async function learn(ask: () => Promise<Account | null>): Promise<void> {
        const { token } = store.getState()
        if (token === null) return
        callsMade += 1
        const call = callsMade
        const account = await ask()
        if (!account || call < latestHeard || token !== store.getState().token)
            return
        latestHeard = call
        store.setState({ account })
        await remember(token, account)
    }

    function refresh(): Promise<void> {
        return learn(() => api.call(signInApi.me).catch(() => null))
    }

    return {
        store,
        refresh,
        restore: async () => {
            const token = await readToken()
            if (token === null) return
            const stored = await storage.getItem(accountKey(token))
            const account =
                accountSchema.safeParse(JSON.parse(stored ?? 'null')).data ??
                null
            store.setState({ token, account })
            const refreshing = refresh()
            if (!account) await refreshing
        },
        begin: async ({ token, account }) => {
            const earlier = store.getState().token
            if (earlier !== null) await storage.removeItem(accountKey(earlier))
            await remember(token, account)
            await tokenStore.write(token)
            store.setState({ token, account, lapsed: false })
        },
        changeProfile: (body) =>
            learn(async () => {
                const user = await api.call(usersApi.changeProfile, { body })
                const membership = store.getState().account?.membership
                return membership
                    ? { email: user.email, membership: { ...membership, user } }
                    : null
            }),
        end: async () => {
            const { token } = store.getState()
            await tokenStore.clear()
            // Nothing is awaited between these two, or the closing socket would pass for a lost sign-in.
            api.call(signInApi.signOut).catch(() => undefined)
            store.setState(SIGNED_OUT)
            if (token !== null) await storage.removeItem(accountKey(token))
        },
    }
}
