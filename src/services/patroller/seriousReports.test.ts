import { expect, test } from '@jest/globals'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { photosApi } from '@wardline/domain/photos/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { TINY_JPEG } from '../../test/testDevices'
import { startTestPhone, type TestPhone } from '../../test/testPhone'

const { report, edit, remove } = occurrencesApi
const CROWBAR = {
    category: 'intrusion',
    severity: 'high',
    description: 'Two men inside with a crowbar',
    photoIds: [],
} as const

function hangUploads({ server }: TestPhone) {
    server.injectFaults(({ endpoint }) =>
        endpoint === photosApi.upload ? 'hang' : undefined,
    )
}

const getUnsent = ({ app }: TestPhone) =>
    app.seriousReports.store.getState().unsentIds

test('a high occurrence passes a hanging upload, a low one waits, and the photos follow', async () => {
    const phone = await startTestPhone()
    const { patrol, photos } = phone.app
    hangUploads(phone)
    await phone.sendMessage('Look', await photos.save(TINY_JPEG))
    const photoIds = [await photos.save(TINY_JPEG)]

    await patrol.reportOccurrence(phone.round.id, {
        ...CROWBAR,
        severity: 'low',
    })
    await patrol.reportOccurrence(phone.round.id, { ...CROWBAR, photoIds })
    expect(getUnsent(phone)).toHaveLength(1)
    await phone.settle()

    expect(phone.stored(report)).toMatchObject([{ body: { severity: 'high' } }])
    expect(getUnsent(phone)).toEqual([])

    phone.server.clearFaults()
    await phone.restart()
    await phone.advanceTime(5 * SECOND)

    expect(phone.stored(report)).toHaveLength(2)
    expect(
        phone.server.requests
            .filter(({ endpoint }) => endpoint.method !== 'GET')
            .slice(-2),
    ).toMatchObject([
        { params: { photoId: photoIds[0] } },
        { body: { photoIds } },
    ])
})

test('one that is edited up to high with no signal goes first and in order, with its own times, after a restart', async () => {
    const phone = await startTestPhone()
    const { patrol, photos } = phone.app
    await phone.set({ airplane: true })
    await phone.sendMessage('Look', await photos.save(TINY_JPEG))
    const reportedAt = Date.now()
    await patrol.reportOccurrence(phone.round.id, {
        ...CROWBAR,
        severity: 'low',
    })
    await phone.advanceTime(MINUTE, MINUTE)
    const [{ id }] = phone.shown().occurrences
    await patrol.editOccurrence(phone.round.id, id, CROWBAR)
    await patrol.deleteOccurrence(phone.round.id, id)
    await phone.restart()
    expect(getUnsent(phone)).toEqual([id])
    expect(phone.app.unsentWork().items).toBe(4)

    hangUploads(phone)
    await phone.set({ airplane: false })
    await phone.advanceTime(4 * SECOND)

    expect(phone.server.records.map(({ endpoint }) => endpoint)).toEqual([
        report,
        edit,
        remove,
    ])
    expect(phone.stored(report)).toMatchObject([
        { body: { capture: { at: reportedAt } } },
    ])
})
