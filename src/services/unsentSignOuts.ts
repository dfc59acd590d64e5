import { signInApi } from '@wardline/domain/accounts/signInApi'
import { SECOND } from '@wardline/domain/time/units'
import { CryptoDigestAlgorithm, digestStringAsync } from 'expo-crypto'
import type { KeyValueStorage } from '../device/devices'
import type { Api } from './api'
import { ignoreApiError } from './apiError'
import type { ErrorLog } from './errorLog/errorLog'
import { readByPrefix } from './storage'

const PREFIX = 'wardline.signOut.'
const RETRY_INTERVAL = 15 * SECOND

export interface UnsentSignOuts {
    /** Picks up those from before the app started. */
    readonly restore: () => Promise<void>
    /** Gives back a function to call with whether the server has ended the token. */
    readonly add: (token: string) => Promise<(isEnded: boolean) => void>
    readonly send: () => void
}

/** Sign-outs that the server has yet to hear of. Only each token's hash is kept, which can end it but not use it. */
export function createUnsentSignOuts(
    api: Api,
    storage: KeyValueStorage,
    errorLog: ErrorLog,
): UnsentSignOuts {
    const waiting = new Set<string>()
    let retry: ReturnType<typeof setTimeout> | undefined

    function settle(tokenHash: string, isEnded: boolean): void {
        if (isEnded) {
            storage
                .removeItem(PREFIX + tokenHash)
                .catch(errorLog.catchAs('signOut.remove'))
            return
        }
        waiting.add(tokenHash)
        // A signed-out app makes no other request, so nothing else would notice that the server is back.
        retry ??= setTimeout(send, RETRY_INTERVAL)
    }

    function send(): void {
        clearTimeout(retry)
        retry = undefined
        for (const tokenHash of waiting) {
            waiting.delete(tokenHash)
            void api
                .call(signInApi.signOutByHash, { body: { tokenHash } })
                .catch(ignoreApiError)
                .then((reply) => {
                    settle(tokenHash, reply !== null)
                })
        }
    }

    return {
        send,
        restore: async () => {
            const stored = await readByPrefix(storage, PREFIX).catch(
                errorLog.catchAs('signOut.read'),
            )
            for (const tokenHash of stored ?? []) waiting.add(tokenHash)
            send()
        },
        add: async (token) => {
            const tokenHash = await digestStringAsync(
                CryptoDigestAlgorithm.SHA256,
                token,
            )
            await storage
                .setItem(PREFIX + tokenHash, tokenHash)
                .catch(errorLog.catchAs('signOut.write'))
            return (isEnded) => {
                settle(tokenHash, isEnded)
            }
        },
    }
}
