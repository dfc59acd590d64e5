import { expect } from '@playwright/test'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { startRound } from '../dev/server/fixtures/roundSteps.ts'
import { signInWithCode } from './support/accounts.ts'
import { alertPanel, banner, openDesk, pressSos } from './support/desk.ts'
import { button, heading } from './support/patrol.ts'
import { beginSigningOut, sendByKeyboard } from './support/sos.ts'
import { setPhone, test } from './support/test.ts'

test(
    'a guard is warned before signing out in an emergency, and the desk is told on reconnecting, until they are back',
    { tag: '@desk' },
    async ({ testServer, firm, open }) => {
        const desk = await openDesk(open, firm.operator)
        const phone = await open(firm.guard, { address: '/patrol/sos' })
        await sendByKeyboard(phone)
        const notice = alertPanel(desk).getByText('Amara Osei is signed out')

        await beginSigningOut(phone)
        await expect(phone.getByRole('dialog')).toContainText(
            'this phone will stop sending your position',
        )
        await setPhone(phone, { airplane: true })
        await button(phone, 'Sign out anyway').click()
        await expect(heading(phone, 'Sign in')).toBeVisible()
        await setPhone(phone, { airplane: false })

        await expect(banner(desk)).toContainText('Patroller signed out')
        await expect(notice).toBeVisible()

        await signInWithCode(phone, testServer.mailbox, firm.guard.email)

        await expect(heading(phone, 'Help requested')).toBeVisible()
        await expect(alertPanel(desk)).toContainText(
            /phone was signed out.*The patroller is signed in again/,
        )
        await expect(notice).toBeHidden()
        await expect(banner(desk)).not.toContainText('signed out')
    },
)

test(
    'confirming a deactivation for a round does not cut off an SOS that came since',
    { tag: '@admin' },
    async ({ firm, open }) => {
        await startRound(firm.guard, (await planDepot(firm)).round)
        const adminPage = await open(firm.admin, { address: '/people' })
        await button(adminPage, /Amara Osei/).click()
        await button(adminPage, 'Deactivate').click()
        const dialog = adminPage.getByRole('dialog')
        await expect(dialog).toContainText('is walking a round right now')

        await pressSos(firm.guard)
        await expect(banner(adminPage)).toContainText('Amara Osei needs help')
        await button(adminPage, 'Deactivate anyway').click()

        await expect(dialog).toContainText('unresolved emergency right now')
        expect(await pressSos(firm.guard)).toMatchObject({ presses: 2 })

        await button(adminPage, 'Deactivate anyway').click()
        await expect(banner(adminPage)).toContainText('Patroller deactivated')
    },
)
