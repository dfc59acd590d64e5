import type { Page } from '@playwright/test'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../../dev/server/fixtures/firm.ts'

export function dialog(page: Page, name: string | RegExp) {
    return page.getByRole('dialog', { name, exact: true })
}

/** Picks from the list that a field of the open dialog opens. */
export async function select(page: Page, label: string, option: string) {
    await page
        .getByRole('dialog')
        .getByRole('button', { name: label, exact: true })
        .click()
    await dialog(page, label).getByRole('radio', { name: option }).click()
}

/** Monday to Friday nights. Wednesday's is under way, and its 01:00 round is due. */
export function planNights(firm: Firm) {
    return planDepot(firm, {
        plan: {
            recurrence: {
                type: 'daily',
                weekdays: [1, 2, 3, 4, 5],
                times: ['23:00', '01:00', '03:00'],
                nightStart: '23:00',
            },
        },
    })
}

export function reassign({ operator }: Firm, round: Round, guard: Actor) {
    return operator.call(roundsApi.reassign, {
        params: { roundId: round.id },
        body: { assigneeIds: [guard.id] },
    })
}
