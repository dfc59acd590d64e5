import { setTimeout as pause } from 'node:timers/promises'
import { alertsApi, MAX_ALERTS_AT_ONCE } from '@wardline/domain/alerts/api'
import type { ShownAlertType } from '@wardline/domain/alerts/schemas'
import { roundsApi } from '@wardline/domain/rounds/api'
import { hasEnded, isWithinWindow } from '@wardline/domain/rounds/status'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import type { RunningServer } from '../runningServer.ts'
import { type Cast, gatherCast } from './cast.ts'
import { BEATS, NEWCOMER_BEAT } from './estate.ts'
import { LOGINS } from './logins.ts'
import { moveToNow } from './planning.ts'
import { walkerOf } from './walker.ts'

const STRIDE_EVERY = 2 * SECOND
const TIME_TO_WALK = 30 * MINUTE
/** A deadline that fires this long after it fell due was waiting for the server to start. */
const SERVER_WAS_OFF = 4 * MINUTE
const BY_DEADLINE = new Set<ShownAlertType>([
    'missed_round',
    'incomplete_round',
    'late_checkpoint',
    'lost_contact',
])

/** Moves the newcomer's round on before it can be missed, and makes another when it has been walked. */
async function keepRoundReady(cast: Cast, now: number): Promise<void> {
    const { rounds } = await cast(LOGINS.guard.name).call(roundsApi.today)
    const own = rounds.filter(({ name }) => name === NEWCOMER_BEAT.name)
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
        cast,
        NEWCOMER_BEAT,
        Math.max(
            now,
            ...own.map(({ scheduledStart }) => scheduledStart + MINUTE),
        ),
    )
}

async function clearDowntime(cast: Cast): Promise<void> {
    const operator = cast(LOGINS.operator.name)
    const alertIds = (await operator.call(alertsApi.current)).alerts
        .filter(
            ({ facts, raisedAt, receivedAt }) =>
                BY_DEADLINE.has(facts.type) &&
                receivedAt - raisedAt > SERVER_WAS_OFF,
        )
        .filter(({ round }) => BEATS.some(({ name }) => name === round?.name))
        .slice(0, MAX_ALERTS_AT_ONCE)
        .map(({ id }) => id)
    if (alertIds.length > 0)
        await operator.call(alertsApi.resolveSeveral, {
            body: { alertIds, note: 'The demo was not running at the time.' },
        })
}

/** Gives a function that moves the whole demo on by one stride, and says what went wrong. */
export async function rehearse(
    venue: RunningServer,
): Promise<() => Promise<string[]>> {
    const cast = await gatherCast(venue)
    const caughtUpBy = venue.clock.now() + MINUTE
    const parts = [
        ...BEATS.filter(({ guard }) => guard !== LOGINS.guard.name).map(
            (beat) => walkerOf(cast, beat),
        ),
        (now: number) => keepRoundReady(cast, now),
        (now: number) =>
            now <= caughtUpBy ? clearDowntime(cast) : Promise.resolve(),
    ]
    return async () => {
        const problems: string[] = []
        for (const part of parts)
            await part(venue.clock.now()).catch((error: unknown) =>
                problems.push(String(error)),
            )
        return problems
    }
}

/** Keeps the demo's guards on patrol until the function that it gives is called. */
export async function startWalkers(
    venue: RunningServer,
): Promise<() => Promise<void>> {
    const stride = await rehearse(venue)
    const stopping = new AbortController()
    const { signal } = stopping
    const told = new Set<string>()

    async function keepWalking(): Promise<void> {
        while (!signal.aborted) {
            // Whoever tries the demo may deactivate a guard or delete a site. The others walk on.
            for (const problem of await stride()) {
                if (!told.has(problem))
                    console.warn(`A demo guard has stopped. ${problem}`)
                told.add(problem)
            }
            await pause(STRIDE_EVERY, undefined, { signal }).catch(
                () => undefined,
            )
        }
    }

    const walking = keepWalking()
    return () => {
        stopping.abort()
        return walking
    }
}
