import { expect, test } from '@jest/globals'
import { act, screen } from '@testing-library/react-native'
import { alertsApi } from '@wardline/domain/alerts/api'
import { SIGNED_OUT_CLOSE_CODE } from '@wardline/domain/live/frames'
import { SECOND } from '@wardline/domain/time/units'
import { changed, takenBy } from '../../../test/deskSamples'
import { advanceTime, openOffice } from '../../../test/openOffice'
import { NIGHT, PEOPLE, sampleAlert } from '../../../test/samples'
import { ScriptedRefusal } from '../../../test/scriptedNetwork'

const acknowledgeButton = (name = 'Amara Osei') =>
    screen.getByRole('button', { name: `Acknowledge the emergency of ${name}` })

test('the banner counts the wait, and confirms each press until the server has it', async () => {
    const { server, publish } = await openOffice('/rounds')
    const emergency = sampleAlert()
    server.on(alertsApi.shown, () => {
        throw new ScriptedRefusal(503, 'Busy')
    })

    await publish(emergency)
    server.on(alertsApi.shown, emergency)
    await advanceTime(7 * SECOND)
    expect(screen.getByText('0:07')).toBeOnTheScreen()
    await publish(changed(emergency, { presses: 2 }))

    const bodies = server.callsTo(alertsApi.shown).map(({ body }) => body)
    expect(bodies.map(({ presses }) => presses)).toEqual([1, 1, 2])
    expect(new Set(bodies.map(({ deskId }) => deskId)).size).toBe(1)
})

test('a phone shows the longest-waiting emergency, and the next once that is acknowledged', async () => {
    const first = sampleAlert({ waitingSince: NIGHT - SECOND })
    const second = sampleAlert({
        patroller: { ...PEOPLE.admin, name: 'Mina Park' },
    })
    const { server, user } = await openOffice('/rounds', {
        alerts: [second, first],
    })
    server.on(alertsApi.acknowledge, ({ params }) =>
        takenBy(PEOPLE.operator, params.alertId === first.id ? first : second),
    )
    expect(
        screen.getByRole('button', { name: /1 more emergency/ }),
    ).toBeOnTheScreen()
    expect(server.callsTo(alertsApi.shown).map(({ params }) => params)).toEqual(
        [{ alertId: first.id }],
    )

    await user.press(acknowledgeButton())
    await user.press(acknowledgeButton('Mina Park'))
    await user.press(screen.getByRole('button', { name: /1 more emergency/ }))
    expect(
        screen.getByText('Tomas Reid is helping Mina Park'),
    ).toBeOnTheScreen()
})

test('an acknowledgement that does not get through says so, and the alarm continues', async () => {
    const { phone, services, user } = await openOffice('/rounds', {
        alerts: [sampleAlert()],
    })
    await act(() => phone.setState({ airplane: true }))
    await advanceTime(5 * SECOND)

    await user.press(acknowledgeButton())

    expect(await screen.findByText(/^Not acknowledged\./)).toBeOnTheScreen()
    expect(
        screen.getByText('Offline. No emergency can reach this desk.'),
    ).toBeOnTheScreen()
    expect(screen.getByText('Last updated 5 s ago')).toBeOnTheScreen()
    expect(services.emergencyAlarm.isRinging()).toBe(true)
})

test('a desk that is signed out shows nothing else, and leads to the sign-in', async () => {
    const { server, services, user } = await openOffice('/desk', {
        alerts: [sampleAlert()],
    })

    await act(() =>
        [...server.sockets].forEach((socket) =>
            socket.onClose(SIGNED_OUT_CLOSE_CODE),
        ),
    )

    expect(screen.getByText('This desk is signed out')).toBeOnTheScreen()
    expect(screen.queryByText(/Amara/)).not.toBeOnTheScreen()
    await user.press(screen.getByRole('button', { name: /Sign in again/ }))
    expect(services.emergencyAlarm.isRinging()).toBe(false)
    expect(await screen.findByLabelText(/e-mail/i)).toBeOnTheScreen()
})
