import { expect, type Page } from '@playwright/test'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { readWrongTag, startRound } from '../dev/server/fixtures/roundSteps.ts'
import {
    banner,
    chooseFilter,
    openDesk,
    pressSos,
    ringing,
    waitUntilLive,
} from './support/desk.ts'
import { button, visibleText } from './support/patrol.ts'
import { getPlayedAudio } from './support/sound.ts'
import { PHONE, setPhone, test } from './support/test.ts'

const openTab = (page: Page, name: string) =>
    page.getByRole('tab', { name }).click()

test(
    'a site filter never makes the desk look clear while other sites have alerts',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const { round } = await planDepot(firm)
        await planDepot(firm, { site: { name: 'City Library' } })
        const desk = await openDesk(open, firm.operator)
        await chooseFilter(desk, 'Site', 'City Library')
        await expect(visibleText(desk, 'All clear')).toBeVisible()

        await startRound(firm.guard, round)
        await readWrongTag(firm.guard, round, 1)

        await expect(visibleText(desk, 'All clear')).toBeHidden()
        await expect(visibleText(desk, '1 alert at another site')).toBeVisible()
        await expect(button(desk, 'Open alerts: 0 of 1')).toBeVisible()
        await expect(
            visibleText(desk, 'Nobody is on patrol at this site'),
        ).toBeVisible()

        await openTab(desk, 'Rounds')
        await expect(
            desk.getByRole('group', { name: 'On patrol: 0 of 1' }),
        ).toBeVisible()

        await openTab(desk, 'Alerts')
        await expect(visibleText(desk, 'No alerts match')).toBeVisible()
        await button(desk, 'Show all').click()
        await expect(button(desk, /^Wrong tag at Main gate/)).toBeVisible()
    },
)

test(
    'offline, no screen says that there is nothing',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const claims = {
            Alerts: 'No alerts waiting',
            Rounds: 'No rounds right now',
            Messages: 'No messages yet',
            Reports: 'Nothing to report',
            Desk: 'Nobody is on patrol',
        }
        const desk = await openDesk(open, firm.operator)
        for (const [tab, claim] of Object.entries(claims)) {
            await openTab(desk, tab)
            await expect(visibleText(desk, claim)).toBeVisible()
        }

        await setPhone(desk, { airplane: true })

        for (const [tab, claim] of Object.entries(claims)) {
            await openTab(desk, tab)
            await expect(desk.getByText(claim)).toHaveCount(0)
            await expect(button(desk, 'Retry')).toBeVisible()
        }
        await expect(desk.getByText('All clear')).toHaveCount(0)
        await expect(desk.getByLabel(/: 0$/)).toHaveCount(0)
        await expect(desk).toHaveTitle(/^Offline/)

        await setPhone(desk, { airplane: false })
        await expect(visibleText(desk, 'All clear')).toBeVisible()
        await expect(button(desk, 'On patrol: 0')).toBeVisible()
    },
)

test(
    'on a phone a real call outranks an earlier one that was sent by mistake',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const mistakenSos = firm.guard.newWrite()
        await pressSos(firm.guard, mistakenSos)
        await firm.guard.call(sosApi.mistake, {
            params: { pressId: mistakenSos.clientId },
            body: firm.guard.newWrite(),
        })
        await pressSos(await firm.addUser('patroller', 'Mina Park'))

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
        const sounds = () => getPlayedAudio(desk).chimes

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
        await waitUntilLive(desk)
        await expect(desk).toHaveTitle(usualTitle)
    },
)
