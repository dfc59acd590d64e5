import { expect } from '@playwright/test'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { plansApi } from '@wardline/domain/plans/api'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { planDepot, uploadPhoto } from '../dev/server/fixtures/depot.ts'
import { field, press } from './support/planning.ts'
import { test } from './support/test.ts'

test(
    'a form on a stale screen opens on fresh values, and saves only what was edited',
    { tag: '@schedule' },
    async ({ firm, open }) => {
        const {
            site,
            checkpoints: [gate],
        } = await planDepot(firm, { checkpoints: { Gate: ['geo'] } })
        const params = { checkpointId: gate!.id }
        const monitor = await open(firm.admin, { address: '/sites' })
        const row = monitor.getByRole('button', { name: /Gate Radius/ })
        await expect(row).toBeVisible()

        await firm.admin.call(checkpointsApi.revise, {
            params,
            body: {
                nfcUid: '04A23F1B6C8091',
                refPhotoId: await uploadPhoto(firm.admin, 'Gate'),
                methods: ['nfc', 'photo'],
            },
        })
        await row.click()
        await expect(field(monitor, 'Tag UID')).toHaveValue(
            '04:A2:3F:1B:6C:80:91',
        )
        const renamed = await firm.admin.call(checkpointsApi.revise, {
            params,
            body: { name: 'North gate' },
        })
        await press(monitor, 'Larger radius')
        await press(monitor, 'Save')

        await expect(monitor.getByText('North gate saved')).toBeVisible()
        expect(
            await firm.admin.call(checkpointsApi.list, {
                params: { siteId: site.id },
            }),
        ).toEqual({
            checkpoints: [{ ...renamed, radiusM: 35 }],
        })
    },
)

test(
    'a field that two people changed shows both values, and the draft is kept',
    { tag: '@schedule' },
    async ({ firm, open }) => {
        const { plan } = await planDepot(firm, {
            checkpoints: { Gate: ['geo'] },
        })
        const page = await open(firm.admin, {
            address: `/plans/${plan.id}/edit`,
        })
        const choice = (label: string, name: RegExp) =>
            page
                .getByRole('dialog')
                .getByRole('radiogroup', { name: label })
                .getByRole('radio', { name })
        await field(page, 'Name').fill('Outer fence')
        await field(page, 'Window (minutes)').fill('90')
        await field(page, 'Longest gap (minutes)').fill('20')
        await firm.admin.call(plansApi.update, {
            params: { planId: plan.id },
            body: { name: 'Quay walk', windowMin: 45 },
        })

        await press(page, 'Save plan')
        await expect(choice('Name', /Yours Outer fence/)).toBeChecked()
        await expect(choice('Name', /Saved meanwhile Quay walk/)).toBeVisible()
        await press(page, 'Keep editing')
        await expect(field(page, 'Name')).toHaveValue('Outer fence')
        await press(page, 'Save plan')
        await choice('Window', /Saved meanwhile 45/).click()
        await press(page, 'Save')
        await expect(page.getByText('Plan saved')).toBeVisible()
        expect(await firm.admin.call(plansApi.list)).toMatchObject({
            plans: [{ name: 'Outer fence', windowMin: 45, maxGapMin: 20 }],
        })

        await page.goto(`/person/${firm.guard.id}`)
        await press(page, 'Edit details')
        await field(page, 'Name').fill('Amara Osei-Bonsu')
        await firm.guard.call(usersApi.changeProfile, {
            body: { displayName: 'Amara O.', phone: '+447700900456' },
        })
        await press(page, 'Save')
        await expect(choice('Name', /Saved meanwhile Amara O\./)).toBeVisible()
        await press(page, 'Save')
        await expect
            .poll(async () => (await firm.admin.call(usersApi.list)).users)
            .toContainEqual(
                expect.objectContaining({
                    displayName: 'Amara Osei-Bonsu',
                    phone: '+447700900456',
                }),
            )
        await expect(page.getByRole('dialog')).toBeHidden()
    },
)
