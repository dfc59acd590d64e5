import * as SecureStore from 'expo-secure-store'
import type { TokenStore } from './tokenStore'

const KEY = 'wardline.token'
// The background task must read it while the phone is locked, and no backup may carry it to another phone.
const OPTIONS = {
    keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
}

export const phoneTokenStore: TokenStore = {
    read: () => SecureStore.getItemAsync(KEY, OPTIONS),
    write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
    clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
}
