import { expect, type Page } from '@playwright/test'
import type { Point } from '@wardline/domain/geo/position'
import type { Round } from '@wardline/domain/rounds/schemas'
import type { Checkpoint } from '@wardline/domain/sites/schemas'
import { setPhone } from './test.ts'

export function button(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true })
}

export function heading(page: Page, name: string | RegExp) {
    return page.getByRole('heading', { name, exact: true })
}

/** Text on the page in front. Those behind it in the stack are still in the document. */
export function visibleText(page: Page, text: string | RegExp) {
    return page.getByText(text).filter({ visible: true })
}

export function standAt(page: Page, { lat, lng }: Point) {
    return setPhone(page, { point: { lat, lng } })
}

/** Lets the time pass with no fix, so that the track shows a walk and not an impossible jump. */
export async function walkOver(
    page: Page,
    point: Point,
    advanceTime: () => Promise<void>,
) {
    await setPhone(page, { point: null })
    await advanceTime()
    await standAt(page, point)
}

/** From "Rounds to do" to the round's own page. */
export async function openRound(page: Page, { name }: Pick<Round, 'name'>) {
    await page.getByRole('button', { name }).first().click()
    await expect(heading(page, name)).toBeVisible()
}

/** From "Rounds to do" to the page of the round, now in progress. */
export async function startRound(page: Page, round: Pick<Round, 'name'>) {
    await openRound(page, round)
    await button(page, 'Start round').click()
    await expect(button(page, /^Verify /)).toBeVisible()
}

/** From the round's page to its next checkpoint. */
export async function beginVerifying(page: Page) {
    await button(page, /^Verify /).click()
    await expect(heading(page, /^Checkpoint \d+ of/)).toBeVisible()
}

export async function takePhoto(page: Page) {
    await button(page, 'Take photo').click()
    await expect(button(page, 'Take photo')).toBeHidden()
}

/** Walks up and gives what the checkpoint requires. The screen moves on by itself, after the last one to the summary. */
export async function verifyCheckpoint(page: Page, checkpoint: Checkpoint) {
    const { name, methods, nfcUid } = checkpoint
    const [needsTag, needsPhoto] = [
        methods.includes('nfc'),
        methods.includes('photo'),
    ]
    await expect(heading(page, name)).toBeVisible()
    await standAt(page, checkpoint)
    if (methods.includes('geo'))
        await expect(visibleText(page, 'In range')).toBeVisible()
    if (needsTag) {
        await expect(visibleText(page, 'Hold phone to tag')).toBeVisible()
        await setPhone(page, { tag: nfcUid })
    } else if (needsPhoto) await button(page, 'Open camera').click()
    if (needsPhoto) await takePhoto(page)
    if (needsPhoto || !needsTag) await button(page, 'Confirm').click()
    await expect(heading(page, name)).toBeHidden()
}

export async function giveReason(
    page: Page,
    { name }: Pick<Checkpoint, 'name'>,
    reason: string,
) {
    const dialog = page.getByRole('dialog', { name: `Skip ${name}` })
    await dialog.getByRole('textbox', { name: 'Reason' }).fill(reason)
    await dialog.getByRole('button', { name: 'Skip' }).click()
    await expect(dialog).toBeHidden()
}

export async function skipCheckpoint(
    page: Page,
    checkpoint: Pick<Checkpoint, 'name'>,
    reason: string,
) {
    await expect(heading(page, checkpoint.name)).toBeVisible()
    await button(page, 'Skip with a reason').click()
    await giveReason(page, checkpoint, reason)
}

/** On the summary, with nothing pending. */
export async function submitRound(page: Page) {
    await button(page, 'Submit round').click()
    await expect(heading(page, /^Completed/)).toBeVisible()
}

interface Report {
    /** The screen's labels, or the API's values. */
    readonly category: string
    readonly severity: string
    readonly description: string
    readonly photos?: number
}

/** From the round's page or its summary, and back there. */
export async function reportOccurrence(
    page: Page,
    { category, severity, description, photos = 0 }: Report,
) {
    await button(page, 'Occurrence').click()
    await page.getByRole('radio', { name: category.replace('_', ' ') }).click()
    await page.getByRole('radio', { name: severity }).click()
    await page.getByRole('textbox', { name: 'What happened' }).fill(description)
    for (let taken = 0; taken < photos; taken += 1) {
        await button(page, 'Add photo').click()
        await takePhoto(page)
    }
    await button(page, /^Save/).click()
    await expect(heading(page, 'New occurrence')).toBeHidden()
}

/** In an open thread, on either side. */
export async function sendMessage(page: Page, text: string) {
    const field = page.getByRole('textbox', { name: 'Message' })
    await field.fill(text)
    await button(page, 'Send').click()
    await expect(field).toHaveValue('')
}
