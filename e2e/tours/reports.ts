import { expect } from '@playwright/test'
import { stageDemo } from '../support/demoFirm.ts'
import { setPhone } from '../support/test.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ testServer, firm, open }, look) => {
    const newcomer = await open(firm.operator, { address: '/reports' })
    await expect(
        newcomer.getByText('Nothing to report in this range'),
    ).toBeVisible()
    await look(newcomer, 'empty')
    await newcomer.goto('/no-such-page')
    await expect(
        newcomer.getByText('There is nothing at this address'),
    ).toBeVisible()
    await look(newcomer, 'lost')
    await newcomer.close()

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
    const cast = await stageDemo(testServer)
    const page = await open(cast('Helen Marsh'), { address: '/reports' })
    const press = (name: string | RegExp) =>
        page.getByRole('button', { name }).first().click()
    await expect(page.getByText('Acknowledged in').first()).toBeVisible()
    await page.getByRole('heading', { name: 'Reports' }).click()
    await look(page, 'week')

    await press('Export a table as CSV')
    await look(page, 'csv')
    await press('Cancel')

    for (const [figure, name, row] of [
        ['Skipped checkpoints:', 'skips', /Skipped$/],
        ['Occurrences:', 'occurrences', /^Intrusion/],
        ['Alerts:', 'alerts', /Resolved in/],
    ] as const) {
        await press(figure)
        await expect(page).toHaveURL(/\/report\//)
        await expect(
            page.getByRole('button', { name: row }).first(),
        ).toBeVisible()
        await look(page, name)
        await press(/^Back$/)
    }

    await press(/^Intrusion/)
    await expect(page.getByText('Round started')).toBeVisible()
    await look(page, 'record')
    await press(/^Back$/)

    await press('Date range')
    await look(page, 'range')
    await page.getByRole('radio', { name: 'Month' }).click()
    await expect(
        page.getByRole('button', { name: /^Sun 31 Jan/ }),
    ).toBeVisible()
    await look(page, 'month')

    await setPhone(page, { airplane: true })
    await press('Earlier')
    await expect(page.getByText('No connection', { exact: true })).toBeVisible()
    await look(page, 'offline')
}
