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

const signingIn: Tour = async ({ testServer, open }, look) => {
    const email = 'sam.whitlock@elsewhere.example'
    const page = await open(null)
    await shown(page, 'Send me a code')
    await look(page, 'sign-in')
    await askForCode(page, email)
    await enterCode(page, '4821 0937')
    await shown(page, 'Tries left')
    await look(page, 'wrong-code')
    await enterCode(page, await takeSignInCode(testServer.mailbox, email))
    await shown(page, 'Contact sales')
    await look(page, 'customers-only')
    await page.close()
}

const people: Tour = async ({ firm, open }, look) => {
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
        before: (opening) =>
            opening.route('**/api/users', (route) =>
                reply.promise.then(() => route.abort()),
            ),
    })
    await expect(
        page.getByRole('progressbar', { name: 'Loading' }),
    ).toBeVisible()
    await look(page, 'people-loading')
    reply.resolve(undefined)
    await shown(page, 'No connection')
    await look(page, 'people-offline')
    await page.unrouteAll()
    await page.reload()
    await press(page, /^Amara Osei Patroller/)
    await look(page, 'people')
    await press(page, 'Invite someone')
    await page.getByRole('textbox', { name: 'Name' }).fill('Amara O.')
    await page
        .getByRole('textbox', { name: 'E-mail address' })
        .fill(guard.email)
    await press(page, 'Send invitation')
    await shown(page, 'already has this address')
    await look(page, 'invite')
    await press(page, 'Cancel')
    await page.getByPlaceholder('Search people').fill('Zoltan')
    await look(page, 'people-no-match')

    await page.goto(`/person/${invited.id}`)
    await shown(page, 'Resend invitation')
    await look(page, 'person-invited')
    await page.goto(`/person/${guard.id}`)
    await press(page, 'Deactivate')
    await shown(page, 'left with nobody')
    await look(page, 'deactivate')
    await page.goto(`/person/${admin.id}`)
    await page.getByRole('radio', { name: 'Operator' }).click()
    await press(page, 'Change role')
    await shown(page, 'only administrator')
    await look(page, 'last-admin')
    await page.close()
}

const settings: Tour = async ({ firm, open }, look) => {
    const office = await open(firm.admin, {
        address: '/settings',
        before: attachAuthenticator,
    })
    await press(office, 'Add a passkey')
    await office
        .getByRole('textbox', { name: 'Passkey name' })
        .fill('Office laptop')
    await look(office, 'add-passkey')
    await press(office, 'Create passkey')
    await shown(office, 'not used yet')
    await office.reload()
    await shown(office, 'not used yet')
    await look(office, 'settings')
    await press(office, /Organisation settings/)
    await shown(office, 'Minutes of silence')
    await look(office, 'organisation')
    await office.close()

    const phone = await open(firm.guard, {
        address: '/patrol/settings',
        locale: 'es-ES',
    })
    await shown(phone, 'Aún no hay llaves')
    await setPhone(phone, { airplane: true })
    await phone.getByRole('switch').click()
    await shown(phone, 'No hay contacto con el servidor')
    await look(phone, 'settings-offline-spanish')
    await setPhone(phone, { airplane: false })
    await phone.getByRole('radio', { name: 'English' }).click()
    await phone.getByRole('switch').click()
    await press(phone, 'Edit profile')
    await phone
        .getByRole('textbox', { name: 'Phone number' })
        .fill('07700 900123 ext 4')
    await press(phone, 'Save')
    await shown(phone, 'Enter one phone number')
    await look(phone, 'edit-profile')
    await press(phone, 'Cancel')
    await firm.guard.call(signInApi.signOut)
    await press(phone, 'Sign in again')
    await shown(phone, 'Call emergency number')
    await look(phone, 'sign-in-lapsed')
    await press(phone, 'Back')
    await holdUntilSent(phone)
    await phone.goBack()
    await press(phone, 'Sign out')
    await shown(phone, 'Your SOS has not been sent')
    await look(phone, 'sign-out-refused')
}

export const tour: Tour = async (world, look) => {
    for (const part of [signingIn, people, settings]) await part(world, look)
}
