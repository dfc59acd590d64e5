import { randomUUID } from 'node:crypto'
import { expect, jest, test } from '@jest/globals'
import { messagesApi } from '@wardline/domain/messages/api'
import { photosApi } from '@wardline/domain/photos/api'
import { DAY, MINUTE, SECOND } from '@wardline/domain/time/units'
import { COLLEAGUE, startTestPhone } from '../../../test/testPhone'
import { DEPOT, sampleRound } from '../../../test/samples'
import { TINY_JPEG } from '../../../test/testDevices'
import { getDraftKey } from '../../drafts'

test('a photo waits as a file, goes before its record with when and where it was taken, and is then removed', async () => {
    const phone = await startTestPhone({ phone: { point: DEPOT } })
    phone.app.locationWatcher.watch()
    await phone.set({ airplane: true })
    const takenAt = Date.now()
    const photoId = await phone.app.photos.save(TINY_JPEG)
    await phone.sendMessage('Look', photoId)
    await phone.advanceTime(MINUTE)
    await phone.restart()
    expect(await phone.app.photos.getUri(photoId, 'stamped')).toMatch(/^file:/)

    await phone.set({ airplane: false })

    const [photo, message] = phone.server.records
    expect(photo).toMatchObject({
        params: { photoId },
        query: {
            at: String(takenAt),
            lat: String(DEPOT.lat),
            threadId: phone.round.id,
        },
    })
    expect([...photo.body.bytes]).toEqual([...TINY_JPEG])
    expect(message.body).toMatchObject({ photoId })
    expect(await phone.files()).toEqual([])
    expect([...phone.rows.keys()].join()).not.toContain(photoId)
    expect(await phone.app.photos.getUri(photoId, 'stamped')).toBe(
        'data:image/jpeg;base64,/9j/2Q==',
    )
})

test('a photo that the server has is not uploaded again when its record has to be', async () => {
    const phone = await startTestPhone()
    phone.server.injectFaults(({ endpoint }) =>
        endpoint === messagesApi.send ? 500 : undefined,
    )
    await phone.sendMessage('Look', await phone.app.photos.save(TINY_JPEG))
    phone.server.clearFaults()

    await phone.advanceTime(5 * SECOND)

    expect(phone.stored(messagesApi.send)).toHaveLength(1)
    expect(phone.tries(photosApi.upload)).toHaveLength(1)
})

test('text whose photo is refused can be sent without it', async () => {
    const phone = await startTestPhone()
    phone.server.injectFaults(({ endpoint }) =>
        endpoint === photosApi.upload ? 415 : undefined,
    )
    await phone.sendMessage('Look', await phone.app.photos.save(TINY_JPEG))
    const [{ clientId, status }] = phone.outbox().items
    expect(status).toBe('refused')

    await phone.app.outbox.correct(clientId, {
        text: 'Look',
        keepPhotos: false,
    })
    await phone.settle()

    expect(phone.server.records).toMatchObject([
        { body: { body: 'Look', photoId: null } },
    ])
})

test('a photo that needs three minutes on a slow link is given them', async () => {
    const phone = await startTestPhone()
    phone.server.injectFaults(({ endpoint }) =>
        endpoint === photosApi.upload ? 'hang' : undefined,
    )
    await phone.sendMessage('Look', await phone.app.photos.save(TINY_JPEG))

    await phone.advanceTime(3.5 * MINUTE, 5 * SECOND)
    expect(phone.tries(photosApi.upload)).toHaveLength(3)
    await phone.advanceTime(3 * MINUTE, 5 * SECOND)

    expect(phone.tries(photosApi.upload)).toHaveLength(3)
    expect(phone.outbox().sending).toBe(true)
})

test('a photo that cannot be read is set aside with its record, and holds nothing else up', async () => {
    const phone = await startTestPhone()
    const read = jest
        .spyOn(phone.app.devices.photoFiles, 'read')
        .mockRejectedValue(new Error('EIO'))
    await phone.sendMessage('Look', await phone.app.photos.save(TINY_JPEG))
    await phone.sendMessage('All quiet')
    await phone.advanceTime(15 * SECOND)

    expect(phone.server.records).toMatchObject([
        { body: { body: 'All quiet' } },
    ])
    const [{ clientId, lastError }] = phone.outbox().items
    expect(lastError).toContain('photo could not be read')

    read.mockRestore()
    await phone.app.outbox.retry([clientId])
    await phone.settle()
    expect(phone.stored(photosApi.upload)).toHaveLength(1)
    expect(phone.outbox().items).toEqual([])
})

test('a photo that never joined a record goes after a day, and one in anyone’s queue or draft stays', async () => {
    const phone = await startTestPhone()
    await phone.set({ airplane: true })
    const queued = await phone.app.photos.save(TINY_JPEG)
    await phone.sendMessage('Look', queued)
    const drafted = await phone.app.photos.save(TINY_JPEG)
    phone.app.drafts.save(getDraftKey(randomUUID(), 'message.1'), {
        photoId: drafted,
    })
    await phone.app.photos.save(TINY_JPEG)
    await phone.signIn(COLLEAGUE)
    await phone.set({ clockAhead: 2 * DAY })
    const justTaken = await phone.app.photos.save(TINY_JPEG)

    await phone.restart()

    expect(await phone.files()).toEqual([
        `taken-${queued}.jpg`,
        `taken-${drafted}.jpg`,
        `taken-${justTaken}.jpg`,
    ])
})

test('a photo that does not fit on the disk is refused in plain words', async () => {
    const phone = await startTestPhone()
    phone.state.diskFull = true

    await expect(phone.app.photos.save(TINY_JPEG)).rejects.toThrow(
        'storage is full',
    )
})

test('the reference photos of today’s rounds open offline, and are gone for the next user', async () => {
    const round = sampleRound()
    const photoId = randomUUID()
    round.visits[2].checkpoint.refPhotoId = photoId
    const phone = await startTestPhone({ round })
    await phone.readList()
    expect(phone.tries(photosApi.read)).toHaveLength(1)

    await phone.set({ airplane: true })
    await phone.restart()
    expect(await phone.app.photos.getUri(photoId, 'thumbnail')).toMatch(
        /^file:/,
    )

    await phone.signIn(COLLEAGUE)
    expect(await phone.files()).toEqual([])
})
