import { defineConfig } from '@playwright/test'
import { findChromium } from '../dev/server/chromium.ts'
import { explainingSetup } from '../dev/server/setupProblem.ts'

export default defineConfig({
    testMatch: '*.spec.ts',
    testIgnore: 'screenshots.spec.ts',
    globalSetup: ['../dev/server/templateDatabase.ts', './support/prepare.ts'],
    outputDir: '../test-results',
    fullyParallel: true,
    forbidOnly: true,
    workers: 2,
    retries: 0,
    timeout: 120_000,
    expect: { timeout: 15_000 },
    reporter: 'list',
    use: {
        launchOptions: await explainingSetup(findChromium),
        actionTimeout: 15_000,
        locale: 'en-GB',
        screenshot: 'only-on-failure',
    },
})
