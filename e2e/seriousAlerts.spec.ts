import { expect } from '@playwright/test'
import { MINUTE } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import {
    skipVisit,
    startRound as sendStart,
} from '../dev/server/fixtures/roundSteps.ts'
import { alertPanel, openDesk } from './support/desk.ts'
import {
    button,
    reportOccurrence,
    startRound,
    visibleText,
} from './support/patrol.ts'
import { NIGHT, readPhone, setPhone, test } from './support/test.ts'

test(
    'a high occurrence reaches the desk ahead of its photo, and the patroller is told',
    { tag: '@alerts' },
    async ({ firm, open }) => {
        const { round } = await planDepot(firm)
        const desk = await openDesk(open, firm.operator)
        const phone = await open(firm.guard)
        const upload = Promise.withResolvers()
        await phone.route('**/api/photos/**', async (route) => {
            if (route.request().method() !== 'GET') await upload.promise
            await route.continue()
        })
        await startRound(phone, round)
        await setPhone(phone, { airplane: true })
        await reportOccurrence(phone, {
            category: 'intrusion',
            severity: 'high',
            description: 'Two men inside with a crowbar',
            photos: 1,
        })
        const warning = visibleText(
            phone,
            'The desk does not have your serious report yet',
        )
        await expect(warning).toBeVisible()

        await setPhone(phone, { airplane: false })
        const strip = desk.getByRole('region', { name: 'Serious occurrences' })
        await expect(strip).toContainText('Two men inside with a crowbar')
        await expect(visibleText(phone, 'Photos follow')).toBeVisible()
        await expect(warning).toBeHidden()

        await strip.getByRole('button', { name: 'View' }).click()
        await expect(alertPanel(desk)).toContainText(
            'Serious occurrence: Intrusion',
        )
        upload.resolve(null)
        await expect(
            visibleText(desk, '1 photo added by Amara Osei'),
        ).toBeVisible()
        await expect(
            desk.getByLabel('Photo 1 of the occurrence').first(),
        ).toBeVisible()
        await button(desk, 'Acknowledge').click()
        await expect(strip).toBeHidden()
    },
)

test(
    'a round at risk offers Call, and its missed alert resolves itself when the walk syncs',
    { tag: '@alerts' },
    async ({ firm, open, advanceClocks }) => {
        const { guard } = firm
        const { round } = await planDepot(firm)
        const desk = await openDesk(open, firm.operator)
        await advanceClocks(6 * MINUTE)
        await expect(
            visibleText(desk, 'Not started: Night perimeter'),
        ).toBeVisible()
        await expect(visibleText(desk, 'All clear')).toBeHidden()
        await button(desk, 'Call Amara Osei').click()
        await expect
            .poll(async () => (await readPhone(desk)).opened)
            .toEqual(['tel:+447700900123'])

        await advanceClocks(60 * MINUTE)
        await button(desk, /^Missed: Night perimeter/).click()
        await alertPanel(desk)
            .getByRole('button', { name: 'Call Amara Osei' })
            .click()
        await expect(visibleText(desk, /Amara Osei dialled/)).toBeVisible()

        await sendStart(guard, round, guard.newWrite(NIGHT + 55 * MINUTE))
        await skipVisit(guard, round, 1, guard.newWrite(NIGHT + 56 * MINUTE))
        await expect(alertPanel(desk)).toContainText(
            'The round was started in time, and synced late.',
        )
        await expect(visibleText(desk, 'Skipped: Main gate')).toBeVisible()
    },
)
