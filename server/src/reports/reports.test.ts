import { usersApi } from '@wardline/domain/accounts/usersApi'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { plansApi } from '@wardline/domain/plans/api'
import { reportsApi } from '@wardline/domain/reports/api'
import { fitsGrid } from '@wardline/domain/reports/range'
import { roundsApi } from '@wardline/domain/rounds/api'
import { DAY, HOUR, MINUTE } from '@wardline/domain/time/units'
import * as fc from 'fast-check'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import {
    readWrongTag,
    reportOccurrence,
    skipVisit,
    startRound,
    submitRound,
    verifyVisit,
    walkRound,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { test } from '../test/scenario.ts'

const THAT_DAY = { from: '2027-01-14T00:00', to: '2027-01-15T00:00' }

async function getAllRows(operator, endpoint, query) {
    const rows = []
    let cursor
    do {
        const page = await operator.call(endpoint, {
            query: { ...query, cursor, size: 7 },
        })
        rows.push(...page.items)
        cursor = page.next ?? undefined
    } while (cursor)
    return rows
}

function countBy(values, keys) {
    return Object.fromEntries(
        keys.map((key) => [
            key,
            values.filter((value) => value === key).length,
        ]),
    )
}

// Swedish dates are written the ISO way.
const formatWallTime = (timeZone, at) =>
    new Date(at)
        .toLocaleString('sv', { timeZone })
        .replace(' ', 'T')
        .slice(0, 16)

async function expectClientReportToAgree(operator, query) {
    const { rounds, visits, days, notOver, occurrences, completedWithSkips } =
        await operator.call(reportsApi.summary, { query })
    const report = await operator.call(reportsApi.client, { query })
    const hasGrid = fitsGrid(query)

    expect(report).toMatchObject({ rounds, visits, notOver })
    expect(report.days.map((day) => day.rounds)).toEqual(days)
    expect(report.occurrences).toHaveLength(occurrences)
    expect(report.listedRounds).toHaveLength(
        rounds.missed +
            rounds.incomplete +
            (hasGrid ? rounds.completed : completedWithSkips),
    )
    expect(
        report.listedRounds
            .flatMap((round) => round.visits)
            .filter(({ at }) => at !== null),
    ).toHaveLength(visits.skipped + (hasGrid ? visits.verified : 0))
}

/** Plays one round to the given outcome, and gives back what a report should count for it. */
async function play(walker, round, { starts, steps, reports }) {
    if (!starts)
        return {
            status: 'missed',
            visits: ['missed', 'missed'],
            occurrences: 0,
        }
    await startRound(walker, round)
    for (const [index, step] of steps.entries()) {
        if (step !== 'missed')
            await (step === 'verified' ? verifyVisit : skipVisit)(
                walker,
                round,
                index + 1,
            )
    }
    if (reports) await reportOccurrence(walker, round, { severity: 'low' })
    if (!steps.includes('missed')) await submitRound(walker, round)
    return {
        status: steps.includes('missed') ? 'incomplete' : 'completed',
        visits: steps,
        occurrences: Number(reports),
        countsFor: [walker.id],
    }
}

test(
    'the figures equal a plain count over a random history that crosses midnight and a clock change',
    { timeout: 180_000 },
    async ({ testServer, firm }) => {
        const { operator } = firm
        const begins = Date.parse('2027-10-29T20:00:00Z')
        // Tokens last while they are used.
        while (testServer.clock.now() < begins) {
            testServer.clock.set(
                Math.min(begins, testServer.clock.now() + 20 * DAY),
            )
            await Promise.all(
                [firm.admin, operator].map(({ call }) =>
                    call(reportsApi.choices),
                ),
            )
        }
        const guards = [
            await firm.addUser('patroller', 'Mina Park'),
            await firm.addUser('patroller', 'Luis Ferro'),
        ]
        const sites = []
        for (const timeZone of ['Europe/London', 'America/New_York']) {
            const { site } = await planDepot(firm, {
                guard: guards[0],
                site: { name: timeZone, timeZone },
                checkpoints: { Gate: ['geo'], Yard: ['geo'] },
                plan: {
                    windowMin: 20,
                    assigneeIds: guards.map(({ id }) => id),
                    recurrence: {
                        type: 'daily',
                        weekdays: [1, 2, 3, 4, 5, 6, 7],
                        times: ['23:50', '00:00', '01:30', '06:00'],
                    },
                },
            })
            sites.push(site)
        }
        const planned = await testServer.db
            .selectFrom('rounds')
            .select(['id', 'scheduled_start'])
            .where('scheduled_start', '<', new Date(begins + 4 * DAY))
            .orderBy('scheduled_start')
            .execute()
        const outcomes = await fc.sample(
            fc.record({
                starts: fc.integer({ min: 0, max: 3 }),
                by: fc.nat(1),
                reports: fc.boolean(),
                steps: fc.array(
                    fc.constantFrom(
                        'verified',
                        'verified',
                        'skipped',
                        'missed',
                    ),
                    { minLength: 2, maxLength: 2 },
                ),
            }),
            { seed: 31, numRuns: planned.length },
        )
        const history = []
        for (const [index, { id, scheduled_start }] of planned.entries()) {
            // Late in its window, so that the round before it has ended.
            await testServer.advance(
                scheduled_start.getTime() +
                    15 * MINUTE -
                    testServer.clock.now(),
            )
            const walker = guards[outcomes[index].by]
            const round = await walker.call(roundsApi.read, {
                params: { roundId: id },
            })
            const wall = formatWallTime(
                round.clock.timeZone,
                round.scheduledStart,
            )
            history.push({
                id,
                wall,
                siteId: round.site.id,
                countsFor: guards.map((guard) => guard.id),
                ...(await play(walker, round, outcomes[index])),
            })
        }
        await testServer.advance(HOUR)
        expect(
            Math.min(
                ...Object.values(
                    countBy(
                        history.map(({ status }) => status),
                        ['completed', 'incomplete', 'missed'],
                    ),
                ),
            ),
        ).toBeGreaterThan(2)

        const wallTime = fc
            .tuple(
                fc.constantFrom('10-29', '10-30', '10-31', '11-01', '11-02'),
                fc.constantFrom(
                    '00:00',
                    '01:30',
                    '02:00',
                    '06:00',
                    '18:00',
                    '23:50',
                ),
            )
            .map(([date, time]) => `2027-${date}T${time}`)
        const filters = await fc.sample(
            fc.record({
                ends: fc.uniqueArray(wallTime, { minLength: 2, maxLength: 2 }),
                siteId: fc.constantFrom(
                    undefined,
                    ...sites.map(({ id }) => id),
                ),
                patrollerId: fc.constantFrom(
                    undefined,
                    ...guards.map(({ id }) => id),
                ),
            }),
            { seed: 32, numRuns: 30 },
        )
        for (const { ends, siteId, patrollerId } of filters) {
            const [from, to] = ends.toSorted((one, other) =>
                one.localeCompare(other),
            )
            const query = { from, to, siteId, patrollerId }
            const counted = history.filter(
                (round) =>
                    round.wall >= from &&
                    round.wall < to &&
                    (!siteId || round.siteId === siteId) &&
                    (!patrollerId || round.countsFor.includes(patrollerId)),
            )
            const countResults = (rounds) =>
                countBy(
                    rounds.map(({ status }) => status),
                    ['completed', 'incomplete', 'missed'],
                )
            const visits = countBy(
                counted.flatMap((round) => round.visits),
                ['verified', 'skipped', 'missed'],
            )
            const occurrences = counted.filter(
                (round) => round.occurrences,
            ).length

            const summary = await operator.call(reportsApi.summary, { query })

            expect(summary).toMatchObject({
                rounds: countResults(counted),
                visits,
                occurrences,
                completedWithSkips: counted.filter(
                    (round) =>
                        round.status === 'completed' &&
                        round.visits.includes('skipped'),
                ).length,
            })
            const dates = summary.days.map((_, day) =>
                new Date(Date.parse(from.slice(0, 10)) + day * DAY)
                    .toISOString()
                    .slice(0, 10),
            )
            expect(summary.days).toEqual(
                dates.map((date) =>
                    countResults(
                        counted.filter(({ wall }) => wall.startsWith(date)),
                    ),
                ),
            )
            expect(
                (await getAllRows(operator, reportsApi.rounds, query)).map(
                    ({ id }) => id,
                ),
            ).toEqual(counted.map(({ id }) => id))
            expect(
                await getAllRows(operator, reportsApi.visits, query),
            ).toHaveLength(visits.missed + visits.skipped)
            expect(
                await getAllRows(operator, reportsApi.occurrences, query),
            ).toHaveLength(occurrences)
            expect(
                await getAllRows(operator, reportsApi.alerts, query),
            ).toHaveLength(summary.alerts)

            for (const site of sites)
                await expectClientReportToAgree(operator, {
                    ...query,
                    siteId: site.id,
                })
        }
    },
)

test('a round that is not over is left out, and an emergency outside any round is timed', async ({
    testServer,
    firm,
}) => {
    const { operator, guard } = firm
    await planDepot(firm)
    const { id: alertId } = await guard.call(sosApi.press, {
        body: guard.newWrite(),
    })
    await testServer.advance(40_000)
    await operator.call(alertsApi.acknowledge, { params: { alertId } })
    await testServer.advance(5 * MINUTE)
    await operator.call(alertsApi.resolve, {
        params: { alertId },
        body: { note: 'Guard is safe', presses: 1 },
    })

    const times = { toAcknowledge: 40_000, toResolve: 340_000 }
    expect(
        await operator.call(reportsApi.summary, { query: THAT_DAY }),
    ).toMatchObject({
        rounds: { completed: 0, incomplete: 0, missed: 0 },
        notOver: 1,
        alerts: 1,
        ...times,
    })
    expect(
        await getAllRows(operator, reportsApi.alerts, THAT_DAY),
    ).toMatchObject([times])

    await testServer.advance(HOUR)
    const [missed] = await getAllRows(operator, reportsApi.alerts, {
        ...THAT_DAY,
        kind: 'routineAlerts',
    })
    await testServer.advance(3 * HOUR)
    await operator.call(alertsApi.acknowledge, {
        params: { alertId: missed.alert.id },
    })

    expect(
        await operator.call(reportsApi.summary, { query: THAT_DAY }),
    ).toMatchObject({
        emergencies: { count: 1, ...times },
        routineAlerts: { count: 1, toAcknowledge: 3 * HOUR, toResolve: null },
    })
})

test('a report for one site holds nothing of another, not even the name behind a wrong tag', async ({
    testServer,
    firm,
}) => {
    const depot = await planDepot(firm)
    const library = await planDepot(firm, {
        site: { name: 'City Library', lat: 52 },
        checkpoints: { 'Library vault': ['nfc'] },
        plan: { name: 'Library lock-up' },
    })
    await startRound(firm.guard, depot.round)
    await readWrongTag(firm.guard, depot.round, 1, {
        tagUid: library.checkpoints[0].nfcUid,
    })
    await reportOccurrence(firm.guard, library.round, {
        description: 'Library window is broken',
    })
    await testServer.advance(2 * HOUR)

    const wholeReport = async (query) =>
        JSON.stringify(
            await Promise.all(
                ['summary', 'rounds', 'visits', 'occurrences', 'alerts'].map(
                    (part) => firm.operator.call(reportsApi[part], { query }),
                ),
            ),
        )

    expect(await wholeReport(THAT_DAY)).toContain(
        '"tagBelongsTo":"Library vault',
    )
    const ofDepot = await wholeReport({ ...THAT_DAY, siteId: depot.site.id })
    expect(ofDepot).toContain('nfc_mismatch')
    expect(ofDepot).not.toContain('Library')
})

test("a round's record holds every attempt, and the path that was walked", async ({
    firm,
}) => {
    const { round } = await planDepot(firm)
    await startRound(firm.guard, round)
    await readWrongTag(firm.guard, round, 1)
    await walkRound(firm.guard, round)

    const record = await firm.operator.call(reportsApi.record, {
        params: { roundId: round.id },
    })

    expect(
        record.attempts.map(
            ({ checkpointName, outcome }) => `${checkpointName} ${outcome}`,
        ),
    ).toEqual(
        expect.arrayContaining([
            'Main gate failed',
            'Main gate verified',
            'Reception verified',
            'Loading dock verified',
        ]),
    )
    expect(record.alerts).toMatchObject([{ facts: { type: 'nfc_mismatch' } }])
    expect(record.path).not.toEqual([])
})

test('a reversed range and a made-up cursor are each refused with their reason', async ({
    firm: { operator },
}) => {
    await expect(
        operator.call(reportsApi.summary, {
            query: { from: THAT_DAY.to, to: THAT_DAY.from },
        }),
    ).rejects.toMatchObject({
        status: 400,
        fields: { to: 'The range must end after it starts.' },
    })
    await expect(
        operator.call(reportsApi.rounds, {
            query: { ...THAT_DAY, cursor: "1'; --" },
        }),
    ).rejects.toMatchObject({ status: 400, code: 'staleCursor' })
})

test('occurrences and alerts count for their author, on a round that another claimed or that was withdrawn', async ({
    testServer,
    firm,
}) => {
    const { guard, admin } = firm
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const claimed = await planDepot(firm, {
        plan: { assigneeIds: [guard.id, luis.id] },
    })
    const withdrawn = await planDepot(firm, {
        startAt: testServer.clock.now() + HOUR,
    })
    await startRound(luis, claimed.round)
    await reportOccurrence(guard, claimed.round)
    await guard.call(sosApi.press, {
        body: { ...guard.newWrite(), roundId: claimed.round.id },
    })
    await reportOccurrence(guard, withdrawn.round)
    await admin.call(plansApi.remove, { params: { planId: withdrawn.plan.id } })

    for (const [patrollerId, counts] of [
        [undefined, { notOver: 1, occurrences: 2, alerts: 3 }],
        [guard.id, { notOver: 0, occurrences: 2, alerts: 3 }],
        [luis.id, { notOver: 1, occurrences: 0, alerts: 0 }],
    ] as const) {
        const query = { ...THAT_DAY, patrollerId }
        expect(await admin.call(reportsApi.summary, { query })).toMatchObject(
            counts,
        )
        expect(
            await getAllRows(admin, reportsApi.occurrences, query),
        ).toHaveLength(counts.occurrences)
    }
})

test('a guard who became an operator can still be chosen', async ({ firm }) => {
    const { guard, admin } = firm
    await walkRound(guard, (await planDepot(firm)).round)

    await admin.call(usersApi.change, {
        params: { userId: guard.id },
        body: { role: 'operator' },
    })

    expect((await admin.call(reportsApi.choices)).patrollers).toEqual([
        { id: guard.id, name: guard.name },
    ])
})

test('a missed round that the desk had resolved is listed as disproved once its Start syncs', async ({
    testServer,
    firm,
}) => {
    const { operator, guard } = firm
    const { round } = await planDepot(firm)
    await testServer.advance(2 * HOUR)
    const [before] = await getAllRows(operator, reportsApi.alerts, THAT_DAY)
    await operator.call(alertsApi.resolve, {
        params: { alertId: before.alert.id },
        body: { note: 'No answer.', presses: before.alert.presses },
    })

    await startRound(guard, round, guard.newWrite(round.scheduledStart))

    const [after] = await getAllRows(operator, reportsApi.alerts, THAT_DAY)
    expect([before.disproof, after.disproof]).toEqual([null, 'startedInTime'])
})
