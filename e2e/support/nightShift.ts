import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { helpApi } from '@wardline/domain/help/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { planDepot, uploadPhoto } from '../../dev/server/fixtures/depot.ts'
import {
    fixAt,
    getCheckpoint,
    reportOccurrence,
    skipVisit,
    startRound,
    submitRound,
    verifyVisit,
} from '../../dev/server/fixtures/roundSteps.ts'

const EVENING = Date.parse('2027-01-14T18:30Z')
const HOURLY = ['22', '23', '00', '01', '02', '03', '04', '05', '06'].map(
    (hour) => `${hour}:00`,
)
const PERIMETER = [
    'Main gate',
    'Reception',
    'Server room',
    'Loading dock',
    'Fuel store',
    'East fence',
    'Car park',
]

export const lastNightAt = ({ id }) => `/reports?period=lastNight&siteId=${id}`

/** A site that is patrolled every night from Thursday 14 January. Open pages after its rounds, which move the clock. */
export async function planNightShift(
    { testServer, firm },
    { times = HOURLY, names = PERIMETER, site = {} } = {},
) {
    const advanceTo = (at: number) =>
        testServer.advance(Math.max(0, at - testServer.clock.now()))
    await advanceTo(EVENING)
    const depot = await planDepot(firm, {
        site,
        checkpoints: Object.fromEntries(names.map((name) => [name, ['nfc']])),
        plan: {
            windowMin: 50,
            recurrence: {
                type: 'daily',
                weekdays: [1, 2, 3, 4, 5, 6, 7],
                times,
                nightStart: times[0],
            },
        },
    })
    let latest = EVENING

    /** Moves the clock to 25 minutes into the next round. */
    async function nextRound() {
        const { id, scheduled_start } = await testServer.db
            .selectFrom('rounds')
            .select(['id', 'scheduled_start'])
            .where('plan_id', '=', depot.plan.id)
            .where('requested_by', 'is', null)
            .where('scheduled_start', '>', new Date(latest))
            .orderBy('scheduled_start')
            .executeTakeFirstOrThrow()
        latest = scheduled_start.getTime()
        await advanceTo(latest + 25 * MINUTE)
        return firm.guard.call(roundsApi.read, { params: { roundId: id } })
    }

    return { ...depot, nextRound }
}

/** Sends a walk of 21 minutes from the planned start. `skips` gives reasons by checkpoint number. */
export async function syncWalk(
    guard,
    round,
    { skips = {}, upTo = round.visits.length } = {},
) {
    const at = (seq: number) =>
        guard.newWrite(
            round.scheduledStart +
                Math.round((seq * 21 * MINUTE) / round.visits.length),
        )
    await startRound(guard, round, at(0))
    for (const { seq } of round.visits.slice(0, upTo)) {
        if (skips[seq])
            await skipVisit(guard, round, seq, {
                ...at(seq),
                reason: skips[seq],
            })
        else await verifyVisit(guard, round, seq, at(seq))
    }
    if (upTo === round.visits.length) await submitRound(guard, round, at(upTo))
}

export function pressSosAt(guard, point, body = {}) {
    const write = guard.newWrite()
    return guard.call(sosApi.press, {
        body: { ...write, fix: fixAt(point, write.capture.at), ...body },
    })
}

export function resolveAlert(operator, { id, presses }, body) {
    return operator.call(alertsApi.resolve, {
        params: { alertId: id },
        body: { presses, ...body },
    })
}

async function playBreakIn({ testServer, firm }, round) {
    const { guard, operator } = firm
    const dock = getCheckpoint(round, 4)
    const colleague = await firm.addUser('patroller', 'Luis Ferro')
    const alert = await pressSosAt(guard, dock)
    const params = { alertId: alert.id }
    await testServer.advance(4000)
    await operator.call(alertsApi.acknowledge, { params })
    const request = await operator.call(helpApi.ask, {
        params,
        body: { helperId: colleague.id },
    })
    for (const answer of ['on_the_way', 'arrived']) {
        await colleague.call(helpApi.answer, {
            params: { requestId: request.id },
            body: { ...colleague.newWrite(), answer },
        })
        await testServer.advance(5 * MINUTE)
    }
    await reportOccurrence(guard, round, {
        description:
            'Two people tried to force the shutter. It held, and its lock is bent.',
        fix: fixAt(dock, testServer.clock.now()),
        photoIds: [
            await uploadPhoto(guard, 'Shutter', round.id),
            await uploadPhoto(guard, 'Lock', round.id),
        ],
    })
    await resolveAlert(operator, alert, {
        outcome: 'real',
        note: 'Guard taken to hospital.',
    })
}

/** A break-in and a skip on the 01:00 round, 03:00 missed, a floodlight out at 04:00, and 05:00 synced late. */
export async function playBadNight(fixtures) {
    const { guard } = fixtures.firm
    const shift = await planNightShift(fixtures)
    for (const time of HOURLY) {
        const round = await shift.nextRound()
        if (time === '03:00') continue
        if (time === '05:00') await fixtures.testServer.advance(39 * MINUTE)
        await syncWalk(guard, round, {
            skips: time === '01:00' ? { 4: 'Taped off by the police.' } : {},
        })
        if (time === '01:00') await playBreakIn(fixtures, round)
        if (time === '04:00')
            await reportOccurrence(guard, round, {
                category: 'maintenance',
                severity: 'low',
                description: 'The second floodlight is out.',
            })
    }
    await fixtures.testServer.advance(HOUR)
    return shift
}
