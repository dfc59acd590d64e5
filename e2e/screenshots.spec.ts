import path from 'node:path'
import { expect } from '@playwright/test'
import { REPOSITORY } from '../scripts/expo.ts'
import { inEachGuise, tourNamed, tourNames } from './support/looks.ts'
import { MONITOR, PHONE, test } from './support/test.ts'

const GUISES = {
    'phone-light': { viewport: PHONE, colorScheme: 'light' },
    'phone-dark': { viewport: PHONE, colorScheme: 'dark' },
    'desk-dark': { viewport: MONITOR, colorScheme: 'dark' },
    'desk-light': { viewport: MONITOR, colorScheme: 'light' },
} as const

for (const part of tourNames) {
    test(`pictures of ${part}`, async ({
        testServer,
        firm,
        open,
        passTime,
    }) => {
        test.slow()
        const tour = await tourNamed(part)
        await tour({ testServer, firm, open, passTime }, (page, name) =>
            inEachGuise(page, GUISES, async (guise) => {
                await expect(page.locator('#root')).not.toBeEmpty()
                await page.screenshot({
                    animations: 'disabled',
                    path: path.join(
                        REPOSITORY,
                        'screenshots',
                        part,
                        `${name}.${guise}.png`,
                    ),
                })
            }),
        )
    })
}
