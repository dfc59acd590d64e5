import { expect, jest, test } from '@jest/globals'
import { alertsApi } from '@wardline/domain/alerts/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { changed, startLive, takenBy } from '../../test/deskSamples'
import { PEOPLE, sampleAlert } from '../../test/samples'
import { ScriptedRefusal } from '../../test/scriptedNetwork'

const advanceTime = (milliseconds: number) =>
    jest.advanceTimersByTimeAsync(milliseconds)

const OFFLINE = 'Offline. No emergency can reach this desk.'

async function startDesk(role: 'operator' | 'patroller' = 'operator') {
    const started = await startLive(role, { user: { pushEnabled: false } })
    started.snapshot()
    return {
        ...started,
        notification: () =>
            jest.mocked(started.alarm.setNotification).mock.lastCall?.[0],
        setOffline: async (airplane: boolean, milliseconds = 0) => {
            started.phone.setState({ airplane })
            await advanceTime(milliseconds)
        },
    }
}

test('short outages take the title, but neither sound nor notify', async () => {
    const { alarm, notification, setOffline } = await startDesk()

    for (let outages = 0; outages < 3; outages += 1) {
        await setOffline(true, 19 * SECOND)
        expect(notification()).toMatchObject({
            title: OFFLINE,
            titleOnly: true,
        })
        await setOffline(false)
        expect(notification()).toBeNull()
    }
    await advanceTime(5 * MINUTE)

    expect(alarm.warn).not.toHaveBeenCalled()
})

test('an outage sounds after 20 s and each minute until it is silenced, and the next one sounds again', async () => {
    const { alarm, outageAlarm, notification, setOffline } = await startDesk()

    await setOffline(true, 20 * SECOND)
    expect(alarm.warn).toHaveBeenCalledTimes(1)
    expect(notification()).toMatchObject({ title: OFFLINE, titleOnly: false })
    await advanceTime(2 * MINUTE)
    expect(alarm.warn).toHaveBeenCalledTimes(3)

    outageAlarm.silence()
    await advanceTime(5 * MINUTE)
    expect(alarm.warn).toHaveBeenCalledTimes(3)
    expect(notification()).toMatchObject({ title: OFFLINE })

    await setOffline(false)
    await setOffline(true, 20 * SECOND)
    expect(alarm.warn).toHaveBeenCalledTimes(4)
})

test('a server that answers only with errors is an outage too, which signing out ends', async () => {
    const { alarm, server, session, closeSocket, notification } =
        await startDesk()
    server.on(alertsApi.current, () => {
        throw new ScriptedRefusal(503, 'The database cannot be reached.')
    })

    closeSocket(1011)
    await advanceTime(20 * SECOND)
    await session.signOut()
    await advanceTime(5 * MINUTE)

    expect(alarm.warn).toHaveBeenCalledTimes(1)
    expect(notification()).toBeNull()
})

test('an emergency keeps the title through an outage, and its reminder does not chime again', async () => {
    const { alarm, server, snapshot, notification, setOffline } =
        await startDesk()
    const call = changed(takenBy(PEOPLE.admin, sampleAlert()), {
        reminding: true,
    })
    const title = 'Still unresolved: the emergency of Amara Osei'
    server.on(alertsApi.current, { alerts: [call] })
    snapshot(call)

    await setOffline(true)
    expect(notification()).toMatchObject({ title: `Offline · ${title}` })
    await setOffline(false)

    expect(notification()).toMatchObject({ title })
    expect(alarm.chime).toHaveBeenCalledTimes(1)
})

test("a patroller's phone stays silent offline", async () => {
    const { alarm, setOffline } = await startDesk('patroller')

    await setOffline(true, 5 * MINUTE)

    expect(alarm.warn).not.toHaveBeenCalled()
})
