import { expect } from '@playwright/test'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { planDepot, uploadPhoto } from '../../dev/server/fixtures/depot.ts'
import {
    chooseZone,
    field,
    press,
    takeReferencePhoto,
} from '../support/planning.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ testServer, firm, open }, inspect) => {
    const { site, checkpoints } = await planDepot(firm, {
        checkpoints: { 'Loading dock': ['geo'] },
    })
    const checkpointId = checkpoints[0]!.id
    const page = await open(firm.admin, {
        address: `/sites/${site.id}/checkpoints/${checkpointId}`,
    })
    await field(page, 'Name').fill('Loading dock, north door')
    await takeReferencePhoto(page)
    await firm.admin.call(checkpointsApi.revise, {
        params: { checkpointId },
        body: {
            name: 'Dock 2',
            refPhotoId: await uploadPhoto(firm.admin, 'Dock 2'),
        },
    })
    await press(page, 'Save')
    await expect(page.getByRole('dialog')).toContainText('Dock 2')
    await inspect(page, 'conflict')

    await page.goto('/sites/new')
    await field(page, 'Name').fill(site.name)
    await chooseZone(page, 'Houston')
    await field(page, 'Coordinates').fill('34.05, -118.24')
    await page.getByText('appears to be in').scrollIntoViewIfNeeded()
    await inspect(page, 'site-warnings')

    testServer.mailbox.refuseRecipients('5.1.1 No such user')
    const { id } = await firm.admin.call(usersApi.invite, {
        body: {
            displayName: 'Luis Ferro',
            email: 'lius@example.com',
            role: 'patroller',
        },
    })
    await page.goto(`/person/${id}`)
    await page.getByText('rejected the invitation').scrollIntoViewIfNeeded()
    await inspect(page, 'invitation-rejected')
}
