import { expect, jest, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { alertsApi } from '@wardline/domain/alerts/api'
import { helpApi } from '@wardline/domain/help/api'
import type { HelpAssignment } from '@wardline/domain/help/schemas'
import { SECOND } from '@wardline/domain/time/units'
import { sampleAssignment } from '../../test/helpSamples'
import { openApp } from '../../test/openApp'
import { NIGHT } from '../../test/samples'

async function openWith(record: HelpAssignment, state = {}) {
    const current = { alerts: [], records: [record] }
    const { server, phone } = await openApp('/patrol/sync', {
        role: 'patroller',
        phone: state,
        script: (scripted) => {
            scripted.on(alertsApi.current, current)
            scripted.on(helpApi.answer, record)
            scripted.on(helpApi.locate, record)
        },
    })
    await act(async () =>
        server.emit({ type: 'snapshot', now: NIGHT, ...current }),
    )
    return { server, phone }
}

test('with notifications off, a request in a pocket counts as shown only once the app is in view', async () => {
    const { server, phone } = await openWith(sampleAssignment(), {
        locked: true,
        notifications: 'denied',
    })
    await screen.findByText('Luis Ferro needs help')
    expect(server.callsTo(helpApi.answer)).toEqual([])

    await act(async () => phone.setState({ locked: false }))

    expect(server.callsTo(helpApi.answer)[0].body.answer).toBe('shown')
})

test('the other pages say that the position is shared only while the desk has a recent one', async () => {
    await openWith(sampleAssignment({ stage: 'on_the_way', sharedAt: NIGHT }))
    expect(await screen.findByText(/Your position is shared/)).toBeOnTheScreen()

    await act(() => jest.advanceTimersByTimeAsync(40 * SECOND))

    expect(screen.getByText(/no recent position/)).toBeOnTheScreen()
})
