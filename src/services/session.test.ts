import { hash } from 'node:crypto'
import { expect, jest, test } from '@jest/globals'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { OK_REPLY } from '@wardline/domain/api/fields'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { createSimulatedPhone } from '../../dev/app/phone/simulatedPhone'
import { translator } from '../i18n/translator'
import { getUser } from '../stores/sessionStore'
import { sampleAccount } from '../test/samples'
import { createScriptedNetwork } from '../test/scriptedNetwork'
import { createTestDevices } from '../test/testDevices'
import { createCore } from './core'

const account = sampleAccount('patroller')

async function signedIn() {
    jest.useFakeTimers()
    const server = createScriptedNetwork()
    server.on(usersApi.changeProfile, ({ body }) => ({
        ...account.membership?.user,
        ...body,
    }))
    server.on(signInApi.signOut, OK_REPLY)
    const phone = createSimulatedPhone()
    const core = createCore(createTestDevices(server.network, phone))
    await core.language.restore()
    await core.session.signIn({ token: 'token', account })
    core.language.start()
    const languagesSent = async () => {
        await jest.advanceTimersByTimeAsync(0)
        return server.callsTo(usersApi.changeProfile).map(({ body }) => body)
    }
    return { ...core, server, phone, languagesSent }
}

test('a sign-in comes back with no connection, and outlasts a keychain that is locked at first', async () => {
    const { devices } = await signedIn()
    jest.spyOn(devices.tokenStore, 'read').mockRejectedValueOnce(
        new Error('locked'),
    )
    const { session } = createCore(devices)

    await Promise.all([
        session.restore(),
        jest.advanceTimersByTimeAsync(SECOND),
    ])

    expect(session.store.getState()).toEqual({
        token: 'token',
        account,
        expired: false,
    })
})

test('a slow read of the account undoes neither a later change nor a sign-out', async () => {
    const { session, server, devices } = await signedIn()
    server.on(
        signInApi.me,
        () => new Promise((resolve) => setTimeout(resolve, SECOND, account)),
    )

    await Promise.all([
        session.refresh(),
        session.changeProfile({ pushEnabled: false }),
        jest.advanceTimersByTimeAsync(SECOND),
    ])
    expect(getUser(session.store.getState())?.pushEnabled).toBe(false)

    await Promise.all([
        session.refresh(),
        session.signOut(),
        jest.advanceTimersByTimeAsync(SECOND),
    ])
    expect(session.store.getState().account).toBeNull()
    expect(await devices.storage.getAllKeys()).toEqual([])
})

test('a language chosen offline applies at once, reaches the server later, and outlasts a restart', async () => {
    const { language, phone, devices, languagesSent } = await signedIn()
    phone.setState({ airplane: true })

    await language.choose('es')
    expect(translator.t('common.save')).toBe('Guardar')
    expect(await languagesSent()).toEqual([])
    phone.setState({ airplane: false })
    expect(await languagesSent()).toEqual([{ language: 'es' }])

    await translator.changeLanguage('en')
    await createCore(devices).language.restore()
    expect(translator.language).toBe('es')
})

test('signing in on a device in another language leaves the language of mail alone', async () => {
    const { session, language, languagesSent } = await signedIn()
    const { user, organisation } = account.membership!

    await session.signIn({
        token: 'second',
        account: {
            ...account,
            membership: { organisation, user: { ...user, language: 'es' } },
        },
    })
    language.start()

    expect(await languagesSent()).toEqual([])
    expect(translator.language).toBe('en')
})

test('a sign-out with no connection keeps no token, and reaches the server after a restart', async () => {
    const { session, phone, devices, server } = await signedIn()
    phone.setState({ airplane: true })
    await session.signOut()
    await jest.advanceTimersByTimeAsync(0)
    expect(await devices.tokenStore.read()).toBeNull()
    jest.clearAllTimers()

    const restarted = {
        ...createTestDevices(server.network, createSimulatedPhone()),
        storage: devices.storage,
    }
    await createCore(restarted).session.restore()
    await jest.advanceTimersByTimeAsync(SECOND)
    server.on(signInApi.signOutByHash, OK_REPLY)
    await jest.advanceTimersByTimeAsync(MINUTE)
    await createCore(restarted).session.restore()
    await jest.advanceTimersByTimeAsync(MINUTE)

    expect(
        server.callsTo(signInApi.signOutByHash).map(({ body }) => body),
    ).toEqual([{ tokenHash: hash('sha256', 'token') }])
})
