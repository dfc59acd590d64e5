import { expect } from '@playwright/test'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import {
    beginDeskSignOut,
    callList,
    dialContact,
    takeOver,
} from './support/calls.ts'
import {
    acknowledgeButton,
    banner,
    openDesk,
    pressSos,
    ringing,
} from './support/desk.ts'
import { button } from './support/patrol.ts'
import { sendByKeyboard } from './support/sos.ts'
import { readPhone, test } from './support/test.ts'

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

test(
    'the desk dials the contacts that an admin entered, and notifies the supervisor',
    { tag: '@response' },
    async ({ testServer, firm, open }) => {
        const { site, round } = await planDepot(firm, {
            site: { contacts: [] },
            checkpoints: { Gate: ['geo'] },
        })
        const scripts: string[] = []
        const loadedPlans = () =>
            scripts.some((url) => url.includes('numberingPlans'))
        const [admin, desk] = await Promise.all([
            open(firm.admin, { address: `/sites/${site.id}/edit` }),
            openDesk(open, firm.operator, {
                before: async (page) =>
                    page.on('request', (request) =>
                        scripts.push(request.url()),
                    ),
            }),
        ])
        const field = (name: string) => admin.getByRole('textbox', { name })
        expect(loadedPlans()).toBe(false)

        await button(admin, 'Add a contact').click()
        await field('Name (optional)').fill('Dana Holt')
        await field('Phone number').fill('07700 900456/7')
        await button(admin, 'Done').click()
        await expect(
            admin.getByText('Only one number can be dialled'),
        ).toBeVisible()
        await field('Phone number').fill('07700-900-456')
        await button(admin, 'Done').click()
        await button(admin, 'Save site').click()
        await expect(admin).not.toHaveURL(/edit/)
        await admin.goto('/organisation')
        await field('Supervisor’s phone').fill('0044 (0)20 79')
        await field('Supervisor’s e-mail').fill('Ruth@northgate.example')
        await button(admin, 'Save').click()
        await expect(admin.getByText('+442079 cannot be dialled')).toBeVisible()
        await field('Supervisor’s phone').fill('0044 (0)20 7946 0321')
        await button(admin, 'Save').click()
        await expect(admin).not.toHaveURL('/organisation')

        const alert = await pressSos(firm.guard, { roundId: round.id })
        await acknowledgeButton(desk).click()
        await expect(acknowledgeButton(desk)).toBeHidden()
        await expect(callList(desk)).toContainText('+44 20 7946 0321')
        expect(loadedPlans()).toBe(true)
        await dialContact(desk, 'Key holder · Dana Holt')
        expect((await readPhone(desk)).opened).toEqual(['tel:07700900456'])
        await admin.goto(`/alert/${alert.id}`)
        await expect(callList(admin)).toContainText(
            /07700 900456 · Dialled \S+ by Tomas Reid/,
        )

        await button(desk, 'Notify supervisor').click()
        await expect(
            desk.getByText('pressed “Notify supervisor”'),
        ).toBeVisible()
        await testServer.advance(0)
        await expect(desk.getByText('E-mailed to the supervisor')).toBeVisible()
        expect(
            (await testServer.mailbox.take('ruth@northgate.example')).text,
        ).toContain(`/alert/${alert.id}`)
    },
)
