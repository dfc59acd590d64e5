import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { roundsApi } from '@wardline/domain/rounds/api'
import { DAY, HOUR } from '@wardline/domain/time/units'
import { openPatrolApp } from '../../../test/openPatrolApp'
import { NIGHT, sampleRound } from '../../../test/samples'

function missed(name: string, ago: number) {
    const windowEnd = NIGHT - ago
    return sampleRound({
        name,
        status: 'missed',
        scheduledStart: windowEnd - HOUR,
        windowEnd,
        endedAt: windowEnd,
    })
}

test('history is grouped by day across pages, and opens a round that is no longer on the phone', async () => {
    const [lockUp, yard, roof] = [
        missed('Lock-up', 2 * HOUR),
        missed('Yard', 5 * HOUR),
        missed('Roof', 2 * DAY),
    ]
    const { press } = await openPatrolApp('/patrol/history', [lockUp], {
        script: (server) => {
            server.on(roundsApi.history, ({ query }) =>
                query.cursor
                    ? { items: [yard, roof], next: null }
                    : { items: [lockUp], next: 'older' },
            )
            server.on(roundsApi.read, roof)
        },
    })

    await press('Show more')

    expect(await screen.findByText('Tue 12 Jan')).toBeOnTheScreen()
    expect(screen.getAllByText('Wed 13 Jan')).toHaveLength(1)
    expect(
        screen.getAllByRole('button', { name: /Harbour Depot/ }),
    ).toHaveLength(3)

    await press(/^Roof/)
    expect(await screen.findByText('Roof · Harbour Depot')).toBeOnTheScreen()
})
