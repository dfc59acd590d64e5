import { randomUUID } from 'node:crypto'
import { usersApi } from '@wardline/domain/accounts/usersApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { PHONE_TIME_HEADER } from '@wardline/domain/api/endpoint'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { DAY, HOUR, MINUTE } from '@wardline/domain/time/units'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { createCaller } from '../../../dev/server/fixtures/caller.ts'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { createFirm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    fixAt,
    getCheckpoint,
} from '../../../dev/server/fixtures/roundSteps.ts'
import {
    acknowledge,
    getTimelineKinds,
    getAlertDetails,
    getInbox,
    press,
    resolve,
} from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { toPatrollerAlert } from './mappers.ts'

test('a guard with no rounds and no fix rings every desk', async ({
    testServer,
    firm,
}) => {
    const desks = await Promise.all(
        [firm.operator, firm.admin].map(({ token }) =>
            openLive(testServer.url, token),
        ),
    )
    const clientId = randomUUID()

    const alert = await firm.guard.call(sosApi.press, { body: { clientId } })

    expect(alert).toMatchObject({
        id: clientId,
        threadId: clientId,
        status: 'open',
        patroller: { name: 'Amara Osei' },
        position: null,
        site: null,
        noDesk: false,
    })
    for (const desk of desks)
        expect((await desk.next('alert.created')).alert).toEqual(alert)
})

test('an SOS names its site and place before the Start has synced', async ({
    firm,
}) => {
    const { round } = await planDepot(firm)
    const fix = fixAt(offsetPoint(getCheckpoint(round, 3), 60, 45), NIGHT)

    expect(await press(firm.guard, { roundId: round.id, fix })).toMatchObject({
        round: { name: 'Night perimeter' },
        site: { name: 'Harbour Depot' },
        threadId: round.id,
        place: {
            checkpointName: 'Loading dock',
            distanceM: 60,
            direction: 'northEast',
        },
    })
})

test('a reply lost three times leaves one alert and one press', async ({
    firm,
}) => {
    const write = firm.guard.newWrite()
    const replies = await Promise.all(
        [1, 2, 3].map(() => press(firm.guard, write)),
    )
    const last = await press(firm.guard, write)

    expect(replies).toEqual([last, last, last])
    expect(await getInbox(firm)).toMatchObject([{ presses: 1, version: 1 }])
    expect(await getTimelineKinds(firm, last)).toEqual(['raised', 'received'])
})

test('bad optional fields are dropped, and a huge note is cut', async ({
    firm,
}) => {
    const alert = await press(firm.guard, {
        capture: 'yesterday',
        roundId: 'none',
        fix: { lat: 999 },
        note: `\0${'😱'.repeat(50_000)}`,
    })

    expect(alert).toMatchObject({
        raisedAt: NIGHT,
        round: null,
        position: null,
        note: '😱'.repeat(99),
    })
})

test("a round that is unknown, a colleague's or a stranger's is dropped", async ({
    testServer,
    firm,
}) => {
    const colleagues = await planDepot(firm)
    const strangers = await planDepot(
        await createFirm(testServer, 'Rival Guarding'),
    )

    for (const roundId of [
        randomUUID(),
        colleagues.round.id,
        strangers.round.id,
    ]) {
        const guard = await firm.addUser('patroller', roundId)
        expect(await press(guard, { roundId })).toMatchObject({
            status: 'open',
            round: null,
            site: null,
        })
    }
})

test('presses at the same moment, each sent twice, join one emergency', async ({
    testServer,
    firm,
}) => {
    const writes = Array.from({ length: 20 }, () => firm.guard.newWrite())

    const replies = await Promise.all(
        writes.flatMap((write) => [
            press(firm.guard, write),
            press(firm.guard, write),
        ]),
    )

    expect(new Set(replies.map(({ id }) => id)).size).toBe(1)
    expect(await getInbox(firm)).toMatchObject([{ presses: 20 }])
    const stored = await testServer.db
        .selectFrom('sos_presses')
        .select('id')
        .execute()
    expect(new Set(stored.map(({ id }) => id))).toEqual(
        new Set(writes.map(({ clientId }) => clientId)),
    )
})

test('a press while the resolve note is typed refuses Resolve, and rings', async ({
    testServer,
    firm,
}) => {
    const seen = await acknowledge(
        firm.operator,
        await press(firm.guard, { note: 'Two men' }),
    )
    const desk = await openLive(testServer.url, firm.operator.token)
    await testServer.advance(MINUTE)

    const again = await press(firm.guard)

    await expect(resolve(firm.operator, seen)).rejects.toMatchObject({
        status: 409,
        code: 'pressedAgain',
    })
    expect(
        (await desk.next('alert.updated', ({ alert }) => alert.presses === 2))
            .alert,
    ).toMatchObject({
        id: seen.id,
        status: 'open',
        acknowledged: null,
        note: null,
        waitingSince: NIGHT + MINUTE,
    })
    expect(await resolve(firm.admin, again)).toMatchObject({
        status: 'resolved',
    })
    expect(
        await testServer.db
            .selectFrom('alerts')
            .select('first_acknowledged_at')
            .execute(),
    ).toEqual([{ first_acknowledged_at: new Date(NIGHT) }])
})

test('a press that races Resolve always leaves an emergency ringing', async ({
    firm,
}) => {
    let alert = await press(firm.guard)
    for (let race = 0; race < 30; race++) {
        const resolving = resolve(firm.operator, alert).catch(() => null)
        // Resolve has more to do, so every other race gives it a start.
        if (race % 2) await firm.operator.call(alertsApi.counts)
        alert = await press(firm.guard)
        await resolving
        expect(
            (await firm.operator.call(alertsApi.current)).alerts,
        ).toMatchObject([{ id: alert.id, status: 'open' }])
    }
})

test('replaying the presses of a resolved emergency reopens nothing', async ({
    firm,
}) => {
    const writes = [firm.guard.newWrite(), firm.guard.newWrite()]
    await press(firm.guard, writes[0])
    const resolved = await resolve(
        firm.operator,
        await press(firm.guard, writes[1]),
    )

    for (const write of writes)
        expect(await press(firm.guard, write)).toEqual(
            toPatrollerAlert(resolved),
        )
    const next = await press(firm.guard)
    for (const write of writes)
        expect(await press(firm.guard, write)).toEqual(
            toPatrollerAlert(resolved),
        )

    expect(await getInbox(firm)).toEqual([next, resolved])
})

test('an SOS that is 40 minutes late, from a phone an hour fast, shows both times', async ({
    testServer,
    firm,
}) => {
    const call = createCaller(testServer.url, firm.guard.token, {
        [PHONE_TIME_HEADER]: String(NIGHT + HOUR),
    })

    const alert = await call(sosApi.press, {
        body: firm.guard.newWrite(NIGHT + 20 * MINUTE),
    })

    expect(alert).toMatchObject({
        status: 'open',
        raisedAt: NIGHT - 40 * MINUTE,
        receivedAt: NIGHT,
    })
    expect((await getAlertDetails(firm, alert)).timeline).toMatchObject([
        { kind: 'raised', at: NIGHT - 40 * MINUTE, by: { name: 'Amara Osei' } },
        { kind: 'received', at: NIGHT },
    ])
})

test('"sent by mistake" resolves nothing, and lasts until the next press', async ({
    firm,
}) => {
    const alert = await press(firm.guard)
    const reportMistake = () =>
        firm.guard.call(sosApi.mistake, {
            params: { pressId: alert.id },
            body: firm.guard.newWrite(),
        })

    await reportMistake()
    expect(await reportMistake()).toMatchObject({
        status: 'open',
        sentByMistake: true,
        version: 2,
    })
    expect(await press(firm.guard)).toMatchObject({ sentByMistake: false })
    expect(await reportMistake()).toMatchObject({ sentByMistake: false })
})

test("one guard cannot read or take back another's press", async ({ firm }) => {
    const { id } = await press(firm.guard)
    const other = await firm.addUser('patroller', 'Ben Okafor')
    const params = { pressId: id }

    await expect(
        other.call(sosApi.mistake, { params, body: other.newWrite() }),
    ).rejects.toMatchObject({ status: 404 })
    await expect(
        other.call(sosApi.locate, {
            params,
            body: { fix: fixAt({ lat: 1, lng: 1 }, NIGHT) },
        }),
    ).rejects.toMatchObject({ status: 404 })
    expect(await getInbox(firm)).toMatchObject([{ version: 1 }])
})

test('only a signed-in patroller can press', async ({ testServer, firm }) => {
    const gone = await firm.addUser('patroller', 'Ben Okafor')
    await firm.admin.call(usersApi.deactivate, {
        params: { userId: gone.id },
        body: {},
    })
    const nobody = { ...gone, call: createCaller(testServer.url) }

    await expect(press(gone)).rejects.toMatchObject({ status: 401 })
    await expect(press(nobody, { clientId: 7 })).rejects.toMatchObject({
        status: 401,
    })
    await expect(press(firm.operator)).rejects.toMatchObject({ status: 403 })
    await expect(press(firm.guard, { clientId: 7 })).rejects.toMatchObject({
        status: 400,
        code: 'invalidFields',
    })
    testServer.clock.set(NIGHT + 31 * DAY)
    await expect(press(firm.guard)).rejects.toMatchObject({ status: 401 })
    expect(
        await testServer.db.selectFrom('alerts').select('id').execute(),
    ).toEqual([])
})

test('an SOS waits neither for the main pool nor for a lock on its round, site or sender', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const desk = await openLive(testServer.url, firm.operator.token)
    const { pool } = testServer.server.app.context.database
    const backlog = await Promise.all(
        Array.from({ length: pool.options.max }, () =>
            testServer.db.startTransaction().execute(),
        ),
    )
    try {
        await sql`select from rounds, sites, users, organisations, tokens for update`.execute(
            backlog[0]!,
        )

        await press(firm.guard, { roundId: round.id })
        await press(firm.guard)

        expect((await desk.next('alert.updated')).alert).toMatchObject({
            presses: 2,
            round: { id: round.id },
        })
    } finally {
        await Promise.all(backlog.map((open) => open.rollback().execute()))
    }
})

test('a note that nobody has acknowledged outlives a further press', async ({
    firm,
}) => {
    await press(firm.guard, { note: 'Two men' })

    expect(await press(firm.guard)).toMatchObject({
        presses: 2,
        note: 'Two men',
    })
})
