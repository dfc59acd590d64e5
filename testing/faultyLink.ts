import { once } from 'node:events'
import { type AddressInfo, connect, createServer, type Socket } from 'node:net'
import pg from 'pg'
import { LOOPBACK } from '../dev/server/ports.ts'

const PURPOSES = ['wardline', 'wardline-sos', 'wardline-listen'] as const

/** A connection's `application_name`: the usual pool, the pool kept for SOS, or LISTEN. */
export type Purpose = (typeof PURPOSES)[number]

/** Each fault strikes the connections with that purpose, or all of them. */
export interface FaultyLink {
    readonly url: string
    /** Ends the open connections. New ones get through. */
    readonly end: (purpose?: Purpose) => void
    /** The open connections pass nothing from now on, not even a close. New ones get through. */
    readonly stall: (purpose?: Purpose) => void
    /** Ends the open connections and turns new ones away, until `restore`. */
    readonly cut: (purpose?: Purpose) => void
    readonly restore: () => void
    readonly close: () => void
}

interface Passage {
    readonly purpose: Purpose | undefined
    readonly ends: readonly Socket[]
    stalled: boolean
}

function dial(databaseUrl: string): Socket {
    const { host, port } = new pg.Client(databaseUrl)
    return host.startsWith('/')
        ? connect(`${host}/.s.PGSQL.${port}`)
        : connect({ host, port, noDelay: true })
}

/** A TCP proxy on the loopback address, in front of one database. It reads purposes only where there is no TLS. */
export async function openFaultyLink(databaseUrl: string): Promise<FaultyLink> {
    const passages = new Set<Passage>()
    const refused = new Set<Purpose | undefined>()

    function pass(near: Socket, startup: Buffer): void {
        const purpose = PURPOSES.find((name) =>
            startup.includes(`application_name\0${name}\0`),
        )
        if (refused.has(undefined) || refused.has(purpose)) {
            near.destroy()
            return
        }
        const far = dial(databaseUrl).on('error', () => undefined)
        const passage: Passage = { purpose, ends: [near, far], stalled: false }
        passages.add(passage)
        for (const socket of passage.ends)
            socket.on('close', () => {
                if (!passage.stalled) sever(passage)
            })
        far.write(startup)
        near.pipe(far).pipe(near)
    }

    function sever(passage: Passage): void {
        passages.delete(passage)
        for (const socket of passage.ends) socket.destroy()
    }

    function struck(purpose: Purpose | undefined): Passage[] {
        return [...passages].filter(
            (passage) => !purpose || passage.purpose === purpose,
        )
    }

    function end(purpose?: Purpose): void {
        for (const passage of struck(purpose)) sever(passage)
    }

    const proxy = createServer({ noDelay: true }, (near) => {
        near.on('error', () => undefined).once('data', (startup: Buffer) => {
            pass(near, startup)
        })
    }).listen(0, LOOPBACK)
    await once(proxy, 'listening')
    const address = new URL(databaseUrl)
    address.host = `${LOOPBACK}:${(proxy.address() as AddressInfo).port}`
    for (const override of ['host', 'port'])
        address.searchParams.delete(override)

    return {
        url: address.href,
        end,
        stall: (purpose) => {
            for (const passage of struck(purpose)) {
                passage.stalled = true
                for (const socket of passage.ends) socket.unpipe().pause()
            }
        },
        cut: (purpose) => {
            refused.add(purpose)
            end(purpose)
        },
        restore: () => {
            refused.clear()
        },
        close: () => {
            proxy.close()
            end()
        },
    }
}
