import { expect } from '@playwright/test'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { plansApi } from '@wardline/domain/plans/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { onceAt, planDepot } from '../dev/server/fixtures/depot.ts'
import * as byApi from '../dev/server/fixtures/roundSteps.ts'
import {
    button,
    heading,
    openRound,
    standAt,
    startRound,
    takePhoto,
    visibleText,
} from './support/patrol.ts'
import { setPhone, test } from './support/test.ts'

test(
    'an open page says at once that its round was reassigned or withdrawn, and Start goes',
    { tag: '@evidence' },
    async ({ testServer, firm, open }) => {
        const luis = await firm.addUser('patroller', 'Luis Ferro')
        const { round } = await planDepot(firm)
        const next = await planDepot(firm, {
            site: { name: 'City Library' },
            plan: { name: 'Unlock' },
            startAt: testServer.clock.now() + 10 * MINUTE,
        })
        const phone = await open(firm.guard)
        const start = button(phone, 'Start round')
        await openRound(phone, round)
        await expect(start).toBeEnabled()

        await firm.operator.call(roundsApi.reassign, {
            params: { roundId: round.id },
            body: { assigneeIds: [luis.id] },
        })
        await expect(visibleText(phone, /given to Luis Ferro/)).toBeVisible()
        await expect(start).toBeHidden()
        await startRound(await open(luis), round)

        await button(phone, 'Back to rounds').click()
        await openRound(phone, next.round)
        await expect(start).toBeEnabled()
        await firm.admin.call(plansApi.update, {
            params: { planId: next.plan.id },
            body: {
                recurrence: onceAt(
                    testServer.clock.now() + 8 * HOUR,
                    next.site.timeZone,
                ),
            },
        })
        await expect(visibleText(phone, /taken off the schedule/)).toBeVisible()
        await expect(start).toBeHidden()
    },
)

test('an occurrence begun at a checkpoint is still there after a restart, with its photos', async ({
    firm,
    open,
}) => {
    const { round } = await planDepot(firm)
    await byApi.startRound(firm.guard, round)
    const phone = await open(firm.guard, {
        address: `/patrol/round/${round.id}/verify`,
    })
    const description = phone.getByRole('textbox', { name: 'What happened' })
    await button(phone, 'Occurrence').click()
    for (let taken = 0; taken < 2; taken += 1) {
        await button(phone, 'Add photo').click()
        await takePhoto(phone)
    }
    await description.fill('The barrier arm is bent.')
    const damage = phone.getByRole('radio', { name: 'Damage' })
    await damage.click()
    await expect(damage).toBeChecked()

    await phone.goto('/patrol')
    await button(phone, 'Continue').click()
    await expect(description).toHaveValue('The barrier arm is bent.')
    await phone.getByRole('radio', { name: 'Low' }).click()
    await button(phone, 'Save occurrence').click()

    await expect(heading(phone, 'Rounds to do')).toBeVisible()
    await expect(button(phone, 'Continue')).toBeHidden()
    await expect
        .poll(() =>
            firm.operator.call(roundsApi.read, {
                params: { roundId: round.id },
            }),
        )
        .toMatchObject({
            occurrences: [{ category: 'damage', photoIds: { length: 2 } }],
        })
})

test('at 200% on a phone, the checkpoint, the verdict and the distance are in view', async ({
    firm,
    open,
}) => {
    const {
        round,
        checkpoints: [gate],
    } = await planDepot(firm, {
        checkpoints: { 'Main gate': ['nfc', 'geo'] },
    })
    await byApi.startRound(firm.guard, round)
    const phone = await open(firm.guard, {
        address: `/patrol/round/${round.id}/verify`,
        viewport: { width: 195, height: 422 },
    })

    await setPhone(phone, { tag: '04DEADBEEF0001' })
    await expect(visibleText(phone, 'Wrong tag')).toBeInViewport({ ratio: 1 })
    await setPhone(phone, { tag: gate.nfcUid })
    await expect(visibleText(phone, 'Finding your position')).toBeVisible()
    await standAt(phone, offsetPoint(gate, 80, 0))
    await expect(visibleText(phone, '80 m away')).toBeInViewport({ ratio: 1 })
    await expect(heading(phone, 'Main gate')).toBeInViewport({ ratio: 1 })
    await button(phone, 'Skip').click()
    await expect(phone.getByRole('dialog')).toContainText('Skip Main gate')
})
