import { expect, jest, test } from '@jest/globals'
import { getItemAsync, setItemAsync } from 'expo-secure-store'
import { phoneTokenStore } from './phoneTokenStore'

jest.mock('expo-secure-store', () => {
    const keychain = new Map<string, string>()
    return {
        AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
            'after first unlock, this device only',
        getItemAsync: jest.fn(async (key: string) => keychain.get(key) ?? null),
        setItemAsync: jest.fn(async (key: string, value: string) =>
            keychain.set(key, value),
        ),
        deleteItemAsync: async (key: string) => keychain.delete(key),
    }
})

test('the token is kept where a locked phone can read it, until sign-out', async () => {
    await phoneTokenStore.write('night-shift')
    expect(jest.mocked(setItemAsync).mock.lastCall![2]).toEqual({
        keychainAccessible: 'after first unlock, this device only',
    })
    expect(await phoneTokenStore.read()).toBe('night-shift')
    await phoneTokenStore.clear()
    expect(await phoneTokenStore.read()).toBeNull()
})

test('a keychain that cannot be read is not taken for a sign-out', async () => {
    jest.mocked(getItemAsync).mockRejectedValueOnce(
        new Error('User interaction is not allowed.'),
    )
    await expect(phoneTokenStore.read()).rejects.toThrow('not allowed')
})
