import { expect } from '@playwright/test'
import { MINUTE } from '@wardline/domain/time/units'
import { HARBOUR_DEPOT, planDepot } from '../../dev/server/fixtures/depot.ts'
import { sendMessage } from '../../server/src/test/messages.ts'
import { openDesk } from '../support/desk.ts'
import { button, heading, openRound } from '../support/patrol.ts'
import { notification } from '../support/pocket.ts'
import { PHONE, setPhone } from '../support/test.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ firm, open, advanceClocks }, inspect) => {
    const { round, site } = await planDepot(firm)
    const phone = await open(firm.guard, {
        phone: {
            point: HARBOUR_DEPOT,
            permission: 'undetermined',
            notifications: 'denied',
        },
    })
    await expect(phone.getByText('Notifications are off.')).toBeVisible()
    await expect(
        phone.getByRole('button', { name: round.name }).first(),
    ).toBeVisible()
    await inspect(phone, 'notifications-off')
    await button(phone, 'Allow').click()
    await expect(phone.getByText('Notifications are off.')).toBeHidden()

    await openRound(phone, round)
    await button(phone, 'Start round').click()
    await expect(heading(phone, 'Location with the phone locked')).toBeVisible()
    await inspect(phone, 'background-location')
    await button(phone, 'Continue').click()
    await expect(button(phone, /^Verify /)).toBeVisible()

    await setPhone(phone, { panel: 'open' })
    await button(phone, 'More controls').click()
    await phone.getByRole('radio', { name: 'Locked', exact: true }).click()
    await sendMessage(firm.operator, round.id, 'A van is at gate B')
    await expect(notification(phone, 'New message')).toBeVisible()
    await setPhone(phone, { airplane: true, point: null })
    // A reply that was still on its way wakes the app, which puts the notification off again.
    await expect(async () => {
        await advanceClocks(4 * MINUTE)
        await expect(notification(phone, 'Tracking has stopped')).toBeVisible()
    }).toPass()
    await inspect(phone, 'locked')

    const desk = await openDesk(open, firm.admin, {
        viewport: PHONE,
        phone: { notifications: 'denied' },
    })
    await expect(desk.getByText('Notifications are off.')).toBeVisible()
    await expect(desk.getByText(/Keep Wardline open|Sound o/)).toBeHidden()
    await inspect(desk, 'desk-notifications-off')

    await button(desk, 'Allow').click()
    await expect(desk.getByText('Sound on')).toBeVisible()
    await desk.goto(`/sites/${site.id}/checkpoints/new`)
    await desk.getByLabel(/UID/).pressSequentially('A1B2C3D4')
    const warning = desk.getByText('An iPhone may not read this tag')
    await warning.scrollIntoViewIfNeeded()
    await inspect(desk, 'short-uid')
}
