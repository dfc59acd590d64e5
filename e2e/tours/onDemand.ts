import { expect } from '@playwright/test'
import { openDesk } from '../support/desk.ts'
import { withholdLaterScreens } from '../support/newerServer.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ firm, open }, inspect) => {
    const desk = await openDesk(open, firm.operator, {
        address: '/reports',
        before: withholdLaterScreens,
    })
    await expect(desk.getByText('This page could not be loaded')).toBeVisible()
    await inspect(desk, 'not-fetched')
}
