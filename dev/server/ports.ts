import { once } from 'node:events'
import { type AddressInfo, connect, createServer } from 'node:net'

export const LOOPBACK = '127.0.0.1'

/** Gives back that port, or any free one for 0. It rejects where the port is taken. */
export async function findFreePort(wanted = 0): Promise<number> {
    const probe = createServer((socket) => socket.destroy()).listen(
        wanted,
        LOOPBACK,
    )
    await once(probe, 'listening')
    const { port } = probe.address() as AddressInfo
    // This leaves the port in TIME_WAIT. For a minute it can be listened on by number, but Linux gives it to nobody else.
    await once(connect(port, LOOPBACK).resume(), 'close')
    await probe[Symbol.asyncDispose]()
    return port
}
