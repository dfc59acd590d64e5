import { expect } from '@playwright/test'
import { LIVE_PATH } from '@wardline/domain/live/frames'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { sendInEmergency } from '../server/src/test/messages.ts'
import {
    acknowledgeButton,
    banner,
    openDesk,
    pressSos,
} from './support/desk.ts'
import {
    button,
    heading,
    reportOccurrence,
    startRound,
    visibleText,
} from './support/patrol.ts'
import {
    addDeskNote,
    log,
    logItem,
    resolveAs,
    workspaceTab,
    writeInEmergency,
} from './support/response.ts'
import { sendByKeyboard } from './support/sos.ts'
import { getPlayedAudio, trackAudio } from './support/sound.ts'
import { PHONE, setPhone, test } from './support/test.ts'

test(
    'with 3 photos stuck in the outbox, “I am hurt” reaches the desk at once, and each side sees what the other has seen',
    { tag: '@response' },
    async ({ firm, open }) => {
        const { round, site } = await planDepot(firm)
        const desk = await openDesk(open, firm.operator)
        let uploads = 0
        const guard = await open(firm.guard, {
            phone: { point: site },
            before: async (page) => {
                await trackAudio(page)
                await page.route('**/api/photos/**', (route) => {
                    if (route.request().method() === 'GET')
                        return route.continue()
                    uploads += 1
                })
            },
        })
        await startRound(guard, round)
        await reportOccurrence(guard, {
            category: 'Damage',
            severity: 'Medium',
            description: 'The dock door has been forced.',
            photos: 3,
        })
        await expect.poll(() => uploads).toBeGreaterThan(0)
        await button(guard, 'SOS').press('Enter')
        await sendByKeyboard(guard)

        await button(guard, 'I am hurt').dblclick({ delay: 100 })

        await expect(banner(desk)).toContainText('I am hurt')
        await expect(logItem(desk, 'I am hurt')).toBeVisible()
        await expect(logItem(guard, 'I am hurt')).toContainText('Sent')
        await acknowledgeButton(desk).click()
        await expect(logItem(guard, 'I am hurt')).toContainText('Seen')
        await expect(banner(desk)).not.toContainText('I am hurt')

        await button(guard, 'Back').click()
        await expect(heading(guard, 'Emergency')).toBeHidden()
        await addDeskNote(desk, 'Police reference 4482')
        await writeInEmergency(desk, 'Do not go in')
        await expect(visibleText(guard, '“Do not go in”')).toBeVisible()
        await expect(logItem(desk, 'Do not go in')).toContainText('Sent')
        await button(guard, 'Read').click()
        await expect(logItem(desk, 'Do not go in')).toContainText('Seen')
        await expect(log(guard)).not.toContainText('4482')

        await setPhone(guard, { airplane: true })
        await writeInEmergency(guard, 'They are back')
        await guard.reload()
        await expect(log(guard)).toContainText(
            /Do not go in.*They are back.*Waiting to send/,
        )
        await resolveAs(desk, 'Real incident', 'Police attended.')
        await setPhone(guard, { airplane: false })

        const late = visibleText(desk, 'Amara Osei: “They are back”')
        await expect(late).toBeVisible()
        await button(desk, 'Open the log').click()
        await expect(late).toBeHidden()
        await expect(log(desk)).toContainText(
            /SOS pressed.*I am hurt.*Acknowledged by Tomas Reid.*4482.*Do not go in.*as a real incident.*They are back/,
        )
        expect(getPlayedAudio(guard)).toEqual({ ringing: false, chimes: 0 })
    },
)

test(
    'on an operator’s phone with no socket, a new message shows on the strip and leads to the end of the log',
    { tag: '@response' },
    async ({ firm, open }) => {
        const { id } = await pressSos(firm.guard)
        for (let line = 1; line <= 12; line += 1)
            await sendInEmergency(firm.admin, id, `Earlier line ${line}`)
        const desk = await open(firm.operator, {
            address: '/desk',
            viewport: PHONE,
            before: (page) =>
                page.routeWebSocket(`**${LIVE_PATH}`, (socket) =>
                    socket.close(),
                ),
        })
        await acknowledgeButton(desk).click()
        await expect(workspaceTab(desk, 'Details')).toHaveAttribute(
            'aria-selected',
            'true',
        )
        await expect(banner(desk)).toContainText('is helping')

        await sendInEmergency(firm.guard, id, 'I am hiding')

        await expect(workspaceTab(desk, 'Log')).toContainText('1')
        await banner(desk).getByText('I am hiding').click()
        await expect(logItem(desk, 'I am hiding')).toBeInViewport({ ratio: 1 })
        await expect(banner(desk)).not.toContainText('I am hiding')
        await button(desk, 'Are you hurt?').click()
        await expect(logItem(desk, 'Are you hurt?')).toBeInViewport({
            ratio: 1,
        })
    },
)
