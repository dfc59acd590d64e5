import { expect, type Page } from '@playwright/test'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import { takeSignInCode } from '../../testing/signInCode.ts'
import { startRound } from '../../dev/server/fixtures/roundSteps.ts'
import {
    askForCode,
    attachAuthenticator,
    enterCode,
} from '../support/accounts.ts'
import { holdUntilSent } from '../support/sos.ts'
import { setPhone } from '../support/test.ts'
import type { Tour } from '../support/tour.ts'

function press(page: Page, name: string | RegExp) {
    return page.getByRole('button', { name, exact: true }).click()
}

function shown(page: Page, text: string) {
    return expect(
        page.getByText(text).filter({ visible: true }).first(),
    ).toBeVisible()
}

const showSignIn: Tour = async ({ testServer, open }, inspect) => {
    const email = 'sam.whitlock@elsewhere.example'
    const page = await open(null)
    await shown(page, 'Send me a code')
    await inspect(page, 'sign-in')
    await askForCode(page, email)
    await enterCode(page, '4821 0937')
    await shown(page, 'Tries left')
    await inspect(page, 'wrong-code')
    await enterCode(page, await takeSignInCode(testServer.mailbox, email))
    await shown(page, 'Contact sales')
    await inspect(page, 'customers-only')
    await page.close()
}

const showPeople: Tour = async ({ firm, open }, inspect) => {
    const { admin, guard } = firm
    await startRound(guard, (await planDepot(firm)).round)
    for (const name of ['Luis Ferro', 'Mina Park', 'Jonas Weber'])
        await firm.addUser('patroller', name)
    const former = await firm.addUser('operator', 'Dev Anand')
    await admin.call(usersApi.deactivate, {
        params: { userId: former.id },
        body: {},
    })
    const invited = await admin.call(usersApi.invite, {
        body: {
            displayName: 'María de los Ángeles Fernández-Villaverde',
            email: 'maria.fernandez-villaverde@northgate-security.example',
            role: 'operator',
        },
    })

    const reply = Promise.withResolvers<undefined>()
    const page = await open(admin, {
        address: '/people',
        before: (newPage) =>
            newPage.route('**/api/users', (route) =>
                reply.promise.then(() => route.abort()),
            ),
    })
    await expect(
        page.getByRole('progressbar', { name: 'Loading' }),
    ).toBeVisible()
    await inspect(page, 'people-loading')
    reply.resolve(undefined)
    await shown(page, 'No connection')
    await inspect(page, 'people-offline')
    await page.unrouteAll()
    await page.reload()
    await press(page, /^Amara Osei Patroller/)
    await inspect(page, 'people')
    await press(page, 'Invite someone')
    await page.getByRole('textbox', { name: 'Name' }).fill('Amara O.')
    await page
        .getByRole('textbox', { name: 'E-mail address' })
        .fill(guard.email)
    await press(page, 'Send invitation')
    await shown(page, 'already has this address')
    await inspect(page, 'invite')
    await press(page, 'Cancel')
    await page.getByPlaceholder('Search people').fill('Zoltan')
    await inspect(page, 'people-no-match')

    await page.goto(`/person/${invited.id}`)
    await shown(page, 'Resend invitation')
    await inspect(page, 'person-invited')
    await page.goto(`/person/${guard.id}`)
    await press(page, 'Deactivate')
    await shown(page, 'left with nobody')
    await inspect(page, 'deactivate')
    await page.goto(`/person/${admin.id}`)
    await page.getByRole('radio', { name: 'Operator' }).click()
    await press(page, 'Change role')
    await shown(page, 'only administrator')
    await inspect(page, 'last-admin')
    await page.close()
}

const showSettings: Tour = async ({ firm, open }, inspect) => {
    const adminPage = await open(firm.admin, {
        address: '/settings',
        before: attachAuthenticator,
    })
    await press(adminPage, 'Add a passkey')
    await adminPage
        .getByRole('textbox', { name: 'Passkey name' })
        .fill('Office laptop')
    await inspect(adminPage, 'add-passkey')
    await press(adminPage, 'Create passkey')
    await shown(adminPage, 'not used yet')
    await adminPage.reload()
    await shown(adminPage, 'not used yet')
    await inspect(adminPage, 'settings')
    await press(adminPage, /Organisation settings/)
    await shown(adminPage, 'Minutes of silence')
    await inspect(adminPage, 'organisation')
    await adminPage.close()

    const phone = await open(firm.guard, {
        address: '/patrol/settings',
        locale: 'es-ES',
    })
    await shown(phone, 'Aún no hay llaves')
    await setPhone(phone, { airplane: true })
    await phone.getByRole('switch').click()
    await shown(phone, 'No hay contacto con el servidor')
    await inspect(phone, 'settings-offline-spanish')
    await phone
        .getByRole('button', { name: 'Compartir registro' })
        .scrollIntoViewIfNeeded()
    await inspect(phone, 'settings-error-log')
    await setPhone(phone, { airplane: false })
    await phone.getByRole('radio', { name: 'English' }).click()
    await phone.getByRole('switch').click()
    await press(phone, 'Edit profile')
    await phone
        .getByRole('textbox', { name: 'Phone number' })
        .fill('07700 900123 ext 4')
    await press(phone, 'Save')
    await shown(phone, 'Enter one phone number')
    await inspect(phone, 'edit-profile')
    await press(phone, 'Cancel')
    await firm.guard.call(signInApi.signOut)
    await press(phone, 'Sign in again')
    await shown(phone, 'Call emergency number')
    await inspect(phone, 'sign-in-expired')
    await press(phone, 'Back')
    await holdUntilSent(phone)
    await phone.goBack()
    await press(phone, 'Sign out')
    await shown(phone, 'Your SOS has not been sent')
    await inspect(phone, 'sign-out-refused')
}

export const tour: Tour = async (fixtures, inspect) => {
    for (const part of [showSignIn, showPeople, showSettings])
        await part(fixtures, inspect)
}
