import { expect } from '@playwright/test'
import { MINUTE } from '@wardline/domain/time/units'
import { alertPanel, openDesk, pressSos } from './support/desk.ts'
import { test } from './support/test.ts'

test(
    'the timeline says that mail failed, and that it went only once it has',
    { tag: '@desk' },
    async ({ testServer, firm, open, advanceClocks }) => {
        testServer.mailbox.setDown(true)
        const desk = await openDesk(open, firm.operator)
        const { id } = await pressSos(firm.guard)
        await desk.goto(`/alert/${id}`)
        const failure = alertPanel(desk).getByText('Could not e-mail 2 people')
        const success = alertPanel(desk).getByText('E-mailed to 2 people')

        await advanceClocks(2 * MINUTE)
        await advanceClocks(MINUTE)

        await expect(failure).toBeVisible()
        await expect(alertPanel(desk)).toContainText(firm.admin.email)
        await expect(success).toBeHidden()

        testServer.mailbox.setDown(false)
        await advanceClocks(MINUTE)

        await expect(success).toBeVisible()
        await expect(failure).toHaveCount(1)
    },
)
