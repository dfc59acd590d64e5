import { randomUUID } from 'node:crypto'
import { expect, type Page } from '@playwright/test'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { roundsApi } from '@wardline/domain/rounds/api'
import { MINUTE } from '@wardline/domain/time/units'
import { walkTo } from '../../dev/server/fixtures/roundSteps.ts'
import { playBusyNight } from '../support/busyNight.ts'
import {
    acknowledgeButton,
    alertPanel,
    banner,
    chooseFilter,
    openDesk,
    pressSos,
    roundPanel,
    waitUntilLive,
} from '../support/desk.ts'
import { setPhone, type Fixtures } from '../support/test.ts'
import type { Inspect, Tour } from '../support/tour.ts'

async function goTo(page: Page, tab: string, text: string) {
    await page.getByRole('tab', { name: tab }).click()
    await expect(
        page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible()
}

async function load(page: Page, address: string) {
    await page.goto(address)
    await waitUntilLive(page)
    await page.keyboard.press('Shift')
}

async function showEmptyDesk(page: Page, inspect: Inspect) {
    await expect(page.getByText('Nobody is on patrol')).toBeVisible()
    await inspect(page, 'desk-empty')
    await goTo(page, 'Alerts', 'No alerts waiting')
    await inspect(page, 'alerts-empty')
    await goTo(page, 'Rounds', 'No rounds right now')
    await inspect(page, 'rounds-empty')

    await page.route(`**${roundsApi.board.path}`, () => undefined)
    await page.goto('/desk')
    await expect(page.getByText('Sound is blocked')).toBeVisible()
    await inspect(page, 'desk-loading-sound-blocked')
    await page.unrouteAll()
}

async function showRoutineAlerts(
    page: Page,
    { firm }: Fixtures,
    inspect: Inspect,
) {
    await load(page, '/desk')
    await expect(page.getByRole('button', { name: 'Floors 1–3' })).toBeVisible()
    await inspect(page, 'desk-busy')

    await goTo(page, 'Alerts', 'Wrong tag at Side door')
    await page.getByRole('button', { name: 'Serious occurrence' }).click()
    await alertPanel(page).getByRole('button', { name: 'Acknowledge' }).click()
    await expect(
        alertPanel(page).getByText('Acknowledged by Tomas Reid', {
            exact: true,
        }),
    ).toBeVisible()
    await inspect(page, 'alerts')
    await page.getByRole('button', { name: 'Select several' }).click()
    await page.getByRole('checkbox', { name: 'Wrong tag' }).click()
    await page.getByRole('checkbox', { name: 'Missed: Gate check' }).click()
    await inspect(page, 'alerts-several')

    await goTo(page, 'Rounds', 'Just ended')
    await page.getByRole('button', { name: 'Lock-up' }).click()
    await expect(
        roundPanel(page).getByText('Late for Roof access'),
    ).toBeVisible()
    await inspect(page, 'rounds')

    for (const { id, facts } of (await firm.operator.call(alertsApi.current))
        .alerts) {
        await load(page, `/alert/${id}`)
        await expect(page.getByText('Raised', { exact: true })).toBeVisible()
        await inspect(page, `alert-${facts.type.replace('_', '-')}`)
    }

    const { rounds } = await firm.operator.call(roundsApi.board)
    const getRoundPath = (name: string) =>
        `/round/${rounds.find((round) => round.name === name)!.id}`
    await load(page, getRoundPath('Night perimeter'))
    await expect(
        page.getByRole('button', { name: 'Full record' }),
    ).toBeVisible()
    await inspect(page, 'round')
    await load(page, getRoundPath('Car decks'))
    await page.getByRole('button', { name: 'Reassign' }).click()
    await page.getByRole('checkbox', { name: 'Owen Price' }).click()
    await inspect(page, 'round-reassign')
    await load(page, `/alert/${randomUUID()}`)
    await expect(page.getByText('This could not be found')).toBeVisible()
    await inspect(page, 'alert-not-found')
}

export const tour: Tour = async (fixtures, inspect) => {
    const { firm, testServer, open } = fixtures
    const page = await openDesk(open, firm.operator)
    await showEmptyDesk(page, inspect)
    const { perimeter, yard, sosPoint, sendPositions } =
        await playBusyNight(fixtures)
    await showRoutineAlerts(page, fixtures, inspect)

    await load(page, '/desk')
    await sendPositions()
    await walkTo(firm.guard, perimeter.round, sosPoint)
    const call = await pressSos(firm.guard, {
        roundId: perimeter.round.id,
        from: sosPoint,
        note: 'Two people forcing the dock door',
    })
    await expect(page.getByText('Shown on 1 desk')).toBeVisible()
    await inspect(page, 'desk-emergency')

    await acknowledgeButton(page).click()
    await expect(banner(page)).toContainText('is helping')
    await load(page, `/alert/${call.id}`)
    await expect(page.getByText('Shown on 1 desk')).toBeVisible()
    await inspect(page, 'emergency-acknowledged')
    await page.getByRole('button', { name: 'Resolve with a note' }).click()
    await page
        .getByLabel('What was done')
        .fill('Police attended and the dock is secure.')
    await pressSos(firm.guard, { from: sosPoint })
    await expect(page.getByText('while you were writing')).toBeVisible()
    await inspect(page, 'emergency-pressed-again')
    await page.getByRole('button', { name: 'Close', exact: true }).click()

    const mistakenSos = yard.guard.newWrite()
    await pressSos(yard.guard, { ...mistakenSos, roundId: yard.round.id })
    await yard.guard.call(sosApi.mistake, {
        params: { pressId: mistakenSos.clientId },
        body: yard.guard.newWrite(),
    })
    const offDuty = await firm.addUser('patroller', 'Noor Haddad')
    await pressSos(
        offDuty,
        offDuty.newWrite(testServer.clock.now() - 40 * MINUTE),
    )
    await expect(banner(page)).toContainText('Noor Haddad')
    await goTo(page, 'Desk', 'other alert')
    await banner(page).getByText('Noor Haddad').click()
    await expect(page.getByText('Noor Haddad pressed SOS')).toBeVisible()
    await inspect(page, 'desk-several-emergencies')

    for (const { id, presses } of (
        await firm.admin.call(alertsApi.current)
    ).alerts.filter((alert) => alert.presses > 0))
        await firm.admin.call(alertsApi.resolve, {
            params: { alertId: id },
            body: { presses, note: 'Spoke to the patroller, who is safe.' },
        })
    await goTo(page, 'Alerts', 'Wrong tag at Side door')
    await chooseFilter(page, 'Status', 'Resolved')
    await page.getByRole('button', { name: 'Amara Osei pressed SOS' }).click()
    await expect(alertPanel(page).getByText('who is safe')).toBeVisible()
    await inspect(page, 'alerts-history')
    await page.getByRole('button', { name: 'Draft of what was done' }).click()
    await expect(page.getByText('has already resolved')).toBeVisible()
    await inspect(page, 'emergency-resolved-first')
    await page.getByRole('button', { name: 'Save as a note' }).click()

    await goTo(page, 'Desk', 'other alert')
    await page.getByRole('button', { name: 'Close the panel' }).click()
    await setPhone(page, { airplane: true })
    await expect(
        page.getByText('No emergency can reach this desk'),
    ).toBeVisible()
    await inspect(page, 'desk-offline')
    await firm.admin.call(usersApi.deactivate, {
        params: { userId: firm.operator.id },
        body: {},
    })
    await setPhone(page, { airplane: false })
    await expect(page.getByText('This desk is signed out')).toBeVisible()
    await inspect(page, 'desk-signed-out')
}
