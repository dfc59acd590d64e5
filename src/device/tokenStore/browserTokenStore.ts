import type { TokenStore } from './tokenStore'

const KEY = 'wardline.token'

export function createBrowserTokenStore(storage: Storage): TokenStore {
    return {
        read: () => Promise.resolve(storage.getItem(KEY)),
        write: (token) => {
            storage.setItem(KEY, token)
            return Promise.resolve()
        },
        clear: () => {
            storage.removeItem(KEY)
            return Promise.resolve()
        },
    }
}
