import { expect, test } from '@jest/globals'
import { messagesApi } from '@wardline/domain/messages/api'
import { photosApi } from '@wardline/domain/photos/api'
import { DAY } from '@wardline/domain/time/units'
import { startTestPhone } from '../../../test/testPhone'
import { PEOPLE } from '../../../test/samples'
import { TINY_JPEG } from '../../../test/testDevices'
// Phones hold rows like these while they are updated. Add a fixture for a new format, and never edit this one.
import format1 from './format1.fixture.json'
import { ENDPOINTS } from './writes'

const AUTHOR = PEOPLE.patroller.id

test('all that was stored in format 1 opens whole and is sent as it was captured', async () => {
    const { items, sos, photo } = format1
    const phone = await startTestPhone()
    for (const endpoint of Object.values(ENDPOINTS))
        phone.server.on(endpoint, () => phone.round)
    for (const item of items.toReversed())
        phone.rows.set(
            `wardline.outbox.${AUTHOR}.${item.clientId}`,
            JSON.stringify(item),
        )
    phone.rows.set(`wardline.sos.${AUTHOR}`, JSON.stringify(sos))
    phone.rows.set(`wardline.photo.${photo.id}`, JSON.stringify(photo.facts))
    await phone.app.devices.photoFiles.save(`taken-${photo.id}.jpg`, TINY_JPEG)

    await phone.restart()

    const sent = phone.server.records.filter(({ body }) => body.clientId)
    const toCall = ({ kind, params, payload, clientId, capture, at }) => ({
        endpoint: { path: ENDPOINTS[kind].path },
        params,
        body: { ...payload, clientId, capture: { ...capture, reckonedAt: at } },
    })
    // The occurrence is a high one, so its writes go ahead of the others.
    const goesAhead = ({ kind }) => kind.endsWith('Occurrence')
    const queues = [
        sos.unsent.map(({ kind, at, pressId, ...body }) => ({ body })),
        items.filter(goesAhead).map(toCall),
        items.filter((item) => !goesAhead(item)).map(toCall),
    ]
    for (const calls of queues) {
        const ids = calls.map(({ body }) => body.clientId)
        expect(
            sent.filter(({ body }) => ids.includes(body.clientId)),
        ).toMatchObject(calls)
    }
    expect(sent).toHaveLength(queues.flat().length)
    expect(sent[0]).toMatchObject(queues[0][0])
    expect(phone.stored(photosApi.upload)).toMatchObject([
        { query: { at: String(photo.facts.at), lat: String(photo.facts.lat) } },
    ])
})

test('a row that cannot be read is counted, kept with its photo, and blocks nothing', async () => {
    const phone = await startTestPhone()
    const photoId = await phone.app.photos.save(TINY_JPEG)
    const strange = [
        [`wardline.outbox.${AUTHOR}.torn`, `{"format":1,"photoId":"${photoId}`],
        [
            `wardline.outbox.${AUTHOR}.later`,
            JSON.stringify({ ...format1.items[0], format: 2 }),
        ],
    ]
    for (const [key, row] of strange) phone.rows.set(key, row)
    await phone.set({ clockAhead: 2 * DAY })

    await phone.restart()
    await phone.sendMessage('Still here')

    expect(phone.stored(messagesApi.send)).toEqual(phone.server.records)
    expect(phone.outbox()).toMatchObject({ items: [], unreadable: 2 })
    expect([...phone.rows]).toEqual(expect.arrayContaining(strange))
    expect(await phone.files()).toHaveLength(1)
})
