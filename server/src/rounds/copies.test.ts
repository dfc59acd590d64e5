import { messagesApi } from '@wardline/domain/messages/api'
import { photosApi } from '@wardline/domain/photos/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { checkpointsApi } from '@wardline/domain/sites/api'
import { SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { expect } from 'vitest'
import { planDepot, uploadPhoto } from '../../../dev/server/depot.ts'
import type { Actor, Firm } from '../../../dev/server/firm.ts'
import { openLive } from '../../../dev/server/liveClient.ts'
import {
    reportOccurrence,
    startRound,
    stopOf,
    verifyVisit,
    walkTo,
} from '../../../dev/server/walking.ts'
import { press, resolve } from '../test/emergencies.ts'
import { test } from '../test/scenario.ts'

function say(
    actor: Actor,
    threadId: string,
    body: string,
    photoId: string | null = null,
) {
    return actor.call(messagesApi.send, {
        params: { threadId },
        body: { ...actor.stamp(), body, photoId },
    })
}

function look(actor: Actor, photoId: string) {
    return actor.call(photosApi.read, {
        params: { photoId },
        query: { copy: 'original' },
    })
}

/** The firm's guard has listed the round. Then it goes to Luis, who starts it with a new tag on its gate. */
async function takeOver(firm: Firm) {
    const { round: cached } = await planDepot(firm)
    const luis = await firm.hire('patroller', 'Luis Ferro')
    const gate = stopOf(cached, 1)
    await firm.admin.call(checkpointsApi.revise, {
        params: { checkpointId: gate.id },
        body: { ...gate, nfcUid: '04A1B2C3D4E5F6' },
    })
    const round = await firm.operator.call(roundsApi.reassign, {
        params: { roundId: cached.id },
        body: { assigneeIds: [luis.id] },
    })
    await startRound(luis, round)
    return { cached, round, luis }
}

test('a guard who was taken off a round still writes to it, and reads only their own records', async ({
    firm,
}) => {
    const { guard } = firm
    const { cached, round, luis } = await takeOver(firm)
    const params = { roundId: round.id }
    const photoId = await uploadPhoto(luis, 'Fence', round.id)
    await walkTo(luis, round, 1)
    await verifyVisit(luis, round, 1)
    await reportOccurrence(luis, round, { photoIds: [photoId] })

    const reply = await reportOccurrence(guard, cached)

    expect(reply).toMatchObject({
        status: 'in_progress',
        patroller: { id: luis.id },
        visits: cached.visits,
        progress: cached.progress,
        occurrences: [{ by: { id: guard.id } }],
    })
    expect(await guard.call(roundsApi.read, { params })).toEqual(reply)
    expect(await guard.call(trackingApi.read, { params })).toEqual({ path: [] })
    expect((await luis.call(trackingApi.read, { params })).path).toHaveLength(1)
    await expect(look(guard, photoId)).rejects.toMatchObject({ status: 404 })
})

test("in its thread they get their own messages, and the desk's only during their emergency", async ({
    stage,
    firm,
}) => {
    const { guard, operator } = firm
    const { round, luis } = await takeOver(firm)
    const threadId = round.id
    const phone = await openLive(stage.url, guard.token)
    await say(guard, threadId, 'Is this still mine?')
    await say(operator, threadId, 'Luis, the alarm code is 4471.')
    await say(luis, threadId, 'Thanks.')
    await stage.advance(SECOND)
    const emergency = await press(guard, { roundId: round.id })
    const exit = await uploadPhoto(operator, 'Exit', threadId)
    await say(operator, threadId, 'Amara, leave by this door.', exit)
    await say(luis, threadId, 'I am at the gate.')
    await resolve(operator, emergency)
    await stage.advance(SECOND)
    await say(guard, threadId, 'I am safe.')
    const last = await say(operator, threadId, 'Luis, the new code is 9035.')

    const { messages } = await guard.call(messagesApi.read, {
        params: { threadId },
        query: {},
    })
    expect(messages.items.map(({ body }) => body)).toEqual([
        'I am safe.',
        'Amara, leave by this door.',
        'Is this still mine?',
    ])
    for (const { sender } of messages.items.toReversed())
        expect((await phone.next('thread.changed')).newFrom).toBe(sender.id)
    expect(
        (await guard.call(messagesApi.threads, { query: {} })).items,
    ).toMatchObject([{ unread: 1, latest: { body: 'I am safe.' } }])
    expect(await look(guard, exit)).toEqual(await look(operator, exit))

    await guard.call(messagesApi.markRead, {
        params: { threadId },
        body: { messageId: last.id },
    })
    expect(await luis.call(messagesApi.unread)).toEqual({ unread: 2 })
})
