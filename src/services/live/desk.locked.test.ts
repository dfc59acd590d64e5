import { expect, test } from '@jest/globals'
import { alertsApi } from '@wardline/domain/alerts/api'
import { ALARM_SOUND_LENGTH } from '../../device/notifier/notifier'
import { takenBy } from '../../test/deskSamples'
import { isIos, readLockScreen, startNativePhone } from '../../test/nativePhone'
import { PEOPLE, sampleAlert } from '../../test/samples'

test('a locked desk says that it is away at once, in each heartbeat, and on a new socket', async () => {
    const desk = await startNativePhone('operator')
    desk.server.framesSent.length = 0

    await desk.setLocked(true)
    await desk.heartbeat()
    desk.app.live.reconnect()
    await desk.settle()
    await desk.emit({ type: 'snapshot', now: Date.now(), alerts: [] })
    await desk.setLocked(false)

    expect(desk.server.framesSent).toEqual([
        { type: 'heartbeat', away: true },
        { type: 'heartbeat', away: true },
        { type: 'hello', token: 'the-token', away: true },
        { type: 'heartbeat' },
    ])
})

test('a locked desk rings while it can, and confirms that it shows the emergency only once it is unlocked', async () => {
    const desk = await startNativePhone('operator')
    const alert = sampleAlert()
    desk.server.on(alertsApi.shown, alert)
    await desk.setLocked(true)

    await desk.emit({ type: 'alert.created', alert })
    desk.app.shownReceipts.confirmShown(alert.id, 1)
    await desk.pass(ALARM_SOUND_LENGTH, desk.heartbeat)
    expect(readLockScreen()).toMatchObject([
        { channel: 'alarm', at: Date.now() },
    ])
    expect(desk.server.callsTo(alertsApi.shown)).toEqual([])

    await desk.setLocked(false)
    expect(desk.server.callsTo(alertsApi.shown)).toHaveLength(1)
})

test("an open Android desk also rings at the alarm's volume, until a colleague acknowledges", async () => {
    const desk = await startNativePhone('operator')
    const alert = sampleAlert()

    await desk.emit({ type: 'alert.created', alert })
    await desk.pass(ALARM_SOUND_LENGTH, desk.heartbeat)
    expect(readLockScreen()).toMatchObject(
        isIos ? [] : [{ channel: 'alarmInApp', at: Date.now() }],
    )

    await desk.emit({
        type: 'alert.updated',
        alert: takenBy(PEOPLE.admin, alert),
    })
    expect(readLockScreen()).toEqual([])
})
