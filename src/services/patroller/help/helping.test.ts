import { expect, jest, test } from '@jest/globals'
import { alertsApi } from '@wardline/domain/alerts/api'
import { helpApi } from '@wardline/domain/help/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { startLive } from '../../../test/deskSamples'
import { sampleAssignment } from '../../../test/helpSamples'
import { DEPOT, NIGHT } from '../../../test/samples'
import { createMemoryStorage } from '../../../test/testDevices'

const advanceTime = (milliseconds = 0) =>
    jest.advanceTimersByTimeAsync(milliseconds)

const asked = sampleAssignment()
const accepted = { ...asked, version: 2, stage: 'on_the_way' }
const stoodDown = {
    ...asked,
    version: 3,
    endedAt: NIGHT,
    endReason: 'stood_down',
    emergency: null,
}

async function startPhone(rows = new Map<string, string>()) {
    const app = await startLive('patroller', {
        devices: { storage: createMemoryStorage(rows) },
    })
    app.phone.setState({ point: DEPOT })
    app.server.on(helpApi.answer, accepted)
    app.server.on(helpApi.locate, accepted)
    return {
        ...app,
        hear: (record) => app.server.emit({ type: 'record.updated', record }),
        countFixes: () => app.server.callsTo(helpApi.locate).length,
    }
}

test('it rings until answered, and the position is shared only from "On my way" to the stand-down', async () => {
    const { alarm, countFixes, hear, helping, locationWatcher, snapshot } =
        await startPhone()
    snapshot()
    hear(asked)
    const stopWatching = locationWatcher.watch()
    await advanceTime(SECOND)
    stopWatching()
    expect(alarm.ring).toHaveBeenCalledTimes(1)
    expect(countFixes()).toBe(0)

    helping.answer(asked.id, 'on_the_way')
    expect(alarm.silence).toHaveBeenCalledTimes(1)
    await advanceTime()
    const atFirst = countFixes()
    await advanceTime(5 * SECOND)
    expect(countFixes()).toBe(atFirst + 1)
    expect(locationWatcher.store.getState().background).toBe(true)

    hear(stoodDown)
    await advanceTime(MINUTE)
    expect(countFixes()).toBe(atFirst + 1)
    expect(locationWatcher.store.getState().background).toBeNull()
    expect(alarm.ring).toHaveBeenCalledTimes(1)
    expect(alarm.chime).toHaveBeenCalledTimes(1)
})

test('an answer that arrives after the stand-down ends on the phone too', async () => {
    const { hear, helping, server, snapshot } = await startPhone()
    snapshot()
    hear(asked)
    server.on(helpApi.answer, stoodDown)

    helping.answer(asked.id, 'on_the_way')
    await advanceTime()

    expect(helping.store.getState()).toEqual({
        assignments: [],
        ending: 'stood_down',
    })
})

test.each([
    ['does not ring if it has ended meanwhile', [], 0],
    ['rings if it is still open', [asked], 1],
])('a request that was held up on its way %s', async (_, records, rings) => {
    const { alarm, hear, server, snapshot } = await startPhone()
    snapshot()
    server.on(alertsApi.current, { alerts: [], records })
    await advanceTime(6 * SECOND)

    hear(asked)
    await advanceTime()

    expect(alarm.ring).toHaveBeenCalledTimes(rings)
})

test('a restarted app shows an accepted request at once, and forgets it once the server has none', async () => {
    const rows = new Map<string, string>()
    const before = await startPhone(rows)
    before.hear(accepted)
    await advanceTime()

    const { alarm, helping, session, snapshot } = await startPhone(rows)
    expect(helping.store.getState().assignments).toEqual([accepted])

    snapshot()
    await advanceTime()
    expect(helping.store.getState().ending).toBe('unknown')

    session.store.setState({ expired: true })
    await advanceTime()
    expect(helping.store.getState().assignments).toEqual([])
    expect([...rows.values()].join()).not.toContain('Luis')
    expect(alarm.ring).not.toHaveBeenCalled()
})
