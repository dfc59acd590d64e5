import { expect } from '@playwright/test'
import { takeSignInCode } from '../testing/signInCode.ts'
import { askForCode, enterCode, invitePerson } from './support/accounts.ts'
import { field, press } from './support/planning.ts'
import { PHONE, test } from './support/test.ts'

test(
    'a rejected invitation is corrected, and its guard signs in with the first of two codes after a reload',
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
        await mailbox.take(email)

        const phone = await open(null, { viewport: PHONE })
        await askForCode(phone, email)
        const first = await takeSignInCode(mailbox, email)
        await press(phone, 'Send a new code')
        await expect(
            phone.getByText('Use whichever arrives first'),
        ).toBeVisible()
        await phone.reload()
        await enterCode(phone, first)
        await expect(phone).toHaveURL('/patrol')
    },
)
