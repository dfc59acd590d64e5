import { alertsApi } from '@wardline/domain/alerts/api'
import { sql } from 'kysely'
import pg from 'pg'
import { expect } from 'vitest'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import { withAdminClient } from '../../../dev/server/postgres.ts'
import { acknowledge, press } from '../test/emergencies.ts'
import {
    retryUntilSuccess,
    test as testOnPair,
    viaServer,
} from '../test/faults/scenario.ts'
import { test } from '../test/scenario.ts'

/** Alters the test's own database, then ends its connections whose name is like this, and waits until they have gone. */
function alterDatabase({ databaseUrl }, change: string, ending = 'wardline%') {
    const { database } = new pg.Client(databaseUrl)
    return withAdminClient(async (client) => {
        await client.query(`alter database ${database} ${change}`)
        const { rows } = await client.query(
            'select pid, pg_terminate_backend(pid) from pg_stat_activity where datname = $1 and application_name like $2',
            [database, ending],
        )
        await expect
            .poll(() =>
                client.query(
                    'select from pg_stat_activity where pid = any($1)',
                    [rows.map(({ pid }) => pid)],
                ),
            )
            .toMatchObject({ rowCount: 0 })
    })
}

async function readiness({ url }) {
    const reply = await fetch(`${url}/ready`)
    return [reply.status, (await reply.json()).error?.code].join(' ').trim()
}

/** Repeats the work in 30 loops, for as long as the scenario runs. */
async function whileBusy(
    work: () => Promise<unknown>,
    scenario: () => Promise<void>,
) {
    let busy = true
    const loops = Array.from({ length: 30 }, async () => {
        while (busy) await work().catch(() => null)
    })
    await scenario().finally(() => {
        busy = false
        return Promise.all(loops)
    })
}

function addTwelveGuards(firm: Firm) {
    return Promise.all(
        Array.from({ length: 12 }, (_, index) =>
            firm.addUser('patroller', `Guard ${index}`),
        ),
    )
}

test.for([8, 3])(
    'a busy server that is reset and granted %i connections takes every SOS, and the desk can answer',
    async (limit, { testServer, firm }) => {
        const guards = await addTwelveGuards(firm)
        const query = () => sql`select pg_sleep(0.01)`.execute(testServer.db)
        await whileBusy(query, async () => {
            await alterDatabase(testServer, `connection limit ${limit}`)
            await retryUntilSuccess(query)

            await Promise.all(guards.map((guard) => press(guard)))

            const desk = await retryUntilSuccess(() =>
                openLive(testServer.url, firm.operator.token),
            )
            expect(desk.alerts.size).toBe(12)
            const alert = await press(firm.guard)
            expect((await desk.next('alert.created')).alert.id).toBe(alert.id)
            expect(
                await retryUntilSuccess(() =>
                    acknowledge(firm.operator, alert),
                ),
            ).toMatchObject({ status: 'acknowledged' })
            expect(await readiness(testServer)).toBe('200')
        })
    },
)

test('ordinary requests wait for a scarce connection, and do not fail', async ({
    testServer,
    firm,
}) => {
    await alterDatabase(testServer, 'connection limit 4', 'wardline')

    expect(
        await Promise.all(
            Array.from({ length: 30 }, () =>
                firm.operator.call(alertsApi.counts),
            ),
        ),
    ).toHaveLength(30)
})

test('an SOS takes a connection from ordinary queries that do not end, and the pool grows back afterwards', async ({
    testServer,
    firm,
}) => {
    const { pool } = testServer.server.app.context.database
    const size = pool.options.max
    const sleep = () =>
        Promise.allSettled(
            Array.from({ length: size }, () =>
                sql`select pg_sleep(25)`.execute(testServer.db),
            ),
        )
    const sleepers = () =>
        withAdminClient(async (client) => {
            const { rowCount } = await client.query(
                "select from pg_stat_activity where datname = $1 and wait_event = 'PgSleep'",
                [new pg.Client(testServer.databaseUrl).database],
            )
            return rowCount
        })
    const before = sleep()
    await expect.poll(sleepers).toBe(size)
    await alterDatabase(testServer, `connection limit ${size}`, 'wardline-%')

    expect(await press(firm.guard)).toMatchObject({ status: 'open' })
    await expect.poll(() => readiness(testServer)).toBe('200')

    await alterDatabase(testServer, 'connection limit -1', 'wardline')
    await before
    const after = sleep()
    await expect.poll(sleepers).toBe(size)
    await alterDatabase(testServer, 'connection limit -1', 'wardline')
    await after
})

testOnPair(
    'a busy process leaves room for the SOS of another',
    async ({ pair: { cluster, firm, faulty, healthy, link } }) => {
        const { operator, guard } = firm
        const request = () => operator.call(alertsApi.counts)
        await whileBusy(request, async () => {
            link.cut()
            await alterDatabase(cluster, 'connection limit 8')
            await retryUntilSuccess(request)

            link.restore()

            expect(await press(viaServer(faulty, guard))).toMatchObject({
                status: 'open',
            })
            for (const server of [faulty, healthy])
                await expect.poll(() => readiness(server)).toBe('200')
        })
        // The reset failed the requests that were under way.
        healthy.loggedErrors.length = 0
    },
)

test('a connection that PostgreSQL is ending is not used again', async ({
    testServer: { db },
}) => {
    await expect(
        sql`select pg_terminate_backend(pg_backend_pid())`.execute(db),
    ).rejects.toMatchObject({ code: '57P01' })

    expect((await sql`select`.execute(db)).rows).toHaveLength(1)
})

test('a read-only database is not ready, and leaves no read-only connection behind when it recovers', async ({
    testServer,
    firm,
}) => {
    const alert = await press(firm.guard)
    expect(await readiness(testServer)).toBe('200')

    await alterDatabase(testServer, 'set default_transaction_read_only = on')

    expect(await readiness(testServer)).toBe('503 databaseAway')
    await expect(acknowledge(firm.operator, alert)).rejects.toMatchObject({
        status: 500,
    })

    await alterDatabase(testServer, 'reset default_transaction_read_only', '')

    await expect.poll(() => readiness(testServer)).toBe('200')
    await retryUntilSuccess(() => acknowledge(firm.operator, alert))
    expect(testServer.loggedErrors.splice(0).join()).toContain('read-only')
})

testOnPair(
    'a process that cannot listen, or cannot store an SOS, is not ready',
    async ({ pair: { faulty, link } }) => {
        link.cut('wardline-listen')
        await expect.poll(() => readiness(faulty)).toBe('503 notListening')
        link.restore()
        await expect.poll(() => readiness(faulty)).toBe('200')

        link.cut('wardline-sos')
        expect(await readiness(faulty)).toBe('503 databaseAway')
    },
)
