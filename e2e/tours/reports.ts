import { expect } from '@playwright/test'
import { seedDemoFirm } from '../support/demoFirm.ts'
import { setPhone } from '../support/test.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ testServer, firm, open }, inspect) => {
    const emptyDesk = await open(firm.operator, { address: '/reports' })
    await expect(
        emptyDesk.getByText('Nothing to report in this range'),
    ).toBeVisible()
    await inspect(emptyDesk, 'empty')
    await emptyDesk.goto('/no-such-page')
    await expect(
        emptyDesk.getByText('There is nothing at this address'),
    ).toBeVisible()
    await inspect(emptyDesk, 'lost')
    await emptyDesk.close()

    // The demo firm takes the same name and addresses.
    await testServer.db
        .updateTable('organisations')
        .set({ name: 'Former customer' })
        .execute()
    await testServer.db
        .updateTable('users')
        .set((users) => ({
            email: users('display_name', '||', '@former.example'),
        }))
        .execute()
    const getActor = await seedDemoFirm(testServer)
    const page = await open(getActor('Helen Marsh'), { address: '/reports' })
    const press = (name: string | RegExp) =>
        page.getByRole('button', { name }).first().click()
    await expect(page.getByText('Acknowledged in').first()).toBeVisible()
    await page.getByRole('heading', { name: 'Reports' }).click()
    await inspect(page, 'week')

    await press('Export a table as CSV')
    await inspect(page, 'csv')
    await press('Cancel')

    for (const [figure, name, row] of [
        ['Skipped checkpoints:', 'skips', 'Skipped'],
        ['Occurrences:', 'occurrences', 'Intrusion'],
        ['Alerts:', 'alerts', 'To resolve'],
        ['Completion:', 'rounds', 'Completed'],
    ] as const) {
        await press(figure)
        await expect(page).toHaveURL(/\/report\//)
        await expect(
            page.getByRole('table').getByText(row).first(),
        ).toBeVisible()
        await inspect(page, name)
        await press(/^Back$/)
    }

    await press(/^Intrusion/)
    await expect(page.getByText('Round started')).toBeVisible()
    await inspect(page, 'record')
    await press(/^Back$/)

    await press('Date range')
    await inspect(page, 'range')
    await page.getByRole('radio', { name: 'Month' }).click()
    await expect(
        page.getByRole('button', { name: /^Sun 31 Jan/ }),
    ).toBeVisible()
    await inspect(page, 'month')

    await setPhone(page, { airplane: true })
    await press('Earlier')
    await expect(page.getByText('No connection', { exact: true })).toBeVisible()
    await inspect(page, 'offline')
}
