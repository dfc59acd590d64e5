import { expect, type Page } from '@playwright/test'
import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import { HARBOUR_DEPOT, planDepot } from '../../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../../dev/server/fixtures/firm.ts'
import { startRound, walkTo } from '../../dev/server/fixtures/roundSteps.ts'
import { button, heading } from './patrol.ts'
import { trackAudio } from './sound.ts'
import type { Fixtures } from './test.ts'

export const southWestOfDepot = (metres: number) =>
    offsetPoint(HARBOUR_DEPOT, metres, 225)

/** A patroller who stands at that point, on a round of their own. */
export async function addColleagueOnPatrol(
    firm: Firm,
    name: string,
    point: Point,
) {
    const guard = await firm.addUser('patroller', name)
    const { round } = await planDepot(firm, {
        guard,
        site: { ...point, name: `${name.split(' ').at(-1)} Wharf` },
        plan: { name: 'Wharf patrol' },
        checkpoints: { Gate: ['geo'] },
    })
    await startRound(guard, round)
    await walkTo(guard, round, point)
    return guard
}

/** A phone at that point, which may make sound and has its audio tracked. */
export async function openHelperPhone(
    open: Fixtures['open'],
    helper: Actor,
    point: Point,
) {
    const page = await open(helper, { phone: { point }, before: trackAudio })
    await expect(heading(page, 'Rounds to do')).toBeVisible()
    await page.keyboard.press('Shift')
    return page
}

/** A patroller's row under "Send help", with the status of the request to them. */
export const helperRow = (desk: Page, name: string) =>
    desk
        .getByRole('group', { name: 'Send help' })
        .getByRole('button', { name: new RegExp(`^${name}`) })

export async function sendHelper(desk: Page, name: string) {
    await button(desk, `Send ${name}`).click()
    await expect(button(desk, `Send ${name}`)).toBeHidden()
}

export async function sendHelperByName(desk: Page, name: string) {
    await button(desk, /Find by name$/).click()
    const dialog = desk.getByRole('dialog', { name: 'Send help' })
    await dialog.getByRole('searchbox').fill(name.toLowerCase())
    await dialog.getByRole('button', { name: `Send ${name}` }).click()
    await expect(dialog).toBeHidden()
}

export async function standHelperDown(desk: Page, name: string) {
    await helperRow(desk, name).click()
    await button(desk, 'Stand down').click()
    await expect(helperRow(desk, name)).toContainText('Stood down')
}

export async function acceptRequest(phone: Page) {
    await button(phone, 'On my way').click()
    await expect(phone.getByText('Your position is shared until')).toBeVisible()
}

export async function reportArrival(phone: Page) {
    await button(phone, 'I have arrived').click()
    await expect(heading(phone, /^You are with /)).toBeVisible()
}
