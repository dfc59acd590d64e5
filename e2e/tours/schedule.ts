import { expect } from '@playwright/test'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { roundPanel } from '../support/desk.ts'
import { field, press } from '../support/planning.ts'
import { planNights, reassign, select } from '../support/schedule.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ firm, open }, inspect) => {
    const { site, plan, round } = await planNights(firm)
    await firm.addUser('patroller', 'Luis Ferro')
    const mina = await firm.addUser('patroller', 'Mina Park')
    await reassign(firm, round, mina)
    await firm.admin.call(usersApi.deactivate, {
        params: { userId: mina.id },
        body: {},
    })

    const page = await open(firm.admin, { address: '/rounds' })
    await press(page, 'Run now')
    await select(page, 'Plan', 'Night perimeter')
    await page.getByRole('checkbox', { name: 'Loading dock' }).click()
    await select(page, 'Patroller', 'Amara Osei')
    await field(page, 'Message (optional)').fill(
        'The client has seen a light on.',
    )
    await inspect(page, 'run-now')
    await press(page, 'Send patroller')
    await expect(roundPanel(page)).toContainText('has not reached')
    await inspect(page, 'extra-sent')
    const phone = await open(firm.guard)
    await expect(phone.getByText('Extra round', { exact: true })).toBeVisible()
    await inspect(phone, 'extra-round')

    await page.goto(`/person/${firm.guard.id}`)
    await press(page, 'Arrange cover')
    await select(page, 'With', 'Luis Ferro')
    await inspect(page, 'cover')
    await press(page, 'Save cover')
    await page
        .getByRole('button', { name: 'End the cover' })
        .scrollIntoViewIfNeeded()
    await inspect(page, 'duties')
    await page.goto(`/person/${mina.id}`)
    await expect(page.getByText('Nobody else has')).toBeVisible()
    await inspect(page, 'left-behind')

    await page.goto(`/round/${round.id}`)
    await press(page, 'Cancel round')
    await field(page, 'Reason').fill('The yard is being resurfaced.')
    await inspect(page, 'cancel')
    await press(page.getByRole('dialog'), 'Cancel round')
    await expect(roundPanel(page)).toContainText('Cancelled by')
    await inspect(page, 'cancelled')

    await page.goto(`/plans/${plan.id}`)
    await press(page, 'Pause')
    await press(page, 'Pause plan')
    await expect(page.getByText('This plan is paused')).toBeVisible()
    await inspect(page, 'paused')
    await page.goto(`/sites/${site.id}`)
    await press(page, 'Add closure')
    await page.getByLabel('Last day').fill('2027-01-16')
    await press(page, 'Save closure')
    await page.getByText('3 days with no rounds').scrollIntoViewIfNeeded()
    await inspect(page, 'closures')
}
