import { randomUUID } from 'node:crypto'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { buildPath } from '@wardline/domain/api/endpoint'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { reportsApi } from '@wardline/domain/reports/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { expandRepeats } from '@wardline/domain/rounds/repeats'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { welfareApi } from '@wardline/domain/welfare/api'
import { sql } from 'kysely'
import pg from 'pg'
import { expect } from 'vitest'
import { HARBOUR_DEPOT, planDepot } from '../../dev/server/fixtures/depot.ts'
import { createFirm } from '../../dev/server/fixtures/firm.ts'
import {
    fixAt,
    skipVisit,
    startRound,
    verifyVisit,
    walkTo,
} from '../../dev/server/fixtures/roundSteps.ts'
import { createLargestPlans } from '../../testing/largestPlans.ts'
import {
    acknowledge,
    getAlertDetails,
    press,
    resolve,
} from './test/emergencies.ts'
import { answerRequest, askToHelp, sharePosition } from './test/help.ts'
import { sendInEmergency } from './test/messages.ts'
import { NIGHT, test } from './test/scenario.ts'

const REPORT = { query: { from: '2027-01-01T00:00', to: '2027-12-31T00:00' } }

/** A connection outside the server's pools, like that of a second process which has frozen in a transaction. */
async function freezeAfter({ databaseUrl }, statements: string) {
    const client = await new pg.Client(databaseUrl).connect()
    await client.query(`begin; ${statements}`)
    return {
        countBlocked: async () => {
            const { rows } = await client.query(
                'select distinct pid from pg_locks where not granted and pid in (select pid from pg_locks where database = (select oid from pg_database where datname = current_database()))',
            )
            return rows.length
        },
        thaw: () => client.query('rollback'),
        [Symbol.asyncDispose]: () => client.end(),
    }
}

test('an emergency is carried through while every ordinary connection is taken', async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const { pool } = testServer.server.app.context.database
    using taken = new DisposableStack()
    for (let left = pool.options.max; left > 0; left--)
        taken.adopt(await pool.connect(), (client) => client.release())

    const check = await operator.call(welfareApi.ask, {
        body: { clientId: randomUUID(), patrollerId: luis.id },
    })
    const answered = await luis.call(welfareApi.answer, {
        params: { checkId: check.id },
        body: luis.newWrite(),
    })
    const alert = await press(guard)
    await guard.call(sosApi.locate, {
        params: { pressId: alert.id },
        body: { fix: fixAt(HARBOUR_DEPOT, NIGHT) },
    })
    await acknowledge(operator, alert)
    await sendInEmergency(guard, alert.id, 'I am hurt')
    const request = await askToHelp(operator, alert, luis)
    await answerRequest(luis, request, 'on_the_way')
    await sharePosition(luis, request, HARBOUR_DEPOT)
    await resolve(operator, alert)

    expect(answered.outcome).toBe('ok')
    expect((await getAlertDetails(firm, alert)).alert.status).toBe('resolved')
})

test("two firms' presses that wait on locked emergencies leave room for a third firm's emergency", async ({
    testServer,
    firm,
}) => {
    const firms = [firm, await createFirm(testServer, 'Eastgate Guarding')]
    const other = await createFirm(testServer, 'Southgate Guarding')
    const [alert] = await Promise.all(firms.map(({ guard }) => press(guard)))
    await using frozen = await freezeAfter(
        testServer,
        'select from alerts for update',
    )
    const held = Promise.allSettled(
        firms.flatMap(({ guard }) =>
            Array.from({ length: 6 }, () => press(guard)),
        ),
    )
    await expect.poll(frozen.countBlocked).toBe(4)

    await acknowledge(other.operator, await press(other.guard))

    expect(await frozen.countBlocked()).toBe(4)
    await frozen.thaw()
    await held
    expect((await getAlertDetails(firm, alert)).alert.presses).toBe(7)
})

test("a locked round does not keep another firm's late track from being measured, and is measured once it is free", async ({
    testServer,
    firm,
}) => {
    const other = await createFirm(testServer, 'Southgate Guarding')
    const walks = []
    for (const owner of [firm, other]) {
        const { round } = await planDepot(owner)
        await startRound(owner.guard, round)
        walks.push({ ...owner, params: { roundId: round.id } })
    }
    await testServer.advance(2 * HOUR)
    const points = [0, 1, 2].map((minute) =>
        fixAt(
            offsetPoint(HARBOUR_DEPOT, minute * 60, 0),
            NIGHT + minute * MINUTE,
        ),
    )
    for (const { guard, params } of walks)
        await guard.call(trackingApi.record, {
            params,
            body: { clientId: randomUUID(), points },
        })
    async function sweepAndMeasure() {
        await testServer.advance(MINUTE)
        return Promise.all(
            walks.map(async ({ operator, params }) =>
                Math.round(
                    (await operator.call(roundsApi.read, { params })).distanceM,
                ),
            ),
        )
    }
    await using frozen = await freezeAfter(
        testServer,
        `select from rounds where id = '${walks[0].params.roundId}' for no key update`,
    )

    expect(await sweepAndMeasure()).toEqual([0, 120])
    await frozen.thaw()
    expect(await sweepAndMeasure()).toEqual([120, 120])
})

test("a locked round holds up neither another firm's tracks nor its steps, and its own track is stored once it is free", async ({
    testServer,
    firm,
}) => {
    const other = await createFirm(testServer, 'Southgate Guarding')
    const { round } = await planDepot(firm)
    const { round: otherRound } = await planDepot(other)
    await startRound(firm.guard, round)
    await startRound(other.guard, otherRound)
    await using frozen = await freezeAfter(
        testServer,
        `select from rounds join live_positions on round_id = id where id = '${round.id}' for no key update`,
    )
    const track = {
        params: { roundId: round.id },
        body: { clientId: randomUUID(), points: [fixAt(HARBOUR_DEPOT, NIGHT)] },
    }
    const held = Promise.allSettled([
        firm.guard.call(trackingApi.record, track),
        ...Array.from({ length: 12 }, () => skipVisit(firm.guard, round, 1)),
    ])
    await expect.poll(frozen.countBlocked).toBeGreaterThanOrEqual(6)

    await walkTo(other.guard, otherRound, 1)
    await verifyVisit(other.guard, otherRound, 1)
    await frozen.thaw()
    await held
    await firm.guard.call(trackingApi.record, track)

    const points = await testServer.db
        .selectFrom('track_points')
        .select('round_id')
        .execute()
    expect(points).toEqual([
        { round_id: otherRound.id },
        { round_id: round.id },
    ])
    expect((await firm.operator.call(roundsApi.board)).positions).toMatchObject(
        [{ lat: HARBOUR_DEPOT.lat }],
    )
})

test("a missed round is reported ahead of most of another firm's 60, though they were due first", async ({
    testServer,
    firm,
}) => {
    const other = await createFirm(testServer, 'Southgate Guarding')
    const { round } = await planDepot(firm)
    await planDepot(other, { startAt: NIGHT + MINUTE })
    await sql`
        insert into rounds (org_id, site_id, plan_id, itinerary_id, scheduled_start, window_end, assignee_ids, time_zone)
        select org_id, site_id, plan_id, itinerary_id, scheduled_start - copy * interval '1 minute', window_end, assignee_ids, time_zone
        from rounds, generate_series(1, 59) copy where id = ${round.id}
    `.execute(testServer.db)

    await testServer.advance(HOUR + MINUTE)

    const raised = await testServer.db
        .selectFrom('alerts')
        .select('org_id')
        .orderBy('seq')
        .execute()
    expect(raised).toHaveLength(61)
    expect(
        raised.findIndex(({ org_id }) => org_id === other.organisation.id),
    ).toBe(10)
})

test('a firm runs two reports at a time, is refused past 50 more, and those whose callers have gone are stopped', async ({
    testServer,
    firm,
}) => {
    await using frozen = await freezeAfter(
        testServer,
        'lock table sites, rounds',
    )
    const leaving = new AbortController()
    const replies = Array.from({ length: 53 }, () =>
        fetch(testServer.url + buildPath(reportsApi.summary, REPORT), {
            headers: { authorization: `Bearer ${firm.operator.token}` },
            signal: leaving.signal,
        }),
    )

    expect((await Promise.any(replies)).status).toBe(429)
    await expect.poll(frozen.countBlocked).toBe(2)
    leaving.abort()
    await expect.poll(frozen.countBlocked).toBe(0)

    await frozen.thaw()
    await expect
        .poll(() => firm.operator.call(reportsApi.summary, REPORT))
        .toMatchObject({ rounds: { completed: 0 } })
})

test('with each itinerary sent once, the largest list of rounds is under 1 MB and says the same', async ({
    testServer,
    firm,
}) => {
    const [guard] = await createLargestPlans(firm)
    const once = () =>
        guard.call(roundsApi.today, { query: { itineraries: 'once' } })
    const first = (await once()).rounds.find(
        ({ scheduledStart }) => scheduledStart === NIGHT,
    )
    await startRound(guard, first)
    await verifyVisit(guard, first, 1)
    await testServer.advance(HOUR)

    const reply = await once()
    const { rounds } = await guard.call(roundsApi.today)

    expect(JSON.stringify(reply).length).toBeLessThan(1_000_000)
    expect(rounds.length).toBeGreaterThan(450)
    expect(expandRepeats(reply.rounds).map(({ id }) => id)).toEqual(
        rounds.map(({ id }) => id),
    )
    for (const round of expandRepeats(reply.rounds)
        .filter(({ name }) => name === first.name)
        .slice(0, 4)) {
        expect(round).toEqual(
            await guard.call(roundsApi.read, { params: { roundId: round.id } }),
        )
        expect(rounds.find(({ id }) => id === round.id)).toEqual(round)
    }
})
