import { expect, type Page } from '@playwright/test'
import { setPhone } from './test.ts'

export const lockScreen = (page: Page) =>
    page.getByRole('region', { name: 'Lock screen' })

export const notification = (page: Page, title: string) =>
    lockScreen(page).getByRole('button', { name: title })

export async function lock(page: Page) {
    await setPhone(page, { locked: true })
    await expect(lockScreen(page)).toBeVisible()
}
