import { expect, type Page } from '@playwright/test'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { roundsApi } from '@wardline/domain/rounds/api'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { type Depot, planDepot } from '../../dev/server/fixtures/depot.ts'
import * as byApi from '../../dev/server/fixtures/roundSteps.ts'
import {
    beginVerifying,
    button,
    giveReason,
    heading,
    visibleText,
    openRound,
    standAt,
    takePhoto,
    verifyCheckpoint,
    walkOver,
} from '../support/patrol.ts'
import { setPhone, type Fixtures } from '../support/test.ts'
import type { Inspect, Tour } from '../support/tour.ts'

const LONG_NAME = 'Bonded warehouse interior, cold stores and mezzanine offices'

interface TourContext extends Depot, Pick<Fixtures, 'advanceClocks'> {
    readonly page: Page
    readonly inspect: Inspect
}

async function showStart({ page, inspect, round, checkpoints }: TourContext) {
    await openRound(page, { name: LONG_NAME })
    await expect(visibleText(page, /You can start at/)).toBeVisible()
    await inspect(page, '03-round-not-open')
    await button(page, 'Back').click()

    await setPhone(page, { permission: 'denied' })
    await openRound(page, round)
    await button(page, 'Start round').click()
    await expect(button(page, 'Open settings')).toBeVisible()
    await inspect(page, '04-location-denied')
    await button(page, 'Close').click()

    await setPhone(page, { permission: 'foreground' })
    await standAt(page, offsetPoint(checkpoints[0], 35, 170))
    await button(page, 'Start round').click()
    await expect(visibleText(page, /Tracking pauses/)).toBeVisible()
    await inspect(page, '05-background-warning')
    await setPhone(page, { permission: 'always' })
}

async function showWalk({
    page,
    inspect,
    advanceClocks,
    round,
    checkpoints,
}: TourContext) {
    await beginVerifying(page)
    for (const checkpoint of checkpoints.slice(0, 3)) {
        await walkOver(page, checkpoint, () => advanceClocks(3 * MINUTE))
        await verifyCheckpoint(page, checkpoint)
    }
    await walkOver(page, offsetPoint(checkpoints[3], 42, 255), () =>
        advanceClocks(MINUTE),
    )
    await button(page, 'Back').click()
    await expect(heading(page, round.name)).toBeVisible()
    await button(page, 'Back').click()
    await expect(heading(page, 'Rounds to do')).toBeVisible()
    await inspect(page, '06-rounds')
    await button(page, 'Report an occurrence').click()
    await expect(heading(page, 'At which site?')).toBeVisible()
    await inspect(page, '06-which-site')
    await button(page, 'Cancel').click()
    await openRound(page, round)
    await expect(visibleText(page, '42 m away')).toBeVisible()
    await inspect(page, '07-round')
}

async function showVerification({
    page,
    inspect,
    advanceClocks,
    checkpoints,
}: TourContext) {
    const [dock, fuelStore, fence, carPark] = checkpoints.slice(3)
    await beginVerifying(page)
    await standAt(page, offsetPoint(dock, 12, 255))
    await expect(visibleText(page, 'In range')).toBeVisible()
    await inspect(page, '08-verify-tag')

    await setPhone(page, { tag: carPark.nfcUid })
    await expect(button(page, 'Verify Car park instead')).toBeVisible()
    await inspect(page, '09-wrong-tag')
    await setPhone(page, { nfc: 'off' })
    await button(page, 'Retry').click()
    await expect(visibleText(page, 'NFC is off')).toBeVisible()
    await inspect(page, '10-nfc-off')
    await button(page, 'Turn on NFC').click()
    await verifyCheckpoint(page, dock)

    await walkOver(page, fuelStore, () => advanceClocks(2 * MINUTE))
    await inspect(page, '11-verify-photo')
    await button(page, 'Open camera').click()
    await takePhoto(page)
    await inspect(page, '12-photo-review')
    await button(page, 'Confirm').click()

    await expect(heading(page, fence.name)).toBeVisible()
    await standAt(page, offsetPoint(fence, 80, 350))
    await inspect(page, '13-out-of-range')
    await setPhone(page, { accuracyM: 70 })
    await inspect(page, '14-weak-signal')
    await setPhone(page, { accuracyM: 8 })
    await button(page, 'Skip with a reason').click()
    await page.getByRole('radio', { name: 'Way blocked' }).click()
    await inspect(page, '15-skip')
    await button(page, 'Skip').click()
    await expect(heading(page, carPark.name)).toBeVisible()
    await button(page, 'Back').click()
}

async function showOccurrence({ page, inspect }: TourContext) {
    await button(page, 'Occurrence').click()
    await button(page, 'Save occurrence').click()
    await expect(visibleText(page, 'Use at least 10 characters.')).toBeVisible()
    await inspect(page, '16-occurrence-faults')
    await page.getByRole('radio', { name: 'Intrusion' }).click()
    await page.getByRole('radio', { name: 'High' }).click()
    await page
        .getByRole('textbox', { name: 'What happened' })
        .fill(
            'Fence cut behind the fuel store, with fresh footprints leading to the containers.',
        )
    await button(page, 'Add photo').click()
    await takePhoto(page)
    await inspect(page, '17-occurrence')
    await button(page, 'Save and alert the desk').click()
}

async function showSummary({ page, inspect, checkpoints }: TourContext) {
    await button(page, 'Finish the round early').click()
    await expect(heading(page, 'Round summary')).toBeVisible()
    await inspect(page, '18-summary')
    await page.getByRole('button', { name: 'Server room' }).click()
    await inspect(page, '19-evidence')
    await page
        .getByRole('dialog')
        .getByRole('button', { name: 'Close', exact: true })
        .click()

    await setPhone(page, { airplane: true })
    await button(page, 'Submit round').click()
    await giveReason(
        page,
        checkpoints[6],
        'Stayed at the cut fence for the police',
    )
    await expect(heading(page, 'Completed with skips')).toBeVisible()
    await inspect(page, '20-submitted-offline')
    await setPhone(page, { airplane: false })
    await expect(visibleText(page, /still waiting on this phone/)).toBeHidden()
    await button(page, 'Back to rounds').click()
}

export const tour: Tour = async (
    { testServer, firm, open, advanceClocks },
    inspect,
) => {
    const { guard } = firm
    const today = `**${roundsApi.today.path}*`
    const page = await open(guard, {
        before: (blank) => blank.route(today, (route) => route.abort()),
    })
    await expect(button(page, 'Retry')).toBeVisible()
    await inspect(page, '01-not-loaded')
    await page.unroute(today)
    await button(page, 'Refresh').click()
    await expect(visibleText(page, 'No rounds scheduled')).toBeVisible()
    await inspect(page, '02-no-rounds')

    const depot = await planDepot(firm, {
        checkpoints: {
            'Main gate': ['nfc'],
            Reception: ['nfc'],
            'Server room': ['nfc', 'photo'],
            'Loading dock': ['nfc', 'photo', 'geo'],
            'Fuel store': ['photo', 'geo'],
            'East fence': ['geo'],
            'Car park': ['nfc', 'geo'],
        },
    })
    const { round: later } = await planDepot(firm, {
        site: { name: 'Royal Victoria Dock Logistics and Distribution Park' },
        plan: { name: LONG_NAME, windowMin: 45 },
        startAt: testServer.clock.now() + 2 * HOUR,
    })
    await planDepot(firm, {
        site: { name: 'City Library' },
        plan: { name: 'Unlock', windowMin: 30 },
        startAt: testServer.clock.now() + 3 * HOUR,
    })

    const context = { ...depot, page, inspect, advanceClocks }
    for (const leg of [
        showStart,
        showWalk,
        showVerification,
        showOccurrence,
        showSummary,
    ])
        await leg(context)

    await advanceClocks(4 * HOUR)
    const minute = (count: number) =>
        guard.newWrite(later.scheduledStart + count * MINUTE)
    await byApi.startRound(guard, later, minute(1))
    for (const { seq } of later.visits)
        await byApi.verifyVisit(guard, later, seq, minute(seq * 6))
    await byApi.submitRound(guard, later, minute(20))
    await page.getByRole('tab', { name: 'History' }).click()
    await expect(visibleText(page, 'Synced late')).toBeVisible()
    await inspect(page, '21-history')
    await page.getByRole('button', { name: LONG_NAME }).click()
    await expect(visibleText(page, /^Synced late: ended/)).toBeVisible()
    await inspect(page, '22-synced-late')
    await button(page, 'Back').click()
    await page.getByRole('button', { name: 'Unlock' }).click()
    await expect(visibleText(page, /^Nobody started/)).toBeVisible()
    await inspect(page, '23-missed')
}
