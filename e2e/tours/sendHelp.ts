import { expect } from '@playwright/test'
import { MINUTE } from '@wardline/domain/time/units'
import { HARBOUR_DEPOT, planDepot } from '../../dev/server/fixtures/depot.ts'
import { startRound } from '../../dev/server/fixtures/roundSteps.ts'
import { acknowledgeButton, openDesk, pressSos } from '../support/desk.ts'
import {
    acceptRequest,
    addColleagueOnPatrol,
    helperRow,
    openHelperPhone,
    sendHelper,
    southWestOfDepot,
} from '../support/help.ts'
import { button } from '../support/patrol.ts'
import type { Tour } from '../support/tour.ts'

export const tour: Tour = async ({ firm, open, advanceClocks }, inspect) => {
    const { round } = await planDepot(firm, {
        checkpoints: { 'Main gate': ['geo'], 'Loading dock': ['geo'] },
    })
    await startRound(firm.guard, round)
    const near = southWestOfDepot(240)
    const luis = await addColleagueOnPatrol(firm, 'Luis Ferro', near)
    await addColleagueOnPatrol(firm, 'Mina Park', southWestOfDepot(684))
    await addColleagueOnPatrol(firm, 'Jonas Weber', southWestOfDepot(961))
    await firm.addUser('patroller', 'Grace Adeyemi')
    const sos = await pressSos(firm.guard, {
        from: HARBOUR_DEPOT,
        roundId: round.id,
        note: 'Two people forcing the dock door',
    })
    const desk = await openDesk(open, firm.operator, {
        address: `/alert/${sos.id}`,
    })
    const helper = await openHelperPhone(open, luis, near)
    await acknowledgeButton(desk).click()

    await sendHelper(desk, luis.name)
    await sendHelper(desk, 'Mina Park')
    await expect(helper.getByText('240 m north-east')).toBeVisible()
    await inspect(helper, 'asked')

    await acceptRequest(helper)
    await inspect(helper, 'on-the-way')

    const guard = await open(firm.guard, {
        address: '/patrol/emergency',
        phone: { point: HARBOUR_DEPOT },
    })
    await expect(guard.getByText('Luis Ferro is on the way')).toBeVisible()
    await inspect(guard, 'coming')

    await advanceClocks(MINUTE)
    await expect(helperRow(desk, 'Mina Park')).toContainText('Not reached')
    await inspect(desk, 'desk')

    await button(desk, /Find by name$/).click()
    await expect(desk.getByText('Not on a round')).toBeVisible()
    await inspect(desk, 'find')
    await desk
        .getByRole('dialog')
        .getByRole('button', { name: 'Close' })
        .click()

    await helperRow(desk, luis.name).click()
    await expect(button(desk, 'Stand down')).toBeVisible()
    await inspect(desk, 'helper')

    await button(desk, 'Stand down').click()
    await expect(helper.getByText('The desk has stood you down')).toBeVisible()
    await inspect(helper, 'stood-down')
}
