import { expect } from '@playwright/test'
import { PAGE_SIZE } from '@wardline/domain/api/fields'
import { messagesApi } from '@wardline/domain/messages/api'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import {
    startRound,
    submitRound,
    verifyVisit,
} from '../dev/server/fixtures/roundSteps.ts'
import {
    button,
    visibleText,
    sendMessage,
    takePhoto,
} from './support/patrol.ts'
import { setPhone, test } from './support/test.ts'

test('a patroller and the desk talk live, and only the patroller can change their words, until the round ends', async ({
    firm,
    open,
}) => {
    const { round } = await planDepot(firm, {
        checkpoints: { 'Main gate': ['nfc'] },
    })
    await startRound(firm.guard, round)
    const desk = await open(firm.operator, { address: '/messages' })
    const phone = await open(firm.guard, {
        address: `/patrol/round/${round.id}`,
    })
    await expect(visibleText(desk, 'No messages yet')).toBeVisible()

    await button(phone, 'Message').click()
    await button(phone, 'Add a photo').click()
    await takePhoto(phone)
    await sendMessage(phone, 'A van is parked at gate A')

    const row = desk.getByRole('button', { name: /^Amara Osei/ })
    await expect(row.getByRole('img', { name: '1 unread' })).toBeVisible()
    await row.click()
    await expect(desk.getByAltText('Photo from Amara Osei')).toBeAttached()
    await expect(row.getByRole('img', { name: '1 unread' })).toBeHidden()

    await button(phone, /^Edit or delete: A van/).click()
    await phone
        .getByRole('dialog')
        .getByRole('textbox')
        .fill('A van is parked at gate B')
    await button(phone, 'Save').click()
    await expect(visibleText(desk, /^A van is parked at gate B/)).toBeVisible()

    await button(phone, 'Back').click()
    await expect(button(phone, 'Occurrence')).toBeVisible()
    await desk.getByRole('textbox', { name: 'Message' }).fill('It is expected')
    await desk.keyboard.press('Enter')
    await button(phone, 'Message, 1 new').click()
    await expect(visibleText(phone, 'It is expected')).toBeVisible()
    await expect
        .poll(() => firm.guard.call(messagesApi.unread))
        .toEqual({ unread: 0 })

    await setPhone(phone, { airplane: true })
    await button(phone, 'Running late').click()
    await expect(visibleText(phone, /· Waiting to send/)).toBeVisible()
    await setPhone(phone, { airplane: false })
    await expect(visibleText(desk, /^Running late/)).toBeVisible()
    await expect(visibleText(phone, /· Waiting to send/)).toBeHidden()

    await button(phone, 'Edit or delete: Running late').click()
    await button(phone, 'Delete message').click()
    await button(phone, 'Delete').click()
    await expect(visibleText(desk, /^Running late/)).toBeHidden()
    for (const page of [phone, desk])
        await expect(visibleText(page, /^Message deleted/)).toBeVisible()

    await expect(button(desk, /^Edit or delete/)).toHaveCount(0)
    await verifyVisit(firm.guard, round, 1)
    await submitRound(firm.guard, round)
    await expect(button(phone, /^Edit or delete/)).toHaveCount(0)
})

test('a draft at the desk outlasts another thread and a lost reply, and a long thread pages back', async ({
    firm,
    open,
}) => {
    const { round } = await planDepot(firm)
    const params = { threadId: round.id }
    await startRound(firm.guard, round)
    for (let door = 1; door <= PAGE_SIZE + 2; door += 1) {
        await firm.guard.call(messagesApi.send, {
            params,
            body: {
                ...firm.guard.newWrite(),
                body: `Door ${door} is locked`,
                photoId: null,
            },
        })
    }
    const colleague = await firm.addUser('patroller', 'Luis Ferro')
    const { round: other } = await planDepot(firm, {
        guard: colleague,
        site: { name: 'City Library' },
    })
    await colleague.call(messagesApi.send, {
        params: { threadId: other.id },
        body: { ...colleague.newWrite(), body: 'All clear', photoId: null },
    })
    const desk = await open(firm.operator, { address: '/messages' })
    const field = desk.getByRole('textbox', { name: 'Message' })
    await desk.route(
        '**/api/threads/*/messages',
        async (route) => {
            await route.fetch()
            await route.abort()
        },
        { times: 1 },
    )

    await button(desk, /^Amara Osei/).click()
    await field.fill('Thank you')
    await button(desk, /^Luis Ferro/).click()
    await expect(field).toHaveValue('')
    await button(desk, /^Amara Osei/).click()
    await button(desk, 'Send').click()
    await expect(visibleText(desk, /cannot be reached/)).toBeVisible()
    await expect(field).toHaveValue('Thank you')
    await button(desk, 'Send').click()
    await expect(field).toHaveValue('')

    const { messages } = await firm.guard.call(messagesApi.read, {
        params,
        query: {},
    })
    expect(messages.items.filter(({ fromDesk }) => fromDesk)).toHaveLength(1)
    await expect(visibleText(desk, 'Door 1 is locked')).toBeHidden()
    await button(desk, 'Show more').click()
    await expect(visibleText(desk, 'Door 1 is locked')).toBeVisible()
})
