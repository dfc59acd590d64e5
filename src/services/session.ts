import {
    account as accountSchema,
    type Account,
} from '@wardline/domain/accounts/schemas'
import {
    type SignInResult,
    signInApi,
} from '@wardline/domain/accounts/signInApi'
import {
    type ProfileChange,
    usersApi,
} from '@wardline/domain/accounts/usersApi'
import { SECOND } from '@wardline/domain/time/units'
import type { Devices } from '../device/devices'
import {
    onReconnect,
    type ConnectivityStore,
} from '../stores/connectivityStore'
import { type SessionStore, SIGNED_OUT } from '../stores/sessionStore'
import type { Api } from './api'
import { ignoreApiError } from './apiError'
import type { ErrorLog } from './errorLog/errorLog'
import { parseJson } from './storage'
import { createUnsentSignOuts } from './unsentSignOuts'

const MIN_RETRY_DELAY = SECOND / 2
const MAX_RETRY_DELAY = 5 * SECOND
const RESTORE_TIMEOUT = 2 * SECOND

export interface Session {
    readonly store: SessionStore
    /** Brings back the last sign-in, with no need of a connection. After a few failures it settles, and goes on trying. */
    readonly restore: () => Promise<void>
    /** Whether there may be a sign-in that has yet to come back. */
    readonly isRestoring: () => boolean
    readonly signIn: (result: SignInResult) => Promise<void>
    /** Reads the account again. With no connection, the one that is known stays. */
    readonly refresh: () => Promise<void>
    readonly changeProfile: (change: ProfileChange) => Promise<void>
    readonly signOut: () => Promise<void>
}

interface SessionDeps {
    readonly store: SessionStore
    readonly api: Api
    readonly connectivity: ConnectivityStore
    readonly devices: Devices
    readonly errorLog: ErrorLog
}

// Named after the start of its token, so that a stored account can never be paired with someone else's.
function getAccountKey(token: string): string {
    return `wardline.account.${token.slice(0, 8)}`
}

function sleep(milliseconds: number): Promise<void> {
    return new Promise((resolve) => setTimeout(resolve, milliseconds))
}

export function createSession({
    store,
    api,
    connectivity,
    devices: { tokenStore, storage, system },
    errorLog,
}: SessionDeps): Session {
    // This copy only serves a start with no connection, so a full disk must not keep anyone from signing in.
    function saveAccount(token: string, account: Account): Promise<void> {
        return storage
            .setItem(getAccountKey(token), JSON.stringify(account))
            .catch(errorLog.catchAs('account.write'))
    }

    async function removeAccount(token: string | null): Promise<void> {
        if (token !== null)
            await storage
                .removeItem(getAccountKey(token))
                .catch(errorLog.catchAs('account.remove'))
    }

    const unsentSignOuts = createUnsentSignOuts(api, storage, errorLog)
    let isRestoring = false
    let requestCount = 0
    let latestAnswered = 0

    /** A reply is dropped where a later call was answered first, or someone else has signed in. */
    async function updateAccount(
        fetchAccount: () => Promise<Account | null>,
    ): Promise<void> {
        const { token } = store.getState()
        if (token === null) return
        requestCount += 1
        const call = requestCount
        const account = await fetchAccount()
        if (
            !account ||
            call < latestAnswered ||
            token !== store.getState().token
        )
            return
        latestAnswered = call
        store.setState({ account })
        await saveAccount(token, account)
    }

    function refresh(): Promise<void> {
        return updateAccount(() => api.call(signInApi.me).catch(ignoreApiError))
    }

    async function resume(): Promise<void> {
        // A keychain that is locked or busy is not a sign-out.
        const token = await tokenStore
            .read()
            .catch(errorLog.catchAs('token.read'))
        if (token === null) isRestoring = false
        if (!token) return
        const row = await storage
            .getItem(getAccountKey(token))
            .catch(errorLog.catchAs('account.read'))
        if (!isRestoring) return
        const account = parseJson(
            accountSchema,
            row,
            errorLog.catchAs('account.parse'),
        )
        store.setState({ token, account })
        const refreshing = refresh()
        if (!account) await refreshing
    }

    async function retryResume(): Promise<void> {
        let delay = MIN_RETRY_DELAY
        while (isRestoring) {
            await sleep(delay)
            delay = Math.min(2 * delay, MAX_RETRY_DELAY)
            await resume()
        }
    }

    function resumeNow(): void {
        if (isRestoring) void resume()
        unsentSignOuts.send()
    }

    store.subscribe(({ account, expired }) => {
        if (account || expired) isRestoring = false
    })
    onReconnect(connectivity, resumeNow)
    system.onForeground(resumeNow)

    return {
        store,
        refresh,
        restore: async () => {
            isRestoring = true
            void unsentSignOuts.restore()
            await resume()
            await new Promise<void>((resolve) => {
                const limit = setTimeout(resolve, RESTORE_TIMEOUT)
                void retryResume().then(() => {
                    clearTimeout(limit)
                    resolve()
                })
            })
        },
        isRestoring: () => isRestoring,
        signIn: async ({ token, account }) => {
            isRestoring = false
            await removeAccount(store.getState().token)
            await saveAccount(token, account)
            try {
                await tokenStore.write(token)
            } catch (error) {
                errorLog.record('token.write', error)
                // This sign-in lasts while the app runs, and a restart must not bring back the one before it.
                await tokenStore.clear().catch(errorLog.catchAs('token.remove'))
            }
            store.setState({ token, account, expired: false })
        },
        changeProfile: (body) =>
            updateAccount(async () => {
                const user = await api.call(usersApi.changeProfile, { body })
                const membership = store.getState().account?.membership
                return membership
                    ? { email: user.email, membership: { ...membership, user } }
                    : null
            }),
        signOut: async () => {
            const { token } = store.getState()
            const settle =
                token === null
                    ? undefined
                    : await unsentSignOuts
                          .add(token)
                          .catch(errorLog.catchAs('signOut.write'))
            await tokenStore.clear().catch(errorLog.catchAs('token.remove'))
            // Nothing is awaited between these two, or the closing socket would look like an expired session.
            void api
                .call(signInApi.signOut)
                .catch(ignoreApiError)
                .then((reply) => settle?.(reply !== null))
            store.setState(SIGNED_OUT)
            await removeAccount(token)
        },
    }
}
