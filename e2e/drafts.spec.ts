import { expect, type Page } from '@playwright/test'
import { alertsApi } from '@wardline/domain/alerts/api'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { messagesApi } from '@wardline/domain/messages/api'
import type { Firm } from '../dev/server/fixtures/firm.ts'
import { signInWithCode } from './support/accounts.ts'
import { alertPanel, banner, openDesk, pressSos } from './support/desk.ts'
import { button, visibleText, sendMessage } from './support/patrol.ts'
import { addDeskNote, beginResolving, chooseMode } from './support/response.ts'
import { DESKTOP, PHONE, test } from './support/test.ts'

const field = (page: Page) => page.getByRole('textbox')

async function openResolution(page: Page) {
    await button(page, 'Resolve with a note').click()
    return page.getByRole('dialog').getByRole('textbox')
}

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
            ['Police log 44', () => chooseMode(desk, 'note')],
            ['Stay where', () => chooseMode(desk, 'message')],
            ['Police attended and', () => openResolution(desk)],
        ] as const
        async function expectEachField(getText: (draft: string) => string) {
            for (const [draft, openField] of drafts)
                await expect(await openField()).toHaveValue(getText(draft))
            await button(desk, 'Close').click()
        }

        for (const [draft, openField] of drafts) {
            await (await openField()).fill(draft)
            await openCall(desk, 'Mina Park')
            await expect(await openField()).toHaveValue('')
            await openCall(desk, 'Amara Osei')
        }
        const resolution = await openResolution(desk)
        await expect(resolution).toHaveValue('Police attended and')
        await desk.setViewportSize(PHONE)
        await expect(alertPanel(desk)).toBeHidden()
        await desk.keyboard.type('.')
        await expect(resolution).toHaveValue('Police attended and.')
        await desk.keyboard.press('Backspace')
        await desk.setViewportSize(DESKTOP)

        await desk.goto(`/alert/${call.id}`)
        await expect(alertPanel(desk)).toContainText('“Police attended and”')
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

        await (await chooseMode(desk, 'note')).fill('Police log 4471')
        await button(desk, 'Save the note').click()
        await expect(visibleText(desk, /cannot be reached/)).toBeVisible()
        await desk.reload()
        await addDeskNote(desk, 'Police log 4471')
        expect(await getNotes(firm, call)).toEqual(['Police log 4471'])

        await beginResolving(desk, 'The dock is secure.')
        await firm.admin.call(alertsApi.resolve, {
            params: { alertId: call.id },
            body: { note: 'She is safe.', presses: 1 },
        })
        await expect(desk.getByRole('dialog')).toContainText(
            'Helen Marsh has already resolved',
        )
        await button(desk, 'Save as a note').click()
        await expect(desk.getByRole('dialog')).toBeHidden()
        await addDeskNote(desk, 'Police log 4471')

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
