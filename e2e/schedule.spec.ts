import { expect } from '@playwright/test'
import { plansApi } from '@wardline/domain/plans/api'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { roundPanel } from './support/desk.ts'
import { exportPdf } from './support/pdf.ts'
import { addStartTime, assign, field, press } from './support/planning.ts'
import { dialog, planNights, reassign, select } from './support/schedule.ts'
import { setPhone, test } from './support/test.ts'

test(
    'five nights are planned by their evenings, copied for the weekend, paused and closed',
    { tag: '@schedule' },
    async ({ firm, open }) => {
        const { site, plan } = await planDepot(firm)
        await firm.admin.call(plansApi.remove, { params: { planId: plan.id } })
        const page = await open(firm.admin, { address: '/plans' })
        const week = page.getByRole('group', { name: 'Rounds of the week' })
        const day = (name: string) =>
            week.getByRole('img', { name, exact: true })
        const toggle = async (...names: string[]) => {
            for (const name of names)
                await page.getByRole('checkbox', { name, exact: true }).click()
        }

        await press(page, 'Add plan')
        await field(page, 'Name').fill('Weeknights')
        await toggle('Sat', 'Sun')
        await addStartTime(page, '20:00')
        await addStartTime(page, '07:00')
        await expect(day('Mon: 07:00, 20:00')).toBeVisible()
        await expect(
            page.getByRole('radio', { name: 'Same day' }),
        ).toBeChecked()
        await press(page, 'Fill at intervals')
        await press(page, 'Use these times')
        await expect(
            page.getByRole('radio', { name: 'Overnight' }),
        ).toBeChecked()
        await expect(
            page.getByRole('button', { name: /^Remove \d/ }),
        ).toContainText(['22:00', '00:00', '02:00', '04:00', '06:00'])
        await expect(day('Mon: 22:00')).toBeVisible()
        await expect(day('Sat: 00:00, 02:00, 04:00, 06:00')).toBeVisible()
        await assign(page, 'Amara Osei')
        await press(page, 'Save plan')
        await expect(
            page.getByRole('button', { name: 'Duplicate' }),
        ).toBeVisible()
        await expect(week).toContainText('25 rounds, Mon 22:00 to Sat 06:00')

        await press(page, 'Pause')
        await press(page, 'Pause plan')
        await expect(page.getByText('This plan is paused')).toBeVisible()
        await press(page, 'Duplicate')
        await expect(field(page, 'Name')).toHaveValue('Weeknights (copy)')
        await toggle('Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun')
        await expect(week).toContainText('10 rounds, Sat 22:00 to Mon 06:00')
        await press(page, 'Save plan')
        await expect(page.getByText('Next Sat 16 Jan, 22:00')).toBeVisible()
        await expect(page.getByText('Paused', { exact: true })).toBeVisible()

        await page.goto(`/sites/${site.id}`)
        await press(page, 'Add closure')
        await page.getByLabel('First day').fill('2027-01-15')
        await press(page, 'Save closure')
        await expect(
            page.getByText('The last day cannot be before'),
        ).toBeVisible()
        await page.getByLabel('Last day').fill('2027-01-16')
        await press(page, 'Save closure')
        await expect(page.getByText('2 days with no rounds')).toBeVisible()
        await page.getByRole('button', { name: 'Weeknights (copy)' }).click()
        await expect(page.getByText('Next Sun 17 Jan, 22:00')).toBeVisible()
    },
)

test(
    'the desk cancels a round, and sends a guard who is offline on an extra one',
    { tag: '@schedule' },
    async ({ firm, open }) => {
        const { round } = await planDepot(firm)
        const [phone, desk] = await Promise.all([
            open(firm.guard, { address: `/patrol/round/${round.id}` }),
            open(firm.operator, { address: '/rounds' }),
        ])
        const start = phone.getByRole('button', { name: 'Start round' })
        const cancelled =
            'Cancelled by Tomas Reid: The yard is being resurfaced.'
        await expect(start).toBeVisible()

        await press(roundPanel(desk), 'Cancel round')
        await field(desk, 'Reason').fill('The yard is being resurfaced.')
        await press(desk.getByRole('dialog'), 'Cancel round')
        await expect(roundPanel(desk)).toContainText(cancelled)
        await expect(phone.getByText(cancelled, { exact: true })).toBeVisible()
        await expect(start).toBeHidden()

        await setPhone(phone, { airplane: true })
        await press(desk, 'Run now')
        await select(desk, 'Plan', 'Night perimeter')
        await desk.getByRole('checkbox', { name: 'Loading dock' }).click()
        await select(desk, 'Patroller', 'Amara Osei')
        await field(desk, 'Message (optional)').fill(
            'The client has seen a light on.',
        )
        await press(desk, 'Send patroller')
        await expect(roundPanel(desk)).toContainText(
            'has not reached the phone',
        )
        await setPhone(phone, { airplane: false })
        await expect(
            phone.getByText('Tomas Reid asks for an extra round'),
        ).toBeVisible()
        await press(phone, 'View')
        await expect(
            phone.getByText('“The client has seen a light on.”'),
        ).toBeVisible()
        await expect(start).toBeEnabled()
        await expect(roundPanel(desk)).toContainText('It has reached the phone')
        await expect(roundPanel(desk)).toContainText('0/1')

        await desk.goto('/reports')
        await expect(desk.getByText(cancelled)).toBeVisible()
        expect((await exportPdf(desk)).text).toMatch(
            /Cancelled rounds \(1\).*Tomas Reid.*resurfaced/,
        )
    },
)

test(
    'cover is arranged in one step, and offered for the round of someone who leaves',
    { tag: '@schedule' },
    async ({ firm, open }) => {
        const { round } = await planNights(firm)
        const luis = await firm.addUser('patroller', 'Luis Ferro')
        const mina = await firm.addUser('patroller', 'Mina Park')
        await reassign(firm, round, mina)
        const [phone, page] = await Promise.all([
            open(luis),
            open(firm.admin, { address: `/person/${firm.guard.id}` }),
        ])
        const covered = phone.getByText('03:00–04:00')
        await expect(phone.getByText('No rounds scheduled')).toBeVisible()
        await expect(
            page.getByText('Night perimeter · Harbour Depot'),
        ).toBeVisible()

        await press(page, 'Arrange cover')
        await select(page, 'With', 'Luis Ferro')
        await page.getByLabel('Until date').fill('2027-01-28')
        await press(page, 'Save cover')
        await expect(covered).toBeVisible()
        await press(page, 'End the cover for Amara Osei')
        await press(page, 'End cover')
        await expect(covered).toBeHidden()

        await page.goto(`/person/${mina.id}`)
        await press(page, 'Deactivate')
        const leaving = dialog(page, /Deactivate/)
        await expect(leaving).toContainText(
            'Thu 14 Jan, 01:00 · Night perimeter',
        )
        await press(leaving, 'Arrange cover')
        await select(page, 'With', 'Luis Ferro')
        await press(page, 'Save cover')
        await expect(phone.getByText('01:00–02:00')).toBeVisible()
        await expect(leaving).not.toContainText('Nobody else has')
    },
)
