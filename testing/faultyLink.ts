import { once } from 'node:events'
import { type AddressInfo, connect, createServer, type Socket } from 'node:net'
import pg from 'pg'
import { LOOPBACK } from '../dev/server/ports.ts'

const PURPOSES = ['wardline', 'wardline-sos', 'wardline-listen'] as const

/** A connection's `application_name`: the main pool, the pool kept for SOS, or LISTEN. */
export type Purpose = (typeof PURPOSES)[number]

/** Each fault affects the connections with that purpose, or all of them. */
export interface FaultyLink {
    readonly url: string
    /** Ends the open connections. New ones get through. */
    readonly end: (purpose?: Purpose) => void
    /** The open connections pass nothing from now on, not even a close. New ones get through. */
    readonly stall: (purpose?: Purpose) => void
    /** Ends the open connections and refuses new ones, until `restore`. */
    readonly cut: (purpose?: Purpose) => void
    readonly restore: () => void
    readonly close: () => void
}

interface ProxiedConnection {
    readonly purpose: Purpose | undefined
    readonly sockets: readonly Socket[]
    stalled: boolean
}

function connectUpstream(databaseUrl: string): Socket {
    const { host, port } = new pg.Client(databaseUrl)
    return host.startsWith('/')
        ? connect(`${host}/.s.PGSQL.${port}`)
        : connect({ host, port, noDelay: true })
}

/** A TCP proxy on the loopback address, in front of one database. It reads purposes only where there is no TLS. */
export async function openFaultyLink(databaseUrl: string): Promise<FaultyLink> {
    const connections = new Set<ProxiedConnection>()
    const refused = new Set<Purpose | undefined>()

    function forward(client: Socket, startup: Buffer): void {
        const purpose = PURPOSES.find((name) =>
            startup.includes(`application_name\0${name}\0`),
        )
        if (refused.has(undefined) || refused.has(purpose)) {
            client.destroy()
            return
        }
        const upstream = connectUpstream(databaseUrl).on(
            'error',
            () => undefined,
        )
        const connection: ProxiedConnection = {
            purpose,
            sockets: [client, upstream],
            stalled: false,
        }
        connections.add(connection)
        for (const socket of connection.sockets)
            socket.on('close', () => {
                if (!connection.stalled) destroy(connection)
            })
        upstream.write(startup)
        client.pipe(upstream).pipe(client)
    }

    function destroy(connection: ProxiedConnection): void {
        connections.delete(connection)
        for (const socket of connection.sockets) socket.destroy()
    }

    function findConnections(
        purpose: Purpose | undefined,
    ): ProxiedConnection[] {
        return [...connections].filter(
            (connection) => !purpose || connection.purpose === purpose,
        )
    }

    function end(purpose?: Purpose): void {
        for (const connection of findConnections(purpose)) destroy(connection)
    }

    const proxy = createServer({ noDelay: true }, (client) => {
        client
            .on('error', () => undefined)
            .once('data', (startup: Buffer) => {
                forward(client, startup)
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
            for (const connection of findConnections(purpose)) {
                connection.stalled = true
                for (const socket of connection.sockets) socket.unpipe().pause()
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
