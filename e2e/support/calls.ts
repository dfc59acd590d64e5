import { expect, type Page } from '@playwright/test'
import { button } from './patrol.ts'

/** On the open alert, which a colleague has. */
export async function takeOver(desk: Page) {
    await button(desk, 'Take over').click()
    await expect(button(desk, 'Take over')).toBeHidden()
}

/** On a monitor, as far as the last desk's warning, if there is one. */
export async function beginDeskSignOut(desk: Page) {
    await desk.getByRole('tab', { name: 'Settings' }).click()
    await button(desk, 'Sign out').click()
}
