import { alertsApi } from '@wardline/domain/alerts/api'
import { sql } from 'kysely'
import pg from 'pg'
import { expect } from 'vitest'
import type { Firm } from '../../../dev/server/firm.ts'
import { openLive } from '../../../dev/server/liveClient.ts'
import { administer } from '../../../dev/server/postgres.ts'
import { acknowledge, press } from '../test/emergencies.ts'
import {
    persistently,
    test as testOnPair,
    through,
} from '../test/faults/scenario.ts'
import { test } from '../test/scenario.ts'

/** Alters the test's own database, then ends its connections whose name is like this, and waits until they have gone. */
function alterDatabase({ databaseUrl }, change: string, ending = 'wardline%') {
    const { database } = new pg.Client(databaseUrl)
    return administer(async (client) => {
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

function hireTwelve(firm: Firm) {
    return Promise.all(
        Array.from({ length: 12 }, (_, index) =>
            firm.hire('patroller', `Guard ${index}`),
        ),
    )
}

test.for([8, 3])(
    'a busy server that is reset and granted %i connections takes every SOS, and the desk can answer',
    async (limit, { stage, firm }) => {
        const guards = await hireTwelve(firm)
        const query = () => sql`select pg_sleep(0.01)`.execute(stage.db)
        await whileBusy(query, async () => {
            await alterDatabase(stage, `connection limit ${limit}`)
            await persistently(query)

            await Promise.all(guards.map((guard) => press(guard)))

            const desk = await persistently(() =>
                openLive(stage.url, firm.operator.token),
            )
            expect(desk.alerts.size).toBe(12)
            const alert = await press(firm.guard)
            expect((await desk.next('alert.created')).alert.id).toBe(alert.id)
            expect(
                await persistently(() => acknowledge(firm.operator, alert)),
            ).toMatchObject({ status: 'acknowledged' })
            expect(await readiness(stage)).toBe('200')
        })
    },
)

test('ordinary requests wait for a scarce connection, and do not fail', async ({
    stage,
    firm,
}) => {
    await alterDatabase(stage, 'connection limit 4', 'wardline')

    expect(
        await Promise.all(
            Array.from({ length: 30 }, () =>
                firm.operator.call(alertsApi.counts),
            ),
        ),
    ).toHaveLength(30)
})

test('an SOS takes a connection from ordinary queries that do not end, and the pool grows back afterwards', async ({
    stage,
    firm,
}) => {
    const { pool } = stage.server.app.context.database
    const size = pool.options.max
    const sleep = () =>
        Promise.allSettled(
            Array.from({ length: size }, () =>
                sql`select pg_sleep(25)`.execute(stage.db),
            ),
        )
    const sleepers = () =>
        administer(async (client) => {
            const { rowCount } = await client.query(
                "select from pg_stat_activity where datname = $1 and wait_event = 'PgSleep'",
                [new pg.Client(stage.databaseUrl).database],
            )
            return rowCount
        })
    const before = sleep()
    await expect.poll(sleepers).toBe(size)
    await alterDatabase(stage, `connection limit ${size}`, 'wardline-%')

    expect(await press(firm.guard)).toMatchObject({ status: 'open' })
    await expect.poll(() => readiness(stage)).toBe('200')

    await alterDatabase(stage, 'connection limit -1', 'wardline')
    await before
    const after = sleep()
    await expect.poll(sleepers).toBe(size)
    await alterDatabase(stage, 'connection limit -1', 'wardline')
    await after
})

testOnPair(
    'a busy process leaves room for the SOS of another',
    async ({ pair: { cluster, firm, frail, sound, link } }) => {
        const { operator, guard } = firm
        const request = () => operator.call(alertsApi.counts)
        await whileBusy(request, async () => {
            link.cut()
            await alterDatabase(cluster, 'connection limit 8')
            await persistently(request)

            link.restore()

            expect(await press(through(frail, guard))).toMatchObject({
                status: 'open',
            })
            for (const server of [frail, sound])
                await expect.poll(() => readiness(server)).toBe('200')
        })
        // The reset failed the requests that were under way.
        sound.loggedErrors.length = 0
    },
)

test('a connection that PostgreSQL is ending is not used again', async ({
    stage: { db },
}) => {
    await expect(
        sql`select pg_terminate_backend(pg_backend_pid())`.execute(db),
    ).rejects.toMatchObject({ code: '57P01' })

    expect((await sql`select`.execute(db)).rows).toHaveLength(1)
})

test('a read-only database is not ready, and leaves no read-only connection behind when it recovers', async ({
    stage,
    firm,
}) => {
    const alert = await press(firm.guard)
    expect(await readiness(stage)).toBe('200')

    await alterDatabase(stage, 'set default_transaction_read_only = on')

    expect(await readiness(stage)).toBe('503 databaseAway')
    await expect(acknowledge(firm.operator, alert)).rejects.toMatchObject({
        status: 500,
    })

    await alterDatabase(stage, 'reset default_transaction_read_only', '')

    await expect.poll(() => readiness(stage)).toBe('200')
    await persistently(() => acknowledge(firm.operator, alert))
    expect(stage.loggedErrors.splice(0).join()).toContain('read-only')
})

testOnPair(
    'a process that cannot listen, or cannot store an SOS, is not ready',
    async ({ pair: { frail, link } }) => {
        link.cut('wardline-listen')
        await expect.poll(() => readiness(frail)).toBe('503 notListening')
        link.restore()
        await expect.poll(() => readiness(frail)).toBe('200')

        link.cut('wardline-sos')
        expect(await readiness(frail)).toBe('503 databaseAway')
    },
)
