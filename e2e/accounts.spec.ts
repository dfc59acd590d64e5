import { expect, type Page } from '@playwright/test'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { planDepot } from '../dev/server/fixtures/depot.ts'
import { takeSignInCode } from '../testing/signInCode.ts'
import { startRound } from '../dev/server/fixtures/roundSteps.ts'
import {
    askForCode,
    attachAuthenticator,
    enterCode,
    invitePerson,
    signInWithCode,
} from './support/accounts.ts'
import { PHONE, readPhone, test } from './support/test.ts'

function press(page: Page, name: string) {
    return page.getByRole('button', { name, exact: true }).click()
}

test(
    'someone with no organisation sees the customers-only notice, and no data',
    { tag: '@check-02' },
    async ({ testServer, firm, open }) => {
        const { round } = await planDepot(firm)
        const page = await open(null, { viewport: PHONE })
        const notice = page.getByRole('heading', {
            name: 'Wardline is for customers only',
        })

        await signInWithCode(page, testServer.mailbox, 'sam@elsewhere.example')

        await expect(notice).toBeVisible()
        await press(page, 'Contact sales')
        expect((await readPhone(page)).opened).toEqual([
            expect.stringMatching(/^https:\/\//),
        ])
        for (const address of [
            '/desk',
            '/people',
            '/reports',
            '/patrol',
            `/patrol/round/${round.id}`,
        ]) {
            await page.goto(address)
            await expect(notice).toBeVisible()
            await expect(page).toHaveURL('/customers-only')
        }

        await firm.admin.call(usersApi.invite, {
            body: {
                displayName: 'Sam Whitlock',
                email: 'sam@elsewhere.example',
                role: 'patroller',
            },
        })
        await press(page, 'Check again')
        await expect(page).toHaveURL('/patrol')
    },
)

test('an invited patroller follows the link, signs in with the mailed code, and signs out', async ({
    testServer,
    firm,
    open,
}) => {
    const email = 'luis+night@example.com'
    const adminPage = await open(firm.admin, { address: '/people' })
    await invitePerson(adminPage, {
        name: 'Luis Ferro',
        email: ' Luis+Night@Example.com ',
        role: 'Patroller',
    })
    await expect(
        adminPage.getByRole('button', { name: /Luis Ferro.*Invited/ }),
    ).toBeVisible()

    const [link] = /http\S+/.exec((await testServer.mailbox.take(email)).text)!
    const phone = await open(null, { address: link, viewport: PHONE })
    await expect(
        phone.getByRole('textbox', { name: 'E-mail address' }),
    ).toHaveValue(email)
    testServer.mailbox.setDown(true)
    await press(phone, 'Send me a code')
    await expect(phone.getByRole('alert')).toContainText(
        'The code could not be sent',
    )
    testServer.mailbox.setDown(false)
    await press(phone, 'Send me a code')
    const first = await takeSignInCode(testServer.mailbox, email)
    await press(phone, 'Send a new code')
    await expect(phone.getByText('A new code is on its way')).toBeVisible()
    await phone.reload()
    await enterCode(
        phone,
        first.replace(/\d/, (digit) => (digit === '0' ? '1' : '0')),
    )
    await expect(phone.getByRole('alert')).toContainText('Tries left: 4')
    await enterCode(phone, first)
    await expect(phone).toHaveURL('/patrol')

    await phone.goto('/patrol/settings')
    await expect(phone.getByText(email)).toBeVisible()
    await press(phone, 'Sign out')
    await expect(phone).toHaveURL('/sign-in')
    await expect
        .poll(() =>
            testServer.db
                .selectFrom('tokens')
                .select('email')
                .where('email', '=', email)
                .execute(),
        )
        .toEqual([])
})

test(
    'a deactivated operator’s desk closes at once',
    { tag: '@admin' },
    async ({ testServer, firm, open }) => {
        await startRound(firm.guard, (await planDepot(firm)).round)
        const desk = await open(firm.operator)
        await expect(desk.getByText('Night perimeter').first()).toBeVisible()
        const adminPage = await open(firm.admin, { address: '/people' })

        await adminPage.getByPlaceholder('Search people').fill('TOMÁS')
        await adminPage.getByRole('button', { name: /Tomas Reid/ }).click()
        await press(adminPage, 'Deactivate')
        await adminPage
            .getByRole('dialog')
            .getByRole('button', { name: 'Deactivate' })
            .click()

        await expect(desk.getByText('This desk is signed out')).toBeVisible({
            timeout: 5000,
        })
        await expect(desk.locator('body')).not.toContainText('Night perimeter')

        await press(adminPage, 'Reactivate')
        await expect(
            adminPage.getByText('Tomas Reid can sign in again'),
        ).toBeVisible()
        await press(desk, 'Sign in again')
        await signInWithCode(desk, testServer.mailbox, firm.operator.email)
        await expect(desk.getByText('Night perimeter').first()).toBeVisible()
    },
)

test(
    'a passkey is added, signs its owner in, and stops working once removed',
    { tag: '@admin' },
    async ({ firm, open }) => {
        const page = await open(firm.operator, {
            address: '/settings',
            before: attachAuthenticator,
        })
        await press(page, 'Add a passkey')
        await page
            .getByRole('textbox', { name: 'Passkey name' })
            .fill('Control room laptop')
        await press(page, 'Create passkey')
        await expect(page.getByText(/not used yet/)).toBeVisible()
        await press(page, 'Sign out')
        await press(page, 'Sign out anyway')

        await press(page, 'Use a passkey')

        await expect(page).toHaveURL('/desk')
        await page.goto('/settings')
        await expect(page.getByText(/last used/)).toBeVisible()
        await press(page, 'Remove Control room laptop')
        await press(page, 'Remove')
        await expect(page.getByText('No passkeys yet')).toBeVisible()
        await press(page, 'Sign out')
        await press(page, 'Sign out anyway')
        await press(page, 'Use a passkey')
        await expect(page.getByRole('alert')).toContainText(
            'This passkey was not accepted',
        )
    },
)

test('a patroller whose sign-in has ended can dial for help, go back, and carry on where they were', async ({
    testServer,
    firm,
    open,
}) => {
    const page = await open(firm.guard, { address: '/patrol/history' })
    await expect(page.getByRole('tab', { name: 'History' })).toBeVisible()

    await firm.guard.call(signInApi.signOut)

    await press(page, 'Sign in again')
    await page.getByRole('button', { name: /Call emergency number/ }).click()
    expect((await readPhone(page)).opened).toEqual(['tel:+442079460999'])
    await press(page, 'Back')
    await press(page, 'Sign in again')
    await askForCode(page, firm.guard.email)
    await enterCode(
        page,
        await takeSignInCode(testServer.mailbox, firm.guard.email),
    )
    await expect(page).toHaveURL('/patrol/history')
    await expect(
        page.getByRole('button', { name: 'Sign in again' }),
    ).toBeHidden()
})

test('settings are tested and saved, and the chosen language outlasts a restart and reaches the mail', async ({
    testServer,
    firm,
    open,
}) => {
    const { admin } = firm
    const page = await open(admin, { address: '/settings' })
    await page.getByRole('button', { name: /Organisation settings/ }).click()
    await page
        .getByRole('textbox', { name: 'Emergency number' })
        .fill('+44 (0)20 7946 0111')
    await page.getByRole('textbox', { name: 'Minutes of silence' }).fill('7,5')
    await press(page, 'Save')
    await expect(page.getByText('Use a whole number.')).toBeVisible()
    await page
        .getByRole('textbox', { name: 'Minutes of silence' })
        .fill(' 8 min')
    await press(page, 'Save')
    await press(page, 'Test notifications')
    await expect(
        page.getByText('The test came back from the server'),
    ).toBeVisible()
    await page.getByRole('switch', { name: 'Routine notifications' }).click()
    await page.getByRole('radio', { name: 'Español' }).click()

    await expect
        .poll(async () => (await admin.call(signInApi.me)).membership)
        .toMatchObject({
            user: { language: 'es', pushEnabled: false },
            organisation: {
                emergencyNumber: '+442079460111',
                lostContactMin: 8,
            },
        })
    await page.reload()
    await expect(page.getByRole('heading', { name: 'Ajustes' })).toBeVisible()
    await expect(page.locator('html')).toHaveAttribute('lang', 'es')
    await admin.call(usersApi.resendInvitation, {
        params: { userId: admin.id },
    })
    expect((await testServer.mailbox.take(admin.email)).subject).toContain(
        'Únete',
    )
})
