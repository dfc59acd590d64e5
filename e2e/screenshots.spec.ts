import path from 'node:path'
import { expect } from '@playwright/test'
import { REPOSITORY } from '../scripts/expo.ts'
import {
    forEachViewportTheme,
    loadTour,
    tourNames,
} from './support/viewportThemes.ts'
import { DESKTOP, PHONE, test } from './support/test.ts'

const VIEWPORT_THEMES = {
    'phone-light': { viewport: PHONE, colorScheme: 'light' },
    'phone-dark': { viewport: PHONE, colorScheme: 'dark' },
    'desk-dark': { viewport: DESKTOP, colorScheme: 'dark' },
    'desk-light': { viewport: DESKTOP, colorScheme: 'light' },
} as const

for (const part of tourNames) {
    test(`pictures of ${part}`, async ({
        testServer,
        firm,
        open,
        advanceClocks,
    }) => {
        test.slow()
        const tour = await loadTour(part)
        await tour({ testServer, firm, open, advanceClocks }, (page, name) =>
            forEachViewportTheme(
                page,
                VIEWPORT_THEMES,
                async (viewportTheme) => {
                    await expect(page.locator('#root')).not.toBeEmpty()
                    await page.screenshot({
                        animations: 'disabled',
                        path: path.join(
                            REPOSITORY,
                            'screenshots',
                            part,
                            `${name}.${viewportTheme}.png`,
                        ),
                    })
                },
            ),
        )
    })
}
