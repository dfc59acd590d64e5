import { expect } from '@playwright/test'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import {
    acknowledgeButton,
    alertPanel,
    banner,
    openDesk,
    pressSos,
    ringing,
} from './support/desk.ts'
import { serveNewBuild, withholdLaterScreens } from './support/newerServer.ts'
import { button, heading } from './support/patrol.ts'
import { test } from './support/test.ts'

test('an emergency is answered without the admin and report screens, which say that they are missing and come on Retry', async ({
    firm,
    open,
}) => {
    await planDepot(firm)
    const desk = await openDesk(open, firm.admin, {
        address: '/',
        before: withholdLaterScreens,
    })
    await expect(heading(desk, 'Desk')).toBeVisible()

    await desk.getByRole('tab', { name: 'Reports' }).click()
    await expect(desk.getByText('This page could not be loaded')).toBeVisible()
    await pressSos(firm.guard)
    await expect.poll(ringing(desk)).toBe(true)
    await expect(button(desk, 'Reload')).toBeHidden()
    await acknowledgeButton(desk).click()
    await expect(alertPanel(desk)).toContainText('Acknowledged by')

    await desk.getByRole('tab', { name: 'People' }).click()
    await expect(desk.getByText('This page could not be loaded')).toBeVisible()
    await desk.unrouteAll()
    await button(desk, 'Retry').click()
    await expect(heading(desk, 'People')).toBeVisible()
    await expect(banner(desk)).toContainText('Amara Osei')
})

test(
    'a screen that an upgraded server no longer has offers the new build',
    { tag: '@upgrade' },
    async ({ firm, open }) => {
        const desk = await openDesk(open, firm.operator, {
            before: withholdLaterScreens,
        })
        await serveNewBuild(desk)

        await desk.getByRole('tab', { name: 'Reports' }).click()
        await expect(desk.getByText('Wardline has been updated.')).toBeVisible()
        await desk.unrouteAll({ behavior: 'wait' })
        await desk
            .getByRole('main')
            .getByRole('button', { name: 'Reload' })
            .click()

        await expect(heading(desk, 'Reports')).toBeVisible()
    },
)
