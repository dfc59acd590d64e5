import { expect, test } from '@jest/globals'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { offsetPoint } from '@wardline/domain/geo/distance'
import { photosApi } from '@wardline/domain/photos/api'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { trackingApi } from '@wardline/domain/tracking/api'
import {
    AMARA,
    COLLEAGUE,
    type TestPhone,
    startTestPhone,
} from '../../../test/testPhone'
import {
    DEPOT,
    NIGHT,
    PEOPLE,
    sampleAlert,
    sampleRound,
} from '../../../test/samples'
import { TINY_JPEG } from '../../../test/testDevices'
import { getMistakeStatus, getSosStage } from './sosProgress'

const here = () => [{ ...DEPOT, accuracyM: 8, mocked: false, at: Date.now() }]
const stage = (phone: TestPhone) => getSosStage(phone.app.sos.store.getState())

async function pressed(phone: TestPhone, note?: string) {
    phone.app.sos.press(note)
    await phone.settle()
}

async function resolve(phone: TestPhone) {
    phone.server.changeAlert({
        status: 'resolved',
        resolved: { by: PEOPLE.operator, at: Date.now(), note: 'Safe' },
    })
    await phone.advanceTime(5 * SECOND)
}

test('a guard with no round, no permission and no fix is heard at once, and in silence', async () => {
    const phone = await startTestPhone({ phone: { permission: 'denied' } })

    await pressed(phone, '  By the fuel store ')

    expect(phone.stored(sosApi.press)).toMatchObject([
        { body: { roundId: null, fix: null, note: 'By the fuel store' } },
    ])
    expect(stage(phone)).toBe('open')
    await phone.advanceTime(10 * SECOND)
    expect(phone.alarm.ring).not.toHaveBeenCalled()
    expect(phone.alarm.chime).not.toHaveBeenCalled()
})

test('it sends the last known fix with its age, and follows up until it is resolved', async () => {
    const phone = await startTestPhone({ phone: { point: DEPOT } })
    phone.app.locationWatcher.watch()()
    const seenAt = Date.now()
    await phone.set({ point: null })
    await phone.advanceTime(10 * MINUTE, MINUTE)

    await pressed(phone)
    expect(phone.stored(sosApi.press)[0].body.fix).toMatchObject({ at: seenAt })

    const outside = offsetPoint(DEPOT, 60, 0)
    await phone.set({ point: outside })
    await phone.advanceTime(5 * SECOND)
    expect(phone.server.state.alert?.position).toMatchObject(outside)
    expect(phone.tries(trackingApi.record)).toEqual([])

    await resolve(phone)
    const followUps = phone.tries(sosApi.locate).length
    await phone.advanceTime(MINUTE)
    expect(phone.tries(sosApi.locate)).toHaveLength(followUps)
})

test('a receiver that reports 0, 0 does not cost the press its last known fix', async () => {
    const phone = await startTestPhone({ phone: { point: DEPOT } })
    phone.app.locationWatcher.watch()
    await phone.advanceTime(5 * SECOND)
    await phone.set({ point: { lat: 0, lng: 0 } })

    await pressed(phone)

    expect(phone.stored(sosApi.press)[0].body.fix.lat).toBe(DEPOT.lat)
})

test('500 points and 3 photos queued, then SOS, then a restart and a connection: the SOS arrives first', async () => {
    const round = sampleRound({ windowEnd: NIGHT + 4 * HOUR })
    const phone = await startTestPhone({ round })
    await phone.set({ airplane: true })
    await phone.app.patrol.start(round)
    for (let point = 0; point < 500; point += 1)
        await phone.runBackgroundTask(15 * SECOND, here)
    for (const text of ['one', 'two', 'three'])
        await phone.sendMessage(text, await phone.app.photos.save(TINY_JPEG))
    await pressed(phone)
    expect(phone.app.unsentWork().sos).toBe(true)

    await phone.restart()
    await phone.set({ airplane: false })

    const [first] = phone.server.records
    expect(first.endpoint).toBe(sosApi.press)
    expect(first.body).toMatchObject({ roundId: round.id })
    expect(
        phone.stored(trackingApi.record).flatMap(({ body }) => body.points),
    ).toHaveLength(500)
    expect(phone.stored(photosApi.upload)).toHaveLength(3)
    expect(phone.app.unsentWork()).toEqual({ sos: false, items: 0 })
})

test('the reply is lost three times: one press is stored', async () => {
    const phone = await startTestPhone()
    phone.server.injectFaults(({ endpoint }) =>
        endpoint === sosApi.press && phone.tries(endpoint).length <= 3
            ? 'loseReply'
            : undefined,
    )

    await pressed(phone)
    expect(stage(phone)).toBe('unsent')
    await phone.advanceTime(15 * SECOND)

    expect(phone.tries(sosApi.press).length).toBeGreaterThan(3)
    expect(phone.stored(sosApi.press)).toHaveLength(1)
    expect(stage(phone)).toBe('open')
})

test.each([500, 429, 400, 'hang', 'wifiPage'])(
    'against an answer of %s it is tried every 2 to 5 s without end, across a restart',
    async (fault) => {
        const phone = await startTestPhone()
        phone.server.injectFaults(() => fault)
        const pressedAt = Date.now()
        await pressed(phone)

        await phone.advanceTime(MINUTE + 2 * SECOND)
        await phone.restart()
        await phone.advanceTime(MINUTE)

        const times = phone.tries(sosApi.press).map(({ at }) => at)
        const gaps = times.slice(1).map((at, index) => at - times[index])
        expect(Math.min(...gaps)).toBeGreaterThanOrEqual(2 * SECOND)
        expect(Math.max(...gaps)).toBeLessThanOrEqual(5 * SECOND)
        phone.server.clearFaults()
        await phone.advanceTime(5 * SECOND)
        expect(phone.stored(sosApi.press)).toMatchObject([
            { body: { capture: { at: pressedAt } } },
        ])
    },
)

test('it does not wait behind a photo that is hanging', async () => {
    const phone = await startTestPhone()
    phone.server.injectFaults(({ endpoint }) =>
        endpoint === photosApi.upload ? 'hang' : undefined,
    )
    await phone.sendMessage('Look', await phone.app.photos.save(TINY_JPEG))

    await pressed(phone)

    expect(stage(phone)).toBe('open')
})

test('it is sent when the disk is full, and the guard can be told that it is not stored', async () => {
    const phone = await startTestPhone()
    phone.state.diskFull = true
    await phone.set({ airplane: true })
    await pressed(phone)
    expect(phone.app.sos.store.getState().unsaved).toBe(true)

    await phone.set({ airplane: false })

    expect(stage(phone)).toBe('open')
})

test('it is sent at once, and followed up, while the disk does not answer', async () => {
    const phone = await startTestPhone()
    phone.state.diskHangs = true

    await pressed(phone)
    expect(stage(phone)).toBe('open')

    await phone.set({ point: DEPOT })
    await phone.advanceTime(5 * SECOND)
    expect(phone.server.state.alert?.position).toMatchObject({ lat: DEPOT.lat })
})

test('a press that could not be stored is stored once there is room, and then outlives a restart', async () => {
    const phone = await startTestPhone()
    phone.state.diskFull = true
    await phone.set({ airplane: true })
    await pressed(phone)

    phone.state.diskFull = false
    await phone.advanceTime(5 * SECOND)
    expect(phone.app.sos.store.getState().unsaved).toBe(false)

    await phone.restart()
    await phone.set({ airplane: false })
    expect(phone.stored(sosApi.press)).toHaveLength(1)
})

test('pressed in a basement between rounds, pocketed, carried outside: it is sent', async () => {
    const phone = await startTestPhone()
    phone.server.injectFaults(() => 'wifiPage')
    await pressed(phone)
    expect(phone.state).toMatchObject({ inBackground: true, awake: 0 })

    phone.server.clearFaults()
    await phone.runBackgroundTask(40 * MINUTE, here)
    expect(phone.stored(sosApi.press)).toMatchObject([
        { body: { fix: { lat: DEPOT.lat } } },
    ])

    phone.server.changeAlert({ status: 'resolved' })
    await phone.runBackgroundTask(5 * SECOND)
    expect(phone.state.inBackground).toBe(false)
})

test('it keeps the background task past the window’s end, and records no more of the route', async () => {
    const phone = await startTestPhone()
    await phone.app.patrol.start(phone.round)
    await pressed(phone)

    await phone.runBackgroundTask(2 * HOUR, here)

    expect(phone.state.inBackground).toBe(true)
    expect(phone.stored(sosApi.locate)).toHaveLength(1)
    expect(phone.stored(trackingApi.record)).toEqual([])
})

test('where it cannot have the background task, the screen stays awake until it is resolved', async () => {
    const phone = await startTestPhone({ phone: { permission: 'foreground' } })

    await pressed(phone)
    expect(phone.state.awake).toBe(1)

    await resolve(phone)
    expect(phone.state.awake).toBe(0)
})

test('with the socket down the acknowledgement is polled, kept across a restart, and never undone by an older copy', async () => {
    const phone = await startTestPhone()
    await pressed(phone)
    const older = phone.server.state.alert
    phone.server.changeAlert({ status: 'acknowledged' })
    await phone.advanceTime(5 * SECOND)
    expect(stage(phone)).toBe('acknowledged')

    phone.server.state.alert = older
    await phone.restart()
    await phone.advanceTime(5 * SECOND)

    expect(stage(phone)).toBe('acknowledged')
})

test('"Sent by mistake" follows its press and never replaces it, and "Send again" takes it back', async () => {
    const phone = await startTestPhone()
    const { sos } = phone.app
    await phone.set({ airplane: true })
    await pressed(phone)
    sos.sentByMistake()
    expect(getMistakeStatus(sos.store.getState())).toBe('waiting')

    await phone.set({ airplane: false })
    const [press, mistake] = phone.server.records
    expect(mistake.params.pressId).toBe(press.body.clientId)
    expect(getMistakeStatus(sos.store.getState())).toBe('told')
    expect(stage(phone)).toBe('open')

    await pressed(phone)
    expect(phone.stored(sosApi.press)).toHaveLength(2)
    expect(getMistakeStatus(sos.store.getState())).toBeNull()
})

test('after a 401 it waits for its own author, and nobody else sends or sees it', async () => {
    const phone = await startTestPhone()
    phone.server.injectFaults(({ token }) =>
        token === AMARA.token ? 401 : undefined,
    )
    await pressed(phone)
    expect(stage(phone)).toBe('unsent')

    await phone.signIn(COLLEAGUE)
    await phone.advanceTime(10 * SECOND)
    expect(stage(phone)).toBeNull()
    expect(phone.stored(sosApi.press)).toEqual([])

    await phone.signIn({ ...AMARA, token: 'amara-2' })
    expect(phone.stored(sosApi.press)).toMatchObject([{ token: 'amara-2' }])
})

test('an old resolved emergency is not shown, and is not taken for the answer to a new press', async () => {
    const phone = await startTestPhone()
    phone.server.state.alert = sampleAlert({ status: 'resolved', version: 9 })
    await phone.advanceTime(5 * SECOND)
    expect(stage(phone)).toBeNull()

    phone.server.injectFaults(({ endpoint }) =>
        endpoint === sosApi.press ? 500 : undefined,
    )
    await pressed(phone)
    await phone.advanceTime(5 * SECOND)
    expect(stage(phone)).toBe('unsent')

    phone.server.clearFaults()
    await phone.advanceTime(5 * SECOND)
    expect(stage(phone)).toBe('open')
    await resolve(phone)
    expect(stage(phone)).toBe('resolved')

    phone.app.sos.dismiss()
    await phone.settle()
    await phone.restart()
    await phone.advanceTime(5 * SECOND)
    expect(stage(phone)).toBeNull()
})

test('a press that one tab left unsent is kept and sent by another', async () => {
    const phone = await startTestPhone()
    const other = await phone.openTab()
    await phone.set({ airplane: true })
    other.sos.press('First tab')
    await phone.settle()
    other.session.store.setState({ account: null })

    await pressed(phone, 'Second tab')
    expect([...phone.rows.values()].join()).toContain('First tab')
    await phone.set({ airplane: false })

    expect(phone.stored(sosApi.press)).toHaveLength(2)
})

test('a press made offline is still sent after its guard has become an operator, and the phone then tracks nothing', async () => {
    const phone = await startTestPhone()
    const { membership } = AMARA.account
    const user = { ...membership.user, role: 'operator' }
    await phone.set({ airplane: true })
    await pressed(phone, 'By the fuel store')

    await phone.signIn({
        ...AMARA,
        account: { ...AMARA.account, membership: { ...membership, user } },
    })
    await phone.restart()
    await phone.set({ airplane: false })
    await phone.advanceTime(MINUTE)

    expect(phone.stored(sosApi.press)).toMatchObject([
        { body: { note: 'By the fuel store' } },
    ])
    expect(phone.app.unsentWork().sos).toBe(false)
    expect(phone.app.locationWatcher.store.getState().background).toBeNull()
})
