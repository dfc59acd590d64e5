import { sosApi } from '@wardline/domain/alerts/sosApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { reportsApi } from '@wardline/domain/reports/api'
import { toClientRecord } from '@wardline/domain/reports/clientRecord'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import {
    fixAt,
    reportOccurrence,
    startRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { answerRequest, askToHelp, standDown } from '../test/help.ts'
import { test } from '../test/scenario.ts'

const readReport = ({ operator }, site) =>
    operator.call(reportsApi.client, {
        query: {
            from: '2027-01-14T00:00',
            to: '2027-01-15T00:00',
            siteId: site.id,
        },
    })

async function press(guard, point, roundId = null) {
    const write = guard.newWrite()
    await guard.call(sosApi.press, {
        body: { ...write, roundId, fix: fixAt(point, write.capture.at) },
    })
    return { pressId: write.clientId }
}

test('an emergency stays at its checkpoint when the guard is driven to hospital and presses again there', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { site, round, checkpoints } = await planDepot(firm)
    const hospital = offsetPoint(site, 4000, 90)
    await startRound(guard, round)
    const params = await press(guard, checkpoints[1], round.id)
    await testServer.advance(20 * MINUTE)
    await guard.call(sosApi.locate, {
        params,
        body: { fix: fixAt(hospital, testServer.clock.now()) },
    })
    await testServer.advance(HOUR)
    await press(guard, hospital)

    expect((await readReport(firm, site)).emergencies).toMatchObject([
        { near: 'Reception', pressed: true, closedAt: null },
    ])
})

test("a call between rounds is the nearest site's, wherever the guard goes next, until it is taken back", async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { site, checkpoints } = await planDepot(firm)
    const neighbour = await planDepot(firm, { site: offsetPoint(site, 60, 90) })
    const hospital = await planDepot(firm, {
        site: offsetPoint(site, 4000, 90),
    })
    const params = await press(guard, checkpoints[0])
    const goTo = async (point) => {
        await testServer.advance(2 * MINUTE)
        await guard.call(sosApi.locate, {
            params,
            body: { fix: fixAt(point, testServer.clock.now()) },
        })
    }
    for (let fixes = 0; fixes < 10; fixes += 1) await goTo(checkpoints[0])
    expect((await readReport(firm, neighbour.site)).emergencies).toEqual([])

    await goTo(hospital.checkpoints[0])
    expect((await readReport(firm, hospital.site)).emergencies).toEqual([])
    expect((await readReport(firm, site)).emergencies).toMatchObject([
        { near: 'Main gate' },
    ])

    await guard.call(sosApi.mistake, { params, body: guard.newWrite() })

    expect((await readReport(firm, site)).emergencies).toEqual([])
})

test("what a guard reports while helping at another site stays out of their own client's copies", async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const { site, round, checkpoints } = await planDepot(firm)
    const other = await planDepot(firm, { site: offsetPoint(site, 4000, 90) })
    const [here, there] = [checkpoints[0], other.checkpoints[0]]
    const report = async (description, point) => {
        await testServer.advance(MINUTE)
        const fix = point && fixAt(point, testServer.clock.now())
        await reportOccurrence(guard, round, { description, fix })
        await testServer.advance(MINUTE)
    }
    const goToHelp = async (name, point) => {
        const colleague = await firm.addUser('patroller', name)
        const write = colleague.newWrite()
        const sos = await colleague.call(sosApi.press, {
            body: { ...write, fix: fixAt(point, write.capture.at) },
        })
        const request = await askToHelp(operator, sos, guard)
        await answerRequest(guard, request, 'on_the_way')
        return request
    }
    await startRound(guard, round)
    const nearby = await goToHelp('Luis Ferro', here)
    await report('Here, while helping', here)
    await standDown(operator, nearby)
    await report('Here, in the far field', offsetPoint(site, 600, 0))
    const away = await goToHelp('Mei Tan', there)
    await report('There, while helping', there)
    await report('There, with no position', null)
    await standDown(operator, away)
    await report('There, afterwards', there)
    await report('Here, back again', here)

    const record = await operator.call(reportsApi.record, {
        params: { roundId: round.id },
    })

    expect(record.round.occurrences).toHaveLength(6)
    for (const copy of [
        await readReport(firm, site),
        toClientRecord(record).round,
    ])
        expect(copy.occurrences.map(({ description }) => description)).toEqual([
            'Here, while helping',
            'Here, in the far field',
            'Here, back again',
        ])
})

test('a round under way is listed with its times, and counts for nothing', async ({
    testServer,
    firm,
}) => {
    const { site, round } = await planDepot(firm)
    await startRound(firm.guard, round)
    await verifyVisit(firm.guard, round, 1)

    expect(await readReport(firm, site)).toMatchObject({
        notOver: 1,
        visits: { verified: 0 },
        listedRounds: [
            {
                status: 'in_progress',
                patrollerNames: ['Amara Osei'],
                visits: [
                    { at: testServer.clock.now() },
                    { at: null },
                    { at: null },
                ],
            },
        ],
    })
})

test('a report of over 5,000 rows is refused with advice', async ({
    testServer,
    firm,
}) => {
    const { site, round } = await planDepot(firm)
    await reportOccurrence(firm.guard, round, { severity: 'low' })
    await sql`insert into occurrences select copy.* from occurrences, generate_series(1, 5000) as n,
        jsonb_populate_record(occurrences, jsonb_build_object('id', md5(n::text))) copy`.execute(
        testServer.db,
    )

    await expect(readReport(firm, site)).rejects.toThrow(
        'more than 5,000 rows. Choose a shorter range',
    )
})
