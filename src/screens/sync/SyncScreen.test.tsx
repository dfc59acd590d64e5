import { expect, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { occurrencesApi } from '@wardline/domain/occurrences/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { openApp } from '../../test/openApp'
import { sampleRound } from '../../test/samples'
import { ScriptedRefusal } from '../../test/scriptedNetwork'

const round = sampleRound()
const button = (name: string) => screen.findByRole('button', { name })

async function openSync(airplane = false) {
    const app = await openApp('/patrol/sync', {
        role: 'patroller',
        phone: { airplane },
        script: (server) => {
            server.on(roundsApi.today, { rounds: [round] })
            server.on(roundsApi.start, () => {
                throw new ScriptedRefusal(409, 'The window has ended.')
            })
            server.on(occurrencesApi.report, ({ body }) => {
                if (body.description.includes('gate')) return round
                throw new ScriptedRefusal(400, 'Say where it is.')
            })
        },
    })
    const report = () =>
        act(() =>
            app.services.patrol.reportOccurrence(round.id, {
                category: 'damage',
                severity: 'low',
                description: 'A lamp is broken.',
                photoIds: [],
            }),
        )
    return { ...app, report }
}

test('offline, it lists what is waiting and says that it is safe', async () => {
    const { services, report } = await openSync(true)
    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen()

    await act(() => services.patrol.start(round))
    await report()

    expect(await screen.findByLabelText('Waiting: 2')).toBeOnTheScreen()
    expect(screen.getByText('01:00 · Night perimeter')).toBeOnTheScreen()
    expect(screen.getByText(/Your work is safe/)).toBeOnTheScreen()
    expect(screen.getByText(/^Offline/)).toBeOnTheScreen()
})

test('refused text shows why, and is fixed under its own rules and sent with its first capture time', async () => {
    const { user, server, report } = await openSync()
    await report()
    expect(await screen.findByText('Say where it is.')).toBeOnTheScreen()

    await user.press(await button('Fix: Occurrence'))
    await user.paste(await screen.findByLabelText('Text'), 'gate')
    await user.press(await button('Send'))
    expect(
        await screen.findByText('Use at least 10 characters.'),
    ).toBeOnTheScreen()
    await user.paste(screen.getByLabelText('Text'), 'The gate lamp is broken.')
    await user.press(await button('Send'))

    expect(await screen.findByText('Everything is sent')).toBeOnTheScreen()
    const [refused, fixed] = server.callsTo(occurrencesApi.report)
    expect(fixed.body).toEqual({
        ...refused.body,
        description: 'The gate lamp is broken.',
    })
})

test('only refused text can be discarded, and only after a question', async () => {
    const { user, services, report } = await openSync()
    await act(() => services.patrol.start(round))
    await report()

    await user.press(await button('Discard: Occurrence'))
    expect(services.outbox.store.getState().items).toHaveLength(2)
    await user.press(await button('Discard'))

    expect(await screen.findByLabelText('Refused: 1')).toBeOnTheScreen()
    expect(await button('Retry: Round started')).toBeOnTheScreen()
    expect(
        screen.queryByRole('button', { name: /Discard|Fix/ }),
    ).not.toBeOnTheScreen()
})
