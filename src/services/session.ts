import {
    account as accountSchema,
    type Account,
} from '@wardline/domain/accounts/schemas'
import { type Admission, signInApi } from '@wardline/domain/accounts/signInApi'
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

    function remember(token: string, account: Account): Promise<void> {
        return storage.setItem(accountKey(token), JSON.stringify(account))
    }

    async function refresh(): Promise<void> {
        const { token } = store.getState()
        const account =
            token && (await api.call(signInApi.me).catch(() => null))
        if (!account || token !== store.getState().token) return
        store.setState({ account })
        await remember(token, account)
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
            await remember(token, account)
            await tokenStore.write(token)
            store.setState({ token, account, lapsed: false })
        },
        end: async () => {
            const { token } = store.getState()
            api.call(signInApi.signOut).catch(() => undefined)
            await tokenStore.clear()
            store.setState(SIGNED_OUT)
            if (token !== null) await storage.removeItem(accountKey(token))
        },
    }
}
