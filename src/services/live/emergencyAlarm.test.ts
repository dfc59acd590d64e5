import { expect, jest, test } from '@jest/globals'
import { SIGNED_OUT_CLOSE_CODE } from '@wardline/domain/live/frames'
import { MINUTE } from '@wardline/domain/time/units'
import { changed, startLive, takenBy } from '../../test/deskSamples'
import { NIGHT, PEOPLE, sampleAlert } from '../../test/samples'

test('the desk rings until the last emergency is acknowledged, even with notifications turned off', async () => {
    const { alarm, devices, snapshot, publish } = await startLive('operator', {
        user: { pushEnabled: false },
    })
    const [first, second] = [sampleAlert(), sampleAlert()]
    snapshot(first, second)
    expect(alarm.ring).toHaveBeenCalled()
    expect(alarm.setNotification).toHaveBeenLastCalledWith(
        expect.objectContaining({ title: '2 emergencies need an answer' }),
    )
    expect(devices.system.keepAwake).toHaveBeenCalledTimes(1)

    publish(takenBy(PEOPLE.admin, first))
    expect(alarm.silence).not.toHaveBeenCalled()

    publish(takenBy(PEOPLE.admin, second))
    expect(alarm.silence).toHaveBeenCalledTimes(1)
    expect(alarm.setNotification).toHaveBeenLastCalledWith(null)
})

test('a new position updates the notification, and only a re-notification makes it a new one', async () => {
    const { alarm, snapshot, publish } = await startLive('operator')
    const call = sampleAlert()
    const moved = changed(call, {
        position: { lat: 51.5, lng: 0, accuracyM: 5, at: NIGHT },
    })
    snapshot(call)

    publish(moved)
    publish(changed(moved, { notifiedAt: NIGHT + MINUTE }))

    const notifications = jest
        .mocked(alarm.setNotification)
        .mock.calls.flatMap(([notification]) => notification ?? [])
    expect(notifications.map(({ body }) => body)).toEqual([
        'Amara Osei · Harbour Depot, position unknown',
        'Amara Osei · Harbour Depot, 51.50000, 0.00000',
        'Amara Osei · Harbour Depot, 51.50000, 0.00000 · SOS pressed 1 min ago',
    ])
    const [first, updated, repeated] = notifications.map(({ tag }) => tag)
    expect(updated).toBe(first)
    expect(repeated).not.toBe(first)
})

test('each reminder chimes and takes the title, without the siren', async () => {
    const { alarm, snapshot, publish } = await startLive('admin')
    const taken = takenBy(PEOPLE.operator, sampleAlert())
    const reminded = changed(taken, {
        reminding: true,
        notifiedAt: NIGHT + 10 * MINUTE,
    })
    snapshot(taken)

    publish(reminded)
    publish(changed(reminded, { notifiedAt: NIGHT + 20 * MINUTE }))

    expect(alarm.chime).toHaveBeenCalledTimes(2)
    expect(alarm.ring).not.toHaveBeenCalled()
    expect(alarm.setNotification).toHaveBeenLastCalledWith(
        expect.objectContaining({
            title: 'Still unresolved: the emergency of Amara Osei',
        }),
    )
})

test('a desk whose session expires rings until it is silenced, keeps no alerts and stops reconnecting', async () => {
    const { alarm, emergencyAlarm, live, server, snapshot, closeSocket } =
        await startLive('operator')
    snapshot(takenBy(PEOPLE.operator, sampleAlert()))

    closeSocket(SIGNED_OUT_CLOSE_CODE)
    await jest.advanceTimersByTimeAsync(MINUTE)

    expect(emergencyAlarm.isRinging()).toBe(true)
    expect(live.store.getState().alerts).toEqual({})
    expect(server.sockets.size).toBe(0)
    emergencyAlarm.silenceExpiry()
    expect(alarm.silence).toHaveBeenCalledTimes(1)
    expect(alarm.setNotification).toHaveBeenLastCalledWith(
        expect.objectContaining({ title: 'This desk is signed out' }),
    )
})

test('silencing an expiry cannot silence an emergency', async () => {
    const { emergencyAlarm, snapshot } = await startLive('operator')
    snapshot(sampleAlert())

    emergencyAlarm.silenceExpiry()

    expect(emergencyAlarm.isRinging()).toBe(true)
})
