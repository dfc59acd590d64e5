const UNCOMPILED = [
    '(jest-)?react-native',
    '@react-native',
    'expo',
    '@expo',
    'nativewind',
    'standard-navigation',
    'supercluster',
    'kdbush',
    'p-limit',
    'yocto-queue',
    'fast-check',
    'pure-rand',
]

function on(platform, testMatch) {
    return {
        displayName: platform,
        preset: `jest-expo/${platform}`,
        roots: ['<rootDir>/src', '<rootDir>/dev/app'],
        testMatch,
        resolver: 'react-native-reanimated/jest/resolver',
        moduleNameMapper: { '\\.css$': '<rootDir>/src/test/cssStub.ts' },
        setupFilesAfterEnv: ['<rootDir>/src/test/setupTests.ts'],
        transformIgnorePatterns: [
            `/node_modules/(?!${UNCOMPILED.join('|')})`,
            '/node_modules/(react-native-reanimated/plugin|@react-native/babel-preset)/',
        ],
    }
}

// Screens and whatever uses a phone's adapters run as both phones. Plain TypeScript is the same on each, so it runs once.
module.exports = {
    testTimeout: 120_000,
    // By default Jest would leave one of two cores idle.
    maxWorkers: '100%',
    projects: [
        on('ios', ['**/*.test.ts?(x)']),
        on('android', [
            '**/*.test.tsx',
            '**/device/**/*.test.ts',
            '**/*.locked.test.ts',
        ]),
    ],
}
