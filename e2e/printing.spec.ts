import { expect, type Page } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { pressSos } from './support/desk.ts'
import { lastNightAt } from './support/nightShift.ts'
import { getPlayedAudio, trackAudio } from './support/sound.ts'
import { test } from './support/test.ts'

/** A headless browser has no print dialog. alert() stands in for it, since it too stops its process until it is closed. */
async function openPrintDialog(desk: Page) {
    await desk.evaluate(() => {
        const holdBack = (event) => {
            if (!(event.target instanceof HTMLIFrameElement)) return
            event.stopPropagation()
            event.target.dataset.held = ''
            document.removeEventListener('load', holdBack, true)
        }
        document.addEventListener('load', holdBack, true)
    })
    await desk.getByRole('button', { name: 'Export PDF' }).click()
    const sheet = desk.locator('iframe[data-held]')
    await sheet
        .contentFrame()
        .locator('h1')
        .evaluate(() => {
            window.print = window.alert
        })
    const dialog = desk.waitForEvent('dialog')
    await sheet.dispatchEvent('load')
    return dialog
}

test('an SOS rings on a desk whose print dialog is open', async ({
    firm,
    open,
}) => {
    const { site } = await planDepot(firm)
    const desk = await open(firm.operator, {
        address: lastNightAt(site),
        before: trackAudio,
    })
    const dialog = await openPrintDialog(desk)

    const { id } = await pressSos(firm.guard)
    await expect.poll(() => getPlayedAudio(desk).ringing).toBe(true)

    await dialog.dismiss()
    await expect(desk.getByRole('dialog')).toBeHidden()
    await expect(desk).toHaveTitle(/emergency/i)
    await firm.operator.call(alertsApi.acknowledge, { params: { alertId: id } })
    await expect(desk).toHaveTitle('Wardline')
})
