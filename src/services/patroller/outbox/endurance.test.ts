import { expect, test } from '@jest/globals'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { messagesApi } from '@wardline/domain/messages/api'
import { MAX_PHOTO_BYTES, photosApi } from '@wardline/domain/photos/api'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import * as fc from 'fast-check'
import type { Fault } from '../../../../testing/memoryServer'
import { closePhones, startTestPhone } from '../../../test/testPhone'
import { DEPOT, NIGHT, sampleRound } from '../../../test/samples'
import { TINY_JPEG } from '../../../test/testDevices'

// AsyncStorage on Android, as it comes.
const DATABASE_BYTES = 6 * 1024 * 1024
const ROW_BYTES = 2 * 1024 * 1024

const fixNow = (accuracyM = 7.912345886230469) => ({
    lat: DEPOT.lat + 1 / 3e5,
    lng: DEPOT.lng + 1 / 7e5,
    accuracyM,
    mocked: false,
    at: Date.now(),
})

const action = fc.oneof(
    { weight: 6, arbitrary: fc.constantFrom('message', 'photo', 'point') },
    { weight: 4, arbitrary: fc.constantFrom('wait', 'signal', 'restart') },
    { weight: 1, arbitrary: fc.constant('sos') },
    // The app is killed this many device calls from now, in the middle of whatever it is doing.
    { weight: 1, arbitrary: fc.integer({ min: 1, max: 12 }) },
)
const fault = fc.constantFrom<Fault | undefined>(
    ...Array.from({ length: 5 }, () => undefined),
    ...(['loseReply', 'loseReply', 'hang', 'wifiPage'] as const),
    503,
    429,
    408,
)

/** Runs the actions against the faults, then lets everything through. Each write carries its number. */
async function runActions(
    actions: (string | number)[],
    faults: (Fault | undefined)[],
) {
    const phone = await startTestPhone()
    const params = { roundId: phone.round.id }
    const accepted: number[] = []
    const presses: string[] = []
    const overtakers: unknown[] = []
    const toCome = [...faults]
    phone.server.injectFaults(({ endpoint, body }) => {
        if (endpoint.method === 'GET') return undefined
        const received = phone.stored(sosApi.press).map((sos) => sos.body.note)
        if (
            endpoint !== sosApi.press &&
            presses.some((n) => !received.includes(n))
        )
            overtakers.push(body)
        return toCome.shift()
    })

    const write = (number: number, saving: Promise<void>) =>
        void saving.then(() => accepted.push(number))
    const sendMessage = (number: number, photoId: string | null) =>
        phone.app.patrol.sendMessage(params.roundId, {
            body: String(number),
            photoId,
        })
    let airplane = false
    const doing = {
        message: (number) => write(number, sendMessage(number, null)),
        photo: (number) =>
            write(
                number,
                phone.app.photos
                    .save(TINY_JPEG)
                    .then((id) => sendMessage(number, id)),
            ),
        point: (number) =>
            write(
                number,
                phone.app.outbox.add({
                    kind: 'track',
                    params,
                    payload: { points: [fixNow(number)] },
                }),
            ),
        sos: async (number) => {
            phone.app.sos.press(String(number))
            await phone.settle()
            if (!phone.isKilled()) presses.push(String(number))
        },
        wait: () => phone.advanceTime(20 * SECOND, 5 * SECOND),
        signal: () => {
            airplane = !airplane
            return phone.set({ airplane })
        },
        restart: phone.restart,
    }

    for (const [number, next] of actions.entries()) {
        let calls = 0
        if (typeof next === 'string') await doing[next](number)
        else phone.state.killBefore = () => ++calls === next
        await phone.settle()
        if (phone.isKilled()) await phone.restart()
    }
    phone.state.killBefore = null
    toCome.length = 0
    await phone.set({ airplane: false })
    await phone.advanceTime(7 * MINUTE, MINUTE / 4)
    return { phone, accepted, presses, overtakers }
}

test('through random failures, lost replies and restarts, everything accepted arrives once and in order, and an SOS goes first', async () => {
    await fc.assert(
        fc.asyncProperty(
            fc.array(action, { minLength: 10, maxLength: 40, size: 'max' }),
            fc.array(fault, { maxLength: 60, size: 'max' }),
            async (actions, faults) => {
                await closePhones()
                const { phone, accepted, presses, overtakers } =
                    await runActions(actions, faults)

                const { records } = phone.server
                const arrived = records.flatMap(({ endpoint, body }) =>
                    endpoint === messagesApi.send
                        ? Number(body.body)
                        : (body.points ?? []).map(({ accuracyM }) => accuracyM),
                )
                // A write that the app was killed in may have been stored without being accepted.
                expect(arrived).toEqual(expect.arrayContaining(accepted))
                expect(arrived).toEqual(
                    [...new Set(arrived)].sort((a, b) => a - b),
                )

                const received = phone
                    .stored(sosApi.press)
                    .map((s) => s.body.note)
                expect(received.filter((n) => presses.includes(n))).toEqual(
                    presses,
                )
                expect(overtakers).toEqual([])

                const aheadOfItsPhoto = records.filter(
                    ({ body }, index) =>
                        body.photoId &&
                        !records
                            .slice(0, index)
                            .some(
                                ({ params }) => params.photoId === body.photoId,
                            ),
                )
                expect(aheadOfItsPhoto).toEqual([])
                expect(phone.app.unsentWork()).toEqual({ sos: false, items: 0 })
            },
        ),
        { seed: 20_270_114, numRuns: 40 },
    )
})

test('a 12-hour backlog of 3,000 points and 100 photos fits Android’s storage, and adding to it writes one row', async () => {
    const round = sampleRound({ windowEnd: NIGHT + 13 * HOUR })
    const phone = await startTestPhone({ round })
    await phone.set({ airplane: true })
    await phone.app.patrol.start(round)
    const jpeg = new Uint8Array(MAX_PHOTO_BYTES)
    for (let point = 0; point < 3000; point += 1) {
        await phone.runBackgroundTask(15 * SECOND, () => [fixNow()])
        if (point % 30 === 0)
            await phone.sendMessage(
                'x'.repeat(500),
                await phone.app.photos.save(jpeg),
            )
    }

    const sizes = [...phone.rows].map((row) => Buffer.byteLength(row.join('')))
    expect(sizes.reduce((sum, size) => sum + size)).toBeLessThan(
        DATABASE_BYTES / 8,
    )
    expect(Math.max(...sizes)).toBeLessThan(ROW_BYTES / 100)

    phone.state.writes.length = 0
    await phone.app.patrol.sendMessage(round.id, { body: 'Hi', photoId: null })
    const written = phone.state.writes.filter(([key]) => key.includes('outbox'))
    expect(written).toEqual([
        [expect.any(String), expect.stringContaining('Hi')],
    ])
    expect(written[0][1].length).toBeLessThan(500)

    await phone.restart()
    await phone.set({ airplane: false })
    expect(
        phone.stored(trackingApi.record).flatMap(({ body }) => body.points),
    ).toHaveLength(3000)
    expect(phone.stored(photosApi.upload)).toHaveLength(100)
    expect(await phone.files()).toEqual([])
    expect([...phone.rows.keys()].join()).not.toContain('outbox')
})
