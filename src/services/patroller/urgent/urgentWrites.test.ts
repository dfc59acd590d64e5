import { randomUUID } from 'node:crypto'
import { expect, jest, test } from '@jest/globals'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { conversationApi } from '@wardline/domain/messages/conversationApi'
import { photosApi } from '@wardline/domain/photos/api'
import { SECOND } from '@wardline/domain/time/units'
import { TINY_JPEG } from '../../../test/testDevices'
import {
    COLLEAGUE,
    startTestPhone,
    type TestPhone,
} from '../../../test/testPhone'

const { send, markSeen } = conversationApi

async function inEmergency() {
    const phone = await startTestPhone()
    phone.app.sos.press()
    await phone.settle()
    return phone
}

const paramsOf = (phone: TestPhone) => ({
    emergencyId: phone.app.sos.store.getState().pressId!,
})

async function write(phone: TestPhone, ...lines: string[]) {
    for (const body of lines)
        phone.app.urgent.send('emergencyMessage', {
            params: paramsOf(phone),
            body: { body },
        })
    await phone.settle()
}

const storedLines = (phone: TestPhone) =>
    phone.stored(send).map(({ body }) => body.body)

async function queuePhotos(phone: TestPhone, count: number) {
    for (let photo = 0; photo < count; photo += 1)
        await phone.sendMessage('Look', await phone.app.photos.save(TINY_JPEG))
}

test('with 3 photos stuck in the outbox, a write goes at once', async () => {
    const phone = await inEmergency()
    phone.server.injectFaults(({ endpoint }) =>
        endpoint === photosApi.upload ? 'hang' : undefined,
    )
    await queuePhotos(phone, 3)

    await write(phone, 'I am hurt')

    expect(storedLines(phone)).toEqual(['I am hurt'])
    expect(phone.app.unsentWork().items).toBe(3)
})

test('after a restart with no signal, the press goes first, then the writes in order, then the outbox', async () => {
    const phone = await startTestPhone()
    await phone.set({ airplane: true })
    await queuePhotos(phone, 1)
    phone.app.sos.press()
    await write(phone, 'I am hurt', 'By the gate')
    await phone.restart()
    expect(phone.app.unsentWork()).toEqual({ sos: true, items: 3 })

    await phone.set({ airplane: false })
    await phone.advanceTime(4 * SECOND)

    expect(
        phone.server.records.map(({ endpoint }) => endpoint).slice(0, 4),
    ).toEqual([sosApi.press, send, send, photosApi.upload])
    expect(storedLines(phone)).toEqual(['I am hurt', 'By the gate'])
    expect([...phone.rows.keys()].join()).not.toContain('urgent')
})

test('a write whose reply is lost is stored once, and its result is given once', async () => {
    const phone = await inEmergency()
    const onResult = jest.fn()
    phone.app.urgent.onResult('emergencyMessage', onResult)
    phone.server.injectFaults(({ endpoint }) =>
        endpoint === send && phone.tries(send).length <= 2
            ? 'loseReply'
            : undefined,
    )

    await write(phone, 'Yes')
    await phone.advanceTime(15 * SECOND)

    expect(storedLines(phone)).toEqual(['Yes'])
    expect(onResult.mock.calls).toMatchObject([
        [{ messages: [{ body: 'Yes' }] }, {}],
    ])
})

test('refused text is kept with the reason, and holds nothing up', async () => {
    const phone = await inEmergency()
    phone.server.injectFaults(({ body }) =>
        body?.body === 'First' ? 400 : undefined,
    )

    await write(phone, 'First', 'Second')
    await phone.restart()

    expect(storedLines(phone)).toEqual(['Second'])
    expect(phone.app.urgent.store.getState().items).toMatchObject([
        { body: { body: 'First' }, refusal: expect.any(String) },
    ])
})

test('a write on which the server keeps failing holds up neither another topic nor the outbox', async () => {
    const phone = await inEmergency()
    phone.server.injectFaults(({ endpoint }) =>
        endpoint === markSeen ? 500 : undefined,
    )
    phone.app.urgent.send('emergencyMessagesSeen', {
        params: paramsOf(phone),
        body: { messageId: randomUUID() },
    })

    await write(phone, 'No')
    await queuePhotos(phone, 1)

    expect(storedLines(phone)).toEqual(['No'])
    expect(phone.stored(photosApi.upload)).toHaveLength(1)
})

test.each(['diskFull', 'diskHangs'])('it is sent though %s', async (fault) => {
    const phone = await inEmergency()
    phone.state[fault] = true

    await write(phone, 'I am hurt')

    expect(storedLines(phone)).toEqual(['I am hurt'])
})

test('in a pocket, the location task sends it', async () => {
    const phone = await inEmergency()
    phone.server.injectFaults(() => 'wifiPage')
    await write(phone, 'I am hurt')
    phone.server.injectFaults(() => undefined)

    await phone.runBackgroundTask(15 * SECOND)

    expect(storedLines(phone)).toEqual(['I am hurt'])
})

test("one patroller's write is not sent as the next one's, and waits for its author", async () => {
    const phone = await inEmergency()
    await phone.set({ airplane: true })
    await write(phone, 'I am hurt')

    await phone.signIn(COLLEAGUE)
    await phone.set({ airplane: false })
    await phone.advanceTime(4 * SECOND)
    expect(storedLines(phone)).toEqual([])

    await phone.signIn()
    expect(storedLines(phone)).toEqual(['I am hurt'])
})
