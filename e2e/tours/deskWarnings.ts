import { expect } from '@playwright/test'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import {
    readWrongTag,
    startRound,
} from '../../dev/server/fixtures/roundSteps.ts'
import { chooseFilter, openDesk } from '../support/desk.ts'
import { raiseNewerAlerts, serveNewBuild } from '../support/newerServer.ts'
import { button, inSight } from '../support/patrolling.ts'
import { setPhone } from '../support/test.ts'
import type { Tour } from '../support/tour.ts'

/** A desk that does not see everything: offline, filtered, and older than its server. */
export const tour: Tour = async (world, look) => {
    const { firm, open } = world
    const { round } = await planDepot(firm)
    await planDepot(firm, { site: { name: 'City Library' } })
    const page = await openDesk(open, firm.operator)

    await setPhone(page, { airplane: true })
    await expect(inSight(page, 'No alerts known')).toBeVisible()
    await look(page, 'offline-and-empty')

    await startRound(firm.guard, round)
    await readWrongTag(firm.guard, round, 1)
    await serveNewBuild(page)
    await setPhone(page, { airplane: false })
    await expect(button(page, 'Reload')).toBeVisible()
    await chooseFilter(page, 'Site', 'City Library')
    await expect(inSight(page, '1 alert at another site')).toBeVisible()
    await look(page, 'filtered-with-new-build')
    await page.getByRole('tab', { name: 'Alerts' }).click()
    await expect(inSight(page, 'No alerts match')).toBeVisible()
    await look(page, 'inbox-filtered')

    await button(page, 'Show all').click()
    await raiseNewerAlerts(world, round)
    await button(page, /^General alert/).click()
    await expect(inSight(page, 'Entry by Helen Marsh')).toBeVisible()
    await look(page, 'general-alert')
}
