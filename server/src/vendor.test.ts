import { signInApi } from '@wardline/domain/accounts/signInApi'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { SIGNED_OUT_CLOSE_CODE } from '@wardline/domain/live/frames'
import { expect } from 'vitest'
import { createFirm } from '../../dev/server/fixtures/firm.ts'
import { openLive } from '../../dev/server/fixtures/liveClient.ts'
import { createScratchDatabase } from '../../dev/server/postgres.ts'
import { runVendorCommand as org } from '../../testing/vendorCommand.ts'
import { test } from './test/scenario.ts'
import { signInByMail } from './test/signInByMail.ts'

const INES = ['--admin-name', 'Inés Vidal', '--admin-email', 'Ines@Example.com']
const CREATE = [
    'create',
    'Faro Seguridad',
    '--emergency-number',
    '+34 912 345 678',
    ...INES,
]

test('the first customer is created on an empty database, and listed', async ({
    testServer,
    onTestFinished,
}) => {
    const empty = await createScratchDatabase()
    onTestFinished(empty.drop)
    const target = { ...testServer, databaseUrl: empty.url }

    expect(await org(target, ...CREATE, '--language', 'es')).toEqual({
        succeeded: true,
        stdout: 'Created Faro Seguridad, and invited ines@example.com to administer it.\n',
        stderr: '',
    })

    expect((await testServer.mailbox.take('ines@example.com')).subject).toBe(
        'Únete a Faro Seguridad en Wardline',
    )
    expect((await org(target, 'list')).stdout).toMatch(
        /\nFaro Seguridad +active +1 +\+34912345678 +[0-9a-f-]{36} +ines@example.com\n$/,
    )
    expect((await org(target, ...CREATE)).stderr).toBe(
        '"Faro Seguridad" is a customer already.\n',
    )
})

test('nothing is created while the invitation cannot be mailed', async ({
    testServer,
}) => {
    testServer.mailbox.setDown(true)

    expect(await org(testServer, ...CREATE)).toEqual({
        succeeded: false,
        stdout: '',
        stderr: expect.stringMatching(
            /^The invitation could not be mailed.*SMTP_URL.*\n$/,
        ),
    })
    expect(
        await testServer.db.selectFrom('organisations').selectAll().execute(),
    ).toEqual([])
})

test('the vendor lets a new admin into a customer that is locked out', async ({
    testServer,
    firm,
}) => {
    await org(testServer, 'invite', firm.organisation.id, ...INES)

    expect(
        (await signInByMail(testServer, 'ines@example.com')).account.membership,
    ).toMatchObject({
        user: { role: 'admin' },
        organisation: firm.organisation,
    })
})

test('suspending asks first during an emergency, then ends that customer’s sign-ins until it is resumed', async ({
    testServer,
    firm: { guard, operator },
}) => {
    const other = await createFirm(testServer, 'Southbank Guarding')
    const desk = await openLive(testServer.url, operator.token)
    await guard.call(sosApi.press, { body: guard.newWrite() })

    expect(
        await org(testServer, 'suspend', 'northgate security'),
    ).toMatchObject({
        succeeded: false,
        stderr: 'Northgate Security is at work (rounds in progress: 0, unresolved emergencies: 1). Add --yes to suspend it anyway.\n',
    })
    await guard.call(signInApi.me)
    await org(testServer, 'suspend', 'northgate security', '--yes')

    expect(await desk.closed).toBe(SIGNED_OUT_CLOSE_CODE)
    expect(
        (await signInByMail(testServer, guard.email)).account.membership,
    ).toBeNull()
    expect((await other.guard.call(signInApi.me)).membership).not.toBeNull()

    await org(testServer, 'resume', 'Northgate Security')
    await expect(guard.call(signInApi.me)).rejects.toMatchObject({
        status: 401,
    })
    expect(
        (await signInByMail(testServer, guard.email)).account.membership?.user
            .id,
    ).toBe(guard.id)
})

test('a guard is released from a customer only once it is suspended, and can then join another', async ({
    testServer,
    firm: { guard },
}) => {
    const { admin } = await createFirm(testServer, 'Southbank Guarding')
    const release = () =>
        org(testServer, 'release', 'Northgate Security', '--email', guard.email)
    expect((await release()).stderr).toContain('Northgate Security is active')

    await org(testServer, 'suspend', 'Northgate Security')
    await release()

    await expect(
        admin.call(usersApi.invite, {
            body: {
                displayName: guard.name,
                email: guard.email,
                role: 'patroller',
            },
        }),
    ).resolves.toMatchObject({ active: true })
})
