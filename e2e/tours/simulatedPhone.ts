import { expect } from '@playwright/test'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import { beginVerifying, button, startRound } from '../support/patrolling.ts'
import { PHONE } from '../support/test.ts'
import { offerLogins, panelOf } from '../support/testLogins.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ firm, open }, look) => {
    const { round, site } = await planDepot(firm)
    const page = await open(null, {
        viewport: PHONE,
        phone: { panel: 'folded' },
        before: offerLogins(firm),
    })
    const login = page.getByRole('button', {
        name: `${firm.guard.name}, guard`,
    })
    await expect(login).toBeVisible()
    await look(page, 'test-logins')

    await login.click()
    await startRound(page, round)
    await beginVerifying(page)
    await look(page, 'guard')
    await button(page, 'More controls').click()
    await look(page, 'guard-all-controls')
    await button(page, 'Fold the panel away').click()
    await look(page, 'folded')

    const office = await open(firm.admin, {
        address: '/sites',
        phone: { panel: 'open' },
    })
    await expect(panelOf(office)).toContainText(site.name)
    await look(office, 'admin')
}
