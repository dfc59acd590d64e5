import { offsetPoint } from '@wardline/domain/geo/distance'
import type { Fix } from '@wardline/domain/geo/position'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import * as fc from 'fast-check'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import {
    fixAt,
    sendTrack,
    startRound,
    submitRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { getAlerts } from '../test/patrol.ts'
import { answer, confirm, getChecks, test } from '../test/welfare/scenario.ts'

const MINUTES = 30
const OUTAGE = { from: 14, minutes: 7 }
const STEP_MINUTES = [1, MINUTES]
const M_PER_MINUTE = 60

const habits = await fc.sample(
    fc.noBias(
        fc.record({
            gapFrom: fc.integer({ min: 1, max: MINUTES - 4 }),
            gapMinutes: fc.integer({ min: 1, max: 3 }),
            restFrom: fc.integer({ min: 1, max: 6 }),
            restMinutes: fc.integer({ min: 0, max: 16 }),
            jitter: fc.array(fc.nat(15), { minLength: 37, maxLength: 37 }),
        }),
    ),
    { seed: 14, numRuns: 30 },
)

/** A guard who walks, rests and loses the signal. They answer each check that reaches them. */
async function startGuard(firm: Firm, habit: (typeof habits)[0], seq: number) {
    const guard = await firm.addUser('patroller', `Guard ${seq}`)
    const { round, site } = await planDepot(firm, {
        guard,
        site: { name: `Site ${seq}` },
        checkpoints: { Gate: ['nfc'], Yard: ['nfc'] },
        plan: { maxGapMin: 45 },
    })
    const { startedAt } = await startRound(guard, round)
    const points: Fix[] = []
    const outbox: (() => Promise<unknown>)[] = []

    function getFix(minute: number): Fix {
        const { restFrom, restMinutes, jitter } = habit
        const rested = Math.min(Math.max(0, minute - restFrom), restMinutes)
        const here = offsetPoint(site, (minute - rested) * M_PER_MINUTE, 90)
        const errorM = jitter[(4 * minute) % jitter.length]!
        const at = startedAt! + minute * MINUTE
        return fixAt(offsetPoint(here, errorM, minute * 548), at)
    }

    const phone = {
        answers: 0,
        record: (minute: number) => {
            points.push(...[3, 2, 1, 0].map((age) => getFix(minute - age / 4)))
            const stamp = () => guard.newWrite(startedAt! + minute * MINUTE)
            const visit = STEP_MINUTES.indexOf(minute) + 1
            if (visit)
                outbox.push(() => verifyVisit(guard, round, visit, stamp()))
            if (minute === MINUTES)
                outbox.push(() => submitRound(guard, round, stamp()))
        },
        sync: async (minute: number) => {
            const intoGap = minute - habit.gapFrom
            if (intoGap >= 0 && intoGap < habit.gapMinutes) return
            await sendTrack(guard, round, points.splice(0))
            for (const send of outbox.splice(0)) await send()
            for (const check of await getChecks(guard)) {
                await confirm(guard, check)
                phone.answers += 1
                // The server stops before this answer reaches it.
                if (minute === OUTAGE.from)
                    outbox.push(() => answer(guard, check))
                else await answer(guard, check)
            }
        },
    }
    return phone
}

test(
    'an ordinary night of 30 guards, with rests, short signal gaps and a 7-minute restart, raises no emergency and no lost contact',
    { timeout: 180 * SECOND },
    async ({ service, firm }) => {
        const phones = await Promise.all(
            habits.map((habit, seq) => startGuard(firm, habit, seq)),
        )

        for (let minute = 1; minute <= MINUTES; minute++) {
            for (const phone of phones) phone.record(minute)
            const intoOutage = minute - OUTAGE.from
            if (intoOutage > 0 && intoOutage < OUTAGE.minutes) continue
            await (intoOutage === OUTAGE.minutes
                ? service.restartAfter(OUTAGE.minutes * MINUTE)
                : service.advance(MINUTE))
            await Promise.all(phones.map((phone) => phone.sync(minute)))
        }
        await service.advance(10 * MINUTE)

        expect(await getAlerts(firm)).toEqual([])
        const asked = habits.filter((_, seq) => phones[seq]!.answers > 0)
        expect(asked.length).toBeGreaterThan(5)
        expect(asked.filter(({ restMinutes }) => restMinutes < 5)).toEqual([])
    },
)
