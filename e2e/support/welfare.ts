import { expect, type Page } from '@playwright/test'
import { button, heading } from './patrol.ts'

export const TIMER_NOTE = 'Checking the roof plant room'

/** From the timer's form, for its usual 15 minutes. */
export async function startTimer(phone: Page) {
    await phone.getByLabel('What you are about to do').fill(TIMER_NOTE)
    await button(phone, 'Start the timer').click()
}

/** Waits until the phone asks and the server is counting. */
export async function expectAsking(phone: Page, reason: string) {
    await expect(heading(phone, 'Are you OK?')).toBeVisible()
    await expect(phone.getByText(reason)).toBeVisible()
    await expect(phone.getByRole('timer')).toHaveText(/^[0-2]:\d\d$/)
}
