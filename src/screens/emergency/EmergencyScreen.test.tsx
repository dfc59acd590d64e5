import { expect, jest, test } from '@jest/globals'
import { act, fireEvent, screen } from '@testing-library/react-native'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { probesApi } from '@wardline/domain/api/probesApi'
import { conversationApi } from '@wardline/domain/messages/conversationApi'
import { SECOND } from '@wardline/domain/time/units'
import { ScrollView } from 'react-native'
import { useSafeAreaInsets } from 'react-native-safe-area-context'
import { button } from '../../test/controls'
import { changed, resolvedBy, takenBy } from '../../test/deskSamples'
import { sampleHelpRequest } from '../../test/helpSamples'
import { openApp } from '../../test/openApp'
import { NIGHT, PEOPLE, sampleAlert } from '../../test/samples'
import { ScriptedRefusal } from '../../test/scriptedNetwork'
import { getPresses } from '../../test/sosPresses'

const alert = sampleAlert()

function publishUpdate(server, updated: Alert) {
    return act(async () =>
        server.emit({ type: 'alert.updated', alert: updated }),
    )
}

function openAt(path: string, answer: unknown = alert) {
    return openApp(path, {
        role: 'patroller',
        script: (server) => server.on(sosApi.press, answer),
    })
}

test('a hold of under 3 s sends nothing, and a full one sends the note and follows the desk’s answer', async () => {
    const { user, server } = await openAt('/patrol/history')
    await user.press(await button('SOS'))
    await user.paste(
        await screen.findByLabelText('Short note (optional)'),
        'East fence',
    )

    await user.longPress(await button('Hold to send SOS'), { duration: 2900 })
    await act(() => jest.advanceTimersByTimeAsync(2 * SECOND))
    expect(getPresses(server)).toEqual([])

    // eslint-disable-next-line testing-library/no-await-sync-events -- it is async in React Native Testing Library
    await fireEvent(await button('Hold to send SOS'), 'pressIn')
    await act(() => jest.advanceTimersByTimeAsync(3 * SECOND))
    expect(await screen.findByText('Help requested')).toBeOnTheScreen()
    expect(getPresses(server)).toMatchObject([{ note: 'East fence' }])
    expect(screen.getByText(/^01:00:00 · position unknown/)).toBeOnTheScreen()
    await act(async () =>
        server.emit({ type: 'snapshot', now: Date.now(), alerts: [alert] }),
    )
    expect(screen.getByText('Not on a desk yet')).toBeOnTheScreen()

    const shown = { ...alert, shownOnDesks: 2, version: 2 }
    await publishUpdate(server, shown)
    expect(screen.getByText('Showing on 2 desks')).toBeOnTheScreen()
    await publishUpdate(server, {
        ...shown,
        version: 3,
        status: 'acknowledged',
        acknowledged: { by: PEOPLE.operator, at: NIGHT },
    })
    expect(screen.getByText('Help acknowledged')).toBeOnTheScreen()
    expect(screen.getByText('Tomas Reid is dealing with it.')).toBeOnTheScreen()
})

test('holds open one connection ahead of the press, which does not wait for it', async () => {
    const { user, server } = await openAt('/patrol/sos')
    server.on(probesApi.health, () => new Promise(() => undefined))

    await user.longPress(await button('Hold to send SOS'), { duration: 1000 })
    expect(server.callsTo(probesApi.health)).toHaveLength(1)

    // eslint-disable-next-line testing-library/no-await-sync-events -- it is async in React Native Testing Library
    await fireEvent(await button('Hold to send SOS'), 'pressIn')
    await act(() => jest.advanceTimersByTimeAsync(3 * SECOND))
    expect(await screen.findByText('Help requested')).toBeOnTheScreen()
    expect(getPresses(server)).toHaveLength(1)
    expect(server.callsTo(probesApi.health)).toHaveLength(1)
})

test('the other pages say so when the last desk leaves an acknowledged emergency', async () => {
    const { user, server, services } = await openAt('/patrol/history')
    const taken = takenBy(PEOPLE.operator, alert)
    await user.longPress(await button('SOS'), { duration: 3 * SECOND })
    await user.press(await button('Back'))
    await act(() => services.live.poll())

    await publishUpdate(server, taken)
    expect(screen.getByText('Your SOS was acknowledged')).toBeOnTheScreen()
    await publishUpdate(server, changed(taken, { noDesk: true }))

    expect(screen.getByText('No desk can see your SOS now')).toBeOnTheScreen()
})

test('the page scrolls back to a new warning, and stays put when one goes', async () => {
    const { user, server, services } = await openAt('/patrol/history')
    const taken = takenBy(PEOPLE.operator, alert)
    const unwatched = changed(taken, { noDesk: true })
    await user.longPress(await button('SOS'), { duration: 3 * SECOND })
    await act(() => services.live.poll())
    await publishUpdate(server, taken)
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear()

    await publishUpdate(server, unwatched)
    expect(scrollTo).toHaveBeenCalledTimes(1)

    await publishUpdate(server, changed(unwatched, { noDesk: false }))
    expect(scrollTo).toHaveBeenCalledTimes(1)
})

test('a take-over is named as one, and a new SOS does not show the helpers of the last', async () => {
    const { user, server, services } = await openAt('/patrol/sync')
    await user.longPress(await button('SOS'), { duration: 3 * SECOND })
    const taken = takenBy(PEOPLE.admin, takenBy(PEOPLE.operator, alert))
    const helper = {
        ...sampleHelpRequest({
            alertId: alert.id,
            stage: 'on_the_way',
            endedAt: NIGHT,
            endReason: 'stood_down',
        }),
        kind: 'coming_helper',
        distance: null,
    }
    await act(async () =>
        server.emit({
            type: 'snapshot',
            now: Date.now(),
            alerts: [taken],
            records: [helper],
        }),
    )
    expect(
        await screen.findByText('Taken over by Helen Marsh'),
    ).toBeOnTheScreen()
    expect(
        screen.getByText('Luis Ferro is no longer helping'),
    ).toBeOnTheScreen()

    await act(async () =>
        server.emit({
            type: 'alert.updated',
            alert: resolvedBy(PEOPLE.admin, taken),
        }),
    )
    server.on(sosApi.press, () => {
        throw new ScriptedRefusal(503, 'Try again.')
    })
    await act(async () => services.sos.press())

    expect(await button('Send again')).toBeOnTheScreen()
    expect(screen.queryByText(/Luis Ferro/)).not.toBeOnTheScreen()
})

test('holding the SOS button itself sends', async () => {
    const { user, server } = await openAt('/patrol/sync')

    await user.longPress(await button('SOS'), { duration: 3 * SECOND })

    expect(await screen.findByText('Help requested')).toBeOnTheScreen()
    expect(getPresses(server)).toHaveLength(1)
})

test('a hold keeps its touch from native scrolling, and says so if the system ends it', async () => {
    const { server, devices } = await openAt('/patrol/sos')
    const { props } = await button('Hold to send SOS')
    const touch = {
        persist: jest.fn(),
        nativeEvent: {},
        currentTarget: { measure: jest.fn() },
    }

    await act(async () => expect(props.onResponderGrant(touch)).toBe(true))
    await act(() => jest.advanceTimersByTimeAsync(SECOND))
    await act(async () => props.onResponderTerminate(touch))
    await act(() => jest.advanceTimersByTimeAsync(3 * SECOND))

    expect(screen.getByText(/^SOS was not sent/)).toBeOnTheScreen()
    expect(devices.system.haptic).toHaveBeenLastCalledWith('failure')
    expect(getPresses(server)).toEqual([])
})

test('SOS keeps clear of the navigation bar of a phone on its side', async () => {
    await jest.mocked(useSafeAreaInsets).withImplementation(
        () => ({ top: 24, bottom: 0, left: 0, right: 48 }),
        async () => {
            await openAt('/patrol/sync')
            const [clear] = screen.container.queryAll(
                ({ props }) => props.style?.marginRight === 48,
            )
            expect(clear).toContainElement(await button('SOS'))
        },
    )
})

test('a screen reader sends with no hold, and a 401 offers the emergency number', async () => {
    const { user, devices } = await openAt('/patrol/sos', () => {
        throw new ScriptedRefusal(401, 'Your sign-in has ended.')
    })

    // eslint-disable-next-line testing-library/no-await-sync-events -- it is async in React Native Testing Library
    await fireEvent(await button('Hold to send SOS'), 'accessibilityAction', {
        nativeEvent: { actionName: 'activate' },
    })
    await user.press(await button('Send SOS'))

    expect(
        await screen.findByText(/cannot reach the desk. Call for help/),
    ).toBeOnTheScreen()
    expect(screen.getByText('Not sent yet')).toBeOnTheScreen()
    await user.press(await button('Call emergency number'))
    expect(devices.system.dial).toHaveBeenCalledWith('+442079460999')
})

test('whoever signs in next is told of an unsent SOS, and can dial', async () => {
    const { user, devices } = await openAt('/patrol/sync', () => {
        throw new ScriptedRefusal(401, 'Your sign-in has ended.')
    })
    await user.longPress(await button('SOS'), { duration: 3 * SECOND })

    await user.press(await button('Sign in again'))

    expect(
        await screen.findByText(
            /^Amara Osei called for help.*If anyone else signs in/,
        ),
    ).toBeOnTheScreen()
    await user.press(screen.getByText('Call emergency number'))
    expect(devices.system.dial).toHaveBeenCalledWith('+442079460999')
})

test('an answer that has not gone says so, also on Sync, and a refused one gives the reason until it is deleted', async () => {
    const { user, server } = await openAt('/patrol/sync')
    await user.longPress(await button('SOS'), { duration: 3 * SECOND })

    await user.press(await button('I am hurt'))
    expect(screen.getByText(/Waiting to send$/)).toBeOnTheScreen()
    await user.press(await button('Back'))
    expect(await screen.findByText(/^1 urgent message/)).toBeOnTheScreen()
    expect(screen.queryByText('Everything is sent')).not.toBeOnTheScreen()

    server.on(conversationApi.send, () => {
        throw new ScriptedRefusal(404, 'That does not exist.')
    })
    await user.press(await button('View'))
    await act(() => jest.advanceTimersByTimeAsync(3 * SECOND))
    expect(await screen.findByText('That does not exist.')).toBeOnTheScreen()
    await user.press(await button('Delete message'))
    expect(screen.queryByText(/Not accepted$/)).not.toBeOnTheScreen()
})
