import { expect, type Page } from '@playwright/test'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { signInWithCode } from './support/accounts.ts'
import {
    acknowledgeButton,
    alertPanel,
    banner,
    openDesk,
    pressSos,
    ringing,
    createSocketProxy,
    waitUntilLive,
} from './support/desk.ts'
import { getPlayedAudio, trackAudio } from './support/sound.ts'
import { setPhone, test } from './support/test.ts'

/** Headless Chromium has no hidden tabs and no notification centre, so the page is given both. Like a hidden tab, it gets no frames. */
function hideTab(page: Page) {
    return page.evaluate(() => {
        globalThis.notified = []
        globalThis.requestAnimationFrame = () => 0
        globalThis.Notification = class {
            static readonly permission = 'granted'
            close = () => undefined
            constructor(title: string, { body }: NotificationOptions) {
                globalThis.notified.push(`${title} | ${body}`)
            }
        }
        Object.defineProperties(document, {
            hidden: { value: true },
            visibilityState: { value: 'hidden' },
        })
        document.dispatchEvent(new Event('visibilitychange'))
    })
}

test(
    'with no desk connected the operators are mailed, and the link opens a desk that rings',
    { tag: '@desk' },
    async ({ firm, testServer, open }) => {
        const call = await pressSos(firm.guard)
        expect(call.noDesk).toBe(true)
        const { text } = await testServer.mailbox.take(firm.operator.email)

        const desk = await openDesk(open, firm.operator, {
            address: /http\S+/.exec(text)![0],
        })

        await expect(banner(desk)).toContainText(
            'Emergency: Amara Osei needs help',
        )
        await expect.poll(ringing(desk)).toBe(true)
        await expect(alertPanel(desk)).toContainText(
            /E-mailed to 2 people.*Shown on 1 desk/,
        )

        const confirmedAgain = desk.waitForResponse('**/shown')
        await desk.reload()
        await confirmedAgain
        // A sweep during the reload rightly counts no desk, until the next sweep.
        await expect
            .poll(async () => (await firm.guard.call(alertsApi.current)).alerts)
            .toMatchObject([{ shownOnDesks: 1, noDesk: false }])
        const { timeline } = await firm.operator.call(alertsApi.read, {
            params: { alertId: call.id },
        })
        expect(timeline.filter(({ kind }) => kind === 'shown')).toHaveLength(1)
    },
)

test(
    'a desk opened after the SOS shows it, says that its sound is blocked, and rings at one press',
    { tag: '@desk' },
    async ({ firm, open }) => {
        await pressSos(firm.guard)

        const desk = await open(firm.operator, {
            address: '/desk',
            before: trackAudio,
        })

        // Looking into the page would count as a press, so the server is asked whether the banner is up.
        await expect
            .poll(() => firm.guard.call(alertsApi.current), {
                timeout: 45 * SECOND,
            })
            .toMatchObject({ alerts: [{ shownOnDesks: 1 }] })
        expect(getPlayedAudio(desk).ringing).toBe(false)
        await expect(desk.getByText('Sound is blocked')).toBeVisible()
        await expect(
            alertPanel(desk).getByRole('heading', { name: 'Amara Osei' }),
        ).toBeVisible()

        await desk.getByRole('button', { name: 'Turn sound on' }).click()

        await expect.poll(ringing(desk)).toBe(true)
        await expect(desk.getByText('Sound is blocked')).toBeHidden()
    },
)

test(
    'a socket that goes silent without closing is noticed, and the emergency comes by polling',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const proxy = createSocketProxy()
        const desk = await openDesk(open, firm.operator, { before: proxy.tap })
        const warning = desk.getByText(
            'Reconnecting. Alerts may be a few seconds late.',
        )

        proxy.silent = true
        await pressSos(firm.guard)

        await expect(warning).toBeVisible({ timeout: 20 * SECOND })
        await expect(desk.getByText(/Last updated \d+ s ago/)).toBeVisible()
        await expect.poll(ringing(desk)).toBe(true)
        await acknowledgeButton(desk).click()
        await expect.poll(ringing(desk)).toBe(false)

        proxy.silent = false
        await waitUntilLive(desk)
        await expect(warning).toBeHidden()
        await expect(banner(desk)).toContainText(
            'Tomas Reid is helping Amara Osei',
        )
    },
)

test(
    'a desk that was offline comes back with exactly what is unresolved',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const desk = await openDesk(open, firm.operator)
        const { id } = await pressSos(firm.guard)
        await expect(banner(desk)).toContainText('Amara Osei')

        await setPhone(desk, { airplane: true })
        await expect(
            desk.getByText('Offline. No emergency can reach this desk.'),
        ).toBeVisible()
        await firm.admin.call(alertsApi.resolve, {
            params: { alertId: id },
            body: { note: 'She is safe.', presses: 1 },
        })
        await pressSos(await firm.addUser('patroller', 'Mina Park'))
        await setPhone(desk, { airplane: false })

        await expect(banner(desk)).toContainText('Mina Park')
        await expect(banner(desk)).not.toContainText('Amara Osei')
        await waitUntilLive(desk)
    },
)

test(
    'a hidden tab rings, and notifies the system again after each minute unanswered',
    { tag: '@desk' },
    async ({ firm, open, advanceClocks }) => {
        const desk = await openDesk(open, firm.operator)
        const notified = () => desk.evaluate(() => globalThis.notified)
        const headline =
            'Emergency: Amara Osei needs help | Amara Osei · Position unknown'
        await hideTab(desk)

        await pressSos(firm.guard)

        await expect.poll(ringing(desk)).toBe(true)
        await expect.poll(notified).toEqual([headline])
        await expect
            .poll(() => firm.guard.call(alertsApi.current))
            .toMatchObject({ alerts: [{ shownOnDesks: 1 }] })
        await advanceClocks(MINUTE)
        await expect
            .poll(notified)
            .toEqual([headline, `${headline} · SOS pressed 1 min ago`])
    },
)

test(
    'of two operators who acknowledge at once, the second is told who has it',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const desk = await openDesk(open, firm.operator)
        const { id } = await pressSos(firm.guard)
        await desk.route('**/acknowledge', async (request) => {
            await firm.admin.call(alertsApi.acknowledge, {
                params: { alertId: id },
            })
            await request.continue()
        })

        await acknowledgeButton(desk).click()

        await expect(
            desk.getByText('Helen Marsh has already acknowledged this alert.'),
        ).toBeVisible()
        await expect(banner(desk)).toContainText(
            'Helen Marsh is helping Amara Osei',
        )
    },
)

test(
    'a desk that loses its sign-in says so aloud, and shows no more data',
    { tag: '@desk' },
    async ({ firm, testServer, open }) => {
        const desk = await openDesk(open, firm.operator)

        await firm.admin.call(usersApi.deactivate, {
            params: { userId: firm.operator.id },
            body: {},
        })

        await expect(
            desk.getByRole('heading', { name: 'This desk is signed out' }),
        ).toBeVisible()
        await expect(desk).toHaveTitle('This desk is signed out')
        await expect.poll(ringing(desk)).toBe(true)
        await expect(desk.locator('body')).not.toContainText('Needs attention')

        await desk.getByRole('button', { name: 'Sign in again' }).click()
        await expect.poll(ringing(desk)).toBe(false)
        await signInWithCode(desk, testServer.mailbox, firm.admin.email)
        await waitUntilLive(desk)
        await expect(desk).not.toHaveTitle('This desk is signed out')
    },
)
