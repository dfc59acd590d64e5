import { expect, test } from '@jest/globals'
import { messagesApi } from '@wardline/domain/messages/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import {
    AMARA,
    COLLEAGUE,
    type TestPhone,
    startTestPhone,
} from '../../../test/testPhone'

const WILL_SYNC = 'Saved on this phone. It will sync when it can.'

const getSentMessages = (phone: TestPhone) =>
    phone.stored(messagesApi.send).map(({ body }) => body.body)
const failMessages = (phone: TestPhone, fault) =>
    phone.server.injectFaults(({ endpoint }) =>
        endpoint === messagesApi.send ? fault : undefined,
    )

test('work done offline outlives a restart, and goes in order the moment the connection is back', async () => {
    const phone = await startTestPhone()
    await phone.set({ airplane: true })
    await phone.sendMessage('one')
    await phone.sendMessage('two')
    await phone.restart()
    await phone.sendMessage('three')
    expect(phone.app.unsentWork()).toEqual({ sos: false, items: 3 })

    await phone.set({ airplane: false })

    expect(getSentMessages(phone)).toEqual(['one', 'two', 'three'])
    await phone.restart()
    expect(phone.tries(messagesApi.send)).toHaveLength(3)
    expect(phone.app.unsentWork().items).toBe(0)
})

test('the wait between tries doubles from 5 s to 5 min, and starts over once something has gone', async () => {
    const phone = await startTestPhone()
    failMessages(phone, 500)
    await phone.sendMessage('one')

    await phone.advanceTime(16 * MINUTE, 5 * SECOND)

    const times = phone.tries(messagesApi.send).map(({ at }) => at / SECOND)
    expect(times.slice(1).map((at, index) => at - times[index])).toEqual([
        5, 10, 20, 40, 80, 160, 300, 300,
    ])
    expect(phone.outbox().items).toMatchObject([
        { attempts: 9, lastError: 'The server answered 500.' },
    ])

    phone.server.clearFaults()
    await phone.foreground()
    expect(getSentMessages(phone)).toEqual(['one'])
    failMessages(phone, 500)
    await phone.sendMessage('two')
    expect(phone.outbox().stall?.retryAt).toBe(Date.now() + 5 * SECOND)
})

test.each([408, 429, 503, 'hang', 'loseReply', 'wifiPage'])(
    'an answer of %s is no delivery: the item waits, the guard is told, and it is stored once',
    async (fault) => {
        const phone = await startTestPhone()
        failMessages(phone, fault)
        await phone.sendMessage('one')
        await phone.sendMessage('two')
        await phone.advanceTime(15 * SECOND)
        expect(phone.outbox().items).toMatchObject([
            { status: 'waiting' },
            { status: 'waiting', attempts: 0 },
        ])
        expect(phone.app.toasts.getState().text).toBe(WILL_SYNC)

        phone.server.clearFaults()
        await phone.advanceTime(5 * MINUTE, 5 * SECOND)

        expect(getSentMessages(phone)).toEqual(['one', 'two'])
        expect(phone.outbox().items).toEqual([])
    },
)

test('what goes straight through needs no toast, and what waits gets one however often it is tried', async () => {
    const phone = await startTestPhone()
    await phone.sendMessage('one')
    expect(phone.app.toasts.getState().shown).toBe(0)

    await phone.set({ airplane: true })
    await phone.sendMessage('two')
    await phone.advanceTime(MINUTE)

    expect(phone.app.toasts.getState().shown).toBe(1)
})

test('the background task sends as soon as there is signal, but gives a failing server its time', async () => {
    const phone = await startTestPhone()
    failMessages(phone, 'wifiPage')
    await phone.sendMessage('one')
    phone.server.clearFaults()
    await phone.runBackgroundTask(SECOND)
    expect(getSentMessages(phone)).toEqual(['one'])

    failMessages(phone, 503)
    await phone.sendMessage('two')
    await phone.runBackgroundTask(5 * SECOND)
    phone.server.clearFaults()
    await phone.runBackgroundTask(7 * SECOND)
    expect(getSentMessages(phone)).toEqual(['one'])
    await phone.runBackgroundTask(3 * SECOND)
    expect(getSentMessages(phone)).toEqual(['one', 'two'])
})

test('a link that answers reads and drops writes is not hammered', async () => {
    const phone = await startTestPhone()
    failMessages(phone, 'wifiPage')
    await phone.sendMessage('one')

    for (let count = 0; count < 20; count += 1) await phone.readList()

    expect(phone.tries(messagesApi.send)).toHaveLength(2)
})

test('item 2 of 5 gets a 400: four are delivered, and one is kept until it is fixed, with its first capture time', async () => {
    const phone = await startTestPhone()
    await phone.set({ airplane: true })
    const writtenAt = Date.now()
    for (const text of ['1', '2', '3', '4', '5']) await phone.sendMessage(text)
    phone.server.injectFaults(({ body }) =>
        body.body === '2' ? 400 : undefined,
    )

    await phone.set({ airplane: false })
    await phone.restart()
    await phone.advanceTime(10 * MINUTE, MINUTE)

    expect(getSentMessages(phone)).toEqual(['1', '3', '4', '5'])
    const [draft] = phone.outbox().items
    expect(draft).toMatchObject({
        status: 'refused',
        attempts: 1,
        lastError: 'The server answered 400.',
        payload: { body: '2' },
    })

    await phone.app.outbox.correct(draft.clientId, {
        text: 'two',
        keepPhotos: true,
    })
    await phone.settle()
    expect(phone.stored(messagesApi.send).at(-1)?.body).toMatchObject({
        body: 'two',
        capture: { at: writtenAt },
    })
    expect(phone.outbox().items).toEqual([])
})

test('refused text can be discarded with the changes made to it, and refused evidence can only be tried again', async () => {
    const phone = await startTestPhone()
    const { patrol, outbox } = phone.app
    phone.server.injectFaults(({ body }) => (body.clientId ? 409 : undefined))
    await patrol.start(phone.round)
    await phone.sendMessage('draft')
    const [start, message] = phone.outbox().items
    await patrol.deleteMessage(phone.round.id, message.clientId)
    await phone.settle()
    expect(phone.shown().status).toBe('scheduled')

    await outbox.discard(start.clientId)
    await outbox.discard(message.clientId)
    expect(phone.outbox().items).toMatchObject([{ kind: 'start' }])

    phone.server.clearFaults()
    await outbox.retry([start.clientId])
    await phone.settle()
    expect(phone.stored(roundsApi.start)).toHaveLength(1)
    expect(phone.shown().status).toBe('in_progress')
})

test('a 401 pauses the queue until its author signs in again, and the next user sees and sends none of it', async () => {
    const phone = await startTestPhone()
    phone.server.injectFaults(({ token }) =>
        token === AMARA.token ? 401 : undefined,
    )
    await phone.app.patrol.start(phone.round)
    await phone.sendMessage('mine')
    await phone.advanceTime(10 * MINUTE, MINUTE)
    expect(phone.tries(roundsApi.start)).toHaveLength(1)

    await phone.signIn(COLLEAGUE)
    expect(phone.outbox()).toMatchObject({ items: [], stall: null })
    expect(phone.shown()).toBeUndefined()
    expect(phone.app.locationWatcher.store.getState().roundId).toBeNull()
    await phone.sendMessage('theirs')
    await phone.advanceTime(10 * MINUTE, MINUTE)

    await phone.signIn({ ...AMARA, token: 'amara-2' })
    expect(
        phone.server.records.map(({ token, body }) => [token, body.body]),
    ).toEqual([
        ['colleague-1', 'theirs'],
        ['amara-2', undefined],
        ['amara-2', 'mine'],
    ])
})

test('signing in again on the same account lets a paused queue go on', async () => {
    const phone = await startTestPhone()
    phone.server.injectFaults(({ token }) =>
        token === AMARA.token ? 401 : undefined,
    )
    await phone.sendMessage('one')

    await phone.signIn({ ...AMARA, token: 'amara-2' })

    expect(getSentMessages(phone)).toEqual(['one'])
})

test('a full disk is said plainly, and nothing is shown as saved', async () => {
    const phone = await startTestPhone()
    await phone.set({ airplane: true })
    phone.state.diskFull = true

    await expect(phone.app.patrol.start(phone.round)).rejects.toThrow(
        'Not saved: this phone’s storage is full.',
    )
    await expect(phone.sendMessage('one')).rejects.toThrow('Not saved')

    expect(phone.shown().status).toBe('scheduled')
    expect(phone.outbox()).toMatchObject({ items: [], diskFull: true })
    expect(phone.app.toasts.getState().text).toBeNull()
    phone.state.diskFull = false
    await phone.sendMessage('one')
    expect(phone.outbox().diskFull).toBe(false)
})

test('a record made after the clock was set back is marked, across a restart, until the clock agrees with the server', async () => {
    const phone = await startTestPhone()
    await phone.sendMessage('honest')
    await phone.set({ clockAhead: -HOUR })
    await phone.restart()
    await phone.sendMessage('set back')
    await phone.sendMessage('still set back')
    await phone.set({ clockAhead: 24 * HOUR })
    await phone.sendMessage('far ahead')
    await phone.set({ clockAhead: 0 })
    await phone.sendMessage('put right')
    await phone.sendMessage('trusted again')

    expect(
        phone
            .stored(messagesApi.send)
            .map(({ body }) => body.capture.unverified),
    ).toEqual([false, true, true, false, true, false])
})

test('work still counts as unsent, and is sent, after its author has become an operator', async () => {
    const phone = await startTestPhone()
    const { membership } = AMARA.account
    const user = { ...membership.user, role: 'operator' }
    await phone.set({ airplane: true })
    await phone.app.patrol.start(phone.round)

    await phone.signIn({
        ...AMARA,
        account: { ...AMARA.account, membership: { ...membership, user } },
    })
    await phone.restart()
    expect(phone.app.unsentWork().items).toBeGreaterThan(0)
    await phone.set({ airplane: false })

    expect(phone.stored(roundsApi.start)).toHaveLength(1)
    expect(phone.app.unsentWork().items).toBe(0)
})
