import { expect, type Page } from '@playwright/test'
import { extractText } from 'unpdf'

/** Presses the button, and prints the document that the app hands to the print dialog as that dialog would. */
export async function exportPdf(page: Page, name = 'Export PDF') {
    await page.evaluate(() => {
        globalThis.handedToPrint = null
        const catchPrint = ({ target }) => {
            if (!(target instanceof HTMLIFrameElement)) return
            // This runs after the app's own listener. A headless browser returns from print() at once.
            target.addEventListener('load', () => {
                globalThis.handedToPrint = target.srcdoc
                globalThis.titleWhenPrinted = document.title
            })
        }
        document.addEventListener('load', catchPrint, true)
    })
    await page.getByRole('button', { name }).click()
    const handed = await page.waitForFunction(() => globalThis.handedToPrint)
    await expect(page.getByRole('dialog')).toBeHidden()

    const sheet = await page.context().newPage()
    await sheet.setContent(await handed.jsonValue())
    const pdf = await sheet.pdf({ format: 'A4' })
    const photos = await sheet.evaluate(
        () =>
            [...document.images].filter(({ naturalWidth }) => naturalWidth > 0)
                .length,
    )
    await sheet.close()
    const { text: pages } = await extractText(new Uint8Array(pdf))
    const proposedName = await page.evaluate(() => globalThis.titleWhenPrinted)
    return {
        pdf,
        proposedName,
        pages,
        photos,
        text: pages.join(' ').replace(/\s+/g, ' '),
    }
}
