import { expect, type Page } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { messagesApi } from '@wardline/domain/messages/api'
import type { Firm } from '../dev/server/fixtures/firm.ts'
import { signInWithCode } from './support/accounts.ts'
import { alertPanel, banner, openDesk, pressSos } from './support/desk.ts'
import { button, visibleText, sendMessage } from './support/patrol.ts'
import { DESKTOP, PHONE, test } from './support/test.ts'

const field = (page: Page) => page.getByRole('textbox')

async function openCall(page: Page, name: string) {
    await banner(page).getByText(name).first().click()
    await expect(alertPanel(page).getByRole('heading', { name })).toBeVisible()
}

function loseNextReply(page: Page, address: string) {
    return page.route(
        address,
        async (route) => {
            await route.fetch()
            await route.abort()
        },
        { times: 1 },
    )
}

async function getNotes({ admin }: Firm, { id }: Alert) {
    const { timeline } = await admin.call(alertsApi.read, {
        params: { alertId: id },
    })
    return timeline.flatMap(({ text }) => text ?? [])
}

test(
    'half-written notes and messages outlast another call, a narrow window and a reload, and the next user sees none',
    { tag: '@desk' },
    async ({ firm, testServer, open }) => {
        const call = await pressSos(firm.guard)
        await pressSos(await firm.addUser('patroller', 'Mina Park'))
        const desk = await openDesk(open, firm.operator)
        const drafts = [
            ['Resolve with a note', 'Police attended and'],
            ['Add a note', 'Police log 44'],
            ['Message patroller', 'Stay where'],
        ]
        async function expectEachField(getText: (draft: string) => string) {
            for (const [action, draft] of drafts) {
                await button(desk, action).click()
                await expect(field(desk)).toHaveValue(getText(draft))
                await button(desk, /^(Close|Leave the messages)$/).click()
            }
        }

        for (const [action, draft] of drafts) {
            await button(desk, action).click()
            await field(desk).fill(draft)
            await openCall(desk, 'Mina Park')
            await button(desk, action).click()
            await expect(field(desk)).toHaveValue('')
            await openCall(desk, 'Amara Osei')
        }
        await button(desk, 'Resolve with a note').click()
        await expect(field(desk)).toHaveValue('Police attended and')
        await desk.setViewportSize(PHONE)
        await expect(alertPanel(desk)).toBeHidden()
        await desk.keyboard.type('.')
        await expect(field(desk)).toHaveValue('Police attended and.')
        await desk.keyboard.press('Backspace')
        await desk.setViewportSize(DESKTOP)

        await desk.goto(`/alert/${call.id}`)
        await expect(alertPanel(desk)).toContainText('“Police log 44”')
        await expectEachField((draft) => draft)

        await desk.getByRole('tab', { name: 'Settings' }).click()
        await button(desk, 'Sign out').click()
        await button(desk, 'Sign out anyway').click()
        await signInWithCode(desk, testServer.mailbox, firm.admin.email)
        await openCall(desk, 'Amara Osei')
        await expectEachField(() => '')
    },
)

test(
    'a note is stored once though its reply is lost, and is kept though a colleague resolves first',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const call = await pressSos(firm.guard)
        const desk = await openDesk(open, firm.operator)
        await loseNextReply(desk, '**/notes')

        await button(desk, 'Add a note').click()
        await field(desk).fill('Police log 4471')
        await button(desk, 'Save').click()
        await expect(visibleText(desk, /cannot be reached/)).toBeVisible()
        await desk.reload()
        await button(desk, 'Add a note').click()
        await field(desk).fill('Police log 4471')
        await button(desk, 'Save').click()
        await expect(field(desk)).toBeHidden()
        expect(await getNotes(firm, call)).toEqual(['Police log 4471'])

        await button(desk, 'Resolve with a note').click()
        await field(desk).fill('The dock is secure.')
        await firm.admin.call(alertsApi.resolve, {
            params: { alertId: call.id },
            body: { note: 'She is safe.', presses: 1 },
        })
        await expect(desk.getByRole('dialog')).toContainText(
            'Helen Marsh has already resolved',
        )
        await button(desk, 'Save as a note').click()
        await expect(field(desk)).toBeHidden()
        await button(desk, 'Add a note').click()
        await field(desk).fill('Police log 4471')
        await button(desk, 'Save').click()
        await expect(field(desk)).toBeHidden()

        expect(await getNotes(firm, call)).toEqual([
            'Police log 4471',
            'She is safe.',
            'The dock is secure.',
            'Police log 4471',
        ])
        await expect(alertPanel(desk)).not.toContainText('Draft')
    },
)

test(
    'a quick reply goes once, after a double click or a lost reply',
    { tag: '@desk' },
    async ({ firm, open }) => {
        const { threadId } = await pressSos(firm.guard)
        const desk = await openDesk(open, firm.operator, {
            address: `/thread/${threadId}`,
        })
        const sent = async () =>
            (
                await firm.guard.call(messagesApi.read, {
                    params: { threadId },
                    query: {},
                })
            ).messages.items.map(({ body }) => body)

        await button(desk, 'Understood').dblclick({ delay: 100 })
        await sendMessage(desk, 'Stay there')
        expect(await sent()).toEqual(['Stay there', 'Understood'])

        await loseNextReply(desk, '**/api/threads/*/messages')
        await button(desk, 'Understood').click()
        await expect(field(desk)).toHaveValue('Understood')
        await button(desk, 'Send').click()
        await expect(field(desk)).toHaveValue('')
        expect(await sent()).toEqual(['Understood', 'Stay there', 'Understood'])
    },
)
