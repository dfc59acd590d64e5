import { signInApi } from '@wardline/domain/accounts/signInApi'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { createCaller } from '../../../dev/server/fixtures/caller.ts'
import { takeSignInCode } from '../../../testing/signInCode.ts'
import type { TestServer } from '../../../testing/testServer.ts'
import { buildServer } from '../buildServer.ts'
import { test } from '../test/scenario.ts'

const EMAIL = 'sam@elsewhere.example'

function requestCode(testServer: TestServer, email = EMAIL) {
    return createCaller(testServer.url)(signInApi.requestCode, {
        body: { email },
    })
}

async function getCode(testServer: TestServer, email = EMAIL) {
    await requestCode(testServer, email)
    return takeSignInCode(testServer.mailbox, email)
}

function verifyCode(testServer: TestServer, code: string, email = EMAIL) {
    return createCaller(testServer.url)(signInApi.verifyCode, {
        body: { email, code },
    })
}

function otherThan(code: string) {
    return `${(Number(code[0]) + 1) % 10}${code.slice(1)}`
}

async function getOutcomes(attempts: Promise<unknown>[]) {
    const settled = await Promise.allSettled(attempts)
    return settled.map((result) =>
        result.status === 'fulfilled' ? 'accepted' : result.reason.code,
    )
}

test('a guard signs in with the mailed code, however the address and code are typed', async ({
    testServer,
    firm,
}) => {
    const { email, id } = firm.guard
    await requestCode(testServer, `  ${email.toUpperCase()} `)
    const code = await takeSignInCode(testServer.mailbox, email)

    const { token, account } = await verifyCode(
        testServer,
        ` ${code.replace(' ', ' – ')}\n`,
        ` ${email}`,
    )

    expect(account.membership?.user.id).toBe(id)
    expect(await createCaller(testServer.url, token)(signInApi.me)).toEqual(
        account,
    )
})

test('a stranger gets the same answer and mail as a customer, and then an account with no organisation', async ({
    testServer,
    firm,
}) => {
    expect(await requestCode(testServer)).toEqual(
        await requestCode(testServer, firm.guard.email),
    )
    const [toStranger, toGuard] = testServer.mailbox.mails.map(
        ({ subject, text }) => subject + text.replace(/\d/g, '0'),
    )
    expect(toStranger).toBe(toGuard)

    const { account } = await verifyCode(
        testServer,
        await takeSignInCode(testServer.mailbox, EMAIL),
    )

    expect(account).toEqual({ email: EMAIL, membership: null })
})

test('the code comes in the language of the screen that asked for it', async ({
    testServer,
}) => {
    await createCaller(testServer.url, undefined, { 'accept-language': 'es' })(
        signInApi.requestCode,
        { body: { email: EMAIL } },
    )

    expect((await testServer.mailbox.take(EMAIL)).subject).toBe(
        'Tu código de acceso a Wardline',
    )
})

test('a code works once, even when it is sent several times at once', async ({
    testServer,
}) => {
    const code = await getCode(testServer)

    const outcomes = await getOutcomes(
        [1, 2, 3].map(() => verifyCode(testServer, code)),
    )

    expect(outcomes.toSorted()).toEqual(['accepted', 'codeSpent', 'codeSpent'])
})

test('a code works for ten minutes', async ({ testServer }) => {
    const prompt = await getCode(testServer, 'prompt@elsewhere.example')
    const late = await getCode(testServer)

    testServer.clock.set(testServer.clock.now() + 10 * MINUTE - 1)
    await expect(
        verifyCode(testServer, prompt, 'prompt@elsewhere.example'),
    ).resolves.toHaveProperty('token')
    testServer.clock.set(testServer.clock.now() + 1)
    await expect(verifyCode(testServer, late)).rejects.toMatchObject({
        fields: { code: 'This code no longer works. Ask for a new one.' },
    })
})

test('the fifth try can still succeed, and a code of the wrong length costs none', async ({
    testServer,
}) => {
    const code = await getCode(testServer)
    for (const left of [4, 3, 2, 1])
        await expect(verifyCode(testServer, otherThan(code))).rejects.toThrow(
            `Tries left: ${left}.`,
        )
    await expect(verifyCode(testServer, code.slice(1))).rejects.toMatchObject({
        fields: { code: 'Enter the 8 digits from the e-mail.' },
    })

    await expect(verifyCode(testServer, code)).resolves.toHaveProperty('token')
})

test('thirty guesses at once get five tries between them, and then the right code is spent', async ({
    testServer,
}) => {
    const code = await getCode(testServer)

    const outcomes = await getOutcomes(
        Array.from({ length: 30 }, () =>
            verifyCode(testServer, otherThan(code)),
        ),
    )

    expect(outcomes.filter((outcome) => outcome === 'wrongCode')).toHaveLength(
        4,
    )
    expect(
        await testServer.db
            .selectFrom('sign_in_codes')
            .select('tries')
            .execute(),
    ).toEqual([{ tries: 5 }])
    await expect(verifyCode(testServer, code)).rejects.toMatchObject({
        code: 'codeSpent',
    })
})

test.for([0, 1])(
    'either of two codes works, and using code %i ends both',
    async (used, { testServer }) => {
        const codes = [await getCode(testServer), await getCode(testServer)]

        await expect(
            verifyCode(testServer, codes[used]!),
        ).resolves.toHaveProperty('token')

        expect(
            await getOutcomes(
                codes.map((code) => verifyCode(testServer, code)),
            ),
        ).toEqual(['codeSpent', 'codeSpent'])
    },
)

test('two codes share five tries, and a code asked for after them has its own', async ({
    testServer,
}) => {
    const first = await getCode(testServer)
    const guess = () => verifyCode(testServer, otherThan(first))
    await getOutcomes([guess(), guess(), guess()])
    const second = await getCode(testServer)

    await expect(guess()).rejects.toThrow('Tries left: 1.')
    await getOutcomes([guess()])

    await expect(verifyCode(testServer, second)).rejects.toMatchObject({
        code: 'codeSpent',
    })
    const third = await getCode(testServer)
    await expect(verifyCode(testServer, first)).rejects.toThrow(
        'Tries left: 4.',
    )
    await expect(verifyCode(testServer, third)).resolves.toHaveProperty('token')
})

test('a later code does not prolong an earlier one, and opens only its own address', async ({
    testServer,
    firm,
}) => {
    const first = await getCode(testServer)
    testServer.clock.set(testServer.clock.now() + 9 * MINUTE)
    const second = await getCode(testServer)
    await getCode(testServer, firm.admin.email)
    testServer.clock.set(testServer.clock.now() + MINUTE)

    expect(
        await getOutcomes([
            verifyCode(testServer, first),
            verifyCode(testServer, second, firm.admin.email),
        ]),
    ).toEqual(['wrongCode', 'wrongCode'])
    await expect(verifyCode(testServer, second)).resolves.toHaveProperty(
        'token',
    )
})

test('neither a code nor a token can be read from the database', async ({
    testServer,
}) => {
    const contents = async (table: 'sign_in_codes' | 'tokens') =>
        (await testServer.db.selectFrom(table).selectAll().execute())
            .flatMap(Object.values)
            .join('|')
    const code = await getCode(testServer)
    const codes = await contents('sign_in_codes')
    const { token } = await verifyCode(testServer, code)

    expect(codes).toContain(EMAIL)
    expect(codes).not.toMatch(new RegExp(code.replace(' ', ' ?')))
    expect(await contents('tokens')).not.toContain(token)
    expect(
        await testServer.db.selectFrom('mail_queue').selectAll().execute(),
    ).toEqual([])
})

test('with the mail server down, asking says so and costs neither the earlier code nor the rate limit', async ({
    testServer,
}) => {
    const earlier = await getCode(testServer)
    testServer.mailbox.setDown(true)
    for (let attempt = 0; attempt < 6; attempt += 1)
        await expect(requestCode(testServer)).rejects.toMatchObject({
            status: 503,
            code: 'mailUndelivered',
        })
    testServer.mailbox.setDown(false)

    await expect(verifyCode(testServer, earlier)).resolves.toHaveProperty(
        'token',
    )
    await expect(requestCode(testServer)).resolves.toEqual({ ok: true })
})

test('requests that were never mailed, or were refused, leave the network its allowance', async ({
    testServer,
}) => {
    const requestMany = (count: number) =>
        getOutcomes(
            Array.from({ length: count }, () => requestCode(testServer)),
        )
    await requestCode(testServer)
    await testServer.db
        .updateTable('rate_counts')
        .set({ count: 394 })
        .where('key', 'like', 'codesFromNetwork %')
        .execute()

    testServer.mailbox.setDown(true)
    expect(await requestMany(10)).not.toContain('accepted')
    testServer.mailbox.setDown(false)
    expect(await requestMany(4)).toEqual(Array(4).fill('accepted'))
    expect(await requestMany(10)).toEqual(Array(10).fill('tooManyCodes'))

    for (const name of ['ana', 'ben'])
        await requestCode(testServer, `${name}@elsewhere.example`)
    await expect(
        requestCode(testServer, 'cy@elsewhere.example'),
    ).rejects.toMatchObject({ status: 429 })
})

test('the limit on codes holds across servers, and spares the same address on another network', async ({
    testServer,
}) => {
    const second = await buildServer({
        ...testServer.server.app.context,
        logger: false,
    })
    const askSecond = (remoteAddress: string) =>
        second.app.inject({
            method: 'POST',
            url: signInApi.requestCode.path,
            body: { email: EMAIL },
            remoteAddress,
        })
    const outcomes = await getOutcomes(
        Array.from({ length: 7 }, () => requestCode(testServer)),
    )
    expect(outcomes.filter((outcome) => outcome === 'accepted')).toHaveLength(5)
    testServer.clock.set(testServer.clock.now() + 4 * MINUTE)

    expect((await askSecond('127.0.0.1')).json().error.message).toContain(
        'Try again in 11 min',
    )
    expect((await askSecond('127.0.0.2')).statusCode).toBe(200)
    testServer.clock.set(testServer.clock.now() + 11 * MINUTE)
    expect((await askSecond('127.0.0.1')).statusCode).toBe(200)
    await second.app.close()
})

test('an address gets thirty codes an hour, from however many networks', async ({
    testServer,
}) => {
    const replies = await Promise.all(
        Array.from({ length: 32 }, (_, index) =>
            testServer.server.app.inject({
                method: 'POST',
                url: signInApi.requestCode.path,
                body: { email: EMAIL },
                remoteAddress: `127.0.1.${index}`,
            }),
        ),
    )

    expect(replies.filter(({ statusCode }) => statusCode === 429)).toHaveLength(
        2,
    )
    expect(testServer.mailbox.mails).toHaveLength(30)
})

test('a hundred guards behind one address sign in at shift change, each with one typo', async ({
    testServer,
}) => {
    const outcomes = await getOutcomes(
        Array.from({ length: 100 }, async (_, index) => {
            const email = `guard${index}@elsewhere.example`
            const code = await getCode(testServer, email)
            await verifyCode(testServer, otherThan(code), email).catch(
                () => undefined,
            )
            return verifyCode(testServer, code, email)
        }),
    )

    expect(new Set(outcomes)).toEqual(new Set(['accepted']))
})

test('codes and counts are cleared away once they have run out', async ({
    testServer,
}) => {
    const rowsLeft = async () =>
        (
            await testServer.db
                .selectFrom('sign_in_codes')
                .select('email')
                .execute()
        ).length +
        (await testServer.db.selectFrom('rate_counts').select('key').execute())
            .length
    await getCode(testServer)

    await testServer.advance(MINUTE)
    expect(await rowsLeft()).toBe(4)
    await testServer.advance(HOUR)
    expect(await rowsLeft()).toBe(0)
})
