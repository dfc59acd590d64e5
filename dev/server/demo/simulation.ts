import { setTimeout as pause } from 'node:timers/promises'
import { alertsApi, MAX_ALERTS_AT_ONCE } from '@wardline/domain/alerts/api'
import type { ShownAlertType } from '@wardline/domain/alerts/schemas'
import { roundsApi } from '@wardline/domain/rounds/api'
import { hasEnded, isWithinWindow } from '@wardline/domain/rounds/status'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { welfareApi } from '@wardline/domain/welfare/api'
import type { RunningServer } from '../runningServer.ts'
import { type GetActor, signInDemoUsers } from './users.ts'
import { DEMO_PLANS, TEST_LOGIN_PLAN } from './sitesAndPlans.ts'
import { LOGINS } from './logins.ts'
import { moveToNow } from './adminSteps.ts'
import { createSimulatedGuard } from './simulatedGuard.ts'

const TICK_INTERVAL = 2 * SECOND
const TIME_TO_WALK = 30 * MINUTE
/** A deadline that fires this long after it fell due was waiting for the server to start. */
const MAX_DEADLINE_DELAY = 4 * MINUTE
const DEADLINE_ALERT_TYPES = new Set<ShownAlertType>([
    'missed_round',
    'incomplete_round',
    'late_checkpoint',
    'lost_contact',
])
const SIMULATED_PLANS = DEMO_PLANS.filter(
    ({ guard }) => guard !== LOGINS.guard.name,
)

/** Moves the test login's round forward before it can be missed, and makes another when it has been walked. */
async function keepRoundReady(getActor: GetActor, now: number): Promise<void> {
    const { rounds } = await getActor(LOGINS.guard.name).call(roundsApi.today)
    const own = rounds.filter(({ name }) => name === TEST_LOGIN_PLAN.name)
    const isReady = own.some(
        (round) =>
            !hasEnded(round) &&
            isWithinWindow(
                round,
                round.startedAt === null ? now + TIME_TO_WALK : now,
            ),
    )
    if (isReady) return
    // A plan has one round for any minute, and this minute's may just have been walked.
    await moveToNow(
        getActor,
        TEST_LOGIN_PLAN,
        Math.max(
            now,
            ...own.map(({ scheduledStart }) => scheduledStart + MINUTE),
        ),
    )
}

async function resolveDowntimeAlerts(getActor: GetActor): Promise<void> {
    const operator = getActor(LOGINS.operator.name)
    const alertIds = (await operator.call(alertsApi.current)).alerts
        .filter(
            ({ facts, raisedAt, receivedAt }) =>
                DEADLINE_ALERT_TYPES.has(facts.type) &&
                receivedAt - raisedAt > MAX_DEADLINE_DELAY,
        )
        .filter(({ round }) =>
            DEMO_PLANS.some(({ name }) => name === round?.name),
        )
        .slice(0, MAX_ALERTS_AT_ONCE)
        .map(({ id }) => id)
    if (alertIds.length > 0)
        await operator.call(alertsApi.resolveSeveral, {
            body: { alertIds, note: 'The demo was not running at the time.' },
        })
}

/** Each simulated guard's phone asks at one tick, and they answer at the next. */
async function answerWelfareChecks(getActor: GetActor): Promise<void> {
    const operator = getActor(LOGINS.operator.name)
    for (const check of (await operator.call(alertsApi.current)).records) {
        if (check.kind !== 'welfare_check' || check.endedAt !== null) continue
        const guard = SIMULATED_PLANS.map((plan) => getActor(plan.guard)).find(
            ({ id }) => id === check.patroller.id,
        )
        const params = { checkId: check.id }
        await (check.dueAt === null
            ? guard?.call(welfareApi.shown, { params })
            : guard?.call(welfareApi.answer, {
                  params,
                  body: guard.newWrite(),
              }))
    }
}

/** Gives a function that moves the whole demo on by one tick, and gives back its errors. */
export async function createSimulation(
    server: RunningServer,
): Promise<() => Promise<string[]>> {
    const getActor = await signInDemoUsers(server)
    const caughtUpBy = server.clock.now() + MINUTE
    const parts = [
        ...SIMULATED_PLANS.map((demoPlan) =>
            createSimulatedGuard(getActor, demoPlan),
        ),
        () => answerWelfareChecks(getActor),
        (now: number) => keepRoundReady(getActor, now),
        (now: number) =>
            now <= caughtUpBy
                ? resolveDowntimeAlerts(getActor)
                : Promise.resolve(),
    ]
    return async () => {
        const errors: string[] = []
        for (const part of parts)
            await part(server.clock.now()).catch((error: unknown) =>
                errors.push(String(error)),
            )
        return errors
    }
}

/** Keeps the demo's guards on patrol until the function that it gives is called. */
export async function startSimulation(
    server: RunningServer,
): Promise<() => Promise<void>> {
    const tick = await createSimulation(server)
    const stopping = new AbortController()
    const { signal } = stopping
    const logged = new Set<string>()

    async function run(): Promise<void> {
        while (!signal.aborted) {
            // Whoever tries the demo may deactivate a guard or delete a site. The others walk on.
            for (const error of await tick()) {
                if (!logged.has(error))
                    console.warn(`A demo guard has stopped. ${error}`)
                logged.add(error)
            }
            await pause(TICK_INTERVAL, undefined, { signal }).catch(
                () => undefined,
            )
        }
    }

    const running = run()
    return () => {
        stopping.abort()
        return running
    }
}
