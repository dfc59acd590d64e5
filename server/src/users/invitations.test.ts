import { signInApi } from '@wardline/domain/accounts/signInApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { createCaller } from '../../../dev/server/fixtures/caller.ts'
import { createFirm } from '../../../dev/server/fixtures/firm.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { signInByMail } from '../test/signInByMail.ts'

const LUIS = {
    displayName: 'Luis Ferro',
    email: 'luis+night@example.com',
    role: 'patroller',
} as const

test('an invited patroller is mailed a link, signs in, and shows as joined', async ({
    testServer,
    firm: { admin },
}) => {
    const invited = await admin.call(usersApi.invite, {
        body: {
            ...LUIS,
            displayName: ' Luis\n Ferro ',
            email: ' Luis+Night@Example.com',
        },
    })
    await testServer.advance(MINUTE)

    expect(invited).toMatchObject({ ...LUIS, invitedAt: NIGHT, joinedAt: null })
    expect(await testServer.mailbox.take(LUIS.email)).toMatchObject({
        subject: 'Join Northgate Security on Wardline',
        text: expect.stringContaining(
            `${testServer.url}/sign-in#email=luis%2Bnight%40example.com`,
        ),
    })
    await signInByMail(testServer, LUIS.email)
    expect((await admin.call(usersApi.list)).users).toContainEqual({
        ...invited,
        joinedAt: NIGHT + MINUTE,
        invitationMail: null,
    })
})

test('an invitation is in the language chosen for it, or else in the inviter’s', async ({
    testServer,
    firm: { admin },
}) => {
    await admin.call(usersApi.changeProfile, { body: { language: 'es' } })
    await admin.call(usersApi.invite, { body: LUIS })
    await admin.call(usersApi.invite, {
        body: { ...LUIS, email: 'mina@example.com', language: 'en' },
    })
    await testServer.advance(0)

    expect((await testServer.mailbox.take(LUIS.email)).text).toContain(
        'Tienes el rol de vigilante',
    )
    expect((await testServer.mailbox.take('mina@example.com')).text).toContain(
        'added as a patroller',
    )
})

test('names stay text in the mail and its headers', async ({ testServer }) => {
    const { admin } = await createFirm(testServer, 'Núñez & <Sons>')
    const displayName = '{{link}} $t(accounts.code.subject) $& <b>'
    await admin.call(usersApi.invite, {
        body: { ...LUIS, displayName: `${displayName}\r\nBcc: x@example.com` },
    })
    await testServer.advance(0)

    expect(testServer.mailbox.mails).toEqual([
        {
            to: LUIS.email,
            subject: 'Join Núñez & <Sons> on Wardline',
            text: expect.stringContaining(
                `Hello ${displayName} Bcc: x@example.com,`,
            ),
        },
    ])
})

test('an address that is taken says where, beside the field, and mails nobody', async ({
    testServer,
    firm: { admin, guard, operator },
}) => {
    const rival = await createFirm(testServer, 'Southbank Guarding')
    await admin.call(usersApi.deactivate, {
        params: { userId: operator.id },
        body: {},
    })
    const getEmailError = (email: string) =>
        admin
            .call(usersApi.invite, { body: { ...LUIS, email } })
            .catch(({ fields }) => fields.email)

    expect(await getEmailError(guard.email.toUpperCase())).toBe(
        'Amara Osei already has this address.',
    )
    expect(await getEmailError(operator.email)).toContain(
        'Tomas Reid has this address and is deactivated',
    )
    expect(await getEmailError(rival.guard.email)).toContain(
        'in use in another organisation',
    )
    await testServer.advance(0)
    expect(testServer.mailbox.mails).toEqual([])
})

test('someone who signed in with no organisation becomes a member once invited, with the token they hold', async ({
    testServer,
    firm: { admin },
}) => {
    const luis = createCaller(
        testServer.url,
        (await signInByMail(testServer, LUIS.email)).token,
    )

    const { id, joinedAt } = await admin.call(usersApi.invite, { body: LUIS })

    expect(joinedAt).toBe(NIGHT)
    expect((await luis(signInApi.me)).membership?.user.id).toBe(id)
    await admin.call(usersApi.deactivate, { params: { userId: id }, body: {} })
    await expect(luis(signInApi.me)).rejects.toMatchObject({ status: 401 })
})

test('a guard who has left one customer can join another, and the first cannot take them back meanwhile', async ({
    testServer,
    firm: { admin, guard },
}) => {
    const rival = await createFirm(testServer, 'Southbank Guarding')
    const params = { userId: guard.id }
    await admin.call(usersApi.deactivate, { params, body: {} })

    await rival.admin.call(usersApi.invite, {
        body: { ...LUIS, email: guard.email },
    })

    expect(
        (await signInByMail(testServer, guard.email)).account.membership
            ?.organisation,
    ).toEqual(rival.organisation)
    await expect(
        admin.call(usersApi.reactivate, { params }),
    ).rejects.toMatchObject({ code: 'addressElsewhere' })
})

test('an invitation can be sent again three times in a quarter of an hour, and not to someone deactivated', async ({
    testServer,
    firm: { admin, guard },
}) => {
    const params = { userId: guard.id }
    const resend = () => admin.call(usersApi.resendInvitation, { params })
    await Promise.all([resend(), resend(), resend()])
    await expect(resend()).rejects.toMatchObject({ status: 429 })
    await testServer.advance(15 * MINUTE)
    expect(testServer.mailbox.mails.map(({ to }) => to)).toEqual(
        Array(3).fill(guard.email),
    )

    await admin.call(usersApi.deactivate, { params, body: {} })
    await expect(resend()).rejects.toMatchObject({ code: 'userDeactivated' })
})

test.for([
    ['5.1.1 No such user', 'rejected'],
    ['5.7.1 Relay access denied', 'retrying'],
] as const)(
    'an invitation refused with "%s" shows as %s, until its address is corrected',
    async ([reason, state], { testServer, firm: { admin, guard } }) => {
        const { id, invitationMail } = await admin.call(usersApi.invite, {
            body: { ...LUIS, email: 'lius@example.com' },
        })
        const getMailState = async () =>
            (await admin.call(usersApi.list)).users.find(
                (user) => user.id === id,
            )?.invitationMail
        const correct = (email: string) =>
            admin.call(usersApi.change, {
                params: { userId: id },
                body: { email },
            })
        expect(invitationMail).toBe('queued')
        testServer.mailbox.refuseRecipients(reason)
        await testServer.advance(0)
        expect(await getMailState()).toBe(state)

        await expect(correct(guard.email)).rejects.toMatchObject({
            code: 'alreadyColleague',
        })
        await correct(LUIS.email)
        testServer.mailbox.refuseRecipients(null)
        await testServer.advance(MINUTE)

        expect(await getMailState()).toBeNull()
        expect(testServer.mailbox.mails.splice(0).map(({ to }) => to)).toEqual([
            LUIS.email,
        ])
        expect(
            (await signInByMail(testServer, 'lius@example.com')).account
                .membership,
        ).toBeNull()
        expect(
            (await signInByMail(testServer, LUIS.email)).account.membership
                ?.user.id,
        ).toBe(id)
        await expect(correct('other@example.com')).rejects.toMatchObject({
            code: 'alreadyJoined',
        })
    },
)

test('an admin who has never signed in does not let the last one who has step down', async ({
    testServer,
    firm: { admin },
}) => {
    const params = { userId: admin.id }
    const stepDown = () =>
        admin.call(usersApi.change, { params, body: { role: 'operator' } })
    await admin.call(usersApi.invite, { body: { ...LUIS, role: 'admin' } })

    await expect(stepDown()).rejects.toMatchObject({ code: 'lastAdmin' })
    await expect(
        admin.call(usersApi.deactivate, { params, body: {} }),
    ).rejects.toMatchObject({ code: 'lastAdmin' })

    await signInByMail(testServer, LUIS.email)
    expect(await stepDown()).toMatchObject({ role: 'operator' })
})
