import { expect, jest, test } from '@jest/globals'
import { sosApi } from '@wardline/domain/alerts/sosApi'
import { messagesApi } from '@wardline/domain/messages/api'
import { HOUR, MINUTE, SECOND } from '@wardline/domain/time/units'
import { DEPOT, NIGHT, PEOPLE } from '../../test/samples'
import { createMemoryStorage, createTestErrorLog } from '../../test/testDevices'
import { AMARA, startTestPhone } from '../../test/testPhone'
import { MAX_ENTRIES } from './errorLog'
import { formatErrorLog } from './formatErrorLog'

const errorWith = (status: number) => Object.assign(new Error(), { status })

function createDevice(rows?: Map<string, string>) {
    jest.useFakeTimers({ now: NIGHT })
    const storage = createMemoryStorage(rows)
    return {
        storage,
        open: () => createTestErrorLog(storage),
        readAfterRestart: async () => {
            await jest.advanceTimersByTimeAsync(0)
            const { store } = createTestErrorLog(storage)
            await jest.advanceTimersByTimeAsync(0)
            return store.getState().entries
        },
    }
}

test('the latest kinds of error outlive a restart, even after the clock is set back', async () => {
    const device = createDevice()
    const log = device.open()
    for (let kind = 1; kind <= MAX_ENTRIES; kind += 1)
        log.record('query', errorWith(kind))
    await jest.advanceTimersByTimeAsync(0)
    jest.setSystemTime(NIGHT - HOUR)

    log.record('render', errorWith(999))

    const entries = await device.readAfterRestart()
    expect(entries).toHaveLength(MAX_ENTRIES)
    expect(entries[0]).toMatchObject({ source: 'render', summary: 'Error 999' })
    expect(entries.at(-1)).toMatchObject({ summary: 'Error 2' })
})

test('an error that repeats for an hour takes one entry and one write a minute', async () => {
    const device = createDevice()
    const write = jest.spyOn(device.storage, 'setItem')
    const log = device.open()

    for (let at = NIGHT; at <= NIGHT + HOUR; at += 3 * SECOND) {
        jest.setSystemTime(at)
        log.record('socket.stop', errorWith(1006))
    }

    expect(await device.readAfterRestart()).toMatchObject([
        { count: 1201, firstAt: NIGHT, lastAt: NIGHT + HOUR },
    ])
    expect(write).toHaveBeenCalledTimes(61)
})

test('two tabs keep each other’s entries, over a log that was corrupt', async () => {
    const device = createDevice(new Map([['wardline.errorLog', '{"torn']]))
    const [one, other] = [device.open(), device.open()]

    one.record('render', errorWith(1))
    await jest.advanceTimersByTimeAsync(0)
    other.record('query', errorWith(2))

    expect(await device.readAfterRestart()).toMatchObject([
        { source: 'query' },
        { source: 'render' },
    ])
})

test.each(['getItem', 'setItem'] as const)(
    'a failing %s loses neither the stored entries nor the new one',
    async (call) => {
        const device = createDevice()
        device.open().record('render', errorWith(1))
        await jest.advanceTimersByTimeAsync(0)
        const failing = jest
            .spyOn(device.storage, call)
            .mockRejectedValue(new Error('I/O error'))
        const log = device.open()
        log.record('outbox.write', errorWith(2))
        await jest.advanceTimersByTimeAsync(0)

        failing.mockRestore()
        log.record('query', errorWith(3))

        expect(await device.readAfterRestart()).toHaveLength(3)
    },
)

test('a night of failures can be diagnosed from the log, which holds nothing of the patroller’s', async () => {
    const phone = await startTestPhone({ phone: { point: DEPOT } })
    await phone.app.patrol.start(phone.round)
    await phone.settle()
    phone.server.injectFaults(() => 503)
    await phone.sendMessage('Intruder by the fuel store')
    phone.state.diskFull = true
    await phone.advanceTime(10 * SECOND)
    await phone.set({ airplane: true })
    phone.app.sos.press('Intruder has a knife')
    await phone.settle()
    phone.state.diskFull = false
    await phone.advanceTime(MINUTE + 5 * SECOND, 5 * SECOND)

    await phone.restart()

    const { errorLog, devices } = phone.app
    const text = formatErrorLog(
        errorLog.store.getState().entries,
        devices.diagnostics,
    )
    expect(text).toMatch(/^Wardline 1\.2\.3 on Test phone\n/)
    expect(text).toMatch(
        new RegExp(`POST ${messagesApi.send.path}.*\nApiError 503`),
    )
    expect(text).toMatch(
        new RegExp(
            `POST ${sosApi.press.path}.*\nApiError unreachable, caused by AxiosError ERR_NETWORK`,
        ),
    )
    expect(text).toMatch(/outbox\.write.*\nError "no space left"/)
    expect(text).toMatch(/sos\.write.*\nError "no space left"/)
    for (const secret of [
        AMARA.token,
        'Intruder',
        String(DEPOT.lat),
        PEOPLE.patroller.name,
        PEOPLE.patroller.id,
        phone.round.id,
    ])
        expect(text + phone.rows.get('wardline.errorLog')).not.toContain(secret)
})
