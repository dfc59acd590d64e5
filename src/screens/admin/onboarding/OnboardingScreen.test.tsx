import { expect, test } from '@jest/globals'
import { screen } from '@testing-library/react-native'
import { plansApi } from '@wardline/domain/plans/api'
import { openApp } from '../../../test/openApp'
import { scriptPlanning } from '../../../test/planningSamples'
import { allowSortableWarnings } from '../../../test/sortableWarnings'

test('onboarding resumes at the first step that is not done', async () => {
    allowSortableWarnings()
    const { user } = await openApp('/', {
        role: 'admin',
        script: (server) => {
            scriptPlanning(server)
            server.on(plansApi.list, { plans: [] })
        },
    })
    expect(
        await screen.findByRole('progressbar', { name: '3 of 4 steps done' }),
    ).toBeOnTheScreen()

    await user.press(
        screen.getByRole('button', { name: /The route, the times/ }),
    )

    expect(
        await screen.findByLabelText('3. Dock, drag handle'),
    ).toBeOnTheScreen()
})

test('an organisation that has a plan goes straight to the desk', async () => {
    await openApp('/', { role: 'admin', script: scriptPlanning })

    expect(
        await screen.findByRole('heading', { name: 'Desk' }),
    ).toBeOnTheScreen()
})

test('an operator cannot open the admin screens', async () => {
    await openApp('/sites/new', { role: 'operator' })

    expect(
        await screen.findByRole('heading', { name: 'Desk' }),
    ).toBeOnTheScreen()
})
