import { expect, type Page } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../dev/server/fixtures/firm.ts'
import { startRound, getCheckpoint } from '../dev/server/fixtures/roundSteps.ts'
import {
    acknowledgeButton,
    alertPanel,
    banner,
    openDesk,
    pressSos,
    ringing,
} from './support/desk.ts'
import { button, heading, visibleText, standAt } from './support/patrol.ts'
import { clickWhenReplaced } from './support/pointer.ts'
import { PHONE, test } from './support/test.ts'

const guardInPanel = (page: Page) =>
    alertPanel(page).getByRole('heading').first()

async function acknowledgedCall({ operator }: Firm, guard: Actor) {
    const { id, presses } = await pressSos(guard)
    await operator.call(alertsApi.acknowledge, {
        params: { alertId: id },
        body: { presses },
    })
}

test(
    'an Acknowledge that is overtaken by a new press says so, and the desk rings on',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const desk = await openDesk(open, firm.operator)
        await pressSos(firm.guard)
        await desk.route(
            '**/acknowledge',
            async (request) => {
                await pressSos(firm.guard)
                await request.continue()
            },
            { times: 1 },
        )

        await acknowledgeButton(desk).click()

        await expect(desk.getByText('SOS was pressed again.')).toBeVisible()
        await expect(banner(desk)).toContainText('Pressed 2 times')
        await expect.poll(ringing(desk)).toBe(true)

        await acknowledgeButton(desk).click()
        await expect(banner(desk)).toContainText('is helping')
    },
)

test(
    'a call that arrives leaves the open panel alone, takes no click meant for another, and opens once it is acknowledged',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const mina = await firm.addUser('patroller', 'Mina Park')
        await acknowledgedCall(firm, firm.guard)
        await acknowledgedCall(firm, mina)
        const desk = await openDesk(open, firm.operator)
        await expect(guardInPanel(desk)).toHaveText('Amara Osei')
        await button(desk, /1 other alert/).click()

        await clickWhenReplaced(
            button(desk, /^Emergency Amara Osei/),
            'Mina Park',
            () => pressSos(mina),
        )

        await expect.poll(ringing(desk)).toBe(true)
        await button(desk, 'Resolve with a note').click()
        await expect(desk.getByRole('dialog')).toContainText('Amara Osei')

        await acknowledgeButton(desk).click()
        await expect(guardInPanel(desk)).toHaveText('Mina Park')
        await button(desk, 'Resolve with a note').click()
        await expect(desk.getByRole('dialog')).toContainText('Mina Park')
    },
)

test(
    'on a phone, a call that moves into the banner is not acknowledged unseen, and acknowledging it opens it',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const first = await pressSos(firm.guard)
        await pressSos(await firm.addUser('patroller', 'Mina Park'))
        const desk = await openDesk(open, firm.operator, { viewport: PHONE })

        await clickWhenReplaced(acknowledgeButton(desk), 'Mina Park', () =>
            firm.admin.call(alertsApi.acknowledge, {
                params: { alertId: first.id },
                body: { presses: 1 },
            }),
        )

        await button(desk, /1 more emergency/).click()
        await expect(banner(desk)).toContainText(
            /Mina Park needs help.*Helen Marsh is helping Amara Osei/,
        )
        await acknowledgeButton(desk).click()
        await expect(guardInPanel(desk)).toHaveText('Mina Park')
    },
)

test(
    'a double tap on the last Confirm does not submit the round, and no tap towards SOS is ignored',
    { tag: '@evidence' },
    async ({ firm, open }) => {
        const { round } = await planDepot(firm, {
            checkpoints: { 'Main gate': ['geo'] },
        })
        await startRound(firm.guard, round)
        const phone = await open(firm.guard, {
            address: `/patrol/round/${round.id}/verify`,
        })
        const confirm = button(phone, 'Confirm')
        await expect(heading(phone, 'Main gate')).toBeVisible()
        await standAt(phone, getCheckpoint(round, 1))
        await expect(visibleText(phone, 'In range')).toBeVisible()

        await clickWhenReplaced(confirm, 'Submit round', () => confirm.click())

        await button(phone, 'Submit round').click()
        await expect(heading(phone, /^Completed/)).toBeVisible()

        // From here no timer fires, so a control that began by ignoring presses would do so for ever.
        await phone.clock.install()
        await phone.clock.pauseAt(Date.now() + 60_000)
        await button(phone, 'SOS').click()
        await button(phone, /Call/).click({ trial: true })
        await button(phone, 'Send without holding').dblclick({ delay: 100 })
        await button(phone, 'Send SOS').click()
        await expect(heading(phone, 'Help requested')).toBeVisible()
    },
)
