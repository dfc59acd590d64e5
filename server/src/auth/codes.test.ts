import { signInApi } from '@wardline/domain/accounts/signInApi'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { callerOf } from '../../../dev/server/caller.ts'
import { mailedCode } from '../../../dev/server/mailedCode.ts'
import type { Stage } from '../../../dev/server/stage.ts'
import { buildServer } from '../buildServer.ts'
import { test } from '../test/scenario.ts'

const EMAIL = 'sam@elsewhere.example'

function ask(stage: Stage, email = EMAIL) {
    return callerOf(stage.url)(signInApi.requestCode, { body: { email } })
}

async function codeFor(stage: Stage, email = EMAIL) {
    await ask(stage, email)
    return mailedCode(stage.mailbox, email)
}

function enter(stage: Stage, code: string, email = EMAIL) {
    return callerOf(stage.url)(signInApi.verifyCode, { body: { email, code } })
}

function otherThan(code: string) {
    return `${(Number(code[0]) + 1) % 10}${code.slice(1)}`
}

async function outcomesOf(attempts: Promise<unknown>[]) {
    const settled = await Promise.allSettled(attempts)
    return settled.map((result) =>
        result.status === 'fulfilled' ? 'accepted' : result.reason.code,
    )
}

test('a guard signs in with the mailed code, however the address and code are typed', async ({
    stage,
    firm,
}) => {
    const { email, id } = firm.guard
    await ask(stage, `  ${email.toUpperCase()} `)
    const code = await mailedCode(stage.mailbox, email)

    const { token, account } = await enter(
        stage,
        ` ${code.replace(' ', ' – ')}\n`,
        ` ${email}`,
    )

    expect(account.membership?.user.id).toBe(id)
    expect(await callerOf(stage.url, token)(signInApi.me)).toEqual(account)
})

test('a stranger gets the same answer and mail as a customer, and then an account with no organisation', async ({
    stage,
    firm,
}) => {
    expect(await ask(stage)).toEqual(await ask(stage, firm.guard.email))
    const [toStranger, toGuard] = stage.mailbox.mails.map(
        ({ subject, text }) => subject + text.replace(/\d/g, '0'),
    )
    expect(toStranger).toBe(toGuard)

    const { account } = await enter(
        stage,
        await mailedCode(stage.mailbox, EMAIL),
    )

    expect(account).toEqual({ email: EMAIL, membership: null })
})

test('the code comes in the language of the screen that asked for it', async ({
    stage,
}) => {
    await callerOf(stage.url, undefined, { 'accept-language': 'es' })(
        signInApi.requestCode,
        { body: { email: EMAIL } },
    )

    expect((await stage.mailbox.take(EMAIL)).subject).toBe(
        'Tu código de acceso a Wardline',
    )
})

test('a code works once, even when it is sent several times at once', async ({
    stage,
}) => {
    const code = await codeFor(stage)

    const outcomes = await outcomesOf([1, 2, 3].map(() => enter(stage, code)))

    expect(outcomes.toSorted()).toEqual(['accepted', 'codeSpent', 'codeSpent'])
})

test('a code works for ten minutes', async ({ stage }) => {
    const prompt = await codeFor(stage, 'prompt@elsewhere.example')
    const late = await codeFor(stage)

    stage.clock.set(stage.clock.now() + 10 * MINUTE - 1)
    await expect(
        enter(stage, prompt, 'prompt@elsewhere.example'),
    ).resolves.toHaveProperty('token')
    stage.clock.set(stage.clock.now() + 1)
    await expect(enter(stage, late)).rejects.toMatchObject({
        fields: { code: 'This code no longer works. Ask for a new one.' },
    })
})

test('the fifth try can still succeed, and a code of the wrong length costs none', async ({
    stage,
}) => {
    const code = await codeFor(stage)
    for (const left of [4, 3, 2, 1])
        await expect(enter(stage, otherThan(code))).rejects.toThrow(
            `Tries left: ${left}.`,
        )
    await expect(enter(stage, code.slice(1))).rejects.toMatchObject({
        fields: { code: 'Enter the 8 digits from the e-mail.' },
    })

    await expect(enter(stage, code)).resolves.toHaveProperty('token')
})

test('thirty guesses at once get five tries between them, and then the right code is spent', async ({
    stage,
}) => {
    const code = await codeFor(stage)

    const outcomes = await outcomesOf(
        Array.from({ length: 30 }, () => enter(stage, otherThan(code))),
    )

    expect(outcomes.filter((outcome) => outcome === 'wrongCode')).toHaveLength(
        4,
    )
    expect(
        await stage.db.selectFrom('sign_in_codes').select('tries').execute(),
    ).toEqual([{ tries: 5 }])
    await expect(enter(stage, code)).rejects.toMatchObject({
        code: 'codeSpent',
    })
})

test('a new code replaces the one before, and opens only its own address', async ({
    stage,
    firm,
}) => {
    const first = await codeFor(stage)
    const second = await codeFor(stage)
    await codeFor(stage, firm.admin.email)

    await expect(enter(stage, first)).rejects.toMatchObject({
        code: 'wrongCode',
    })
    await expect(enter(stage, second, firm.admin.email)).rejects.toMatchObject({
        code: 'wrongCode',
    })
    await expect(enter(stage, second)).resolves.toHaveProperty('token')
})

test('neither a code nor a token can be read from the database', async ({
    stage,
}) => {
    const contents = async (table: 'sign_in_codes' | 'tokens') =>
        (await stage.db.selectFrom(table).selectAll().execute())
            .flatMap(Object.values)
            .join('|')
    const code = await codeFor(stage)
    const codes = await contents('sign_in_codes')
    const { token } = await enter(stage, code)

    expect(codes).toContain(EMAIL)
    expect(codes).not.toMatch(new RegExp(code.replace(' ', ' ?')))
    expect(await contents('tokens')).not.toContain(token)
    expect(
        await stage.db.selectFrom('mail_queue').selectAll().execute(),
    ).toEqual([])
})

test('with the mail server down, asking says so and costs neither the earlier code nor the allowance', async ({
    stage,
}) => {
    const earlier = await codeFor(stage)
    stage.mailbox.setDown(true)
    for (let attempt = 0; attempt < 6; attempt += 1)
        await expect(ask(stage)).rejects.toMatchObject({
            status: 503,
            code: 'mailUndelivered',
        })
    stage.mailbox.setDown(false)

    await expect(enter(stage, earlier)).resolves.toHaveProperty('token')
    await expect(ask(stage)).resolves.toEqual({ ok: true })
})

test('the limit on codes holds across servers, and spares the same address on another network', async ({
    stage,
}) => {
    const second = await buildServer({
        ...stage.server.app.context,
        logger: false,
    })
    const askSecond = (remoteAddress: string) =>
        second.app.inject({
            method: 'POST',
            url: signInApi.requestCode.path,
            body: { email: EMAIL },
            remoteAddress,
        })
    const outcomes = await outcomesOf(
        Array.from({ length: 7 }, () => ask(stage)),
    )
    expect(outcomes.filter((outcome) => outcome === 'accepted')).toHaveLength(5)
    stage.clock.set(stage.clock.now() + 4 * MINUTE)

    expect((await askSecond('127.0.0.1')).json().error.message).toContain(
        'Try again in 11 min',
    )
    expect((await askSecond('127.0.0.2')).statusCode).toBe(200)
    stage.clock.set(stage.clock.now() + 11 * MINUTE)
    expect((await askSecond('127.0.0.1')).statusCode).toBe(200)
    await second.app.close()
})

test('an address gets thirty codes an hour, from however many networks', async ({
    stage,
}) => {
    const replies = await Promise.all(
        Array.from({ length: 32 }, (_, index) =>
            stage.server.app.inject({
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
    expect(stage.mailbox.mails).toHaveLength(30)
})

test('a hundred guards behind one address sign in at shift change, each with a slip of the thumb', async ({
    stage,
}) => {
    const outcomes = await outcomesOf(
        Array.from({ length: 100 }, async (_, index) => {
            const email = `guard${index}@elsewhere.example`
            const code = await codeFor(stage, email)
            await enter(stage, otherThan(code), email).catch(() => undefined)
            return enter(stage, code, email)
        }),
    )

    expect(new Set(outcomes)).toEqual(new Set(['accepted']))
})

test('codes and counts are cleared away once they have run out', async ({
    stage,
}) => {
    const rowsLeft = async () =>
        (await stage.db.selectFrom('sign_in_codes').select('email').execute())
            .length +
        (await stage.db.selectFrom('rate_counts').select('key').execute())
            .length
    await codeFor(stage)

    await stage.advance(MINUTE)
    expect(await rowsLeft()).toBe(4)
    await stage.advance(HOUR)
    expect(await rowsLeft()).toBe(0)
})
