import { expect, jest, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { alertsApi } from '@wardline/domain/alerts/api'
import { helpApi } from '@wardline/domain/help/api'
import type { HelpAssignment } from '@wardline/domain/help/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { AppState } from 'react-native'
import { sampleAssignment } from '../../test/helpSamples'
import { openApp } from '../../test/openApp'
import { NIGHT } from '../../test/samples'

function setAppState(state: 'active' | 'background') {
    AppState.currentState = state
    for (const [, listener] of jest.mocked(AppState.addEventListener).mock
        .calls)
        listener(state)
}

async function openWith(record: HelpAssignment) {
    const current = { alerts: [], records: [record] }
    const { server } = await openApp('/patrol/sync', {
        role: 'patroller',
        script: (scripted) => {
            scripted.on(alertsApi.current, current)
            scripted.on(helpApi.answer, record)
            scripted.on(helpApi.locate, record)
        },
    })
    await act(async () =>
        server.emit({ type: 'snapshot', now: NIGHT, ...current }),
    )
    return server
}

test('a request that rings in a pocket counts as shown only once the app is in view', async () => {
    setAppState('background')
    const server = await openWith(sampleAssignment())
    await screen.findByText('Luis Ferro needs help')
    expect(server.callsTo(helpApi.answer)).toEqual([])

    await act(async () => setAppState('active'))

    expect(server.callsTo(helpApi.answer)).toMatchObject([
        { body: { answer: 'shown' } },
    ])
})

test('the other pages say that the position is shared only while the desk has a recent one', async () => {
    await openWith(sampleAssignment({ stage: 'on_the_way', sharedAt: NIGHT }))
    expect(await screen.findByText(/Your position is shared/)).toBeOnTheScreen()

    await act(() => jest.advanceTimersByTimeAsync(40 * SECOND))

    expect(screen.getByText(/no recent position/)).toBeOnTheScreen()
})
