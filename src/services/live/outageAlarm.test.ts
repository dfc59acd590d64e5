import { expect, jest, test } from '@jest/globals'
import { alertsApi } from '@wardline/domain/alerts/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { changed, startLive, takenBy } from '../../test/deskSamples'
import { PEOPLE, sampleAlert } from '../../test/samples'
import { ScriptedRefusal } from '../../test/scriptedNetwork'

const pass = (milliseconds: number) =>
    jest.advanceTimersByTimeAsync(milliseconds)

const OFFLINE = 'Offline. No emergency can reach this desk.'

async function startDesk(role: 'operator' | 'patroller' = 'operator') {
    const started = await startLive(role, { user: { pushEnabled: false } })
    started.snapshot()
    return {
        ...started,
        headline: () =>
            jest.mocked(started.alarm.setNotification).mock.lastCall?.[0],
        setOffline: async (airplane: boolean, milliseconds = 0) => {
            started.phone.setState({ airplane })
            await pass(milliseconds)
        },
    }
}

test('short outages take the title, but neither sound nor notify', async () => {
    const { alarm, headline, setOffline } = await startDesk()

    for (let outages = 0; outages < 3; outages += 1) {
        await setOffline(true, 19 * SECOND)
        expect(headline()).toMatchObject({ title: OFFLINE, titleOnly: true })
        await setOffline(false)
        expect(headline()).toBeNull()
    }
    await pass(5 * MINUTE)

    expect(alarm.warn).not.toHaveBeenCalled()
})

test('an outage sounds after 20 s and each minute until it is silenced, and the next one sounds again', async () => {
    const { alarm, desk, headline, setOffline } = await startDesk()

    await setOffline(true, 20 * SECOND)
    expect(alarm.warn).toHaveBeenCalledTimes(1)
    expect(headline()).toMatchObject({ title: OFFLINE, titleOnly: false })
    await pass(2 * MINUTE)
    expect(alarm.warn).toHaveBeenCalledTimes(3)

    desk.silenceOutage()
    await pass(5 * MINUTE)
    expect(alarm.warn).toHaveBeenCalledTimes(3)
    expect(headline()).toMatchObject({ title: OFFLINE })

    await setOffline(false)
    await setOffline(true, 20 * SECOND)
    expect(alarm.warn).toHaveBeenCalledTimes(4)
})

test('a server that answers only with faults is an outage too, which signing out ends', async () => {
    const { alarm, server, session, closeSocket, headline } = await startDesk()
    server.on(alertsApi.current, () => {
        throw new ScriptedRefusal(503, 'The database cannot be reached.')
    })

    closeSocket(1011)
    await pass(20 * SECOND)
    await session.signOut()
    await pass(5 * MINUTE)

    expect(alarm.warn).toHaveBeenCalledTimes(1)
    expect(headline()).toBeNull()
})

test('an emergency keeps the title through an outage, and its reminder does not chime again', async () => {
    const { alarm, server, snapshot, headline, setOffline } = await startDesk()
    const call = changed(takenBy(PEOPLE.admin, sampleAlert()), {
        reminding: true,
    })
    const title = 'Still unresolved: the emergency of Amara Osei'
    server.on(alertsApi.current, { alerts: [call] })
    snapshot(call)

    await setOffline(true)
    expect(headline()).toMatchObject({ title: `Offline · ${title}` })
    await setOffline(false)

    expect(headline()).toMatchObject({ title })
    expect(alarm.chime).toHaveBeenCalledTimes(1)
})

test("a patroller's phone stays silent offline", async () => {
    const { alarm, setOffline } = await startDesk('patroller')

    await setOffline(true, 5 * MINUTE)

    expect(alarm.warn).not.toHaveBeenCalled()
})
