import { expect } from '@playwright/test'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { MINUTE } from '@wardline/domain/time/units'
import { acknowledgeButton, alertPanel, openDesk } from '../support/desk.ts'
import { button } from '../support/patrol.ts'
import { beginSigningOut, sendByKeyboard } from '../support/sos.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async (
    { testServer, firm, open, advanceClocks },
    inspect,
) => {
    testServer.mailbox.setDown(true)
    const desk = await openDesk(open, firm.operator)
    const phone = await open(firm.guard, { address: '/patrol/sos' })
    await sendByKeyboard(phone)
    await beginSigningOut(phone)
    await inspect(phone, 'sign-out-in-emergency')

    await advanceClocks(2 * MINUTE)
    await button(phone, 'Sign out anyway').click()
    await expect(alertPanel(desk)).toContainText('phone was signed out')
    await inspect(desk, 'signed-out-and-mail-failed')

    await acknowledgeButton(desk).click()
    await firm.admin.call(usersApi.deactivate, {
        params: { userId: firm.guard.id },
        body: { evenIfLive: true },
    })
    await expect(alertPanel(desk)).toContainText('account was deactivated')
    await inspect(desk, 'deactivated')
}
