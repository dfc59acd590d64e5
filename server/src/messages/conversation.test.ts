import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { buildLog } from '@wardline/domain/alerts/log'
import type { Alert } from '@wardline/domain/alerts/schemas'
import type { Conversation } from '@wardline/domain/messages/conversation'
import { conversationApi } from '@wardline/domain/messages/conversationApi'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot } from '../../../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../../../dev/server/fixtures/firm.ts'
import {
    type LiveClient,
    openLive,
} from '../../../dev/server/fixtures/liveClient.ts'
import { startRound } from '../../../dev/server/fixtures/roundSteps.ts'
import { getTranslator } from '../platform/i18n.ts'
import {
    acknowledge,
    getAlertDetails,
    press,
    resolve,
} from '../test/emergencies.ts'
import {
    countUnread,
    edit,
    getMessageBodies,
    markRead,
    remove,
    sendInEmergency,
    sendMessage,
} from '../test/messages.ts'
import { test } from '../test/scenario.ts'

function markSeen(actor: Actor, { id, messages }: Conversation) {
    return actor.call(conversationApi.markSeen, {
        params: { emergencyId: id },
        body: { messageId: messages.at(-1)!.id },
    })
}

async function getCurrent({ call }: Actor) {
    const { records } = await call(alertsApi.current)
    return records.filter((record) => record.kind === 'conversation')
}

async function nextVersion(client: LiveClient, version: number) {
    const { record } = await client.next(
        'record.updated',
        ({ record }) =>
            record.kind === 'conversation' && record.version === version,
    )
    return record as Conversation
}

async function getLog(firm: Firm, alert: Alert) {
    return buildLog(getTranslator('en'), await getAlertDetails(firm, alert))
        .filter(({ entry }) => !entry?.kind.startsWith('mail'))
        .map(({ text, remark }) => (remark ? `${text}: ${remark}` : text))
}

test('each side gets the other’s message, and then that it was seen, live and in the snapshot', async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const phone = await openLive(testServer.url, guard.token)
    const desk = await openLive(testServer.url, operator.token)
    const alert = await press(guard)

    await sendInEmergency(operator, alert.id, 'Do not go in')
    const heard = await nextVersion(phone, 1)
    expect(heard.messages).toMatchObject([
        { body: 'Do not go in', fromDesk: true, seenAt: null },
    ])
    await markSeen(operator, heard)
    await markSeen(guard, heard)
    await markSeen(guard, heard)
    await sendInEmergency(guard, alert.id, 'I am hurt')

    const answered = await nextVersion(desk, 3)
    expect(answered.messages).toMatchObject([
        { seenAt: testServer.clock.now() },
        { body: 'I am hurt', seenAt: null },
    ])
    const seen = await markSeen(operator, answered)
    expect(await nextVersion(phone, 4)).toEqual(seen)
    expect(await getCurrent(guard)).toEqual([seen])
    expect(await getCurrent(operator)).toEqual([seen])
    expect(await countUnread(guard, operator)).toEqual([0, 0])
})

test('a message that is sent twice, by any press, is stored once', async ({
    firm,
}) => {
    const { guard } = firm
    const alert = await press(guard)
    const again = guard.newWrite()
    await press(guard, again)
    const write = guard.newWrite()

    await Promise.all(
        [alert.id, again.clientId].map((id) =>
            sendInEmergency(guard, id, 'Yes', write),
        ),
    )

    expect((await getAlertDetails(firm, alert)).messages).toMatchObject([
        { id: write.clientId },
    ])
})

test('when both write at once, the highest version holds every message', async ({
    firm,
}) => {
    const { guard, operator, admin } = firm
    const { id, threadId } = await press(guard)

    await Promise.all(
        Array.from({ length: 11 }, (_, line) => [
            sendInEmergency(guard, id, `Guard ${line}`),
            sendInEmergency(operator, id, `Desk ${line}`).then((sent) =>
                markSeen(guard, sent),
            ),
            sendMessage(admin, threadId, `Thread ${line}`).then((sent) =>
                markRead(guard, sent),
            ),
        ]).flat(),
    )

    const { messages } = await getAlertDetails(firm, { id } as Alert)
    expect(messages).toHaveLength(33)
    expect((await getCurrent(guard))[0]!.messages).toEqual(messages.slice(-30))
})

test('what is written in the round’s thread during an emergency joins its conversation, and nothing from before', async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    await startRound(guard, round)
    await sendMessage(operator, round.id, 'Quiet night?')
    const queued = guard.newWrite()
    await testServer.advance(SECOND)
    const alert = await press(guard, { roundId: round.id })

    await sendMessage(guard, round.id, 'All clear', queued)
    await sendMessage(operator, round.id, 'Do not go in')
    await edit(
        guard,
        await sendMessage(guard, round.id, 'Two men'),
        'Three men',
    )
    await remove(guard, await sendMessage(guard, round.id, 'Wrong chat'))

    const [current] = await getCurrent(guard)
    expect(current!.messages.map(({ body }) => body)).toEqual([
        'Do not go in',
        'Three men',
        '',
    ])
    expect((await getLog(firm, alert)).slice(2)).toEqual([
        `${operator.name} to ${guard.name}: Do not go in`,
        `${guard.name} to the desk: Three men (edited)`,
        `A message that ${guard.name} has deleted`,
    ])
    await markSeen(guard, current!)
    expect(await countUnread(guard)).toEqual([1])
})

test('a colleague on the same round gets none of the conversation, and the guard no desk note', async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const luis = await firm.addUser('patroller', 'Luis Ferro')
    const { round } = await planDepot(firm, {
        plan: { assigneeIds: [guard.id, luis.id] },
    })
    const phone = await openLive(testServer.url, guard.token)
    const alert = await press(guard, { roundId: round.id })

    await operator.call(alertsApi.addNote, {
        params: { alertId: alert.id },
        body: { note: 'She sounds drunk.' },
    })
    await sendMessage(luis, round.id, 'Swap shifts?')
    const sent = await sendInEmergency(guard, alert.id, 'I am hurt')

    expect(await nextVersion(phone, 1)).toEqual(sent)
    expect(
        JSON.stringify([phone.frames, await guard.call(alertsApi.current)]),
    ).not.toContain('drunk')
    expect(await getCurrent(luis)).toEqual([])
    expect(await getMessageBodies(luis, round.id)).toEqual(['Swap shifts?'])
    await expect(
        sendInEmergency(luis, alert.id, 'Hello'),
    ).rejects.toMatchObject({ status: 404 })
    await expect(markSeen(luis, sent)).rejects.toMatchObject({ status: 404 })
})

test('the guard learns who resolved the emergency, but not the desk’s note or outcome', async ({
    testServer,
    firm: { guard, operator },
}) => {
    const phone = await openLive(testServer.url, guard.token)
    const { clientId, capture } = guard.newWrite()
    const alert = await press(guard, { clientId })

    await operator.call(alertsApi.resolve, {
        params: { alertId: alert.id },
        body: { note: 'She was asleep.', outcome: 'false_alarm', presses: 1 },
    })

    const params = { pressId: clientId }
    const fix = { lat: 51.5, lng: 0, accuracyM: 8, at: capture.at }
    const copies = [
        (
            await phone.next(
                'alert.updated',
                (frame) => frame.alert.status === 'resolved',
            )
        ).alert,
        (await guard.call(alertsApi.current)).alerts[0],
        await press(guard, { clientId }),
        await guard.call(sosApi.locate, { params, body: { fix } }),
        await guard.call(sosApi.mistake, { params, body: guard.newWrite() }),
    ]
    for (const copy of copies)
        expect(copy.resolved).toMatchObject({
            by: { name: 'Tomas Reid' },
            note: null,
            outcome: null,
        })
})

test('a message that arrives after the resolution stays in the desk’s snapshot until it is seen', async ({
    firm,
}) => {
    const { guard, operator } = firm
    const alert = await press(guard)
    await resolve(operator, alert)

    const late = await sendInEmergency(guard, alert.id, 'I am hurt')

    expect(await getCurrent(operator)).toEqual([{ ...late, endedAt: null }])
    expect((await markSeen(operator, late)).endedAt).not.toBeNull()
    expect(await getCurrent(operator)).toEqual([])
})

test('writing to the guard answers the reminder, and the guard’s message does not', async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const desk = await openLive(testServer.url, operator.token)
    const alert = await acknowledge(operator, await press(guard))
    await testServer.advance(10 * MINUTE)
    await desk.next('alert.updated', (frame) => frame.alert.reminding)

    await sendInEmergency(guard, alert.id, 'Hello?')
    expect((await getAlertDetails(firm, alert)).alert.reminding).toBe(true)
    await sendInEmergency(operator, alert.id, 'Still with you')
    expect((await getAlertDetails(firm, alert)).alert.reminding).toBe(false)
})

test('the log has presses, messages, notes and the outcome in order, and marks a late note', async ({
    testServer,
    firm,
}) => {
    const { guard, operator } = firm
    const alert = await press(guard, { note: 'Dock door' })
    const params = { alertId: alert.id }
    const steps = [
        () => sendInEmergency(guard, alert.id, 'Hiding'),
        () => acknowledge(operator, alert),
        () =>
            operator.call(alertsApi.addNote, {
                params,
                body: { note: 'Ref 4482' },
            }),
        () => sendInEmergency(operator, alert.id, 'It is the cleaner'),
        () =>
            operator.call(alertsApi.resolve, {
                params,
                body: { note: 'Cleaner', outcome: 'false_alarm', presses: 1 },
            }),
        () =>
            operator.call(alertsApi.addNote, {
                params,
                body: { note: 'Client told' },
            }),
    ]
    for (const step of steps) {
        await testServer.advance(SECOND)
        await step()
    }

    expect(await getLog(firm, alert)).toEqual([
        'SOS pressed: Dock door',
        'Received by the server',
        `${guard.name} to the desk: Hiding`,
        `Acknowledged by ${operator.name}`,
        `Desk note by ${operator.name}: Ref 4482`,
        `${operator.name} to ${guard.name}: It is the cleaner`,
        `Resolved by ${operator.name} as a false alarm: Cleaner`,
        `Desk note by ${operator.name}, added after the resolution: Client told`,
    ])
})
