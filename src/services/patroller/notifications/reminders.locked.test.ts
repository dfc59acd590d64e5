import { expect, test } from '@jest/globals'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { roundsApi } from '@wardline/domain/rounds/api'
import { applyStart } from '@wardline/domain/rounds/transitions'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { resolvedBy } from '../../../test/deskSamples'
import {
    nativeSystem,
    readLockScreen,
    startNativePhone,
} from '../../../test/nativePhone'
import { NIGHT, PEOPLE, sampleAlert, sampleRound } from '../../../test/samples'

const laterRound = () =>
    sampleRound({
        scheduledStart: NIGHT + 10 * MINUTE,
        windowEnd: NIGHT + HOUR,
    })

test('a killed app leaves a silent "SOS not sent", which goes once the SOS has', async () => {
    const phone = await startNativePhone('patroller')
    phone.app.sos.press()
    await phone.pass(3 * MINUTE)
    expect(readLockScreen()).toEqual([])

    phone.kill()
    await phone.pass(90 * SECOND)
    const unsent = [
        { title: 'SOS not sent', sound: false, href: '/patrol/emergency' },
    ]
    expect(readLockScreen()).toMatchObject(unsent)
    await phone.relaunch('background')
    expect(readLockScreen()).toMatchObject(unsent)

    phone.server.on(sosApi.press, sampleAlert())
    await phone.fix()
    expect(readLockScreen()).toEqual([])
})

test('"Tracking has stopped" is put off while the app runs, and comes once it is killed', async () => {
    const phone = await startNativePhone('patroller', {
        rounds: [applyStart(sampleRound(), PEOPLE.patroller, NIGHT)],
    })
    await phone.setLocked(true)
    await phone.pass(
        10 * MINUTE,
        async () => {
            expect(readLockScreen()).toEqual([])
            await phone.fix()
        },
        30 * SECOND,
    )

    phone.kill()
    await phone.pass(3.5 * MINUTE)
    expect(readLockScreen()).toMatchObject([
        { title: 'Tracking has stopped', channel: 'chime' },
    ])

    await phone.relaunch('active')
    expect(readLockScreen()).toEqual([])
})

test('a round that is due is announced with the app killed', async () => {
    const round = laterRound()
    const phone = await startNativePhone('patroller', { rounds: [round] })

    phone.kill()
    await phone.pass(9 * MINUTE)
    expect(readLockScreen()).toEqual([])
    await phone.pass(MINUTE)

    expect(readLockScreen()).toMatchObject([
        {
            title: 'Round due',
            body: 'Night perimeter, 01:10 · Harbour Depot',
            href: `/patrol/round/${round.id}`,
        },
    ])
})

test.each([
    [
        'it is started with no signal',
        async (phone, round) => {
            await phone.setSignal(false)
            await phone.app.patrol.start(round)
        },
    ],
    [
        'it went to someone else while the app was dead',
        async (phone) => {
            phone.server.on(roundsApi.today, { rounds: [] })
            await phone.relaunch('active')
            await phone.app.todaysRounds.read()
        },
    ],
    ['the patroller signs out', (phone) => phone.app.session.signOut()],
])("a round's reminder is cancelled when %s", async (_, act) => {
    const round = laterRound()
    const phone = await startNativePhone('patroller', { rounds: [round] })
    const scheduled = () =>
        nativeSystem.notifications.map(({ content }) => content.title)
    expect(scheduled()).toContain('Round due')

    await act(phone, round)
    await phone.settle()

    expect(scheduled()).not.toContain('Round due')
})

test('all that is scheduled is silent from the press of SOS until it is resolved', async () => {
    const phone = await startNativePhone('patroller', {
        rounds: [laterRound()],
    })
    const sounds = () =>
        new Set(nativeSystem.notifications.map(({ content }) => content.sound))
    const alert = sampleAlert()
    phone.server.on(sosApi.press, alert)

    phone.app.sos.press()
    await phone.settle()
    expect(sounds()).toEqual(new Set([false]))

    await phone.emit({
        type: 'alert.updated',
        alert: resolvedBy(PEOPLE.operator, alert),
    })
    expect(sounds()).toEqual(new Set(['chime.wav']))
})

async function startWithTimer() {
    const phone = await startNativePhone('patroller', {
        rounds: [laterRound()],
        user: { pushEnabled: false },
    })
    phone.app.welfare.armTimer({ minutes: 15, note: 'On the roof' })
    await phone.settle()
    await phone.setLocked(true)
    return phone
}

test('a safety timer warns, vibrates and rings with the app killed, and with routine notifications off', async () => {
    const phone = await startWithTimer()

    phone.kill()
    await phone.pass(16 * MINUTE)

    expect(
        readLockScreen().sort((one, other) => one.at - other.at),
    ).toMatchObject([
        {
            title: 'Your safety timer ends in 2 minutes',
            channel: 'vibrate',
            href: '/patrol/timer',
        },
        { title: 'Are you OK?', channel: 'vibrate' },
        { title: 'Are you OK?', channel: 'alarm' },
    ])
})

test('a running app asks once by itself, and an answer leaves nothing behind', async () => {
    const phone = await startWithTimer()

    await phone.pass(15 * MINUTE + 10 * SECOND, phone.fix)
    expect(readLockScreen()).toMatchObject([
        { title: 'Are you OK?', channel: 'vibrate' },
    ])
    await phone.pass(30 * SECOND, phone.fix)
    expect(readLockScreen()).toMatchObject([
        { title: 'Are you OK?', channel: 'alarm' },
    ])

    await phone.setLocked(false)
    phone.app.welfare.answer(phone.app.welfare.store.getState().asking)
    await phone.settle()
    expect(nativeSystem.notifications).toEqual([])
})
