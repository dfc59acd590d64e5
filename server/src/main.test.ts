import { execFile } from 'node:child_process'
import { once } from 'node:events'
import { mkdtempDisposable, readFile, writeFile } from 'node:fs/promises'
import { Agent, request } from 'node:http'
import { createServer } from 'node:net'
import { tmpdir } from 'node:os'
import path from 'node:path'
import { promisify } from 'node:util'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { photosApi } from '@wardline/domain/photos/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { SMTPServer } from 'smtp-server'
import { expect, onTestFinished } from 'vitest'
import { createCaller } from '../../dev/server/fixtures/caller.ts'
import { planDepot } from '../../dev/server/fixtures/depot.ts'
import { takeSignInCode } from '../../testing/signInCode.ts'
import { findFreePort, LOOPBACK } from '../../dev/server/ports.ts'
import {
    createScratchDatabase,
    withAdminClient,
} from '../../dev/server/postgres.ts'
import { createCertificate } from '../../testing/certificate.ts'
import { runProductionEntry } from '../../testing/productionEntry.ts'
import { walkRound } from '../../dev/server/fixtures/roundSteps.ts'
import { test } from './test/scenario.ts'

const VIA_PROXY = { 'x-forwarded-proto': 'https' }

async function start(testServer, changes = {}) {
    const web = await mkdtempDisposable(path.join(tmpdir(), 'wardline-'))
    await writeFile(
        path.join(web.path, 'index.html'),
        '<title>Wardline</title>',
    )
    const port = await findFreePort()
    const run = await runProductionEntry({
        DATABASE_URL: testServer.databaseUrl,
        SMTP_URL: testServer.mailbox.url,
        PUBLIC_URL: 'https://wardline.example',
        TRUSTED_PROXIES: LOOPBACK,
        WEB_ROOT: web.path,
        PORT: String(port),
        ...changes,
    })
    onTestFinished(async () => {
        run.child.kill('SIGKILL')
        await web.remove()
    })
    return { ...run, url: `http://127.0.0.1:${port}` }
}

async function signIn({ url }, { mailbox }, email) {
    const call = createCaller(url, undefined, VIA_PROXY)
    await call(signInApi.requestCode, { body: { email } })
    const code = await takeSignInCode(mailbox, email)
    const { token } = await call(signInApi.verifyCode, {
        body: { email, code },
    })
    return { code, token, call: createCaller(url, token, VIA_PROXY) }
}

async function emptyDatabase() {
    const { url, drop } = await createScratchDatabase()
    onTestFinished(drop)
    return url
}

test('a wrong setting stops the start with one line that names it', async ({
    testServer,
}) => {
    const silent = createServer((socket) =>
        socket.on('error', () => undefined).resume(),
    ).listen(0, LOOPBACK)
    await once(silent, 'listening')
    onTestFinished(() => void silent.close())
    const readOnly = new URL(await emptyDatabase())
    await withAdminClient((client) =>
        client.query(
            `alter database ${readOnly.pathname.slice(1)} set default_transaction_read_only = on`,
        ),
    )
    const cases = [
        [
            {
                DATABASE_URL: `postgres://${LOOPBACK}:${silent.address().port}/none`,
            },
            /^PostgreSQL cannot be reached: .*timeout.*\n$/,
        ],
        [
            { DATABASE_URL: readOnly.href },
            /^The database could not be migrated: the role .*read-only.*\n$/,
        ],
        [
            { TRUSTED_PROXIES: '' },
            /^Wardline does not serve plain HTTP\. .*\n$/,
        ],
        [{ SMTP_URL: '', PORT: 'eighty' }, /^SMTP_URL must .* PORT must .*\n$/],
        [
            {
                DATABASE_URL: `postgres://${LOOPBACK}:${await findFreePort()}/none`,
            },
            /^PostgreSQL cannot be reached: .*\n$/,
        ],
    ] as const
    for (const [changes, line] of cases) {
        const run = await start(testServer, changes)

        expect(await run.ended).toBe(1)
        expect(run.output()).toMatch(line)
    }
})

test('two processes migrate one empty database together, and each answers only over TLS that its own proxy vouches for', async ({
    testServer,
}) => {
    const DATABASE_URL = await emptyDatabase()
    const [behindUs, behindAnother] = await Promise.all([
        start(testServer, { DATABASE_URL }),
        start(testServer, { DATABASE_URL, TRUSTED_PROXIES: '127.0.0.9' }),
    ])

    const page = await fetch(`${behindUs.url}/desk`, {
        headers: { ...VIA_PROXY, accept: 'text/html' },
    })
    expect(await page.text()).toContain('Wardline')
    expect(page.headers.get('strict-transport-security')).toContain('max-age=')
    expect(page.headers.get('content-security-policy')).toContain(
        "frame-ancestors 'none'",
    )
    await expect(
        createCaller(behindUs.url)(signInApi.me),
    ).rejects.toMatchObject({
        code: 'tlsNeeded',
    })
    await expect(
        createCaller(behindAnother.url, undefined, VIA_PROXY)(signInApi.me),
    ).rejects.toMatchObject({ code: 'tlsNeeded' })
    expect((await fetch(`${behindAnother.url}/ready`)).status).toBe(200)
})

test('it stops cleanly on SIGTERM, and its log holds no token, code or position', async ({
    testServer,
    firm,
}) => {
    const run = await start(testServer)
    const { code, token, call } = await signIn(
        run,
        testServer,
        firm.guard.email,
    )
    const place = { lat: 51.50742, lng: -0.02183, at: Date.now() }
    await call(sosApi.press, {
        body: {
            ...firm.guard.newWrite(Date.now()),
            fix: { ...place, accuracyM: 8 },
        },
    })
    await expect(
        call(photosApi.upload, {
            params: { photoId: crypto.randomUUID() },
            query: place,
            body: Uint8Array.of(1, 2, 3),
        }),
    ).rejects.toMatchObject({ status: expect.any(Number) })

    run.child.kill('SIGTERM')

    expect(await run.ended).toBe(0)
    expect(run.output()).toContain('/api/photos/:photoId')
    for (const secret of [token, code, '51.50742'])
        expect(run.output()).not.toContain(secret)
})

test('on SIGTERM it answers a request that is under way, and does not wait for its kept-alive connection', async ({
    testServer,
    firm,
}) => {
    const run = await start(testServer)
    const sending = request(run.url + signInApi.requestCode.path, {
        method: 'POST',
        agent: new Agent({ keepAlive: true }),
        headers: {
            ...VIA_PROXY,
            'content-type': 'application/json',
            expect: '100-continue',
        },
    })
    await once(sending, 'continue')

    run.child.kill('SIGTERM')
    await expect
        .poll(() => fetch(`${run.url}/health`).catch(() => null))
        .toBeNull()
    sending.end(JSON.stringify({ email: firm.guard.email }))

    const [reply] = await once(sending, 'response')
    expect(reply.resume().statusCode).toBe(200)
    expect(await run.ended).toBe(0)
})

test('mail goes through a server that requires STARTTLS and a password', async ({
    testServer,
    firm,
}) => {
    await using folder = await mkdtempDisposable(
        path.join(tmpdir(), 'wardline-'),
    )
    const { cert, key } = await createCertificate(folder.path)
    const login = {
        username: 'mail@northgate.example',
        password: `${crypto.randomUUID()}:/@#`,
    }
    const received = []
    const smtp = new SMTPServer({
        cert: await readFile(cert),
        key: await readFile(key),
        disableReverseLookup: true,
        onAuth: ({ username, password }, _session, callback) => {
            callback(null, { user: { username, password } })
        },
        onData: (stream, { secure, user }, callback) => {
            received.push({ secure, user })
            stream.resume().on('end', callback)
        },
    }).on('error', () => undefined)
    const listener = smtp.listen(0, LOOPBACK)
    await once(listener, 'listening')
    onTestFinished(() => void listener.close())
    const credentials = Object.values(login).map(encodeURIComponent).join(':')
    const { url } = await start(testServer, {
        SMTP_URL: `smtp://${credentials}@localhost:${listener.address().port}`,
        NODE_EXTRA_CA_CERTS: cert,
    })

    await createCaller(
        url,
        undefined,
        VIA_PROXY,
    )(signInApi.requestCode, { body: { email: firm.guard.email } })

    await expect.poll(() => received).toEqual([{ secure: true, user: login }])
})

test('a dump restored into a new database gives the same report and photos', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const { visits } = await walkRound(firm.guard, round)
    const evidenceAt = (call) =>
        Promise.all([
            call(reportsApi.summary, {
                query: { from: '2027-01-14T00:00', to: '2027-01-15T00:00' },
            }),
            call(reportsApi.record, { params: { roundId: round.id } }),
            ...['original', 'stamped'].map((copy) =>
                call(photosApi.read, {
                    params: { photoId: visits[2].attempt.photoId },
                    query: { copy },
                }),
            ),
        ])
    const before = await evidenceAt(firm.admin.call)
    const DATABASE_URL = await emptyDatabase()
    await using folder = await mkdtempDisposable(
        path.join(tmpdir(), 'wardline-'),
    )
    const dump = path.join(folder.path, 'wardline.dump')

    await promisify(execFile)('pg_dump', [
        '--format=custom',
        `--file=${dump}`,
        testServer.databaseUrl,
    ])
    await promisify(execFile)('pg_restore', [
        '--no-owner',
        '--exit-on-error',
        `--dbname=${DATABASE_URL}`,
        dump,
    ])

    const restored = await signIn(
        await start(testServer, { DATABASE_URL }),
        testServer,
        firm.admin.email,
    )
    expect(before[0].rounds.completed).toBe(1)
    expect(await evidenceAt(restored.call)).toEqual(before)
})
