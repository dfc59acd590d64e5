import { expect, test } from '@jest/globals'
import { helpApi } from '@wardline/domain/help/api'
import { messagesApi } from '@wardline/domain/messages/api'
import { roundsApi } from '@wardline/domain/rounds/api'
import { HOUR, SECOND } from '@wardline/domain/time/units'
import { randomUUID } from 'expo-crypto'
import { sampleAssignment } from '../../../test/helpSamples'
import {
    nativeSystem,
    readLockScreen,
    startNativePhone,
} from '../../../test/nativePhone'
import {
    LONDON,
    NIGHT,
    PEOPLE,
    sampleAlert,
    sampleRound,
} from '../../../test/samples'

const threadId = randomUUID()

async function startLocked(options?: Parameters<typeof startNativePhone>[1]) {
    const phone = await startNativePhone('patroller', options)
    await phone.setLocked(true)
    return phone
}

function setUnread({ server }, unread: number) {
    const latest = {
        id: randomUUID(),
        threadId,
        at: NIGHT,
        receivedAt: NIGHT,
        timeUnverified: false,
        sender: PEOPLE.operator,
        fromDesk: true,
        body: 'The gate code is 4471',
        photoId: null,
        editedAt: null,
    }
    server.on(messagesApi.threads, {
        items: [
            {
                id: threadId,
                roundName: null,
                siteName: null,
                patroller: null,
                clock: LONDON,
                lockedAt: null,
                unread,
                latest,
            },
        ],
        next: null,
    })
}

function changeThread(phone, unread: number) {
    setUnread(phone, unread)
    return phone.emit({
        type: 'thread.changed',
        threadId,
        newFrom: unread ? PEOPLE.operator.id : null,
    })
}

const roundIn = (hours: number) =>
    sampleRound({
        scheduledStart: NIGHT + hours * HOUR,
        windowEnd: NIGHT + (hours + 1) * HOUR,
    })

function changeRounds(phone, rounds) {
    phone.server.on(roundsApi.today, { rounds })
    return phone.emit({ type: 'rounds.changed' })
}

test('a message is announced without its text, and withdrawn when the desk deletes it', async () => {
    const phone = await startLocked()

    await changeThread(phone, 1)
    expect(readLockScreen()).toMatchObject([
        {
            title: 'New message',
            channel: 'chime',
            href: `/patrol/thread/${threadId}`,
        },
    ])
    expect(JSON.stringify(nativeSystem.notifications)).not.toContain(
        'gate code',
    )

    await changeThread(phone, 0)
    expect(readLockScreen()).toEqual([])
})

test('the open app shows no notification, and clears those from before', async () => {
    const phone = await startLocked()
    await changeThread(phone, 1)

    await phone.setLocked(false)
    await changeThread(phone, 2)

    expect(readLockScreen()).toEqual([])
})

test('a message that came while the app was dead is announced once, however often it is launched', async () => {
    const phone = await startLocked()
    setUnread(phone, 2)

    await phone.relaunch('background')
    await phone.fix()
    expect(readLockScreen()).toMatchObject([{ title: '2 new messages' }])

    nativeSystem.notifications = []
    await phone.relaunch('background')
    await phone.fix()
    expect(readLockScreen()).toEqual([])
})

test("with routine notifications off, only a message in the patroller's emergency shows, and silently", async () => {
    const phone = await startLocked({ user: { pushEnabled: false } })
    await changeThread(phone, 1)
    await changeRounds(phone, [roundIn(2)])
    expect(readLockScreen()).toEqual([])

    await phone.emit({ type: 'alert.created', alert: sampleAlert() })
    await changeThread(phone, 2)

    expect(readLockScreen()).toMatchObject([
        { sound: false, channel: 'silent', href: '/patrol/emergency' },
    ])
})

test("a round that is given or taken away is announced, but not one that only comes within the list's reach", async () => {
    const [usual, given] = [roundIn(1), roundIn(2)]
    const phone = await startLocked({ rounds: [usual] })

    await changeRounds(phone, [usual, given, roundIn(16)])
    expect(readLockScreen()).toMatchObject([
        {
            title: 'You have a new round',
            body: 'Night perimeter, 03:00 · Harbour Depot',
            href: `/patrol/round/${given.id}`,
        },
    ])

    await changeRounds(phone, phone.app.todaysRounds.get().slice(2))
    expect(readLockScreen()).toMatchObject([
        { title: '2 rounds were taken off your list', href: '/patrol' },
    ])
})

async function askToHelp(phone) {
    const record = sampleAssignment({ askedAt: Date.now() })
    phone.server.on(helpApi.answer, ({ body }) => ({
        ...record,
        stage: body.answer,
        version: body.answer === 'shown' ? 2 : 3,
    }))
    await phone.emit({ type: 'record.updated', record })
    return record
}

test('a request to help rings until it is answered, and a stand-down is announced', async () => {
    const phone = await startLocked()

    const record = await askToHelp(phone)
    expect(phone.server.callsTo(helpApi.answer)).toMatchObject([
        { body: { answer: 'shown' } },
    ])
    await phone.pass(40 * SECOND, phone.heartbeat)
    expect(readLockScreen()).toMatchObject([
        {
            title: `${record.emergency.patrollerName} needs help`,
            sound: 'alarm_long.wav',
            at: Date.now(),
        },
    ])

    await phone.setLocked(false)
    phone.app.helping.answer(record.id, 'on_the_way')
    await phone.settle()
    await phone.setLocked(true)
    expect(readLockScreen()).toEqual([])

    await phone.emit({
        type: 'record.updated',
        record: {
            ...record,
            stage: 'on_the_way',
            version: 4,
            endedAt: Date.now(),
            endReason: 'stood_down',
        },
    })
    expect(readLockScreen()).toMatchObject([
        { title: 'The desk has stood you down' },
    ])
})

test('a locked phone that may not notify does not tell the desk that it shows a request', async () => {
    const phone = await startLocked()
    nativeSystem.permission = { status: 'denied' }
    await phone.setLocked(false)
    await phone.setLocked(true)

    await askToHelp(phone)
    expect(phone.server.callsTo(helpApi.answer)).toEqual([])

    await phone.setLocked(false)
    expect(phone.server.callsTo(helpApi.answer)[0].body.answer).toBe('shown')
})
