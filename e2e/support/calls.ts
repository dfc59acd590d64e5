import { expect, type Page } from '@playwright/test'
import { button } from './patrol.ts'
import { exportPdf } from './pdf.ts'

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

export const callList = (desk: Page) =>
    desk.getByRole('group', { name: 'Call', exact: true })

/** Presses a contact of the open alert, such as "Police", and waits for the log to have it. */
export async function dialContact(desk: Page, callee: string) {
    await callList(desk).getByRole('button', { name: callee }).click()
    await expect(desk.getByText(`${callee} dialled by`).last()).toBeVisible()
}

/** The open alert's report as it prints: its bytes, its text and how many photos it has. */
export function exportIncidentReport(desk: Page) {
    return exportPdf(desk, 'Incident report')
}
