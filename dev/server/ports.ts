import { once } from 'node:events'
import { type AddressInfo, createServer } from 'node:net'

export const LOOPBACK = '127.0.0.1'

/** Gives back that port, or any free one for 0. It rejects where the port is taken. */
export async function freePort(wanted = 0): Promise<number> {
    const probe = createServer().listen(wanted, LOOPBACK)
    await once(probe, 'listening')
    const { port } = probe.address() as AddressInfo
    await probe[Symbol.asyncDispose]()
    return port
}
