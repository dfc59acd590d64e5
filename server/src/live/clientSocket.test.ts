import { once } from 'node:events'
import type { AddressInfo } from 'node:net'
import type { ServerFrame } from '@wardline/domain/live/frames'
import { expect, onTestFinished, test } from 'vitest'
import { WebSocketServer } from 'ws'
import { openLiveWithoutHello } from '../../../dev/server/fixtures/liveClient.ts'
import { LOOPBACK } from '../../../dev/server/ports.ts'
import { ClientSocket, encodeFrame } from './clientSocket.ts'

async function openSocket() {
    const server = new WebSocketServer({ host: LOOPBACK, port: 0 })
    await once(server, 'listening')
    const client = await openLiveWithoutHello(
        `http://${LOOPBACK}:${(server.address() as AddressInfo).port}`,
    )
    onTestFinished(async () => {
        await client.close()
        server.close()
    })
    return { client, socket: new ClientSocket([...server.clients][0]!) }
}

function snapshot(now: number): ServerFrame {
    return { type: 'snapshot', now, alerts: [], records: [] }
}

test('an event during the reading of a snapshot follows it, also on a socket that was live', async () => {
    const { client, socket } = await openSocket()
    await socket.sendSnapshot(() => Promise.resolve(snapshot(1)))

    await socket.sendSnapshot(() => {
        socket.sendEvent(encodeFrame({ type: 'rounds.changed' }))
        return Promise.resolve(snapshot(2))
    })

    await client.next('rounds.changed')
    expect(client.frames).toEqual([
        snapshot(1),
        snapshot(2),
        { type: 'rounds.changed' },
    ])
})

test('a slow snapshot never lands on one that was begun later', async () => {
    const { client, socket } = await openSocket()
    const slow = Promise.withResolvers<ServerFrame>()
    const overtaken = socket.sendSnapshot(() => slow.promise)

    await socket.sendSnapshot(() => Promise.resolve(snapshot(2)))
    slow.resolve(snapshot(1))
    await overtaken
    socket.sendEvent(encodeFrame({ type: 'push.test' }))

    await client.next('push.test')
    expect(client.frames).toEqual([snapshot(2), { type: 'push.test' }])
})

test.each(['sent', 'buffered'])(
    'a client is dropped once megabytes that were %s wait for it',
    async (state) => {
        const { client, socket } = await openSocket()
        if (state === 'sent')
            await socket.sendSnapshot(() => Promise.resolve(snapshot(1)))
        const megabyte = encodeFrame({
            type: 'error',
            error: { code: 'filler', message: 'x'.repeat(2 ** 20) },
        })

        // The client shares this thread, so it reads nothing meanwhile.
        socket.sendEvent(megabyte)
        expect(socket.isOpen).toBe(true)
        for (let sent = 0; sent < 64; sent++) socket.sendEvent(megabyte)

        expect(socket.isOpen).toBe(false)
        expect(await client.closed).toBe(1006)
    },
)
