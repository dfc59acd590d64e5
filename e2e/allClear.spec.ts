import { expect } from '@playwright/test'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import {
    banner,
    openDesk,
    pressSos,
    ringing,
    untilLive,
} from './support/desk.ts'
import { button } from './support/patrolling.ts'
import { heard } from './support/sound.ts'
import { PHONE, test } from './support/test.ts'

test(
    'on a phone a real call outranks an earlier one that was sent by mistake',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const slip = firm.guard.stamp()
        await pressSos(firm.guard, slip)
        await firm.guard.call(sosApi.mistake, {
            params: { pressId: slip.clientId },
            body: firm.guard.stamp(),
        })
        await pressSos(await firm.hire('patroller', 'Mina Park'))

        const desk = await openDesk(open, firm.operator, { viewport: PHONE })
        const acknowledge = (name: string) =>
            banner(desk).getByRole('button', {
                name: `Acknowledge the emergency of ${name}`,
            })

        await expect(banner(desk)).toContainText(
            /Mina Park needs help.*1 more emergency/,
        )
        await expect(banner(desk)).not.toContainText('Amara Osei')

        // The real call stays on top, and the one that still rings is not folded away.
        await acknowledge('Mina Park').click()
        await expect(banner(desk)).toContainText(
            /is helping Mina Park.*Amara Osei needs help.*Sent by mistake/,
        )
        await expect(acknowledge('Amara Osei')).toBeVisible()
        expect(ringing(desk)()).toBe(true)
    },
)

test(
    'a desk that goes offline says so in its title at once, and aloud if it stays offline',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const desk = await openDesk(open, firm.operator, {
            before: (page) => page.clock.install(),
        })
        const usualTitle = await desk.title()
        const sounds = () => heard(desk).chimes

        await desk.context().setOffline(true)
        await expect(desk).toHaveTitle(/^Offline/)
        expect(sounds()).toBe(0)

        await desk.clock.fastForward(20 * SECOND)
        await expect.poll(sounds).toBe(1)
        await button(desk, 'Silence').click()
        await desk.clock.fastForward(MINUTE)
        await expect(button(desk, 'Try now')).toBeVisible()
        await expect(desk).toHaveTitle(/^Offline/)

        await desk.context().setOffline(false)
        await untilLive(desk)
        await expect(desk).toHaveTitle(usualTitle)
    },
)
