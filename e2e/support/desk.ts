import { expect, type Page } from '@playwright/test'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import type { CallOf } from '@wardline/domain/api/endpoint'
import type { Point } from '@wardline/domain/geo/position'
import { LIVE_PATH } from '@wardline/domain/live/frames'
import type { Actor } from '../../dev/server/fixtures/firm.ts'
import { fixAt } from '../../dev/server/fixtures/roundSteps.ts'
import { getPlayedAudio, trackAudio } from './sound.ts'
import type { OpenOptions, Fixtures } from './test.ts'

export const banner = (page: Page) =>
    page.getByRole('region', { name: 'Emergencies' })
export const alertPanel = (page: Page) =>
    page.getByRole('region', { name: 'Alert', exact: true })
export const roundPanel = (page: Page) =>
    page.getByRole('region', { name: 'Round', exact: true })
export const acknowledgeButton = (page: Page) =>
    banner(page).getByRole('button', { name: 'Acknowledge the emergency' })
export const ringing = (page: Page) => () => getPlayedAudio(page).ringing

export async function waitUntilLive(page: Page) {
    await expect(page.getByText('Live', { exact: true }).first()).toBeVisible({
        timeout: 45_000,
    })
}

/** Opens a desk that is live, may make sound, and has its audio tracked. */
export async function openDesk(
    open: Fixtures['open'],
    who: Actor,
    { before, ...options }: OpenOptions = {},
) {
    const page = await open(who, {
        address: '/desk',
        ...options,
        before: async (fresh) => {
            await trackAudio(fresh)
            await before?.(fresh)
        },
    })
    await waitUntilLive(page)
    await page.keyboard.press('Shift')
    await expect(page.getByText('Sound is blocked')).toBeHidden()
    return page
}

/** What a phone sends when SOS is held, from a place where one is given. */
export function pressSos(
    guard: Actor,
    {
        from,
        ...changes
    }: Partial<CallOf<typeof sosApi.press>['body']> & { from?: Point } = {},
) {
    const newWrite = guard.newWrite()
    return guard.call(sosApi.press, {
        body: {
            ...newWrite,
            fix: from && fixAt(from, newWrite.capture.at),
            ...changes,
        },
    })
}

export async function chooseFilter(page: Page, filter: string, choice: string) {
    await page.getByRole('button', { name: `${filter}: ` }).click()
    await page
        .getByRole('dialog', { name: filter })
        .getByRole('radio', { name: choice, exact: true })
        .click()
}

/** A live socket that can be made to drop all that the server sends, without closing. */
export function createSocketProxy() {
    const proxy = {
        silent: false,
        tap: (page: Page) =>
            page.routeWebSocket(`**${LIVE_PATH}`, (socket) => {
                // A real connection cannot lose some frames and then deliver later ones.
                let isDead = false
                socket.connectToServer().onMessage((frame) => {
                    isDead ||= proxy.silent
                    if (!isDead) socket.send(frame)
                })
            }),
    }
    return proxy
}
