import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { roundsApi } from '@wardline/domain/rounds/api'
import { HOUR } from '@wardline/domain/time/units'
import { openPatrolApp, startedRound } from '../../../test/openPatrolApp'
import { NIGHT, sampleRound } from '../../../test/samples'

function roundAt(name: string, hours: number) {
    const scheduledStart = NIGHT + hours * HOUR
    return sampleRound({
        name,
        scheduledStart,
        windowEnd: scheduledStart + HOUR,
    })
}

test('the round in progress comes first, then those to come, and a missed one is not counted as done', async () => {
    await openPatrolApp('/patrol', [
        roundAt('Lock-up', -3),
        roundAt('Unlock', 4),
        roundAt('Yard', -0.5),
        startedRound(),
    ])

    const cards = await screen.findAllByRole('button', {
        name: /Harbour Depot/,
    })

    expect(cards[0]).toHaveTextContent(/^Night perimeter.*In progress.*0\/3/)
    expect(cards[1]).toHaveTextContent(/^Yard.*00:30–01:30 · \d+ min left/)
    expect(cards[2]).toHaveTextContent(/^Unlock.*05:00–06:00 · opens 04:45/)
    expect(cards[3]).toHaveTextContent(/^Lock-up.*Missed/)
    expect(screen.getByLabelText('To do: 2')).toBeOnTheScreen()
    expect(screen.getByLabelText('Done: 0')).toBeOnTheScreen()
})

test('an empty day says so, until a refresh finds a round', async () => {
    const { server, press } = await openPatrolApp('/patrol', [])
    expect(await screen.findByText('No rounds scheduled')).toBeOnTheScreen()

    server.on(roundsApi.today, { rounds: [sampleRound()] })
    await press('Refresh')

    expect(await screen.findByText('Night perimeter')).toBeOnTheScreen()
})
