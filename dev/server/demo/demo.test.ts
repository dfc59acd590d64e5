import { alertsApi } from '@wardline/domain/alerts/api'
import { metresBetween } from '@wardline/domain/geo/distance'
import { messagesApi } from '@wardline/domain/messages/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { isWithinWindow } from '@wardline/domain/rounds/status'
import { DAY, MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect, onTestFinished, test } from 'vitest'
import { press, resolve } from '../../../server/src/test/emergencies.ts'
import { askToHelp, getRecords } from '../../../server/src/test/help.ts'
import { ask, getChecks } from '../../../server/src/test/welfare/scenario.ts'
import { HARBOUR_DEPOT } from '../fixtures/depot.ts'
import { createMovableClock } from '../standIns/movableClock.ts'
import { startTestServer } from '../../../testing/testServer.ts'
import { fixAt, walkRound } from '../fixtures/roundSteps.ts'
import { signInDemoUsers } from './users.ts'
import { TEST_LOGIN_PLAN, CONTINUOUS_PLANS } from './sitesAndPlans.ts'
import { DEMO_LOGINS, LOGINS } from './logins.ts'
import { seedDemo } from './seedDemo.ts'
import { createSimulation, startSimulation } from './simulation.ts'

const SLOW = { timeout: 180_000 }

async function seededAt(moment: string) {
    const testServer = await startTestServer({
        startAt: Date.parse(moment),
        ticking: false,
    })
    onTestFinished(testServer.close)
    // As in development: the clock runs while the demo is seeded, and the sweeper does not.
    Object.assign(
        testServer.clock,
        createMovableClock(Date.parse(moment), true),
    )
    const seed = () =>
        seedDemo({ ...testServer, sweep: testServer.server.sweeper.sweep })
    await seed()
    const getActor = await signInDemoUsers(testServer)
    const [operator, guard] = [
        getActor(LOGINS.operator.name),
        getActor(LOGINS.guard.name),
    ]
    const waiting = async () =>
        (await guard.call(roundsApi.today)).rounds.filter(
            ({ status }) => status === 'scheduled',
        )
    return {
        testServer,
        seed,
        operator,
        guard,
        waiting,
        ready: async () =>
            (await waiting()).filter(
                (round) =>
                    round.name === TEST_LOGIN_PLAN.name &&
                    isWithinWindow(round, testServer.clock.now()),
            ),
        unresolved: async () =>
            (await operator.call(alertsApi.current)).alerts
                .map(({ facts }) => facts.type)
                .sort(),
        positions: async () => (await operator.call(roundsApi.board)).positions,
    }
}

test.for([
    ['just after midnight', '2027-01-14T00:00:20Z'],
    ['in the hour that the clocks repeat', '2027-10-31T01:25:00Z'],
    ['as the clocks go forward', '2027-03-28T01:04:00Z'],
] as const)(
    'the demo opens on a realistic week %s',
    SLOW,
    async ([, moment]) => {
        const {
            testServer,
            operator,
            guard,
            waiting,
            ready,
            unresolved,
            positions,
        } = await seededAt(moment)

        const elapsed = testServer.clock.now() - Date.parse(moment)
        expect(elapsed).toBeGreaterThan(0)
        expect(elapsed).toBeLessThan(SLOW.timeout)
        expect(await unresolved()).toEqual(['late_checkpoint', 'nfc_mismatch'])
        expect((await positions()).length).toBeGreaterThanOrEqual(
            CONTINUOUS_PLANS.length,
        )
        const rounds = await testServer.db
            .selectFrom('rounds')
            .selectAll()
            .execute()
        const count = (status: string) =>
            rounds.filter((round) => round.status === status).length
        expect([count('missed'), count('incomplete')]).toEqual([2, 1])
        expect(count('completed')).toBeGreaterThan(30)
        expect(rounds.filter((round) => round.synced_late_at)).toHaveLength(1)
        const emergencies = await operator.call(alertsApi.inbox, {
            query: { type: 'emergency' },
        })
        expect(emergencies.items).toMatchObject([{ status: 'resolved' }])
        expect(await operator.call(messagesApi.unread)).toEqual({ unread: 1 })

        expect((await waiting()).length).toBeGreaterThanOrEqual(2)
        expect(await walkRound(guard, (await ready())[0]!)).toMatchObject({
            status: 'completed',
        })
        const users = await testServer.db
            .selectFrom('users')
            .select(['email', 'role'])
            .execute()
        expect(
            DEMO_LOGINS.map(
                ({ email }) =>
                    users.find((user) => user.email === email)?.role ?? null,
            ),
        ).toEqual(DEMO_LOGINS.map(({ role }) => role))
        expect(testServer.loggedErrors).toEqual([])
    },
)

test(
    'guards keep walking, and resume when the demo is started days later',
    SLOW,
    async () => {
        const {
            testServer,
            seed,
            guard,
            operator,
            ready,
            unresolved,
            positions,
        } = await seededAt('2027-06-09T19:03:00Z')
        const opening = await positions()
        const tick = await createSimulation(testServer)
        const walkFor = async (ticks: number) => {
            for (let done = 0; done < ticks; done += 1) {
                await testServer.advance(15 * SECOND)
                expect(await tick()).toEqual([])
            }
        }

        await walkFor(2)
        const moved = (await positions()).filter((now) =>
            opening.some(
                (then) =>
                    then.userId === now.userId && metresBetween(then, now) > 10,
            ),
        )
        expect(moved.length).toBeGreaterThanOrEqual(CONTINUOUS_PLANS.length)

        await walkRound(guard, (await ready())[0]!)
        const sos = await press(guard, {
            fix: fixAt(HARBOUR_DEPOT, testServer.clock.now()),
        })
        const getActor = await signInDemoUsers(testServer)
        for (const name of ['Luis Ferro', 'Grace Adeyemi'])
            await askToHelp(operator, sos, getActor(name))
        await ask({ operator, guard: getActor('Luis Ferro') })
        await walkFor(20)
        expect(await getChecks(operator)).toContainEqual(
            expect.objectContaining({ reason: 'desk', outcome: 'ok' }),
        )
        expect(await getRecords(operator, 'help_request')).toMatchObject([
            { stage: 'arrived' },
            { stage: 'arrived' },
        ])
        await resolve(operator, sos)
        expect(
            (await positions()).some((now) =>
                opening.every((then) => then.roundId !== now.roundId),
            ),
        ).toBe(true)
        expect(await ready()).toHaveLength(1)

        await testServer.advance(3 * DAY + 7 * MINUTE)
        await seed()
        expect((await unresolved()).length).toBeGreaterThan(20)
        const stop = await startSimulation(testServer)
        await stop()
        expect(await unresolved()).toEqual(['late_checkpoint', 'nfc_mismatch'])
        expect((await positions()).length).toBeGreaterThanOrEqual(
            CONTINUOUS_PLANS.length,
        )
        expect(await ready()).toHaveLength(1)
        expect(
            await testServer.db
                .selectFrom('organisations')
                .select('name')
                .execute(),
        ).toHaveLength(2)
        expect(testServer.loggedErrors).toEqual([])
    },
)
