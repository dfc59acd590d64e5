import { reportsApi } from '@wardline/domain/reports/api'
import { MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import {
    startRound,
    verifyVisit,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { press, resolve } from '../test/emergencies.ts'
import { answerRequest, askToHelp, standDown } from '../test/help.ts'
import { getAlerts, getRound, minute } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

/** Amara has a round with a 10 minute gap, and is asked to help Luis. */
async function askAmara(firm: Firm, alsoAssigned: string[] = []) {
    const { round } = await planDepot(firm, {
        checkpoints: { Gate: ['geo'], Dock: ['geo'] },
        plan: { assigneeIds: [firm.guard.id, ...alsoAssigned] },
    })
    const sos = await press(await firm.addUser('patroller', 'Luis Ferro'))
    const request = await askToHelp(firm.operator, sos, firm.guard)
    return {
        round,
        sos,
        request,
        accept: (at?: number) =>
            answerRequest(firm.guard, request, 'on_the_way', at),
        late: () => getAlerts(firm, 'late_checkpoint'),
    }
}

test("a helper's round is not late until a whole gap after the stand-down, and its record says why", async ({
    testServer,
    firm,
}) => {
    const { round, sos, accept, late } = await askAmara(firm)
    await startRound(firm.guard, round)
    await testServer.advance(8 * MINUTE)
    await accept()

    await testServer.advance(22 * MINUTE)
    expect(await getRound(firm, round)).toMatchObject({ nextDueAt: null })
    await resolve(firm.operator, sos)
    await testServer.advance(9 * MINUTE)
    expect(await late()).toEqual([])

    await testServer.advance(MINUTE)
    expect(await late()).toMatchObject([{ facts: { since: minute(30) } }])
    const record = await firm.operator.call(reportsApi.record, {
        params: { roundId: round.id },
    })
    const span = { since: minute(8), until: minute(30) }
    expect(record.round.pauses).toEqual([span])
    expect(record.pauses).toEqual([
        { ...span, helpedName: 'Luis Ferro', askedByName: 'Tomas Reid' },
    ])
})

test('a pause counts though no sweep saw it', async ({ testServer, firm }) => {
    const { round, request, accept, late } = await askAmara(firm)
    await startRound(firm.guard, round)
    await testServer.advance(9 * MINUTE)
    await accept(minute(8))
    await standDown(firm.operator, request)

    await testServer.advance(5 * MINUTE)
    expect(await getRound(firm, round)).toMatchObject({ nextDueAt: minute(19) })
    await verifyVisit(firm.guard, round, 1)

    expect(await late()).toEqual([])
})

test('a round that is started while helping is paused from its start', async ({
    testServer,
    firm,
}) => {
    const { round, accept, late } = await askAmara(firm)
    await accept()
    await testServer.advance(2 * MINUTE)
    await startRound(firm.guard, round)

    await testServer.advance(15 * MINUTE)
    await verifyVisit(firm.guard, round, 1)

    expect(await late()).toEqual([])
    expect(await getRound(firm, round)).toMatchObject({
        nextDueAt: null,
        pauses: [{ since: minute(2), until: null }],
    })
})

test('a request that was never accepted pauses nothing', async ({
    testServer,
    firm,
}) => {
    const { round, late } = await askAmara(firm)
    await startRound(firm.guard, round)

    await testServer.advance(10 * MINUTE)

    expect(await late()).toHaveLength(1)
})

test('an "On my way" that was stuck offline disproves the late alert', async ({
    testServer,
    firm,
}) => {
    const { round, accept, late } = await askAmara(firm)
    await startRound(firm.guard, round)
    await testServer.advance(12 * MINUTE)

    await accept(minute(1))
    await verifyVisit(firm.guard, round, 1)

    expect(await late()).toMatchObject([{ resolved: { by: null } }])
})

test('a round that the helper has joined is paused too', async ({
    testServer,
    firm,
}) => {
    const mina = await firm.addUser('patroller', 'Mina Park')
    const { round, accept } = await askAmara(firm, [mina.id])
    await startRound(mina, round)
    await startRound(firm.guard, round)
    await accept()

    await testServer.advance(MINUTE)

    expect(await getRound(firm, round)).toMatchObject({ nextDueAt: null })
})
