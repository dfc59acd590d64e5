import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import type { Account } from '@wardline/domain/accounts/schemas'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { OK_REPLY } from '@wardline/domain/api/fields'
import { appSettings } from '../../device/appSettings'
import { openApp } from '../../test/openApp'
import { sampleAccount } from '../../test/samples'

async function signInAs(account: Account) {
    const app = await openApp('/', {
        script: (server) => {
            server.on(signInApi.requestCode, OK_REPLY)
            server.on(signInApi.verifyCode, { token: 'issued-token', account })
        },
    })
    await app.user.paste(
        await screen.findByLabelText('E-mail address'),
        ` ${account.email.toUpperCase()} `,
    )
    await app.user.press(
        screen.getByRole('button', { name: /Send me a code$/ }),
    )
    await app.user.paste(
        await screen.findByLabelText('8-digit code'),
        '1234 5678',
    )
    await app.user.press(screen.getByRole('button', { name: 'Sign in' }))
    return app
}

test('a code leads a patroller to their rounds, and the token is kept in the secure store', async () => {
    const account = sampleAccount('patroller')
    const { server, devices } = await signInAs(account)

    expect(
        await screen.findByRole('tab', { name: 'History' }),
    ).toBeOnTheScreen()
    expect(server.callsTo(signInApi.verifyCode)).toMatchObject([
        { body: { email: account.email, code: '12345678' } },
    ])
    expect(await devices.tokenStore.read()).toBe('issued-token')
})

test('an address with no organisation is pointed to sales, and can sign out', async () => {
    const { user, devices } = await signInAs({
        email: 'sam@elsewhere.example',
        membership: null,
    })

    await user.press(
        await screen.findByRole('button', { name: /Contact sales$/ }),
    )
    expect(devices.system.openLink).toHaveBeenCalledWith(appSettings.salesUrl)

    await user.press(screen.getByRole('button', { name: /Sign out$/ }))
    expect(
        await screen.findByRole('button', { name: /Send me a code$/ }),
    ).toBeOnTheScreen()
    expect(await devices.tokenStore.read()).toBeNull()
})

test('with no connection the address stays, and a cancelled passkey says what to do', async () => {
    const { user, server } = await openApp('/sign-in')
    await user.paste(
        await screen.findByLabelText('E-mail address'),
        'amara@example.com',
    )

    await user.press(screen.getByRole('button', { name: /Send me a code$/ }))
    expect(
        await screen.findByText(/The server cannot be reached/),
    ).toBeOnTheScreen()
    expect(screen.getByLabelText('E-mail address')).toHaveDisplayValue(
        'amara@example.com',
    )

    server.on(passkeysApi.signInOptions, { challenge: 'abc' })
    await user.press(screen.getByRole('button', { name: /Use a passkey$/ }))
    expect(await screen.findByText(/No passkey was used/)).toBeOnTheScreen()
})
