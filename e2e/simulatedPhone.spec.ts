import { expect } from '@playwright/test'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import {
    beginVerifying,
    button,
    heading,
    visibleText,
    startRound,
    submitRound,
    takePhoto,
} from './support/patrol.ts'
import { PHONE, readPhone, test } from './support/test.ts'
import { serveTestLogins, devPanel } from './support/testLogins.ts'

test('a newcomer signs in with one tap and walks a round with the panel open', async ({
    firm,
    open,
}) => {
    const { round } = await planDepot(firm)
    const page = await open(null, {
        viewport: PHONE,
        phone: { panel: 'folded' },
        before: serveTestLogins(firm),
    })
    const panel = devPanel(page)

    await panel
        .getByRole('button', { name: `${firm.guard.name}, guard` })
        .click()
    await expect(panel).toContainText('15 m from Main gate')
    await startRound(page, round)
    await beginVerifying(page)

    await button(page, 'More controls').click()
    await button(page, 'An unknown one').click()
    await button(page, 'Retry').click()
    await button(page, 'Hold its tag').click()

    await expect(heading(page, 'Reception')).toBeVisible()
    await button(page, '80 m').click()
    await button(page, 'Fewer controls').click()
    await expect(visibleText(page, '80 m away')).toBeVisible()
    await button(page, 'Walk there').click()
    await button(page, 'Confirm').click()

    await expect(heading(page, 'Loading dock')).toBeVisible()
    await button(page, 'Walk there').click()
    await expect(visibleText(page, /^In range$/)).toBeVisible()
    await button(page, 'Hold its tag').click()
    await takePhoto(page)
    await button(page, 'Confirm').click()
    await submitRound(page)
})

test("another person opens in a new tab, with a phone of their own, and the guard's stays as it was", async ({
    firm,
    open,
}) => {
    const page = await open(firm.guard, {
        phone: { panel: 'folded' },
        before: serveTestLogins(firm),
    })
    await button(page, 'Simulated phone').click()
    await page.getByRole('radio', { name: 'Airplane mode' }).click()
    await button(page, 'Another person').click()

    const newTab = page.context().waitForEvent('page')
    await page
        .getByRole('button', { name: `${firm.operator.name}, operator` })
        .click()
    const desk = await newTab
    await expect(desk).toHaveURL('/desk')
    expect((await readPhone(desk)).airplane).toBe(false)

    await page.reload()
    await expect(heading(page, 'Rounds to do')).toBeVisible()
    expect((await readPhone(page)).airplane).toBe(true)
})
