import { randomUUID } from 'node:crypto'
import { expect, jest, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { messagesApi } from '@wardline/domain/messages/api'
import type { Round } from '@wardline/domain/rounds/schemas'
import { trackingApi } from '@wardline/domain/tracking/api'
import { openPatrolApp, startedRound } from '../../test/openPatrolApp'
import { openApp } from '../../test/openApp'
import { wrongTagAlert } from '../../test/deskSamples'
import { openOffice } from '../../test/openOffice'
import { NIGHT, PEOPLE } from '../../test/samples'
import {
    type createScriptedNetwork,
    ScriptedRefusal,
} from '../../test/scriptedNetwork'
import { createMemoryStorage } from '../../test/testDevices'
import { createEmptyThread } from './useThreadHeading'

function sampleMessage(round: Round, from: keyof typeof PEOPLE) {
    return {
        id: randomUUID(),
        threadId: round.id,
        sender: PEOPLE[from],
        fromDesk: from !== 'patroller',
        body: 'A van is at gate B',
        photoId: null,
        editedAt: null,
        at: NIGHT,
        receivedAt: NIGHT,
        timeUnverified: false,
    }
}

function withUnread(round: Round, from: keyof typeof PEOPLE) {
    const latest = sampleMessage(round, from)
    const thread = { ...createEmptyThread(round), unread: 1, latest }
    return (server: ReturnType<typeof createScriptedNetwork>) => {
        server.on(messagesApi.threads, { items: [thread], next: null })
        server.on(messagesApi.read, {
            thread,
            messages: { items: [latest], next: null },
        })
        server.on(messagesApi.unread, () => ({ unread: thread.unread }))
        server.on(trackingApi.read, { path: [] })
        server.on(trackingApi.record, { ok: true })
        server.on(messagesApi.markRead, () => {
            thread.unread = 0
            return { ok: true }
        })
    }
}

test('a message reaches a patroller who is verifying, and is read only once it is in view', async () => {
    const round = startedRound()
    const { change, press, server, wait } = await openPatrolApp(
        `/patrol/round/${round.id}/verify`,
        [round],
        { script: withUnread(round, 'operator') },
    )
    expect(
        await screen.findByText('1 new message from the desk'),
    ).toBeOnTheScreen()

    await change({ locked: true })
    await press('Read')
    expect(await screen.findByText('A van is at gate B')).toBeOnTheScreen()
    await wait(100)
    expect(server.callsTo(messagesApi.markRead)).toHaveLength(0)

    await change({ locked: false })
    await wait(100)
    expect(server.callsTo(messagesApi.markRead)).toHaveLength(1)
})

test("an emergency's thread that was never loaded can be written to, edited and deleted offline", async () => {
    const { press, user, queued } = await openPatrolApp(
        `/patrol/thread/${randomUUID()}`,
        [],
    )
    expect(
        await screen.findByText('Earlier messages are not on this phone'),
    ).toBeOnTheScreen()

    await press('Call me')
    expect(await screen.findByText(/· Waiting to send/)).toBeOnTheScreen()
    expect(queued('sendMessage')).toMatchObject([{ body: 'Call me' }])

    await press('Edit or delete: Call me')
    await user.paste(
        await screen.findByDisplayValue('Call me'),
        'Do not call, I am hiding',
    )
    await press('Save')
    await press('Edit or delete: Do not call, I am hiding')
    await press('Delete message')
    await press('Delete')
    expect(await screen.findByText('Message deleted')).toBeOnTheScreen()
    expect(screen.queryByLabelText(/^Edit or delete/)).not.toBeOnTheScreen()
})

test("a patroller's open round is listed before anyone has written, and takes a photo with no text", async () => {
    const { press, queued } = await openPatrolApp('/patrol/messages', [
        startedRound(),
    ])

    await press(/Night perimeter.*Write to the desk/)
    await press('Add a photo')
    await press('Take photo')
    await press('Send')

    expect(queued('sendMessage')).toMatchObject([
        { body: 'Photo', photoId: expect.any(String) },
    ])
})

test('the desk cannot send more than 500 characters, and is told of a refusal for as long as it keeps that draft', async () => {
    const { user, server } = await openApp('/messages', {
        role: 'operator',
        script: withUnread(startedRound(), 'patroller'),
    })
    server.on(messagesApi.send, () => {
        throw new ScriptedRefusal(429, 'Too many attempts.')
    })
    await user.press(await screen.findByRole('button', { name: /Amara Osei/ }))
    const field = await screen.findByPlaceholderText('Message')

    await user.paste(field, 'x'.repeat(501))
    expect(screen.getByText('Use at most 500 characters.')).toBeOnTheScreen()
    expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled()

    await user.paste(field, 'It is expected')
    await user.press(screen.getByRole('button', { name: 'Send' }))
    expect(await screen.findByText('Too many attempts.')).toBeOnTheScreen()
    expect(field).toHaveDisplayValue('It is expected')

    await user.clear(field)
    await act(() => jest.advanceTimersByTimeAsync(0))
    expect(screen.queryByText('Too many attempts.')).not.toBeOnTheScreen()
})

test('text typed while a message is being sent becomes the next draft', async () => {
    const { user, server } = await openApp('/messages', {
        role: 'operator',
        script: withUnread(startedRound(), 'patroller'),
    })
    const reply = Promise.withResolvers()
    server.on(messagesApi.send, () => reply.promise)
    await user.press(await screen.findByRole('button', { name: /Amara Osei/ }))
    const field = await screen.findByPlaceholderText('Message')

    await user.paste(field, 'Stay there.')
    await user.press(screen.getByRole('button', { name: 'Send' }))
    await user.type(field, 'Help')
    await act(async () =>
        reply.resolve(sampleMessage(startedRound(), 'operator')),
    )

    expect(await screen.findByDisplayValue('Help')).toBeOnTheScreen()
})

test('a message that was queued just before the app crashed is not sent again from its draft', async () => {
    const path = `/patrol/thread/${randomUUID()}`
    const rows = new Map<string, string>()
    const first = await openPatrolApp(path, [], {
        devices: { storage: createMemoryStorage(rows) },
    })
    let rowsAtCrash: typeof rows | undefined
    first.services.outbox.store.subscribe(({ items }) => {
        if (items.length > 0) rowsAtCrash ??= new Map(rows)
    })
    await first.user.paste(
        await screen.findByPlaceholderText('Message'),
        'Gate B is open',
    )
    await first.press('Send')
    await screen.unmount()

    const { press, queued } = await openPatrolApp(path, [], {
        devices: { storage: createMemoryStorage(rowsAtCrash) },
    })
    expect(await screen.findByDisplayValue('Gate B is open')).toBeOnTheScreen()
    await press('Send')

    expect(queued('sendMessage')).toMatchObject([{ body: 'Gate B is open' }])
})

test('on a phone, a message from an alert goes to its patroller even before the thread has been read', async () => {
    const alert = wrongTagAlert()
    const { user, server } = await openOffice(`/alert/${alert.id}`, {
        alerts: [alert],
    })
    server.on(messagesApi.send, sampleMessage(startedRound(), 'operator'))

    await user.press(screen.getByRole('button', { name: 'Message patroller' }))
    await user.press(await screen.findByRole('button', { name: 'Understood' }))

    expect(server.callsTo(messagesApi.send)).toMatchObject([
        { body: { recipientIds: [PEOPLE.patroller.id] } },
    ])
    expect(screen.getByText('To Amara Osei')).toBeOnTheScreen()
})

test('a message that is tried again is the same one once its recipients are known, and a new one once they are changed', async () => {
    const round = startedRound()
    const colleague = { id: randomUUID(), name: 'Luis Ferro' }
    const read = Promise.withResolvers()
    const { user, server } = await openApp(`/thread/${round.id}`, {
        role: 'operator',
        script: (scripted) => scripted.on(messagesApi.read, () => read.promise),
    })
    server.on(messagesApi.send, () => {
        throw new ScriptedRefusal(504, 'timedOut', 'Gateway timeout')
    })
    const send = async () => {
        await user.press(screen.getByRole('button', { name: 'Send' }))
        await act(() => jest.advanceTimersByTimeAsync(1000))
    }
    await user.paste(await screen.findByPlaceholderText('Message'), 'Thank you')
    await send()

    const recipients = { usual: [PEOPLE.patroller, colleague], former: [] }
    read.resolve({
        thread: createEmptyThread(round),
        recipients,
        messages: { items: [], next: null },
    })
    await screen.findByText(/^To Amara Osei/)
    await send()
    await user.press(screen.getByText('Change'))
    await user.press(
        await screen.findByRole('checkbox', { name: /Luis Ferro/ }),
    )
    await user.press(screen.getByText('Done'))
    await send()

    const [first, again, readdressed] = server
        .callsTo(messagesApi.send)
        .map(({ body }) => body)
    expect(again.clientId).toBe(first.clientId)
    expect(readdressed.recipientIds).toEqual([PEOPLE.patroller.id])
    expect(readdressed.clientId).not.toBe(first.clientId)
})
