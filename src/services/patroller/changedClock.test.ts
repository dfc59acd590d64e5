import { expect, test } from '@jest/globals'
import { messagesApi } from '@wardline/domain/messages/api'
import { photosApi } from '@wardline/domain/photos/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { DEPOT } from '../../test/samples'
import { TINY_JPEG } from '../../test/testDevices'
import { startTestPhone } from '../../test/testPhone'

test('steps, tracks and photos carry the time that the phone knew, though its clock was put right before they went', async () => {
    const phone = await startTestPhone({
        phone: { point: DEPOT, clockAhead: -10 * MINUTE },
    })
    await phone.set({ airplane: true })
    await phone.app.patrol.start(phone.round)
    await phone.advanceTime(10 * SECOND)
    await phone.sendMessage('Gate', await phone.app.photos.save(TINY_JPEG))

    await phone.set({ clockAhead: 0 })
    await phone.set({ airplane: false })

    const times = [
        ...[roundsApi.start, trackingApi.record, messagesApi.send].map(
            (endpoint) =>
                phone.stored(endpoint).find(({ body }) => body.capture).body
                    .capture,
        ),
        phone.stored(photosApi.upload)[0].query,
    ]
    expect(
        times.map(({ at, reckonedAt }) => (reckonedAt - at) / MINUTE),
    ).toEqual([10, 10, 10, 10])
})

test('a reply that waited while the app was suspended is no measure of its clock', async () => {
    const { app, server } = await startTestPhone()
    const { clock } = app.devices
    const now = clock.now.bind(clock)
    server.on(roundsApi.history, () => {
        clock.now = () => now() + 2 * MINUTE
        return { items: [], next: null }
    })

    await app.api.call(roundsApi.history, { query: {} })

    expect(app.clock.now()).toBe(now() + 2 * MINUTE)
})
