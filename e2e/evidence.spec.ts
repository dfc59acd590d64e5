import { expect } from '@playwright/test'
import { roundsApi } from '@wardline/domain/rounds/api'
import {
    promoteWithWorkUnsent,
    sendShortTrack,
    walkRoundOffline,
} from './support/evidence.ts'
import { button, heading, startRound, visibleText } from './support/patrol.ts'
import { setPhone, test } from './support/test.ts'

test(
    'a round walked offline counts though a colleague then started it, and both phones and the desk say so',
    { tag: '@evidence' },
    async ({ firm, open, advanceClocks }) => {
        const { phone, round, luis } = await walkRoundOffline({
            firm,
            open,
            advanceClocks,
        })
        const colleague = await open(luis, { phone: { point: null } })
        await startRound(colleague, round)
        await expect
            .poll(() =>
                firm.operator.call(roundsApi.read, {
                    params: { roundId: round.id },
                }),
            )
            .toMatchObject({ patroller: { id: luis.id } })
        await sendShortTrack(luis, round)

        await setPhone(phone, { airplane: false })

        await expect(
            visibleText(colleague, /^You shared this round with Amara Osei/),
        ).toBeVisible({ timeout: 45_000 })
        await expect(
            visibleText(phone, /^You shared this round with Luis Ferro/),
        ).toBeVisible()
        await expect(heading(phone, 'Completed')).toBeVisible()
        for (const page of [phone, colleague])
            await expect(
                visibleText(page, /^Verified .* · Amara Osei/),
            ).toHaveCount(2)

        const desk = await open(firm.operator, {
            address: `/record/${round.id}`,
        })
        await expect(
            visibleText(desk, 'Luis Ferro, Amara Osei').first(),
        ).toBeVisible()
        await expect(visibleText(desk, /by Amara Osei/i)).toHaveCount(2)
        await expect(
            desk.locator('polyline:not([stroke-dasharray])'),
        ).toHaveCount(2)
    },
)

test(
    'a guard who is made an operator before their round syncs is warned at sign-out, and the round counts',
    { tag: '@evidence' },
    async ({ testServer, firm, open, advanceClocks }) => {
        const { phone, round } = await walkRoundOffline({
            firm,
            open,
            advanceClocks,
        })
        await promoteWithWorkUnsent({ testServer, firm }, phone)

        await button(phone, 'Open the menu').click()
        await phone.getByText('Settings', { exact: true }).click()
        await button(phone, 'Sign out').click()
        await expect(button(phone, 'Sign out anyway')).toBeVisible()
        await phone.unroute('**/start')
        await phone.goto('/sync')

        await expect
            .poll(() =>
                firm.operator.call(roundsApi.read, {
                    params: { roundId: round.id },
                }),
            )
            .toMatchObject({
                status: 'completed',
                patroller: { name: 'Amara Osei' },
                progress: ['verified', 'verified'],
            })
        await expect(visibleText(phone, 'Everything is sent')).toBeVisible()
    },
)
