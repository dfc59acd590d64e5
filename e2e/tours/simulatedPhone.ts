import { expect } from '@playwright/test'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import { beginVerifying, button, startRound } from '../support/patrol.ts'
import { PHONE } from '../support/test.ts'
import { serveTestLogins, devPanel } from '../support/testLogins.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ firm, open }, inspect) => {
    const { round, site } = await planDepot(firm)
    const page = await open(null, {
        viewport: PHONE,
        phone: { panel: 'folded' },
        before: serveTestLogins(firm),
    })
    const login = page.getByRole('button', {
        name: `${firm.guard.name}, guard`,
    })
    await expect(login).toBeVisible()
    await inspect(page, 'test-logins')

    await login.click()
    await startRound(page, round)
    await beginVerifying(page)
    await inspect(page, 'guard')
    await button(page, 'More controls').click()
    await inspect(page, 'guard-all-controls')
    await button(page, 'Fold the panel away').click()
    await inspect(page, 'folded')

    const adminPage = await open(firm.admin, {
        address: '/sites',
        phone: { panel: 'open' },
    })
    await expect(devPanel(adminPage)).toContainText(site.name)
    await inspect(adminPage, 'admin')
}
