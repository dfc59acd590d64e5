import { expect, jest, test } from '@jest/globals'
import { SECOND } from '@wardline/domain/time/units'
import { fakePushGateway } from '../../../dev/app/standIns/fakePushGateway'
import {
    sampleConversation,
    sampleConversationMessage,
} from '../../test/conversationSamples'
import { resolvedBy, startLive, wrongTagAlert } from '../../test/deskSamples'
import { DEPOT, PEOPLE, sampleAlert } from '../../test/samples'

const messageFrom = ({ id }) =>
    ({ type: 'thread.changed', threadId: DEPOT.id, newFrom: id }) as const
const endBurst = () => jest.advanceTimersByTimeAsync(10 * SECOND)

test('a burst of routine alerts chimes once, and so does one that was raised while the socket was down', async () => {
    const { alarm, snapshot, publish } = await startLive('operator')
    snapshot(wrongTagAlert())
    expect(alarm.chime).not.toHaveBeenCalled()

    for (let count = 0; count < 20; count += 1) publish(wrongTagAlert())
    expect(alarm.chime).toHaveBeenCalledTimes(1)

    await endBurst()
    snapshot(wrongTagAlert())
    expect(alarm.chime).toHaveBeenCalledTimes(2)
    expect(alarm.ring).not.toHaveBeenCalled()
})

test('with notifications off, only the test chimes', async () => {
    const { alarm, server, publish } = await startLive('operator', {
        user: { pushEnabled: false },
    })

    publish(wrongTagAlert())
    server.emit(messageFrom(PEOPLE.patroller))
    expect(alarm.chime).not.toHaveBeenCalled()

    server.emit({ type: 'push.test' })
    expect(alarm.chime).toHaveBeenCalledTimes(1)
})

test("whichever gateway is handed in, another's message chimes and one's own does not", async () => {
    const gateway = fakePushGateway()
    const { alarm } = await startLive('patroller', {
        devices: { createPushGateway: () => gateway },
    })

    gateway.deliver(messageFrom(PEOPLE.patroller))
    expect(alarm.chime).not.toHaveBeenCalled()

    gateway.deliver(messageFrom(PEOPLE.operator))
    expect(alarm.chime).toHaveBeenCalledTimes(1)
})

test("a patroller's phone makes no sound from the press of SOS until the emergency is resolved", async () => {
    const { alarm, chimes, server, publish } = await startLive('patroller')
    const call = sampleAlert()
    let isUnsent = true
    chimes.muteWhile(() => isUnsent)
    server.emit(messageFrom(PEOPLE.operator))
    await endBurst()

    publish(call)
    isUnsent = false
    server.emit(messageFrom(PEOPLE.operator))
    server.emit({ type: 'push.test' })
    expect(alarm.chime).not.toHaveBeenCalled()
    expect(alarm.ring).not.toHaveBeenCalled()

    publish(resolvedBy(PEOPLE.operator, call))
    await endBurst()
    server.emit(messageFrom(PEOPLE.operator))
    expect(alarm.chime).toHaveBeenCalledTimes(1)
})

test.each([true, false])(
    'each message from a guard in an emergency chimes once on a desk (notifications on: %s)',
    async (pushEnabled) => {
        const { alarm, server, snapshot } = await startLive('operator', {
            user: { pushEnabled },
        })
        const alert = sampleAlert()
        const messages = []
        snapshot(alert)

        for (const fromDesk of [false, true, false]) {
            messages.push(sampleConversationMessage({ fromDesk }))
            server.emit(messageFrom(messages.at(-1).sender))
            server.emit({
                type: 'record.updated',
                record: sampleConversation(alert.id, messages),
            })
            await jest.advanceTimersByTimeAsync(2 * SECOND)
        }

        expect(alarm.chime).toHaveBeenCalledTimes(2)
    },
)
