import { usersApi } from '@wardline/domain/accounts/usersApi'
import { plansApi } from '@wardline/domain/plans/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { expect } from 'vitest'
import { planDepot, uploadPhoto } from '../../../dev/server/fixtures/depot.ts'
import type { Actor, Firm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    reportOccurrence,
    startRound,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { press, resolve } from '../test/emergencies.ts'
import {
    getMessageBodies,
    edit,
    getPhoto,
    markRead,
    read,
    remove,
    sendMessage,
    getThreads,
    countUnread,
} from '../test/messages.ts'
import { test as base } from '../test/scenario.ts'

const test = base.extend<{ luis: Actor }>({
    luis: async ({ firm }, use) => {
        await use(await firm.addUser('patroller', 'Luis Ferro'))
    },
})

const UNKNOWN = { status: 404 }

function assign({ operator }: Firm, { id }: Round, ...guards: Actor[]) {
    return operator.call(roundsApi.reassign, {
        params: { roundId: id },
        body: { assigneeIds: guards.map((guard) => guard.id) },
    })
}

function named(...actors: Actor[]) {
    return actors.map(({ id, name }) => ({ id, name }))
}

test('a guard keeps what was written while they were on the round, and the next sees none of it', async ({
    firm,
    luis,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    const photoId = await uploadPhoto(guard, 'Sick note', round.id)
    await sendMessage(guard, round.id, 'I am at the hospital.', { photoId })
    const answer = await sendMessage(operator, round.id, 'Take the night off.')

    await assign(firm, round, luis)

    expect(await getMessageBodies(luis, round.id)).toEqual([])
    expect(await getThreads(luis)).toEqual([])
    expect(await countUnread(guard, luis)).toEqual([1, 0])
    await expect(getPhoto(luis, photoId)).rejects.toMatchObject(UNKNOWN)
    await expect(markRead(luis, answer)).rejects.toMatchObject(UNKNOWN)
    await expect(remove(luis, answer)).rejects.toMatchObject(UNKNOWN)

    const keypad = await uploadPhoto(operator, 'Keypad', round.id)
    await sendMessage(operator, round.id, 'The code is 4471.', {
        photoId: keypad,
    })

    expect(await getMessageBodies(guard, round.id)).toEqual([
        'I am at the hospital.',
        'Take the night off.',
    ])
    expect(await getThreads(guard)).toMatchObject([
        { unread: 1, latest: answer },
    ])
    await expect(getPhoto(guard, keypad)).rejects.toMatchObject(UNKNOWN)
    expect(await getMessageBodies(luis, round.id)).toEqual([
        'The code is 4471.',
    ])
    expect(await getPhoto(luis, keypad)).toEqual(
        await getPhoto(operator, keypad),
    )
})

test('a guard whose phone never saw the round keeps its message, and can answer', async ({
    firm,
    luis,
}) => {
    const { round } = await planDepot(firm)
    await assign(firm, round, luis)
    await sendMessage(firm.operator, round.id, 'Can you take this one?')
    await assign(firm, round, firm.guard)

    await sendMessage(luis, round.id, 'Sorry, I was asleep.')

    expect(await getMessageBodies(luis, round.id)).toEqual([
        'Can you take this one?',
        'Sorry, I was asleep.',
    ])
    expect(await getMessageBodies(firm.guard, round.id)).toEqual([])
})

test("neither a guard's socket nor the order of their threads tells of another's messages", async ({
    testServer,
    firm,
    luis,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    const { round: next } = await planDepot(firm, { site: { name: 'Library' } })
    const hers = await sendMessage(guard, round.id, 'I am ill.')
    await sendMessage(guard, next.id, 'This one too.')
    await assign(firm, round, luis)
    await assign(firm, next, guard, luis)
    const phones = [
        await openLive(testServer.url, guard.token),
        await openLive(testServer.url, luis.token),
    ]

    await edit(guard, hers, 'I am very ill.')
    await markRead(operator, hers)
    await sendMessage(operator, round.id, 'Hi')
    await markRead(luis, await sendMessage(operator, round.id, 'Hello'))

    expect(await getThreads(guard)).toMatchObject([
        { id: next.id },
        { id: round.id },
    ])
    await sendMessage(operator, next.id, 'To you both.')
    const eventCounts = []
    for (const phone of phones) {
        await phone.next(
            'thread.changed',
            ({ threadId }) => threadId === next.id,
        )
        eventCounts.push(
            phone.frames.filter(
                (frame) =>
                    frame.type === 'thread.changed' &&
                    frame.threadId === round.id,
            ).length,
        )
    }
    expect(eventCounts).toEqual([2, 3])
})

test('two assignees each have their own unread count, until one claims the round', async ({
    firm,
    luis,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm, {
        plan: { assigneeIds: [guard.id, luis.id] },
    })
    await sendMessage(guard, round.id, 'I can take it.')
    const message = await sendMessage(operator, round.id, 'Check the roof.')

    await markRead(luis, message)

    expect(await countUnread(guard, luis)).toEqual([1, 0])
    expect(message.recipients).toEqual(named(guard, luis))
    expect((await read(luis, round.id)).recipients.usual).toEqual(named(guard))

    await startRound(guard, round)
    await sendMessage(operator, round.id, 'The hatch code is 12.')
    await sendMessage(luis, round.id, 'May I go home?')
    const photoId = await uploadPhoto(guard, 'Roof', round.id)
    await expect(getPhoto(luis, photoId)).rejects.toMatchObject(UNKNOWN)
    await reportOccurrence(guard, round, { photoIds: [photoId] })

    const shared = ['I can take it.', 'Check the roof.']
    expect(await getMessageBodies(guard, round.id)).toEqual([
        ...shared,
        'The hatch code is 12.',
    ])
    expect(await getMessageBodies(luis, round.id)).toEqual([
        ...shared,
        'May I go home?',
    ])
    expect(await getPhoto(luis, photoId)).toEqual(
        await getPhoto(guard, photoId),
    )
})

test.for(['the desk', 'a change to the plan'])(
    'a message that waited in an outbox does not reach a guard whom %s added meanwhile',
    async (by, { testServer, firm, luis }) => {
        const { guard } = firm
        const { round, plan } = await planDepot(firm)
        const waiting = guard.newWrite()
        await testServer.advance(SECOND)
        if (by === 'the desk') await assign(firm, round, guard, luis)
        else
            await firm.admin.call(plansApi.update, {
                params: { planId: plan.id },
                body: { ...plan, assigneeIds: [guard.id, luis.id] },
            })

        await sendMessage(
            guard,
            round.id,
            'Please do not pair me with Luis.',
            waiting,
        )
        await sendMessage(guard, round.id, 'Hello, Luis.')

        expect(await getMessageBodies(luis, round.id)).toEqual(['Hello, Luis.'])
    },
)

test('the desk is told who gets a message, and one that names its recipients goes to them alone', async ({
    firm,
    luis,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    await sendMessage(guard, round.id, 'I am ill.')
    await assign(firm, round, luis)
    const toHer = { recipientIds: [guard.id] }

    const answer = await sendMessage(
        operator,
        round.id,
        'Get well soon.',
        toHer,
    )

    expect(await countUnread(guard, luis)).toEqual([1, 0])
    expect(answer.recipients).toEqual(named(guard))
    expect((await read(operator, round.id)).recipients).toEqual({
        usual: named(luis),
        former: named(guard),
    })
    expect((await read(luis, round.id)).recipients).toEqual({
        usual: [],
        former: [],
    })
    await expect(
        sendMessage(luis, round.id, 'Hello', toHer),
    ).rejects.toMatchObject({
        code: 'notYourRole',
    })

    await firm.admin.call(usersApi.deactivate, {
        params: { userId: guard.id },
        body: {},
    })

    expect((await read(operator, round.id)).recipients.former).toEqual([])
    await expect(
        sendMessage(operator, round.id, 'Hello', toHer),
    ).rejects.toMatchObject({ code: 'userDeactivated' })
})

test("a guard who calls for help on a round that is now another's hears the desk until it is resolved", async ({
    firm,
    luis,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    await startRound(luis, await assign(firm, round, luis))
    await sendMessage(operator, round.id, 'Luis, the alarm code is 4471.')

    const emergency = await press(guard, { roundId: round.id })
    expect((await read(operator, round.id)).recipients.usual).toEqual(
        named(guard, luis),
    )
    const photoId = await uploadPhoto(operator, 'Exit', round.id)
    await sendMessage(operator, round.id, 'Leave by this door.', { photoId })
    await sendMessage(luis, round.id, 'I am at the gate.')
    await resolve(operator, emergency)
    await sendMessage(guard, round.id, 'I am safe.')
    await sendMessage(operator, round.id, 'Luis, the new code is 9035.')

    expect(await getMessageBodies(guard, round.id)).toEqual([
        'Leave by this door.',
        'I am safe.',
    ])
    expect(await getPhoto(guard, photoId)).toEqual(
        await getPhoto(operator, photoId),
    )
    expect(await getMessageBodies(luis, round.id)).not.toContain('I am safe.')
})

test('after a further press on another round, the guard and the desk still reach only each other', async ({
    firm,
    luis,
}) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    const { round: next } = await planDepot(firm, { site: { name: 'Library' } })
    await press(guard, { roundId: round.id })
    await startRound(luis, await assign(firm, round, luis))
    await startRound(guard, next)
    const again = guard.newWrite()
    const { threadId } = await press(guard, { ...again, roundId: next.id })

    await sendMessage(guard, again.clientId, 'I am in the library.')
    await sendMessage(operator, threadId, 'Stay there.', {
        recipientIds: [guard.id],
    })

    expect(await getMessageBodies(guard, threadId)).toEqual([
        'I am in the library.',
        'Stay there.',
    ])
    expect(await countUnread(guard, luis)).toEqual([1, 0])
    expect(await getThreads(luis)).toEqual([])
})
