import { expect, jest, test } from '@jest/globals'
import { alertsApi } from '@wardline/domain/alerts/api'
import {
    MAX_SNAPSHOT_ROUTINE_ALERTS,
    HEARTBEAT_TIMEOUT,
} from '@wardline/domain/live/frames'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import {
    resolvedBy,
    startLive,
    takenBy,
    wrongTagAlert,
} from '../../test/deskSamples'
import { NIGHT, PEOPLE, sampleAlert } from '../../test/samples'

const advanceTime = (milliseconds: number) =>
    jest.advanceTimersByTimeAsync(milliseconds)

test('the socket says hello, is live from its snapshot, answers heartbeats and needs no polls', async () => {
    const { server, live, snapshot } = await startLive('operator')
    expect(live.store.getState().connectionStatus).toBe('reconnecting')

    snapshot()
    await advanceTime(10 * SECOND)
    server.emit({ type: 'heartbeat', now: Date.now() })
    await advanceTime(10 * SECOND)

    expect(server.framesSent).toEqual([
        { type: 'hello', token: 'the-token' },
        { type: 'heartbeat' },
    ])
    expect(live.store.getState()).toMatchObject({
        connectionStatus: 'live',
        syncedAt: NIGHT + 10 * SECOND,
    })
    expect(server.callsTo(alertsApi.current)).toEqual([])
})

test('a link that falls silent is noticed within 15 s, and a poll finds the emergency that it swallowed', async () => {
    const { server, live, alarm, snapshot } = await startLive('operator')
    snapshot()
    server.on(alertsApi.current, { alerts: [sampleAlert()] })

    await advanceTime(15 * SECOND)

    expect(live.store.getState().connectionStatus).toBe('reconnecting')
    expect(alarm.ring).toHaveBeenCalled()
    expect(server.sockets.size).toBe(1)
})

test('a socket that never opens is given up and reopened, after pauses that grow to 15 s', async () => {
    const { server, closeSocket } = await startLive('operator')
    const connectedAt: number[] = []
    const close = jest.fn()
    server.network.openSocket = () => {
        connectedAt.push(Date.now())
        return { send: jest.fn(), close }
    }

    closeSocket(1012)
    await advanceTime(3 * MINUTE)

    for (const [index, longest] of [2, 4, 8, 15, 15].entries()) {
        const pause =
            (connectedAt[index + 1] - connectedAt[index] - HEARTBEAT_TIMEOUT) /
            SECOND
        expect(pause).toBeGreaterThanOrEqual(longest / 2)
        expect(pause).toBeLessThanOrEqual(longest)
    }
    expect(close.mock.calls.length).toBeGreaterThanOrEqual(
        connectedAt.length - 1,
    )
})

test('losing the connection shows at once, and getting it back reconnects at once', async () => {
    const { server, live, phone, snapshot } = await startLive('operator')
    snapshot()

    phone.setState({ airplane: true })
    await advanceTime(0)
    expect(live.store.getState()).toMatchObject({
        connectionStatus: 'offline',
        syncedAt: NIGHT,
    })

    await advanceTime(2 * MINUTE)
    expect(server.sockets.size).toBe(0)
    phone.setState({ airplane: false })
    expect(server.sockets.size).toBe(1)
})

test('an app that wakes from suspension does not trust its old socket', async () => {
    const { devices, live, server, snapshot } = await startLive('operator')
    snapshot()
    const [old] = server.sockets

    jest.setSystemTime(NIGHT + 5 * MINUTE)
    for (const [wake] of jest.mocked(devices.system.onForeground).mock.calls)
        wake()

    expect(live.store.getState().connectionStatus).toBe('reconnecting')
    expect([server.sockets.has(old), server.sockets.size]).toEqual([false, 1])
})

test.each(['<html>', '{"type":"alert.created","alert":{"id":7}}'])(
    'the unreadable frame %s harms nothing, and is made up for by a poll',
    async (text) => {
        const { server, live, snapshot } = await startLive('operator')
        const call = sampleAlert()
        snapshot()
        server.on(alertsApi.current, { alerts: [call] })

        for (const socket of server.sockets) socket.onText(text)
        await advanceTime(0)

        expect(live.store.getState()).toMatchObject({
            connectionStatus: 'live',
            alerts: { [call.id]: { status: 'open' } },
        })
    },
)

test('with the socket down, the reply to an acknowledgement is enough to stop the alarm', async () => {
    const {
        server,
        alertActions,
        emergencyAlarm,
        alarm,
        snapshot,
        closeSocket,
    } = await startLive('operator')
    const call = sampleAlert()
    const stalePoll = Promise.withResolvers()
    server.on(alertsApi.current, () => stalePoll.promise)
    server.on(alertsApi.acknowledge, takenBy(PEOPLE.operator, call))
    snapshot(call)
    closeSocket(1006)

    await alertActions.acknowledge(call)
    stalePoll.resolve({ alerts: [call] })
    await advanceTime(0)

    expect(alarm.silence).toHaveBeenCalledTimes(1)
    expect(emergencyAlarm.isRinging()).toBe(false)
})

test('routine alerts that did not fit in the snapshot are fetched once there is room', async () => {
    const { server, live, snapshot, publish } = await startLive('operator')
    const [oldest, first, ...rest] = Array.from(
        { length: MAX_SNAPSHOT_ROUTINE_ALERTS + 1 },
        () => wrongTagAlert(),
    )
    snapshot(first, ...rest)
    server.on(alertsApi.current, { alerts: [oldest, ...rest] })

    publish(resolvedBy(PEOPLE.admin, first))
    server.emit({ type: 'heartbeat', now: NIGHT })
    await advanceTime(0)

    expect(live.store.getState().alerts).toHaveProperty(oldest.id)
})

test('signing out closes the socket, and a reply that was still on its way shows nothing', async () => {
    const { server, live, session, alarm, snapshot } =
        await startLive('operator')
    const late = Promise.withResolvers()
    server.on(alertsApi.current, () => late.promise)
    snapshot(wrongTagAlert())
    void live.poll()

    await session.signOut()
    late.resolve({ alerts: [sampleAlert()] })
    await advanceTime(MINUTE)

    expect(live.store.getState().alerts).toEqual({})
    expect(server.sockets.size).toBe(0)
    expect(alarm.ring).not.toHaveBeenCalled()
})

test('what a desk holds is stale after a silence until a poll answers, but not after a socket that merely closed', async () => {
    const { server, live, snapshot, closeSocket } = await startLive('operator')
    const slow = Promise.withResolvers()
    snapshot()
    closeSocket(1012)
    expect(live.store.getState().stale).toBe(false)
    await advanceTime(SECOND)
    snapshot()

    server.on(alertsApi.current, () => slow.promise)
    await advanceTime(HEARTBEAT_TIMEOUT)
    expect(live.store.getState().stale).toBe(true)

    slow.resolve({ alerts: [] })
    await advanceTime(0)
    expect(live.store.getState().stale).toBe(false)
})

test('polling goes on after a listener throws in the middle of a request', async () => {
    const { server, connectivity, alarm, snapshot, closeSocket } =
        await startLive('operator')
    snapshot()
    await advanceTime(SECOND)
    const unsubscribe = connectivity.subscribe(() => {
        unsubscribe()
        throw new TypeError('A bug in a listener')
    })
    server.on(alertsApi.current, { alerts: [sampleAlert()] })

    closeSocket(1006)
    await advanceTime(5 * SECOND)

    expect(alarm.ring).toHaveBeenCalled()
})
