import { expect, jest, test } from '@jest/globals'
import { roundsApi } from '@wardline/domain/rounds/api'
import { SECOND } from '@wardline/domain/time/units'
import { startLive } from '../../test/deskSamples'
import { NIGHT, PEOPLE, sampleRound } from '../../test/samples'

const seenAt = (roundId: string, at: number) => ({
    roundId,
    userId: PEOPLE.patroller.id,
    lat: 51.5,
    lng: 0,
    accuracyM: 8,
    at,
})

test('a flood of positions reaches the screens once, keeps the newest, and never touches the alerts', async () => {
    const { server, board, live, snapshot } = await startLive('operator')
    const round = sampleRound({ status: 'in_progress' })
    server.on(roundsApi.board, {
        rounds: [round],
        cancelled: [],
        positions: [],
    })
    snapshot()
    await jest.advanceTimersByTimeAsync(SECOND)
    const [onBoard, onAlerts] = [jest.fn(), jest.fn()]
    board.store.subscribe(onBoard)
    live.store.subscribe(onAlerts)

    for (const late of [1, 2, 9, 3, 4])
        server.emit({
            type: 'position.updated',
            positions: [seenAt(round.id, NIGHT + late)],
        })
    await jest.advanceTimersByTimeAsync(2 * SECOND)

    expect(board.store.getState().positions.get(round.id).at).toBe(NIGHT + 9)
    expect(onBoard).toHaveBeenCalledTimes(1)
    expect(onAlerts).not.toHaveBeenCalled()
})

test('a slow read drops withdrawn rounds, and undoes nothing that happened while it was on its way', async () => {
    const { server, board, snapshot } = await startLive('operator')
    const [withdrawn, starting, newcomer] = [
        'Withdrawn',
        'Starting',
        'Newcomer',
    ].map((name) => sampleRound({ name }))
    server.on(roundsApi.board, {
        rounds: [withdrawn, starting],
        cancelled: [],
        positions: [],
    })
    snapshot()
    await jest.advanceTimersByTimeAsync(SECOND)
    const slow = Promise.withResolvers()
    server.on(roundsApi.board, () => slow.promise)

    server.emit({ type: 'rounds.changed' })
    await jest.advanceTimersByTimeAsync(SECOND)
    for (const round of [starting, newcomer])
        server.emit({
            type: 'round.updated',
            round: { ...round, version: 2, status: 'in_progress' },
        })
    slow.resolve({ rounds: [starting], cancelled: [], positions: [] })
    await jest.advanceTimersByTimeAsync(SECOND)

    expect(
        board.store.getState().rounds.map(({ name, status }) => [name, status]),
    ).toEqual([
        ['Starting', 'in_progress'],
        ['Newcomer', 'in_progress'],
    ])
})
