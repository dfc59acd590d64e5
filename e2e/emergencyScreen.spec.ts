import { expect, type Locator, type Page } from '@playwright/test'
import { LIVE_PATH } from '@wardline/domain/live/frames'
import { MINUTE } from '@wardline/domain/time/units'
import { HARBOUR_DEPOT, planDepot } from '../dev/server/fixtures/depot.ts'
import {
    acknowledgeButton,
    alertPanel,
    openDesk,
    pressSos,
} from './support/desk.ts'
import { button, heading, visibleText, startRound } from './support/patrol.ts'
import { sendByKeyboard } from './support/sos.ts'
import { setPhone, test, type Fixtures } from './support/test.ts'

const SHARED = 'The desk can see your position'

async function callForHelp({ firm, open }: Pick<Fixtures, 'firm' | 'open'>) {
    const phone = await open(firm.guard, {
        address: '/patrol/sos',
        viewport: { width: 320, height: 568 },
        phone: { point: HARBOUR_DEPOT },
    })
    await sendByKeyboard(phone)
    return phone
}

async function expectFirst(phone: Page, warning: Locator) {
    await expect(warning).toBeInViewport({ ratio: 1 })
    await expect(async () => {
        const stage = (await heading(phone, /^Help /).boundingBox())!
        expect((await warning.boundingBox())!.y).toBeLessThan(stage.y)
    }).toPass()
}

test(
    'the guard is told when the only desk closes, before and after it acknowledges',
    { tag: '@emergency-screen' },
    async ({ firm, open, advanceClocks }) => {
        const first = await openDesk(open, firm.operator)
        const phone = await callForHelp({ firm, open })
        const showing = visibleText(phone, 'Showing on 1 desk')
        await showing.scrollIntoViewIfNeeded()

        await first.close()

        await expect(showing).toBeHidden()
        await expectFirst(phone, visibleText(phone, 'Nobody is at a desk'))
        await expect(visibleText(phone, SHARED)).toBeHidden()

        // A desk whose socket is blocked shows the call by polling.
        const second = await open(firm.operator, {
            address: '/desk',
            before: (page) =>
                page.routeWebSocket(`**${LIVE_PATH}`, (socket) =>
                    socket.close(),
                ),
        })
        await expect(showing).toBeVisible()
        await advanceClocks(MINUTE)
        await expect(
            visibleText(phone, 'Nobody has answered yet'),
        ).toBeVisible()
        await expect(showing).toBeVisible()
        await acknowledgeButton(second).click()
        const handling = visibleText(phone, 'Tomas Reid is dealing with it')
        await expect(handling).toBeVisible()

        await second.close()
        await advanceClocks(MINUTE)

        await expectFirst(phone, visibleText(phone, 'No desk is connected now'))
        await expect(handling).toBeHidden()
        await expect(
            visibleText(phone, 'Acknowledged by Tomas Reid'),
        ).toBeVisible()
    },
)

test(
    'the guard is told when the desk has no current position, and when the phone is out of touch',
    { tag: '@emergency-screen' },
    async ({ firm, open, advanceClocks }) => {
        await openDesk(open, firm.operator)
        const phone = await callForHelp({ firm, open })
        const denied = visibleText(phone, /^Location is/)
        await expect(visibleText(phone, 'Showing on 1 desk')).toBeVisible()
        await expect(visibleText(phone, SHARED)).toBeVisible()

        await setPhone(phone, { permission: 'denied' })

        await expect(visibleText(phone, SHARED)).toBeHidden()
        await expectFirst(phone, denied)

        await setPhone(phone, { airplane: true })

        await expect(visibleText(phone, 'Showing on 1 desk')).toBeHidden()
        await expectFirst(
            phone,
            visibleText(phone, 'No connection to the desk'),
        )
        await expectFirst(phone, denied)
        await expect(button(phone, 'Allow')).toBeInViewport({ ratio: 1 })

        await setPhone(phone, { airplane: false, permission: 'always' })
        await expect(visibleText(phone, SHARED)).toBeVisible()
        await setPhone(phone, { point: null })
        await advanceClocks(2 * MINUTE)

        await expectFirst(
            phone,
            visibleText(phone, 'cannot see where you are now'),
        )
        await expect(visibleText(phone, 'position: 2 min ago')).toBeVisible()
    },
)

test(
    'a further press on another round shows that round on the desk and the phone',
    { tag: '@emergency-screen' },
    async ({ firm, open }) => {
        const depot = await planDepot(firm)
        const mall = await planDepot(firm, {
            site: { name: 'North Mall', lat: 51.62 },
            plan: { name: 'Mall lock-up' },
        })
        const desk = await openDesk(open, firm.operator)
        await pressSos(firm.guard, { roundId: depot.round.id })
        await expect(alertPanel(desk)).toContainText('Night perimeter')
        const phone = await open(firm.guard, { phone: { point: mall.site } })
        await expect(heading(phone, 'Help requested')).toBeVisible()
        await button(phone, 'Back').click()
        await startRound(phone, mall.round)
        await button(phone, 'View').click()

        await button(phone, 'Send again').click()

        await expect(alertPanel(desk)).toContainText('Mall lock-up')
        await expect(alertPanel(desk)).not.toContainText('Night perimeter')
        await expect(
            visibleText(phone, 'Mall lock-up · North Mall'),
        ).toBeVisible()
    },
)
