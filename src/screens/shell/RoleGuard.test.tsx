import { expect, jest, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { openApp } from '../../test/openApp'
import { NIGHT, sampleAlert } from '../../test/samples'

jest.mock('../reports/ReportsScreen', () => ({
    ReportsScreen: () => {
        throw new Error('An error in one screen')
    },
}))

test('a patroller who opens the address of the desk gets their own tabs', async () => {
    await openApp('/desk', { role: 'patroller' })

    expect(
        await screen.findByRole('tab', { name: 'History' }),
    ).toBeOnTheScreen()
    expect(screen.queryByRole('tab', { name: 'Desk' })).not.toBeOnTheScreen()
})

test('an operator starts at the desk and moves between tabs', async () => {
    const { user } = await openApp('/', { role: 'operator' })
    expect(await screen.findByRole('tab', { name: 'Desk' })).toBeSelected()

    await user.press(screen.getByRole('tab', { name: 'Rounds' }))

    expect(screen.getByRole('tab', { name: 'Rounds' })).toBeSelected()
})

test('a screen that throws leaves the emergency banner on screen', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined)
    const { server } = await openApp('/reports', { role: 'operator' })
    expect(
        await screen.findByText('This screen ran into a fault'),
    ).toBeOnTheScreen()

    await act(() =>
        server.emit({ type: 'snapshot', now: NIGHT, alerts: [sampleAlert()] }),
    )

    expect(
        await screen.findByText('Emergency: Amara Osei needs help'),
    ).toBeOnTheScreen()
})

test('a screen that throws is logged without its message, and offers the log', async () => {
    jest.spyOn(console, 'error').mockImplementation(() => undefined)
    const { user, devices } = await openApp('/reports', { role: 'operator' })

    await user.press(
        await screen.findByRole('button', { name: /Share error log$/ }),
    )

    const [, text] = jest.mocked(devices.fileSharer.shareText).mock.lastCall!
    expect(text).toMatch(/render\nError\n +at ReportsScreen/)
    expect(text).not.toContain('An error in one screen')
})
