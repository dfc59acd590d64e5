import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { openApp } from '../../test/openApp'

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
