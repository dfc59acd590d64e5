import { expect } from '@playwright/test'
import { sitesApi } from '@wardline/domain/sites/api'
import { HARBOUR_DEPOT, planDepot } from '../dev/server/fixtures/depot.ts'
import { walkRound } from '../dev/server/fixtures/roundSteps.ts'
import { field, heading, press } from './support/planning.ts'
import { test } from './support/test.ts'

test(
    'a new site takes the zone of its position, and warns of a name that is taken or a zone that is not its own',
    { tag: '@admin' },
    async ({ firm, open }) => {
        await firm.admin.call(sitesApi.create, { body: HARBOUR_DEPOT })
        const page = await open(firm.admin, {
            address: '/sites/new',
            timezoneId: 'Europe/London',
        })
        const zone = page.getByRole('button', { name: 'Time zone' })
        const nameWarning = page.getByText(
            'Another site is already called Harbour Depot',
        )

        await field(page, 'Name').fill(' harbour  DEPOT')
        await expect(nameWarning).toBeVisible()
        await field(page, 'Name').fill('Pier 400')
        await expect(nameWarning).toBeHidden()
        await field(page, 'Coordinates').fill('N 34 3.1 W 118 14.6')
        await expect(zone).toHaveAccessibleName(/Los Angeles/)
        await press(page, 'Save site')
        await expect(page.getByText('Los Angeles time')).toBeVisible()

        await press(page, 'Edit site')
        await zone.click()
        await page.getByRole('searchbox').fill('Londres')
        await page.getByRole('radio', { name: 'London' }).click()
        await expect(
            page.getByText('appears to be in Los Angeles time'),
        ).toBeVisible()
        await press(page, 'Use that zone')
        await expect(zone).toHaveAccessibleName(/Los Angeles/)
    },
)

test(
    'a reload keeps the chosen plan, whose walked round is not open, and a deleted site says that it is gone',
    { tag: '@admin' },
    async ({ firm, open }) => {
        const checkpoints = { Gate: ['geo' as const] }
        await planDepot(firm, { checkpoints })
        const { site, round } = await planDepot(firm, {
            checkpoints,
            site: { name: 'Union Wharf' },
            plan: { name: 'Lock-up' },
        })
        const page = await open(firm.admin, { address: '/plans' })
        await page.getByRole('button', { name: 'Lock-up' }).click()
        await expect(page).toHaveURL(/selected=/)
        await page.reload()
        await expect(heading(page, 'Lock-up')).toBeVisible()
        await expect(page.getByText('Open now')).toBeVisible()

        await walkRound(firm.guard, round)
        await expect(page.getByText('Completed')).toBeVisible()
        await expect(page.getByText('Open now')).toBeHidden()

        await firm.admin.call(sitesApi.remove, { params: { siteId: site.id } })
        await page.goto(`/sites/${site.id}`)
        await expect(page.getByText('This could not be found')).toBeVisible()
        await expect(
            page.getByRole('button', { name: 'Delete site' }),
        ).toBeHidden()
    },
)
