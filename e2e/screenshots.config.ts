import { defineConfig } from '@playwright/test'
import suite from './playwright.config.ts'

export default defineConfig(suite, {
    testMatch: 'screenshots.spec.ts',
    testIgnore: [],
})
