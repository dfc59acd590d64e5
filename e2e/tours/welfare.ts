import { expect } from '@playwright/test'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import { alertPanel, openDesk } from '../support/desk.ts'
import { button, heading } from '../support/patrol.ts'
import type { Tour } from '../support/tour.ts'
import { expectAsking, startTimer, TIMER_NOTE } from '../support/welfare.ts'

export const tour: Tour = async ({ firm, open, advanceClocks }, inspect) => {
    const { checkpoints } = await planDepot(firm)
    const desk = await openDesk(open, firm.operator)
    const phone = await open(firm.guard, { phone: { point: checkpoints[2] } })
    await button(phone, 'Safety timer').click()
    await expect(phone.getByText('Your position is sent once')).toBeVisible()
    await inspect(phone, 'timer-form')
    await startTimer(phone)
    await expect(phone.getByText(/^Armed\./)).toBeVisible()
    await button(phone, 'Back').click()
    await expect(heading(phone, 'Rounds to do')).toBeVisible()
    await inspect(phone, 'timer-armed')

    await desk.getByRole('button', { name: TIMER_NOTE }).click()
    await expect(button(desk, 'Ask if OK')).toBeVisible()
    await inspect(desk, 'patrollers')
    await button(desk, 'Raise emergency').click()
    await expect(desk.getByRole('dialog')).toBeVisible()
    await inspect(desk, 'raise')
    await button(desk, 'Cancel').click()
    await desk.goBack()

    await advanceClocks(15 * MINUTE + 10 * SECOND)
    await expectAsking(phone, 'Your safety timer has run out.')
    await inspect(phone, 'are-you-ok')
    await advanceClocks(2 * MINUTE)
    await expect(phone.getByText('Your safety timer ran out.')).toBeVisible()
    await inspect(phone, 'raised-for-you')
    await expect(alertPanel(desk)).toContainText('ran out with no answer')
    await inspect(desk, 'timer-emergency')
}
