import { expect } from '@playwright/test'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import { setSupervisor } from '../../server/src/test/calls.ts'
import { acknowledge } from '../../server/src/test/emergencies.ts'
import { beginDeskSignOut, dialContact } from '../support/calls.ts'
import { banner, pressSos } from '../support/desk.ts'
import { button, heading } from '../support/patrol.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ firm, open }, inspect) => {
    const { site, round } = await planDepot(firm)
    await setSupervisor(firm.admin)
    const page = await open(firm.admin, { address: `/sites/${site.id}/edit` })
    await button(page, /^Key holder/).click()
    await expect(heading(page, 'Edit the contact')).toBeVisible()
    await inspect(page, 'site-contact')

    const alert = await pressSos(firm.guard, { roundId: round.id, from: site })
    await acknowledge(firm.operator, alert)
    await page.goto(`/alert/${alert.id}`)
    await dialContact(page, 'Police')
    await inspect(page, 'call-and-take-over')

    await firm.operator.call(signInApi.signOut)
    await expect(banner(page)).toContainText('Tomas Reid signed out')
    await beginDeskSignOut(page)
    await expect(heading(page, 'You are the last desk')).toBeVisible()
    await inspect(page, 'last-desk')
}
