import { expect, test } from '@jest/globals'
import { messagesApi } from '@wardline/domain/messages/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { DEPOT } from '../../../test/samples'
import { startTestPhone } from '../../../test/testPhone'
import { findNextToSend } from './sendOrder'

test('after three answers of 500 other work goes ahead, and the round is whole once the server takes the item', async () => {
    const phone = await startTestPhone({ phone: { point: DEPOT } })
    const { patrol } = phone.app
    const { id, visits } = phone.round
    const isFaulty = ({ body }) => body.checkpointId === visits[0].checkpoint.id
    phone.server.injectFaults((sent) => (isFaulty(sent) ? 500 : undefined))
    await patrol.start(phone.round)
    for (const { checkpoint } of visits)
        await patrol.skip(id, {
            checkpointId: checkpoint.id,
            reason: 'Blocked by a lorry',
        })
    await phone.sendMessage('one')
    await phone.advanceTime(15 * SECOND)

    const tries = phone.server.requests.filter(isFaulty).length
    const setAsideAt = Date.now()
    await phone.sendMessage('two')
    await phone.advanceTime(16 * SECOND)

    expect(phone.stored(roundsApi.skip)).toHaveLength(visits.length - 1)
    expect(phone.stored(messagesApi.send)).toHaveLength(2)
    const points = phone
        .stored(trackingApi.record)
        .flatMap(({ body }) => body.points)
    expect(points.at(-1).at).toBeGreaterThan(setAsideAt)
    expect(phone.server.requests.filter(isFaulty)).toHaveLength(tries)

    await patrol.submit(id)
    await phone.settle()
    expect(phone.outbox()).toMatchObject({
        items: [{ kind: 'skip' }, { kind: 'submit', attempts: 0 }],
        stall: { isSetAside: true },
    })

    phone.server.clearFaults()
    await phone.advanceTime(MINUTE, 5 * SECOND)
    expect(phone.outbox()).toMatchObject({ items: [], stall: null })
    expect(phone.server.state.round.status).toBe('completed')
})

test('beside an item that is set aside, a passing failure is retried in 5 s and then no longer shown', async () => {
    const phone = await startTestPhone()
    let otherFault: number | undefined
    phone.server.injectFaults(({ body }) =>
        body?.body === 'faulty' ? 500 : otherFault,
    )
    await phone.sendMessage('faulty')
    await phone.advanceTime(90 * SECOND, 5 * SECOND)
    await phone.sendMessage('one')

    otherFault = 500
    await phone.sendMessage('two')
    expect(phone.outbox().stall).toMatchObject({ isSetAside: false })
    otherFault = undefined
    await phone.advanceTime(5 * SECOND)

    expect(phone.stored(messagesApi.send)).toHaveLength(2)
    expect(phone.outbox().stall).toMatchObject({ isSetAside: true })

    otherFault = 500
    await phone.sendMessage('three')
    otherFault = undefined
    await phone.sendMessage('four')
    expect(phone.outbox()).toMatchObject({
        items: [{ payload: { body: 'faulty' } }],
        stall: { isSetAside: true },
    })
})

const ITEMS = Object.entries({
    start: { roundId: 'first' },
    verify: { roundId: 'first' },
    track: { roundId: 'first' },
    reportOccurrence: { roundId: 'first' },
    editOccurrence: { roundId: 'first', occurrenceId: 'reportOccurrence' },
    deleteOccurrence: { roundId: 'first', occurrenceId: 'reportOccurrence' },
    sendMessage: { threadId: 'first' },
    editMessage: { threadId: 'first', messageId: 'sendMessage' },
    submit: { roundId: 'first' },
    'start 2': { roundId: 'second' },
    'verify 2': { roundId: 'second' },
}).map(([clientId, params]) => ({
    clientId,
    params,
    kind: clientId.split(' ')[0],
    status: 'waiting',
}))

function listHeldUpBy(faulty: string, now: number) {
    const state = { items: ITEMS, rounds: { first: { windowEnd: 100 } } }
    const findNext = () => findNextToSend(state, new Set([faulty]), now)
    for (let sent = findNext(); sent; sent = findNext())
        state.items = state.items.filter((item) => item !== sent)
    return state.items.slice(1).map(({ clientId }) => clientId)
}

test.each([
    ['start', ['verify', 'submit']],
    ['verify', ['submit']],
    ['track', []],
    ['reportOccurrence', ['editOccurrence', 'deleteOccurrence', 'submit']],
    ['editOccurrence', ['deleteOccurrence', 'submit']],
    ['sendMessage', ['editMessage', 'submit']],
    ['submit', []],
])('%s, once set aside, holds up only %j', (faulty, held) => {
    expect(listHeldUpBy(faulty, 100)).toEqual(held)
})

test("the next round waits for a Submit until that round's window ends", () => {
    expect(listHeldUpBy('submit', 99)).toEqual(['start 2', 'verify 2'])
})
