import { expect, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { signInApi } from '@wardline/domain/accounts/signInApi'
import { router } from 'expo-router'
import { openApp } from '../../test/openApp'
import { scriptPlanning, SITE } from '../../test/planningSamples'
import { sampleAccount } from '../../test/samples'

const heading = (name: string) => screen.findByRole('heading', { name })

test.each([
    '/welcome',
    '/organisation',
    '/people',
    '/person/1',
    '/plans',
    '/sites/1/checkpoints/2',
])('an operator who opens %s gets the desk', async (address) => {
    await openApp(address, { role: 'operator' })

    expect(await heading('Desk')).toBeOnTheScreen()
})

test('an admin who becomes an operator leaves the admin page that was open', async () => {
    const { server, services } = await openApp('/sites', {
        role: 'admin',
        script: scriptPlanning,
    })
    expect(await heading('Sites')).toBeOnTheScreen()

    server.on(signInApi.me, sampleAccount('operator'))
    await act(() => services.session.refresh())

    expect(await heading('Desk')).toBeOnTheScreen()
})

test('a destination replaces only the admin page in front, and Back returns to those behind it', async () => {
    const { user } = await openApp('/sites', {
        role: 'admin',
        script: scriptPlanning,
    })
    await user.press(await screen.findByText(SITE.name))

    await act(async () => router.dismissTo('/settings'))
    expect(await heading('Settings')).toBeOnTheScreen()

    await user.press(screen.getByRole('button', { name: 'Back' }))
    expect(await heading('Sites')).toBeOnTheScreen()
    await user.press(screen.getByRole('button', { name: 'Back' }))
    expect(await heading('Desk')).toBeOnTheScreen()
})
