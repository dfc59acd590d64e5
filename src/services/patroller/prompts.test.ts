import { expect, test } from '@jest/globals'
import { resolvedBy, startLive } from '../../test/deskSamples'
import { PEOPLE, sampleAlert } from '../../test/samples'

const prompt = (id, signal = 'ring') => ({
    id,
    signal,
    href: `/patrol/${id}`,
    title: `Title of ${id}`,
    body: '',
})

test('a welfare check is asked before a request to help, and the alarm stops with the last answer', async () => {
    const { alarm, prompts } = await startLive('patroller')

    prompts.set('help', prompt('help'))
    expect(prompts.store.getState().prompt.id).toBe('help')
    prompts.set('help', prompt('help'))
    expect(alarm.ring).toHaveBeenCalledTimes(1)

    prompts.set('welfare', prompt('check', 'vibrate'))
    expect(prompts.store.getState().prompt.id).toBe('check')
    expect(alarm.vibrate).toHaveBeenCalledTimes(1)

    prompts.set('welfare', null)
    expect(alarm.ring).toHaveBeenCalledTimes(2)
    expect(alarm.silence).not.toHaveBeenCalled()

    prompts.set('help', null)
    expect(alarm.silence).toHaveBeenCalledTimes(1)
    expect(alarm.setNotification).toHaveBeenLastCalledWith(null)
})

test('a press of SOS silences a prompt before the server has it', async () => {
    const { alarm, prompts, sos } = await startLive('patroller')
    prompts.set('help', prompt('help'))

    sos.press()

    expect(alarm.silence).toHaveBeenCalledTimes(1)
    expect(prompts.store.getState().prompt).toBeNull()
})

test("nothing is asked until the patroller's own emergency is resolved", async () => {
    const { alarm, prompts, snapshot, publish } = await startLive('patroller')
    const call = sampleAlert()
    snapshot(call)

    prompts.set('help', prompt('help'))
    expect(alarm.ring).not.toHaveBeenCalled()
    expect(alarm.setNotification).not.toHaveBeenCalled()

    publish(resolvedBy(PEOPLE.operator, call))
    expect(alarm.ring).toHaveBeenCalledTimes(1)
})

test('signing out silences a prompt', async () => {
    const { alarm, prompts, session } = await startLive('patroller')
    prompts.set('help', prompt('help'))

    await session.signOut()

    expect(alarm.silence).toHaveBeenCalledTimes(1)
})
