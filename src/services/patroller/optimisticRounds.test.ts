import { expect, test } from '@jest/globals'
import { roundsApi } from '@wardline/domain/rounds/api'
import { type TestPhone, startTestPhone } from '../../test/testPhone'
import { PEOPLE } from '../../test/samples'
import { applyOutboxToMessages } from './optimisticMessages'

const REPORT = {
    category: 'damage' as const,
    severity: 'low' as const,
    description: 'The fence is cut.',
    photoIds: [],
}

async function verifyGate({ app, round }: TestPhone) {
    const { id, nfcUid } = round.visits[0].checkpoint
    await app.patrol.verify(round.id, {
        checkpointId: id,
        tagUid: nfcUid,
        photoId: null,
        fix: null,
    })
}

test('a round walked offline shows every step, and never steps back while it syncs', async () => {
    const phone = await startTestPhone()
    const { round, app } = phone
    await phone.set({ airplane: true })
    await app.patrol.start(round)
    await verifyGate(phone)
    for (const { checkpoint } of round.visits.slice(1))
        await app.patrol.skip(round.id, {
            checkpointId: checkpoint.id,
            reason: 'The way is flooded.',
        })
    await app.patrol.submit(round.id)
    const seen = new Set<string>()
    app.outbox.store.subscribe(() => {
        const { status, progress } = phone.shown()
        seen.add([status, ...progress].join())
    })

    await phone.set({ airplane: false })

    expect(phone.outbox().items).toEqual([])
    expect([...seen]).toEqual(['completed,verified,skipped,skipped'])
})

test('a list that was read before a step and lands after it does not undo it', async () => {
    const phone = await startTestPhone()
    await phone.app.patrol.start(phone.round)
    await verifyGate(phone)
    await phone.settle()

    phone.server.state.round = phone.round
    await phone.readList()

    expect(phone.shown().progress[0]).toBe('verified')
})

test.each([
    ['before the reply is stored', 'setItem', 'wardline.round.'],
    ['before the item is removed', 'removeItem', 'wardline.outbox.'],
])(
    'an app that is killed %s still shows the step when it opens offline',
    async (_when, fatalCall, fatalKey) => {
        const phone = await startTestPhone()
        await phone.app.patrol.start(phone.round)
        await phone.settle()
        phone.state.killBefore = (call, key) =>
            call === fatalCall && String(key).startsWith(fatalKey)
        await verifyGate(phone)
        await phone.settle()
        expect(phone.isKilled()).toBe(true)

        await phone.set({ airplane: true })
        await phone.restart()

        expect(phone.shown()).toMatchObject({
            status: 'in_progress',
            progress: ['verified', 'pending', 'pending'],
        })
        await phone.set({ airplane: false })
        expect(phone.stored(roundsApi.verify)).toHaveLength(1)
        expect(phone.outbox().items).toEqual([])
    },
)

test('a round that is withdrawn while it is being walked stays in view', async () => {
    const phone = await startTestPhone()
    phone.server.injectFaults(({ body }) => (body.clientId ? 500 : undefined))
    await phone.app.patrol.start(phone.round)

    phone.server.state.listed = false
    await phone.readList()

    expect(phone.shown()).toMatchObject({
        id: phone.round.id,
        status: 'in_progress',
    })
})

test('an occurrence can be reported, edited and deleted before any of it has synced', async () => {
    const phone = await startTestPhone()
    const { patrol } = phone.app
    await phone.set({ airplane: true })

    await patrol.reportOccurrence(phone.round.id, REPORT)
    const [{ id }] = phone.shown().occurrences
    await patrol.editOccurrence(phone.round.id, id, {
        ...REPORT,
        severity: 'high',
    })
    expect(phone.shown().occurrences).toMatchObject([
        { id, severity: 'high', by: PEOPLE.patroller },
    ])

    await patrol.deleteOccurrence(phone.round.id, id)
    expect(phone.shown().occurrences).toEqual([])
})

test('a message shows as waiting, and stays in view between its delivery and the next read of the thread', async () => {
    const phone = await startTestPhone()
    const thread = (read = []) =>
        applyOutboxToMessages(
            phone.round.id,
            read,
            phone.outbox(),
            PEOPLE.patroller,
        )
    await phone.set({ airplane: true })
    await phone.sendMessage('one')
    await phone.sendMessage('tow')
    await phone.app.patrol.editMessage(phone.round.id, thread()[0].id, 'two')
    expect(thread()).toMatchObject([
        { body: 'two', delivery: 'waiting' },
        { body: 'one', delivery: 'waiting' },
    ])

    await phone.set({ airplane: false })

    expect(thread()).toMatchObject([
        { body: 'two', delivery: 'sent' },
        { body: 'one', delivery: 'sent' },
    ])
    expect(thread(thread())).toHaveLength(2)
})
