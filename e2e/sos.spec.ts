import { expect } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { messagesApi } from '@wardline/domain/messages/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { banner, openDesk, ringing } from './support/desk.ts'
import {
    beginVerifying,
    button,
    heading,
    visibleText,
    standAt,
    startRound,
} from './support/patrol.ts'
import { writeInEmergency } from './support/response.ts'
import { holdUntilSent, sendByKeyboard } from './support/sos.ts'
import { getPlayedAudio, trackAudio } from './support/sound.ts'
import { readPhone, setPhone, test } from './support/test.ts'

test(
    'holding SOS for 3 s rings the desk with the position, and the guard sees it acknowledged',
    { tag: '@check-06' },
    async ({ firm, open }) => {
        const { round, checkpoints } = await planDepot(firm)
        const [gate, , dock] = checkpoints
        const desk = await openDesk(open, firm.operator)
        const phone = await open(firm.guard, {
            phone: { point: offsetPoint(dock, 40, 0) },
            before: trackAudio,
        })
        await startRound(phone, round)
        await button(phone, 'SOS').click()
        await phone.getByRole('textbox').fill('Two men at the fence')
        await button(phone, 'Hold to send SOS').click({ delay: SECOND / 2 })
        await expect(visibleText(phone, /^Not sent/)).toBeVisible()
        expect(await firm.operator.call(alertsApi.current)).toMatchObject({
            alerts: [],
        })

        const held = await holdUntilSent(phone, 'Hold to send SOS')

        expect(held).toBeGreaterThanOrEqual(3 * SECOND)
        await expect(banner(desk)).toContainText('Amara Osei needs help')
        await expect(banner(desk)).toContainText('40 m north of Loading dock')
        await expect.poll(ringing(desk)).toBe(true)
        await expect(visibleText(phone, 'Showing on 1 desk')).toBeVisible()
        expect(await firm.operator.call(alertsApi.current)).toMatchObject({
            alerts: [{ note: 'Two men at the fence' }],
        })
        await standAt(phone, offsetPoint(gate, 40, 180))
        await expect(banner(desk)).toContainText('40 m south of Main gate')

        await banner(desk)
            .getByRole('button', { name: /^Acknowledge/ })
            .click()

        await expect(heading(phone, 'Help acknowledged')).toBeVisible()
        await expect(
            visibleText(phone, 'Acknowledged by Tomas Reid'),
        ).toBeVisible()
        await expect.poll(ringing(desk)).toBe(false)

        await button(phone, 'Send again').click()
        await expect(visibleText(phone, 'Sent again')).toBeVisible()
        await expect.poll(ringing(desk)).toBe(true)

        const { alerts } = await firm.operator.call(alertsApi.current)
        expect(alerts).toMatchObject([{ presses: 2 }])
        await firm.operator.call(alertsApi.resolve, {
            params: { alertId: alerts[0].id },
            body: { note: 'The guard is safe.', presses: 2 },
        })
        await expect(heading(phone, 'Emergency resolved')).toBeVisible()
        await button(phone, 'Back to rounds').click()
        await expect(heading(phone, 'Rounds to do')).toBeVisible()
        expect(getPlayedAudio(phone).ringing).toBe(false)
    },
)

test('an SOS sent by keyboard with no connection and no fix offers dialling, outlives a reload, and rings 40 minutes late', async ({
    firm,
    open,
    advanceClocks,
}) => {
    const desk = await openDesk(open, firm.operator)
    const phone = await open(firm.guard, { phone: { permission: 'denied' } })
    await expect(visibleText(phone, 'No rounds scheduled')).toBeVisible()
    await setPhone(phone, { airplane: true })
    await button(phone, 'SOS').press('Enter')
    await sendByKeyboard(phone)

    await expect(visibleText(phone, 'Not sent yet')).toBeVisible()
    await expect(visibleText(phone, 'Keep Wardline open')).toBeVisible()
    await button(phone, 'Call emergency number').click()
    expect((await readPhone(phone)).opened.join()).toContain('+442079460999')
    await writeInEmergency(phone, 'Locked in the basement')
    await button(phone, 'Back').click()
    await expect(visibleText(phone, 'Your SOS is not sent yet')).toBeVisible()

    await phone.goto('/')
    await expect(heading(phone, 'Help requested')).toBeVisible()
    await advanceClocks(40 * MINUTE)
    await setPhone(phone, { airplane: false })

    await expect(banner(desk)).toContainText('Position unknown')
    await expect(banner(desk)).toContainText(/Pressed at .+, received at/)
    await expect.poll(ringing(desk)).toBe(true)
    await expect(visibleText(phone, 'Showing on 1 desk')).toBeVisible()

    await button(phone, 'Sent by mistake').click()
    await button(phone, 'Tell the desk').click()
    await expect(banner(desk)).toContainText('Sent by mistake')
    const { alerts } = await firm.operator.call(alertsApi.current)
    expect(alerts).toMatchObject([{ presses: 1, status: 'open' }])
    await expect
        .poll(() =>
            firm.operator.call(messagesApi.read, {
                params: { threadId: alerts[0].threadId },
                query: {},
            }),
        )
        .toMatchObject({
            messages: { items: [{ body: 'Locked in the basement' }] },
        })
})

test('a shaking finger on the SOS button over the camera sends at once', async ({
    firm,
    open,
}) => {
    const { round } = await planDepot(firm, {
        checkpoints: { Yard: ['photo'] },
    })
    const phone = await open(firm.guard, { hasTouch: true })
    await startRound(phone, round)
    await beginVerifying(phone)
    await button(phone, 'Open camera').click()
    const camera = phone.getByRole('dialog', { name: 'Yard' })
    await expect(camera).toBeVisible()
    const { x, y } = (await button(phone, 'SOS').boundingBox())!
    const input = await phone.context().newCDPSession(phone)

    for (const [type, drift] of [
        ['touchStart', 0],
        ['touchMove', 30],
        ['touchMove', 5],
    ] as const)
        await input.send('Input.dispatchTouchEvent', {
            type,
            touchPoints: [{ x: x + 20 + drift, y: y + 20 + drift / 2 }],
        })

    await expect(heading(phone, 'Help requested')).toBeVisible()
    await expect(camera).toBeHidden()
    await expect
        .poll(() => firm.operator.call(alertsApi.current))
        .toMatchObject({ alerts: [{ round: { id: round.id }, presses: 1 }] })
})

test('SOS works over a dialog, which is still there afterwards with what was typed', async ({
    firm,
    open,
}) => {
    const { round } = await planDepot(firm)
    const phone = await open(firm.guard)
    await startRound(phone, round)
    await beginVerifying(phone)
    await button(phone, 'Skip with a reason').click()
    const reason = phone.getByRole('dialog').getByRole('textbox')
    await reason.fill('Someone is at the gate')

    await button(phone, 'SOS').click()
    await expect(reason).toBeHidden()
    await button(phone, 'Back').click()
    await expect(reason).toHaveValue('Someone is at the gate')
    await holdUntilSent(phone)

    await expect
        .poll(() => firm.operator.call(alertsApi.current))
        .toMatchObject({ alerts: [{ presses: 1 }] })
})

test('an SOS left unsent in a tab that is closed is sent by another tab', async ({
    firm,
    open,
}) => {
    const closing = await open(firm.guard, { address: '/patrol/sos' })
    await expect(button(closing, 'Hold to send SOS')).toBeVisible()
    const newTab = closing.context().waitForEvent('page')
    await closing.evaluate(() => void window.open('/patrol'))
    await expect(heading(await newTab, 'Rounds to do')).toBeVisible()

    await setPhone(closing, { airplane: true })
    await sendByKeyboard(closing)
    await closing.close()

    await expect
        .poll(() => firm.operator.call(alertsApi.current))
        .toMatchObject({ alerts: [{ presses: 1 }] })
})
