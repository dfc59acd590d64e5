import { expect } from '@playwright/test'
import { promoteWithWorkUnsent, walkRoundOffline } from '../support/evidence.ts'
import { button, heading, visibleText } from '../support/patrol.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async (fixtures, inspect) => {
    const { phone } = await walkRoundOffline(fixtures)
    await promoteWithWorkUnsent(fixtures, phone)
    await button(phone, 'Open the menu').click()
    await visibleText(phone, /^Sync$/).click()
    await expect(heading(phone, 'Sync')).toBeVisible()
    await inspect(phone, 'unsent-work')
}
