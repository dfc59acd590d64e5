import { expect, type Page } from '@playwright/test'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { plansApi } from '@wardline/domain/plans/api'
import { sitesApi } from '@wardline/domain/sites/api'
import { HARBOUR_DEPOT, planDepot } from '../../dev/server/fixtures/depot.ts'
import type { Firm } from '../../dev/server/fixtures/firm.ts'
import {
    addStartTime,
    assign,
    field,
    heading,
    press,
    takeReferencePhoto,
} from '../support/planning.ts'
import { setPhone } from '../support/test.ts'
import type { Inspect, Tour } from '../support/tour.ts'

async function firstSite(page: Page, inspect: Inspect) {
    await expect(heading(page, 'Four steps to your first round')).toBeVisible()
    await inspect(page, 'guide')
    await press(page, 'Add a site')
    await press(page, 'Save site')
    await expect(page.getByText('Needs attention: Name')).toBeVisible()
    await inspect(page, 'site-faults')
    await field(page, 'Name').fill('City Library')
    await field(page, 'Address').fill('2 Market Square')
    await field(page, 'Coordinates').fill('51.5074, -0.0218')
    await page.getByRole('button', { name: 'Time zone' }).click()
    await page.getByRole('searchbox').fill('europe lo')
    await inspect(page, 'time-zones')
    await page.getByRole('radio', { name: 'London' }).click()
    await press(page, 'Save site')
}

async function firstCheckpoint(page: Page, inspect: Inspect) {
    await press(page, 'Register checkpoints')
    await field(page, 'Name').fill('Side door')
    await setPhone(page, {
        point: offsetPoint(HARBOUR_DEPOT, 50, 250),
        accuracyM: 85,
    })
    await press(page, 'Use my position')
    await expect(page.getByText('Weak GPS signal')).toBeVisible()
    await inspect(page, 'weak-fix')
    await setPhone(page, { accuracyM: 6 })
    await press(page, 'Use this position')
    await inspect(page, 'checkpoint-form')
    await press(page, 'Scan tag')
    await inspect(page, 'scan-tag')
    await setPhone(page, { tag: '04A23F1B6C8091' })
    await takeReferencePhoto(page)
    await page
        .getByRole('button', { name: 'Retake photo' })
        .scrollIntoViewIfNeeded()
    await inspect(page, 'checkpoint-proof')
    await press(page, 'Save')
}

async function firstPlan(page: Page, inspect: Inspect) {
    await press(page, 'Plan a round')
    await field(page, 'Name').fill('Lock-up')
    await press(page, 'Fill at intervals')
    await inspect(page, 'intervals')
    await press(page, 'Use these times')
    await page.getByRole('radio', { name: 'Once' }).click()
    await page.getByLabel('Date', { exact: true }).fill('2027-01-16')
    await addStartTime(page, '22.5')
    await inspect(page, 'plan-schedule')
    await addStartTime(page, '')
    await assign(page, 'Amara Osei')
    await page.getByText('22:00–23:00').scrollIntoViewIfNeeded()
    await inspect(page, 'plan-preview')
    await press(page, 'Save plan')
    await expect(heading(page, 'Your first rounds are planned')).toBeVisible()
    await inspect(page, 'guide-done')
}

async function addMoreSites(firm: Firm) {
    const depot = await planDepot(firm, {
        checkpoints: {
            'Main gate': ['nfc'],
            Reception: ['nfc', 'geo'],
            'Server room': ['nfc', 'photo'],
            'Loading dock': ['nfc', 'photo', 'geo'],
            'Fuel store behind the refrigerated container stack, north side': [
                'geo',
            ],
            'East fence': ['geo'],
            'Car park': ['nfc', 'geo'],
        },
        plan: {
            recurrence: {
                type: 'daily',
                weekdays: [1, 2, 3, 4, 5],
                times: ['21:00', '23:00', '01:00', '03:00', '05:00'],
            },
        },
    })
    const leaver = await firm.addUser('patroller', 'Luis Ferro')
    await firm.admin.call(plansApi.create, {
        body: {
            ...depot.plan,
            name: 'Weekend unlock',
            recurrence: { type: 'daily', weekdays: [6, 7], times: ['06:30'] },
            assigneeIds: [leaver.id],
        },
    })
    await firm.admin.call(usersApi.deactivate, {
        params: { userId: leaver.id },
        body: {},
    })
    for (const [name, address] of Object.entries({
        'North Campus': '1 College Way',
        'Riverside Works': '80 Mill Lane',
        'St Bartholomew’s International Distribution and Cold Storage Centre':
            'Unit 12, Thames Gateway Logistics Park, Ferry Road',
        'Tannery Yard': '5 Leather Street',
        'Union Wharf': '',
        'West Arcade': '33 High Street',
    }))
        await firm.admin.call(sitesApi.create, {
            body: { ...HARBOUR_DEPOT, name, address },
        })
    return depot
}

export const tour: Tour = async ({ firm, open }, inspect) => {
    const page = await open(firm.admin, { address: '/plans' })
    await expect(page.getByText('No plans yet')).toBeVisible()
    await inspect(page, 'no-plans')
    await page.goto('/welcome')
    await firstSite(page, inspect)
    await firstCheckpoint(page, inspect)
    await firstPlan(page, inspect)

    const { site, plan } = await addMoreSites(firm)
    await page.goto('/sites')
    await page.getByRole('button', { name: 'St Bartholomew' }).click()
    await expect(page.getByText('Walk the site with a phone')).toBeVisible()
    await inspect(page, 'sites')
    await page.goto(`/sites/${site.id}`)
    await expect(
        page.getByRole('button', { name: /Car park Radius/ }),
    ).toBeVisible()
    await inspect(page, 'site')
    await page.getByRole('button', { name: /Loading dock Radius/ }).click()
    await press(page, 'Delete checkpoint')
    await expect(page.getByRole('dialog')).toContainText('Weekend unlock')
    await inspect(page, 'delete-checkpoint')
    await page.goto(`/sites/${site.id}/edit`)
    await expect(page.getByRole('textbox', { name: 'Name' })).toHaveValue(
        site.name,
    )
    await inspect(page, 'site-form')

    await page.goto('/plans')
    await page.getByRole('button', { name: 'Weekend unlock' }).click()
    await expect(page.getByText('06:30–07:30').first()).toBeVisible()
    await inspect(page, 'plans')
    await page.goto(`/plans/${plan.id}`)
    await expect(page.getByText('Open now')).toBeVisible()
    await inspect(page, 'plan')
    await press(page, 'Edit plan')
    await expect(
        page.getByRole('button', { name: 'Move Car park up' }),
    ).toBeVisible()
    await inspect(page, 'plan-form')
    await page.goto(`/plans/${plan.id}/duplicate`)
    await expect(field(page, 'Name')).toHaveValue('Night perimeter (copy)')
    await inspect(page, 'plan-copy')

    await page.goto('/plans/new')
    await expect(heading(page, 'Which site is it for?')).toBeVisible()
    await inspect(page, 'which-site')
    await setPhone(page, { airplane: true })
    await page.getByRole('button', { name: 'North Campus' }).click()
    await expect(page.getByRole('button', { name: 'Retry' })).toBeVisible()
    await inspect(page, 'offline')
}
