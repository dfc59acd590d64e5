import { expect } from '@playwright/test'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import { lastNightAt, playBadNight } from '../support/nightShift.ts'
import { exportPdf } from '../support/pdf.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ testServer, firm, open }, inspect) => {
    const { site } = await playBadNight({ testServer, firm })
    await planDepot(firm, { site: { name: 'City Library', lat: 52 } })
    const page = await open(firm.operator, { address: lastNightAt(site) })
    await expect(page.getByText('Taped off by the police.')).toBeVisible()
    await inspect(page, 'night')

    await exportPdf(page)
    await page
        .getByRole('heading', { name: 'Emergencies' })
        .scrollIntoViewIfNeeded()
    await expect(page.getByText('Sites exported: 1 of 2')).toBeVisible()
    await inspect(page, 'exported')

    await page.getByRole('button', { name: 'Site:' }).click()
    await inspect(page, 'ticked')

    await page.goto(lastNightAt({ id: 'mistyped' }))
    await expect(page.getByText('This address names no report')).toBeVisible()
    await inspect(page, 'mistyped')

    const inSpanish = await open(firm.admin, {
        address: lastNightAt(site),
        locale: 'es-ES',
    })
    await expect(inSpanish.getByText('Taped off by the police.')).toBeVisible()
    await inspect(inSpanish, 'spanish')
}
