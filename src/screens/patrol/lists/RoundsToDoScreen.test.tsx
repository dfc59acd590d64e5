import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { roundsApi } from '@wardline/domain/rounds/api'
import { applyStart } from '@wardline/domain/rounds/transitions'
import { HOUR } from '@wardline/domain/time/units'
import { openPatrolApp, startedRound } from '../../../test/openPatrolApp'
import { NIGHT, PEOPLE, sampleRound } from '../../../test/samples'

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

test("a round after the site's midnight is listed under Tomorrow", async () => {
    await openPatrolApp('/patrol', [roundAt('Unlock', 24)])

    expect(await screen.findByText('Tomorrow')).toBeOnTheScreen()
    expect(screen.queryByText('Later today')).not.toBeOnTheScreen()
})

test("a colleague's rounds are listed apart, and are in neither the figures nor History", async () => {
    const rounds = [roundAt('Lock-up', -3), roundAt('Yard', 0)].map((round) =>
        applyStart(round, PEOPLE.admin, round.scheduledStart),
    )
    const { press } = await openPatrolApp('/patrol', rounds, {
        script: (server) =>
            server.on(roundsApi.history, { items: [], next: null }),
    })

    expect(await screen.findByText('No longer yours')).toBeOnTheScreen()
    expect(screen.getByLabelText('In progress: 0')).toBeOnTheScreen()
    await press(/History/, 'tab')
    expect(await screen.findByText('No past rounds yet')).toBeOnTheScreen()
})

test("an occurrence from home goes to the guard's own current or latest round at the chosen site, and never to a future one", async () => {
    const at = (name: string) => ({ site: { id: randomUUID(), name } })
    const [library, stadium] = [at('City Library'), at('Stadium')]
    const lastNight = {
        ...roundAt('Stacks', -20),
        ...library,
        status: 'missed' as const,
    }
    const lockUp = roundAt('Lock-up', -1.5)
    const { press, user, services } = await openPatrolApp(
        '/patrol',
        [
            roundAt('Yard', -3),
            lockUp,
            applyStart(roundAt('Fence', -0.5), PEOPLE.operator, NIGHT),
            roundAt('Unlock', 0.2),
            { ...roundAt('Stands', 2), ...stadium },
        ],
        {
            script: (server) =>
                server.on(roundsApi.history, {
                    items: [lastNight],
                    next: null,
                }),
        },
    )

    await press('Report an occurrence')
    expect(await screen.findByText(/^Stacks · Wed 13 Jan/)).toBeOnTheScreen()
    expect(screen.queryByText(/^Stands · /)).not.toBeOnTheScreen()
    await press(/^Harbour Depot ?Lock-up · /)
    await press('Damage', 'radio')
    await press('Low', 'radio')
    await user.paste(screen.getByLabelText('What happened'), 'A lamp is out.')
    await press('Save occurrence')

    expect(services.outbox.store.getState().items).toMatchObject([
        { kind: 'reportOccurrence', params: { roundId: lockUp.id } },
    ])
})
