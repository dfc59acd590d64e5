import { randomUUID } from 'node:crypto'
import { messagesApi } from '@wardline/domain/messages/api'
import type { Message } from '@wardline/domain/messages/schemas'
import { reportsApi } from '@wardline/domain/reports/api'
import { HOUR, MINUTE } from '@wardline/domain/time/units'
import { sql } from 'kysely'
import { expect } from 'vitest'
import { planDepot, uploadPhoto } from '../../../dev/server/fixtures/depot.ts'
import { createFirm } from '../../../dev/server/fixtures/firm.ts'
import { openLive } from '../../../dev/server/fixtures/liveClient.ts'
import {
    startRound,
    walkRound,
} from '../../../dev/server/fixtures/roundSteps.ts'
import { getInbox, press, resolve } from '../test/emergencies.ts'
import {
    edit,
    markRead,
    read,
    remove,
    sendMessage,
    countUnread,
} from '../test/messages.ts'
import { NIGHT, test } from '../test/scenario.ts'

const LOCKED = { status: 409, code: 'threadLocked' }

test('a guard and the desk talk, and each side has its own unread count', async ({
    testServer,
    firm,
}) => {
    const { guard, operator, admin } = firm
    const { round } = await planDepot(firm)
    const phone = await openLive(testServer.url, guard.token)
    expect((await read(operator, round.id)).thread).toMatchObject({
        roundName: 'Night perimeter',
        patroller: { name: 'Amara Osei' },
        latest: null,
    })

    const photoId = await uploadPhoto(guard, 'Gate', round.id)
    const first = await sendMessage(guard, round.id, 'The gate is open.', {
        photoId,
    })
    await sendMessage(guard, round.id, 'Shall I close it?')
    const answer = await sendMessage(operator, round.id, 'Yes, please.')

    await phone.next('thread.changed', ({ newFrom }) => newFrom === operator.id)
    expect(first).toMatchObject({ photoId, fromDesk: false })
    expect(await countUnread(guard, operator, admin)).toEqual([1, 2, 2])
    await markRead(admin, first)
    await markRead(guard, answer)
    expect(await countUnread(guard, operator)).toEqual([0, 1])
    expect(
        (await operator.call(messagesApi.threads, { query: {} })).items,
    ).toMatchObject([
        { id: round.id, siteName: 'Harbour Depot', unread: 1, latest: answer },
    ])
})

test('a write sent twice is applied once', async ({ firm }) => {
    const { guard, operator } = firm
    const { round } = await planDepot(firm)
    const [sending, editing] = [guard.newWrite(), guard.newWrite()]
    const [message, copy] = await Promise.all([
        sendMessage(guard, round.id, 'One', sending),
        sendMessage(guard, round.id, 'One', sending),
    ])
    expect(copy).toEqual(message)

    await edit(guard, message, 'Two', editing)
    await edit(guard, message, 'Three')
    await edit(guard, message, 'Two', editing)
    expect((await read(operator, round.id)).messages.items).toMatchObject([
        { body: 'Three', editedAt: NIGHT },
    ])

    await Promise.all([remove(guard, message), remove(guard, message)])
    await sendMessage(guard, round.id, 'One', sending)
    expect((await read(operator, round.id)).messages.items).toEqual([])
    expect(await countUnread(operator)).toEqual([0])
    await expect(edit(guard, message, 'Four')).rejects.toMatchObject({
        status: 404,
    })
    const { threadId: another } = await press(guard)
    await expect(
        sendMessage(guard, another, 'One', sending),
    ).rejects.toMatchObject({
        code: 'clientIdInUse',
    })
})

test('Submit locks messages, in the API and in the database, but new ones are accepted', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const message = await edit(
        guard,
        await sendMessage(guard, round.id, 'Al quiet'),
        'All quiet',
    )
    await testServer.advance(MINUTE)
    await walkRound(guard, round)

    await expect(remove(guard, message)).rejects.toMatchObject(LOCKED)
    await expect(
        edit(guard, message, 'Backdated', guard.newWrite(NIGHT)),
    ).rejects.toMatchObject(LOCKED)
    for (const statement of [
        "update messages set body = 'Rewritten'",
        'update messages set deleted_at = at',
        'update messages set from_desk = true',
        'delete from messages',
    ])
        await expect(sql.raw(statement).execute(testServer.db)).rejects.toThrow(
            'audit record',
        )
    const late = await sendMessage(guard, round.id, 'One more thing')
    const record = await firm.admin.call(reportsApi.record, {
        params: { roundId: round.id },
    })
    expect(record.messages).toMatchObject([message, late])
    expect((await read(guard, round.id)).thread.lockedAt).toBe(NIGHT + MINUTE)
})

test('an edit that syncs after the window is checked by its capture time', async ({
    testServer,
    firm,
}) => {
    const { guard } = firm
    const { round } = await planDepot(firm)
    const message = await sendMessage(guard, round.id, 'Door 4')
    await testServer.advance(2 * HOUR)
    const setBack = {
        clientId: randomUUID(),
        capture: { at: NIGHT, unverified: true },
    }

    await expect(
        edit(guard, message, 'Door 6', guard.newWrite(round.windowEnd)),
    ).rejects.toMatchObject(LOCKED)
    await expect(edit(guard, message, 'Door 6', setBack)).rejects.toMatchObject(
        LOCKED,
    )
    await expect(
        edit(
            guard,
            await sendMessage(guard, round.id, 'Late'),
            'Later',
            guard.newWrite(NIGHT),
        ),
    ).rejects.toMatchObject(LOCKED)
    expect(
        await edit(
            guard,
            message,
            'Door 5',
            guard.newWrite(round.windowEnd - 1),
        ),
    ).toMatchObject({ body: 'Door 5' })
})

test('an emergency outside a round has a thread that any of its presses names', async ({
    firm,
}) => {
    const { guard, operator } = firm
    await press(guard)
    const second = guard.newWrite()
    const alert = await press(guard, second)

    await sendMessage(operator, alert.threadId, 'Can you talk?')
    expect(await countUnread(guard)).toEqual([1])
    const answer = await sendMessage(guard, second.clientId, 'No')
    await edit(guard, answer, 'No. Hiding.')
    await resolve(operator, alert)

    expect((await read(guard, alert.id)).thread).toMatchObject({
        id: alert.id,
        roundName: null,
        patroller: { id: guard.id },
        lockedAt: NIGHT,
        latest: { body: 'No. Hiding.' },
    })
    await expect(remove(guard, answer)).rejects.toMatchObject(LOCKED)
})

test('threads and messages belong to their own people', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    const colleague = await firm.addUser('patroller', 'Ben Okafor')
    const rival = await createFirm(testServer, 'Rival Guarding')
    const message = await sendMessage(firm.guard, round.id, 'Private')
    const emergency = await press(firm.guard)

    for (const outsider of [colleague, rival.operator]) {
        for (const threadId of [round.id, emergency.id]) {
            await expect(read(outsider, threadId)).rejects.toMatchObject({
                status: 404,
            })
            await expect(
                sendMessage(outsider, threadId, 'Hello'),
            ).rejects.toMatchObject({ status: 404 })
        }
        expect(
            (await outsider.call(messagesApi.threads, { query: {} })).items,
        ).toEqual([])
    }
    await expect(remove(firm.admin, message)).rejects.toMatchObject({
        code: 'notYourMessage',
    })
    await expect(sendMessage(firm.guard, round.id, ' ')).rejects.toMatchObject({
        status: 400,
    })
})

test('a message whose photo never came is stored without it', async ({
    firm,
}) => {
    const { round } = await planDepot(firm)
    expect(
        await sendMessage(firm.guard, round.id, 'Look', {
            photoId: randomUUID(),
        }),
    ).toMatchObject({ body: 'Look', photoId: null })
})

test('a message from a silent phone restores contact', async ({
    testServer,
    firm,
}) => {
    const { round } = await planDepot(firm)
    await startRound(firm.guard, round)
    await testServer.advance(6 * MINUTE)

    await sendMessage(firm.guard, round.id, 'I was in the basement.')

    expect(await getInbox(firm)).toMatchObject([
        { facts: { type: 'lost_contact' }, status: 'resolved' },
    ])
})

test('threads and messages page from the latest', async ({ firm }) => {
    const { guard, operator } = firm
    const threadIds: string[] = []
    const sent: Message[] = []
    for (let count = 0; count < 32; count++) {
        const { id } = await resolve(operator, await press(guard))
        threadIds.unshift((await sendMessage(guard, id, 'Sorry')).threadId)
    }
    const oldest = threadIds.pop()!
    for (let count = 0; count < 30; count++)
        sent.unshift(await sendMessage(operator, oldest, String(count)))

    const first = await guard.call(messagesApi.threads, { query: {} })
    const second = await guard.call(messagesApi.threads, {
        query: { cursor: first.next! },
    })
    expect([...first.items, ...second.items].map(({ id }) => id)).toEqual([
        oldest,
        ...threadIds,
    ])
    const { messages } = await read(guard, oldest)
    expect(messages.items).toEqual(sent)
    expect((await read(guard, oldest, messages.next!)).messages).toMatchObject({
        items: [{ body: 'Sorry' }],
        next: null,
    })
    await expect(read(guard, oldest, 'nonsense')).rejects.toMatchObject({
        code: 'staleCursor',
    })
})
