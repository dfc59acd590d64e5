import { availableParallelism, tmpdir } from 'node:os'
import path from 'node:path'
import { defineConfig } from 'vitest/config'

export default defineConfig({
    test: {
        include: ['{domain,server,dev/server,testing,scripts}/**/*.test.ts'],
        globalSetup: 'testing/templateDatabase.ts',
        // Each test has a server and a database of its own and mocks no module, so files can share what they import.
        isolate: false,
        // For the server and vendor processes that tests start.
        env: { NODE_COMPILE_CACHE: path.join(tmpdir(), 'node-compile-cache') },
        // Each server under test holds several connections, and PostgreSQL allows 100 by default.
        maxWorkers: Math.min(availableParallelism(), 3),
        testTimeout: 60_000,
        hookTimeout: 60_000,
        expect: { requireAssertions: true, poll: { timeout: 15_000 } },
    },
})
