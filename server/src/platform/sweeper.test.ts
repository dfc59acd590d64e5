import { DAY, MINUTE } from '@wardline/domain/time/units'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { type Firm, createFirm } from '../../../dev/server/fixtures/firm.ts'
import { startRound } from '../../../dev/server/fixtures/roundSteps.ts'
import { buildServer } from '../buildServer.ts'
import { getTimelineKinds, getInbox, press } from '../test/emergencies.ts'
import { test } from '../test/scenario.ts'
import { loggerOptions } from './logging.ts'

test('a row that fails is logged, holds up no other, and fires once it can', async ({
    testServer,
    firm,
}) => {
    const rival = await createFirm(testServer, 'Rival Guarding')
    for (const customer of [firm, rival]) {
        const { round } = await planDepot(customer, {
            checkpoints: { Gate: ['geo'] },
            plan: {
                recurrence: { type: 'daily', weekdays: [4], times: ['01:00'] },
            },
        })
        await startRound(customer.guard, round)
        await press(customer.guard)
        testServer.clock.set(testServer.clock.now() + MINUTE)
    }
    const firedFor = async (customer: Firm) => {
        const alerts = await getInbox(customer)
        const rounds = await testServer.db
            .selectFrom('rounds')
            .select('id')
            .where('org_id', '=', customer.organisation.id)
            .execute()
        return {
            alerts: alerts.map(({ facts }) => facts.type).sort(),
            emergency: [
                ...new Set(await getTimelineKinds(customer, alerts.at(-1)!)),
            ].slice(2),
            rounds: rounds.length,
        }
    }
    const tables = [sql.table('alerts'), sql.table('rounds')]
    for (const table of tables)
        await sql`alter table ${table} add constraint fault check (org_id <> ${sql.lit(firm.organisation.id)}) not valid`.execute(
            testServer.db,
        )

    await testServer.advance(15 * MINUTE)
    await testServer.advance(DAY)

    const everything = { emergency: ['renotified', 'mailed'], rounds: 2 }
    expect(await firedFor(rival)).toEqual({
        ...everything,
        alerts: [
            'emergency',
            'incomplete_round',
            'late_checkpoint',
            'lost_contact',
        ],
    })
    expect(
        new Set(
            testServer.loggedErrors
                .splice(0)
                .map((entry) => JSON.parse(entry).deadline),
        ),
    ).toEqual(
        new Set([
            'round generation',
            'late checkpoint',
            'window end',
            'lost contact',
            'emergency re-notification',
            'emergency escalation',
        ]),
    )

    for (const table of tables)
        await sql`alter table ${table} drop constraint fault`.execute(
            testServer.db,
        )
    await testServer.advance(0)
    expect(await firedFor(firm)).toMatchObject(everything)
})

test("the production log says why a row failed, without the row's values", async ({
    testServer,
    firm,
}) => {
    const entries: string[] = []
    const { app, sweeper } = await buildServer({
        ...testServer.server.app.context,
        logger: {
            ...loggerOptions,
            level: 'error',
            stream: { write: (entry) => entries.push(entry) },
        },
    })
    await press(firm.guard, { note: 'Behind the boiler' })
    await sql`alter table alerts add constraint broken check (false) not valid`.execute(
        testServer.db,
    )

    await sweeper.sweep()
    await app.close()

    expect(entries.map((entry) => JSON.parse(entry))).toMatchObject([
        {
            deadline: 'emergency escalation',
            err: {
                cause: {
                    code: '23514',
                    message: expect.stringContaining('constraint "broken"'),
                },
            },
        },
    ])
    expect(entries.join()).not.toContain('boiler')
})
