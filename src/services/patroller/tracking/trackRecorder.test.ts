import { expect, test } from '@jest/globals'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import { type TestPhone, startTestPhone } from '../../../test/testPhone'
import { DEPOT, NIGHT, sampleRound } from '../../../test/samples'

const fixAt = (metres: number, at = Date.now()) => ({
    ...offsetPoint(DEPOT, metres, 90),
    accuracyM: 8,
    mocked: false,
    at,
})
const getSentPoints = (phone: TestPhone) =>
    phone.stored(trackingApi.record).flatMap(({ body }) => body.points)

async function startOnRound(setting?: Parameters<typeof startTestPhone>[0]) {
    const phone = await startTestPhone(setting)
    await phone.app.patrol.start(phone.round)
    await phone.settle()
    return phone
}

test('nothing is recorded outside a round, even while a screen is watching the position', async () => {
    const phone = await startTestPhone({ phone: { point: DEPOT } })
    phone.app.locationWatcher.watch()

    await phone.advanceTime(2 * MINUTE)

    expect(phone.app.locationWatcher.store.getState().fix).not.toBeNull()
    expect(phone.tries(trackingApi.record)).toEqual([])
    expect(phone.state.inBackground).toBe(false)
})

test('in a pocket, a point is recorded and sent every 15 s or 20 m, and a replayed fix never', async () => {
    const phone = await startOnRound()
    const startedAt = Date.now()
    expect(phone.state.inBackground).toBe(true)

    await phone.runBackgroundTask(0, () => [fixAt(900, startedAt - MINUTE)])
    for (const metres of [0, 5, 10, 15, 36, 40])
        await phone.runBackgroundTask(5 * SECOND, () => [fixAt(metres)])
    await phone.runBackgroundTask(0, () => [fixAt(900, startedAt + SECOND)])

    expect(
        getSentPoints(phone).map(({ at }) => (at - startedAt) / SECOND),
    ).toEqual([5, 20, 25])
    expect(phone.app.toasts.getState().shown).toBe(0)
})

test('a killed app that the system wakes offline goes on recording, with no toast', async () => {
    const phone = await startTestPhone()
    await phone.set({ airplane: true })
    await phone.app.patrol.start(phone.round)
    await phone.advanceTime(MINUTE)

    await phone.launchInBackground([fixAt(0)])

    expect(phone.outbox().items).toMatchObject([
        { kind: 'start' },
        { kind: 'track', payload: { points: [fixAt(0)] } },
    ])
    expect(phone.state.inBackground).toBe(true)
    expect(phone.app.toasts.getState().shown).toBe(0)
})

test('Submit stops it, offline too', async () => {
    const round = sampleRound({}, { Gate: ['geo'] })
    const phone = await startOnRound({ round, phone: { point: DEPOT } })
    await phone.set({ airplane: true })
    await phone.advanceTime(31 * SECOND)
    await phone.app.patrol.skip(round.id, {
        checkpointId: round.visits[0].checkpoint.id,
        reason: 'The way is flooded.',
    })

    await phone.app.patrol.submit(round.id)
    await phone.advanceTime(MINUTE)

    await phone.set({ airplane: false })
    expect(phone.state.inBackground).toBe(false)
    expect(getSentPoints(phone)).toHaveLength(3)
})

test('the window’s end stops it, offline and with no timer running', async () => {
    const phone = await startOnRound()
    await phone.set({ airplane: true })
    const end = phone.round.windowEnd

    await phone.runBackgroundTask(HOUR, () => [
        fixAt(0, end - SECOND),
        fixAt(50, end),
    ])

    await phone.set({ airplane: false })
    expect(phone.state.inBackground).toBe(false)
    expect(getSentPoints(phone)).toEqual([fixAt(0, end - SECOND)])
})

test('a task that a killed app left running is stopped if its round has since ended', async () => {
    const phone = await startOnRound({
        round: sampleRound({ windowEnd: NIGHT + MINUTE }),
    })
    await phone.set({ airplane: true, clockAhead: 2 * MINUTE })

    await phone.launchInBackground([fixAt(0, NIGHT + 2 * MINUTE)])

    expect(phone.state.inBackground).toBe(false)
    expect(phone.outbox().items).toEqual([])
})

test('with no fix, the server still hears every half minute that the phone is there', async () => {
    const phone = await startOnRound()

    await phone.advanceTime(2 * MINUTE)

    expect(
        phone.stored(trackingApi.record).map(({ body }) => body.points),
    ).toEqual([[], [], [], []])
})

test('points that are held up behind a failing item do not stop the check-ins', async () => {
    const phone = await startOnRound({ phone: { point: DEPOT } })
    phone.server.injectFaults(({ body }) => (body.body ? 500 : undefined))
    await phone.sendMessage('Stuck')

    await phone.advanceTime(2 * MINUTE)

    expect(phone.stored(trackingApi.record).at(-1)?.at).toBeGreaterThan(
        Date.now() - MINUTE,
    )
})

test('a chunk whose reply was lost never grows, before or after a restart', async () => {
    const phone = await startOnRound()
    phone.server.injectFaults(() => 'loseReply')
    await phone.runBackgroundTask(15 * SECOND, () => [fixAt(0)])
    await phone.restart()
    await phone.runBackgroundTask(15 * SECOND, () => [fixAt(0)])
    await phone.runBackgroundTask(15 * SECOND, () => [fixAt(0)])

    phone.server.clearFaults()
    await phone.foreground()

    expect(
        phone
            .stored(trackingApi.record)
            .map(({ body }) => body.points.length)
            .filter(Boolean),
    ).toEqual([1, 2])
})

test('a chunk that another tab has read never grows', async () => {
    const phone = await startTestPhone()
    await phone.set({ airplane: true })
    await phone.app.patrol.start(phone.round)
    const note = (metres: number) =>
        phone.app.outbox.add({
            kind: 'track',
            params: { roundId: phone.round.id },
            payload: { points: [fixAt(metres)] },
        })
    await note(0)
    const other = await phone.openTab()
    await note(30)

    phone.app.session.store.setState({ expired: true })
    await phone.set({ airplane: false })
    expect(getSentPoints(phone)).toHaveLength(1)
    await phone.foreground()

    expect(getSentPoints(phone)).toHaveLength(2)
    expect(other.outbox.store.getState().items).toEqual([])
})

test('a fix every second is recorded, while a dead link is tried only every 3 s', async () => {
    const phone = await startOnRound()
    phone.server.injectFaults(() => 'wifiPage')
    await phone.runBackgroundTask(SECOND, () => [fixAt(0)])
    const before = phone.tries(trackingApi.record).length

    for (let second = 1; second <= 12; second += 1)
        await phone.runBackgroundTask(SECOND, () => [fixAt(25 * second)])

    expect(phone.tries(trackingApi.record)).toHaveLength(before + 4)
    phone.server.clearFaults()
    await phone.foreground()
    expect(getSentPoints(phone)).toHaveLength(13)
})
