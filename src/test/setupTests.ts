import type * as NodeCrypto from 'node:crypto'
import { format } from 'node:util'
import { afterEach, beforeEach, jest } from '@jest/globals'
import 'react-native-gesture-handler/jestSetup'

jest.mock('react-native-worklets', () =>
    jest.requireActual('react-native-worklets/src/mock'),
)
jest.mock(
    'react-native-safe-area-context',
    () =>
        jest.requireActual<{ default: unknown }>(
            'react-native-safe-area-context/jest/mock',
        ).default,
)
jest.mock('expo-crypto', () => {
    const { hash, randomUUID } =
        jest.requireActual<typeof NodeCrypto>('node:crypto')
    return {
        randomUUID: () => randomUUID(),
        CryptoDigestAlgorithm: { SHA256: 'SHA-256' },
        digestStringAsync: (algorithm: string, text: string) =>
            Promise.resolve(hash(algorithm, text)),
    }
})
jest.mock('expo-linking', () => ({
    ...jest.requireActual<object>('expo-linking'),
    createURL: (path) => `wardline://${path}`,
    addEventListener: () => ({ remove: () => undefined }),
}))
jest.mock('../device/appSettings', () => ({
    appSettings: {
        salesUrl: 'https://wardline.example/sales',
        maps: { android: false, ios: false },
    },
}))
jest.mock('react-native-maps', () => ({
    __esModule: true,
    default: jest.fn(() => null),
    PROVIDER_GOOGLE: 'google',
}))
jest.mock(
    '@react-native-community/datetimepicker',
    () =>
        jest.requireActual<{ MockDateTimePicker: unknown }>(
            './MockDateTimePicker',
        ).MockDateTimePicker,
)

let messages: string[] = []

beforeEach(() => {
    messages = []
    for (const level of ['error', 'warn'] as const) {
        jest.spyOn(console, level).mockImplementation((...args) =>
            messages.push(format(...args)),
        )
    }
})

afterEach(() => {
    if (messages.length > 0)
        throw new Error(
            `The console was not silent:\n${messages.join('\n').slice(0, 1500)}`,
        )
})
