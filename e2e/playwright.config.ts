import { availableParallelism } from 'node:os'
import { defineConfig } from '@playwright/test'
import { findChromium } from '../testing/chromium.ts'
import { exitOnSetupError } from '../dev/server/setupError.ts'

export default defineConfig({
    testMatch: '*.spec.ts',
    testIgnore: 'screenshots.spec.ts',
    globalSetup: ['../testing/templateDatabase.ts', './support/globalSetup.ts'],
    outputDir: '../test-results',
    fullyParallel: true,
    forbidOnly: true,
    // Each worker has a server, and PostgreSQL allows 100 connections by default.
    workers: Math.min(availableParallelism(), 4),
    retries: 0,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        launchOptions: await exitOnSetupError(findChromium),
        actionTimeout: 15_000,
        locale: 'en-GB',
        screenshot: 'only-on-failure',
    },
})
