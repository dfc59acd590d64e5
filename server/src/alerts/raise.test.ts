import { randomUUID } from 'node:crypto'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Firm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    fixAt,
    getCheckpoint,
    startRound,
    walkTo,
} from '../../../dev/server/fixtures/roundSteps.ts'
import {
    acknowledge,
    getAlertDetails,
    getTimelineKinds,
    press,
    resolve,
} from '../test/emergencies.ts'
import { getAlerts } from '../test/patrol.ts'
import { test } from '../test/scenario.ts'

const note = 'Phoned, and the line went dead.'

function raise({ operator, guard }: Firm, changes = {}) {
    return operator.call(sosApi.raise, {
        body: {
            clientId: randomUUID(),
            patrollerId: guard.id,
            note,
            ...changes,
        },
    })
}

test('an operator’s emergency says who raised it and where the guard is, rings, is mailed, and a later SOS joins it', async ({
    testServer,
    firm,
}) => {
    const { guard, operator, admin } = firm
    const { round } = await planDepot(firm)
    await startRound(guard, round)
    await walkTo(guard, round, 2)
    const desk = await openLive(testServer.url, operator.token)

    const raised = await raise(firm)

    expect((await desk.next('alert.created')).alert).toEqual(raised)
    expect(raised).toMatchObject({
        status: 'open',
        facts: { type: 'emergency' },
        round: { id: round.id },
        place: { checkpointName: 'Reception' },
        note,
        causes: [{ kind: 'operator', press: 1, by: { name: operator.name } }],
    })
    await testServer.advance(2 * MINUTE)
    const { text } = await testServer.mailbox.take(admin.email)
    expect(text).toContain('Tomas Reid raised this emergency for Amara Osei.')
    expect(text).not.toMatch(/pressed|from the patroller/i)

    await acknowledge(operator, raised)
    expect(await press(guard)).toMatchObject({
        id: raised.id,
        status: 'open',
        presses: 2,
        causes: raised.causes,
    })
    const kinds = await getTimelineKinds(firm, raised)
    expect([kinds[0], ...kinds.slice(-2)]).toEqual([
        'raised_for',
        'raised',
        'received',
    ])
})

test('two operators and the guard at one moment make one emergency, with both notes', async ({
    firm,
}) => {
    const [raised] = await Promise.all([
        raise(firm),
        raise({ ...firm, operator: firm.admin }, { note: 'The client rang.' }),
        press(firm.guard),
    ])

    expect(await getAlerts(firm)).toHaveLength(1)
    const { timeline } = await getAlertDetails(firm, raised)
    expect(timeline.flatMap(({ text }) => text ?? []).sort()).toEqual([
        note,
        'The client rang.',
    ])
})

test('raising it again takes it from nobody, and a repeat after the resolution raises nothing', async ({
    firm,
}) => {
    const clientId = randomUUID()
    const raised = await raise(firm, { clientId })
    await acknowledge(firm.admin, raised)

    expect(await raise(firm)).toMatchObject({
        acknowledged: { by: { id: firm.admin.id } },
    })
    await resolve(firm.admin, raised)

    expect(await raise(firm, { clientId })).toMatchObject({
        id: raised.id,
        status: 'resolved',
    })
})

test('the guard’s phone follows it up with a position and "I am OK", and raising it again then rings', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const raised = await raise(firm)
    const params = { pressId: raised.causes[0]!.pressId }
    const fix = fixAt(getCheckpoint(round, 1), testServer.clock.now())

    await guard.call(sosApi.locate, { params, body: { fix } })

    expect(
        await guard.call(sosApi.mistake, { params, body: guard.newWrite() }),
    ).toMatchObject({
        status: 'open',
        sentByMistake: true,
        place: { checkpointName: 'Main gate' },
    })
    expect(await getTimelineKinds(firm, raised)).toContain('said_ok')
    expect(await raise(firm)).toMatchObject({
        presses: 2,
        sentByMistake: false,
    })
})

test('a round that has just ended still says where the guard was, and an old one does not', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await startRound(firm.guard, round)
    await walkTo(firm.guard, round, 2)
    await testServer.advance(HOUR + MINUTE)

    const raised = await raise(firm, { roundId: round.id })
    expect(raised.place?.checkpointName).toBe('Reception')

    await resolve(firm.operator, raised)
    await testServer.advance(HOUR)
    expect(await raise(firm, { roundId: round.id })).toMatchObject({
        round: null,
        position: null,
    })
})

test('a guard who joined a colleague’s round is placed by their own track', async ({
    firm,
}) => {
    const joiner = await firm.addUser('patroller', 'Luis Ferro')
    const { round } = await planDepot(firm, {
        plan: { assigneeIds: [firm.guard.id, joiner.id] },
    })
    for (const [index, guard] of [firm.guard, joiner].entries()) {
        await startRound(guard, round)
        await walkTo(guard, round, index + 1)
    }

    expect(await raise({ ...firm, guard: joiner })).toMatchObject({
        round: { id: round.id },
        place: { checkpointName: 'Reception' },
    })
})
