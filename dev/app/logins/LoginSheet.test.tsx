import { expect, jest, test } from '@jest/globals'
import {
    render,
    screen,
    userEvent,
    waitFor,
} from '@testing-library/react-native'
import axios from 'axios'
import { createServices } from '../../../src/services/services'
import { createScriptedNetwork } from '../../../src/test/scriptedNetwork'
import { createTestDevices } from '../../../src/test/testDevices'
import { AppProviders } from '../../../src/AppProviders'
import { createSimulatedPhone } from '../phone/simulatedPhone'
import { LoginSheet } from './LoginSheet'

test("a phone's development build offers the test logins once the server answers, until one is used", async () => {
    jest.useFakeTimers()
    const email = 'robin@elsewhere.example'
    jest.spyOn(axios, 'get')
        .mockRejectedValueOnce(new Error('Network Error'))
        .mockResolvedValue({
            data: {
                logins: [
                    {
                        email,
                        name: 'Robin Vale',
                        role: null,
                        organisation: null,
                        hint: '',
                    },
                ],
            },
        })
    jest.spyOn(axios, 'post').mockResolvedValue({
        data: { token: 'token-of-robin', account: { email, membership: null } },
    })
    const devices = createTestDevices(
        createScriptedNetwork().network,
        createSimulatedPhone(),
    )
    await render(
        <AppProviders services={createServices(devices)}>
            <LoginSheet />
        </AppProviders>,
    )

    await userEvent.press(
        await screen.findByRole('button', { name: 'Try again' }),
    )
    await userEvent.press(
        await screen.findByRole('button', { name: /Robin Vale/ }),
    )

    await waitFor(() => expect(screen.queryByText('Test logins')).toBeNull())
    expect(await devices.tokenStore.read()).toBe('token-of-robin')
})
