import { expect, type Page } from '@playwright/test'
import { button } from './patrol.ts'

/** The desk's log, or the conversation on the patroller's Emergency screen. */
export const log = (page: Page) => page.getByRole('log')
/** A message or note with its caption. */
export const logItem = (page: Page, text: string) =>
    log(page).getByText(text, { exact: true }).locator('..')
/** The desk's field for the patroller, or the patroller's for the desk. */
export const messageField = (page: Page) =>
    page.getByRole('textbox', { name: /^Write to / })
export const noteField = (page: Page) =>
    page.getByRole('textbox', { name: /never sees this|Desk note/ })
/** An operator's phone has the details and the log as tabs. */
export const workspaceTab = (page: Page, name: 'Details' | 'Log') =>
    page.getByRole('tab', { name })

export async function chooseMode(desk: Page, mode: 'message' | 'note') {
    await desk
        .getByRole('radio', { name: mode === 'note' ? 'Desk note' : /^To / })
        .click()
    return mode === 'note' ? noteField(desk) : messageField(desk)
}

/** On either side. */
export async function writeInEmergency(page: Page, text: string) {
    await messageField(page).fill(text)
    await messageField(page).press('Enter')
    await expect(messageField(page)).toHaveValue('')
}

/** Leaves the field ready for a message again. */
export async function addDeskNote(desk: Page, text: string) {
    const field = await chooseMode(desk, 'note')
    await field.fill(text)
    await button(desk, 'Save the note').click()
    await expect(field).toHaveValue('')
    await chooseMode(desk, 'message')
}

export async function beginResolving(desk: Page, note: string) {
    await button(desk, 'Resolve with a note').click()
    await desk.getByRole('textbox', { name: 'What was done' }).fill(note)
}

export const resolveButton = (desk: Page) =>
    desk.getByRole('dialog').getByRole('button', { name: 'Resolve' })

export async function resolveAs(
    desk: Page,
    outcome: 'Real incident' | 'False alarm' | 'Test',
    note: string,
) {
    await beginResolving(desk, note)
    await desk.getByRole('radio', { name: outcome }).click()
    await resolveButton(desk).click()
    await expect(desk.getByRole('dialog')).toBeHidden()
}
