import { expect } from '@playwright/test'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import {
    readWrongTag,
    startRound,
} from '../../dev/server/fixtures/roundSteps.ts'
import { chooseFilter, openDesk } from '../support/desk.ts'
import { raiseNewerAlerts, serveNewBuild } from '../support/newerServer.ts'
import { button, visibleText } from '../support/patrol.ts'
import { setPhone } from '../support/test.ts'
import type { Tour } from '../support/tour.ts'

/** A desk that does not see everything: offline, filtered, and older than its server. */
export const tour: Tour = async (fixtures, inspect) => {
    const { firm, open } = fixtures
    const { round } = await planDepot(firm)
    await planDepot(firm, { site: { name: 'City Library' } })
    const page = await openDesk(open, firm.operator)

    await setPhone(page, { airplane: true })
    await expect(visibleText(page, 'No alerts known')).toBeVisible()
    await inspect(page, 'offline-and-empty')

    await startRound(firm.guard, round)
    await readWrongTag(firm.guard, round, 1)
    await serveNewBuild(page)
    await setPhone(page, { airplane: false })
    await expect(button(page, 'Reload')).toBeVisible()
    await chooseFilter(page, 'Site', 'City Library')
    await expect(visibleText(page, '1 alert at another site')).toBeVisible()
    await inspect(page, 'filtered-with-new-build')
    await page.getByRole('tab', { name: 'Alerts' }).click()
    await expect(visibleText(page, 'No alerts match')).toBeVisible()
    await inspect(page, 'inbox-filtered')

    await button(page, 'Show all').click()
    await raiseNewerAlerts(fixtures, round)
    await button(page, /^General alert/).click()
    await expect(visibleText(page, 'Entry by Helen Marsh')).toBeVisible()
    await inspect(page, 'general-alert')
}
