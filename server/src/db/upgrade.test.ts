import { passkeysApi } from '@wardline/domain/accounts/passkeysApi'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { messagesApi } from '@wardline/domain/messages/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { DAY, MINUTE } from '@wardline/domain/time/units'
import { sql } from 'kysely'
import { expect, onTestFinished } from 'vitest'
import { createCaller } from '../../../dev/server/fixtures/caller.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    fixAt,
    submitRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { connectDatabase } from './database.ts'
import { acknowledge, press, resolve } from '../test/emergencies.ts'
import credentials from '../test/release1.0/credentials.json' with { type: 'json' }
import {
    readRecorded,
    restoreDump,
    send,
    getRecordedActor,
    test,
} from '../test/release1.0/scenario.ts'
import { createSoftAuthenticator } from '../test/softAuthenticator.ts'
import { migrate } from './migrate.ts'

/** A reply may gain fields. Every other way in which it may differ from 1.0.0's is listed here. */
function allowingChanges(field, value) {
    // A migration that fills in a new column makes a new version of the row.
    if (field === 'version') return expect.toSatisfy((now) => now >= value)
    return value
}

async function expectRecordedReplies(testServer) {
    for (const reply of readRecorded('replies', allowingChanges))
        expect
            .soft(
                await send(testServer, reply.as, reply.path),
                `${reply.path} as ${reply.as}`,
            )
            .toMatchObject(reply)
}

test('every record, photo and report reads as it did in 1.0.0', async ({
    testServer,
}) => {
    await expectRecordedReplies(testServer)
})

test('the append-only tables keep every value, also those that no reply shows', async () => {
    const scratch = await restoreDump()
    const { db, close } = connectDatabase(scratch.url)
    onTestFinished(() => close().then(scratch.drop))
    const { rows: tables } =
        await sql`select tgrelid::regclass as name from pg_trigger where tgname = 'unchanging'`.execute(
            db,
        )
    const readTables = () =>
        Promise.all(
            tables.map(({ name }) => db.selectFrom(name).selectAll().execute()),
        )
    const before = await readTables()

    await migrate(db)

    expect(tables).toHaveLength(11)
    expect(await readTables()).toEqual(
        before.map((rows) =>
            expect.arrayContaining(
                rows.map((row) => expect.objectContaining(row)),
            ),
        ),
    )
})

test('a write that 1.0.0 stored, and that a phone sends again, is not stored twice', async ({
    testServer,
}) => {
    for (const { as, path, body } of readRecorded('writes'))
        expect(await send(testServer, as, path, body)).toMatchObject({
            path,
            status: 200,
        })

    await expectRecordedReplies(testServer)
})

test('stored plans go on making exactly their rounds, over midnight and a clock change', async ({
    testServer,
}) => {
    for (let day = 0; day < 15; day++) await testServer.advance(DAY)

    // Rounds that start together are listed by id, and new ids are random.
    const inOrder = ({ items }) =>
        items.toSorted((a, b) => a.name.localeCompare(b.name))
    for (const { as, path, body } of readRecorded('laterRounds'))
        expect(inOrder((await send(testServer, as, path)).body)).toMatchObject(
            inOrder(body),
        )
})

test('a passkey, a challenge and a sign-in code from before the upgrade are accepted', async ({
    testServer,
}) => {
    const { passkey, passkeyChallenge, signInCode } = credentials
    const call = createCaller(testServer.url)

    const byPasskey = await call(passkeysApi.signIn, {
        body: createSoftAuthenticator(testServer.url, passkey).getAssertion(
            passkeyChallenge,
        ),
    })
    const byCode = await call(signInApi.verifyCode, { body: signInCode })

    expect(byPasskey.account.membership.user.displayName).toBe('Helen Marsh')
    expect(byCode.account.membership.user.displayName).toBe('Tomas Reid')
})

test('mail that was waiting is sent', async ({ testServer }) => {
    await testServer.advance(MINUTE)

    const subjectFor = async (name) =>
        (await testServer.mailbox.take(`${name}@northgate.example`)).subject
    expect(await subjectFor('nadia')).toMatch(/^Join Northgate Security/)
    expect(await subjectFor('helen')).toMatch(/^EMERGENCY: Amara Osei/)
    expect(await subjectFor('tomas')).toMatch(/^EMERGENCY: Amara Osei/)
    expect(await subjectFor('priya')).toMatch(/^EMERGENCIA: Amara Osei/)
})

test('the unanswered emergency rings again, takes another press and is carried to its end', async ({
    testServer,
}) => {
    const amara = await getRecordedActor(testServer, 'amara')
    const tomas = await getRecordedActor(testServer, 'tomas')
    const [{ id }] = (await amara.call(alertsApi.current)).alerts
    const desk = await openLive(testServer.url, tomas.token)
    expect(desk.alerts.get(id)).toMatchObject({ status: 'open', presses: 3 })
    expect((await amara.call(alertsApi.current)).records).toMatchObject([
        { id, messages: [{ body: 'Hiding behind the bins.' }] },
    ])

    await testServer.advance(MINUTE)
    await expect
        .poll(() => desk.alerts.get(id).notifiedAt)
        .toBe(testServer.clock.now())

    const pressed = await press(amara)
    expect(pressed).toMatchObject({ id, presses: 4 })
    expect((await acknowledge(tomas, pressed)).status).toBe('acknowledged')
    expect((await resolve(tomas, pressed)).status).toBe('resolved')
    expect((await press(amara)).id).not.toBe(id)
})

test('a phone still reaches its emergency by the id of a press from before the upgrade', async ({
    testServer,
}) => {
    const ben = await getRecordedActor(testServer, 'ben')
    const tomas = await getRecordedActor(testServer, 'tomas')
    const pressId = readRecorded('writes').findLast(
        ({ as, path }) => as === 'ben' && path === '/api/sos',
    ).body.clientId
    const [{ id, position, threadId }] = (await ben.call(alertsApi.current))
        .alerts
    const moved = offsetPoint(position, 10, 90)

    const located = await ben.call(sosApi.locate, {
        params: { pressId },
        body: { fix: fixAt(moved, testServer.clock.now()) },
    })
    await ben.call(messagesApi.send, {
        params: { threadId: pressId },
        body: { ...ben.newWrite(), body: 'I can hear it.', photoId: null },
    })

    expect(located).toMatchObject({ id, position: moved })
    const { messages } = await tomas.call(messagesApi.read, {
        params: { threadId },
        query: {},
    })
    expect(messages.items.map(({ body }) => body)).toEqual([
        'I can hear it.',
        'An ambulance is on its way.',
        'I cannot stand on it.',
    ])
})

test('the round that was under way can be finished', async ({ testServer }) => {
    const amara = await getRecordedActor(testServer, 'amara')
    const { rounds } = await amara.call(roundsApi.today)
    const round = rounds.find(({ status }) => status === 'in_progress')

    await verifyVisit(amara, round, 2)
    await verifyVisit(amara, round, 3)

    expect(await submitRound(amara, round)).toMatchObject({
        status: 'completed',
        progress: ['verified', 'verified', 'verified'],
    })
})
