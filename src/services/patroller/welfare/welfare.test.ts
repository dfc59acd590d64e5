import { randomUUID } from 'node:crypto'
import { expect, test } from '@jest/globals'
import { alertsApi } from '@wardline/domain/alerts/api'
import { MINUTE, SECOND } from '@wardline/domain/time/units'
import { welfareApi } from '@wardline/domain/welfare/api'
import type { WelfareCheck } from '@wardline/domain/welfare/schemas'
import { PEOPLE } from '../../../test/samples'
import { COLLEAGUE, startTestPhone } from '../../../test/testPhone'

/** A phone whose server holds at most one check. */
async function startPhone() {
    const phone = await startTestPhone()
    const { server } = phone
    let held: WelfareCheck | undefined
    const change = (changes: Partial<WelfareCheck>) =>
        (held = {
            kind: 'welfare_check',
            id: randomUUID(),
            reason: 'desk',
            patroller: PEOPLE.patroller,
            askedBy: null,
            minutes: null,
            note: null,
            position: null,
            askAt: Date.now(),
            dueAt: null,
            outcome: null,
            endedAt: null,
            ...held,
            ...changes,
            version: (held?.version ?? 0) + 1,
        })
    const end = () => change({ outcome: 'ok', endedAt: Date.now() })
    server.on(alertsApi.current, () => ({
        alerts: server.state.alert ? [server.state.alert] : [],
        records: held?.endedAt === null ? [held] : [],
    }))
    server.on(welfareApi.arm, ({ body: { clientId, minutes }, at }) =>
        change({
            id: clientId,
            reason: 'timer',
            minutes,
            askAt: at + minutes * MINUTE,
            dueAt: at + (minutes + 2) * MINUTE,
        }),
    )
    server.on(welfareApi.shown, ({ at }) => change({ dueAt: at + 2 * MINUTE }))
    server.on(welfareApi.answer, end)

    return {
        phone,
        end,
        ask: () => change({}),
        getState: () => phone.app.welfare.store.getState(),
        getSignal: () => phone.app.prompts.store.getState().prompt?.signal,
        arm: async () => {
            phone.app.welfare.armTimer({ minutes: 5, note: 'Roof' })
            await phone.settle()
        },
    }
}

test('a timer is armed only once the server has it, and an unsent extension leaves its deadline', async () => {
    const { phone, arm, getState } = await startPhone()
    await phone.set({ airplane: true })
    await arm()
    expect(getState().checks).toMatchObject([{ unsent: 'armTimer' }])

    await phone.set({ airplane: false })
    await phone.advanceTime(4 * SECOND)
    const armed = getState().checks[0]!
    expect(armed.unsent).toBeNull()

    await phone.set({ airplane: true })
    phone.app.welfare.extendTimer(armed)
    expect(getState().checks).toMatchObject([
        {
            unsent: 'extendTimer',
            askAt: armed.askAt + 15 * MINUTE,
            dueAt: armed.dueAt,
        },
    ])
})

test('after a restart with no signal a timer vibrates at its end, sounds 30 s later, and its answer waits for the signal', async () => {
    const { phone, arm, getState, getSignal } = await startPhone()
    await arm()
    await phone.set({ airplane: true })
    await phone.restart()

    await phone.runBackgroundTask(5 * MINUTE - 5 * SECOND)
    expect(getSignal()).toBeUndefined()
    await phone.runBackgroundTask(5 * SECOND)
    await phone.runBackgroundTask(25 * SECOND)
    expect(getSignal()).toBe('vibrate')
    await phone.runBackgroundTask(5 * SECOND)
    expect(getSignal()).toBe('ring')

    phone.app.welfare.answer(getState().asking!)
    expect(getSignal()).toBeUndefined()
    await phone.set({ airplane: false })
    await phone.advanceTime(4 * SECOND)
    expect(phone.stored(welfareApi.answer)).toHaveLength(1)
    expect(getState().checks).toEqual([])
    expect(phone.state.inBackground).toBe(false)
})

test('in a pocket with no socket, the location task fetches a check and confirms it', async () => {
    const { phone, ask, getState, getSignal } = await startPhone()
    ask()

    await phone.runBackgroundTask(MINUTE)
    await phone.settle()

    expect(getSignal()).toBe('vibrate')
    expect(getState().asking?.dueAt).toBe(Date.now() + 2 * MINUTE)
})

test('during an SOS the phone neither asks nor confirms', async () => {
    const { phone, ask, getState } = await startPhone()
    phone.app.sos.press()
    ask()

    await phone.advanceTime(40 * SECOND)

    expect(getState().checks).toHaveLength(1)
    expect(phone.alarm.vibrate).not.toHaveBeenCalled()
    expect(phone.alarm.ring).not.toHaveBeenCalled()
    expect(phone.tries(welfareApi.shown)).toEqual([])
})

test('a stored timer is not the next patroller’s, and is forgotten once it has ended elsewhere', async () => {
    const { phone, arm, end, getState } = await startPhone()
    await arm()
    await phone.set({ airplane: true })
    end()

    await phone.signIn(COLLEAGUE)
    expect(getState().checks).toEqual([])
    await phone.signIn()
    expect(getState().checks).toHaveLength(1)

    await phone.set({ airplane: false })
    await phone.advanceTime(30 * SECOND)
    expect(getState().checks).toEqual([])
})
