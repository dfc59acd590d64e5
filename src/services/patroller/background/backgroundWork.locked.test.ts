import { expect, test } from '@jest/globals'
import { alertsApi } from '@wardline/domain/alerts/api'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { photosApi } from '@wardline/domain/photos/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { applyStart, applySubmit } from '@wardline/domain/rounds/transitions'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { randomUUID } from 'expo-crypto'
import {
    nativeSystem,
    readLockScreen,
    startNativePhone,
} from '../../../test/nativePhone'
import { NIGHT, PEOPLE, sampleAlert, sampleRound } from '../../../test/samples'
import { ScriptedRefusal } from '../../../test/scriptedNetwork'
import { TINY_JPEG } from '../../../test/testDevices'
import { MAX_PHOTO_TRANSFERS } from '../../photoTransfers'
import { MAX_SENDING_TIME } from './outboxKeepAlive'

const hang = () => new Promise(() => undefined)

async function startOnRound() {
    const started = applyStart(sampleRound(), PEOPLE.patroller, NIGHT)
    const round = {
        ...started,
        visits: started.visits.map((visit) => ({
            ...visit,
            status: 'verified',
        })),
    }
    const phone = await startNativePhone('patroller', { rounds: [round] })
    phone.server.on(trackingApi.record, { ok: true })
    phone.server.on(roundsApi.submit, () => ({
        ...applySubmit(round, Date.now()),
        version: 99,
    }))
    return { phone, round }
}

async function submitWithNoSignal() {
    const { phone, round } = await startOnRound()
    await phone.setSignal(false)
    await phone.app.patrol.submit(round.id)
    await phone.setLocked(true)
    return phone
}

test('a round submitted with no signal is sent from the pocket, and nothing is recorded meanwhile', async () => {
    const phone = await submitWithNoSignal()

    await phone.pass(10 * MINUTE, phone.fix, MINUTE)
    expect(nativeSystem.runsTask).toBe(true)
    expect(readLockScreen()).toEqual([])

    await phone.setSignal(true)
    expect(phone.server.callsTo(roundsApi.submit)).toHaveLength(1)
    expect(phone.server.callsTo(trackingApi.record)).toEqual([])
    expect(nativeSystem.runsTask).toBe(false)
    expect(readLockScreen()).toMatchObject([
        { title: 'Your work has been sent', sound: false },
    ])

    await phone.pass(MAX_SENDING_TIME, undefined, MINUTE)
    expect(readLockScreen()).toHaveLength(1)
})

test('at the cap it gives up and says so, and opening the app starts the time again', async () => {
    const phone = await submitWithNoSignal()

    await phone.pass(MAX_SENDING_TIME - MINUTE, phone.fix, MINUTE)
    expect(nativeSystem.runsTask).toBe(true)
    await phone.pass(MINUTE, phone.fix)
    expect(nativeSystem.runsTask).toBe(false)
    expect(readLockScreen()).toMatchObject([
        { title: 'Your work has not been sent', href: '/patrol/sync' },
    ])

    await phone.setLocked(false)
    await phone.setLocked(true)
    await phone.pass(5 * MINUTE, phone.fix, MINUTE)
    expect(nativeSystem.runsTask).toBe(true)
    expect(readLockScreen()).toEqual([])
})

test('work that the server refuses is not reported as sent', async () => {
    const phone = await submitWithNoSignal()
    phone.server.on(roundsApi.submit, () => {
        throw new ScriptedRefusal(409, 'Too late.')
    })

    await phone.setSignal(true)

    expect(readLockScreen()).toMatchObject([
        { title: 'Some of your work was not accepted' },
    ])
})

test('an app that is launched for a fix keeps the task on for its unsent work', async () => {
    const phone = await submitWithNoSignal()

    await phone.relaunch('background')
    await phone.fix()

    expect(nativeSystem.runsTask).toBe(true)
})

test('with no fix at all, heartbeats keep the check-ins and the retries of an SOS going', async () => {
    const { phone } = await startOnRound()
    await phone.setLocked(true)
    await phone.pass(2 * MINUTE, phone.heartbeat)
    expect(phone.server.callsTo(trackingApi.record)).toHaveLength(4)

    phone.app.sos.press()
    await phone.pass(10 * SECOND, phone.heartbeat)
    phone.server.on(sosApi.press, sampleAlert())
    await phone.pass(5 * SECOND, phone.heartbeat)

    expect(phone.app.unsentWork().sos).toBe(false)
    expect(phone.app.locationWatcher.store.getState().background).toBe(true)
})

test('a socket that is lost in the pocket is opened again with no timer, but not in a loop', async () => {
    const { phone } = await startOnRound()
    const loseSocket = async () => {
        for (const socket of [...phone.server.sockets]) socket.onClose(1006)
        await phone.settle()
    }
    await phone.setLocked(true)

    await loseSocket()
    expect(phone.server.sockets.size).toBe(1)
    await loseSocket()
    expect(phone.server.sockets.size).toBe(0)
})

test('no job waits for the network, except in an app that would be shut down with it', async () => {
    const { phone } = await startOnRound()
    for (const endpoint of [
        sosApi.press,
        trackingApi.record,
        alertsApi.current,
    ])
        phone.server.on(endpoint, hang)
    phone.app.sos.press()
    await phone.setLocked(true)

    expect(await phone.fix()).toBe(true)
    expect(phone.server.callsTo(sosApi.press)).toHaveLength(2)
    expect(phone.app.outbox.store.getState().items).toMatchObject([
        { kind: 'track' },
    ])

    await phone.relaunch('background')
    expect(await phone.fix()).toBe(false)
})

test('photos leave connections free, give way to an SOS, and arrive after it', async () => {
    const phone = await startNativePhone('patroller')
    const reads = () => phone.server.callsTo(photosApi.read)
    const signals: AbortSignal[] = []
    phone.server.on(photosApi.read, (_call, signal: AbortSignal) => {
        signals.push(signal)
        return new Promise((_, reject) =>
            signal.addEventListener('abort', () => reject(signal.reason)),
        )
    })
    const photos = Promise.all(
        Array.from({ length: 8 }, () =>
            phone.app.photos.getUri(randomUUID(), 'original'),
        ),
    )
    await phone.settle()
    expect(reads()).toHaveLength(MAX_PHOTO_TRANSFERS)

    const { promise: reply, resolve: answer } = Promise.withResolvers()
    phone.server.on(sosApi.press, () => reply)
    phone.server.on(photosApi.read, TINY_JPEG)
    phone.app.sos.press()
    expect(signals.map(({ aborted }) => aborted)).toEqual([true, true, true])
    await phone.settle()
    expect(reads()).toHaveLength(MAX_PHOTO_TRANSFERS)
    expect(phone.app.connectivity.getState().reachable).toBe(true)

    answer(sampleAlert())
    await phone.settle()
    expect(new Set(await photos)).toEqual(
        new Set(['data:image/jpeg;base64,/9j/2Q==']),
    )
})
