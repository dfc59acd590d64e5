import { expect, type Page } from '@playwright/test'
import type { Mailbox } from '../../dev/server/standIns/mailbox.ts'
import { takeSignInCode } from '../../testing/signInCode.ts'
import type { TestServer } from '../../testing/testServer.ts'
import { runVendorCommand } from '../../testing/vendorCommand.ts'

export interface NewCustomer {
    readonly name: string
    readonly adminName: string
    readonly adminEmail: string
}

/** The vendor's command, after which the first admin's invitation is in the mailbox. */
export async function createCustomer(
    server: Pick<TestServer, 'databaseUrl' | 'mailbox' | 'url'>,
    { name, adminName, adminEmail }: NewCustomer,
) {
    const result = await runVendorCommand(
        server,
        'create',
        name,
        '--emergency-number=+44 20 7946 0999',
        `--admin-name=${adminName}`,
        `--admin-email=${adminEmail}`,
    )
    expect(result.succeeded, result.stderr).toBe(true)
}

export async function askForCode(page: Page, email: string) {
    await page.getByRole('textbox', { name: 'E-mail address' }).fill(email)
    await page.getByRole('button', { name: 'Send me a code' }).click()
}

export async function enterCode(page: Page, code: string) {
    await page.getByRole('textbox', { name: '8-digit code' }).fill(code)
    await page.getByRole('button', { name: 'Sign in', exact: true }).click()
}

/** From the sign-in screen, with the code that was really mailed. */
export async function signInWithCode(
    page: Page,
    mailbox: Mailbox,
    email: string,
) {
    await askForCode(page, email)
    await enterCode(page, await takeSignInCode(mailbox, email))
    await expect(
        page.getByRole('heading', { name: 'Check your e-mail' }),
    ).toBeHidden()
}

export interface Invitee {
    readonly name: string
    readonly email: string
    readonly role: 'Patroller' | 'Operator' | 'Administrator'
}

/** From /people, as an admin. */
export async function invitePerson(page: Page, { name, email, role }: Invitee) {
    await page.getByRole('button', { name: 'Invite someone' }).click()
    const form = page.getByRole('dialog', { name: 'Invite someone' })
    await form.getByRole('textbox', { name: 'Name' }).fill(name)
    await form.getByRole('textbox', { name: 'E-mail address' }).fill(email)
    await form.getByRole('radio', { name: role }).click()
    await form.getByRole('button', { name: 'Send invitation' }).click()
    await expect(form).toBeHidden()
}

/** Gives the page's browser an authenticator that holds passkeys and approves every request. */
export async function attachAuthenticator(page: Page) {
    const devtools = await page.context().newCDPSession(page)
    await devtools.send('WebAuthn.enable')
    await devtools.send('WebAuthn.addVirtualAuthenticator', {
        options: {
            protocol: 'ctap2',
            transport: 'internal',
            hasResidentKey: true,
            hasUserVerification: true,
            isUserVerified: true,
        },
    })
}
