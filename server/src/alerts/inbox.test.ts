import { randomUUID } from 'node:crypto'
import { alertsApi, type InboxFilter } from '@wardline/domain/alerts/api'
import { MAX_SNAPSHOT_ROUTINE_ALERTS } from '@wardline/domain/live/frames'
import { DAY, HOUR } from '@wardline/domain/time/units'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    acknowledge,
    duplicateAlert,
    press,
    raiseRoutineAlert,
    resolve,
} from '../test/emergencies.ts'
import { NIGHT, test } from '../test/scenario.ts'
import { buildInboxQuery } from './inboxQueries.ts'

test('the inbox filters by type, status and site, and counts', async ({
    testServer,
    firm,
}) => {
    const { round, site } = await planDepot(firm)
    const { call } = firm.operator
    const resolved = await resolve(
        firm.operator,
        await raiseRoutineAlert(testServer, firm, round),
    )
    const taken = await acknowledge(
        firm.operator,
        await raiseRoutineAlert(testServer, firm, round),
    )
    const emergency = await press(firm.guard)
    const listed = async (query: InboxFilter) =>
        (await call(alertsApi.inbox, { query })).items

    expect(await listed({})).toEqual([emergency, taken, resolved])
    expect(await listed({ type: 'emergency' })).toEqual([emergency])
    expect(await listed({ status: 'unresolved' })).toEqual([emergency, taken])
    expect(await listed({ status: 'resolved' })).toEqual([resolved])
    expect(await listed({ siteId: site.id })).toEqual([taken, resolved])
    expect(await call(alertsApi.counts)).toEqual({
        open: 1,
        acknowledged: 1,
        resolved: 1,
    })
    testServer.clock.set(NIGHT + DAY)
    expect(await call(alertsApi.counts)).toEqual({
        open: 1,
        acknowledged: 1,
        resolved: 0,
    })
})

test('pages neither skip nor repeat while alerts of the same moment arrive', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const page = (cursor?: string) =>
        firm.operator.call(alertsApi.inbox, { query: { cursor } })
    const raised = []
    for (let count = 0; count < 35; count++)
        raised.unshift(await raiseRoutineAlert(testServer, firm, round))

    const first = await page()
    await raiseRoutineAlert(testServer, firm, round)
    const second = await page(first.next!)

    expect([...first.items, ...second.items]).toEqual(raised)
    expect(second.next).toBeNull()
    for (const cursor of ['nonsense', randomUUID()])
        await expect(page(cursor)).rejects.toMatchObject({
            status: 400,
            code: 'staleCursor',
        })
})

test('a page of a long history reads few blocks, whatever the filter', async ({
    testServer,
    firm,
}) => {
    const { round, site } = await planDepot(firm)
    await duplicateAlert(
        testServer,
        await raiseRoutineAlert(testServer, firm, round),
        10_000,
        'resolved',
    )
    await sql`analyze alerts`.execute(testServer.db)
    const filters = [undefined, 'emergency', 'lost_contact'].flatMap((type) =>
        [undefined, 'open', 'unresolved', 'resolved'].flatMap((status) =>
            [undefined, site.id, randomUUID()].map(
                (siteId) => ({ type, status, siteId }) as InboxFilter,
            ),
        ),
    )

    for (const filter of filters)
        for (const after of [
            undefined,
            { received_at: new Date(NIGHT + HOUR), seq: 1 },
        ]) {
            const query = buildInboxQuery(
                testServer.db,
                firm.organisation.id,
                filter,
                after,
                31,
            )
            const [explained] = await query.explain(
                'json',
                sql`analyze, buffers`,
            )
            const { Plan: plan } = explained!['QUERY PLAN'][0]
            expect(
                plan['Shared Hit Blocks'] + plan['Shared Read Blocks'],
            ).toBeLessThan(40)
        }
})

test('thousands of newer routine alerts never crowd an emergency out of the snapshot', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const emergency = await press(firm.guard)
    await duplicateAlert(
        testServer,
        await raiseRoutineAlert(testServer, firm, round),
        3000,
        'open',
    )

    const desk = await openLive(testServer.url, firm.operator.token)

    const { alerts, records } = await firm.operator.call(alertsApi.current)
    expect(alerts).toHaveLength(MAX_SNAPSHOT_ROUTINE_ALERTS + 1)
    expect(alerts).toContainEqual(emergency)
    expect(desk.frames[0]).toEqual({
        type: 'snapshot',
        now: NIGHT,
        alerts,
        records,
    })
})
