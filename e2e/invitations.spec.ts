import { expect } from '@playwright/test'
import { invitePerson } from './support/accounts.ts'
import { field, press } from './support/planning.ts'
import { test } from './support/test.ts'

test(
    'an invitation that the mail server rejects says so, and goes to the corrected address',
    { tag: '@admin' },
    async ({ testServer: { mailbox }, firm, open }) => {
        const email = 'luis@example.com'
        mailbox.refuseRecipients('5.1.1 No such user', /^lius@/)
        const admin = await open(firm.admin, { address: '/people' })
        await invitePerson(admin, {
            name: 'Luis Ferro',
            email: 'lius@example.com',
            role: 'Patroller',
        })
        await expect(
            admin.getByText('rejected the invitation to lius@example.com'),
        ).toBeVisible()

        await press(admin, 'Correct address')
        await field(admin, 'E-mail address').fill(email)
        await press(admin, 'Send invitation')
        await expect(
            admin.getByRole('button', { name: /Luis Ferro.*Invited/ }),
        ).toBeVisible()
        expect((await mailbox.take(email)).subject).toContain('Northgate')
    },
)
