import { expect } from '@playwright/test'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { MINUTE } from '@wardline/domain/time/units'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import {
    reportOccurrence,
    skipVisit,
    startRound,
} from '../../dev/server/fixtures/roundSteps.ts'
import { openDesk } from '../support/desk.ts'
import { button, visibleText } from '../support/patrol.ts'
import type { Tour } from '../support/tour.ts'

/** The amber strip, a round at risk, the latest reports, and an occurrence that is withdrawn. */
export const tour: Tour = async ({ firm, open, advanceClocks }, inspect) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    await planDepot(firm, {
        guard: await firm.addUser('patroller', 'Luis Ferro'),
        site: { name: 'City Library' },
        plan: { name: 'Lock-up' },
    })
    await advanceClocks(8 * MINUTE)
    await startRound(guard, round)
    for (const seq of [1, 2]) await skipVisit(guard, round, seq)
    const report = guard.newWrite()
    await reportOccurrence(guard, round, report)
    const page = await openDesk(open, firm.operator)
    await expect(button(page, 'Call Luis Ferro')).toBeVisible()
    await expect(visibleText(page, 'Skipped: Reception')).toBeVisible()
    await inspect(page, 'needs-attention')

    await guard.call(occurrencesApi.remove, {
        params: { roundId: round.id, occurrenceId: report.clientId },
        body: guard.newWrite(),
    })
    await button(page, 'View').click()
    await expect(visibleText(page, 'has withdrawn this report')).toBeVisible()
    await inspect(page, 'withdrawn-occurrence')
}
