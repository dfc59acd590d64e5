import { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { createCaller } from '../../../dev/server/fixtures/caller.ts'
import type { TestServer } from '../../../testing/testServer.ts'
import { buildServer } from '../buildServer.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { createSoftAuthenticator } from '../test/softAuthenticator.ts'

const REFUSED = { status: 400, code: 'passkeyRefused' }

async function getChallenge(testServer: TestServer) {
    return (await createCaller(testServer.url)(passkeysApi.signInOptions))
        .challenge
}

function signIn(
    testServer: TestServer,
    body: ReturnType<
        ReturnType<typeof createSoftAuthenticator>['getAssertion']
    >,
) {
    return createCaller(testServer.url)(passkeysApi.signIn, { body })
}

test('a passkey signs its owner in until it is removed', async ({
    testServer,
    firm: { guard },
}) => {
    const phone = createSoftAuthenticator(testServer.url)
    const { id } = await phone.addTo(guard, '  Work   phone ')
    await testServer.advance(MINUTE)

    const { account } = await signIn(
        testServer,
        phone.getAssertion(await getChallenge(testServer)),
    )
    expect(account.membership?.user.id).toBe(guard.id)
    expect(await guard.call(passkeysApi.list)).toEqual({
        passkeys: [
            {
                id,
                name: 'Work phone',
                createdAt: NIGHT,
                usedAt: NIGHT + MINUTE,
            },
        ],
    })

    await guard.call(passkeysApi.remove, { params: { passkeyId: id } })
    await expect(
        signIn(testServer, phone.getAssertion(await getChallenge(testServer))),
    ).rejects.toMatchObject(REFUSED)
})

test('an assertion is refused when replayed, stale, for another site, from a locked phone or by another key', async ({
    testServer,
    firm,
}) => {
    const phone = createSoftAuthenticator(testServer.url)
    await phone.addTo(firm.guard)
    const used = phone.getAssertion(await getChallenge(testServer))
    await signIn(testServer, used)
    await expect(signIn(testServer, used)).rejects.toMatchObject(REFUSED)
    const stale = phone.getAssertion(await getChallenge(testServer))
    testServer.clock.set(NIGHT + 5 * MINUTE)

    for (const assertion of [
        stale,
        phone.getAssertion(await getChallenge(testServer), {
            origin: 'https://lookalike.example',
        }),
        phone.getAssertion(await getChallenge(testServer), {
            unlocked: false,
        }),
        {
            ...used,
            response: createSoftAuthenticator(testServer.url).getAssertion(
                await getChallenge(testServer),
            ).response,
        },
    ])
        await expect(signIn(testServer, assertion)).rejects.toMatchObject(
            REFUSED,
        )
})

test('a passkey is added only with its owner’s challenge, once, and ten at most', async ({
    testServer,
    firm: { guard, admin },
}) => {
    const phone = createSoftAuthenticator(testServer.url)
    const { challenge } = await guard.call(passkeysApi.addOptions)
    await expect(
        admin.call(passkeysApi.add, {
            body: { name: 'Mine', credential: phone.create(challenge) },
        }),
    ).rejects.toMatchObject({ code: 'passkeyNotAdded' })

    await phone.addTo(guard)
    await expect(phone.addTo(admin)).rejects.toMatchObject({
        code: 'passkeyNotAdded',
    })

    for (let kept = 1; kept < 10; kept += 1)
        await createSoftAuthenticator(testServer.url).addTo(guard)
    await expect(guard.call(passkeysApi.addOptions)).rejects.toThrow(
        'You can keep 10 passkeys.',
    )
})

test('deactivation ends a passkey for good', async ({
    testServer,
    firm: { guard, admin },
}) => {
    const lostPhone = createSoftAuthenticator(testServer.url)
    await lostPhone.addTo(guard)
    const params = { userId: guard.id }

    await admin.call(usersApi.deactivate, { params, body: {} })
    await admin.call(usersApi.reactivate, { params })

    await expect(
        signIn(
            testServer,
            lostPhone.getAssertion(await getChallenge(testServer)),
        ),
    ).rejects.toMatchObject(REFUSED)
})

test('the phone apps are named to their systems, and Android’s origin is accepted only once it is set', async ({
    testServer,
    firm,
}) => {
    const fingerprint =
        '91:F7:CB:F9:D6:81:53:1B:C7:A5:8F:B8:33:CC:A1:4D:AB:ED:E5:09:C5:10:8D:8B:B1:EC:68:87:1A:C6:3D:85'
    const origin =
        'android:apk-key-hash:kffL-daBUxvHpY-4M8yhTavt5QnFEI2LsexohxrGPYU'
    const { app } = await buildServer({
        ...testServer.server.app.context,
        settings: {
            publicUrl: testServer.url,
            appleAppId: 'ABCDE12345.com.example.wardline',
            androidApp: {
                packageName: 'com.example.wardline',
                fingerprints: [fingerprint],
            },
        },
        logger: false,
    })
    const phone = createSoftAuthenticator(testServer.url)
    await phone.addTo(firm.guard)

    await expect(
        signIn(
            testServer,
            phone.getAssertion(await getChallenge(testServer), { origin }),
        ),
    ).rejects.toMatchObject(REFUSED)
    const accepted = await app.inject({
        method: 'POST',
        url: passkeysApi.signIn.path,
        body: phone.getAssertion(await getChallenge(testServer), { origin }),
    })
    expect(accepted.json().account.email).toBe(firm.guard.email)

    expect(
        (await app.inject('/.well-known/assetlinks.json')).json(),
    ).toMatchObject([
        {
            target: {
                package_name: 'com.example.wardline',
                sha256_cert_fingerprints: [fingerprint],
            },
        },
    ])
    expect(
        (await app.inject('/.well-known/apple-app-site-association')).json(),
    ).toEqual({ webcredentials: { apps: ['ABCDE12345.com.example.wardline'] } })
    await app.close()
})
