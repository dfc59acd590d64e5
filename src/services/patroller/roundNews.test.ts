import { expect, jest, test } from '@jest/globals'
import { roundsApi } from '@wardline/domain/rounds/api'
import { SECOND } from '@wardline/domain/time/units'
import { startLive } from '../../test/deskSamples'
import { NIGHT, PEOPLE, sampleAlert, sampleRound } from '../../test/samples'

async function startPhone() {
    const app = await startLive('patroller')
    const round = sampleRound({
        extra: { by: PEOPLE.operator, message: '', delivered: true },
    })
    const receiveExtraRound = async () => {
        app.server.on(roundsApi.today, { rounds: [round] })
        app.server.emit({ type: 'round.updated', round })
        await jest.advanceTimersByTimeAsync(11 * SECOND)
    }
    return { ...app, round, receiveExtraRound }
}

test('an extra round chimes once with no screen open, and is pointed out until it is opened', async () => {
    const { alarm, round, roundNews, receiveExtraRound } = await startPhone()

    await receiveExtraRound()
    await receiveExtraRound()

    expect(alarm.chime).toHaveBeenCalledTimes(1)
    expect(roundNews.store.getState().extraRound?.id).toBe(round.id)
    roundNews.markOpened(round.id)
    expect(roundNews.store.getState().extraRound).toBeNull()
})

test('one that is given to a colleague is no longer pointed out', async () => {
    const { roundNews, server, receiveExtraRound } = await startPhone()
    await receiveExtraRound()

    server.on(roundsApi.today, { rounds: [] })
    server.emit({ type: 'rounds.changed' })
    await jest.advanceTimersByTimeAsync(SECOND)

    expect(roundNews.store.getState().extraRound).toBeNull()
})

test("it is silent during the patroller's own emergency", async () => {
    const { alarm, roundNews, snapshot, receiveExtraRound } = await startPhone()
    snapshot(sampleAlert())

    await receiveExtraRound()

    expect(roundNews.store.getState().extraRound).not.toBeNull()
    expect(alarm.chime).not.toHaveBeenCalled()
})

test('a cancellation chimes, and says which round, who and why', async () => {
    const { alarm, server, toasts } = await startPhone()

    server.emit({
        type: 'round.updated',
        round: sampleRound({
            withdrawnAt: NIGHT,
            cancellation: {
                at: NIGHT,
                by: PEOPLE.operator,
                cause: 'site_closed',
                reason: null,
            },
        }),
    })

    expect(alarm.chime).toHaveBeenCalledTimes(1)
    expect(toasts.getState().text).toBe(
        'Night perimeter, 01:00. Cancelled by Tomas Reid: The site is closed.',
    )
})
