import { readFile } from 'node:fs/promises'
import { expect } from '@playwright/test'
import { test } from './support/test.ts'

test('uncaught errors outlive a reload, and are downloaded from Settings without their messages', async ({
    firm,
    open,
}) => {
    const page = await open(firm.operator, { address: '/settings' })
    await expect(page.getByText('No passkeys yet')).toBeVisible()
    await expect(page.getByText('No errors recorded')).toBeVisible()

    // Browsers hide the details of errors from scripts that the page's own origin did not serve.
    await page.route('**/broken.js', (route) =>
        route.fulfill({
            contentType: 'text/javascript',
            body: `
                for (const type of ['error', 'unhandledrejection'])
                    addEventListener(type, (event) => event.preventDefault())
                Promise.reject(new RangeError('At 51.5074, -0.0218'))
                setTimeout(function drawBanner() { throw new TypeError('Intruder at gate B') })`,
        }),
    )
    await page.addScriptTag({ url: '/broken.js' })
    await expect(page.getByText('2 entries on this device')).toBeVisible()
    await page.reload()
    const downloading = page.waitForEvent('download')
    await page.getByRole('button', { name: 'Share error log' }).click()

    const download = await downloading
    const text = await readFile(await download.path(), 'utf8')
    expect(download.suggestedFilename()).toBe('Wardline error log.txt')
    expect(text).toMatch(/^Wardline \d+\.\d+\.\d+ on .*Chrome/)
    expect(text).toMatch(/uncaught\nTypeError\n +at drawBanner \(broken\.js:/)
    expect(text).toContain('unhandledRejection\nRangeError')
    expect(text).not.toMatch(/Intruder|51\.5074/)
})
