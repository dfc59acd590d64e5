import { expect, type Page } from '@playwright/test'
import { button, heading } from './patrol.ts'

/** Holds a button down until the emergency screen is up, and gives how long that took. */
export async function holdUntilSent(page: Page, name = 'SOS') {
    await button(page, name).last().hover()
    const began = Date.now()
    await page.mouse.down()
    await expect(heading(page, 'Help requested')).toBeVisible()
    const held = Date.now() - began
    await page.mouse.up()
    return held
}

/** From the confirm page, with no hold. */
export async function sendByKeyboard(page: Page) {
    await button(page, 'Send without holding').press('Enter')
    await button(page, 'Send SOS').press('Enter')
    await expect(heading(page, 'Help requested')).toBeVisible()
}

/** From the emergency screen with one desk open, as far as the warning. */
export async function beginSigningOut(page: Page) {
    await expect(page.getByText('Showing on 1 desk')).toBeVisible()
    await button(page, 'Back').click()
    await button(page, 'Open the menu').click()
    await page.getByText('Settings', { exact: true }).click()
    await button(page, 'Sign out').click()
    await expect(heading(page, 'Sign out during your emergency?')).toBeVisible()
}
