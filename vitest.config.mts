import { defineConfig } from 'vitest/config'

export default defineConfig({
    test: {
        include: ['{domain,server,dev/server,scripts}/**/*.test.ts'],
        globalSetup: 'dev/server/checkDatabase.ts',
        // Each server under test holds several connections, and PostgreSQL allows 100 by default.
        maxWorkers: 2,
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    },
})
