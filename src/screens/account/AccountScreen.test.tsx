import { expect, jest, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { organisationApi } from '@wardline/domain/accounts/organisationApi'
import type { Alert } from '@wardline/domain/alerts/schemas'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { router } from 'expo-router'
import { resolvedBy } from '../../test/deskSamples'
import { openApp } from '../../test/openApp'
import { PEOPLE, sampleAlert, sampleRound } from '../../test/samples'

test('signing out warns of unsent work, and is refused while an SOS is unsent', async () => {
    const { user, services, devices } = await openApp('/patrol/settings', {
        role: 'patroller',
    })
    await act(() =>
        services.patrol.sendMessage(sampleRound().id, {
            body: 'Gate B is open.',
            photoId: null,
        }),
    )

    await user.press(await screen.findByRole('button', { name: /Sign out$/ }))
    expect(
        await screen.findByText(/^1 item has not reached the server/),
    ).toBeOnTheScreen()

    await act(async () => services.sos.press())

    expect(screen.getByText('Your SOS has not been sent')).toBeOnTheScreen()
    expect(screen.queryByText('Sign out anyway')).not.toBeOnTheScreen()
    expect(await devices.tokenStore.read()).not.toBeNull()
})

test('the question about signing out ends with its emergency, and the next SOS does not bring it back', async () => {
    const { user, server, services } = await openApp('/patrol/settings', {
        role: 'patroller',
    })
    const call = sampleAlert()
    const receive = (alert: Alert) =>
        act(async () => server.emit({ type: 'alert.updated', alert }))
    const question = () => screen.queryByText('Sign out during your emergency?')
    server.on(sosApi.press, call)
    await act(async () => services.sos.press())
    await act(async () => router.navigate('/patrol/settings'))
    await user.press(await screen.findByRole('button', { name: /Sign out$/ }))
    expect(question()).toBeOnTheScreen()

    await receive(resolvedBy(PEOPLE.operator, call))
    server.on(sosApi.press, sampleAlert())
    await act(async () => services.sos.press())

    expect(services.sos.store.getState().alert?.status).toBe('open')
    expect(question()).not.toBeOnTheScreen()
})

test('organisation settings that cannot be saved stay as they were typed', async () => {
    const { user, server, services } = await openApp('/organisation', {
        role: 'admin',
    })
    await user.paste(
        await screen.findByLabelText('Emergency number'),
        '020 7946 0111',
    )

    await user.press(screen.getByRole('button', { name: /Save$/ }))
    expect(
        await screen.findByText(
            'The server cannot be reached. Check the connection.',
        ),
    ).toBeOnTheScreen()

    server.on(
        organisationApi.change,
        services.session.store.getState().account?.membership?.organisation,
    )
    await user.press(screen.getByRole('button', { name: /Save$/ }))
    expect(await screen.findByText('Saved')).toBeOnTheScreen()
    expect(server.callsTo(organisationApi.change)).toMatchObject([
        {
            body: {
                emergencyNumber: '02079460111',
                seen: { emergencyNumber: expect.any(String) },
            },
        },
    ])
})

test('a log that could not be shared says so, and holds that error at the next try', async () => {
    const { user, devices } = await openApp('/patrol/settings', {
        role: 'patroller',
    })
    const shareText = jest.mocked(devices.fileSharer.shareText)
    shareText.mockRejectedValueOnce(new Error('No space left on device'))
    const share = await screen.findByRole('button', {
        name: /Share error log$/,
    })

    await user.press(share)
    expect(
        await screen.findByText(/^The log could not be shared/),
    ).toBeOnTheScreen()

    await user.press(share)
    expect(shareText).toHaveBeenLastCalledWith(
        'Wardline error log',
        expect.stringContaining('"no space left"'),
    )
})

test('a desk that cannot reach the server is warned that it may be the last', async () => {
    const { user, devices } = await openApp('/settings', { role: 'operator' })

    await user.press(await screen.findByRole('button', { name: /Sign out$/ }))

    expect(
        await screen.findByText('You may be the last desk'),
    ).toBeOnTheScreen()
    expect(await devices.tokenStore.read()).not.toBeNull()
})
