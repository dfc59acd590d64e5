import { expect, type Page } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import { SERVER_TIME_HEADER } from '@wardline/domain/api/endpoint'
import { MINUTE } from '@wardline/domain/time/units'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import { openDesk } from '../support/desk.ts'
import {
    beginVerifying,
    button,
    heading,
    visibleText,
    reportOccurrence,
    startRound,
    takePhoto,
} from '../support/patrol.ts'
import { setPhone, type Fixtures } from '../support/test.ts'
import type { Inspect, Tour } from '../support/tour.ts'

function refuse(
    page: Page,
    { testServer }: Fixtures,
    path: string,
    message: string,
) {
    return page.route(path, (route) =>
        route.fulfill({
            status: 409,
            headers: { [SERVER_TIME_HEADER]: String(testServer.clock.now()) },
            json: { error: { code: 'refused', message } },
        }),
    )
}

async function workOffline(fixtures: Fixtures, inspect: Inspect) {
    const { firm, open, advanceClocks } = fixtures
    const { round, checkpoints } = await planDepot(firm, {
        checkpoints: {
            'Refrigerated container park, north-east service gate': ['photo'],
            Reception: ['geo'],
        },
    })
    const phone = await open(firm.guard, {
        address: '/patrol/sync',
        phone: { point: checkpoints[0] },
    })
    await expect(visibleText(phone, 'Everything is sent')).toBeVisible()
    await inspect(phone, 'sync-empty')

    await button(phone, 'Back').click()
    await expect(visibleText(phone, round.name)).toBeVisible()
    await setPhone(phone, { airplane: true })
    await advanceClocks(12 * MINUTE)
    await expect(visibleText(phone, /updated 1\d min ago/)).toBeVisible()
    await inspect(phone, 'offline-home')

    await startRound(phone, round)
    await reportOccurrence(phone, {
        category: 'Damage',
        severity: 'Medium',
        description:
            'The lamp over the service gate is smashed, with glass on the path.',
        photos: 1,
    })
    await beginVerifying(phone)
    await button(phone, 'Open camera').click()
    await expect(button(phone, 'Take photo')).toBeEnabled()
    await inspect(phone, 'camera')
    await takePhoto(phone)
    await button(phone, 'Confirm').click()
    await expect(heading(phone, 'Reception')).toBeVisible()
    await button(phone, /^\d+ waiting$/).click()
    await expect(heading(phone, 'Sync')).toBeVisible()
    await inspect(phone, 'sync-waiting')

    await refuse(
        phone,
        fixtures,
        '**/occurrences',
        'A photo is missing. Take it again.',
    )
    await refuse(
        phone,
        fixtures,
        '**/visits',
        'This checkpoint is not on the round.',
    )
    await setPhone(phone, { airplane: false })
    await expect(button(phone, 'Retry: Checkpoint verified')).toBeVisible()
    await inspect(phone, 'sync-refused')
    await button(phone, 'Fix: Occurrence').click()
    await inspect(phone, 'sync-fix')
    await button(phone, 'Cancel').click()
    return phone
}

export const tour: Tour = async (fixtures, inspect) => {
    const { firm, open } = fixtures
    const phone = await workOffline(fixtures, inspect)

    await button(phone, 'SOS').click()
    await expect(heading(phone, 'Call for help')).toBeVisible()
    await inspect(phone, 'sos-confirm')
    await setPhone(phone, { airplane: true, permission: 'foreground' })
    await button(phone, 'Send without holding').click()
    await inspect(phone, 'sos-without-holding')
    await button(phone, 'Send SOS').click()
    await expect(visibleText(phone, /^Not sent yet$/)).toBeVisible()
    await inspect(phone, 'sos-unsent')

    await setPhone(phone, { airplane: false, permission: 'always' })
    await phone.reload()
    await expect(visibleText(phone, 'No desk is connected')).toBeVisible()
    await inspect(phone, 'sos-no-desk')
    const desk = await openDesk(open, firm.operator)
    await expect(visibleText(phone, 'Showing on 1 desk')).toBeVisible()
    await inspect(phone, 'sos-requested')
    await setPhone(phone, { airplane: true, permission: 'denied' })
    await expect(button(phone, 'Allow')).toBeVisible()
    await inspect(phone, 'sos-out-of-touch')
    await setPhone(phone, { airplane: false, permission: 'always' })

    const { alerts } = await firm.guard.call(alertsApi.current)
    const params = { alertId: alerts[0].id }
    await firm.operator.call(alertsApi.acknowledge, { params })
    await expect(heading(phone, 'Help acknowledged')).toBeVisible()
    await button(phone, 'Sent by mistake').click()
    await button(phone, 'Tell the desk').click()
    await expect(visibleText(phone, 'marked as sent by mistake')).toBeVisible()
    await expect(visibleText(phone, 'can see your position')).toBeVisible()
    await inspect(phone, 'sos-acknowledged')
    await desk.close()
    await expect(visibleText(phone, 'No desk is connected now')).toBeVisible()
    await inspect(phone, 'sos-desk-left')
    await button(phone, 'Back').click()
    await expect(visibleText(phone, 'No desk can see your SOS')).toBeVisible()
    await inspect(phone, 'sos-way-back')

    await button(phone, 'View').click()
    await firm.operator.call(alertsApi.resolve, {
        params,
        body: { note: 'Called the guard, who is safe.', presses: 1 },
    })
    await expect(heading(phone, 'Emergency resolved')).toBeVisible()
    await inspect(phone, 'sos-resolved')
}
