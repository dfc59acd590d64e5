import { expect, jest, test } from '@jest/globals'
import { alertsApi } from '@wardline/domain/alerts/api'
import { alert } from '@wardline/domain/alerts/schemas'
import type { Endpoint } from '@wardline/domain/api/endpoint'
import { HEARTBEAT_INTERVAL } from '@wardline/domain/live/frames'
import { roundsApi } from '@wardline/domain/rounds/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { z } from 'zod'
import { startLive, wrongTagAlert } from '../../test/deskSamples'
import { NIGHT, sampleAlert, sampleRound } from '../../test/samples'

const advanceTime = (milliseconds: number) =>
    jest.advanceTimersByTimeAsync(milliseconds)

/** The scripted server would hold the reply to today's schema. */
const withAnyReply = (endpoint: Endpoint) => ({
    ...endpoint,
    reply: z.unknown(),
})

/** A copy for each text in the value, with that text replaced. */
function withEachTextUnknown(value: unknown): unknown[] {
    if (typeof value === 'string') return ['not_known_yet']
    return Object.entries(value ?? {}).flatMap(([key, part]) =>
        withEachTextUnknown(part).map((other) =>
            Object.assign(structuredClone(value), { [key]: other }),
        ),
    )
}

test('an emergency rings whichever of its fields holds a choice that this app does not know', async () => {
    const { emergencyAlarm, snapshot } = await startLive('operator')
    const { facts, ...call } = sampleAlert({
        position: { lat: 51.5, lng: 0, accuracyM: 5, at: NIGHT },
        place: { checkpointName: 'Gate', distanceM: 40, direction: 'north' },
        cutOff: 'signed_out',
    })
    const unreadable = withEachTextUnknown(call)
        .map((changed) => ({ ...changed, facts }))
        .filter((changed) => !alert.safeParse(changed).success)

    const silent = unreadable.filter((changed) => {
        snapshot()
        snapshot(changed)
        return !emergencyAlarm.isRinging()
    })

    expect(unreadable.length).toBeGreaterThan(1)
    expect(silent).toEqual([])
})

test('an emergency rings whichever of its fields is missing or has changed its type', async () => {
    const { emergencyAlarm, snapshot } = await startLive('operator')
    const { id, facts, ...fields } = sampleAlert()

    const silent = Object.keys(fields).filter((name) =>
        [undefined, null, [{ new: 'shape' }]].some((value) => {
            snapshot()
            snapshot({ id, facts, ...fields, [name]: value })
            return !emergencyAlarm.isRinging()
        }),
    )

    expect(silent).toEqual([])
})

test('alerts are read one by one, from a snapshot and from a poll', async () => {
    const { live, server, snapshot, updates } = await startLive('operator')
    const typesHeld = () =>
        Object.values(live.store.getState().alerts).map(
            ({ facts }) => facts.type,
        )
    const mixed = () => [
        wrongTagAlert({ facts: { type: 'drone_sighted' } }),
        wrongTagAlert({ facts: { type: 'lost_contact', silentFor: 5 } }),
        { id: 7 },
        sampleAlert(),
    ]

    snapshot(...mixed())
    expect(typesHeld()).toEqual(['general', 'lost_contact', 'emergency'])
    expect(live.store.getState().connectionStatus).toBe('live')
    expect(updates.getState().outdated).toBe(true)

    server.on(withAnyReply(alertsApi.current), { alerts: mixed().reverse() })
    server.off(alertsApi.current)
    await live.poll()
    expect(typesHeld()).toEqual(['emergency', 'lost_contact', 'general'])
})

test('unknown kinds of frame cause no polls and no warning', async () => {
    const { server, snapshot, updates } = await startLive('patroller')
    snapshot()

    server.emit({ type: 'drone.moved' })
    await advanceTime(SECOND)

    expect(server.callsTo(alertsApi.current)).toEqual([])
    expect(updates.getState().outdated).toBe(false)
})

test('a round that takes an unknown status leaves the board, and reading it says why it cannot be shown', async () => {
    const { api, board, server, snapshot } = await startLive('operator')
    const [round, other] = [sampleRound(), sampleRound()]
    const postponed = { ...round, version: 2, status: 'postponed' }
    server.on(roundsApi.board, {
        rounds: [round, other],
        cancelled: [],
        positions: [],
    })
    snapshot()
    await advanceTime(SECOND)

    server.off(roundsApi.board)
    server.on(withAnyReply(roundsApi.board), {
        rounds: [postponed, other],
        cancelled: [],
        positions: [],
    })
    server.on(withAnyReply(roundsApi.read), postponed)
    server.emit({ type: 'round.updated', round: postponed })
    await advanceTime(SECOND)

    expect(board.store.getState().rounds).toMatchObject([{ id: other.id }])
    await expect(
        api.call(roundsApi.read, { params: { roundId: round.id } }),
    ).rejects.toThrow('This version of Wardline cannot show this. Update it.')
})

test('a build that is replaced under a live socket is found within five minutes', async () => {
    const webBuild = {
        isReplaced: jest.fn(async () => false),
        reload: jest.fn(),
    }
    const { server, snapshot, updates } = await startLive('operator', {
        devices: { webBuild },
    })
    snapshot()
    webBuild.isReplaced.mockResolvedValue(true)

    for (let waited = 0; waited < 5 * MINUTE; waited += HEARTBEAT_INTERVAL) {
        await advanceTime(HEARTBEAT_INTERVAL)
        server.emit({ type: 'heartbeat', now: Date.now() })
    }
    await advanceTime(0)

    expect(updates.getState().newBuild).toBe(true)
    expect(webBuild.isReplaced).toHaveBeenCalledTimes(2)
    expect(webBuild.reload).not.toHaveBeenCalled()
})
