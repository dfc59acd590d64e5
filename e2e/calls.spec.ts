import { expect } from '@playwright/test'
import { beginDeskSignOut, takeOver } from './support/calls.ts'
import { acknowledgeButton, banner, openDesk, ringing } from './support/desk.ts'
import { button } from './support/patrol.ts'
import { sendByKeyboard } from './support/sos.ts'
import { test } from './support/test.ts'

test(
    'an emergency is taken over, rings again when its owner signs out, and the last desk is warned',
    { tag: '@response' },
    async ({ firm, open }) => {
        const [first, second, phone] = await Promise.all([
            openDesk(open, firm.operator),
            openDesk(open, firm.admin),
            open(firm.guard, { address: '/patrol/sos' }),
        ])
        const onPhone = (text: string) => phone.getByText(text).first()
        await sendByKeyboard(phone)
        await acknowledgeButton(first).click()
        await expect(onPhone('Tomas Reid')).toBeVisible()

        await takeOver(second)
        await expect(onPhone('Helen Marsh')).toBeVisible()
        await expect(
            first.getByText('Taken over by Helen Marsh from Tomas Reid'),
        ).toBeVisible()
        await expect.poll(ringing(first)).toBe(false)

        await beginDeskSignOut(second)
        await expect(banner(first)).toContainText('Helen Marsh signed out')
        await expect.poll(ringing(first)).toBe(true)
        await expect(onPhone('Helen Marsh has left the desk')).toBeVisible()
        await acknowledgeButton(first).click()
        await expect.poll(ringing(first)).toBe(false)

        await beginDeskSignOut(first)
        const warning = first.getByRole('dialog', {
            name: 'You are the last desk',
        })
        await expect(warning).toContainText('1 emergency is unresolved')
        await expect(warning.getByLabel('On patrol: 0')).toBeVisible()
        await button(first, 'Sign out anyway').click()
        await expect(onPhone('Tomas Reid has left the desk')).toBeVisible()
    },
)
