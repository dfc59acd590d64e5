import { beforeEach, expect, jest, test } from '@jest/globals'
import { NativeModules, Platform } from 'react-native'
import type * as Adapter from './phoneTagReader'
import type { TagCheck } from './tagReader'

type Reply = (error: string | null, result?: unknown) => void

const isIos = Platform.OS === 'ios'
const CANCELLED = isIos ? 'NFCError:200' : 'cancelled'

const freshRadio = () => ({
    fitted: true,
    on: true,
    listening: false,
    request: null as {
        technologies: string[]
        options: object
        reply: Reply
    } | null,
    tagId: '',
    settingsOpened: 0,
    requests: 0,
    prompt: '',
})
let radio = freshRadio()

// The library's own JavaScript runs. This answers it as its Java and Swift do, a moment later as a bridge would.
const nativeSide: Record<string, (...given: never[]) => void> = {
    start: (reply: Reply) => reply(radio.fitted ? null : 'no nfc support'),
    isSupported: (_: string, reply: Reply) => reply(null, radio.fitted),
    isEnabled: (reply: Reply) => reply(null, radio.on),
    goToNfcSetting: (reply: Reply) => {
        radio.settingsOpened += 1
        reply(null, true)
    },
    hasTagEventRegistration: (reply: Reply) => reply(null, radio.listening),
    registerTagEvent: (_: object, reply: Reply) => {
        radio.listening = true
        reply(null)
    },
    unregisterTagEvent: (reply: Reply) => {
        radio.listening = false
        reply(null)
    },
    requestTechnology: (
        technologies: string[],
        options: object,
        reply: Reply,
    ) => {
        radio.requests += 1
        if (radio.request) reply('You can only issue one request at a time')
        else radio.request = { technologies, options, reply }
    },
    setAlertMessage: (prompt: string, reply: Reply) => {
        radio.prompt = prompt
        reply(null)
    },
    isTagSessionAvailable: (reply: Reply) =>
        reply(null, radio.request !== null),
    restartTechnologyRequest: (reply: Reply) => {
        if (radio.request) radio.request.reply = reply
        else reply('No active registration')
    },
    getTag: (_: boolean, reply: Reply) => reply(null, { id: radio.tagId }),
    cancelTechnologyRequest: (reply: Reply) => {
        radio.request?.reply(CANCELLED)
        reply(isIos && !radio.request ? 'Not even registered' : null)
        radio.request = null
    },
}
NativeModules.NfcManager = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
}
for (const [name, method] of Object.entries(nativeSide))
    NativeModules.NfcManager[name] = (...given: never[]) =>
        setTimeout(method, 1, ...given)

const { createPhoneTagReader } =
    jest.requireActual<typeof Adapter>('./phoneTagReader')
const advanceTime = (milliseconds: number) =>
    jest.advanceTimersByTimeAsync(milliseconds)

async function settled<Result>(work: Promise<Result>) {
    work.catch(() => undefined)
    await advanceTime(3000)
    return work
}

async function touch(tagId: string) {
    await advanceTime(1500)
    radio.tagId = tagId
    if (isIos || radio.listening)
        radio.request!.reply(null, radio.request!.technologies[0])
    await advanceTime(10)
}

const RIGHT_TAG = '04000000000009'
const onlyRightTag = (uid: string) => (uid === RIGHT_TAG ? null : 'Wrong tag')

function beginRead(reader = createPhoneTagReader(), check?: TagCheck) {
    const screen = new AbortController()
    return {
        uid: reader.read('Hold phone to tag', screen.signal, check),
        leave: () => screen.abort(),
    }
}

beforeEach(() => {
    jest.useFakeTimers()
    radio = freshRadio()
})

test('tells a phone with no NFC from one where it is off, which an iPhone never is', async () => {
    const reader = createPhoneTagReader()
    expect(await settled(reader.state())).toBe('ready')
    radio.on = false
    expect(await settled(reader.state())).toBe(isIos ? 'ready' : 'off')
    await settled(reader.openSettings())
    expect(radio.settingsOpened).toBe(isIos ? 0 : 1)
    radio.fitted = false
    expect(await settled(reader.state())).toBe('absent')
})

test('asks in the way that finds blank tags, and frees the radio after reading one', async () => {
    const { uid } = beginRead()
    await advanceTime(10)
    expect(radio.request).toMatchObject({
        technologies: isIos ? ['Ndef'] : ['NfcA', 'NfcV'],
        options: { alertMessage: 'Hold phone to tag' },
    })
    await touch('04a224b2c35ee0')
    expect(await settled(uid)).toBe('04A224B2C35EE0')
    expect(radio).toMatchObject({ request: null, listening: false })
})

test('an ISO 15693 tag has one UID on both phones', async () => {
    const { uid } = beginRead()
    await touch(isIos ? 'E00401007E113CAD' : 'AD3C117E000104E0')
    expect(await uid).toBe('E00401007E113CAD')
})

test('the next checkpoint can be asked for while the last read is still closing', async () => {
    const reader = createPhoneTagReader()
    const next = beginRead(reader).uid.then(() => beginRead(reader).uid)
    await touch('04000000000001')
    await touch('04000000000002')
    expect(await next).toBe('04000000000002')
})

test.each([0, 1, 2, 3, 4, 500])(
    'leaving the screen %i ms in gives no tag, and the next read works',
    async (milliseconds) => {
        const reader = createPhoneTagReader()
        const { uid, leave } = beginRead(reader)
        await advanceTime(milliseconds)
        leave()
        await advanceTime(3000)
        expect(radio).toMatchObject({ request: null, listening: false })
        expect(await uid).toBeNull()

        const next = beginRead(reader)
        await touch('04000000000002')
        expect(await next.uid).toBe('04000000000002')
    },
)

test('the person closing the sheet, or iOS timing it out, is no failure', async () => {
    for (const ending of [CANCELLED, isIos ? 'NFCError:201' : CANCELLED]) {
        const { uid } = beginRead()
        await advanceTime(10)
        radio.request!.reply(ending)
        expect(await settled(uid)).toBeNull()
    }
})

test('goes on waiting after the phone only brushes past a tag', async () => {
    const { uid } = beginRead()
    await advanceTime(10)
    radio.request!.reply(null, null)
    await touch('04000000000003')
    expect(await uid).toBe('04000000000003')
})

test('an error is reported, and the radio is freed', async () => {
    const { uid } = beginRead()
    await advanceTime(10)
    radio.request!.reply('The NFC service died')
    await expect(settled(uid)).rejects.toThrow('The NFC service died')
    expect(radio.request).toBeNull()
})

test('after a wrong tag it goes on waiting, and an iPhone does so in the sheet that is open', async () => {
    const { uid } = beginRead(undefined, onlyRightTag)

    await touch('04000000000001')
    await touch(RIGHT_TAG)

    expect(await settled(uid)).toBe(RIGHT_TAG)
    expect(radio).toMatchObject(
        isIos ? { requests: 1, prompt: 'Wrong tag' } : { requests: 2 },
    )
    expect(radio.request).toBeNull()
})

test.each([0, 2, 500, 1001, 1002, 1003, 1500])(
    'leaving the screen %i ms after a wrong tag frees the radio',
    async (milliseconds) => {
        const { uid, leave } = beginRead(undefined, onlyRightTag)
        await touch('04000000000001')
        await advanceTime(milliseconds)

        leave()

        expect(await settled(uid)).toBeNull()
        expect(radio).toMatchObject({ request: null, listening: false })
    },
)

test('closing the sheet just after a wrong tag is no failure', async () => {
    const { uid } = beginRead(undefined, onlyRightTag)
    await touch('04000000000001')

    if (isIos) radio.request = null
    await advanceTime(1500)
    radio.request?.reply(CANCELLED)

    expect(await settled(uid)).toBeNull()
})

test('Android stays in reader mode while it is held, and until the last tag is out of reach', async () => {
    const reader = createPhoneTagReader()
    const release = reader.hold?.()
    await advanceTime(10)
    expect(radio.listening).toBe(!isIos)

    // NFC was switched off and on again.
    radio.listening = false
    const { uid } = beginRead(reader)
    await touch(RIGHT_TAG)
    expect(await settled(uid)).toBe(RIGHT_TAG)
    release?.()
    await advanceTime(2000)
    expect(radio.listening).toBe(!isIos)

    await advanceTime(2000)
    expect(radio.listening).toBe(false)
})
