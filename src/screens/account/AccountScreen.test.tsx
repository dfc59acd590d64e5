import { expect, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { organisationApi } from '@wardline/domain/accounts/organisationApi'
import { openApp } from '../../test/openApp'
import { sampleRound } from '../../test/samples'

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
    await user.press(screen.getByRole('button', { name: 'Sign out anyway' }))

    expect(
        await screen.findByText('Your SOS has not been sent'),
    ).toBeOnTheScreen()
    expect(await devices.tokenStore.read()).not.toBeNull()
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
        { body: { emergencyNumber: '02079460111', lostContactMin: 5 } },
    ])
})
