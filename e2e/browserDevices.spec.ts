import { expect, type Page } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Point } from '@wardline/domain/geo/position'
import { roundsApi } from '@wardline/domain/rounds/api'
import { findChromium } from '../testing/chromium.ts'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { fixAt } from '../dev/server/fixtures/roundSteps.ts'
import {
    beginVerifying,
    button,
    visibleText,
    openRound,
    startRound,
    takePhoto,
} from './support/patrol.ts'
import { getPlayedAudio, trackAudio } from './support/sound.ts'
import { test } from './support/test.ts'

const chromium = findChromium()
test.use({
    launchOptions: {
        ...chromium,
        args: [...chromium.args, '--use-fake-device-for-media-stream'],
    },
})

const geolocationAt = ({ lat, lng }: Point) => ({
    latitude: lat,
    longitude: lng,
    accuracy: 12,
})

test("a checkpoint is verified with the browser's own location and camera", async ({
    firm,
    open,
}) => {
    const {
        round,
        checkpoints: [store],
    } = await planDepot(firm, {
        checkpoints: { 'Fuel store': ['photo', 'geo'] },
    })
    const page = await open(firm.guard, {
        phone: { sensors: 'browser', clockAhead: 0 },
        permissions: ['geolocation', 'camera'],
        geolocation: geolocationAt(offsetPoint(store, 80, 0)),
    })
    await startRound(page, round)
    await beginVerifying(page)
    await expect(visibleText(page, '80 m away')).toBeVisible()

    await page.context().setGeolocation(geolocationAt(store))
    await expect(visibleText(page, 'In range')).toBeVisible()
    await button(page, 'Open camera').click()
    await takePhoto(page)
    await button(page, 'Confirm').click()

    await expect
        .poll(
            async () =>
                (
                    await firm.operator.call(roundsApi.read, {
                        params: { roundId: round.id },
                    })
                ).visits[0].attempt,
        )
        .toMatchObject({
            outcome: 'verified',
            photoId: expect.any(String),
            position: { accuracyM: 12 },
        })
})

test('a browser that denies location blocks Start', async ({ firm, open }) => {
    const { round } = await planDepot(firm)
    const page = await open(firm.guard, {
        phone: { sensors: 'browser', clockAhead: 0 },
        permissions: [],
    })
    await openRound(page, round)
    await button(page, 'Start round').click()
    await expect(page.getByRole('dialog', { name: /location/i })).toBeVisible()
})

/** Playwright keeps every tab in front and shows no notifications, so the page is told otherwise and its notifications are listed. */
async function hideTab(page: Page) {
    await trackAudio(page)
    await page.addInitScript(() => {
        Object.defineProperty(document, 'hidden', {
            value: true,
            configurable: true,
        })
        globalThis.showing = new Map()
        globalThis.Notification = class extends Notification {
            constructor(title, options) {
                super(title, options)
                globalThis.showing.set(this.tag, this)
            }
            close() {
                super.close()
                globalThis.showing.delete(this.tag)
            }
        }
    })
}

test('a desk in a hidden tab rings, retitles itself and notifies the system until the SOS is acknowledged', async ({
    testServer,
    firm,
    open,
}) => {
    const desk = await open(firm.operator, {
        permissions: ['notifications'],
        before: hideTab,
    })
    const notifications = () =>
        desk.evaluate(() =>
            [...globalThis.showing.values()].map(
                ({ title, body }) => `${title} ${body}`,
            ),
        )
    await expect(desk).toHaveURL('/desk')
    await desk.keyboard.press('a')

    const { id } = await firm.guard.call(sosApi.press, {
        body: firm.guard.newWrite(),
    })
    await expect.poll(() => getPlayedAudio(desk).ringing).toBe(true)
    await expect
        .poll(notifications)
        .toEqual([expect.stringContaining(firm.guard.name)])
    await expect(desk).not.toHaveTitle('Wardline')

    await firm.guard.call(sosApi.locate, {
        params: { pressId: id },
        body: { fix: fixAt({ lat: 51.5, lng: -0.1 }, testServer.clock.now()) },
    })
    await expect
        .poll(notifications)
        .toEqual([expect.stringContaining('51.50000, -0.10000')])

    await firm.operator.call(alertsApi.acknowledge, { params: { alertId: id } })
    await expect.poll(() => getPlayedAudio(desk).ringing).toBe(false)
    await expect.poll(notifications).toEqual([])
    await expect(desk).toHaveTitle('Wardline')
})
