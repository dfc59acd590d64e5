import { expect } from '@playwright/test'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { walkRound } from '../dev/server/fixtures/roundSteps.ts'
import {
    acknowledgeButton,
    alertPanel,
    banner,
    chooseFilter,
    openDesk,
    pressSos,
    ringing,
    waitUntilLive,
} from './support/desk.ts'
import {
    createNewerServer,
    raiseNewerAlerts,
    serveNewBuild,
} from './support/newerServer.ts'
import { exportPdf } from './support/pdf.ts'
import { button, heading, visibleText } from './support/patrol.ts'
import { sendByKeyboard } from './support/sos.ts'
import { setPhone, test } from './support/test.ts'

const CODES = /drone|track_17|alertTypes|alertLog|undefined/

test(
    'alerts that only a newer server knows show as general ones on the desk, in the inbox and in reports',
    { tag: '@upgrade' },
    async ({ testServer, firm, open }) => {
        const { round } = await planDepot(firm)
        await walkRound(firm.guard, round)
        await raiseNewerAlerts({ testServer, firm }, round)

        const desk = await openDesk(open, firm.operator)
        await expect(button(desk, /^Wrong tag Amara Osei/)).toBeVisible()
        await expect(
            desk.getByText('This version cannot show everything.'),
        ).toBeVisible()

        await button(desk, /^General alert Amara Osei/).click()
        await expect(alertPanel(desk)).toContainText(
            /Its details need a newer version.*An entry that needs a newer version.*Entry by Helen Marsh.*Police know/,
        )
        await expect(desk.locator('#root')).not.toContainText(CODES)
        await button(desk, 'Resolve with a note').click()
        await desk.getByLabel('What was done').fill('Phoned the guard.')
        await button(desk, 'Resolve').click()
        await expect(desk.getByText('Alert resolved')).toBeVisible()

        await desk.getByRole('tab', { name: 'Alerts' }).click()
        await chooseFilter(desk, 'Status', 'Resolved')
        await expect(button(desk, /^General alert.*Resolved/)).toBeVisible()

        await desk.getByRole('tab', { name: 'Reports' }).click()
        await expect(button(desk, 'Completion: 100%')).toBeVisible()
        const report = await exportPdf(desk)
        await desk.goto(`/record/${round.id}`)
        await expect(desk.getByText('Alert: General alert')).toBeVisible()
        for (const { text } of [
            report,
            await exportPdf(desk, 'Internal copy'),
        ]) {
            expect(text).toContain('Wrong tag')
            expect(text).toContain('General alert')
            expect(text).not.toMatch(CODES)
        }
    },
)

test(
    'with a newer server an emergency is carried through, by the socket and by polling',
    { tag: '@upgrade' },
    async ({ testServer, firm, open }) => {
        const { round, checkpoints } = await planDepot(firm)
        const server = createNewerServer()
        const desk = await openDesk(open, firm.operator, { before: server.tap })
        const phone = await open(firm.guard, {
            phone: { point: offsetPoint(checkpoints[0], 40, 0) },
            before: server.tap,
        })

        await button(phone, 'SOS').click()
        await sendByKeyboard(phone)
        await expect(banner(desk)).toContainText(/Amara Osei needs help.*51\.5/)
        await expect.poll(ringing(desk)).toBe(true)
        await acknowledgeButton(desk).click()
        await expect(heading(phone, 'Help acknowledged')).toBeVisible()
        await expect.poll(ringing(desk)).toBe(false)

        server.socketIsDown = true
        await raiseNewerAlerts({ testServer, firm }, round)
        await pressSos(firm.guard)
        await expect(desk.getByText(/^Reconnecting\./)).toBeVisible()
        await button(desk, '2 other alerts').click()
        await expect(button(desk, /^General alert/)).toBeVisible()
        await expect.poll(ringing(desk)).toBe(true)
        await expect(heading(phone, 'Help requested')).toBeVisible()

        await button(phone, 'Back').click()
        await expect(visibleText(phone, /^Update Wardline\./)).toBeVisible()
        for (const page of [desk, phone])
            await page.unrouteAll({ behavior: 'ignoreErrors' })
    },
)

test(
    'a browser desk is offered a newer build, and works on until its operator takes it',
    { tag: '@upgrade' },
    async ({ firm, open }) => {
        const desk = await openDesk(open, firm.operator)
        const updateNotice = desk.getByText(
            'A new version of Wardline is ready.',
        )
        let loads = 0
        desk.on('load', () => (loads += 1))
        await expect(updateNotice).toBeHidden()

        await setPhone(desk, { airplane: true })
        await serveNewBuild(desk)
        await setPhone(desk, { airplane: false })

        await expect(updateNotice).toBeVisible()
        await setPhone(desk, { airplane: true })
        await expect(updateNotice).toBeHidden()
        await setPhone(desk, { airplane: false })
        await waitUntilLive(desk)
        await pressSos(firm.guard)
        await expect.poll(ringing(desk)).toBe(true)
        expect(loads).toBe(0)

        await desk.unrouteAll({ behavior: 'wait' })
        const checkedAgain = desk.waitForResponse('/')
        await button(desk, 'Reload').click()
        await (await checkedAgain).finished()
        await waitUntilLive(desk)
        await expect(banner(desk)).toContainText('Amara Osei needs help')
        await expect(updateNotice).toBeHidden()
        expect(loads).toBe(1)
    },
)
